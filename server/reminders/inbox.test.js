import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {changeSettings, remindersInInbox} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

async function startWithReminderInInbox() {
  const business = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);
  return business;
}

test('an inbox entry follows a small correction of the date', async () => {
  const {member, edit} = await startWithReminderInInbox();
  await edit({expiryDate: '2025-03-18'});

  assert.deepEqual(await remindersInInbox(member), [
    'Trade licence expires in 5 days (18 March 2025).',
  ]);
});

test('an inbox entry says the days that are left when it is read', async () => {
  const {member} = await startWithReminderInInbox();
  server.clock.set('2025-03-16T09:00Z');

  assert.deepEqual(await remindersInInbox(member), [
    'Trade licence expires in 4 days (20 March 2025).',
  ]);
});

for (const changes of [
  {expiryDate: '2026-03-20'},
  {expiryDate: null},
  {notRenewing: true},
]) {
  test(`a reminder leaves the inbox after ${JSON.stringify(changes)}`, async () => {
    const {member, edit} = await startWithReminderInInbox();
    await edit(changes);

    assert.deepEqual(await remindersInInbox(member), []);
  });
}

test('an inbox entry stops saying "not started" once the renewal is', async () => {
  const {manager, edit} = await startWithAssignedLicence(server);
  await server.sweepAt('2025-03-17T06:00Z');
  await edit({renewalStarted: true});

  assert.deepEqual(await remindersInInbox(manager), [
    'Trade licence expires in 3 days (20 March 2025).',
  ]);
});

test('an older inbox entry reads in the language that its person has since chosen', async () => {
  const {member} = await startWithReminderInInbox();
  await changeSettings(member, {language: 'es'});

  assert.deepEqual(await remindersInInbox(member), [
    'Trade licence vence en 7 días (20 de marzo de 2025).',
  ]);
});
