import {LAST_DAY, addMonths} from './dates.js';

const MONTHS_APART = {monthly: 1, quarterly: 3, yearly: 12};

export const RECURRENCES = ['none', ...Object.keys(MONTHS_APART)];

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

/** The instances not yet made that fall before 12 months from the given day. */
export function comingInstances(series, fromDay) {
  const horizon = addMonths(fromDay, 12);
  const instances = [];
  for (let index = series.nextIndex; ; index = indexAfter(series, index)) {
    const dueDate = dueDateAt(series, index);
    if (dueDate >= horizon || isPastEnd(series, dueDate)) {
      return instances;
    }
    instances.push({seriesIndex: index, dueDate});
  }
}

/** Where a shortened series carries on if its end is later moved out again. */
export function nextIndexWithinEnd(series) {
  const step = MONTHS_APART[series.recurrence];
  let index = series.nextIndex;
  while (index > step && isPastEnd(series, dueDateAt(series, index - step))) {
    index -= step;
  }
  return index;
}

export const isInRhythm = ({recurrence}, index, otherIndex) =>
  (index - otherIndex) % MONTHS_APART[recurrence] === 0;

/** Whether counting from another anchor would put the last instance past the end. */
export function dropsLastInstance(series, anchor) {
  if (!series.recurrenceEnd) {
    return false;
  }
  let index = series.nextIndex;
  while (!isPastEnd(series, dueDateAt(series, index))) {
    index = indexAfter(series, index);
  }
  return isPastEnd(
    series,
    dueDateAt(anchor, index - MONTHS_APART[series.recurrence]),
  );
}
