import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../dev/sampleDocuments/fieldsOf.js';

const CATEGORIES = {
  'Trade Licence': 'licence',
  'Driving Licence': 'licence',
  'Permiso Sanitario': 'permit',
  'Supply Agreement': 'contract',
  'Contrato de Arrendamiento': 'lease',
  'Certificate of Motor Insurance': 'insurance',
  'Calibration Certificate': 'certificate',
  'Certificate of Incorporation': 'registration',
  'Identity Card': 'passport',
  'Residence Permit': 'visa',
  'Vehicle Registration Certificate': 'vehicle',
};

for (const [title, value] of Object.entries(CATEGORIES)) {
  test(`"${title}" is filed under ${value}`, async () => {
    const {category} = await fieldsOf(`# ${title}`);
    assert.equal(category.value, value);
  });
}

test('a payment by VISA makes no visa of a receipt', async () => {
  const {category} = await fieldsOf('# VISA\nTotal | 18.75');
  assert.equal(category, null);
});

test("a vehicle's registration receipt expires like a registration", async () => {
  const {expiryDate} = await fieldsOf(
    '# Registration Renewal Receipt\nExpiration date: 1/2027\nTotal | $7.50',
  );
  assert.equal(expiryDate.value, '2027-01-31');
});
