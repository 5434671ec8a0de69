import {preparePhone} from '../../../dev/testing/app/phone';
import {openApp, openScreen, see, tap} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';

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
