import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness, titlesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const JANUARY_AND_FEBRUARY = 'previous=2025-01-01&current=2025-02-01';

const countsIn = ({groups}) =>
  groups.map(({status, from, count}) => [status ?? from, count]);

const amountsIn = ({groups}) =>
  groups.map(({from, total}) => [from, total.amount]);

/** Each document is titled with its expiry date. */
async function businessWithExpiries(...days) {
  const business = await startBusiness(server);
  for (const expiryDate of days) {
    await business.addDocument({title: String(expiryDate), expiryDate});
  }
  return business;
}

async function businessWithExpenses(amountsByDay) {
  const business = await startBusiness(server);
  for (const [dueDate, amount] of Object.entries(amountsByDay)) {
    await business.addExpense({dueDate, amount});
  }
  return business;
}

test('the documents report counts each status, also one that has nothing', async () => {
  const {owner} = await businessWithExpiries(null, '2026-01-01', '2025-02-28');

  const report = await owner.get('/reports/documents');

  assert.deepEqual(countsIn(report), [
    ['active', 2],
    ['expiring', 0],
    ['expired', 1],
  ]);
});

test('archived documents are reported only when the filter asks for them', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {id} = await addDocument({expiryDate: '2025-02-01'});
  await owner.patch(`/documents/${id}`, {notRenewing: true});

  const current = await owner.get('/reports/documents');
  const archived = await owner.get('/reports/documents?status=archived');

  assert.equal(current.count, 0);
  assert.deepEqual(countsIn(archived), [['archived', 1]]);
  assert.equal(archived.items[0].status, 'archived');
});

test('a report has the rows that the list has under the same filters', async () => {
  const {owner} = await businessWithExpiries('2025-02-01', '2025-03-20', null);

  for (const filters of [
    'status=expired',
    'q=null',
    'expiresFrom=2025-03-01',
    'order=desc',
  ]) {
    const report = await owner.get(`/reports/documents?${filters}`);
    const list = await owner.get(`/documents?${filters}`);
    assert.deepEqual(titlesOf(report), titlesOf(list));
    assert.equal(report.count, list.items.length);
  }
});

test('the first page’s figures cover the rows of every page', async () => {
  const {owner} = await businessWithExpenses({
    '2025-01-01': '1',
    '2025-01-02': '2',
  });

  const first = await owner.get('/reports/expenses?limit=1');
  const rows = await owner.list('/reports/expenses', {limit: 1});

  assert.deepEqual([first.items.length, rows.length], [1, 2]);
  assert.deepEqual([first.count, first.total.amount], [2, '3.00']);
});

test('expiring within 7 days runs from today to the seventh day', async () => {
  const {owner} = await businessWithExpiries(
    '2025-02-28',
    '2025-03-01',
    '2025-03-08',
    '2025-03-09',
    null,
  );

  const report = await owner.get('/reports/expiring?days=7');

  assert.deepEqual(titlesOf(report), ['2025-03-01', '2025-03-08']);
});

test('today is the workspace’s, not the server’s', async () => {
  const {owner, addDocument} = await startBusiness(server, {
    timeZone: 'America/Los_Angeles',
  });
  await addDocument({expiryDate: '2025-03-20'});
  server.clock.set('2025-03-21T02:00:00Z');

  assert.equal((await owner.get('/reports/expiring?days=0')).count, 1);
});

test('expiries are grouped by week up to 60 days ahead, and then by month', async () => {
  const {owner} = await businessWithExpiries('2025-03-02', '2025-03-03');

  const near = await owner.get('/reports/expiring?days=60');
  const far = await owner.get('/reports/expiring?days=61');

  assert.deepEqual(countsIn(near), [
    ['2025-02-24', 1],
    ['2025-03-03', 1],
  ]);
  assert.deepEqual(countsIn(far), [['2025-03-01', 2]]);
});

test('renewal costs are those of documents that expire, by month of expiry', async () => {
  const {owner, addDocument} = await startBusiness(server);
  await addDocument({expiryDate: '2025-05-01', renewalCost: '0.10'});
  await addDocument({expiryDate: '2025-05-31', renewalCost: '0.20'});
  await addDocument({expiryDate: '2025-06-01'});
  await addDocument({expiryDate: null, renewalCost: '8'});

  const report = await owner.get('/reports/renewal-costs');

  assert.deepEqual(amountsIn(report), [['2025-05-01', '0.30']]);
});

test('expenses are summed by month, quarter or year', async () => {
  const {owner} = await businessWithExpenses({
    '2024-12-31': '1',
    '2025-03-31': '2',
    '2025-04-01': '4',
  });
  const by = async period =>
    Object.fromEntries(
      amountsIn(await owner.get(`/reports/expenses?period=${period}`)),
    );

  assert.deepEqual(await by('month'), {
    '2024-12-01': '1.00',
    '2025-03-01': '2.00',
    '2025-04-01': '4.00',
  });
  assert.deepEqual(await by('quarter'), {
    '2024-10-01': '1.00',
    '2025-01-01': '2.00',
    '2025-04-01': '4.00',
  });
  assert.deepEqual(await by('year'), {
    '2024-01-01': '1.00',
    '2025-01-01': '6.00',
  });
});

test('a report’s total keeps other currencies apart', async () => {
  const {owner, addExpense} = await businessWithExpenses({'2025-01-01': '100'});
  await addExpense({amount: '89', currency: 'EUR'});

  assert.deepEqual((await owner.get('/reports/expenses')).total, {
    currency: 'USD',
    amount: '100.00',
    others: [{currency: 'EUR', amount: '89.00'}],
  });
});

test('a comparison covers the whole period around each day that it is given', async () => {
  const {owner} = await businessWithExpenses({
    '2024-09-30': '1',
    '2024-10-01': '1000',
    '2025-01-01': '700',
    '2025-03-31': '500',
    '2025-04-01': '2',
  });

  const {total} = await owner.get(
    '/reports/comparison?period=quarter&previous=2024-11-15&current=2025-02-15',
  );

  assert.deepEqual(total, {
    previous: '1000.00',
    current: '1200.00',
    difference: '200.00',
    percentage: 20,
  });
});

test('a comparison takes the expense list’s filters', async () => {
  const {owner, addExpense} = await businessWithExpenses({'2025-02-01': '1'});
  await addExpense({dueDate: '2025-02-01', amount: '2', status: 'paid'});

  const {total} = await owner.get(
    `/reports/comparison?${JANUARY_AND_FEBRUARY}&status=paid`,
  );

  assert.equal(total.current, '2.00');
});

test('a viewer may see and export reports, and a member may not', async () => {
  const {addPerson} = await startBusiness(server);
  const viewer = await addPerson('viewer');
  const member = await addPerson('member');

  for (const path of [
    '/reports/documents',
    '/reports/expenses?format=csv',
    '/reports/expiring?format=pdf',
    `/reports/comparison?${JANUARY_AND_FEBRUARY}`,
  ]) {
    assert.equal((await viewer.call('GET', path)).status, 200);
    await assert.rejects(member.get(path), {status: 403});
  }
});

test('a bad parameter is refused by name', async () => {
  const {owner} = await startBusiness(server);

  for (const [field, path] of [
    ['format', 'documents?format=xlsx'],
    ['days', 'expiring?days=-1'],
    ['days', 'expiring?days=soon'],
    ['days', 'expiring?days=99999999999'],
    ['period', 'expenses?period=decade'],
    ['from', 'expenses?format=csv&from=2025-02-30'],
    ['current', 'comparison?previous=2025-01-01'],
  ]) {
    const {status, body} = await owner.call('GET', `/reports/${path}`);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
  }
});
