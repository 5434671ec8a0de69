import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {countBy, range, uniq} from 'es-toolkit';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {files} from '../files/tables.js';

const server = await shareTestServer();

const statusCounts = async calls =>
  countBy(await Promise.all(calls), ({status}) => status);

test('one person can invite one address five times a day', async () => {
  const {owner} = await startBusiness(server);

  const counts = await statusCounts(
    range(7).map(() =>
      owner.call('POST', '/members', {
        email: 'stranger@else.example',
        role: 'viewer',
      }),
    ),
  );

  assert.deepEqual(counts, {201: 5, 429: 2});
});

test('one person owns at most 20 Free workspaces, however fast they ask', async () => {
  const {owner} = await startBusiness(server);

  const counts = await statusCounts(
    range(22).map(() =>
      owner.call('POST', '/workspaces', {
        name: 'More',
        currency: 'USD',
        timeZone: 'UTC',
      }),
    ),
  );

  assert.deepEqual(counts, {201: 20, 403: 2});
});

test('a Free workspace stores at most 2 GB', async () => {
  const {owner} = await startBusiness(server, {planId: 'free'});
  const key = await owner.upload('%PDF-1.7', 'a.pdf');
  await server.services.db
    .update(files)
    .set({size: 2 ** 31 - 1})
    .where(eq(files.key, key));

  await assert.rejects(owner.upload('%PDF-1.7', 'b.pdf'), {status: 413});
});

test('writers that wait in one workspace leave the connections to the others', async () => {
  const [busy, other] = [
    await startBusiness(server),
    await startBusiness(server),
  ];
  const context = {...server.services, workspace: busy};
  let waiting;

  const listed = await withWorkspaceLock(context, () => {
    waiting = range(30).map(() => withWorkspaceLock(context, () => {}));
    return other.owner.list('/companies');
  });
  await Promise.all(waiting);

  assert.equal(listed.length, 1);
});

test('a refused invitation is not counted', async () => {
  const {owner} = await startBusiness(server);

  const statuses = [];
  for (const email of Array(7).fill(owner.email)) {
    statuses.push(
      (await owner.call('POST', '/members', {email, role: 'viewer'})).status,
    );
  }

  assert.deepEqual(uniq(statuses), [409]);
});
