import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startWithAssignedLicence} from '../../dev/testing/assignedLicence.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {
  announcementsInInbox,
  summaryEmailsTo,
} from '../../dev/testing/reminders.js';

const server = await startEmptiedServer();

async function afterManagers(act) {
  const business = await startWithAssignedLicence(server);
  await act(business.manager, `/documents/${business.licence.id}`);
  return business;
}

const editing = changes => (manager, path) => manager.patch(path, changes);

for (const [act, words] of [
  [
    editing({expiryDate: '2025-04-20'}),
    'moved the expiry of Trade licence from 20 March 2025 to 20 April 2025',
  ],
  [
    editing({expiryDate: null}),
    'removed the expiry date of Trade licence, so it has no reminders',
  ],
  [editing({notRenewing: true}), 'marked Trade licence as not renewing'],
  [(manager, path) => manager.delete(path), 'deleted Trade licence'],
]) {
  test(`the Owner and the responsible person, but not the Manager, hear that he ${words}`, async () => {
    const {owner, member, manager} = await afterManagers(act);
    const told = [`Marcus Bell ${words}.`];

    assert.deepEqual(
      await Promise.all([owner, member, manager].map(announcementsInInbox)),
      [told, told, []],
    );
  });
}

test('a correction of less than a month is not announced', async () => {
  const {owner} = await afterManagers(editing({expiryDate: '2025-04-19'}));

  assert.deepEqual(await announcementsInInbox(owner), []);
});

test('deleting a company makes one entry, about what its reader could see', async () => {
  const {owner, member, company, addAssigned, addDocument} =
    await startWithAssignedLicence(server);
  await addAssigned();
  await addDocument({title: 'Payroll contract'});
  await owner.delete(`/companies/${company.id}?confirmName=Harbor Foods`);

  assert.deepEqual(await announcementsInInbox(member), [
    'Olivia Hart deleted Trade licence and 1 more.',
  ]);
});

test('an announced change has a line in the next Monday’s summary only', async () => {
  const {owner} = await afterManagers(editing({notRenewing: true}));
  await server.sweepAt('2025-03-03T06:00Z');
  await server.sweepAt('2025-03-10T06:00Z');

  assert.deepEqual(
    summaryEmailsTo(server, owner).map(({text}) =>
      text.includes('Marcus Bell marked Trade licence'),
    ),
    [true],
  );
});

test('postponing and reassigning at once tells the person who was responsible', async () => {
  const {member, edit} = await startWithAssignedLicence(server);

  await edit({expiryDate: '2026-03-20', responsibleUid: null});

  assert.match((await announcementsInInbox(member))[0], /moved the expiry/);
});
