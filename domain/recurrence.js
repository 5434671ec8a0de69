import {LAST_DAY, addDays, addMonths} from './dates.js';
import {FILING_FIELDS} from './filing.js';

const MONTHS_APART = {monthly: 1, quarterly: 3, yearly: 12};

export const RECURRENCES = ['none', ...Object.keys(MONTHS_APART)];

export const MAX_PAST_INSTANCES = 120;

/** What each new instance copies from its series. */
export const REPEATED_FIELDS = [
  ...FILING_FIELDS,
  'documentId',
  'title',
  'amount',
  'currency',
  'paidAutomatically',
  'notes',
];

/** These belong to a series as a whole. */
export const SCHEDULE_FIELDS = ['recurrence', 'recurrenceEnd'];

// A series is {recurrence, recurrenceEnd, anchorDate, anchorIndex, nextIndex}.
// An instance's index is the months since the first, whatever the rhythm. The
// one at anchorIndex falls on anchorDate, and every date counts from there, so
// the 31st survives February.

export const dueDateAt = ({anchorDate, anchorIndex}, index) =>
  addMonths(anchorDate, index - anchorIndex);

export const indexAfter = ({recurrence}, index) =>
  index + MONTHS_APART[recurrence];

export const isPastEnd = (series, day) =>
  day > (series.recurrenceEnd ?? LAST_DAY);

/** The instances not yet made that fall before the horizon. */
export function instancesBefore(series, horizon) {
  const instances = [];
  for (let index = series.nextIndex; ; index = indexAfter(series, index)) {
    const dueDate = dueDateAt(series, index);
    if (dueDate >= horizon || isPastEnd(series, dueDate)) {
      return instances;
    }
    instances.push({seriesIndex: index, dueDate});
  }
}

/** Those within 12 months of a day, and at least up to the next one due from today. */
export function comingInstances(series, fromDay, today = fromDay) {
  const hasNextDue =
    dueDateAt(series, series.nextIndex - MONTHS_APART[series.recurrence]) >=
    today;
  const nextDue = instancesBefore(series, addMonths(today, 13)).find(
    ({dueDate}) => dueDate >= today,
  );
  const horizon = addMonths(fromDay, 12);
  const reachesFurther = !hasNextDue && nextDue?.dueDate >= horizon;
  return instancesBefore(
    series,
    reachesFurther ? addDays(nextDue.dueDate, 1) : horizon,
  );
}

/** The series that begins with this expense. */
export const seriesFrom = ({recurrence, recurrenceEnd, dueDate}) => ({
  recurrence,
  recurrenceEnd,
  anchorDate: dueDate,
  anchorIndex: 0,
  nextIndex: MONTHS_APART[recurrence],
});

export const isInRhythm = ({recurrence}, index, otherIndex) =>
  (index - otherIndex) % MONTHS_APART[recurrence] === 0;

/** Whether counting from another anchor would put the last instance past the end. */
export function dropsLastInstance(series, anchor) {
  if (!series.recurrenceEnd) {
    return false;
  }
  const step = MONTHS_APART[series.recurrence];
  const isWithinEnd = index => !isPastEnd(series, dueDateAt(series, index));
  let lastIndex = series.nextIndex;
  while (isWithinEnd(lastIndex + step)) {
    lastIndex += step;
  }
  while (!isWithinEnd(lastIndex)) {
    lastIndex -= step;
  }
  return isPastEnd(series, dueDateAt(anchor, lastIndex));
}

export const paidIfPast = ({today}, {dueDate}) =>
  dueDate < today && {status: 'paid', paidAt: dueDate};
