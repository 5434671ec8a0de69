// Sums with days, which are written YYYY-MM-DD.
import moment from 'moment';

// Years outside these are Hijri, or parts of other numbers.
const MIN_YEAR = 1930;
const MAX_YEAR = 2099;
const MAX_SHORT_YEAR = 49;

// A shorter stretch is more often a course, a visit or a stay than a term.
const MIN_TERM_DAYS = 150;
// Few identity papers hold for longer, and few of their holders are younger.
const MAX_CARD_DAYS = 16 * 365;

/** Null for a day that the calendar lacks. The year may have two digits. */
export function dayOf(year, month, day) {
  const century = year <= MAX_SHORT_YEAR ? 2000 : 1900;
  return toDay(
    moment.utc([year < 100 ? century + year : year, month - 1, day]),
  );
}

function toDay(date) {
  const isCredible = date.year() >= MIN_YEAR && date.year() <= MAX_YEAR;
  return isCredible ? date.format('YYYY-MM-DD') : null;
}

export const dayAfter = (day, length) => toDay(moment.utc(day).add(length));
export const endOfMonth = day => toDay(moment.utc(day).endOf('month'));
export const daysBetween = (start, end) =>
  moment.duration(Date.parse(end) - Date.parse(start)).asDays();
export const isLong = (start, end) => daysBetween(start, end) >= MIN_TERM_DAYS;

/** A term runs for whole years or half years, to the same day of the month or the day before. */
export function isRoundTerm(start, end) {
  const from = new Date(start);
  return (
    isLong(start, end) &&
    [end, dayAfter(end, {days: 1})]
      .map(day => new Date(day))
      .some(
        to =>
          to.getUTCDate() === from.getUTCDate() &&
          (to.getUTCMonth() - from.getUTCMonth()) % 6 === 0,
      )
  );
}

export function isCardTerm(start, end) {
  return start < end && daysBetween(start, end) < MAX_CARD_DAYS;
}
