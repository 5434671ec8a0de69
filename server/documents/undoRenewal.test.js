import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {valuesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {reminderSubjectsTo} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

async function startWithRenewal() {
  const business = await startWithAssignedLicence(server, {renewalCost: '500'});
  const renewed = await business.renew();
  return {
    ...business,
    renewed,
    undo: () => business.owner.post(`/documents/${renewed.id}/undo-renewal`),
  };
}

test('undoing a renewal leaves the old version as the only one', async () => {
  const {owner, licence, undo} = await startWithRenewal();
  await undo();

  assert.deepEqual(await owner.list(`/documents/${licence.id}/versions`), [
    licence,
  ]);
});

test('undoing a renewal removes its unpaid expense', async () => {
  const {owner, undo} = await startWithRenewal();
  await undo();

  assert.deepEqual(await owner.list('/expenses'), []);
});

test('undoing a renewal keeps its expense once that is paid', async () => {
  const {owner, licence, renewed, undo} = await startWithRenewal();
  await owner.patch(`/expenses/${renewed.renewalExpenseId}`, {status: 'paid'});
  await undo();

  assert.deepEqual(valuesOf(await owner.get('/expenses'), 'documentId'), [
    licence.id,
  ]);
});

test('a reminder that a mistaken renewal cancelled goes once that is undone', async () => {
  const {member, undo} = await startWithRenewal();
  await server.sweepAt('2025-03-15T06:00Z');
  await undo();
  await server.sweep();

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence expires in 5 days',
  ]);
});

test('a Member cannot undo their renewal once someone else has changed it', async () => {
  const {owner, member, licence} = await startWithAssignedLicence(server);
  const {id} = await member.post(`/documents/${licence.id}/renew`, {
    expiryDate: '2026-03-20',
  });

  await owner.patch(`/documents/${id}`, {notes: 'Signed copy in the safe'});

  await assert.rejects(member.post(`/documents/${id}/undo-renewal`), {
    status: 403,
  });
});
