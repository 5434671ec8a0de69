import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  changeSettings,
  reminderSubjectsTo,
  remindersInInbox,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

const THREE_DAYS_BEFORE = '2025-03-13T06:00Z';
const ITS_DAY = '2025-03-16T06:00Z';

async function startWithRent(fields) {
  const business = await startBusiness(server);
  const member = await business.addPerson('member');
  const rent = await business.addExpense({
    dueDate: '2025-03-16',
    responsibleUid: member.uid,
    ...fields,
  });
  return {...business, member, rent, path: `/expenses/${rent.id}`};
}

test('a payment is reminded three days before and on its day', async () => {
  const {member} = await startWithRent();

  await server.sweepAt(THREE_DAYS_BEFORE);
  await server.sweepAt(ITS_DAY);

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Office rent is due in 3 days',
    'Office rent is due today',
  ]);
});

test('it comes in the same email as that day’s renewals', async () => {
  const {member, addDocument} = await startWithRent();
  await addDocument({expiryDate: '2025-03-20', responsibleUid: member.uid});

  await server.sweepAt(THREE_DAYS_BEFORE);

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Office rent is due in 3 days, and 1 more',
  ]);
});

for (const fields of [
  {dueDate: '2025-03-01'},
  {status: 'planned'},
  {status: 'paid'},
  {paidAutomatically: true},
]) {
  test(`one entered with ${JSON.stringify(fields)} brings no reminder`, async () => {
    const {member} = await startWithRent(fields);

    await server.sweepAt(THREE_DAYS_BEFORE);

    assert.deepEqual(reminderSubjectsTo(server, member), []);
  });
}

test('when the responsible person has turned them off, the Owner gets it', async () => {
  const {owner, member} = await startWithRent();
  await changeSettings(member, {paymentReminders: false});

  await server.sweepAt(THREE_DAYS_BEFORE);

  assert.deepEqual(
    [member, owner].map(person => reminderSubjectsTo(server, person).length),
    [0, 1],
  );
});

test('paying takes the reminder out of the inbox', async () => {
  const {member, path} = await startWithRent();
  await server.sweepAt(THREE_DAYS_BEFORE);
  const before = await remindersInInbox(member);

  await member.patch(path, {status: 'paid'});

  assert.deepEqual(
    [before, await remindersInInbox(member)],
    [['Office rent is due in 3 days ($100.00).'], []],
  );
});

test('a reminder that fell due while the expense was in the bin goes once', async () => {
  const {owner, member, path} = await startWithRent();
  await owner.delete(path);
  await server.sweepAt(THREE_DAYS_BEFORE);

  await owner.post(`${path}/restore`);
  await server.sweepAt('2025-03-14T06:00Z');

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Office rent is due in 2 days',
  ]);
});

test('a direct debit is marked paid on its day', async () => {
  const {owner, path} = await startWithRent({paidAutomatically: true});

  await server.sweepAt(ITS_DAY);

  assert.equal((await owner.get(path)).paidAt, '2025-03-16');
});

test('a direct debit that is set back to unpaid stays so', async () => {
  const {owner, path} = await startWithRent({paidAutomatically: true});
  await server.sweepAt(ITS_DAY);

  await owner.patch(path, {status: 'unpaid'});
  await server.sweep();

  assert.equal((await owner.get(path)).status, 'unpaid');
});

test('correcting a fast clock undoes its direct debits', async () => {
  const {owner, path, rent} = await startWithRent({paidAutomatically: true});

  for (const instant of [
    server.clock.now(),
    '2026-03-01T09:00Z',
    server.clock.now(),
  ]) {
    await server.sweepAt(instant);
  }

  assert.deepEqual(await owner.get(path), rent);
});
