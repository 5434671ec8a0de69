// What an edit will do to the rest of an expense's series. The server has the
// last word: only it knows which months were once deleted.
import {touches} from '@foredue/domain/changes';
import {instanceIdOf, seriesIdOf} from '@foredue/domain/derivedIds';
import {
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

export const unpaidAfter = ({seriesId, seriesIndex}, expenses) =>
  seriesId
    ? expenses.filter(
        other =>
          other.seriesId === seriesId &&
          other.seriesIndex > seriesIndex &&
          other.status !== 'paid',
      )
    : [];

/** The series as it runs on from this instance. */
const seriesAfter = expense => ({
  ...seriesFrom(expense),
  anchorIndex: expense.seriesIndex,
  nextIndex: indexAfter(expense, expense.seriesIndex),
});

const newInstances = (expense, fromDay, {body}, view) =>
  comingInstances(seriesAfter(expense), fromDay, view.today).map(instance => ({
    ...expense,
    ...instance,
    id: instanceIdOf(expense.seriesId, instance.seriesIndex),
    status: expense.status === 'planned' ? 'planned' : 'unpaid',
    paidAt: null,
    receiptKey: null,
    ...(body.pastPaid && paidIfPast(view, instance)),
  }));

/** The expense, and the instances that follow if it starts a series. */
export function withItsSeries(expense, edit, view) {
  if (expense.recurrence === 'none' || expense.seriesId) {
    return [expense];
  }
  const first = {...expense, seriesId: seriesIdOf(expense), seriesIndex: 0};
  const payment =
    edit.body.pastPaid && first.status !== 'paid' && paidIfPast(view, first);
  return [
    {...first, ...payment},
    ...newInstances(first, first.dueDate, edit, view),
  ];
}

/** {seen, gone} for the instances after one that was changed for "all future ones". */
export function laterEffectOf(expense, edit, view) {
  const {body} = edit;
  const instances = view.instancesOf(expense);
  const later = unpaidAfter(expense, instances);
  if (body.recurrence === 'none') {
    return {seen: [], gone: later};
  }
  const series = seriesAfter(expense);
  const [staying, gone] = partition(
    later.map(each => ({
      ...each,
      ...pick(body, [...REPEATED_FIELDS, ...SCHEDULE_FIELDS]),
      ...(body.status && body.status !== 'paid' && {status: body.status}),
      ...(body.dueDate && {dueDate: dueDateAt(series, each.seriesIndex)}),
    })),
    each =>
      !isPastEnd(series, each.dueDate) &&
      (!body.recurrence ||
        isInRhythm(series, each.seriesIndex, expense.seriesIndex)),
  );

  const indexes = instances.map(({seriesIndex}) => seriesIndex);
  const isNew = ({seriesIndex}) =>
    body.recurrence
      ? !indexes.includes(seriesIndex)
      : seriesIndex > Math.max(...indexes);
  const reschedules =
    expense.recurrence !== 'none' && touches(body, SCHEDULE_FIELDS);
  return {
    seen: [
      ...staying,
      ...(reschedules
        ? newInstances(expense, view.today, edit, view).filter(isNew)
        : []),
    ],
    gone,
  };
}
