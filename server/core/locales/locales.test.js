import assert from 'node:assert/strict';
import {test} from 'node:test';
import {wordingOf} from './index.js';

/** Each sentence under its dotted key. The domain's are under `problems`. */
const sentencesIn = (wording, prefix = '') =>
  Object.entries(wording).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : sentencesIn(value, `${prefix}${key}.`),
  );

const keysOf = language =>
  sentencesIn(wordingOf(language))
    .map(([key]) => key)
    .sort();

const placeholdersOf = language =>
  Object.fromEntries(
    sentencesIn(wordingOf(language)).map(([key, sentence]) => [
      key,
      new Set(sentence.match(/{{.+?}}/g)),
    ]),
  );

test('English and Spanish have the same keys, on the server and in the domain', () => {
  assert.ok(keysOf('en').includes('problems.required'));
  assert.deepEqual(keysOf('es'), keysOf('en'));
});

test('a sentence takes the same values in both languages', () => {
  assert.deepEqual(placeholdersOf('es'), placeholdersOf('en'));
});
