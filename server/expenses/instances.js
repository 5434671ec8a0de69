// The expenses that a series has made, and the making of more.
import {
  REPEATED_FIELDS,
  SCHEDULE_FIELDS,
  comingInstances,
  indexAfter,
  isInRhythm,
} from '@foredue/domain/recurrence';
import {and, eq, gt, inArray, isNotNull, ne} from 'drizzle-orm';
import {pick, range, uniqBy} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {QUIETLY, selectDoneAfter} from '../core/database/changeLog.js';
import {isOneOf} from '../core/database/queries.js';
import {findRecordOrThrow, updateRecord} from '../core/database/records.js';
import {expenseSeries, expenses} from './tables.js';
import {expenseWrites, insertInstances} from './writes.js';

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
  await insertInstances(context, rows);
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

/** Takes back what a fast clock added, so that the periods which it skipped are made. */
export async function rewindSeries(context, future) {
  const isEarly = and(
    inArray(
      expenses.id,
      selectDoneAfter(context, future, {kind: 'expense', action: 'created'}),
    ),
    isNotNull(expenses.seriesId),
    ne(expenses.status, 'paid'),
  );
  const early = await context.db.select().from(expenses).where(isEarly);
  await expenseWrites.remove(context, isOneOf(expenses, early), {
    action: QUIETLY,
  });
  for (const {seriesId} of uniqBy(early, each => each.seriesId)) {
    const series = await findRecordOrThrow(context, expenseSeries, seriesId);
    const lastIndex =
      (await instancesOf(context, seriesId)).at(-1)?.seriesIndex ??
      series.anchorIndex;
    const nextIndex = range(lastIndex + 1, series.nextIndex + 1).find(each =>
      isInRhythm(series, each, series.nextIndex),
    );
    await updateRecord(context, expenseSeries, seriesId, {nextIndex});
  }
}
