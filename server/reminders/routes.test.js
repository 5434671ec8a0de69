import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@foredue/domain/dates';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  WITH_WHATSAPP,
  changeSettings,
  reminderSubjectsTo,
  remindersInInbox,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

async function reasonsForAttention(person) {
  const {items} = await person.get('/reminders/attention');
  return items.map(({reason}) => reason);
}

async function comingDays(person) {
  const {items} = await person.get('/reminders/coming');
  return items.map(({date}) => date);
}

test('a document whose reminder arrived needs no attention', async () => {
  const {manager} = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);
  assert.deepEqual(await reasonsForAttention(manager), []);
});

test('a document needs attention from a failed reminder until a later one arrives', async () => {
  const {manager, member} = await startWithAssignedLicence(server);
  server.mailbox.unknownAddresses.add(member.email);
  await server.sweepAt(REMINDER_MORNING);
  await server.sweepAt('2025-03-19T06:00Z');
  assert.deepEqual(await reasonsForAttention(manager), ['reminder_failed']);

  server.mailbox.unknownAddresses.clear();
  await server.sweepAt('2025-03-20T06:00Z');
  assert.deepEqual(await reasonsForAttention(manager), []);
});

test('a document needs attention only for as long as its reminder is being retried', async () => {
  const {manager} = await startWithAssignedLicence(server);
  server.mailbox.isDown = true;
  await server.sweepAt(REMINDER_MORNING);
  assert.deepEqual(await reasonsForAttention(manager), ['reminder_failed']);

  server.mailbox.isDown = false;
  await server.sweepAt('2025-03-13T07:00Z');
  assert.deepEqual(await reasonsForAttention(manager), []);
});

test('a renewed document no longer needs attention for a failed reminder', async () => {
  const {manager, member, renew} = await startWithAssignedLicence(server);
  server.mailbox.unknownAddresses.add(member.email);
  await server.sweepAt(REMINDER_MORNING);
  await renew();
  assert.deepEqual(await reasonsForAttention(manager), []);
});

async function startWithFailedReminder() {
  const business = await startWithAssignedLicence(server);
  server.mailbox.unknownAddresses.add(business.member.email);
  await server.sweepAt(REMINDER_MORNING);
  return business;
}

test('a failed reminder needs no attention once the document is reassigned', async () => {
  const {manager, edit} = await startWithFailedReminder();
  await edit({responsibleUid: manager.uid});
  assert.deepEqual(await reasonsForAttention(manager), []);
});

test('a failed reminder needs no attention once the date has changed', async () => {
  const {manager, edit} = await startWithFailedReminder();
  await edit({expiryDate: '2026-03-20'});
  assert.deepEqual(await reasonsForAttention(manager), []);
});

test('whoever takes over a document gets the reminder that failed, once', async () => {
  const {manager, edit} = await startWithFailedReminder();
  await edit({responsibleUid: manager.uid});
  await server.sweepAt('2025-03-14T06:00Z');
  await server.sweepAt('2025-03-15T06:00Z');
  assert.deepEqual(reminderSubjectsTo(server, manager), [
    'Trade licence expires in 6 days',
  ]);
});

test('a document that is nobody’s needs attention when no lead can be reached', async () => {
  const {owner, manager} = await startWithAssignedLicence(server, {
    responsibleUid: null,
  });
  await changeSettings(owner, {channels: {email: false}});
  await changeSettings(manager, {channels: {email: false}});
  assert.deepEqual(await reasonsForAttention(owner), ['leads_unreachable']);
});

test('a document needs attention when its member cannot be reached outside the app', async () => {
  const {manager, member} = await startWithAssignedLicence(server);
  await changeSettings(member, {channels: {email: false}});
  assert.deepEqual(await reasonsForAttention(manager), ['unreachable']);
});

test('a document needs attention when its member has not joined', async () => {
  const {owner, edit} = await startWithAssignedLicence(server);
  const {uid} = await owner.post('/members', {
    email: 'new@harbor.example',
    role: 'member',
  });
  await edit({responsibleUid: uid});
  assert.deepEqual(await reasonsForAttention(owner), ['not_joined']);
});

test('a document needs attention when its member has become a viewer', async () => {
  const {owner, member} = await startWithAssignedLicence(server);
  await owner.patch(`/members/${member.uid}`, {role: 'viewer'});
  assert.deepEqual(await reasonsForAttention(owner), ['cannot_act']);
});

test('a coming day gives its count and its most urgent document, worded for that day', async () => {
  const {member, addAssigned} = await startWithAssignedLicence(server);
  const visa = await addAssigned({
    title: 'Visa',
    expiryDate: '2025-03-14',
    reminderDays: [1],
  });
  const {items} = await member.get('/reminders/coming');
  assert.deepEqual(items[0], {
    date: '2025-03-13',
    count: 2,
    documentId: visa.id,
    headline: 'Visa expires tomorrow',
  });
});

test("a person's coming days are those on which they will be told something", async () => {
  const {manager, member, addPerson} = await startWithAssignedLicence(server);
  assert.deepEqual(await comingDays(member), ['2025-03-13', '2025-03-20']);
  assert.deepEqual(await comingDays(manager), [
    '2025-03-17',
    '2025-03-19',
    '2025-03-21',
  ]);
  assert.deepEqual(await comingDays(await addPerson('viewer')), []);
});

test('a day that has had its reminder is no longer coming', async () => {
  const {member} = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);
  assert.deepEqual(await comingDays(member), ['2025-03-20']);
});

test('a person who turned in-app off has no coming days', async () => {
  const {member} = await startWithAssignedLicence(server);
  await changeSettings(member, {channels: {inApp: false}});
  assert.deepEqual(await comingDays(member), []);
});

test('400 documents give the nearest 50 coming days, each once', async () => {
  const {member, addAssigned} = await startWithAssignedLicence(server);
  const days = Array.from({length: 200}, (_, index) =>
    addDays('2025-03-01', index),
  );
  for (const expiryDate of days) {
    await Promise.all([addAssigned({expiryDate}), addAssigned({expiryDate})]);
  }
  assert.deepEqual(await comingDays(member), days.slice(0, 50));
});

test('a test reminder arrives by every channel that is on', async () => {
  const {member} = await startWithAssignedLicence(server);
  await changeSettings(member, WITH_WHATSAPP);
  await member.post('/reminders/test');

  const text = 'This is your test reminder';
  assert.deepEqual(await remindersInInbox(member), [text]);
  assert.equal(server.mailbox.to(member.email).at(-1).subject, text);
  assert.equal(server.whatsApp.messages[0].parameters[2], text);
});

test("a test reminder reports each channel's outcome", async () => {
  const {member} = await startWithAssignedLicence(server);
  server.mailbox.unknownAddresses.add(member.email);
  const {items} = await member.post('/reminders/test');
  assert.deepEqual(items, [
    {channel: 'inApp', state: 'sent', failureReason: null},
    {channel: 'email', state: 'failed', failureReason: 'address_refused'},
    {channel: 'whatsapp', state: 'off', failureReason: null},
  ]);
});

test('a sixth test reminder in a row is refused', async () => {
  const {member} = await startWithAssignedLicence(server);
  await Promise.all(
    Array.from({length: 5}, () => member.post('/reminders/test')),
  );
  await assert.rejects(member.post('/reminders/test'), /429.*rate_limited/);
});
