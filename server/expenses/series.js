import {changesTo, pick, touches} from '@foredue/domain/changes';
import {addDays, monthOf} from '@foredue/domain/dates';
import {
  comingInstances,
  dueDateAt,
  nextIndexWithinEnd,
} from '@foredue/domain/recurrence';
import {and, eq, gt, lt, ne} from 'drizzle-orm';
import {insertAll} from '../database/queries.js';
import {ours} from '../members/access.js';
import {
  deleteRecord,
  insertRecord,
  updateRecord,
} from '../workspaces/records.js';
import {REPEATED_FIELDS, expenseSeries, expenses} from './tables.js';

const isNotPaid = ne(expenses.status, 'paid');

const comesAfter = expense =>
  and(
    eq(expenses.seriesId, expense.seriesId),
    gt(expenses.seriesIndex, expense.seriesIndex),
  );

/** Paying one instance says nothing of the others. */
const repeatedStatus = status => (status === 'paid' ? undefined : status);

export function updateExpense(context, expense, changes) {
  const movesEvent = touches(changesTo(expense, changes), [
    'title',
    'dueDate',
    'amount',
    'currency',
    'status',
  ]);
  return updateRecord(context, expenses, expense.id, {
    ...changes,
    feedSequence: expense.feedSequence + (movesEvent ? 1 : 0),
  });
}

async function addInstances(context, series, fromDay, paidAhead = []) {
  const instances = comingInstances(series, fromDay);
  if (instances.length === 0) {
    return;
  }
  const repeated = pick(series, [...REPEATED_FIELDS, 'workspaceId', 'status']);
  const paidMonths = paidAhead.map(({dueDate}) => monthOf(dueDate));
  const rows = instances
    .filter(({dueDate}) => !paidMonths.includes(monthOf(dueDate)))
    .map(instance => ({...repeated, ...instance, seriesId: series.id}));
  await insertAll(context.db, expenses, rows);
  // The count only ever moves on, so a deleted instance does not come back.
  await updateRecord(context, expenseSeries, series.id, {
    nextIndex: series.nextIndex + instances.length,
  });
}

/** Makes an expense the first of a new series, and gives it back as such. */
export async function startSeries(context, expense, paidAhead) {
  const series = await insertRecord(context, expenseSeries, {
    ...pick(expense, REPEATED_FIELDS),
    status: repeatedStatus(expense.status),
    anchorDate: expense.dueDate,
    anchorIndex: 0,
    nextIndex: 1,
    startedOn: context.today,
  });
  await addInstances(context, series, expense.dueDate, paidAhead);
  return updateExpense(context, expense, {seriesId: series.id, seriesIndex: 0});
}

/** The daily job's step that keeps every series filled 12 months ahead. */
export async function fillSeries(context) {
  const {db, today} = context;
  const startedEarlier = lt(expenseSeries.startedOn, today);
  const all = await db
    .select()
    .from(expenseSeries)
    .where(ours(context, expenseSeries, startedEarlier));
  for (const series of all) {
    await addInstances(context, series, today);
  }
}

export const unpaidAfter = ({db}, expense) =>
  db
    .select()
    .from(expenses)
    .where(and(comesAfter(expense), isNotPaid));

/** Ends the series short of this expense. Gives the later ones that were paid. */
export async function endSeriesAt(context, expense) {
  const {db} = context;
  await db.delete(expenses).where(and(comesAfter(expense), isNotPaid));
  await deleteRecord(context, expenseSeries, expense.seriesId);
  await db
    .update(expenses)
    .set({recurrenceEnd: addDays(expense.dueDate, -1)})
    .where(
      and(
        eq(expenses.seriesId, expense.seriesId),
        lt(expenses.dueDate, expense.dueDate),
      ),
    );
  return db.select().from(expenses).where(comesAfter(expense));
}

/** Carries a change on to the unpaid instances after it, made or still to come. */
export async function changeLaterInstances(context, expense, changes) {
  const repeated = pick({...changes, status: repeatedStatus(changes.status)}, [
    ...REPEATED_FIELDS,
    'status',
  ]);
  if (touches(changes, ['companyId', 'branchId'])) {
    Object.assign(repeated, pick(expense, ['companyId', 'branchId']));
  }
  const anchor = changes.dueDate && {
    recurrence: expense.recurrence,
    anchorDate: changes.dueDate,
    anchorIndex: expense.seriesIndex,
  };

  for (const later of await unpaidAfter(context, expense)) {
    const dueDate = anchor
      ? dueDateAt(anchor, later.seriesIndex)
      : later.dueDate;
    if (expense.recurrenceEnd && dueDate > expense.recurrenceEnd) {
      await deleteRecord(context, expenses, later.id);
    } else {
      await updateExpense(context, later, {...repeated, dueDate});
    }
  }
  await context.db
    .update(expenses)
    .set({recurrenceEnd: expense.recurrenceEnd})
    .where(eq(expenses.seriesId, expense.seriesId));

  const update = values =>
    updateRecord(context, expenseSeries, expense.seriesId, values);
  const series = await update({...repeated, ...anchor});
  if (series && touches(changes, ['recurrenceEnd', 'dueDate'])) {
    const resumed = await update({nextIndex: nextIndexWithinEnd(series)});
    await addInstances(context, resumed, context.today);
  }
}
