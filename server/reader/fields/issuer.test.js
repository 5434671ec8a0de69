import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../dev/sampleDocuments/fieldsOf.js';

const ISSUED_BY_NORVALE = {
  'from its label': 'Insured: | Moss Design Ltd\nInsurer: | Norvale Ltd',
  'apart from the holder':
    '# Certificate\nThis is to certify that\nMoss Design Ltd\n\nNorvale Ltd',
  'apart from its accreditor':
    '# Certificate\nAccredited by National Standards Council\nNorvale Ltd',
  "apart from an invoice's customer":
    '# Invoice\nBill to:\nMoss Design Ltd\n\nNorvale Ltd',
  'from its part in a contract':
    '# Lease\nThis lease is between Moss Design Ltd (the "Tenant") and Norvale Ltd (the "Landlord").',
};

for (const [how, sketch] of Object.entries(ISSUED_BY_NORVALE)) {
  test(`the issuer is told ${how}`, async () => {
    const {issuer} = await fieldsOf(sketch);
    assert.equal(issuer.value, 'Norvale Ltd');
  });
}

test('a department is preferred to the government above it', async () => {
  const {issuer} = await fieldsOf(
    '## State of Jefferson\n## Department of Health\n# Permit',
  );
  assert.equal(issuer.value, 'Department of Health');
});

test('a document that names only its holder has no issuer', async () => {
  const {issuer} = await fieldsOf('# Permit\nIssued to: Moss Design Ltd');
  assert.equal(issuer, null);
});
