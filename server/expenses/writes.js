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

function withFeedSequence(before, changes) {
  const movesEvent = touches(changesTo(before, changes), SHOWN_IN_FEED);
  return {...changes, feedSequence: before.feedSequence + (movesEvent ? 1 : 0)};
}

export async function updateExpense(context, before, changes, action) {
  const after = await expenseWrites.update(
    context,
    before,
    withFeedSequence(before, changes),
    action,
  );
  await followPlans(context, [{before, after}]);
  return after;
}

/** The same for many at once. `changesOf(row)` names the same fields for each. */
export async function updateExpenses(context, rows, changesOf) {
  if (rows.length === 0) {
    return;
  }
  const valuesOf = row => withFeedSequence(row, changesOf(row));
  const pairs = rows.map(before => ({
    before,
    after: {...before, ...valuesOf(before)},
  }));
  await expenseWrites.updateEach(
    context,
    pairs,
    Object.keys(valuesOf(rows[0])),
  );
  await followPlans(context, pairs);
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
