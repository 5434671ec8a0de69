import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {omit, pick} from 'es-toolkit';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {valuesOf} from '../../dev/testing/business.js';
import {onwards, withFourRents} from '../../dev/testing/fourRents.js';
import {changeSettings} from '../../dev/testing/reminders.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {changeLog} from './tables.js';

const server = await shareTestServer();

const actionsIn = async (person, path) =>
  valuesOf(await person.get(path), 'action');

test('history says who changed which field, when, from what and to what', async () => {
  const {owner, manager, licence} = await startWithAssignedLicence(server);
  await manager.patch(`/documents/${licence.id}`, {
    expiryDate: '2026-03-20',
    title: licence.title,
  });

  const [latest] = await owner.list(`/documents/${licence.id}/history`);

  assert.deepEqual(omit(latest, ['id']), {
    at: '2025-03-01T09:00:00.000Z',
    uid: manager.uid,
    action: 'changed',
    changes: [{field: 'expiryDate', from: '2025-03-20', to: '2026-03-20'}],
  });
});

test('a document has one history across its versions', async () => {
  const {owner, manager, licence, renew} =
    await startWithAssignedLicence(server);
  await owner.patch(`/documents/${(await renew()).id}`, {
    responsibleUid: manager.uid,
  });

  assert.deepEqual(await actionsIn(owner, `/documents/${licence.id}/history`), [
    'changed',
    'renewed',
    'created',
  ]);
});

test('a save that changes nothing is not in history', async () => {
  const {owner, licence, edit} = await startWithAssignedLicence(server);
  await edit({title: licence.title});

  assert.deepEqual(await actionsIn(owner, `/documents/${licence.id}/history`), [
    'created',
  ]);
});

test('an edit to all future ones is in the history of each', async () => {
  const {owner, april, june} = await withFourRents(server);
  await owner.patch(onwards(april), {amount: '120'});

  const [{changes}] = await owner.list(`${june}/history`);

  assert.deepEqual(changes, [{field: 'amount', from: '100.00', to: '120.00'}]);
});

test('activity shows what one request did to several records as one entry', async () => {
  const {owner} = await withFourRents(server);

  const [latest, earlier] = await owner.list('/history');

  assert.deepEqual(pick(latest, ['action', 'title', 'count']), {
    action: 'created',
    title: 'Office rent',
    count: 4,
  });
  assert.equal(earlier.kind, 'company');
});

test('the log holds nobody’s name or address', async () => {
  const {id, member} = await startWithAssignedLicence(server);
  await changeSettings(member, {displayName: 'Mina Bell'});

  const log = await server.services.db
    .select()
    .from(changeLog)
    .where(eq(changeLog.workspaceId, id));

  assert.doesNotMatch(JSON.stringify(log), /Mina|@harbor/);
});
