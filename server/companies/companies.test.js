import assert from 'node:assert/strict';
import {test} from 'node:test';
import problems from '@foredue/domain/locales/en';
import {startBusiness, titlesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

async function withBusyBranch() {
  const business = await startBusiness(server);
  const {owner, company, addDocument, addExpense} = business;
  const branch = await owner.post('/branches', {
    companyId: company.id,
    name: 'Dock Street',
  });
  const {id} = await addDocument({branchId: branch.id});
  const licence = await owner.post(`/documents/${id}/renew`, {
    expiryDate: '2030-01-01',
  });
  const rent = await addExpense({branchId: branch.id, recurrence: 'quarterly'});
  return {...business, branch, licence, rent, path: `/companies/${company.id}`};
}

test('an empty company is deleted with no confirmation', async () => {
  const {owner, company} = await startBusiness(server);

  await owner.delete(`/companies/${company.id}`);

  assert.deepEqual(await owner.list('/companies'), []);
});

test('a company that is not empty is kept, with word of what it holds', async () => {
  const {owner, path} = await withBusyBranch();

  await assert.rejects(owner.delete(path), {
    code: 'company_not_empty',
    message: /Harbor Foods still has 1 document and 4 expenses/,
  });
});

test('a wrongly typed name deletes nothing', async () => {
  const {owner, path} = await withBusyBranch();

  await assert.rejects(owner.delete(`${path}?confirmName=Harbor`), {
    fields: {confirmName: problems.nameNotConfirmed},
  });
});

test('the typed name deletes all that the company holds, for good', async () => {
  const {owner, path} = await withBusyBranch();

  await owner.delete(`${path}?confirmName=harbor foods`);
  await server.sweepAt('2025-09-01T09:00:00Z');

  for (const list of [
    '/branches',
    '/documents',
    '/documents?status=archived',
    '/expenses',
  ]) {
    assert.deepEqual((await owner.get(list)).items, [], list);
  }
});

test('deleting a company leaves another’s expense for its document', async () => {
  const {owner, addExpense, licence, path} = await withBusyBranch();
  const other = await owner.post('/companies', {name: 'Northline'});
  await addExpense({
    title: 'Share',
    companyId: other.id,
    documentId: licence.id,
  });

  await owner.delete(`${path}?confirmName=Harbor Foods`);

  assert.deepEqual(titlesOf(await owner.get('/expenses')), ['Share']);
});

test('a branch in use is kept, with word of what uses it', async () => {
  const {owner, branch} = await withBusyBranch();

  await assert.rejects(owner.delete(`/branches/${branch.id}`), {
    code: 'in_use',
    message: /Dock Street is used by 1 document and 4 expenses/,
  });
});

test('deleting an emptied branch loses none of what moved out', async () => {
  const {owner, branch, licence, rent} = await withBusyBranch();
  await owner.patch(`/documents/${licence.id}`, {branchId: null});
  await owner.patch(`/expenses/${rent.id}?scope=future`, {branchId: null});

  await owner.delete(`/branches/${branch.id}`);

  assert.equal(
    (await owner.list(`/documents/${licence.id}/versions`)).length,
    2,
  );
  assert.equal((await owner.list('/expenses')).length, 4);
});

test('a company’s members are those responsible for its open items', async () => {
  const {owner, company, addDocument, addExpense, addPerson} =
    await startBusiness(server);
  const {uid} = await addPerson('member');
  await addDocument({responsibleUid: uid});
  await addExpense({responsibleUid: owner.uid, status: 'paid'});

  assert.deepEqual(await owner.list(`/companies/${company.id}/members`), [
    {uid, displayName: 'Mina Okafor', documents: 1, expenses: 0},
  ]);
});

test('an edit of a company changes only the fields that it names', async () => {
  const {owner} = await startBusiness(server);
  const company = await owner.post('/companies', {
    name: 'Northline',
    notes: 'Haulage',
  });

  const saved = await owner.patch(`/companies/${company.id}`, {taxId: 'B-12'});

  assert.deepEqual(saved, {...company, taxId: 'B-12'});
});

test('two branches of a company cannot share a name', async () => {
  const {owner, company} = await startBusiness(server);
  await owner.post('/branches', {companyId: company.id, name: 'Dock Street'});

  await assert.rejects(
    owner.post('/branches', {companyId: company.id, name: 'dock street'}),
    {status: 409},
  );
});
