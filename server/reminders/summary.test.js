import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  WITH_WHATSAPP,
  changeSettings,
  documentIdsIn,
  reminderSubjectsTo,
  summariesInInbox,
  summaryEmailsTo,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

const MONDAY = '2025-03-03T06:00Z';

const documentsSummarisedFor = person =>
  summaryEmailsTo(server, person).map(documentIdsIn);

test('the summary lists what is expired, what is due within 30 days and overdue expenses', async () => {
  const {owner, licence, addDocument, addExpense} =
    await startWithAssignedLicence(server, {expiryDate: '2025-04-02'});
  const expired = await addDocument({expiryDate: '2025-02-01'});
  await addDocument({expiryDate: '2025-04-03'});
  await addExpense({dueDate: '2025-03-02'});
  await addExpense({dueDate: '2025-03-02', status: 'paid'});
  await addExpense({dueDate: '2025-03-03'});
  await server.sweepAt(MONDAY);

  assert.deepEqual(documentsSummarisedFor(owner), [[expired.id, licence.id]]);
  assert.deepEqual(await summariesInInbox(owner), [
    'Weekly summary: 1 document expired, 1 document is due within 30 days, 1 expense overdue.',
  ]);
});

test('the summary goes once a week, from 06:00 on Monday', async () => {
  const {owner} = await startWithAssignedLicence(server);
  const counts = [];
  for (const time of [
    '03T05:59',
    '03T06:00',
    '03T06:01',
    '09T23:00',
    '10T06:00',
  ]) {
    await server.sweepAt(`2025-03-${time}Z`);
    counts.push(summaryEmailsTo(server, owner).length);
  }
  assert.deepEqual(counts, [0, 1, 1, 1, 2]);
});

test('the Mondays missed while the server was off make one late summary', async () => {
  const {owner} = await startWithAssignedLicence(server);
  await server.sweepAt('2025-03-12T12:00Z');
  await server.sweepAt('2025-03-13T12:00Z');
  assert.equal(summaryEmailsTo(server, owner).length, 1);
});

test("a member's summary holds only what is assigned to them", async () => {
  const {member, licence, addDocument, addExpense} =
    await startWithAssignedLicence(server);
  await addDocument({expiryDate: '2025-02-01'});
  await addExpense({dueDate: '2025-02-01'});
  await server.sweepAt(MONDAY);

  assert.deepEqual(documentsSummarisedFor(member), [[licence.id]]);
  assert.deepEqual(await summariesInInbox(member), [
    'Weekly summary: 1 document is due within 30 days.',
  ]);
});

test('a long summary lists 80 items of a kind, and counts the rest', async () => {
  const {member, addAssigned} = await startWithAssignedLicence(server);
  for (let added = 1; added < 102; added++) {
    await addAssigned();
  }
  await server.sweepAt(MONDAY);

  const [{subject, text}] = summaryEmailsTo(server, member);
  assert.match(subject, /102 documents are due within 30 days/);
  assert.match(text, /And 22 more in the app/);
});

test('no summary is sent when it would be empty', async () => {
  const {owner, edit} = await startWithAssignedLicence(server);
  await edit({notRenewing: true});
  await server.sweepAt(MONDAY);
  assert.deepEqual(summaryEmailsTo(server, owner), []);
  assert.deepEqual(await summariesInInbox(owner), []);
});

test('an expired document left alone is told of the day after, then in each summary', async () => {
  const {owner, manager, licence} = await startWithAssignedLicence(server);
  await server.sweepAt('2025-03-20T06:00Z');
  server.mailbox.reset();
  for (const day of ['03-21', '03-24', '03-31', '04-07']) {
    await server.sweepAt(`2025-${day}T06:00Z`);
  }

  for (const lead of [owner, manager]) {
    assert.deepEqual(reminderSubjectsTo(server, lead), [
      'Trade licence expired yesterday',
    ]);
    assert.deepEqual(documentsSummarisedFor(lead), Array(3).fill([licence.id]));
  }
});

test("this week's summary takes the place of one that never got out", async () => {
  const {owner} = await startWithAssignedLicence(server);
  server.mailbox.isDown = true;
  await server.sweepAt(MONDAY);
  server.mailbox.isDown = false;
  await server.sweepAt('2025-03-10T06:00Z');
  assert.equal(summaryEmailsTo(server, owner).length, 1);
});

test('a delayed summary is dropped once all that it held is dealt with', async () => {
  const {owner, renew} = await startWithAssignedLicence(server);
  server.mailbox.isDown = true;
  await server.sweepAt(MONDAY);
  server.mailbox.isDown = false;
  await renew();
  await server.sweepAt('2025-03-04T06:00Z');
  assert.deepEqual(summaryEmailsTo(server, owner), []);
});

test('with in-app off, a summary that fails by both channels reaches the inbox once', async () => {
  const {owner} = await startWithAssignedLicence(server);
  await changeSettings(owner, {
    ...WITH_WHATSAPP,
    channels: {inApp: false, whatsapp: true},
  });
  server.mailbox.isDown = true;
  server.whatsApp.refusesWith = 131016;
  await server.sweepAt(MONDAY);
  await server.sweepAt('2025-03-04T06:00Z');
  assert.equal((await summariesInInbox(owner)).length, 1);
});
