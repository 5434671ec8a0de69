// Deletions that overlap, and what must outlive a stay in the bin.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setPlan} from '../../dev/people.js';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {onwards, withFourRents} from '../../dev/testing/fourRents.js';
import {
  announcementsInInbox,
  remindersInInbox,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

/** Rents of which March is one company's, and the rest with their series another's. */
async function withMovedSeries() {
  const rents = await withFourRents(server);
  const {id: companyId} = await rents.owner.post('/companies', {name: 'B'});
  await rents.owner.patch(onwards(rents.april), {companyId});
  return {
    ...rents,
    first: `/companies/${rents.company.id}`,
    second: `/companies/${companyId}`,
  };
}

async function binAndRestore(person, {id}) {
  await person.delete(`/documents/${id}`);
  await person.post(`/documents/${id}/restore`);
}

test('a series across two companies is whole again when the deleted one is restored', async () => {
  const {owner, second} = await withMovedSeries();
  const before = await owner.list('/expenses');

  await owner.delete(`${second}?confirmName=B`);
  await owner.post(`${second}/restore`);

  assert.deepEqual(await owner.list('/expenses'), before);
});

test('an expense that comes back without its series no longer repeats', async () => {
  const {owner, first, second, column} = await withMovedSeries();
  await owner.delete(`${first}?confirmName=Harbor Foods`);
  await owner.delete(`${second}?confirmName=B`);

  await owner.post(`${first}/restore`);

  assert.deepEqual(await column('recurrence'), ['none']);
});

test('a paid expense and the ones after it are restored apart', async () => {
  const {owner, april, days} = await withFourRents(server);
  await owner.patch(april, {status: 'paid'});
  await owner.delete(onwards(april));
  await owner.delete(april);

  await owner.post(`${april}/restore`);

  assert.deepEqual(await days(), ['03-10', '04-10']);
});

test('restoring two cuts of a series, the older first, gives it its old end', async () => {
  const {owner, april, june, column} = await withFourRents(server);
  await owner.delete(onwards(june));
  await owner.delete(onwards(april));

  await owner.post(`${june}/restore`);
  await owner.post(`${april}/restore`);

  assert.deepEqual(await column('recurrenceEnd'), Array(4).fill('2025-06-30'));
});

test('an unread reminder comes back with its document', async () => {
  const {owner, member, licence} = await startWithAssignedLicence(server);
  await server.sweepAt(REMINDER_MORNING);

  await binAndRestore(owner, licence);

  assert.equal((await remindersInInbox(member)).length, 1);
});

test('deleting and restoring does not hide a postponement from the Owner', async () => {
  const {owner, manager, licence} = await startWithAssignedLicence(server);
  await manager.patch(`/documents/${licence.id}`, {expiryDate: '2026-03-20'});

  await binAndRestore(manager, licence);

  assert.match((await announcementsInInbox(owner)).at(-1), /moved the expiry/);
});

test('deleting for good leaves word of the deletion, without the title', async () => {
  const {owner, member, licence} = await startWithAssignedLicence(server);
  await owner.delete(`/documents/${licence.id}`);

  await owner.delete(`/bin/${licence.id}`);

  assert.equal(
    (await announcementsInInbox(member))[0],
    'Olivia Hart deleted a document.',
  );
});

test('a deleted account’s name does not come back with a thread', async () => {
  const {owner, member, licence} = await startWithAssignedLicence(server);
  await owner.post('/messages', {threadId: licence.id, text: '@Mina Okafor?'});
  await owner.delete(`/documents/${licence.id}`);
  await member.delete('/account');

  await owner.post(`/documents/${licence.id}/restore`);

  assert.equal(
    (await owner.list('/messages', {threadId: licence.id}))[0].text,
    '@Former member?',
  );
});

test('nothing is restored into a company that is over the plan’s limit', async () => {
  const {id, owner, addDocument} = await startBusiness(server);
  const company = await owner.post('/companies', {name: 'B'});
  const path = `/documents/${(await addDocument({companyId: company.id})).id}`;
  await owner.delete(path);
  await setPlan(server, id, 'free');

  await assert.rejects(owner.post(`${path}/restore`), {code: 'read_only'});
});

test('a document and its expense are linked again, though restored one by one', async () => {
  const {owner, licence, addExpense} = await startWithAssignedLicence(server);
  const {id} = await addExpense({documentId: licence.id});
  await owner.delete(`/documents/${licence.id}`);
  await owner.delete(`/expenses/${id}`);

  await owner.post(`/documents/${licence.id}/restore`);

  assert.equal(
    (await owner.post(`/expenses/${id}/restore`)).documentId,
    licence.id,
  );
});
