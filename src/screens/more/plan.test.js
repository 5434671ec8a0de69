import {screen} from '@testing-library/react-native';
import {preparePhone} from '../../../dev/testing/app/phone';
import {openApp, openScreen, see, tap} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';
import {purchaseFor} from '../../stores/purchases';

let business, owner;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
});

test('no smaller plan is offered for sale', async () => {
  await openScreen(owner, 'Plan');
  await see('Restore purchases');

  expect(screen.queryByText(/^Buy/)).toBeNull();
});

test('the limit that led to Plan goes once a larger plan is bought', async () => {
  await business.setPlan('free');
  await openScreen(owner, 'Plan', {reason: 'Your plan includes 1 company.'});
  await tap('Buy Pro');
  await see('The workspace is now on the Pro plan.');

  expect(screen.queryByText('Your plan includes 1 company.')).toBeNull();
});

test.each([
  ['this workspace', () => business.id, 'pro'],
  ['another workspace', () => 'another', 'free'],
])(
  'an unconfirmed purchase for %s is recorded only there',
  async (_, boughtFor, planId) => {
    await business.setPlan('free');
    const phone = await preparePhone(owner);
    await purchaseFor(phone.device, boughtFor(), 'pro');
    await openApp(phone);

    expect((await owner.get('/plan')).planId).toBe(planId);
  },
);

test('a second company on the Free plan opens the Plan screen and is not created', async () => {
  await business.setPlan('free');
  await openScreen(owner, 'Companies');

  await tap('Add company');

  await see('Your plan includes 1 company.');
  expect(await owner.list('/companies')).toHaveLength(1);
});

test.each([
  ['refused', /^The store refused the purchase/],
  ['cancelled', 'The purchase was cancelled.'],
])(
  'a purchase that is %s leaves the plan as it was',
  async (outcome, words) => {
    await business.setPlan('free');
    const app = await openScreen(owner, 'Plan');
    app.device.billing.outcome = outcome;

    await tap('Buy Pro');

    await see(words);
    expect((await owner.get('/plan')).planId).toBe('free');
  },
);

test('a company over the limit says that it is read-only', async () => {
  const company = await owner.post('/companies', {name: 'Northline'});
  await business.setPlan('free');

  await openScreen(owner, 'Company', company);

  expect(await see(/^Read-only: Northline/)).toBeOnTheScreen();
});

test('restoring a purchase brings its plan back', async () => {
  await business.setPlan('free');
  const app = await openScreen(owner, 'Plan');
  await app.device.billing.purchase('pro');

  await tap('Restore purchases');

  expect(await see('1 of 5')).toBeOnTheScreen();
});
