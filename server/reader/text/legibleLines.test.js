import assert from 'node:assert/strict';
import {test} from 'node:test';
import {layOutPage} from './layout/page.js';
import {legibleLines} from './legibleLines.js';

function linesOf(text, certainty) {
  const words = [
    {text, certainty, box: {left: 10, top: 20, right: 60, bottom: 30}},
  ];
  return legibleLines(layOutPage({page: 1, width: 100, height: 200, words}));
}

test('a line is placed in fractions of its page', () => {
  assert.deepEqual(linesOf('Permit', 0.9), [
    {text: 'Permit', box: {x: 0.1, y: 0.1, width: 0.5, height: 0.05}},
  ]);
});

test('a line of doubtful letters is left out', () => {
  assert.deepEqual(linesOf('Fsdhnondpaleun', 0.4), []);
});

test('a line of a machine-readable zone is left out', () => {
  assert.deepEqual(linesOf('ERIKSSON<<ANNA<<<<', 0.99), []);
});
