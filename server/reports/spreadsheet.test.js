import assert from 'node:assert/strict';
import {test} from 'node:test';
import {amountCell, csvText, dialectFor, textCell} from './spreadsheet.js';

const LOOKALIKES = {
  'a number': [
    '001755',
    '2024.0010',
    '12.345.678',
    '1,200',
    '1 200,50',
    '.5',
    '(12)',
    '12-',
    ' 12',
    '12E5',
    '1.5e-3',
    '123456789012',
    '1 1/2',
    '١٧٥٥',
  ],
  'a date': [
    'MAR-24',
    '12/2024',
    '1.2.2024',
    'March 3, 2025',
    '3mar25',
    'Mon 3 March 2025',
    'ene-24',
    '3 sept. 2025',
    '3 de mayo de 2025',
    '2025-03-20T10:30:00Z',
  ],
  'a time': ['10:30', '1:02:03.5', '9 AM', '9pm', '12-AM', '9:30 p. m.', '9 p'],
  'a percentage': ['15%', '7,5 %'],
  'an amount': ['$1,200.50', '75,50 €', '£5', 'USD 100', 'US$5', 'S/ 20'],
  'a boolean': ['TRUE', 'false', 'Verdadero', 'FALSO'],
  'a formula': ['=A1', '+34 600', '-1', '@SUM(A1)', '\t=A1'],
};

for (const [kind, texts] of Object.entries(LOOKALIKES)) {
  test(`text that looks like ${kind} gets one apostrophe`, () => {
    assert.deepEqual(
      texts.map(textCell),
      texts.map(text => `'${text}`),
    );
  });
}

test('ordinary text gets no apostrophe', () => {
  const texts = [
    'TL-2026/004417',
    'Trade licence 2',
    '1755',
    'March',
    'Rent March 2025',
    'Market 24',
    'E-12',
    'PM-3',
    '12A',
    '#12',
    'Q1 2025',
    'True North',
    'رخصة 12',
  ];

  assert.deepEqual(texts.map(textCell), texts);
});

test('a missing value is an empty cell', () => {
  assert.equal(textCell(null), '');
  assert.equal(amountCell(null, dialectFor('en')), '');
});

test('an amount takes the decimal mark of its language', () => {
  assert.equal(amountCell('1200.50', dialectFor('en')), '1200.50');
  assert.equal(amountCell('1200.50', dialectFor('es')), '1200,50');
});

test('a line break stays inside its cell', () => {
  assert.equal(
    csvText([['One\n=1+1', 'Two']], dialectFor('en')),
    '"One\n=1+1",Two\r\n',
  );
});
