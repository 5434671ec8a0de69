import moment from 'moment';

// A shorter stretch is more often a course, a visit or a stay than a term.
const MIN_TERM_MONTHS = 5;

export function isLong({start, end}) {
  return moment.utc(end).diff(moment.utc(start), 'months') >= MIN_TERM_MONTHS;
}

/** A term runs to its anniversary, or to the day before. */
export function isWholeYears({start, end}) {
  const anniversaries = [moment.utc(end), moment.utc(end).add(1, 'day')];
  return (
    start < end &&
    anniversaries.some(day => start.endsWith(day.format('MM-DD')))
  );
}
