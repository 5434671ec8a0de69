import assert from 'node:assert/strict';
import {test} from 'node:test';
import {expiryAfter, noticeByOf} from './deadlines.js';
import {plannedSteps} from './reminders.js';
import {documentStatus} from './status.js';

const lease = {expiryDate: '2025-04-30', noticeDays: 90, reminderDays: [30]};
const daysOf = (document, kind = 'reminder') =>
  plannedSteps(document, '2024-01-01')
    .filter(step => step.kind === kind)
    .map(({fireDate}) => fireDate);

test('90 days before 30 April is 30 January', () => {
  assert.equal(noticeByOf(lease), '2025-01-30');
});

test('a day for notice that its month lacks becomes that month’s last', () => {
  assert.equal(
    noticeByOf({expiryDate: '2025-05-31', noticeMonths: 3}),
    '2025-02-28',
  );
});

for (const [today, changes, status] of [
  ['2025-01-08', {}, 'expiring'],
  ['2025-01-08', {noticeDecision: 'renew'}, 'active'],
  ['2025-01-31', {}, 'active'],
  ['2025-04-01', {}, 'expiring'],
]) {
  test(`on ${today}, a lease with ${JSON.stringify(changes)} is ${status}`, () => {
    assert.equal(documentStatus({...lease, ...changes}, today), status);
  });
}

for (const [what, changes, days] of [
  [
    'an undecided one',
    {},
    ['2024-12-31', '2025-01-30', '2025-03-31', '2025-04-30'],
  ],
  [
    'one that is let renew',
    {noticeDecision: 'renew'},
    ['2025-03-31', '2025-04-30'],
  ],
  ['one on which notice was given', {noticeDecision: 'given'}, []],
  [
    'one that renews by itself',
    {autoRenewMonths: 12},
    ['2024-12-31', '2025-01-30'],
  ],
  [
    'one that renews with no notice period',
    {autoRenewMonths: 12, noticeDays: null},
    ['2025-03-31', '2025-04-30'],
  ],
  [
    'one with a short notice period',
    {noticeDays: 10},
    ['2025-03-21', '2025-04-20', '2025-04-30'],
  ],
]) {
  test(`the reminder days of ${what}`, () => {
    assert.deepEqual(daysOf({...lease, ...changes}), days);
  });
}

test('the escalations count from the day for notice', () => {
  assert.deepEqual(daysOf({...lease, autoRenewMonths: 12}, 'lastDay'), [
    '2025-01-29',
  ]);
});

test('an expiry on a month’s last day stays on last days', () => {
  assert.equal(expiryAfter('2025-02-28', 1), '2025-03-31');
});
