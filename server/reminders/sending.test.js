import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addTime} from '@foredue/domain/dates';
import {partition} from 'es-toolkit';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  WITH_WHATSAPP,
  changeSettings,
  historyOf,
  reminderSubjectsTo,
  remindersInInbox,
} from '../../dev/testing/reminders.js';
import {until} from '../../dev/testing/until.js';

const server = await startEmptiedServer();
const {mailbox} = server;

const sweepMinutesLater = minutes =>
  server.sweepAt(addTime(REMINDER_MORNING, minutes, 'minutes'));

/** The licence's reminder has come due, and its email could not be sent. */
async function startWithEmailWaiting() {
  const business = await startWithAssignedLicence(server);
  mailbox.isDown = true;
  await server.sweepAt(REMINDER_MORNING);
  mailbox.isDown = false;
  return business;
}

test('an email that could not be sent stays scheduled, and shows why', async () => {
  const {owner, licence} = await startWithEmailWaiting();
  const [first] = await historyOf(owner, licence);
  assert.equal(first, '2025-03-13 scheduled mail_unavailable');
});

test('an email delayed by an outage goes once, with the true days left', async () => {
  const {member, licence} = await startWithEmailWaiting();
  await server.sweepAt('2025-03-15T08:00Z');
  await server.sweepAt('2025-03-15T10:00Z');

  const [first] = await historyOf(member, licence);
  assert.equal(first, '2025-03-13 sent');
  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence expires in 5 days',
  ]);
});

test('the wait between tries doubles from a minute up to an hour', async t => {
  await startWithAssignedLicence(server);
  await server.sweepAt('2025-03-12T06:00Z');
  mailbox.isDown = true;
  const {mock} = t.mock.method(server.services.mailer, 'send');

  for (const [tries, minute] of [0, 1, 3, 7, 15, 31, 63, 123, 183].entries()) {
    await sweepMinutesLater(minute - 0.5);
    assert.equal(mock.callCount(), tries);
    await sweepMinutesLater(minute);
    assert.equal(mock.callCount(), tries + 1);
  }
});

test('an email is given up a week after its document expired', async () => {
  const {owner, licence} = await startWithEmailWaiting();
  mailbox.isDown = true;
  await server.sweepAt('2025-03-26T06:00Z');
  const [onSixthDay] = await historyOf(owner, licence);
  await server.sweepAt('2025-03-27T06:00Z');
  const [onSeventhDay] = await historyOf(owner, licence);

  assert.equal(onSixthDay, '2025-03-13 scheduled mail_unavailable');
  assert.equal(onSeventhDay, '2025-03-13 failed mail_unavailable');
});

test('a refused address is marked failed with the reason, and not tried again', async () => {
  const {member, licence} = await startWithAssignedLicence(server);
  mailbox.unknownAddresses.add(member.email);
  await server.sweepAt(REMINDER_MORNING);
  mailbox.unknownAddresses.clear();
  await sweepMinutesLater(120);

  const [first] = await historyOf(member, licence);
  assert.equal(first, '2025-03-13 failed address_refused');
});

for (const reply of [
  '554 5.7.1 Relay access denied',
  '550 5.4.5 Daily sending quota exceeded',
]) {
  test(`a reminder that meets "${reply}" waits, and goes later`, async () => {
    const {member} = await startWithAssignedLicence(server);
    mailbox.refusesWith = reply;
    await server.sweepAt(REMINDER_MORNING);
    mailbox.refusesWith = null;
    await sweepMinutesLater(1);
    assert.equal(reminderSubjectsTo(server, member).length, 1);
  });
}

test('an email that is taken and never answered is sent three times, and no more', async () => {
  const {member, licence} = await startWithAssignedLicence(server);
  mailbox.hangsUp = true;
  for (const minutes of [0, 60, 120, 180, 240]) {
    await sweepMinutesLater(minutes);
  }

  assert.equal(reminderSubjectsTo(server, member).length, 3);
  assert.equal(
    (await historyOf(member, licence))[0],
    '2025-03-13 failed unconfirmed',
  );
});

/** Six people have a reminder. Five emails hang on the wire, and one waits its turn. */
async function duringSlowSend(change) {
  const business = await startBusiness(server);
  const assigned = [];
  while (assigned.length < 6) {
    const person = await business.addPerson('member');
    const {id} = await business.addDocument({
      expiryDate: '2025-03-08',
      responsibleUid: person.uid,
    });
    assigned.push({person, path: `/documents/${id}`});
  }
  const isOnTheWire = ({person}) =>
    reminderSubjectsTo(server, person).length > 0;
  const held = mailbox.holdAnswers();
  const sweeping = server.sweep();
  await until(() => assigned.filter(isOnTheWire).length === 5);
  const [[sent], [queued]] = partition(assigned, isOnTheWire);
  await change(business.owner, {sent, queued});
  held.release();
  await sweeping;
  await server.sweep();
  return {owner: business.owner, queued: queued.person};
}

