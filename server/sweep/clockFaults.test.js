import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMonths} from '@foredue/domain/dates';
import {range} from 'es-toolkit';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  reminderSubjectsTo,
  remindersInInbox,
  summaryEmailsTo,
} from '../../dev/testing/reminders.js';

const NOW = '2025-03-01T09:00Z';
const A_YEAR_FAST = '2026-03-01T09:00Z';
const server = await startEmptiedServer({now: NOW});

async function runFastAndCorrect(meanwhile) {
  await server.sweepAt(NOW);
  await server.sweepAt(A_YEAR_FAST);
  await meanwhile?.();
  await server.sweepAt(NOW);
  server.mailbox.reset();
}

test('after a clock that ran a year fast, a reminder still goes on its day', async () => {
  const {member} = await startWithAssignedLicence(server);
  await runFastAndCorrect();
  await server.sweepAt('2025-03-12T06:00Z');
  await server.sweepAt(REMINDER_MORNING);

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence expires in 7 days',
  ]);
});

test('after a fast clock, the weekly summary still goes on Monday', async () => {
  const {owner} = await startWithAssignedLicence(server);
  await runFastAndCorrect();
  await server.sweepAt('2025-03-03T06:00Z');

  assert.equal(summaryEmailsTo(server, owner).length, 1);
});

test('what a fast clock put in the inbox is taken out again', async () => {
  const {owner} = await startWithAssignedLicence(server);
  await runFastAndCorrect();

  assert.deepEqual(await owner.list('/notifications'), []);
});

test('a document saved while the clock ran fast gets its reminders', async () => {
  const {member, edit} = await startWithAssignedLicence(server);
  await runFastAndCorrect(() => edit({expiryDate: '2025-03-21'}));
  await server.sweepAt(REMINDER_MORNING);
  await server.sweepAt('2025-03-14T06:00Z');

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence expires in 7 days',
  ]);
});

test('a fast clock ends no shared link', async () => {
  const {owner, licence} = await startWithAssignedLicence(server);
  const {url} = await owner.post(`/documents/${licence.id}/links`);
  await runFastAndCorrect();

  assert.equal((await fetch(url)).status, 200);
});

test('a move to a time zone where it is still yesterday repeats no reminder', async () => {
  const {id, owner, member} = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);
  await owner.patch(`/workspaces/${id}`, {timeZone: 'Pacific/Honolulu'});
  await server.sweep();
  await server.sweepAt('2025-03-13T16:00Z');

  assert.equal(reminderSubjectsTo(server, member).length, 1);
});

test('a clock that is a year slow for a moment repeats no reminder', async () => {
  const {member} = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);
  await server.sweepAt('2024-03-13T06:00Z');
  await server.sweepAt(REMINDER_MORNING);

  assert.equal(reminderSubjectsTo(server, member).length, 1);
});

test('a true reminder is still in the inbox after a fast clock', async () => {
  const {member} = await startWithAssignedLicence(server, {
    expiryDate: '2025-03-08',
  });
  await runFastAndCorrect();

  assert.deepEqual(await remindersInInbox(member), [
    'Trade licence expires in 7 days (8 March 2025).',
  ]);
});

test('a fast clock leaves no gap in a recurring expense', async () => {
  const {owner, addExpense} = await startBusiness(server);
  await addExpense({dueDate: '2024-06-10', recurrence: 'monthly'});
  await runFastAndCorrect();
  await server.sweepAt('2025-03-02T06:00Z');

  assert.deepEqual(
    valuesOf(await owner.get('/expenses'), 'dueDate'),
    range(21).map(months => addMonths('2024-06-10', months)),
  );
});
