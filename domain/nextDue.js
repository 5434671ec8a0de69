export const NEXT_DUE_COUNT = 5;

// A backlog must not hide the licence that expires tomorrow, so what is coming
// has places of its own. Either side takes those that the other leaves empty.
const PLACES_FOR_COMING = 3;

/** The Dashboard's list. `expired` documents come latest first, the rest by date. */
export function nextDueOf({expired, overdue, coming}) {
  const placesForPast =
    NEXT_DUE_COUNT - Math.min(coming.length, PLACES_FOR_COMING);
  const past = [...expired, ...overdue].slice(0, placesForPast);
  return [...past, ...coming].slice(0, NEXT_DUE_COUNT);
}
