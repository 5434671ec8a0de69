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
  '14 JAN /JAN 26': '2026-01-14',
  '25 BEP/SEP 26': '2026-09-25',
  '10DEC/DIC 2026': '2026-12-10',
  '16 APRIABR 26': '2026-04-16',
  '25 04 2026': '2026-04-25',
  '..25../..04../..2026..': '2026-04-25',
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

const BLURRED_25_APRIL_2026 = {
  'run into other digits': '4725/04/20267',
  'written over a dotted line': '2.5/0.4/20.26',
  'with a space in its month': '25/0 4/20 26',
  'with a stroke read as a figure': '25104/2026',
  'with no marks at all': '25042026',
  'with spaces and a short year': '25 04 26',
};

for (const [how, spelling] of Object.entries(BLURRED_25_APRIL_2026)) {
  test(`a date ${how} is read, though not as sure`, async () => {
    const {expiryDate} = await fieldsOf(`Expires ${spelling}`);
    assert.equal(expiryDate.value, '2026-04-25');
    assert.ok(expiryDate.confidence < 0.85);
  });
}
