import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mapValues, pick, pickBy} from 'es-toolkit';
import {fieldsOf} from '../../../dev/sampleDocuments/fieldsOf.js';

async function renewalOf(clause) {
  const fields = await fieldsOf(`# Supply Agreement\n${clause}`);
  const found = pickBy(
    pick(fields, ['noticeDays', 'noticeMonths', 'autoRenewMonths']),
    Boolean,
  );
  return mapValues(found, ({value}) => value);
}

const CLAUSES = {
  'a renewal and its notice are told apart in one sentence': [
    'This Agreement shall automatically renew for successive two (2) year terms unless either party gives notice at least three (3) months prior to the end of the term.',
    {autoRenewMonths: 24, noticeMonths: 3},
  ],
  'a renewal from year to year is one of 12 months': [
    'This Agreement shall continue from year to year.',
    {autoRenewMonths: 12},
  ],
  'a Spanish renewal for equal periods takes the length of the term': [
    'El contrato, con fecha 14/05/2025, tendrá una duración de seis meses. Se prorrogará automáticamente por periodos iguales salvo aviso con 30 días de antelación.',
    {autoRenewMonths: 6, noticeDays: 30},
  ],
  'weeks of notice are given in days': [
    'Notice period: 6 weeks',
    {noticeDays: 42},
  ],
  'notice against a renewal outranks notice to end at any time': [
    "The Buyer may terminate on two months' notice. Notice of non-renewal is due 90 days before the end of the term.",
    {noticeDays: 90},
  ],
  'notice of a breach is no notice period': [
    "Either party may terminate for breach on 30 days' written notice.",
    {},
  ],
  'an option to renew is not automatic': [
    'The Buyer may renew this Agreement for a further two years.',
    {},
  ],
  'a renewal that is ruled out is not read': [
    'This Agreement shall not automatically renew for another year.',
    {},
  ],
};

for (const [idea, [clause, expected]] of Object.entries(CLAUSES)) {
  test(idea, async () => {
    assert.deepEqual(await renewalOf(clause), expected);
  });
}
