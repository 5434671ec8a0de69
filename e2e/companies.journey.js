import {expect, test} from './support/fixtures.js';

async function openCompany(business, openPhone) {
  const phone = await openPhone(business.owner);
  await phone.openMore('Companies');
  await phone.tap('Harbor Foods');
  return phone;
}

test('a company lists the members responsible for its items', async ({
  business,
  openPhone,
}) => {
  const member = await business.addPerson('member');
  await business.addDocument({responsibleUid: member.uid});
  const phone = await openCompany(business, openPhone);
  await phone.control('radio', 'Members').click();

  await expect(phone.text('Mina Okafor')).toBeVisible();
  await expect(phone.text('Olivia Hart')).toHaveCount(0);
});

test('a branch in use cannot be deleted, and the message says why', async ({
  business,
  openPhone,
}) => {
  const phone = await openCompany(business, openPhone);
  await phone.tap('Add branch');
  await phone.type('Name', 'Dock Street');
  await phone.choose('Save', 'Dock Street');
  const [branch] = await business.owner.list('/branches');
  await business.addExpense({branchId: branch.id});
  await phone.choose('Delete', 'Delete');

  await expect(phone.text('Dock Street is used by 1 expense.')).toBeVisible();
});

test('a company with documents is deleted by typing its name', async ({
  business,
  openPhone,
}) => {
  await business.addDocument();
  const phone = await openCompany(business, openPhone);
  await phone.choose('Delete', 'Delete');
  await phone.type('Name', 'Harbor Foods');
  await phone.tap('Delete for good');

  await expect(phone.button('Add your first company')).toBeVisible();
  expect(await business.owner.list('/documents')).toEqual([]);
});

test('a category can be renamed', async ({business, openPhone}) => {
  const phone = await openPhone(business.owner);
  await phone.openMore('Categories');
  await phone.tap('Permit');
  await phone.type('Name', 'Visa');
  await phone.tap('Save');

  await expect(phone.button('Visa')).toBeVisible();
});
