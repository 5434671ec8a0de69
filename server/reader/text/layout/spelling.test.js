import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mendSpelling} from './spelling.js';

const DOUBTFUL = 0.5;
const SURE = 0.99;
const BOX = {left: 0, top: 0, right: 10, bottom: 10};

function mended(line, certainty) {
  return mendSpelling(
    line.split(' ').map(text => ({text, certainty, box: BOX})),
  )
    .map(word => word.text)
    .join(' ');
}

test('a doubtful letter of a key word is mended', () => {
  assert.equal(mended('Bertificate', DOUBTFUL), 'Certificate');
});

test('a letter too many is taken out of a key word', () => {
  assert.equal(mended('MANAGEMIENT', DOUBTFUL), 'MANAGEMENT');
});

test('a key word gets back the initial that ornate lettering lost', () => {
  assert.equal(mended('ertilicate', DOUBTFUL), 'Certificate');
});

test("a till's faint total is mended", () => {
  assert.equal(mended('Iotal', DOUBTFUL), 'Total');
});

test('a key word is parted from the capitals that it ran into', () => {
  assert.equal(mended('LEASEAGREEMENT', SURE), 'LEASE AGREEMENT');
});

test('a key word that came in pieces is joined', () => {
  assert.equal(mended('TAX INVOI CE', SURE), 'TAX INVOICE');
});

test('the usual misreadings of short words are mended', () => {
  assert.equal(mended('Dute cf', DOUBTFUL), 'Date of');
});

test('a zero among capitals is an O', () => {
  assert.equal(mended('DOT-T0P-0551', SURE), 'DOT-TOP-0551');
});

test('a word whose zero was taken for an O is no longer sure', () => {
  const [word] = mendSpelling([{text: 'T0P-0551', certainty: SURE, box: BOX}]);
  assert.ok(word.certainty < 0.95);
});

test('a word that was read surely is left alone', () => {
  assert.equal(mended('Affective', SURE), 'Affective');
});

test("a PDF's own text is left alone", () => {
  assert.equal(mended('IN VOICE A0B', 1), 'IN VOICE A0B');
});

for (const word of ['Apartment', 'Licensee', 'Verification', 'INTERNATIONAL']) {
  test(`"${word}" is only like a key word, and is left alone`, () => {
    assert.equal(mended(word, DOUBTFUL), word);
  });
}
