import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientFor} from '../../dev/apiClient.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {changeSettings} from '../../dev/testing/reminders.js';
import {clientWith, signIn} from '../../dev/testing/signIn.js';
import {members} from '../members/tables.js';

const server = await startEmptiedServer({now: '2025-03-01T09:00Z'});
const EMAIL = 'ana@harbor.example';

async function startWithInvitation(workspaceFields) {
  const business = await startBusiness(server, workspaceFields);
  const invite = (email, role = 'member') =>
    business.owner.post('/members', {email, role});
  await invite(EMAIL);
  const invited = await clientFor(server, EMAIL, business.id);
  const openInvitations = async () => (await invited.get('/invitations')).items;
  const [{id}] = await openInvitations();
  const accept = (person = invited) => person.post(`/invitations/${id}/accept`);
  return {...business, invite, invited, openInvitations, accept};
}

test('an invitation is emailed, and shows when its address signs in, however it was typed', async () => {
  const {owner} = await startBusiness(server);
  await owner.post('/members', {email: ' Ana@Harbor.example ', role: 'viewer'});
  const ana = clientWith(server, await signIn(server, EMAIL));

  const {items} = await ana.get('/invitations');
  assert.equal(
    server.mailbox.to(EMAIL)[0].subject,
    'Olivia Hart invited you to Harbor Group on Foredue',
  );
  assert.deepEqual(
    items.map(({workspaceName, role}) => [workspaceName, role]),
    [['Harbor Group', 'viewer']],
  );
});

test('an invited person gets in, with their role, only by accepting', async () => {
  const {invited, accept} = await startWithInvitation();
  await assert.rejects(invited.get('/me'), /not_a_member/);
  await accept();
  assert.equal((await invited.get('/me')).member.role, 'member');
});

test('nobody but its address can accept an invitation', async () => {
  const {accept} = await startWithInvitation();
  await assert.rejects(
    accept(await clientFor(server, 'ben@harbor.example')),
    /not_found/,
  );
});

test('an invitation lasts 14 days', async () => {
  const {openInvitations, accept} = await startWithInvitation();
  server.clock.set('2025-03-15T08:59Z');
  assert.equal((await openInvitations()).length, 1);
  server.clock.set('2025-03-15T09:00Z');
  await assert.rejects(accept(), /not_found/);
});

test('a withdrawn invitation cannot be accepted', async () => {
  const {owner, invited, accept} = await startWithInvitation();
  await owner.delete(`/members/${invited.uid}`);
  await assert.rejects(accept(), /not_found/);
});

test('an invitation holds a seat until it runs out', async () => {
  const {invite} = await startWithInvitation({planId: 'free'});
  await assert.rejects(invite('ben@harbor.example'), /plan_limit/);
  server.clock.set('2025-03-15T09:00Z');
  assert.equal((await invite('ben@harbor.example')).status, 'invited');
});

test('inviting an address again replaces its invitation and takes no second seat', async () => {
  const {invite, openInvitations} = await startWithInvitation({planId: 'free'});
  await invite(EMAIL, 'manager');
  assert.deepEqual(
    (await openInvitations()).map(({role}) => role),
    ['manager'],
  );
});

test('someone who has joined cannot be invited again', async () => {
  const {invite, accept} = await startWithInvitation();
  await accept();
  await assert.rejects(invite(EMAIL), /409.*already in the team/);
});

test('an invitation whose email fails says so, and still stands', async () => {
  const {invite, openInvitations} = await startWithInvitation();
  server.mailbox.isDown = true;
  assert.equal((await invite(EMAIL)).emailSent, false);
  assert.equal((await openInvitations()).length, 1);
});

test('a Manager invites members and viewers only', async () => {
  const {addPerson} = await startBusiness(server);
  const manager = await addPerson('manager');
  const statuses = {};
  for (const role of ['owner', 'manager', 'member', 'viewer']) {
    const invitation = {email: `new.${role}@harbor.example`, role};
    statuses[role] = (
      await manager.call('POST', '/members', invitation)
    ).status;
  }
  assert.deepEqual(statuses, {
    owner: 403,
    manager: 403,
    member: 201,
    viewer: 201,
  });
});

test("a change of role holds from the person's next request", async () => {
  const {owner, addPerson, documentWith} = await startBusiness(server);
  const {uid, email} = await addPerson('manager');
  const phone = clientWith(server, await signIn(server, email));
  await owner.patch(`/members/${uid}`, {role: 'viewer'});
  await assert.rejects(phone.post('/documents', documentWith()), /forbidden/);
});

test('a Manager cannot raise their own role', async () => {
  const {addPerson} = await startBusiness(server);
  await assert.rejects(
    changeSettings(await addPerson('manager'), {role: 'owner'}),
    /forbidden/,
  );
});

test('a viewer changes their own settings, and not even the Owner does it for them', async () => {
  const {owner, addPerson} = await startBusiness(server);
  const viewer = await addPerson('viewer');
  const emailOff = {channels: {email: false}};
  await assert.rejects(
    owner.patch(`/members/${viewer.uid}`, emailOff),
    /forbidden/,
  );
  const {channels} = await changeSettings(viewer, emailOff);
  assert.deepEqual(channels, {inApp: true, email: false, whatsapp: false});
});

test('a WhatsApp number needs its country code, and is kept in international format', async () => {
  const {owner} = await startBusiness(server);
  await assert.rejects(
    changeSettings(owner, {whatsapp: '612 345 678'}),
    /400.*"whatsapp"/,
  );
  const {whatsapp} = await changeSettings(owner, {
    whatsapp: '0034 612-345-678',
  });
  assert.equal(whatsapp, '+34612345678');
});

test('opting in to WhatsApp needs a number', async () => {
  const {owner} = await startBusiness(server);
  await assert.rejects(
    changeSettings(owner, {whatsappOptIn: true}),
    /400.*"whatsapp"/,
  );
});

test("a person's language holds in all their workspaces", async () => {
  const one = await startBusiness(server, {email: EMAIL});
  const other = await startBusiness(server, {email: EMAIL});
  await changeSettings(one.owner, {language: 'es'});
  assert.equal((await other.owner.get('/me')).member.language, 'es');
});

test('a push token is kept, and shown to nobody', async () => {
  const {owner} = await startBusiness(server);
  const saved = await changeSettings(owner, {pushToken: 'phone-token'});
  const answers = [saved, await owner.get('/me'), await owner.get('/members')];

  const [stored] = await server.services.db.select().from(members);
  assert.equal(stored.pushToken, 'phone-token');
  assert.doesNotMatch(JSON.stringify(answers), /phone-token/);
});

test("a member learns only the others' ids and names", async () => {
  const {owner, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  const {items} = await member.get('/members');
  assert.deepEqual(items[0], {
    id: owner.uid,
    uid: owner.uid,
    displayName: 'Olivia Hart',
  });
});

test('a Mexican number is taken as WhatsApp shows it', async () => {
  const {owner} = await startBusiness(server);

  const {whatsapp} = await changeSettings(owner, {
    whatsapp: '\u202a+52 1 55 8765 4321\u202c',
  });

  assert.equal(whatsapp, '+525587654321');
});
