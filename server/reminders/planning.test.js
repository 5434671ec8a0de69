import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  historyOf,
  reminderSubjectsTo,
  remindersInInbox,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer({now: '2025-03-01T09:00Z'});

async function addLicence(fields, workspaceFields) {
  const {owner, addDocument} = await startBusiness(server, workspaceFields);
  const licence = await addDocument({
    expiryDate: '2025-03-20',
    reminderDays: [30, 7],
    ...fields,
  });
  return {
    owner,
    licence,
    edit: changes => owner.patch(`/documents/${licence.id}`, changes),
    history: () => historyOf(owner, licence),
    emails: () => reminderSubjectsTo(server, owner),
  };
}

test('a reminder day that is already past is skipped, and the rest are scheduled', async () => {
  const {licence, history} = await addLicence();
  assert.equal(licence.status, 'expiring');
  assert.deepEqual(await history(), [
    '2025-03-13 scheduled',
    '2025-03-20 scheduled',
  ]);
});

test('a document with no reminder days still gets its "expires today" alert', async () => {
  const {emails} = await addLicence({
    expiryDate: '2025-03-01',
    reminderDays: [],
  });
  await server.sweep();
  assert.deepEqual(emails(), ['Trade licence expires today']);
});

test('a document that does not expire has no reminders', async () => {
  const {history} = await addLicence({expiryDate: null});
  assert.deepEqual(await history(), []);
});

test('a document added long after it expired gets no reminder', async () => {
  const {emails} = await addLicence({expiryDate: '2025-02-10'});
  await server.sweep();
  assert.deepEqual(emails(), []);
});

for (const [timeZone, expiryDate, morning] of [
  ['Pacific/Auckland', '2025-03-20', '2025-03-12T17:00Z'],
  ['Europe/Berlin', '2025-04-05', '2025-03-29T05:00Z'],
  ['Europe/Berlin', '2025-04-06', '2025-03-30T04:00Z'],
  ['Europe/Berlin', '2025-11-02', '2025-10-26T05:00Z'],
]) {
  test(`in ${timeZone} a reminder goes once, at ${morning} and not before`, async () => {
    const {emails} = await addLicence(
      {expiryDate, reminderDays: [7]},
      {timeZone},
    );
    const counts = [];
    for (const seconds of [-1, 0, 3600]) {
      await server.sweepAt(Date.parse(morning) + seconds * 1000);
      counts.push(emails().length);
    }
    assert.deepEqual(counts, [0, 1, 1]);
  });
}

test('reminders follow the workspace to a new time zone', async () => {
  const {owner, emails} = await addLicence();
  await owner.patch(`/workspaces/${owner.workspaceId}`, {
    timeZone: 'Asia/Tokyo',
  });
  await server.sweepAt('2025-03-12T21:00Z');
  assert.deepEqual(emails(), ['Trade licence expires in 7 days']);
});

test('a reminder missed while the server was off goes late, with the true days left', async () => {
  const {emails} = await addLicence();
  await server.sweepAt('2025-03-12T06:00Z');
  await server.sweepAt('2025-03-15T14:00Z');
  await server.sweepAt('2025-03-16T06:00Z');
  assert.deepEqual(emails(), ['Trade licence expires in 5 days']);
});

test('several missed reminders make one reminder', async () => {
  const {owner, emails} = await addLicence({reminderDays: [14, 10, 7]});
  await server.sweepAt('2025-03-15T06:00Z');
  assert.deepEqual(emails(), ['Trade licence expires in 5 days']);
  assert.equal((await remindersInInbox(owner)).length, 1);
});

test('a missed reminder outlives a change to the other reminder days', async () => {
  const {edit, emails} = await addLicence();
  server.clock.set('2025-03-15T06:00Z');
  await edit({reminderDays: [7, 2]});
  await server.sweep();
  assert.deepEqual(emails(), ['Trade licence expires in 5 days']);
});

for (const [what, edits] of Object.entries({
  'an unrelated edit': [{notes: 'Ask for the form'}],
  'one more reminder day': [{reminderDays: [7, 2]}],
  'a change of expiry that is undone': [
    {expiryDate: '2025-09-01'},
    {expiryDate: '2025-03-20'},
  ],
})) {
  test(`${what} does not send today's reminder again`, async () => {
    const {edit, emails} = await addLicence();
    await server.sweepAt('2025-03-13T06:00Z');
    for (const changes of edits) {
      await edit(changes);
    }
    await server.sweep();
    assert.equal(emails().length, 1);
  });
}

test('new reminder days take the place of the old ones', async () => {
  const {edit, history} = await addLicence();
  await edit({reminderDays: [10]});
  assert.deepEqual(await history(), [
    '2025-03-10 scheduled',
    '2025-03-13 cancelled',
    '2025-03-20 scheduled',
  ]);
});

test('an expiry corrected to next year gets the reminder that this year already had', async () => {
  const {edit, emails} = await addLicence({expiryDate: '2025-04-01'});
  await server.sweepAt('2025-03-02T06:00Z');
  await edit({expiryDate: '2026-04-01'});
  await server.sweepAt('2026-03-01T06:00Z');
  await server.sweepAt('2026-03-02T06:00Z');
  assert.deepEqual(emails(), Array(2).fill('Trade licence expires in 30 days'));
});

test('a renewal cancels the old version’s reminders', async () => {
  const {owner, licence, history} = await addLicence();
  await owner.post(`/documents/${licence.id}/renew`, {
    expiryDate: '2026-03-20',
  });

  assert.deepEqual(await history(), [
    '2025-03-13 cancelled',
    '2025-03-20 cancelled',
  ]);
});

test('a renewal’s version gets reminders of its own', async () => {
  const {owner, licence} = await addLicence();
  const renewed = await owner.post(`/documents/${licence.id}/renew`, {
    expiryDate: '2026-03-20',
  });

  assert.deepEqual(await historyOf(owner, renewed), [
    '2026-02-18 scheduled',
    '2026-03-13 scheduled',
    '2026-03-20 scheduled',
  ]);
});

test('a deleted document gets no reminders', async () => {
  const {owner, licence, emails} = await addLicence();
  await owner.delete(`/documents/${licence.id}`);
  await server.sweepAt('2025-03-21T06:00Z');
  assert.deepEqual(emails(), []);
});

test('a document marked "Not renewing" gets no reminders', async () => {
  const {edit, emails} = await addLicence();
  await edit({notRenewing: true});
  await server.sweepAt('2025-03-21T06:00Z');
  assert.deepEqual(emails(), []);
});

test('undoing "Not renewing" brings the reminders back', async () => {
  const {edit, emails} = await addLicence();
  await edit({notRenewing: true});
  await edit({notRenewing: false});
  await server.sweepAt('2025-03-13T06:00Z');
  assert.deepEqual(emails(), ['Trade licence expires in 7 days']);
});

test('a waiting email still goes if "Not renewing" is undone that day', async () => {
  const {member, edit} = await startWithAssignedLicence(server);
  server.mailbox.isDown = true;
  await server.sweepAt(REMINDER_MORNING);
  await edit({notRenewing: true});
  await edit({notRenewing: false});

  server.mailbox.isDown = false;
  await server.sweepAt('2025-03-14T06:00Z');

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence expires in 6 days',
  ]);
});

test('a renewal takes the old version’s reminder out of the inbox', async () => {
  const {member, renew} = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);

  await renew();

  assert.deepEqual(await remindersInInbox(member), []);
});
