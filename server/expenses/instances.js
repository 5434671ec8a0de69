// The expenses that a series has made, and the making of more.
import {changesTo, touches} from '@foredue/domain/changes';
import {
  REPEATED_FIELDS,
  SCHEDULE_FIELDS,
  comingInstances,
  indexAfter,
} from '@foredue/domain/recurrence';
import {and, eq, gt, ne} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {updateRecord} from '../core/database/records.js';
import {expenseSeries, expenses} from './tables.js';

const SHOWN_IN_FEED = ['title', 'dueDate', 'amount', 'currency', 'status'];

export function updateExpense(context, expense, changes) {
  const movesEvent = touches(changesTo(expense, changes), SHOWN_IN_FEED);
  return updateRecord(context, expenses, expense.id, {
    ...changes,
    feedSequence: expense.feedSequence + (movesEvent ? 1 : 0),
  });
}

export const instancesOf = ({db}, seriesId, ...conditions) =>
  db
    .select()
    .from(expenses)
    .where(and(eq(expenses.seriesId, seriesId), ...conditions))
    .orderBy(expenses.seriesIndex);

const instancesAfter = (context, {seriesId, seriesIndex}, condition) =>
  instancesOf(
    context,
    seriesId,
    gt(expenses.seriesIndex, seriesIndex),
    condition,
  );

export const paidAfter = (context, expense) =>
  instancesAfter(context, expense, eq(expenses.status, 'paid'));

export const unpaidAfter = (context, expense) =>
  instancesAfter(context, expense, ne(expenses.status, 'paid'));

export const removeInstances = ({db}, instances) =>
  db.delete(expenses).where(
    isAnyOf(
      expenses.id,
      instances.map(({id}) => id),
    ),
  );

/** Makes each {seriesIndex, dueDate} whose period has no instance, and never had one deleted. */
export async function addInstances(context, series, instances) {
  if (instances.length === 0) {
    return;
  }
  const copied = pick(series, [
    ...REPEATED_FIELDS,
    ...SCHEDULE_FIELDS,
    'workspaceId',
    'status',
  ]);
  const rows = instances
    .filter(({seriesIndex}) => !series.deletedIndexes.includes(seriesIndex))
    .map(instance => ({...copied, ...instance, seriesId: series.id}));
  if (rows.length > 0) {
    await context.db.insert(expenses).values(rows).onConflictDoNothing();
  }
  await updateRecord(context, expenseSeries, series.id, {
    nextIndex: indexAfter(series, instances.at(-1).seriesIndex),
  });
}

/** The daily job's step that keeps every series filled 12 months ahead. */
export async function fillSeries(context) {
  const {db, today} = context;
  const all = await db
    .select()
    .from(expenseSeries)
    .where(
      ofWorkspace(context, expenseSeries, ne(expenseSeries.startedOn, today)),
    );
  for (const series of all) {
    await addInstances(
      context,
      series,
      comingInstances(series, today).filter(({dueDate}) => dueDate >= today),
    );
  }
}
