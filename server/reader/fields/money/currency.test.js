import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

const IN_A_MEXICAN_WORKSPACE = {
  'a sign on the figure': ['Licence fee: €4,904.94', 'EUR'],
  'a code after a dollar sign': ['Licence fee: $120.00 USD', 'USD'],
  'a code in the label': ['Licence fee (AED): 350.00', 'AED'],
  'a sign elsewhere on the page': [
    'Prices are in £\nLicence fee: 350.00',
    'GBP',
  ],
  'a code that explains a dollar sign': [
    'All prices in CAD\nLicence fee: $120.00',
    'CAD',
  ],
  'the workspace, for a bare dollar sign': ['Licence fee: $120.00', 'MXN'],
};

for (const [source, [sketch, code]] of Object.entries(IN_A_MEXICAN_WORKSPACE)) {
  test(`the currency comes from ${source}`, async () => {
    const {currency} = await fieldsOf(sketch, {currency: 'MXN'});
    assert.equal(currency.value, code);
  });
}

test("a bare dollar sign that is not the workspace's has low confidence", async () => {
  const {currency} = await fieldsOf('Licence fee: $120.00', {currency: 'EUR'});
  assert.equal(currency.value, 'USD');
  assert.ok(currency.confidence < 0.6);
});

test('a page that marks no currency gives none', async () => {
  const {currency} = await fieldsOf('Licence fee: 120.00', {currency: 'EUR'});
  assert.equal(currency, null);
});

test('a dinar in the label gives its figure three decimals', async () => {
  const {amount} = await fieldsOf('Licence fee (KWD) | 12.345');
  assert.equal(amount.value, '12.345');
});
