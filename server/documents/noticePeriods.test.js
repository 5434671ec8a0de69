import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pick, uniq} from 'es-toolkit';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {titlesOf, valuesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  announcementsInInbox,
  reminderSubjectsTo,
  remindersInInbox,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

// Notice is due by 20 March.
const LEASE = {
  title: 'Lease',
  expiryDate: '2025-04-30',
  noticeDays: 41,
  autoRenewMonths: 12,
  renewalCost: '900',
};
const DAY_AFTER = '2025-05-01T06:00Z';

async function startWithLease(fields) {
  const business = await startWithAssignedLicence(server, {
    ...LEASE,
    ...fields,
  });
  return {
    ...business,
    current: async () => (await business.owner.list('/documents'))[0],
  };
}

test('the reminder gives the day for notice, and what happens otherwise', async () => {
  const {member} = await startWithLease();

  await server.sweepAt(REMINDER_MORNING);

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Lease: give notice by 20 March 2025',
  ]);
  assert.deepEqual(await remindersInInbox(member), [
    'Lease: give notice by 20 March 2025. Otherwise it renews on 30 April 2025 for 12 months.',
  ]);
});

test('a near day for notice counts as expiring', async () => {
  const {owner} = await startWithLease({reminderDays: [30]});

  assert.deepEqual(await owner.get('/documents/counts'), {
    active: 0,
    expiring: 1,
    expired: 0,
  });
});

test('the report of what expires soon has a document whose notice is due by then', async () => {
  const {owner} = await startWithLease();

  assert.deepEqual(titlesOf(await owner.get('/reports/expiring?days=30')), [
    'Lease',
  ]);
});

test('the feed has the day for notice', async () => {
  const {owner} = await startWithLease();

  const feed = await fetch((await owner.post('/calendar/feed')).url);

  assert.match(
    await feed.text(),
    /DATE:20250320\r\nSUMMARY:Lease: give notice by/,
  );
});

test('a decision takes the reminder out of the inbox', async () => {
  const {member, edit} = await startWithLease();
  await server.sweepAt(REMINDER_MORNING);

  await edit({noticeDecision: 'renew'});

  assert.deepEqual(await remindersInInbox(member), []);
});

for (const changes of [{noticeDecision: 'given'}, {autoRenewMonths: 24}]) {
  test(`a Member cannot set ${JSON.stringify(changes)}`, async () => {
    const {member, licence} = await startWithLease();

    await assert.rejects(member.patch(`/documents/${licence.id}`, changes), {
      status: 403,
    });
  });
}

for (const [changes, words] of [
  [{noticeDecision: 'given'}, /notice was given/],
  [{autoRenewMonths: 24}, /to renew by itself/],
  [{noticeMonths: 1}, /shortened the notice period/],
]) {
  test(`the Owner hears of ${JSON.stringify(changes)}`, async () => {
    const {owner, manager, licence} = await startWithLease();

    await manager.patch(`/documents/${licence.id}`, changes);

    assert.match((await announcementsInInbox(owner))[0], words);
  });
}

test('after notice it stays current through its expiry day, and is then archived', async () => {
  const {edit, current} = await startWithLease();
  await edit({noticeDecision: 'given'});

  await server.sweepAt('2025-04-30T23:59Z');
  const onItsLastDay = await current();
  await server.sweepAt('2025-05-01T00:00Z');

  assert.deepEqual([onItsLastDay.version, await current()], [1, undefined]);
});

test('it renews by itself after its expiry day, undecided again and with its expense', async () => {
  const {owner, edit, current} = await startWithLease();
  await edit({noticeDecision: 'renew'});

  await server.sweepAt(DAY_AFTER);

  assert.deepEqual(
    pick(await current(), ['version', 'expiryDate', 'noticeDecision']),
    {version: 2, expiryDate: '2026-04-30', noticeDecision: null},
  );
  assert.deepEqual(valuesOf(await owner.get('/expenses'), 'amount'), [
    '900.00',
  ]);
});

test('a running series of payments takes the place of that expense', async () => {
  const {owner, licence, addExpense} = await startWithLease();
  await addExpense({documentId: licence.id, recurrence: 'quarterly'});

  await server.sweepAt(DAY_AFTER);

  assert.deepEqual(uniq(titlesOf(await owner.get('/expenses'))), [
    'Office rent',
  ]);
});

