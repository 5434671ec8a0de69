import assert from 'node:assert/strict';
import {test} from 'node:test';
import problems from '@foredue/domain/locales/en';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {changeSettings} from '../../dev/testing/reminders.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer();

const renewalIn = categories => categories.find(({name}) => name === 'Renewal');

test('a new category is listed last among those of its kind', async () => {
  const {owner} = await startBusiness(server);

  const fuel = await owner.post('/categories', {name: 'Fuel', kind: 'expense'});
  await owner.post('/categories', {name: 'Visa', kind: 'document'});

  assert.deepEqual(
    (await owner.list('/categories', {kind: 'expense', limit: 3})).at(-1),
    fuel,
  );
});

test('two categories of a kind cannot share a name', async () => {
  const {owner} = await startBusiness(server);

  await assert.rejects(
    owner.post('/categories', {name: ' RENT ', kind: 'expense'}),
    {fields: {name: problems.nameTaken}},
  );
});

test('a category in use is kept, with word of what uses it', async () => {
  const {owner, addDocument} = await startBusiness(server);
  const {id, categoryId} = await addDocument();
  await owner.patch(`/documents/${id}`, {notRenewing: true});

  await assert.rejects(owner.delete(`/categories/${categoryId}`), {
    code: 'in_use',
    message: /Licence is used by 1 document\./,
  });
});

test('a category that only next year’s instance needs is kept too', async () => {
  const {owner, categories, addExpense} = await startBusiness(server);
  const {id, categoryId} = await addExpense({recurrence: 'yearly'});
  await owner.patch(`/expenses/${id}`, {categoryId: categories.at(-1).id});

  await assert.rejects(owner.delete(`/categories/${categoryId}`), {
    message: /Rent is used by 1 recurring expense\./,
  });
});

test('a category can be deleted once its expenses are', async () => {
  const {owner, addExpense} = await startBusiness(server);
  const {id, categoryId} = await addExpense({recurrence: 'yearly'});
  await owner.delete(`/expenses/${id}`);

  await owner.delete(`/categories/${categoryId}`);

  await assert.rejects(owner.get(`/categories/${categoryId}`), {status: 404});
});

test('the Renewal category cannot be deleted', async () => {
  const {owner, categories} = await startBusiness(server);

  await assert.rejects(
    owner.delete(`/categories/${renewalIn(categories).id}`),
    {code: 'built_in'},
  );
});

test('the Renewal category gets renewals’ costs under any name', async () => {
  const {owner, categories, addDocument} = await startBusiness(server);
  const renewal = renewalIn(categories);
  await owner.patch(`/categories/${renewal.id}`, {name: 'Official fees'});
  const {id} = await addDocument({renewalCost: '5'});

  await owner.post(`/documents/${id}/renew`, {expiryDate: '2030-01-01'});

  assert.deepEqual(valuesOf(await owner.get('/expenses'), 'categoryId'), [
    renewal.id,
  ]);
});

test('a default category reads in each person’s language until it is renamed', async () => {
  const {
    owner,
    categories: [licence, permit],
  } = await startBusiness(server);
  await owner.patch(`/categories/${permit.id}`, {name: 'City permit'});
  await changeSettings(owner, {language: 'es'});

  assert.equal((await owner.get(`/categories/${licence.id}`)).name, 'Licencia');
  assert.equal(
    (await owner.get(`/categories/${permit.id}`)).name,
    'City permit',
  );
});