for (const [what, change] of Object.entries({
  'its person is removed': (owner, {queued}) =>
    owner.delete(`/members/${queued.person.uid}`),
  'its document is renewed': (owner, {queued}) =>
    owner.post(`${queued.path}/renew`, {expiryDate: '2026-03-08'}),
  'its document is deleted': (owner, {queued}) => owner.delete(queued.path),
})) {
  test(`an email does not go if ${what} during a slow send`, async () => {
    const {queued} = await duringSlowSend(change);
    assert.deepEqual(reminderSubjectsTo(server, queued), []);
  });
}

test('a successor is told when someone is removed with their email on the wire', async () => {
  const {owner} = await duringSlowSend((remover, {sent}) =>
    remover.delete(`/members/${sent.person.uid}`),
  );
  assert.equal(reminderSubjectsTo(server, owner).length, 1);
});

test('one bad address holds nobody else up', async () => {
  const {owner, manager} = await startWithAssignedLicence(server, {
    responsibleUid: null,
  });
  mailbox.unknownAddresses.add(owner.email);
  await server.sweepAt(REMINDER_MORNING);
  assert.equal(reminderSubjectsTo(server, manager).length, 1);
});

test('with in-app off, the inbox gets a reminder whose email fails, and only once', async () => {
  const {member} = await startWithAssignedLicence(server);
  await changeSettings(member, {channels: {inApp: false}});
  mailbox.isDown = true;
  await server.sweepAt(REMINDER_MORNING);
  const afterFirstTry = await member.get('/notifications');
  await sweepMinutesLater(1);

  assert.equal((await remindersInInbox(member)).length, 1);
  assert.deepEqual(await member.get('/notifications'), afterFirstTry);
});

test('a waiting email goes together with the next one that is due', async () => {
  const {member, addAssigned} = await startWithEmailWaiting();
  await addAssigned({title: 'Visa'});
  await server.sweep();
  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence expires in 7 days, and 1 more to renew',
  ]);
});

test('a waiting email goes to whoever has taken the document over', async () => {
  const {member, manager, edit} = await startWithEmailWaiting();
  await edit({responsibleUid: manager.uid});
  await sweepMinutesLater(1);
  assert.equal(reminderSubjectsTo(server, member).length, 0);
  assert.equal(reminderSubjectsTo(server, manager).length, 1);
});

test('a waiting email for someone who has left goes to the Owner', async () => {
  const {member, owner} = await startWithEmailWaiting();
  await member.delete(`/members/${member.uid}`);
  await sweepMinutesLater(1);
  assert.equal(reminderSubjectsTo(server, member).length, 0);
  assert.equal(reminderSubjectsTo(server, owner).length, 1);
});

test('a waiting reminder follows its person to another channel', async () => {
  const {member} = await startWithEmailWaiting();
  await changeSettings(member, {
    ...WITH_WHATSAPP,
    channels: {email: false, whatsapp: true},
  });
  await sweepMinutesLater(1);
  await sweepMinutesLater(2);
  assert.equal(reminderSubjectsTo(server, member).length, 0);
  assert.equal(server.whatsApp.messages.length, 1);
});

test('a renewal cancels an email that is still waiting', async () => {
  const {member, renew} = await startWithEmailWaiting();
  await renew();
  await sweepMinutesLater(1);
  assert.deepEqual(reminderSubjectsTo(server, member), []);
});

test('a reminder whose document is renewed during a failing try stays cancelled', async t => {
  const {owner, licence, renew} = await startWithAssignedLicence(server);
  await server.sweepAt('2025-03-12T06:00Z');
  mailbox.isDown = true;
  const {send} = server.services.mailer;
  t.mock.method(server.services.mailer, 'send', async message => {
    await renew();
    await send(message);
  });
  await server.sweepAt(REMINDER_MORNING);

  const [first] = await historyOf(owner, licence);
  assert.equal(first, '2025-03-13 cancelled');
});

test('a sweep that starts while an email is on its way does not send it again', async () => {
  const {member} = await startWithAssignedLicence(server);
  await server.sweepAt('2025-03-12T06:00Z');
  mailbox.onMessage = () => {
    mailbox.onMessage = null;
    return server.sweep();
  };
  await server.sweepAt(REMINDER_MORNING);
  assert.equal(reminderSubjectsTo(server, member).length, 1);
});
