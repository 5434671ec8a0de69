import {act, screen} from '@testing-library/react-native';
import {
  openScreen,
  see,
  tap,
  tapEach,
  typeInto,
} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';
import {until} from '../../../dev/testing/until';

let business, owner;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
});

const addLease = () =>
  business.addDocument({
    title: 'Lease',
    expiryDate: '2025-04-30',
    noticeDays: 41,
    autoRenewMonths: 12,
  });

test('a notice period is entered in months, behind a fold', async () => {
  const lease = await business.addDocument({expiryDate: '2025-12-31'});
  await openScreen(owner, 'DocumentForm', {id: lease.id});

  await tapEach('Notice period or automatic renewal');
  typeInto('Notice period', '3');
  await tapEach('Months');
  await see('Give notice by 30 September 2025');
  await tap('Save');

  await see('Saved');
  expect(await business.read(lease)).toMatchObject({
    noticeMonths: 3,
    noticeDays: null,
  });
});

test('"Let it renew" settles the notice at once with no signal', async () => {
  const app = await openScreen(owner, 'Document', await addLease());
  await see('Give notice by 20 Mar 2025');
  act(app.goOffline);

  await tap('Let it renew');

  expect(await see('Renews by itself on 30 Apr 2025')).toBeOnTheScreen();
});

test('the phone’s alert gives the day for notice, and what happens otherwise', async () => {
  await addLease();

  const {tray} = await openScreen(owner, 'Dashboard');

  expect(await until(() => tray.scheduled[0])).toMatchObject({
    title: 'Lease: give notice by 20 March 2025',
    body: expect.stringContaining('Otherwise it renews on 30 April 2025'),
  });
});

test('selected documents are reassigned together, with no signal too', async () => {
  const member = await business.addPerson('member');
  await Promise.all([addLease(), business.addDocument()]);
  const app = await openScreen(owner, 'Documents');
  act(app.goOffline);

  await tapEach('Select', 'Select all', 'Change', 'Reassign', 'Mina Okafor');
  await see(/1 change waiting/);
  app.goOnline();

  await until(() => app.services.outbox.unsent().length === 0);
  expect(await member.list('/documents')).toHaveLength(2);
});

test('Renew suggests the last term’s length', async () => {
  const {id} = await business.addDocument({
    issueDate: '2022-03-21',
    expiryDate: '2025-03-20',
  });
  await openScreen(owner, 'Renew', {id});

  await tap('+3 years');

  expect(await see('20 Mar 2028')).toBeOnTheScreen();
});

test('after a renewal with no file, the document asks for the new paper', async () => {
  const {id} = await business.addDocument({expiryDate: '2025-03-20'});

  await openScreen(
    owner,
    'Document',
    await owner.post(`/documents/${id}/renew`, {expiryDate: '2026-03-20'}),
  );

  expect(await see(/^Add the new paper/)).toBeOnTheScreen();
});

test('the category picker can add one, with an icon', async () => {
  await openScreen(owner, 'DocumentForm', {});

  await tapEach(/^Category: /, 'Add category', 'Fire extinguisher');
  typeInto('Name', 'Fire safety');
  await tap('Add');

  await until(() => screen.queryByLabelText('Category: Fire safety'));
  expect((await owner.list('/categories')).at(-1).icon).toBe(
    'fire-extinguisher',
  );
});

test('the forecast says how many documents have no cost', async () => {
  await addLease();

  await openScreen(owner, 'Forecast');

  expect(await see(/^1 more document has no cost/)).toBeOnTheScreen();
});
