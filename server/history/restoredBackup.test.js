import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientFor} from '../../dev/apiClient.js';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {settleRestoredBackup} from './restoredBackup.js';

const server = await startEmptiedServer();
const statusOf = async url => (await fetch(url)).status;

test('after a restore, a phone’s copy starts over', async () => {
  const {id, owner} = await startBusiness(server);
  const {cursor} = await owner.get('/changes');

  await settleRestoredBackup(server.services);

  const signedInAgain = await clientFor(server, owner.email, id);
  assert.equal(
    (await signedInAgain.get(`/changes?after=${cursor}`)).startOver,
    true,
  );
});

test('a restore ends every sign-in', async () => {
  const {owner} = await startBusiness(server);

  await settleRestoredBackup(server.services);

  await assert.rejects(owner.get('/me'), {status: 401});
});

test('a restore ends links and feeds', async () => {
  const {owner, licence} = await startWithAssignedLicence(server);
  const link = await owner.post(`/documents/${licence.id}/links`);
  const feed = await owner.post('/calendar/feed');

  await settleRestoredBackup(server.services);

  assert.deepEqual(
    [await statusOf(link.url), await statusOf(feed.url)],
    [404, 404],
  );
});

test('a restore asks the Owners to check their team', async () => {
  const {owner} = await startBusiness(server);

  await settleRestoredBackup(server.services);

  assert.equal(
    server.mailbox.to(owner.email).at(-1).subject,
    'Harbor Group was restored from a backup',
  );
  assert.deepEqual(
    valuesOf(
      await (
        await clientFor(server, owner.email, owner.workspaceId)
      ).get('/notifications'),
      'kind',
    ),
    ['restored'],
  );
});
