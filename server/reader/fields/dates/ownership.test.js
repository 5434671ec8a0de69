import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf, valuesOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

const OWN_END_ON_30_JUNE_2026 = {
  'an extension outranks the end that it replaces':
    '# Lease Amendment\nThe term is currently scheduled to expire on June 30, 2024.\nThe term is hereby extended to June 30, 2026.',
  'a term outranks an option to renew it':
    '# Lease\nThe term shall end on June 30, 2026.\nThe Tenant may renew for a term ending June 30, 2031.',
  "the document's own label outranks one with another subject":
    '# Lift Permit\nLoad test expires: 14 May 2030\nPermit expires: 30 June 2026',
  "what is another's subject elsewhere is a document's own in its title":
    '# Passport\nPassport expiry date: 30 June 2026',
  "a word in the holder's name is no subject":
    '# Licence\nThe licence granted to Discount Tyres Ltd expires on 30 June 2026.',
  'a fiscal year for which it is valid is its term':
    '# Business License\nValid for fiscal year July 1, 2025 through June 30, 2026',
  'a receipt gives the expiry of what it renews':
    '# Receipt\nDomain renewal\nExpires: 30 June 2026',
  "a certificate's due date on its anniversary is its expiry":
    '# Certificate of Calibration\nCalibration date: 30 June 2025\nDue date: 30 June 2026',
};

for (const [idea, sketch] of Object.entries(OWN_END_ON_30_JUNE_2026)) {
  test(idea, async () => {
    const {expiryDate} = await fieldsOf(sketch);
    assert.equal(expiryDate.value, '2026-06-30');
  });
}

const OTHERS_ENDS = {
  "a payment card's":
    '# Receipt\nLicence fee\nCard XXXX4471\nExpiration Date: 06/30/2026',
  "a batch's": '# Certificate\nBatch | Expiry date\nB-77 | 30 June 2026',
  'a day to pay, on a bill that calls itself none,':
    'Fecha de vencimiento: 30/06/2026\nTotal a pagar: $ 48.220',
  'the end of a price that a contract fixes':
    '# Services Agreement\nThe rates in this Agreement shall remain fixed until June 30, 2026.',
  "a statement's month": 'For the period 1 June 2026 to 30 June 2026',
  'the day until which it is not valid':
    'This licence is not valid until 30 June 2026.',
};

for (const [whose, sketch] of Object.entries(OTHERS_ENDS)) {
  test(`${whose} is not the document's expiry`, async () => {
    const {expiryDate} = await fieldsOf(sketch);
    assert.equal(expiryDate, null);
  });
}

test('an expiry of something that no table knows stays in doubt', async () => {
  const {expiryDate} = await fieldsOf(
    '# Permit\nLoad test expires: 14 May 2030',
  );
  assert.ok(expiryDate.confidence < 0.85);
});

test('a term that ends far from the printed date is offered beside it', async () => {
  const {expiryDate} = await fieldsOf(
    'Start date: 1 February 2026\nTerm: 36 months\nNext inspection due: 1 August 2026',
  );
  assert.deepEqual(valuesOf(expiryDate), ['2026-08-01', '2029-02-01']);
  assert.ok(expiryDate.confidence < 0.85);
});
