import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

const server = await shareTestServer({now: '2025-01-01T09:00:00Z'});

async function withMonthlyRent(fields) {
  const {owner, addExpense} = await startBusiness(server);
  await addExpense({dueDate: '2025-01-01', recurrence: 'monthly', ...fields});
  const column = async field => valuesOf(await owner.get('/expenses'), field);
  return {owner, column, ids: await column('id')};
}

test('a monthly expense of 100 from January makes 12 in one series', async () => {
  const {column} = await withMonthlyRent();

  assert.deepEqual(await column('amount'), Array(12).fill('100.00'));
  assert.equal(new Set(await column('seriesId')).size, 1);
});

test('marking March paid leaves the other months unpaid', async () => {
  const {owner, column, ids} = await withMonthlyRent();

  await owner.patch(`/expenses/${ids[2]}`, {status: 'paid'});

  assert.deepEqual(
    await column('status'),
    Array(12).fill('unpaid').with(2, 'paid'),
  );
});

test('a series that starts paid is paid only for its first month', async () => {
  const {column} = await withMonthlyRent({status: 'paid'});

  assert.deepEqual(await column('status'), [
    'paid',
    ...Array(11).fill('unpaid'),
  ]);
});

test('the daily job keeps a series filled 12 months ahead', async () => {
  const {column} = await withMonthlyRent({dueDate: '2025-01-31'});

  await server.sweepAt('2025-04-01T06:00:00Z');

  assert.deepEqual((await column('dueDate')).slice(12), [
    '2026-01-31',
    '2026-02-28',
    '2026-03-31',
  ]);
});

test('a series that began long ago catches up the next day', async () => {
  const {column} = await withMonthlyRent({dueDate: '2023-06-15'});
  assert.equal((await column('dueDate')).at(-1), '2024-05-15');

  await server.sweepAt('2025-01-02T06:00:00Z');

  assert.equal((await column('dueDate')).at(-1), '2025-12-15');
});

test('the daily job never brings back a deleted instance', async () => {
  const {owner, column, ids} = await withMonthlyRent();

  await owner.delete(`/expenses/${ids[11]}`);
  await server.sweepAt('2025-01-02T06:00:00Z');

  assert.deepEqual((await column('dueDate')).slice(-2), [
    '2025-11-01',
    '2026-01-01',
  ]);
});

test('deleting all future ones ends the series for good', async () => {
  const {owner, column, ids} = await withMonthlyRent();

  await owner.delete(`/expenses/${ids[2]}?scope=future`);
  await server.sweepAt('2025-06-01T06:00:00Z');

  assert.deepEqual(await column('dueDate'), ['2025-01-01', '2025-02-01']);
});

test('instances made later follow an edit to all future ones', async () => {
  const {owner, column, ids} = await withMonthlyRent();

  await owner.patch(`/expenses/${ids[11]}?scope=future`, {amount: '120'});
  await server.sweepAt('2025-01-02T06:00:00Z');

  assert.deepEqual((await column('amount')).slice(10), [
    '100.00',
    '120.00',
    '120.00',
  ]);
});

test('instances made later do not follow an edit to one alone', async () => {
  const {owner, column, ids} = await withMonthlyRent();

  await owner.patch(`/expenses/${ids[11]}`, {amount: '120'});
  await server.sweepAt('2025-01-02T06:00:00Z');

  assert.deepEqual((await column('amount')).slice(10), [
    '100.00',
    '120.00',
    '100.00',
  ]);
});
