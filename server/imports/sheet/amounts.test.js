import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readCostColumn} from './amounts.js';

const read = (cells, language = 'en') =>
  readCostColumn(cells, language).map(
    ({amount, code}) => amount ?? code ?? null,
  );

for (const cell of [
  1200.5,
  '1200.5',
  '$1,200.50',
  '1.200,50 €',
  '1\u00a0200,50',
  "CHF 1'200.50",
  '١٢٠٠٫٥٠',
]) {
  test(`the ${typeof cell} ${cell} is 1200.50`, () => {
    assert.deepEqual(read([cell]), ['1200.50']);
  });
}

test('a sign or a code gives the currency, but a bare $ gives none', () => {
  const costs = readCostColumn(['AED 350', '£5', 'R$ 9,90', '$5'], 'en');
  assert.deepEqual(
    costs.map(({currency}) => currency),
    ['AED', 'GBP', 'BRL', null],
  );
});

test('another cell of the column settles what the mark in 1.200 is', () => {
  assert.equal(read(['1.200', '75,50'])[0], '1200.00');
  assert.equal(read(['1.200', '75.50'], 'es')[0], '1.20');
});

test("with nothing to settle it, only the language's own thousands mark is read", () => {
  assert.deepEqual(read(['1,200', '1.200'], 'en'), [
    '1200.00',
    'ambiguous_amount',
  ]);
  assert.deepEqual(read(['1,200', '1.200'], 'es'), [
    'ambiguous_amount',
    '1200.00',
  ]);
});

test('the point in a stored number is always a decimal point', () => {
  assert.deepEqual(read([1.236], 'es'), ['1.24']);
});

test('zero and a blank are no cost', () => {
  assert.deepEqual(read([0, '0,00 €', null]), [null, null, null]);
});

for (const cell of [-5, '(5.00)', '12k', '100-200', '1.2.3', '1234567890123']) {
  test(`${cell} is no amount`, () => {
    assert.deepEqual(read([cell]), ['bad_amount']);
  });
}
