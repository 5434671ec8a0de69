import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness, titlesOf, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer({now: '2025-03-10T09:00:00Z'});

const MARCH = 'from=2025-03-01&to=2025-03-31';

async function startBusyMonth() {
  const {owner, addDocument, addExpense, addPerson} =
    await startBusiness(server);
  const member = await addPerson('member');
  const northline = await owner.post('/companies', {name: 'Northline'});
  const theirs = {responsibleUid: member.uid, companyId: northline.id};
  const expiry = (title, expiryDate, fields) =>
    addDocument({title, expiryDate, ...fields});
  const payment = (title, dueDate, fields) =>
    addExpense({title, dueDate, ...fields});

  await expiry('Old permit', '2025-01-15');
  await payment('Old bill', '2025-02-28');
  await expiry('Permit', '2025-03-01', {renewalCost: '40'});
  await payment('Water', '2025-03-05');
  await expiry('Licence', '2025-03-20', {renewalCost: '500', ...theirs});
  await expiry('Lease', '2025-03-20', {
    renewalCost: '70',
    currency: 'EUR',
    reminderDays: [1],
  });
  await payment('Power', '2025-03-20', {status: 'paid'});
  await payment('Paint', '2025-03-20', {status: 'planned'});
  await payment('Rent', '2025-03-31', {amount: '0.50', ...theirs});
  await expiry('Insurance', '2025-04-01');
  await expiry('Articles', null);
  const dropped = await expiry('Dropped', '2025-03-20', {renewalCost: '9'});
  await owner.patch(`/documents/${dropped.id}`, {notRenewing: true});
  return {owner, member, northline};
}

const busy = await startBusyMonth();

const withoutZeros = day =>
  Object.fromEntries(Object.entries(day).filter(([, count]) => count));

test('the grid gets each day’s counts by kind and state', async () => {
  const {days} = await busy.owner.get(`/calendar?${MARCH}`);

  assert.deepEqual(days.map(withoutZeros), [
    {date: '2025-03-01', expired: 1},
    {date: '2025-03-05', overdue: 1},
    {date: '2025-03-20', expiring: 1, active: 1, paid: 1, planned: 1},
    {date: '2025-03-31', unpaid: 1},
  ]);
});

test('a month sums its expiries, their cost and what is unpaid', async () => {
  const {months} = await busy.owner.get(`/calendar?${MARCH}`);

  assert.deepEqual(months, [
    {
      month: '2025-03',
      expiries: 3,
      renewalCost: {
        currency: 'USD',
        amount: '540.00',
        others: [{currency: 'EUR', amount: '70.00'}],
      },
      unpaid: {currency: 'USD', amount: '100.50', others: []},
    },
  ]);
});

test('a year gives each month that has anything, in order', async () => {
  const {months} = await busy.owner.get(
    '/calendar?from=2025-01-01&to=2025-12-31',
  );

  assert.deepEqual(
    months.map(({month, expiries}) => `${month}: ${expiries}`),
    ['2025-01: 1', '2025-02: 0', '2025-03: 3', '2025-04: 1'],
  );
});

test('a range that runs backwards or over two years is refused', async () => {
  for (const to of ['2025-02-28', '2027-06-01']) {
    await assert.rejects(busy.owner.get(`/calendar?from=2025-03-01&to=${to}`), {
      status: 400,
    });
  }
});

test('a day lists its expiries and its payments', async () => {
  const day = await busy.owner.get(
    '/calendar/items?from=2025-03-20&to=2025-03-20',
  );

  assert.deepEqual(titlesOf(day).sort(), [
    'Lease',
    'Licence',
    'Paint',
    'Power',
  ]);
});

test('the agenda runs by day, without what never expires', async () => {
  const agenda = await busy.owner.get('/calendar/items?from=2025-03-21');

  assert.deepEqual(valuesOf(agenda, 'date'), ['2025-03-31', '2025-04-01']);
});

test('the agenda is the same whatever the size of its pages', async () => {
  const {items} = await busy.owner.get('/calendar/items');

  for (const limit of [1, 2, 3, 5, 10]) {
    assert.deepEqual(await busy.owner.list('/calendar/items', {limit}), items);
  }
});

async function assertShownDays(person, filter, expected) {
  const {days} = await person.get(`/calendar?${MARCH}&${filter}`);
  const agenda = await person.get(`/calendar/items?${MARCH}&${filter}`);

  assert.deepEqual(
    days.map(day => day.date),
    expected,
  );
  assert.deepEqual([...new Set(valuesOf(agenda, 'date'))], expected);
}

test('the grid and the agenda can be narrowed to one kind', async () => {
  await assertShownDays(busy.owner, 'kind=document', [
    '2025-03-01',
    '2025-03-20',
  ]);
});

test('the grid and the agenda can be narrowed to a company or a person', async () => {
  const days = ['2025-03-20', '2025-03-31'];

  await assertShownDays(busy.owner, `companyId=${busy.northline.id}`, days);
  await assertShownDays(busy.owner, `responsibleUid=${busy.member.uid}`, days);
});

test('a member’s calendar holds only what is assigned to them', async () => {
  await assertShownDays(busy.member, '', ['2025-03-20', '2025-03-31']);
});

test('what is overdue from earlier months is counted', async () => {
  assert.deepEqual(await busy.owner.get('/calendar/overdue?to=2025-02-28'), {
    documents: 1,
    expenses: 1,
  });
});

test('seen from a later month, what is not yet due is not overdue', async () => {
  assert.deepEqual(await busy.owner.get('/calendar/overdue?to=2025-05-31'), {
    documents: 2,
    expenses: 2,
  });
});
