import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

const SPELLINGS = {
  '2026-12-06': '2026-12-06',
  '2026/12/06': '2026-12-06',
  '2nd May 2026': '2026-05-02',
  'May 2, 2026': '2026-05-02',
  'Sept. 30th, 2026': '2026-09-30',
  'Saturday, 2 May 2026': '2026-05-02',
  '02-MAY-26': '2026-05-02',
  '02MAY2026': '2026-05-02',
  'the twenty-first day of May, 2026': '2026-05-21',
  '25.04.2026': '2026-04-25',
  '25.04,2026': '2026-04-25',
  '25/0 4/2026': '2026-04-25',
  '25 April 2O26': '2026-04-25',
  "25th April'2026": '2026-04-25',
  '2 dos de febrero del 2026': '2026-02-02',
  '25T Apri1 2026': '2026-04-25',
  '..25th...April....2026': '2026-04-25',
  'April 25t h, 2026': '2026-04-25',
  '3IST MARCH 2026': '2026-03-31',
  '4/25/26': '2026-04-25',
  '15 de marzo del 2026': '2026-03-15',
  '12/DIC/2026': '2026-12-12',
  'treinta y uno de enero de dos mil veintiséis': '2026-01-31',
};

for (const [spelling, date] of Object.entries(SPELLINGS)) {
  test(`"${spelling}" is ${date}`, async () => {
    const {expiryDate} = await fieldsOf(`Expires ${spelling}`);
    assert.equal(expiryDate.value, date);
    assert.ok(expiryDate.confidence >= 0.85);
  });
}

test('a month with no day is read as its last day, with low confidence', async () => {
  const {expiryDate} = await fieldsOf('Expires May 2026');
  assert.equal(expiryDate.value, '2026-05-31');
  assert.ok(expiryDate.confidence < 0.6);
});

test('a day that the calendar lacks is no date', async () => {
  const {expiryDate} = await fieldsOf('Expires 31/02/2026');
  assert.equal(expiryDate, null);
});

test('the Gregorian date is taken where a Hijri date stands before it', async () => {
  const {expiryDate} = await fieldsOf('Expiry date | 1447/10/26 | 2026/04/14');
  assert.equal(expiryDate.value, '2026-04-14');
});
