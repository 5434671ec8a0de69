import {screen} from '@testing-library/react-native';
import {replyLost} from '../../../dev/testing/app/network';
import {
  openScreen,
  see,
  tap,
  tapEach,
  typeInto,
} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';

let business, owner;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
});

test('a company saved again after a lost reply is made once', async () => {
  const app = await openScreen(owner, 'CompanyForm', {});
  app.network.treat('POST /companies', replyLost, 1);
  typeInto('Name', 'Northline');
  await tap('Save');
  await see(/no connection/);
  await tap('Save');
  await see('Saved');

  expect(await owner.list('/companies')).toHaveLength(2);
});

test('saving a company’s notes keeps a colleague’s new tax ID', async () => {
  const {company} = business;
  await openScreen(owner, 'CompanyForm', {company});
  await owner.patch(`/companies/${company.id}`, {taxId: 'B-1'});
  typeInto('Notes', 'Mill');
  await tap('Save');
  await see('Saved');

  expect(await owner.list('/companies')).toMatchObject([
    {taxId: 'B-1', notes: 'Mill'},
  ]);
});

test('a company lists the members responsible for its items', async () => {
  const member = await business.addPerson('member');
  await business.addDocument({responsibleUid: member.uid});
  await openScreen(owner, 'Company', business.company);

  await tap('Members');

  await see('Mina Okafor');
  expect(screen.queryByText('Olivia Hart')).toBeNull();
});

test('a branch in use cannot be deleted, and the message says why', async () => {
  const branch = await owner.post('/branches', {
    companyId: business.company.id,
    name: 'Dock Street',
  });
  await business.addExpense({branchId: branch.id});
  await openScreen(owner, 'BranchForm', {branch});

  await tapEach('Delete', 'Delete');

  expect(await see(/^Dock Street is used by 1 expense/)).toBeOnTheScreen();
});

test('a company with documents is deleted by typing its name', async () => {
  await business.addDocument();
  await openScreen(owner, 'Companies');

  await tapEach('Harbor Foods', 'Delete', 'Delete');
  await see('Delete company');
  typeInto('Name', 'Harbor Foods');
  await tap('Delete');

  await see('Add your first company');
  expect(await owner.list('/documents')).toEqual([]);
});

test('a category can be renamed', async () => {
  await openScreen(owner, 'Categories');

  await tapEach('Permit');
  typeInto('Name', 'Consent');
  await tap('Save');

  expect(await see('Consent')).toBeOnTheScreen();
});
