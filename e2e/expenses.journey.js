import {expect, test} from './support/fixtures.js';

test.use({serverOptions: {now: '2025-01-01T09:00:00Z'}});

const valuesOf = (business, field) => async () =>
  (await business.owner.list('/expenses')).map(expense => expense[field]);

test('a monthly expense has 12 instances, and paying March leaves the rest unpaid', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone(business.owner);
  await phone.openTab('Expenses');
  await phone.tap('Add expense');
  await phone.type('Title', 'Office rent');
  await phone.type('Amount', '100');
  await phone.choose('Category', 'Rent');
  await phone.choose('Repeats', 'Monthly');
  await phone.tap('Save');
  await phone.heading('Expense').waitFor();
  await phone.tap('Back');
  await phone.openMonth('2025-03-01');
  await phone.button(/^Office rent.*1 Mar 2025/).waitFor();
  await phone.tap('Mark paid');

  await expect
    .poll(valuesOf(business, 'status'))
    .toEqual(['unpaid', 'unpaid', 'paid', ...Array(9).fill('unpaid')]);
});

test('marking paid can be undone', async ({business, openPhone}) => {
  await business.addExpense({dueDate: '2025-01-10'});
  const phone = await openPhone(business.owner);
  await phone.openTab('Expenses');
  await phone.choose('Mark paid', 'Undo');

  await phone.text('Saved').waitFor();
  await expect.poll(valuesOf(business, 'status')).toEqual(['unpaid']);
});

test('editing all future ones leaves the earlier ones alone', async ({
  business,
  openPhone,
}) => {
  await business.addExpense({
    dueDate: '2024-12-10',
    recurrence: 'monthly',
    recurrenceEnd: '2025-02-28',
  });
  const phone = await openPhone(business.owner);
  await phone.openTab('Expenses');
  await phone.choose('Office rent', 'Edit');
  await phone.type('Amount', '1200,50');
  await phone.choose('Save', 'This and all future ones');

  await expect
    .poll(valuesOf(business, 'amount'))
    .toEqual(['100.00', '1200.50', '1200.50']);
});
