import assert from 'node:assert/strict';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {MOST_AT_ONCE, print} from './print.js';

const SETTINGS = {title: 'Report', language: 'en', footer: 'Page'};

function* endlessTable() {
  yield ['startTable', [{label: 'Title', share: 1}]];
  for (;;) {
    yield ['addRow', ['Office rent']];
  }
}

test('a PDF whose rows stop coming fails, and is not passed off as whole', async () => {
  function* calls() {
    yield ['addNote', 'Harbor Group'];
    throw new Error('The database went away');
  }

  await assert.rejects(text(print(SETTINGS, calls())), /cut short/);
});

test('abandoned PDFs give their turn to one that is waiting', async () => {
  const abandoned = Array.from({length: MOST_AT_ONCE}, () =>
    print(SETTINGS, endlessTable()),
  );
  await Promise.all(abandoned.map(pdf => pdf.next()));
  const waiting = text(print(SETTINGS, []));

  await Promise.all(abandoned.map(pdf => pdf.return()));

  assert.match(await waiting, /%%EOF\n$/);
});
