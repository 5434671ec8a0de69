import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setPlan} from '../../dev/people.js';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  changeSettings,
  documentIdsIn,
  isReminder,
  reminderEmailsTo,
  reminderSubjectsTo,
  remindersInInbox,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

/** Sweeps, and checks that exactly these people get an email from it. */
async function assertToldAt(instant, people) {
  server.mailbox.reset();
  await server.sweepAt(instant);
  assert.deepEqual(
    server.mailbox.messages
      .filter(isReminder)
      .map(({to}) => to)
      .sort(),
    people.map(({email}) => email).sort(),
  );
}

test('with email on and WhatsApp off, a reminder goes to the inbox and by email only', async () => {
  const {member} = await startWithAssignedLicence(server);
  await changeSettings(member, {whatsapp: '+34612345678', whatsappOptIn: true});
  await server.sweepAt(REMINDER_MORNING);

  assert.deepEqual(await remindersInInbox(member), [
    'Trade licence expires in 7 days (20 March 2025).',
  ]);
  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence expires in 7 days',
  ]);
  assert.deepEqual(server.whatsApp.messages, []);
});

test('only the responsible member is reminded', async () => {
  const {member} = await startWithAssignedLicence(server);
  await assertToldAt(REMINDER_MORNING, [member]);
});

test('a document reassigned the day before reminds its new member and not the old one', async () => {
  const {addPerson, edit} = await startWithAssignedLicence(server);
  const successor = await addPerson('member');
  await server.sweepAt('2025-03-12T10:00Z');
  await edit({responsibleUid: successor.uid});
  await assertToldAt(REMINDER_MORNING, [successor]);
});

const WAYS_TO_HAVE_NOBODY = {
  'is unassigned': ({edit}) => edit({responsibleUid: null}),
  'has been removed': ({owner, member}) =>
    owner.delete(`/members/${member.uid}`),
  'has become a viewer': ({owner, member}) =>
    owner.patch(`/members/${member.uid}`, {role: 'viewer'}),
  'is read-only after a downgrade': ({id}) => setPlan(server, id, 'free'),
  async 'has not joined'({owner, edit}) {
    const {uid} = await owner.post('/members', {
      email: 'new@harbor.example',
      role: 'member',
    });
    await edit({responsibleUid: uid});
  },
};

for (const [what, bringAbout] of Object.entries(WAYS_TO_HAVE_NOBODY)) {
  test(`the Owner and Managers are reminded when the responsible member ${what}`, async () => {
    const business = await startWithAssignedLicence(server);
    await bringAbout(business);
    await assertToldAt(REMINDER_MORNING, [business.owner, business.manager]);
  });
}

test('the Owner and Managers are told 3 days before expiry that a renewal is not started', async () => {
  const {owner, manager} = await startWithAssignedLicence(server);
  await server.sweepAt('2025-03-16T06:00Z');
  await assertToldAt('2025-03-17T06:00Z', [owner, manager]);
  assert.deepEqual(await remindersInInbox(manager), [
    'Trade licence expires in 3 days (20 March 2025), and its renewal has not been started.',
  ]);
});

test('nobody is told 3 days before expiry once the renewal is started', async () => {
  const {edit} = await startWithAssignedLicence(server, {reminderDays: []});
  await edit({renewalStarted: true});
  await assertToldAt('2025-03-17T06:00Z', []);
});

test("a document that is nobody's has no reminder 3 days before expiry", async () => {
  await startWithAssignedLicence(server, {
    reminderDays: [],
    responsibleUid: null,
  });
  await assertToldAt('2025-03-17T06:00Z', []);
});

test('the Owner and Managers are told the day before expiry and the day after, even if started', async () => {
  const {owner, manager, member, edit} = await startWithAssignedLicence(
    server,
    {reminderDays: []},
  );
  await edit({renewalStarted: true});
  await assertToldAt('2025-03-19T06:00Z', [owner, manager]);
  await assertToldAt('2025-03-20T06:00Z', [member]);
  await assertToldAt('2025-03-21T06:00Z', [owner, manager]);
  await assertToldAt('2025-03-22T06:00Z', []);
});

test('a reminder and an escalation on one day make one reminder, which says the more', async () => {
  const {owner} = await startWithAssignedLicence(server, {
    reminderDays: [1],
    responsibleUid: null,
  });
  await server.sweepAt('2025-03-19T06:00Z');
  assert.equal(reminderEmailsTo(server, owner).length, 1);
  assert.deepEqual(await remindersInInbox(owner), [
    'Trade licence expires tomorrow (20 March 2025), and its renewal has not been started.',
  ]);
});

test('documents due together make one email, most urgent first, and an inbox entry each', async () => {
  const {member, licence, addAssigned} = await startWithAssignedLicence(server);
  const visa = await addAssigned({title: 'Visa', expiryDate: '2025-03-13'});
  await server.sweepAt(REMINDER_MORNING);

  assert.deepEqual(reminderEmailsTo(server, member).map(documentIdsIn), [
    [visa.id, licence.id],
  ]);
  assert.equal((await remindersInInbox(member)).length, 2);
});

test("a document's newer inbox entry takes the place of its older one", async () => {
  const {member} = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);
  await server.sweepAt('2025-03-20T06:00Z');
  assert.deepEqual(await remindersInInbox(member), [
    'Trade licence expires today (20 March 2025).',
  ]);
});

test('with in-app off and email working, the inbox stays empty', async () => {
  const {member} = await startWithAssignedLicence(server);
  await changeSettings(member, {channels: {inApp: false}});
  await assertToldAt(REMINDER_MORNING, [member]);
  assert.deepEqual(await remindersInInbox(member), []);
});

test('with every channel off, the inbox still gets the reminder', async () => {
  const {member} = await startWithAssignedLicence(server);
  await changeSettings(member, {channels: {inApp: false, email: false}});
  await assertToldAt(REMINDER_MORNING, []);
  assert.equal((await remindersInInbox(member)).length, 1);
});

test('a document shows what went to whom, how and when, and what comes next', async () => {
  const {owner, manager, licence, edit} =
    await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);
  await edit({responsibleUid: manager.uid});

  const {items} = await owner.get(`/documents/${licence.id}/reminders`);
  assert.deepEqual(
    items.map(each => [
      each.recipientName,
      each.channel,
      each.state,
      each.sentAt,
    ]),
    [
      ['Mina Okafor', 'inApp', 'sent', REMINDER_MORNING],
      ['Mina Okafor', 'email', 'sent', REMINDER_MORNING],
      ['Marcus Bell', 'inApp', 'scheduled', null],
      ['Marcus Bell', 'email', 'scheduled', null],
    ],
  );
});

test('a document lists its escalations apart from its reminders', async () => {
  const {owner, licence} = await startWithAssignedLicence(server);
  const {escalations} = await owner.get(`/documents/${licence.id}/reminders`);
  assert.deepEqual(
    [...new Set(escalations.map(({fireDate, kind}) => `${fireDate} ${kind}`))],
    ['2025-03-17 notStarted', '2025-03-19 lastDay', '2025-03-21 expired'],
  );
});
