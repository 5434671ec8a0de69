import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  REMINDER_MORNING,
  startWithAssignedLicence,
} from '../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  reminderEmailsTo,
  reminderSubjectsTo,
  remindersInInbox,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

/** `open()` and `press()` are a browser on the link in the member's reminder. */
async function startReminded(prepare = () => {}) {
  const business = await startWithAssignedLicence(server);
  const prepared = await prepare(business);
  await server.sweepAt(REMINDER_MORNING);
  const [url] = reminderEmailsTo(server, business.member)[0].text.match(
    /http\S+/,
  );
  return {
    ...business,
    prepared,
    url,
    open: () => fetch(url),
    press: () => fetch(url, {method: 'POST', body: new URLSearchParams()}),
    startedBy: async () =>
      (await business.owner.get(`/documents/${business.licence.id}`))
        .renewalStartedBy,
  };
}

test('the link shows the item’s name, place and deadline, and changes nothing', async () => {
  const {open, startedBy} = await startReminded();

  assert.match(
    await (await open()).text(),
    /Trade licence.*20 March 2025.*Harbor Foods.*foredue:\/\/documents\//s,
  );
  assert.equal(await startedBy(), null);
});

test('its button starts the renewal as the recipient, which shows in history', async () => {
  const {owner, member, licence, press} = await startReminded();

  await press();

  const [{uid, changes}] = await owner.list(`/documents/${licence.id}/history`);
  assert.deepEqual(
    [uid, changes],
    [member.uid, [{field: 'renewalStarted', from: false, to: true}]],
  );
});

test('a payment’s button marks it paid', async () => {
  const {owner, prepared, press} = await startReminded(({addExpense, member}) =>
    addExpense({dueDate: '2025-03-16', responsibleUid: member.uid}),
  );

  await press();

  assert.equal((await owner.get(`/expenses/${prepared.id}`)).status, 'paid');
});

test('it does nothing for a recipient who has become a Viewer', async () => {
  const {owner, member, press, startedBy} = await startReminded();
  await owner.patch(`/members/${member.uid}`, {role: 'viewer'});

  assert.deepEqual([(await press()).status, await startedBy()], [403, null]);
});

test('it does nothing once the deadline is another', async () => {
  const {edit, press, startedBy} = await startReminded();
  await edit({expiryDate: '2026-03-20'});

  await press();

  assert.equal(await startedBy(), null);
});

test('its secret opens no other item', async () => {
  const {url, licence, addAssigned} = await startReminded();

  assert.equal(
    (await fetch(url.replace(licence.id, (await addAssigned()).id))).status,
    404,
  );
});

for (const [when, end] of [
  ['after 30 days', () => server.clock.set('2025-04-12T06:00Z')],
  [
    'with "Sign out everywhere"',
    ({member}) => member.post('/auth/sign-out-everywhere'),
  ],
  [
    'when the item is no longer theirs',
    ({edit}) => edit({responsibleUid: null}),
  ],
  [
    'when they are removed',
    ({owner, member}) => owner.delete(`/members/${member.uid}`),
  ],
]) {
  test(`it ends ${when}`, async () => {
    const reminded = await startReminded();

    await end(reminded);

    assert.equal((await reminded.open()).status, 404);
  });
}

test('where titles repeat, the subject and the inbox name the branch', async () => {
  const {member} = await startReminded(
    async ({owner, company, addDocument, edit}) => {
      await edit({
        branchId: (
          await owner.post('/branches', {companyId: company.id, name: 'Quay'})
        ).id,
      });
      await addDocument();
    },
  );

  assert.deepEqual(reminderSubjectsTo(server, member), [
    'Trade licence (Quay) expires in 7 days',
  ]);
  assert.match((await remindersInInbox(member))[0], /^Trade licence \(Quay\)/);
});
