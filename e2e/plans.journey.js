import {setPlan} from '../dev/people.js';
import {expect, test} from './support/fixtures.js';

test.beforeEach(({server, business}) => setPlan(server, business.id, 'free'));

const setStore = (phone, state) =>
  phone.page.evaluate(values => {
    Object.assign(window.standIns.billing, values);
  }, state);

test('a second company on the Free plan opens the Plan screen and is not created', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await phone.openMore('Companies');
  await phone.tap('Add company');

  await expect(phone.heading('Plan')).toBeVisible();
  await expect(phone.text('Your plan includes 1 company.')).toBeVisible();
  expect(await business.owner.list('/companies')).toHaveLength(1);
});

test('a purchase that is refused or cancelled leaves the plan as it was', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await phone.openMore('Plan');
  await setStore(phone, {outcome: 'refused'});
  await phone.tap('Buy Pro');
  await expect(phone.text('The store refused the purchase.')).toBeVisible();
  await setStore(phone, {outcome: 'cancelled'});
  await phone.tap('Buy Pro');
  await expect(phone.text('The purchase was cancelled.')).toBeVisible();

  expect(await business.owner.get('/plan')).toMatchObject({planId: 'free'});
});

test('a company bought with a plan is read-only after it ends, until it is restored', async ({
  server,
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await phone.openMore('Companies');
  await phone.choose('Add company', 'Buy Pro');
  await phone.text('1 of 5').waitFor();
  await phone.choose('Back', 'Add company');
  await phone.type('Name', 'Northline');
  await phone.tap('Save');
  await phone.button('Northline').waitFor();

  server.services.purchaseVerifier.isRenewing = false;
  await server.sweepAt('2025-04-05T09:00:00Z');
  const bought = await phone.page.evaluate(
    () => window.standIns.billing.bought,
  );
  await phone.restart();
  await phone.openMore('Companies');
  await phone.choose('Northline', 'Read-only: Northline');

  server.services.purchaseVerifier.isRenewing = true;
  await setStore(phone, {bought});
  await phone.tap('Restore purchases');
  await phone.text('2 of 5').waitFor();
  await phone.tap('Back');
  await expect(phone.button('Edit')).toBeVisible();
});
