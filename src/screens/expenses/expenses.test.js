import {screen} from '@testing-library/react-native';
import {
  choose,
  openScreen,
  see,
  tap,
  tapEach,
  typeInto,
} from '../../../dev/testing/app/screens';
import {startBusiness} from '../../../dev/testing/app/server';
import {until} from '../../../dev/testing/until';

let business, owner;

beforeEach(async () => {
  business = await startBusiness();
  ({owner} = business);
});

const column = async field =>
  (await owner.list('/expenses')).map(expense => expense[field]);

describe('with 500 to pay and 115 overdue', () => {
  beforeEach(async () => {
    await business.addExpense({amount: '500'});
    await business.addExpense({
      title: 'Water',
      amount: '115',
      dueDate: '2025-02-10',
    });
  });

  test('"Unpaid" on Expenses lists what is overdue', async () => {
    await openScreen(owner, 'Expenses', {
      day: '2025-02-01',
      filters: {status: 'unpaid'},
    });

    expect(await see('Water')).toBeOnTheScreen();
  });

  test('the Unpaid filter of a report counts both', async () => {
    await openScreen(owner, 'Reports');
    await choose('Report type', 'Expenses by period');
    await see('Months');
    await tap('Filters');
    await choose('Status', 'Unpaid');
    await tap('Apply');
    await until(() => screen.queryByLabelText('Remove filter: Unpaid'));

    expect(await see('$615.00')).toBeOnTheScreen();
  });
});

test('planned expenses have a total', async () => {
  await business.addExpense({amount: '70', status: 'planned'});
  await business.addExpense({amount: '7', status: 'planned'});
  await openScreen(owner, 'Expenses');

  expect(await see(/\$77.00/)).toBeOnTheScreen();
});

test('a series from the past asks whether its past payments were paid', async () => {
  const initialValues = business.expenseWith({
    dueDate: '2025-01-10',
    recurrence: 'monthly',
  });
  await openScreen(owner, 'ExpenseForm', {initialValues});
  await tap('Save');
  await see(/^2 payments were due/);
  await tap('Yes, mark as paid');
  await see('Saved');

  expect((await column('status')).slice(0, 3)).toEqual([
    'paid',
    'paid',
    'unpaid',
  ]);
});

test('the day on which an expense was paid can be set', async () => {
  const {id} = await business.addExpense({
    status: 'paid',
    paidAt: '2025-02-20',
  });
  await openScreen(owner, 'ExpenseForm', {id});
  await choose('Paid on', '12 February 2025');
  await tap('Save');
  await see('Saved');

  expect(await column('paidAt')).toEqual(['2025-02-12']);
});

test('an amount is taken as it was pasted', async () => {
  await openScreen(owner, 'ExpenseForm', {
    id: (await business.addExpense()).id,
  });
  typeInto('Amount', '$1,200');
  await tap('Save');
  await see('Saved');

  expect(await column('amount')).toEqual(['1200.00']);
});

test('a value saved for only one can be carried forward', async () => {
  const {id} = await business.addExpense({recurrence: 'quarterly'});
  await owner.patch(`/expenses/${id}`, {amount: '120'});
  await openScreen(owner, 'Expense', {id});
  await tap('Use for all future ones');
  await tap('Apply');
  await see('Saved');

  expect(await column('amount')).toEqual(Array(4).fill('120.00'));
});

test('a monthly expense has 12 instances, and paying the third leaves the rest unpaid', async () => {
  const app = await openScreen(owner, 'ExpenseForm', {});
  typeInto('Title', 'Office rent');
  typeInto('Amount', '100');
  await choose('Category', 'Rent');
  await choose('Repeats', 'Monthly');
  await tap('Save');
  await see('Saved');

  await app.show('Tabs', {screen: 'Expenses', params: {day: '2025-05-01'}});
  await tap(/^Mark paid/);

  await see('Office rent is paid.');
  expect(await column('status')).toEqual([
    'unpaid',
    'unpaid',
    'paid',
    ...Array(9).fill('unpaid'),
  ]);
});

test('marking paid can be undone', async () => {
  await openScreen(owner, 'Expense', await business.addExpense());

  await tapEach('Mark paid', 'Undo');

  await see('Saved');
  expect(await column('status')).toEqual(['unpaid']);
});

test('editing all future ones leaves the earlier ones alone', async () => {
  await business.addExpense({
    dueDate: '2025-02-10',
    recurrence: 'monthly',
    recurrenceEnd: '2025-04-30',
  });
  await openScreen(owner, 'ExpenseForm', {id: (await column('id'))[1]});

  typeInto('Amount', '1200,50');
  await tapEach('Save', 'This and all future ones');

  await see('Saved');
  expect(await column('amount')).toEqual(['100.00', '1200.50', '1200.50']);
});
