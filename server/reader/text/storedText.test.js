import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {plainPdf} from '../../../dev/sampleDocuments/plain.js';
import {createReader} from '../reader.js';

const reader = createReader();
after(() => reader.close());

const file = {
  bytes: await plainPdf(
    '# Supply Agreement\nExpiry date: 30 June 2026\n---\nSigned',
  ),
  type: 'application/pdf',
};

test('the text of every page of a PDF is given', async () => {
  const {pages} = await reader.readText(file);
  assert.deepEqual(
    pages.map(({lines}) => lines.map(({text}) => text)),
    [['Supply Agreement', 'Expiry date: 30 June 2026'], ['Signed']],
  );
});

test('reading text ends as cancelled when its signal aborts', async () => {
  const cancelling = new AbortController();
  const text = reader.readText(file, {signal: cancelling.signal});
  await nextTurn();
  cancelling.abort();
  await assert.rejects(text, {name: 'ReadError', reason: 'cancelled'});
});

test('reading text gives way to a scan, and then finishes', async () => {
  const finished = [];
  const text = reader.readText(file).then(() => finished.push('text'));
  await nextTurn();
  await reader.read({files: [file]}).then(() => finished.push('scan'));
  await text;
  assert.deepEqual(finished, ['scan', 'text']);
});
