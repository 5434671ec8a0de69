import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fromCents, toCents, totalIn} from './money.js';
import {plainAmount, readAmount} from './typedAmounts.js';

const READ = [
  ['1200', '1200.00'],
  ['1200.5', '1200.50'],
  ['1200,50', '1200.50'],
  ['1,200.50', '1200.50'],
  ['1.200,50', '1200.50'],
  ['1 200,50', '1200.50'],
  ['1\u202f200', '1200.00'],
  ['1’200.50', '1200.50'],
  ['1,200,000', '1200000.00'],
  ['1.200.000', '1200000.00'],
  ['1,20,000', '120000.00'],
  ['١٢٠٠٫٥', '1200.50'],
  [' .5 ', '0.50'],
  ['12.', '12.00'],
  ['007', '7.00'],
  ['999999999999.99', '999999999999.99'],
];

for (const [typed, amount] of READ) {
  test(`"${typed}" is read as ${amount}`, () => {
    assert.deepEqual(readAmount(typed), {amount});
  });
}

const REFUSED = {
  amountAmbiguous: ['1,200', '1.200', '120,000'],
  amountDecimals: ['1200.505', '0.125', '1,200.505'],
  amountNotPositive: ['0', '0,00', '-5', '−5', '-.5'],
  amountTooLarge: ['1000000000000'],
  amount: ['.', '1e3', '1.200.50', '1,2,3', '12.05.202', '1,200,50,000'],
};

for (const [problem, examples] of Object.entries(REFUSED)) {
  for (const typed of examples) {
    test(`"${typed}" is refused with the ${problem} message`, () => {
      assert.deepEqual(readAmount(typed), {problem});
    });
  }
}

for (const [typed, language, currency, result] of [
  ['$1,200.50', 'en', 'USD', {amount: '1200.50'}],
  ['$.50', 'en', 'USD', {amount: '0.50'}],
  ['US$.50', 'en', 'USD', {amount: '0.50'}],
  ['USD $1,200.50', 'en', 'USD', {amount: '1200.50'}],
  ['Rs. 500', 'en', 'INR', {amount: '500.00'}],
  ['C$100', 'es', 'CLP', {problem: 'amountCurrency'}],
  ['MX$ 350', 'es', 'MXN', {amount: '350.00'}],
  ['AED 350', 'en', 'AED', {amount: '350.00'}],
  ['350 د.إ', 'en', 'AED', {amount: '350.00'}],
  ['75,50 €', 'es', 'EUR', {amount: '75.50'}],
  ['\u202a1200.50\u202c', 'en', 'USD', {amount: '1200.50'}],
  ['75,50 €', 'en', 'USD', {problem: 'amountCurrency'}],
  ['AED 350', 'en', 'USD', {problem: 'amountCurrency'}],
  ['1,200', 'en', 'USD', {amount: '1200.00'}],
  ['1.200', 'es', 'EUR', {amount: '1200.00'}],
  ['1.200', 'en', 'USD', {problem: 'amountAmbiguous'}],
  ['1,200', 'es', 'EUR', {problem: 'amountAmbiguous'}],
  ['1,200', undefined, 'USD', {problem: 'amountAmbiguous'}],
  ['2,100.250', 'en', 'KWD', {amount: '2100.25'}],
  ['12.500', 'en', 'KWD', {amount: '12.50'}],
  ['12.345', 'en', 'KWD', {problem: 'amountDecimals'}],
  ['12.345', 'es', 'KWD', {problem: 'amountAmbiguous'}],
]) {
  test(`"${typed}" in ${currency} and ${language ?? 'no language'} gives ${Object.values(result)}`, () => {
    assert.deepEqual(
      readAmount(plainAmount(typed, {language, currency})),
      result,
    );
  });
}

test('a sum is exact where floating point is not', () => {
  const amounts = Array(1001).fill('999999999999.99');

  assert.equal(
    totalIn(
      'USD',
      amounts.map(amount => ({amount, currency: 'USD'})),
    ).amount,
    '1000999999999989.99',
  );
});

test('an amount below zero keeps its sign and its cents', () => {
  assert.equal(fromCents(toCents('1.00') - toCents('1.05')), '-0.05');
});

test('a total counts one currency and lists the others apart', () => {
  const total = totalIn('USD', [
    {currency: 'USD', amount: '0.10'},
    {currency: 'EUR', amount: '5.00'},
    {currency: 'USD', amount: '0.20'},
    {currency: 'GBP', amount: null},
  ]);

  assert.deepEqual(total, {
    currency: 'USD',
    amount: '0.30',
    others: [{currency: 'EUR', amount: '5.00'}],
  });
});
