import {changesTo, touches} from '@foredue/domain/changes';
import {monthOf, periodOf} from '@foredue/domain/dates';
import {instanceIdOf, seriesIdOf} from '@foredue/domain/derivedIds';
import {
  MAX_PAST_INSTANCES,
  REPEATED_FIELDS,
  SCHEDULE_FIELDS,
  comingInstances,
  dueDateAt,
  indexAfter,
  isInRhythm,
  isPastEnd,
  paidIfPast,
  seriesFrom,
} from '@foredue/domain/recurrence';
import {partition, pick} from 'es-toolkit';
import {QUIETLY} from '../core/database/changeLog.js';
import {isOneOf} from '../core/database/queries.js';
import {
  findRecordOrThrow,
  insertRecord,
  updateRecord,
} from '../core/database/records.js';
import {invalid} from '../core/http/refusals.js';
import {addInstances, instancesOf, unpaidAfter} from './instances.js';
import {expenseSeries, expenses} from './tables.js';
import {expenseWrites, updateExpense, updateExpenses} from './writes.js';

export const seriesOf = (context, expense) =>
  findRecordOrThrow(context, expenseSeries, expense.seriesId);

/** Paying one instance says nothing of the others. */
const repeatedStatus = ({status}) =>
  status && status !== 'paid' ? {status} : {};

/** Fills a series when a person saves it, which is the only way to past instances. */
async function fillOnSave(context, series, fromDay, {pastPaid}) {
  const {today} = context;
  const instances = comingInstances(series, fromDay, today);
  // The expense that is being saved is one of the past ones too.
  if (
    instances.filter(({dueDate}) => dueDate < today).length + 1 >
    MAX_PAST_INSTANCES
  ) {
    throw invalid({dueDate: 'tooManyPast'});
  }
  await addInstances(
    context,
    series,
    instances.map(each => ({
      ...each,
      id: instanceIdOf(series.id, each.seriesIndex),
      ...(pastPaid && paidIfPast(context, each)),
    })),
  );
}

/** Makes an expense the first of a new series, and gives it back as such. */
export async function startSeries(context, expense, {pastPaid}) {
  const series = await insertRecord(context, expenseSeries, {
    // One that was in a series before may have given that its id.
    id: expense.seriesIndex === null ? seriesIdOf(expense) : undefined,
    ...pick(expense, REPEATED_FIELDS),
    ...repeatedStatus(expense),
    ...seriesFrom(expense),
    startedOn: context.today,
  });
  await fillOnSave(context, series, expense.dueDate, {pastPaid});
  return updateExpense(context, expense, {
    seriesId: series.id,
    seriesIndex: 0,
    ...(pastPaid && expense.status !== 'paid' && paidIfPast(context, expense)),
  });
}

/** Each instance shows the end of its series, and the rhythm that it was made in. */
async function showSchedule(context, series) {
  for (const instance of await instancesOf(context, series.id)) {
    const isFollowed = !isPastEnd(
      series,
      dueDateAt(series, indexAfter(series, instance.seriesIndex)),
    );
    const isResumed = instance.recurrence === 'none' && isFollowed;
    const showsOldEnd =
      instance.recurrence !== 'none' &&
      instance.recurrenceEnd !== series.recurrenceEnd &&
      !isPastEnd(series, instance.dueDate);
    if (isResumed || showsOldEnd) {
      await updateExpense(
        context,
        instance,
        pick(series, isResumed ? SCHEDULE_FIELDS : ['recurrenceEnd']),
        QUIETLY,
      );
    }
  }
}

export async function saveSeries(context, series, changes) {
  const saved = await updateRecord(context, expenseSeries, series.id, changes);
  await showSchedule(context, saved);
  return saved;
}

/** An end on the last day of a period's month, unless the series ends sooner. */
function endingWith(series, seriesIndex) {
  const {to} = periodOf(dueDateAt(series, seriesIndex), 'month');
  return {recurrenceEnd: isPastEnd(series, to) ? series.recurrenceEnd : to};
}

/** Gives the instances that go, having made sure that no change brings them back. */
export async function cutFromSeries(context, expense, scope) {
  const series = await seriesOf(context, expense);
  const stays = scope === 'future' && expense.status === 'paid';
  const going = [
    ...(stays ? [] : [expense]),
    ...(scope === 'future' ? await unpaidAfter(context, expense) : []),
  ];
  await saveSeries(context, series, {
    deletedIndexes: [
      ...series.deletedIndexes,
      ...going.map(({seriesIndex}) => seriesIndex),
    ],
    ...(scope === 'future' &&
      endingWith(series, expense.seriesIndex - (stays ? 0 : 1))),
  });
  return going;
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

/** The series with the dates that an edit of this instance gives it. */
function rescheduled(series, expense, changes) {
  const {seriesIndex, recurrenceEnd, dueDate} = {...expense, ...changes};
  const resumesInAnotherMonth =
    expense.recurrence === 'none' &&
    monthOf(dueDate) !== monthOf(dueDateAt(series, seriesIndex));
  const moved = {
    ...series,
    ...((changes.dueDate || resumesInAnotherMonth) && {
      anchorDate: dueDate,
      anchorIndex: seriesIndex,
    }),
  };
  if (changes.recurrence === 'none') {
    return {...moved, ...endingWith(moved, seriesIndex)};
  }
  if (changes.recurrence) {
    return {
      ...moved,
      recurrence: changes.recurrence,
      recurrenceEnd,
      nextIndex: indexAfter(changes, seriesIndex),
    };
  }
  return {...moved, ...pick(changes, ['recurrenceEnd'])};
}

/** Carries an edit on to the unpaid instances after it, made or still to come. */
export async function changeLaterInstances(context, expense, edit) {
  const changes = changesTo(expense, edit);
  const carried = carriedBy(edit, expense);
  const stored = await seriesOf(context, expense);
  const series = {...rescheduled(stored, expense, changes), ...carried};
  const hasNewRhythm =
    Boolean(changes.recurrence) && changes.recurrence !== 'none';

  const scheduledFor = each => dueDateAt(series, each.seriesIndex);
  const dueDateOf = each =>
    changes.dueDate ? scheduledFor(each) : each.dueDate;
  const isWithinEnd = each =>
    changes.recurrence !== 'none' &&
    [scheduledFor(each), dueDateOf(each)].some(day => !isPastEnd(series, day));
  const keepsRhythm = each =>
    !hasNewRhythm || isInRhythm(series, each.seriesIndex, expense.seriesIndex);
  const [staying, going] = partition(
    await unpaidAfter(context, expense),
    each => isWithinEnd(each) && keepsRhythm(each),
  );
  await expenseWrites.remove(context, isOneOf(expenses, going));
  await updateExpenses(context, staying, instance => ({
    ...carried,
    dueDate: dueDateOf(instance),
    ...(hasNewRhythm && {recurrence: series.recurrence}),
  }));

  if (going.length > 0 && !hasNewRhythm) {
    // If its end is moved out again, the series carries on from here.
    Object.assign(
      series,
      {nextIndex: going[0].seriesIndex},
      going[0].recurrence !== 'none' && {recurrence: going[0].recurrence},
    );
  }
  // An edit never fills the periods before its own instance.
  if (series.nextIndex <= expense.seriesIndex) {
    series.nextIndex = indexAfter(series, expense.seriesIndex);
  }
  const saved = await saveSeries(context, stored, series);
  if (touches(changes, ['dueDate', ...SCHEDULE_FIELDS])) {
    await fillOnSave(context, saved, context.today, edit);
  }
}
