import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readingsOfDay} from './typedDays.js';

for (const [typed, readings] of [
  ['31/12/2027', ['2027-12-31']],
  ['12-31-27', ['2027-12-31']],
  ['31122027', ['2027-12-31']],
  ['2027-12-06', ['2027-12-06']],
  ['3 de abril de 2027', ['2027-04-03']],
  ['Mar 4th, 2027', ['2027-03-04']],
  ['03/04/2027', ['2027-04-03', '2027-03-04']],
  ['31/02/2027', []],
  ['31/12', []],
]) {
  test(`"${typed}" can mean ${readings.join(' or ') || 'no day'}`, () => {
    assert.deepEqual(readingsOfDay(typed), readings);
  });
}
