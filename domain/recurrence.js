import {addMonths} from './dates.js';

const MONTHS_APART = {monthly: 1, quarterly: 3, yearly: 12};

export const RECURRENCES = ['none', ...Object.keys(MONTHS_APART)];

// A series is {recurrence, recurrenceEnd, anchorDate, anchorIndex, nextIndex}.
// Its instances are numbered, and the one numbered anchorIndex falls on
// anchorDate. Every date counts from there, so the 31st survives February.

export const dueDateAt = ({recurrence, anchorDate, anchorIndex}, index) =>
  addMonths(anchorDate, (index - anchorIndex) * MONTHS_APART[recurrence]);

const isPastEnd = (series, day) =>
  Boolean(series.recurrenceEnd) && day > series.recurrenceEnd;

/** The instances not yet made that fall before 12 months from the given day. */
export function comingInstances(series, fromDay) {
  const horizon = addMonths(fromDay, 12);
  const instances = [];
  for (let seriesIndex = series.nextIndex; ; seriesIndex += 1) {
    const dueDate = dueDateAt(series, seriesIndex);
    if (dueDate >= horizon || isPastEnd(series, dueDate)) {
      return instances;
    }
    instances.push({seriesIndex, dueDate});
  }
}

/** Where a shortened series carries on if its end is later moved out again. */
export function nextIndexWithinEnd(series) {
  let index = series.nextIndex;
  while (index > 0 && isPastEnd(series, dueDateAt(series, index - 1))) {
    index -= 1;
  }
  return index;
}
