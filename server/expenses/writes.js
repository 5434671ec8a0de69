import {changesTo, touches} from '@foredue/domain/changes';
import {expenseFields} from '@foredue/domain/schemas/expenses';
import {pick} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {QUIETLY, loggedWrites} from '../core/database/changeLog.js';
import {followPlans, scheduleReminders} from '../reminders/writes.js';
import {expenseSeries, expenses} from './tables.js';

export const expenseWrites = loggedWrites({
  kind: 'expense',
  table: expenses,
  personalFields: row => pick(row, Object.keys(expenseFields.shape)),
});

const SHOWN_IN_FEED = ['title', 'dueDate', 'amount', 'currency', 'status'];

export async function insertExpense(context, values) {
  const expense = await expenseWrites.insert(context, {
    ...values,
    enteredOn: context.today,
  });
  await scheduleReminders(context, [expense]);
  return expense;
}

export async function insertInstances(context, rows) {
  const entered = rows.map(row => ({...row, enteredOn: context.today}));
  await scheduleReminders(
    context,
    await expenseWrites.insertAll(context, entered),
  );
}

export async function updateExpense(context, before, changes, action) {
  const movesEvent = touches(changesTo(before, changes), SHOWN_IN_FEED);
  const feedSequence = before.feedSequence + (movesEvent ? 1 : 0);
  const after = await expenseWrites.update(
    context,
    before,
    {...changes, feedSequence},
    action,
  );
  await followPlans(context, [{before, after}]);
  return after;
}

/**
 * Points the expenses and series that `isLinked(table)` picks at another version
 * of their document, or at none. Gives each one's {id, documentId} from before.
 */
export async function relinkExpenses(context, isLinked, documentId) {
  const ofSeries = ofWorkspace(context, expenseSeries, isLinked(expenseSeries));
  const series = await context.db.select().from(expenseSeries).where(ofSeries);
  await context.db.update(expenseSeries).set({documentId}).where(ofSeries);
  const instances = await expenseWrites.updateWhere(
    context,
    isLinked(expenses),
    {documentId},
    QUIETLY,
  );
  return [...series, ...instances].map(row => pick(row, ['id', 'documentId']));
}
