import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatDay, formatMoney} from './format.js';

test('a day is written in the language asked for', () => {
  assert.equal(formatDay('2025-03-04', 'es', 'long'), '4 de marzo de 2025');
});

test('the largest amount is written to the cent', () => {
  assert.equal(
    formatMoney('999999999999.99', 'USD', 'en'),
    '$999,999,999,999.99',
  );
});

test('a currency without cents shows them only when there are some', () => {
  assert.equal(formatMoney('1200.00', 'JPY', 'en'), '¥1,200');
  assert.equal(formatMoney('1200.50', 'JPY', 'en'), '¥1,200.50');
});
