import assert from 'node:assert/strict';
import {test} from 'node:test';
import {writesMonthFirst} from './region.js';

test('the month comes first in the United States and the Philippines', () => {
  for (const timeZone of ['America/Chicago', 'US/Pacific', 'Asia/Manila']) {
    assert.equal(writesMonthFirst({timeZone}), true, timeZone);
  }
});

test('the day comes first elsewhere, Latin America included', () => {
  for (const timeZone of [
    'America/Mexico_City',
    'America/Panama',
    'Europe/London',
    'UTC',
  ]) {
    assert.equal(writesMonthFirst({timeZone}), false, timeZone);
  }
});
