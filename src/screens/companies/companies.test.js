import {replyLost} from '../../../dev/testing/app/network';
import {openScreen, see, tap, typeInto} from '../../../dev/testing/app/screens';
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