test('missed terms catch up, and its person is told once', async () => {
  const {member, current} = await startWithLease({autoRenewMonths: 1});

  await server.sweepAt('2025-07-02T06:00Z');
  await server.sweep();

  assert.equal((await current()).version, 4);
  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Lease renewed by itself, until 31 July 2025',
  ]);
});

for (const [what, changes] of [
  ['renewals', {autoRenewMonths: 3}],
  ['archiving', {noticeDecision: 'given'}],
]) {
  test(`correcting a fast clock undoes its ${what}`, async () => {
    const {owner, edit, current} = await startWithLease();
    const before = await edit(changes);
    const now = server.clock.now();
    await server.sweep();
    await server.sweepAt('2026-03-01T09:00Z');

    await server.sweepAt(now);

    assert.deepEqual(
      [await current(), await owner.list('/expenses')],
      [before, []],
    );
  });
}

test('a renewal that was undone as early still comes on its day, and stays', async () => {
  const {current} = await startWithLease();
  for (const instant of [
    server.clock.now(),
    '2026-03-01T09:00Z',
    server.clock.now(),
    DAY_AFTER,
  ]) {
    await server.sweepAt(instant);
  }
  const renewed = await current();

  await server.sweep();

  assert.deepEqual([renewed.version, await current()], [2, renewed]);
});

test('a Member cannot drop the notice by putting the expiry off', async () => {
  const {member, licence, edit} = await startWithLease();
  await edit({noticeDecision: 'given'});

  await assert.rejects(
    member.patch(`/documents/${licence.id}`, {expiryDate: '2025-06-30'}),
    {status: 403},
  );
});

test('the day after a missed notice, the Owner hears of that and not of the expiry', async () => {
  const {owner} = await startWithLease({
    noticeDays: 30,
    reminderDays: [30],
    autoRenewMonths: null,
  });
  await server.sweepAt('2025-03-31T06:00Z');

  await server.sweepAt('2025-04-01T06:00Z');

  assert.equal(
    reminderSubjectsTo(server, owner).at(-1),
    'Lease: the last day to give notice was 31 March 2025',
  );
});

test('undoing an automatic renewal ends the contract', async () => {
  const {owner, current} = await startWithLease();
  await server.sweepAt(DAY_AFTER);

  await owner.post(`/documents/${(await current()).id}/undo-renewal`);
  await server.sweep();

  assert.deepEqual(
    [await current(), await owner.list('/expenses')],
    [undefined, []],
  );
});

test('notice that arrives after the automatic renewal takes that renewal back', async () => {
  const {owner, edit, current} = await startWithLease();
  await server.sweepAt(DAY_AFTER);

  await edit({noticeDecision: 'given'});
  await server.sweep();

  assert.deepEqual(
    [await current(), await owner.list('/expenses')],
    [undefined, []],
  );
});

test('correcting a clock leaves a version that a person has changed', async () => {
  const {owner, current} = await startWithLease();
  const now = server.clock.now();
  await server.sweep();
  await server.sweepAt(DAY_AFTER);
  await owner.patch(`/documents/${(await current()).id}`, {notes: 'Signed'});

  await server.sweepAt(now);

  assert.equal((await current()).notes, 'Signed');
});

test('a contract entered with an old end date owes only its current term', async () => {
  const {owner} = await startWithLease({expiryDate: '2021-04-30'});

  await server.sweep();

  assert.deepEqual(valuesOf(await owner.get('/expenses'), 'dueDate'), [
    '2024-05-01',
  ]);
});

test('a monthly expiry on the 28th stays there after February', async () => {
  const {current} = await startWithLease({
    expiryDate: '2025-01-28',
    autoRenewMonths: 1,
  });

  await server.sweep();

  assert.equal((await current()).expiryDate, '2025-03-28');
});

test('word of an automatic renewal keeps its own date', async () => {
  const {member} = await startWithLease({
    noticeDays: null,
    reminderDays: [],
    autoRenewMonths: 1,
  });
  await server.sweepAt(DAY_AFTER);

  await server.sweepAt('2025-06-01T06:00Z');

  assert.deepEqual(
    valuesOf(await member.get('/notifications'), 'text').filter(text =>
      /renewed/.test(text),
    ),
    [
      'Lease renewed by itself, until 30 June 2025.',
      'Lease renewed by itself, until 31 May 2025.',
    ],
  );
});
