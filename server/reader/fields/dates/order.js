import {FORMAT_HINTS} from '../../wording/terms.js';
import {isWholeYears} from './termLength.js';

const ORDERS = ['dayFirst', 'monthFirst'];

/**
 * The orders in which to read a date such as 03/04/2026: one where the document
 * settles it, or else both, the region's first.
 */
export function possibleOrders({pages, dates, monthFirst}) {
  const open = dates.filter(date => date.dayFirst !== date.monthFirst);
  const plain = dates.filter(
    date => date.dayFirst === date.monthFirst && !date.lacksDay,
  );
  const openSeparators = new Set(open.map(separatorOf));
  const plainValues = new Set(plain.map(date => date.dayFirst));
  const tests = [
    // A footer that a browser or an archive added may keep another order than the form.
    order =>
      plain.some(
        date => date.shows === order && openSeparators.has(separatorOf(date)),
      ),
    order => pages.some(page => FORMAT_HINTS[order].test(page.folded)),
    order => open.some(date => plainValues.has(date[order])),
    order => termsOf(dates, order).some(isWholeYears),
    order => termsOf(dates, order).every(({start, end}) => start < end),
  ];
  const settled = tests
    .map(test => ORDERS.filter(test))
    .find(orders => orders.length === 1);
  return settled ?? (monthFirst ? ORDERS.toReversed() : ORDERS);
}

function separatorOf(date) {
  return date.folded.match(/[/.-]/)?.[0];
}

function termsOf(dates, order) {
  const valuesOf = meanings => [
    ...new Set(
      dates
        .filter(date => meanings.includes(date.meaning))
        .map(date => date[order]),
    ),
  ];
  const ends = valuesOf(['expiry']);
  return valuesOf(['issue', 'start']).flatMap(start =>
    ends.map(end => ({start, end})),
  );
}
