import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mapValues} from 'es-toolkit';
import {fieldsOf} from '../../../dev/sampleDocuments/fieldsOf.js';

const expenseOf = async sketch =>
  mapValues(
    await fieldsOf(sketch, {purpose: 'expense'}),
    field => field?.value,
  );

test('a receipt gives an expense its merchant, total, currency and day', async () => {
  assert.deepEqual(
    await expenseOf(
      '## Alder Hardware\n14/05/2025 12:41\nPadlock | 12.40\nTotal | £18.75',
    ),
    {
      title: 'Alder Hardware',
      amount: '18.75',
      currency: 'GBP',
      dueDate: '2025-05-14',
    },
  );
});

test("a bill's due date outranks its own date", async () => {
  const {dueDate} = await expenseOf(
    'Invoice date: 14 May 2025\nDue date: 13 June 2025',
  );
  assert.equal(dueDate, '2025-06-13');
});

test("a Spanish bill's vencimiento is its due date", async () => {
  const {dueDate} = await expenseOf(
    'Fecha: 14/05/2025\nVencimiento: 13/06/2025',
  );
  assert.equal(dueDate, '2025-06-13');
});
