import assert from 'node:assert/strict';
import {test} from 'node:test';
import {changeBetween, compareSpending} from './comparison.js';

const spent = (categoryId, amount, currency = 'USD') => ({
  categoryId,
  amount,
  currency,
});

test('the difference is the current total less the previous one', () => {
  assert.equal(changeBetween('1000.00', '1200.00').difference, '200.00');
  assert.equal(changeBetween('0.30', '0.10').difference, '-0.20');
});

test('the difference is exact beyond what a float can hold', () => {
  const change = changeBetween('99999999999999999.98', '99999999999999999.99');

  assert.equal(change.difference, '0.01');
});

test('the percentage is of the previous total, to one decimal', () => {
  assert.equal(changeBetween('1000.00', '1200.00').percentage, 20);
  assert.equal(changeBetween('1200.00', '1000.00').percentage, -16.7);
  assert.equal(changeBetween('0.03', '0.00').percentage, -100);
  assert.equal(changeBetween('5.00', '5.00').percentage, 0);
});

test('a rise and a fall of the same size round alike', () => {
  assert.equal(changeBetween('100.00', '100.05').percentage, 0.1);
  assert.equal(changeBetween('100.00', '99.95').percentage, -0.1);
});

test('there is no percentage when the previous total is 0', () => {
  assert.equal(changeBetween('0.00', '50.00').percentage, null);
  assert.equal(changeBetween('0.00', '0.00').percentage, null);
});

test('the categories of either period are compared, the largest first', () => {
  const {categories} = compareSpending(
    'USD',
    [spent('tax', '5.00'), spent('rent', '100.00')],
    [spent('rent', '110.00'), spent('payroll', '70.00')],
  );

  assert.deepEqual(
    categories.map(({categoryId, difference}) => [categoryId, difference]),
    [
      ['rent', '10.00'],
      ['payroll', '70.00'],
      ['tax', '-5.00'],
    ],
  );
});

test('other currencies are compared apart from the total and the categories', () => {
  const comparison = compareSpending(
    'USD',
    [spent('rent', '100.00'), spent('rent', '40.00', 'EUR')],
    [spent('software', '50.00', 'EUR')],
  );

  assert.deepEqual(comparison, {
    currency: 'USD',
    total: changeBetween('100.00', '0.00'),
    categories: [{categoryId: 'rent', ...changeBetween('100.00', '0.00')}],
    others: [{currency: 'EUR', ...changeBetween('40.00', '50.00')}],
  });
});
