import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const NO_MONEY = {currency: 'USD', amount: '0.00', others: []};
const EMPTY = {
  counts: {active: 0, expiring: 0, expired: 0},
  unpaidThisMonth: NO_MONEY,
  renewalCost90Days: NO_MONEY,
  nextDue: [],
};

test('a new workspace has nothing but zeros', async () => {
  const {owner} = await startBusiness(server);

  assert.deepEqual(await owner.get('/dashboard'), EMPTY);
});

test('documents are counted by status, a renewed one only once', async () => {
  const {owner, addDocument} = await startBusiness(server);
  await addDocument({expiryDate: '2025-02-28'});
  await addDocument({expiryDate: '2025-03-01'});
  await addDocument({expiryDate: null});
  const {id} = await addDocument({expiryDate: '2025-02-01'});
  await owner.post(`/documents/${id}/renew`, {expiryDate: '2026-02-01'});

  const {counts} = await owner.get('/dashboard');

  assert.deepEqual(counts, {active: 2, expiring: 1, expired: 1});
});

test('this month’s unpaid total includes its overdue days', async () => {
  const {owner, addExpense} = await startBusiness(server);
  server.clock.set('2025-03-15T09:00:00Z');
  await addExpense({amount: '1', dueDate: '2025-03-01'});
  await addExpense({amount: '2', dueDate: '2025-03-31'});
  await addExpense({amount: '4', dueDate: '2025-02-28'});
  await addExpense({amount: '8', status: 'paid'});
  await addExpense({amount: '16', status: 'planned'});

  assert.equal((await owner.get('/dashboard')).unpaidThisMonth.amount, '3.00');
});

test('the renewal cost covers 90 days, with other currencies apart', async () => {
  const {owner, addDocument} = await startBusiness(server);
  await addDocument({renewalCost: '1', expiryDate: '2025-03-01'});
  await addDocument({renewalCost: '2', expiryDate: '2025-05-30'});
  await addDocument({renewalCost: '4', expiryDate: '2025-05-31'});
  await addDocument({
    renewalCost: '8',
    expiryDate: '2025-04-01',
    currency: 'EUR',
  });

  assert.deepEqual((await owner.get('/dashboard')).renewalCost90Days, {
    currency: 'USD',
    amount: '3.00',
    others: [{currency: 'EUR', amount: '8.00'}],
  });
});

test('next due are the five earliest expiries and unpaid expenses', async () => {
  const {owner, addDocument, addExpense} = await startBusiness(server);
  await addDocument({expiryDate: '2025-02-26'});
  await addDocument({expiryDate: '2025-04-20'});
  await addExpense({dueDate: '2025-03-02', status: 'paid'});
  await addExpense({dueDate: '2025-03-10', recurrence: 'monthly'});

  const {nextDue} = await owner.get('/dashboard');

  assert.deepEqual(
    nextDue.map(({kind, date}) => `${kind} ${date}`),
    [
      'document 2025-02-26',
      'expense 2025-03-10',
      'expense 2025-04-10',
      'document 2025-04-20',
      'expense 2025-05-10',
    ],
  );
});

test('a member’s dashboard tells nothing of other people’s items', async () => {
  const {addDocument, addExpense, addPerson} = await startBusiness(server);
  await addDocument({expiryDate: '2025-03-20', renewalCost: '500'});
  await addExpense();
  const member = await addPerson('member');

  assert.deepEqual(await member.get('/dashboard'), EMPTY);
});

test('a backlog of overdue expenses does not hide what expires tomorrow', async () => {
  const {owner, addDocument, addExpense} = await startBusiness(server);
  await addExpense({dueDate: '2024-09-10', recurrence: 'monthly'});
  await addDocument({expiryDate: '2025-03-02'});

  const {nextDue} = await owner.get('/dashboard');

  assert.deepEqual(
    nextDue.map(({date}) => date),
    ['2024-09-10', '2024-10-10', '2025-03-02', '2025-03-10', '2025-04-10'],
  );
});

test('expired documents, latest first, go before overdue bills', async () => {
  const {owner, addDocument, addExpense} = await startBusiness(server);
  await addExpense({dueDate: '2024-01-10'});
  await addExpense({dueDate: '2024-02-10'});
  for (const expiryDate of [
    '2024-06-01',
    '2025-02-28',
    '2026-01-01',
    '2026-02-01',
    '2026-03-01',
  ]) {
    await addDocument({expiryDate});
  }

  const {nextDue} = await owner.get('/dashboard');

  assert.deepEqual(
    nextDue.map(({date}) => date),
    ['2025-02-28', '2024-06-01', '2026-01-01', '2026-02-01', '2026-03-01'],
  );
});
