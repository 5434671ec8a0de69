import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {clientFor} from '../../dev/apiClient.js';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {clientWith, signIn} from '../../dev/testing/signIn.js';

const server = await startEmptiedServer();

const FIELDS = {name: 'Juniper', currency: 'EUR', timeZone: 'Europe/Madrid'};

const deleteWorkspace = (person, name = 'Harbor Group') =>
  person.delete(`/workspaces/${person.workspaceId}?confirmName=${name}`);

test('a new account creates a Free workspace, owns it and finds it empty', async () => {
  const tokens = await signIn(server, 'ana@juniper.example');
  const ana = clientWith(server, tokens);
  const {id} = await ana.post('/workspaces', FIELDS);
  const owner = clientWith(
    server,
    await ana.post('/auth/refresh', {
      refreshToken: tokens.refreshToken,
      workspaceId: id,
    }),
  );

  const {member, workspace} = await owner.get('/me');
  const {counts} = await owner.get('/dashboard');
  assert.deepEqual([member.role, workspace.planId], ['owner', 'free']);
  assert.deepEqual(counts, {active: 0, expiring: 0, expired: 0});
});

test("creating a workspace with another's id gives no way into it", async () => {
  const {id} = await startBusiness(server);
  const stranger = await clientFor(server, 'ana@juniper.example', id);
  await assert.rejects(
    stranger.post('/workspaces', {...FIELDS, id}),
    /gave 409/,
  );
  await assert.rejects(stranger.get('/me'), /not_a_member/);
});

test("a person's workspaces are listed with their role in each", async () => {
  const {addPerson} = await startBusiness(server);
  const viewer = await addPerson('viewer');
  await viewer.post('/workspaces', FIELDS);
  const {items} = await viewer.get('/workspaces');
  assert.deepEqual(
    items.map(({name, role}) => `${role} of ${name}`),
    ['viewer of Harbor Group', 'owner of Juniper'],
  );
});

test('new documents take the default reminder days, which start as 30, 7 and 1', async () => {
  const {id, owner, addDocument} = await startBusiness(server);
  assert.deepEqual((await addDocument()).reminderDays, [30, 7, 1]);
  await owner.patch(`/workspaces/${id}`, {defaultReminderDays: [14, 120]});
  assert.deepEqual((await addDocument()).reminderDays, [120, 14]);
});

test("a Manager sets the default reminder days, and none of the workspace's other settings", async () => {
  const {id, addPerson} = await startBusiness(server);
  const manager = await addPerson('manager');
  const change = fields =>
    manager.patch(`/workspaces/${id}`, {defaultReminderDays: [14], ...fields});
  assert.deepEqual((await change()).defaultReminderDays, [14]);
  await assert.rejects(change({name: 'Mine'}), /forbidden/);
});

test('only its Owner deletes a workspace, and only by typing its name', async () => {
  const {owner, addPerson} = await startBusiness(server);
  await assert.rejects(
    deleteWorkspace(await addPerson('manager')),
    /forbidden/,
  );
  await assert.rejects(deleteWorkspace(owner, 'Harbor'), /400.*"confirmName"/);
});

test('a deleted workspace is gone for its team, and sends nothing more', async () => {
  const {owner, member, addExpense} = await startWithAssignedLicence(server);
  await addExpense({recurrence: 'monthly'});
  server.mailbox.isDown = true;
  await server.sweepAt(REMINDER_MORNING);
  await deleteWorkspace(owner);
  server.mailbox.reset();
  await server.sweepAt('2025-03-20T06:00Z');

  await assert.rejects(member.get('/documents'), /not_a_member/);
  assert.deepEqual(server.mailbox.messages, []);
});

test("a deleted workspace's files leave the disk, and another's stay", async () => {
  const upload = ({owner}) => owner.upload(Buffer.from('%PDF-1.7\n'), 'a.pdf');
  const going = await startBusiness(server);
  const goneKey = await upload(going);
  const keptKey = await upload(await startBusiness(server));
  await deleteWorkspace(going.owner);
  await server.sweep();

  const paths = await readdir(server.services.settings.FILES_DIR, {
    recursive: true,
  });
  const isOnDisk = key => paths.some(path => path.includes(key));
  assert.deepEqual([goneKey, keptKey].map(isOnDisk), [false, true]);
});

test('only someone who may see an item learns which workspace holds it', async () => {
  const {id, owner, addDocument, addPerson} = await startBusiness(server);
  await startBusiness(server, {email: owner.email});
  const query = `/workspaces?holding=${(await addDocument()).id}`;

  assert.deepEqual(valuesOf(await owner.get(query), 'id'), [id]);
  assert.deepEqual(
    valuesOf(await (await addPerson('member')).get(query), 'id'),
    [],
  );
});
