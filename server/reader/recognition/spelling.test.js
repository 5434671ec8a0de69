import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mendSpelling} from './spelling.js';

test('a doubtful letter of a key word is mended', () => {
  assert.equal(
    mendSpelling({text: 'Bertificate', certainty: 0.5}),
    'Certificate',
  );
});

test('a word that was read surely is left alone', () => {
  assert.equal(mendSpelling({text: 'Affective', certainty: 0.99}), 'Affective');
});

test('a key word is parted from the capitals that it ran into', () => {
  assert.equal(
    mendSpelling({text: 'LEASEAGREEMENT', certainty: 0.99}),
    'LEASE AGREEMENT',
  );
});

test('a key word gets back the initial that ornate lettering lost', () => {
  assert.equal(
    mendSpelling({text: 'ertilicate', certainty: 0.5}),
    'Certificate',
  );
});

test('a word that only ends like a key word is left alone', () => {
  assert.equal(mendSpelling({text: 'Apartment', certainty: 0.5}), 'Apartment');
});

test("a till's faint total is mended", () => {
  assert.equal(mendSpelling({text: 'Iotal', certainty: 0.5}), 'Total');
});
