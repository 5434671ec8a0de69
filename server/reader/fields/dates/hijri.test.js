import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

for (const printed of ['1447/10/26', '26-10-1447', '26 Shawwal 1447']) {
  test(`the Hijri date ${printed} is converted, and kept as printed`, async () => {
    const {expiryDate} = await fieldsOf(`Expiry date: ${printed}`);
    assert.deepEqual(
      [expiryDate.value, expiryDate.hijri],
      ['2026-04-14', printed],
    );
  });
}

test('a converted date is not sure, since calendars differ by a day', async () => {
  const {expiryDate} = await fieldsOf('Expiry date: 1447/10/26');
  assert.ok(expiryDate.confidence < 0.85);
});

test('a printed Gregorian date outranks the conversion of its Hijri twin', async () => {
  const {expiryDate} = await fieldsOf('Expiry date | 1447/10/26 | 2026/04/15');
  assert.deepEqual(
    [expiryDate.value, expiryDate.hijri],
    ['2026-04-15', '1447/10/26'],
  );
});

test('a Hijri twin settles the order of day and month', async () => {
  const {expiryDate} = await fieldsOf('Expires 10/12/2025 - 19/06/1447', {
    monthFirst: true,
  });
  assert.equal(expiryDate.value, '2025-12-10');
});

test('a day that the Hijri calendar lacks is no date', async () => {
  const {expiryDate} = await fieldsOf('Expiry date: 1447/10/31');
  assert.equal(expiryDate, null);
});
