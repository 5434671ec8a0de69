import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startBusiness, valuesOf} from '../../dev/testing/business.js';
import {shareTestServer} from '../../dev/testing/sharedServer.js';

import problems from '@foredue/domain/locales/en';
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

for (const [recurrence, dueDate, nextDue] of [
  ['monthly', '2023-06-15', '2025-01-15'],
  ['monthly', '2024-01-01', '2025-01-01'],
  ['yearly', '2024-01-05', '2025-01-05'],
]) {
  test(`a ${recurrence} series from ${dueDate} is saved with the payment that is due next`, async () => {
    const {column} = await withMonthlyRent({recurrence, dueDate});

    assert.equal((await column('dueDate')).at(-1), nextDue);
  });
}

test('past instances can be saved as paid, each on its own day', async () => {
  const {column} = await withMonthlyRent({
    dueDate: '2024-11-15',
    pastPaid: true,
  });

  assert.deepEqual((await column('paidAt')).slice(0, 3), [
    '2024-11-15',
    '2024-12-15',
    null,
  ]);
});

test('a series with more than 120 past instances is refused', async () => {
  await withMonthlyRent({dueDate: '2015-01-15'});

  await assert.rejects(withMonthlyRent({dueDate: '2014-12-15'}), {
    fields: {dueDate: problems.tooManyPast},
  });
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
