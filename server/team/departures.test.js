import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientFor} from '../../dev/apiClient.js';
import {addToTeam, setPlan} from '../../dev/people.js';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startBusiness, titlesOf, valuesOf} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {WITH_WHATSAPP, changeSettings} from '../../dev/testing/reminders.js';
import {clientWith, signIn} from '../../dev/testing/signIn.js';
import {answeredWrites} from '../core/http/tables.js';
import {members} from '../members/tables.js';

const server = await startEmptiedServer();

const remove = (remover, person, successor) =>
  remover.delete(
    `/members/${person.uid}${successor ? `?successorUid=${successor.uid}` : ''}`,
  );

test('a removed person is refused on their next request', async () => {
  const {owner, member} = await startWithAssignedLicence(server);
  const phone = clientWith(server, await signIn(server, member.email));
  await remove(owner, member);
  await assert.rejects(phone.get('/documents'), /403.*not_a_member/);
});

test('what someone must hand over is their current documents and unpaid expenses', async () => {
  const {owner, member, addExpense, renew} =
    await startWithAssignedLicence(server);
  await renew();
  await addExpense({responsibleUid: member.uid});
  await addExpense({responsibleUid: member.uid, status: 'paid'});
  assert.deepEqual(await owner.get(`/members/${member.uid}/responsibilities`), {
    documents: 1,
    expenses: 1,
  });
});

test('a successor takes over the documents and expenses, those still to come included', async () => {
  const {owner, manager, member, addExpense} =
    await startWithAssignedLicence(server);
  await addExpense({responsibleUid: member.uid, recurrence: 'monthly'});
  await remove(owner, member, manager);
  await server.sweepAt('2025-06-01T06:00Z');

  for (const list of ['/documents', '/expenses']) {
    const {items} = await owner.get(list);
    assert.deepEqual(
      new Set(items.map(item => item.responsibleUid)),
      new Set([manager.uid]),
    );
  }
});

test('a removal whose successor cannot take over changes nothing', async () => {
  const {owner, member, addPerson} = await startWithAssignedLicence(server);
  for (const successor of [await addPerson('viewer'), member]) {
    await assert.rejects(
      remove(owner, member, successor),
      /400.*"successorUid"/,
    );
  }
  assert.equal((await member.get('/documents')).items.length, 1);
});

test("removal revokes a person's share links and calendar feed", async () => {
  const {owner, member, licence} = await startWithAssignedLicence(server);
  const addresses = [
    await member.post(`/documents/${licence.id}/links`),
    await member.post('/calendar/feed'),
  ];
  const statuses = () =>
    Promise.all(addresses.map(async ({url}) => (await fetch(url)).status));
  assert.deepEqual(await statuses(), [200, 200]);
  await remove(owner, member);
  assert.deepEqual(await statuses(), [404, 404]);
});

test('someone who comes back starts with nothing assigned', async () => {
  const {owner, member} = await startWithAssignedLicence(server);
  await remove(owner, member);
  await addToTeam(server, owner, {email: member.email, role: 'member'});
  assert.deepEqual((await member.get('/documents')).items, []);
});

test('a Manager removes members, but not Managers or Owners', async () => {
  const {owner, manager, member, addPerson} =
    await startWithAssignedLicence(server);
  await remove(manager, member);
  await assert.rejects(
    remove(manager, await addPerson('manager')),
    /forbidden/,
  );
  await assert.rejects(remove(manager, owner), /forbidden/);
});

for (const [what, attempt] of Object.entries({
  leave: owner => remove(owner, owner),
  'be demoted': owner =>
    owner.patch(`/members/${owner.uid}`, {role: 'manager'}),
  'delete their account': owner => owner.delete('/account'),
})) {
  test(`the last Owner cannot ${what}, even with another Owner invited`, async () => {
    const {owner} = await startBusiness(server);
    await owner.post('/members', {email: 'new@harbor.example', role: 'owner'});
    await assert.rejects(attempt(owner), /409.*last_owner/);
  });

  test(`when two Owners race to ${what}, one of them stays an Owner`, async () => {
    const {owner, addPerson} = await startBusiness(server);
    const owners = [owner, await addPerson('owner')];
    const outcomes = await Promise.allSettled(owners.map(attempt));
    assert.deepEqual(outcomes.map(({status}) => status).sort(), [
      'fulfilled',
      'rejected',
    ]);
  });
}

