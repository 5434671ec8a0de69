import {addDays} from './dates.js';

export const NEXT_DUE_COUNT = 5;

// A backlog must not hide the licence that expires tomorrow, so each side has
// places of its own, and takes the other's only when those are left empty.
export const NEXT_DUE_PLACES = {past: 2, coming: 3};

/** The Dashboard's list, from what is overdue and what is to come, in order. */
export function nextDueOf({past, coming}) {
  const comingCount = Math.min(coming.length, NEXT_DUE_PLACES.coming);
  return [...past.slice(0, NEXT_DUE_COUNT - comingCount), ...coming].slice(
    0,
    NEXT_DUE_COUNT,
  );
}

/** The calendar's filters for each side. */
export const nextDueFilters = today => ({
  past: {owed: true, to: addDays(today, -1)},
  coming: {owed: true, from: today},
});
