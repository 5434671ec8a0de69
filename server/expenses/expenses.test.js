import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness, titlesOf, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

test('an amount is taken as it was typed, and given back exactly', async () => {
  const {addExpense} = await startBusiness(server);

  for (const amount of [1200.5, '1,200.50', '1200,50']) {
    assert.equal((await addExpense({amount})).amount, '1200.50');
  }
});

test('marking an expense paid records the day, and undoing it forgets it', async () => {
  const {owner, addExpense} = await startBusiness(server);
  const path = `/expenses/${(await addExpense()).id}`;

  assert.equal(
    (await owner.patch(path, {status: 'paid'})).paidAt,
    '2025-03-01',
  );
  assert.equal((await owner.patch(path, {status: 'unpaid'})).paidAt, null);
});

test('paying an overdue expense overwrites nobody’s edit', async () => {
  const {owner, addExpense} = await startBusiness(server);

  for (const status of ['overdue', 'unpaid']) {
    const {id} = await addExpense({dueDate: '2025-02-10'});
    const paid = await owner.patch(`/expenses/${id}`, {
      status: 'paid',
      previous: {status},
    });

    assert.deepEqual(paid.overwritten, []);
  }
});

test('the last edit of an amount wins, and is told what it overwrote', async () => {
  const {owner, addExpense} = await startBusiness(server);
  const path = `/expenses/${(await addExpense()).id}`;

  await owner.patch(path, {amount: '110'});
  const saved = await owner.patch(path, {
    amount: '120',
    previous: {amount: '100.00'},
  });

  assert.equal(saved.amount, '120.00');
  assert.deepEqual(saved.overwritten, [{field: 'amount', value: '110.00'}]);
});

test('an expense starts with its document’s responsible member', async () => {
  const {addDocument, addExpense, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  const lease = await addDocument({responsibleUid: member.uid});

  const rent = await addExpense({documentId: lease.id});

  assert.equal(rent.responsibleUid, member.uid);
});

test('a member cannot link a document that they may not see', async () => {
  const {addDocument, addExpense, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  const {id} = await addExpense({responsibleUid: member.uid});
  const hidden = await addDocument();

  await assert.rejects(
    member.patch(`/expenses/${id}`, {documentId: hidden.id}),
    {status: 400},
  );
});

async function withOneOfEachStatus() {
  const business = await startBusiness(server);
  const {addExpense} = business;
  const dueDate = '2025-02-28';
  await addExpense({title: 'overdue', amount: '0.10', dueDate});
  await addExpense({title: 'unpaid', amount: '0.20', dueDate: '2025-03-01'});
  await addExpense({title: 'paid', amount: '4', status: 'paid', dueDate});
  await addExpense({title: 'planned', amount: '8', status: 'planned', dueDate});
  return business;
}

test('each status filter lists the expenses that show that status', async () => {
  const {owner} = await withOneOfEachStatus();

  for (const status of ['overdue', 'unpaid', 'paid', 'planned']) {
    const listed = await owner.list('/expenses', {status});

    assert.deepEqual(
      listed.map(each => [each.title, each.status]),
      [[status, status]],
    );
  }
});

test('what is owed is the overdue and the unpaid together', async () => {
  const {owner} = await withOneOfEachStatus();

  assert.deepEqual(titlesOf(await owner.get('/expenses?owed=true')), [
    'overdue',
    'unpaid',
  ]);
});

test('the unpaid total includes the overdue, with other currencies apart', async () => {
  const {owner, addExpense} = await withOneOfEachStatus();
  await addExpense({amount: '16', currency: 'EUR'});

  assert.deepEqual(await owner.get('/expenses/totals'), {
    unpaid: {
      currency: 'USD',
      amount: '0.30',
      others: [{currency: 'EUR', amount: '16.00'}],
    },
    paid: {currency: 'USD', amount: '4.00', others: []},
    planned: {currency: 'USD', amount: '8.00', others: []},
  });
});

test('a month’s list includes its first and last day', async () => {
  const {owner, addExpense} = await startBusiness(server);
  for (const day of ['2025-02-28', '2025-03-31', '2025-03-01', '2025-04-01']) {
    await addExpense({title: day, dueDate: day});
  }

  const march = await owner.get('/expenses?from=2025-03-01&to=2025-03-31');

  assert.deepEqual(titlesOf(march), ['2025-03-01', '2025-03-31']);
});

test('the list gives an expense just as saving it did', async () => {
  const {owner, addExpense} = await startBusiness(server);

  const saved = await addExpense({amount: '999999999999.90', status: 'paid'});

  assert.deepEqual(await owner.list('/expenses'), [saved]);
});

test('a member’s totals count only what is assigned to them', async () => {
  const {addExpense, addPerson} = await startBusiness(server);
  const member = await addPerson('member');
  await addExpense({amount: '5', responsibleUid: member.uid});
  await addExpense({amount: '900'});

  assert.equal((await member.get('/expenses/totals')).unpaid.amount, '5.00');
});

test('an amount is read in the caller’s language and the expense’s currency', async () => {
  const {owner, addExpense} = await startBusiness(server);
  const {id} = await addExpense({currency: 'EUR'});

  const {amount} = await owner.patch(
    `/expenses/${id}`,
    {amount: '1.200 €'},
    {'Accept-Language': 'es'},
  );

  assert.equal(amount, '1200.00');
});

test('unlinking a member’s document takes the expense from them again', async () => {
  const {owner, addDocument, addExpense, addPerson} =
    await startBusiness(server);
  const member = await addPerson('member');
  const visa = await addDocument({responsibleUid: member.uid});
  const {id} = await addExpense({documentId: visa.id});

  await owner.patch(`/expenses/${id}`, {documentId: null});

  assert.deepEqual(await member.list('/expenses'), []);
});

test('linked expenses follow their document through a renewal', async () => {
  const {owner, addDocument, addExpense} = await startBusiness(server);
  const lease = await addDocument();
  await addExpense({documentId: lease.id});

  const renewed = await owner.post(`/documents/${lease.id}/renew`, {
    expiryDate: '2026-03-20',
  });

  for (const {id} of [lease, renewed]) {
    assert.deepEqual(
      valuesOf(await owner.get(`/expenses?documentId=${id}`), 'documentId'),
      [renewed.id],
    );
  }
});
