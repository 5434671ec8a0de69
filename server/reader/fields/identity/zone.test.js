import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf, valuesOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

// The holder and numbers are those of ICAO 9303's specimen.
const NAME_LINE = 'P<SWEERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<';
const DATA_LINE = 'L898902C36SWE7408122F3204153<<<<<<<<<<<<<<00';
const ZONE = `${NAME_LINE}\n${DATA_LINE}`;

const IN_A_PASSPORTS_ZONE = {
  expiryDate: '2032-04-15',
  number: 'L898902C3',
  holder: 'Anna Maria Eriksson',
  issuer: 'Sweden',
  title: 'Passport',
  category: 'passport',
};

for (const [name, value] of Object.entries(IN_A_PASSPORTS_ZONE)) {
  test(`a passport's ${name} is read from its zone`, async () => {
    assert.equal((await fieldsOf(ZONE))[name].value, value);
  });
}

test("a card's zone of three lines is read though its fillers were lost", async () => {
  const {number, expiryDate} = await fieldsOf(
    'I<UTOD231458907<<\n7408122F3204153UTO<6\nERIKSSON<<ANNA',
  );
  assert.deepEqual(
    [number.value, expiryDate.value],
    ['D23145890', '2032-04-15'],
  );
});

test('an expiry that its check digit bears out has high confidence', async () => {
  const {expiryDate} = await fieldsOf(ZONE);
  assert.ok(expiryDate.confidence >= 0.85);
});

test('an expiry whose check digit fails is not believed', async () => {
  const {expiryDate} = await fieldsOf(ZONE.replace('F320415', 'F320416'));
  assert.equal(expiryDate, null);
});

test('an O that the check digit shows to be a zero is mended', async () => {
  const {number} = await fieldsOf(ZONE.replace('L898902', 'L8989O2'));
  assert.equal(number.value, 'L898902C3');
});

test('where zone and print differ both are offered, and neither is sure', async () => {
  const {expiryDate} = await fieldsOf(
    `Date of expiry\n16 APR/AVR 32\n\n${ZONE}`,
  );
  assert.deepEqual(valuesOf(expiryDate).toSorted(), [
    '2032-04-15',
    '2032-04-16',
  ]);
  assert.ok(expiryDate.confidence < 0.85);
});

test('a later date in print, even with no label, keeps the zone from being sure', async () => {
  const {expiryDate} = await fieldsOf(`20 MAY 22\n20 MAY 33\n\n${ZONE}`);
  assert.ok(expiryDate.confidence < 0.85);
});

test('a D that the check digit shows to be a zero is mended', async () => {
  const {number} = await fieldsOf(ZONE.replace('L898902', 'L8989D2'));
  assert.equal(number.value, 'L898902C3');
});

test('of three dates with no legible label, the middle one is the issue', async () => {
  const {issueDate} = await fieldsOf(
    `12 AUG 74\n20 MAY 22\n15 APR 32\n\n${ZONE}`,
  );
  assert.deepEqual(valuesOf(issueDate), ['2022-05-20']);
});

test("a visa's number is its own, though its zone has the passport's", async () => {
  const {number} = await fieldsOf(
    `Passport Number | Control Number\nL898902C3 | 20042112930\n\n${ZONE.replace('P<', 'V<')}`,
  );
  assert.deepEqual(valuesOf(number), ['20042112930']);
});

test('a filler that was read as a letter is told by the printed name', async () => {
  const {holder} = await fieldsOf(
    `ERIKSSON\nANNA MARIA\n\n${ZONE.replace('SSON<<', 'SSONK<')}`,
  );
  assert.equal(holder.value, 'Anna Maria Eriksson');
});

test("a card's back gives its holder with no printed name", async () => {
  const {holder} = await fieldsOf(
    'I<UTOD231458907<<\n7408122F3204153UTO<6\nERIKSSON<<ANNA<<<<',
  );
  assert.equal(holder.value, 'Anna Eriksson');
});

test('other figures in a zone are not taken for a date', async () => {
  const {issueDate} = await fieldsOf(
    'I<UTOD231458907<<150422\n7408122F3204153UTO<6',
  );
  assert.equal(issueDate, null);
});

test("an owner's passport behind a licence doesn't give the licence's expiry", async () => {
  const {expiryDate} = await fieldsOf(
    `# Trade Licence\nExpires 30 June 2026\n---\n${ZONE}`,
  );
  assert.deepEqual(valuesOf(expiryDate), ['2026-06-30']);
});
