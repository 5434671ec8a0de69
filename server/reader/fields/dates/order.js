import {partition, uniq} from 'es-toolkit';
import {WORDS} from '../../wording/index.js';
import {isRoundTerm} from './days.js';

const ORDERS = ['dayFirst', 'monthFirst'];

/**
 * The orders in which to read a date such as 03/04/2026: one where the document
 * settles it, or else both, the region's first.
 */
export function possibleOrders(dates, {pages, monthFirst}) {
  const [open, plain] = partition(
    dates.filter(date => date.clarity !== 'dayless'),
    date => date.dayFirst !== date.monthFirst,
  );
  const separators = uniq(open.map(separatorOf));
  const plainValues = new Set(plain.map(date => date.dayFirst));
  const tests = [
    // A footer that a browser or an archive added may keep another order than the form.
    order =>
      plain.some(
        date => date.shows === order && separators.includes(separatorOf(date)),
      ),
    order => pages.some(page => WORDS[`${order}Format`].test(page.folded)),
    order => open.some(date => plainValues.has(date[order])),
    order => termsOf(dates, order).some(term => isRoundTerm(...term)),
    order => termsOf(dates, order).every(([start, end]) => start < end),
    // Those who put the month first don't write dates with full stops.
    order => order === 'dayFirst' && !monthFirst && separators.join('') === '.',
  ];
  const decisive =
    open.length > 0 && tests.find(test => ORDERS.filter(test).length === 1);
  const usual = monthFirst ? ORDERS.toReversed() : ORDERS;
  return decisive ? ORDERS.filter(decisive) : usual;
}

const separatorOf = date => date.folded.match(/[/.-]/)?.[0];

function termsOf(dates, order) {
  const valuesOf = (...meanings) =>
    uniq(
      dates
        .filter(date => meanings.includes(date.meaning))
        .map(date => date[order]),
    );
  const ends = valuesOf('expiry');
  return valuesOf('issue', 'start').flatMap(start =>
    ends.map(end => [start, end]),
  );
}
