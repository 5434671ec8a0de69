import {changesTo, pick, touches} from '@foredue/domain/changes';
import {LAST_DAY, addDays, periodOf} from '@foredue/domain/dates';
import {
  comingInstances,
  dueDateAt,
  indexAfter,
  isInRhythm,
  isPastEnd,
  nextIndexWithinEnd,
} from '@foredue/domain/recurrence';
import {and, eq, exists, gt, isNull, lt, lte, ne, or} from 'drizzle-orm';
import {insertAll} from '../database/queries.js';
import {ours} from '../members/access.js';
import {findRecord, insertRecord, updateRecord} from '../workspaces/records.js';
import {
  REPEATED_FIELDS,
  SCHEDULE_FIELDS,
  expenseSeries,
  expenses,
} from './tables.js';

const COPIED_FIELDS = [...REPEATED_FIELDS, ...SCHEDULE_FIELDS];

const isAfter = expense =>
  and(
    eq(expenses.seriesId, expense.seriesId),
    gt(expenses.seriesIndex, expense.seriesIndex),
  );

const isUnpaidAfter = expense =>
  and(isAfter(expense), ne(expenses.status, 'paid'));

export const countPaidAfter = ({db}, expense) =>
  db.$count(expenses, and(isAfter(expense), eq(expenses.status, 'paid')));

export const unpaidAfter = ({db}, expense) =>
  db.select().from(expenses).where(isUnpaidAfter(expense));

export const seriesOf = (context, expense) =>
  findRecord(context, expenseSeries, expense.seriesId);

/** The series that have not ended, and have an instance to be edited through. */
export const isRunning = ({db, today}) =>
  and(
    or(
      isNull(expenseSeries.recurrenceEnd),
      gt(expenseSeries.recurrenceEnd, today),
    ),
    exists(
      db
        .select({id: expenses.id})
        .from(expenses)
        .where(eq(expenses.seriesId, expenseSeries.id)),
    ),
  );

/** Paying one instance says nothing of the others. */
const repeatedStatus = ({status}) =>
  status && status !== 'paid' ? {status} : {};

const SHOWN_IN_FEED = ['title', 'dueDate', 'amount', 'currency', 'status'];

function withFeedSequence(expense, changes) {
  const movesEvent = touches(changesTo(expense, changes), SHOWN_IN_FEED);
  return {
    ...changes,
    feedSequence: expense.feedSequence + (movesEvent ? 1 : 0),
  };
}

export const updateExpense = (context, expense, changes) =>
  updateRecord(
    context,
    expenses,
    expense.id,
    withFeedSequence(expense, changes),
  );

async function addInstances(context, series, fromDay) {
  const instances = comingInstances(series, fromDay).filter(
    ({seriesIndex}) => !series.deletedIndexes.includes(seriesIndex),
  );
  if (instances.length === 0) {
    return;
  }
  const copied = pick(series, [...COPIED_FIELDS, 'workspaceId', 'status']);
  await context.db
    .insert(expenses)
    .values(instances.map(each => ({...copied, ...each, seriesId: series.id})))
    // A month that was paid ahead keeps the instance that it has.
    .onConflictDoNothing();

  await updateRecord(context, expenseSeries, series.id, {
    nextIndex: indexAfter(series, instances.at(-1).seriesIndex),
  });
}

/** Makes an expense the first of a new series, and gives it back as such. */
export async function startSeries(context, expense) {
  const series = await insertRecord(context, expenseSeries, {
    ...pick(expense, COPIED_FIELDS),
    ...repeatedStatus(expense),
    anchorDate: expense.dueDate,
    anchorIndex: 0,
    nextIndex: indexAfter(expense, 0),
    startedOn: context.today,
  });
  await addInstances(context, series, expense.dueDate);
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

/** Stores a changed series, and shows its schedule on its instances. */
async function saveSeries(context, series) {
  const isUpToEnd = lte(expenses.dueDate, series.recurrenceEnd ?? LAST_DAY);
  await context.db
    .update(expenses)
    .set(pick(series, SCHEDULE_FIELDS))
    .where(and(eq(expenses.seriesId, series.id), isUpToEnd));
  return updateRecord(context, expenseSeries, series.id, {
    ...series,
    nextIndex: nextIndexWithinEnd(series),
  });
}

/** Remembers a deleted instance, so that no change to the series brings it back. */
export async function leaveGapAt(context, expense) {
  const {id, deletedIndexes} = await seriesOf(context, expense);
  await updateRecord(context, expenseSeries, id, {
    deletedIndexes: [...deletedIndexes, expense.seriesIndex],
  });
}

/** Ends the series with the month before this expense's. What is paid stays. */
export async function endSeriesAt(context, expense) {
  await context.db.delete(expenses).where(isUnpaidAfter(expense));
  const series = await seriesOf(context, expense);
  const month = periodOf(dueDateAt(series, expense.seriesIndex), 'month');
  if (!isPastEnd(series, month.from)) {
    await saveSeries(context, {
      ...series,
      recurrenceEnd: addDays(month.from, -1),
    });
  }
}

/** What an edit of one instance says of those after it. */
function carriedBy(edit, expense) {
  // A branch belongs to one company, so the two move together.
  const place = ['companyId', 'branchId'];
  return {
    ...(touches(edit, place) && pick(expense, place)),
    ...pick(edit, REPEATED_FIELDS),
    ...repeatedStatus(changesTo(expense, edit)),
  };
}

/** Carries an edit on to the unpaid instances after it, made or still to come. */
export async function changeLaterInstances(context, expense, edit) {
  const changes = changesTo(expense, edit);
  const carried = carriedBy(edit, expense);
  const series = {
    ...(await seriesOf(context, expense)),
    ...carried,
    ...pick(changes, SCHEDULE_FIELDS),
  };
  if (changes.dueDate) {
    series.anchorDate = changes.dueDate;
    series.anchorIndex = expense.seriesIndex;
  }
  if (changes.recurrence) {
    series.nextIndex = indexAfter(series, expense.seriesIndex);
  }

  // They are taken out together, and those that stay are put back changed.
  const later = await context.db
    .delete(expenses)
    .where(isUnpaidAfter(expense))
    .returning();
  const scheduledFor = each => dueDateAt(series, each.seriesIndex);
  const dueDateOf = each =>
    changes.dueDate ? scheduledFor(each) : each.dueDate;
  const isWithinEnd = each =>
    [scheduledFor(each), dueDateOf(each)].some(day => !isPastEnd(series, day));
  const keepsRhythm = each =>
    !changes.recurrence ||
    isInRhythm(series, each.seriesIndex, expense.seriesIndex);
  const staying = later
    .filter(each => isWithinEnd(each) && keepsRhythm(each))
    .map(each => ({
      ...each,
      ...withFeedSequence(each, {...carried, dueDate: dueDateOf(each)}),
    }));
  await insertAll(context.db, expenses, staying);

  const saved = await saveSeries(context, series);
  if (touches(changes, ['dueDate', ...SCHEDULE_FIELDS])) {
    await addInstances(context, saved, context.today);
  }
}
