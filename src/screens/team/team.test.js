import {screen} from '@testing-library/react-native';
import {preparePhone} from '../../../dev/testing/app/phone';
import {
  choose,
  openApp,
  openScreen,
  see,
  tap,
  tapEach,
  typeInto,
} from '../../../dev/testing/app/screens';
import {refuseAddress, startBusiness} from '../../../dev/testing/app/server';
import {until} from '../../../dev/testing/until';

let business, owner;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
});

test.each([
  ['Marcus Bell', 'Owner', 'Make Marcus Bell an Owner?'],
  ['Olivia Hart · You', 'Member', 'Change your own role to Member?'],
])('making %s %s asks first', async (person, role, question) => {
  await business.addPerson('manager');
  await openScreen(owner, 'Team');
  await tap(person);
  await tap('Change role');
  await see('Reads everything and changes nothing');
  await tap(role);

  expect(await see(question)).toBeOnTheScreen();
});

test('an invitation shows on the Dashboard, and can be declined', async () => {
  await (
    await startBusiness()
  ).owner.post('/members', {email: owner.email, role: 'viewer'});
  await openScreen(owner, 'Dashboard');
  await tap(/^You are invited/);
  await tap('Decline');
  await see(/^Decline the invitation/);
  await tap('Decline');
  await see('No invitations');

  expect(await owner.list('/invitations')).toEqual([]);
});

test('a removed person is told why the workspace has gone, and what was not saved', async () => {
  const manager = await business.addPerson('manager');
  const {id} = await business.addExpense();
  const app = await openApp(await preparePhone(manager));
  await app.show('Expense', {id});
  await owner.delete(`/members/${manager.uid}`);
  await tap('Mark paid');

  expect(await see('You are no longer in Harbor Group')).toBeOnTheScreen();
  expect(await see('1 change was never saved: Office rent')).toBeOnTheScreen();
});

test('a viewer is shown no way to edit or delete a document', async () => {
  const licence = await business.addDocument({expiryDate: '2025-03-20'});

  await openScreen(await business.addPerson('viewer'), 'Document', licence);

  expect(screen.getByLabelText('Share')).toBeOnTheScreen();
  expect(
    screen.queryByLabelText(/^(Edit|More actions|Renew|Delete)$/),
  ).toBeNull();
});

test('an address is invited however it is typed', async () => {
  await openScreen(owner, 'Invite');

  typeInto('Email', ' Sam@Harbor.example ');
  await choose('Role', 'Manager');
  await tap('Send invitation');

  await see(/^Invitation sent/);
  expect((await owner.list('/members')).at(-1)).toMatchObject({
    email: 'sam@harbor.example',
    role: 'manager',
  });
});

test('an invited newcomer joins the workspace', async () => {
  const newcomer = {email: 'noor@harbor.example'};
  await owner.post('/members', {...newcomer, role: 'manager'});
  await openApp(await preparePhone(newcomer));

  await tapEach('Join by invitation', 'Join Harbor Group');

  expect(await see('Unpaid this month')).toBeOnTheScreen();
});

test('removing a member hands their documents to someone else', async () => {
  const manager = await business.addPerson('manager');
  const member = await business.addPerson('member');
  const licence = await business.addDocument({responsibleUid: member.uid});
  await openScreen(owner, 'Team');

  await tapEach('Mina Okafor', 'Remove from the team');
  await see('Mina Okafor is responsible for 1 document.');
  await tapEach('Marcus Bell', 'Remove from the team');

  await until(
    async () => (await business.read(licence)).responsibleUid !== member.uid,
  );
  expect((await business.read(licence)).responsibleUid).toBe(manager.uid);
});

test('a failed reminder leads from the Dashboard to its reason', async () => {
  await business.addDocument({expiryDate: '2025-03-08'});
  await refuseAddress(owner);
  await business.sweep(
    async () => (await owner.get('/reminders/attention')).total,
  );
  await openScreen(owner, 'Dashboard');

  await tapEach(
    '1 document needs attention',
    'Its last reminder failed',
    'Reminders',
  );

  expect(await see(/The mail server refused the address/)).toBeOnTheScreen();
});
