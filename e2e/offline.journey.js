import {expect, test} from './support/fixtures.js';

async function editAmountOffline(phone) {
  await phone.button('Office rent').waitFor();
  await phone.setOffline(true);
  await phone.choose('Office rent', 'Edit');
  await phone.type('Amount', '150');
  await phone.tap('Save');
  await phone.text('1 change waiting').waitFor();
}

test('an expense edited offline syncs and shows on a second phone', async ({
  business,
  openPhone,
}) => {
  await business.addExpense();
  const first = await openPhone(business.owner);
  const second = await openPhone(await business.addPerson('manager'));
  await editAmountOffline(first);
  await expect(second.button('Office rent')).toContainText('$100.00');

  await first.setOffline(false);
  await expect
    .poll(() => business.owner.list('/expenses'))
    .toMatchObject([{amount: '150.00'}]);
  await second.page.clock.fastForward(15_000);
  await expect(second.button('Office rent')).toContainText('$150.00');
});

test('the author of an offline edit is told what it overwrote', async ({
  business,
  openPhone,
}) => {
  const {id} = await business.addExpense();
  const phone = await openPhone(business.owner);
  await editAmountOffline(phone);
  await business.owner.patch(`/expenses/${id}`, {amount: '120'});
  await phone.setOffline(false);

  await phone.tap('1 change needs a look');
  await expect(
    phone.text('It replaced what someone else had set'),
  ).toBeVisible();
  await expect(phone.text('120.00')).toBeVisible();
});

test('an offline edit of something since deleted is kept, with the reason', async ({
  business,
  openPhone,
}) => {
  const {id} = await business.addExpense();
  const phone = await openPhone(business.owner);
  await editAmountOffline(phone);
  await business.owner.delete(`/expenses/${id}`);
  await phone.setOffline(false);

  await phone.tap('1 change needs a look');
  await expect(phone.text('150.00')).toBeVisible();
  await expect(phone.text('This was deleted')).toBeVisible();
});

test('signing out with an edit waiting asks first', async ({
  business,
  openPhone,
}) => {
  await business.addExpense();
  const phone = await openPhone(business.owner);
  await editAmountOffline(phone);
  await phone.tap('Back');
  await phone.openMore('Settings');
  await phone.tap('Sign out');

  await expect(phone.heading('1 change has not been sent')).toBeVisible();
});
