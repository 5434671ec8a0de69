import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';

const server = await startEmptiedServer();

/** The member's inbox holds an entry for a licence, and a newer one for a visa. */
async function startWithTwoEntries() {
  const business = await startWithAssignedLicence(server, {
    expiryDate: '2025-03-08',
  });
  await server.sweep();
  const visa = await business.addAssigned({expiryDate: '2025-03-08'});
  await server.sweep();
  const inbox = async () =>
    (await business.member.list('/notifications')).filter(
      ({kind}) => kind === 'reminder',
    );
  const fieldOfEach = async field => (await inbox()).map(entry => entry[field]);
  const [{id}] = await inbox();
  return {...business, visa, fieldOfEach, newest: `/notifications/${id}`};
}

test('the inbox lists the newest entry first, and each leads to its document', async () => {
  const {licence, visa, fieldOfEach} = await startWithTwoEntries();
  assert.deepEqual(await fieldOfEach('targetId'), [visa.id, licence.id]);
});

test('one entry can be marked read', async () => {
  const {member, newest, fieldOfEach} = await startWithTwoEntries();
  await member.patch(newest, {read: true});
  assert.deepEqual(await fieldOfEach('read'), [true, false]);
});

test('all entries can be marked read at once', async () => {
  const {member, fieldOfEach} = await startWithTwoEntries();
  await member.post('/notifications/read');
  assert.deepEqual(await fieldOfEach('read'), [true, true]);
});

test('an entry can be deleted', async () => {
  const {member, licence, newest, fieldOfEach} = await startWithTwoEntries();
  await member.delete(newest);
  assert.deepEqual(await fieldOfEach('targetId'), [licence.id]);
});

test("not even the Owner can touch someone else's entry", async () => {
  const {owner, newest} = await startWithTwoEntries();
  await assert.rejects(owner.patch(newest, {read: true}), /not_found/);
  await assert.rejects(owner.delete(newest), /not_found/);
});

test('an entry is hidden once its reader may no longer see the document', async () => {
  const {visa, edit, fieldOfEach} = await startWithTwoEntries();
  await edit({responsibleUid: null});
  assert.deepEqual(await fieldOfEach('targetId'), [visa.id]);
});
