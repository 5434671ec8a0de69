import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays, daysBetween, periodOf, todayIn} from './dates.js';
import {formatDay} from './format.js';

test('today is the day in the given time zone', () => {
  const now = new Date('2025-03-21T02:00:00Z');

  assert.equal(todayIn('America/Los_Angeles', now), '2025-03-20');
  assert.equal(todayIn('Pacific/Auckland', now), '2025-03-21');
});

test('a period runs from its first day to its last', () => {
  assert.deepEqual(periodOf('2024-02-10', 'month'), {
    from: '2024-02-01',
    to: '2024-02-29',
  });
});

for (const zone of [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Europe/Berlin',
]) {
  test(`a device set to ${zone} does not move a day`, () => {
    process.env.TZ = zone;

    assert.equal(addDays('2025-03-29', 2), '2025-03-31');
    assert.equal(daysBetween('2025-03-29', '2025-03-31'), 2);
    assert.equal(formatDay('2025-03-20', 'en', 'long'), '20 March 2025');
  });
}
