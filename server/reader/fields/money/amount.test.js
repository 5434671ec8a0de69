import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

const FIGURES = {
  '$1,250.50': '1250.50',
  '1.250,50 €': '1250.50',
  '1 250,50 EUR': '1250.50',
  '$1 250.50': '1250.50',
  'AED 1,250': '1250.00',
  'Rs. 1,25,000': '125000.00',
  'KWD 12.500': '12.50',
  '2,100.250 KWD': '2100.25',
  '2100.250 KWD': '2100.25',
};

for (const [printed, value] of Object.entries(FIGURES)) {
  test(`${printed} is ${value}`, async () => {
    const {amount} = await fieldsOf(`Licence fee: ${printed}`);
    assert.equal(amount.value, value);
  });
}

test('a third decimal is given as printed, with low confidence', async () => {
  const {amount} = await fieldsOf('Licence fee: 12.345 KWD');
  assert.equal(amount.value, '12.345');
  assert.ok(amount.confidence < 0.6);
});

test('a total that its other figures lead to has high confidence', async () => {
  const {amount} = await fieldsOf(
    'Subtotal | 16.97\nTax | 1.40\nTotal | 18.37\nCash | 20.00\nChange | 1.63',
  );
  assert.equal(amount.value, '18.37');
  assert.ok(amount.confidence >= 0.85);
});

test('a limit of cover or a penalty is not the amount', async () => {
  const {amount} = await fieldsOf(
    '# Policy\nTotal limit | $2,000,000\nLate fee | $50.00',
  );
  assert.equal(amount, null);
});

test('a fee of nothing is no amount', async () => {
  const {amount} = await fieldsOf('Permit fee: $0.00');
  assert.equal(amount, null);
});

test('a sum that is included in the premium is not the premium', async () => {
  const {amount} = await fieldsOf(
    '# Policy\nLevy included in the total premium | $12.00\nTotal premium for this policy | $940.00',
  );
  assert.equal(amount.value, '940.00');
  assert.ok(amount.confidence >= 0.85);
});

test("a bill's total has high confidence when no price is larger", async () => {
  const {amount} = await fieldsOf('# Invoice\nPadlock | 12.40\nTotal | 18.75');
  assert.ok(amount.confidence >= 0.85);
});

test("a bill's total stays in doubt beside a larger price", async () => {
  const {amount} = await fieldsOf('# Invoice\nPadlock | 42.40\nTotal | 18.75');
  assert.ok(amount.confidence < 0.85);
});

test("a total of something else is not a certificate's amount", async () => {
  const {amount} = await fieldsOf(
    '# Tax Certificate\nTotal income | $7,820.67',
  );
  assert.equal(amount, null);
});

test('a credit in brackets is no amount', async () => {
  const {amount} = await fieldsOf('# Credit Note\nTotal: ($120.00)');
  assert.equal(amount, null);
});
