import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatPeriod} from './reports.js';

const NAMES = [
  ['week', '2025-02-24', '24 February – 2 March', '24 de febrero – 2 de marzo'],
  ['month', '2025-01-01', 'January 2025', 'Enero de 2025'],
  ['quarter', '2025-10-01', 'Q4 2025', 'T4 2025'],
  ['year', '2025-01-01', '2025', '2025'],
];

for (const [period, from, english, spanish] of NAMES) {
  test(`a ${period} is named as English and Spanish write it`, () => {
    assert.equal(formatPeriod({period, from}, 'en'), english);
    assert.equal(formatPeriod({period, from}, 'es'), spanish);
  });
}
