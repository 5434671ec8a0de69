import assert from 'node:assert/strict';
import {test} from 'node:test';
import {todayIn} from '@foredue/domain/dates';
import {setPlan} from '../../dev/people.js';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';

const server = await startEmptiedServer({now: '2025-03-01T09:00Z'});
const store = server.services.purchaseVerifier;

const PRO = {purchaseId: 'fake.pro.1'};
const AFTER_ITS_END = '2025-04-01T09:00Z';

async function startOnFree() {
  const business = await startBusiness(server, {planId: 'free'});
  const {owner} = business;
  return {
    ...business,
    buy: purchase => owner.post('/plan/purchases', purchase),
    planId: async () => (await owner.get('/plan')).planId,
  };
}

async function startWithPurchase() {
  const business = await startOnFree();
  await business.buy(PRO);
  return business;
}

test('a purchase gives the plan and end date that the store confirms, whatever the request claims', async () => {
  const {buy} = await startOnFree();
  const {planId, endsAt} = await buy({
    ...PRO,
    planId: 'business',
    endsAt: '2099-01-01',
  });
  assert.deepEqual([planId, endsAt], ['pro', '2025-03-31T09:00:00.000Z']);
});

test('a purchase that the store does not know is refused', async () => {
  const {buy} = await startOnFree();
  await assert.rejects(buy({purchaseId: 'made-up'}), /purchase_not_confirmed/);
});

test('a purchase that has ended is refused', async () => {
  const {buy} = await startOnFree();
  store.isRenewing = false;
  await assert.rejects(buy(PRO), /purchase_not_confirmed/);
});

test('a purchase is not recorded while the store cannot be reached', async () => {
  const {buy, planId} = await startOnFree();
  store.isDown = true;
  await assert.rejects(buy(PRO), /503.*store_unavailable/);
  assert.equal(await planId(), 'free');
});

test('only the Owner buys', async () => {
  const {addPerson} = await startOnFree();
  const manager = await addPerson('manager');
  await assert.rejects(manager.post('/plan/purchases', PRO), /forbidden/);
});

test("a plan cannot be raised through the workspace's settings", async () => {
  const {id, owner} = await startOnFree();
  await assert.rejects(
    owner.patch(`/workspaces/${id}`, {planId: 'business'}),
    /400.*"planId"/,
  );
});

test('one purchase serves one workspace, even when two race for it', async () => {
  const both = [await startOnFree(), await startOnFree()];
  await Promise.allSettled(both.map(({buy}) => buy(PRO)));
  const planIds = await Promise.all(both.map(({planId}) => planId()));
  assert.deepEqual(planIds.sort(), ['free', 'pro']);
});

for (const [what, purchase] of Object.entries({
  'the same purchase sent again': PRO,
  'a second purchase of the plan': {purchaseId: 'fake.pro.2'},
})) {
  test(`${what} moves the end date on`, async () => {
    const {buy} = await startWithPurchase();
    server.clock.set('2025-03-11T09:00Z');
    assert.equal((await buy(purchase)).endsAt, '2025-04-10T09:00:00.000Z');
  });
}

test('a plan that the store has renewed goes on past its end date', async () => {
  const {owner} = await startWithPurchase();
  await server.cleanUpAt(AFTER_ITS_END);
  const {planId, endsAt} = await owner.get('/plan');
  assert.deepEqual([planId, todayIn('UTC', endsAt)], ['pro', '2025-05-01']);
});

test('a plan that was not renewed lasts to its end date and then ends', async () => {
  const {planId} = await startWithPurchase();
  store.isRenewing = false;
  await server.cleanUpAt('2025-03-31T08:59Z');
  assert.equal(await planId(), 'pro');
  await server.cleanUpAt(AFTER_ITS_END);
  assert.equal(await planId(), 'free');
});

test('a store that cannot be reached downgrades nobody, and is asked again the next day', async () => {
  const {planId} = await startWithPurchase();
  Object.assign(store, {isDown: true, isRenewing: false});
  await server.cleanUpAt(AFTER_ITS_END);
  assert.equal(await planId(), 'pro');

  store.isDown = false;
  await server.cleanUpAt('2025-04-02T09:00Z');
  assert.equal(await planId(), 'free');
});

test("the end of a purchase leaves an operator's grant standing", async () => {
  const {id, planId} = await startWithPurchase();
  await setPlan(server, id, 'business');
  store.isRenewing = false;
  await server.cleanUpAt(AFTER_ITS_END);
  assert.equal(await planId(), 'business');
});
