import {valuesInLine} from './readings';

const box = {x: 0.1, y: 0.1, width: 0.8, height: 0.02};
const dates = [
  {value: '2026-03-20', page: 1, box: {...box, x: 0.5, width: 0.2}},
];

test.each([
  ['issuer', 'Issued by: Port Authority', 'Port Authority'],
  ['number', 'Licence number TL-7731/2025', 'TL-7731/2025'],
  ['amount', 'Premium 2025 $950', '2025', '950'],
  ['amount', 'Total: 1 250,00 €', '1 250,00'],
  ['number', 'Policy No. 448812 Date: 14/02/2025', '448812', '14/02/2025'],
  ['expiryDate', 'Good through 20.03.2026', '2026-03-20'],
])('a tapped line gives the %s its part of “%s”', (name, text, ...values) => {
  expect(valuesInLine(name, {page: 1, box, text}, dates)).toEqual(values);
});
