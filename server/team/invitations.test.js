import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientFor} from '../../dev/apiClient.js';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

async function startWithManagersInvitation() {
  const business = await startBusiness(server);
  const manager = await business.addPerson('manager');
  const email = `private.${manager.email}`;
  await manager.post('/members', {email, role: 'viewer'});
  return {...business, manager, invited: await clientFor(server, email)};
}

test('removing a Manager withdraws the invitations that they made', async () => {
  const {owner, manager, invited} = await startWithManagersInvitation();
  await owner.delete(`/members/${manager.uid}`);

  assert.deepEqual(await invited.list('/invitations'), []);
});

test('demoting a Manager withdraws the invitations that they made', async () => {
  const {owner, manager, invited} = await startWithManagersInvitation();
  await owner.patch(`/members/${manager.uid}`, {role: 'member'});

  assert.deepEqual(await invited.list('/invitations'), []);
});

test('removing another Manager leaves an invitation standing', async () => {
  const {owner, addPerson, invited} = await startWithManagersInvitation();
  await owner.delete(`/members/${(await addPerson('manager')).uid}`);

  assert.equal((await invited.list('/invitations')).length, 1);
});

test('declining an invitation frees its seat', async () => {
  const {owner, invited} = await startWithManagersInvitation();
  const [{id}] = await invited.list('/invitations');
  await invited.post(`/invitations/${id}/decline`);

  assert.equal((await owner.get('/plan')).usage.members, 2);
});

test('joining from a phone in another language keeps the saved one', async () => {
  const {owner} = await startBusiness(server);
  const other = await startBusiness(server);
  await other.owner.post('/members', {email: owner.email, role: 'viewer'});
  const [{id}] = await owner.list('/invitations');

  const joined = await owner.post(`/invitations/${id}/accept`, undefined, {
    'Accept-Language': 'es',
  });

  assert.equal(joined.language, 'en');
});

test('an address with an ampersand or an accent can be invited', async () => {
  const {owner} = await startBusiness(server);

  for (const email of ['a&b@example.com', 'hola@señal.example']) {
    await owner.post('/members', {email, role: 'viewer'});
    assert.equal(server.mailbox.to(email).length, 1);
  }
});
