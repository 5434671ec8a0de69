import assert from 'node:assert/strict';
import {test} from 'node:test';
import {matchesSearch} from './search.js';

const permit = {
  title: 'Fire safety permit, Łódź Straße',
  number: 'CR-2024/001755',
  issuer: 'Société Müller',
};

const FOUND_BY = {
  'part of a word': 'afet',
  'part of a number': '1755',
  'a number without its punctuation': 'cr2024',
  'a number with other punctuation': 'CR 2024.001755',
  'words in any order': 'permit fire',
  'words from different fields': 'muller 1755 permit',
  'words without their accents': 'societe muller',
  'words with decomposed accents': 'Société'.normalize('NFD'),
  'plain spellings of special letters': 'lodz strasse',
  'capital letters': 'FIRE',
  'words joined by a hyphen': 'fire-safety',
  'a search that is still blank': '  ',
};

for (const [way, query] of Object.entries(FOUND_BY)) {
  test(`a document is found by ${way}`, () => {
    assert.equal(matchesSearch(permit, query), true);
  });
}

test('text that is stored decomposed is found too', () => {
  const title = 'Société Müller'.normalize('NFD');

  assert.equal(matchesSearch({title}, 'societe muller'), true);
});

test('Arabic is found without its vowel marks', () => {
  assert.equal(matchesSearch({title: 'رُخْصَة تجارية'}, 'رخصة'), true);
});

test('every word of a search must be found', () => {
  assert.equal(matchesSearch(permit, 'fire lease'), false);
});

test('punctuation alone finds nothing, and is no wildcard', () => {
  const finding = ['%', '_', '. -'].filter(each => matchesSearch(permit, each));

  assert.deepEqual(finding, []);
});

for (const [stored, typed] of [
  ['رخصة البلدية', 'رخصه البلديه'],
  ['مستشفى', 'مستشفي'],
  ['عقـــد', 'عقد'],
  ['١٧٥٥', '1755'],
]) {
  test(`"${stored}" is found by "${typed}"`, () => {
    assert.ok(matchesSearch({title: stored}, typed));
  });
}