test('a refused account deletion leaves the person in their other workspaces', async () => {
  const {member} = await startWithAssignedLicence(server);
  await startBusiness(server, {email: member.email});
  await assert.rejects(member.delete('/account'), /last_owner/);
  assert.equal((await member.get('/documents')).items.length, 1);
});

test('deleting an account ends its sessions', async () => {
  const {member} = await startWithAssignedLicence(server);
  const {refreshToken} = await signIn(server, member.email);
  await member.delete('/account');
  await assert.rejects(
    member.post('/auth/refresh', {refreshToken}),
    /signed_out/,
  );
});

test("a deleted account's documents stay with the business, unassigned", async () => {
  const {owner, member, licence} = await startWithAssignedLicence(server);
  await member.delete('/account');
  assert.equal(
    (await owner.get(`/documents/${licence.id}`)).responsibleUid,
    null,
  );
});

test("deleting an account erases the person's name, address and number", async () => {
  const {member} = await startWithAssignedLicence(server);
  await member.patch(`/members/${member.uid}`, WITH_WHATSAPP, {
    'Idempotency-Key': 'settings',
  });
  await member.delete('/account');

  for (const table of [members, answeredWrites]) {
    const stored = JSON.stringify(
      await server.services.db.select().from(table),
    );
    for (const detail of ['Mina', member.email, WITH_WHATSAPP.whatsapp]) {
      assert.ok(!stored.includes(detail), `${detail} is still stored`);
    }
  }
});

test('an invited person who deletes their account is no longer responsible', async () => {
  const {owner, licence, edit} = await startWithAssignedLicence(server);
  const {uid, email} = await owner.post('/members', {
    email: 'unsure@harbor.example',
    role: 'member',
  });
  await edit({responsibleUid: uid});

  await (await clientFor(server, email)).delete('/account');

  assert.equal(
    (await owner.get(`/documents/${licence.id}`)).responsibleUid,
    null,
  );
});

test('a deleted account is no longer named in other people’s inboxes', async () => {
  const {owner, member} = await startWithAssignedLicence(server);
  await member.post('/messages', {text: 'Done', mentions: [owner.uid]});

  await member.delete('/account');

  assert.deepEqual(await owner.list('/notifications'), []);
});

test('a hand-over leaves paid expenses out, as its preview does', async () => {
  const {owner, addPerson, addExpense} = await startBusiness(server);
  const [leaver, successor] = [
    await addPerson('member'),
    await addPerson('member'),
  ];
  await addExpense({title: 'Paid', status: 'paid', responsibleUid: leaver.uid});
  await addExpense({title: 'Unpaid', responsibleUid: leaver.uid});

  await owner.delete(`/members/${leaver.uid}?successorUid=${successor.uid}`);

  assert.deepEqual(titlesOf(await successor.get('/expenses')), ['Unpaid']);
});

test('a deleted account’s names leave the messages that mentioned it', async () => {
  const {owner, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  await owner.post('/messages', {
    text: '@Mina Okafor, ask @Olivia Hart',
    mentions: [member.uid],
  });
  await changeSettings(member, {displayName: 'Mina Bell'});
  await owner.post('/messages', {
    text: 'Thanks, @Mina Bell',
    mentions: [member.uid],
  });

  await member.delete('/account');

  assert.deepEqual(valuesOf(await owner.get('/messages'), 'text'), [
    'Thanks, @Former member',
    '@Former member, ask @Olivia Hart',
  ]);
});

for (const [what, pathOf] of Object.entries({
  'delete a document': async ({addDocument}) =>
    `/documents/${(await addDocument()).id}`,
  'delete an expense': async ({addExpense}) =>
    `/expenses/${(await addExpense()).id}`,
  'remove a person': async ({addPerson}) =>
    `/members/${(await addPerson('viewer')).uid}`,
})) {
  test(`a Manager who is read-only cannot ${what}`, async () => {
    const business = await startBusiness(server);
    await business.addPerson('member');
    const manager = await business.addPerson('manager');
    const target = await pathOf(business);
    await setPlan(server, business.id, 'free');

    await assert.rejects(manager.delete(target), {code: 'member_read_only'});
  });
}
