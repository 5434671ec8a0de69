// The expiry of a document on which no label, range or term gives one. These are
// all Low: the page points to them, but doesn't say so in words that we know.
import {linesAbove, linesBelow, rowOf} from '../../layout/page.js';
import {findSpans, inProse, lineBefore} from '../../layout/spans.js';
import {
  CALENDAR_YEAR,
  EXPIRY_STEM,
  UNKNOWN_LABEL,
  YEAR_OF_ISSUE,
} from '../../wording/dateCues.js';
import {LOW, ranked} from '../choose.js';
import {countedExpiries} from './counted.js';
import {findLooseDurations} from './durations.js';
import {readings} from './readings.js';
import {isLong, isWholeYears} from './termLength.js';

const FRONT_PAGES = 2;

// In text heights.
const STEM_REACH = 2.5;

export function impliedExpiries(document) {
  return [
    ...lastDates(document),
    ...yearEnds(document),
    ...looseTermEnds(document),
  ];
}

/** A certificate's last date is its expiry, if that is well after the rest and something more says so. */
function lastDates({dates, orders}) {
  const [order] = orders;
  const [last, ...earlier] = dates
    .filter(date => date.page.number <= FRONT_PAGES && !date.lacksDay)
    .sort((a, b) => b[order].localeCompare(a[order]));
  if (!last || ![undefined, 'to', 'due'].includes(last.meaning)) {
    return [];
  }
  const terms = earlier
    .filter(date => date.meaning !== 'other')
    .map(date => ({start: date[order], end: last[order]}));
  const isBorneOut =
    (terms.some(isWholeYears) && hasNoOtherLabel(last)) ||
    (terms.some(isLong) && isNearExpiryWord(last));
  return isBorneOut ? readings(last, LOW, orders) : [];
}

function hasNoOtherLabel(date) {
  return (
    !inProse(date) &&
    (date.meaning === 'due' || !UNKNOWN_LABEL.test(lineBefore(date).trim()))
  );
}

function isNearExpiryWord({page, box}) {
  return [
    ...rowOf(page, box),
    ...linesAbove(page, box, STEM_REACH),
    ...linesBelow(page, box, STEM_REACH).filter(line => !line.isProse),
  ].some(line => EXPIRY_STEM.test(line.folded));
}

/** A document for a calendar year ends on 31 December. */
function yearEnds({pages, issueDates}) {
  const yearOfIssue = ranked(issueDates)[0]?.value.slice(0, 4);
  return [CALENDAR_YEAR, YEAR_OF_ISSUE]
    .flatMap(pattern => findSpans(pages[0], pattern))
    .flatMap(span => {
      const year = span.groups?.year ?? yearOfIssue;
      return year ? {value: `${year}-12-31`, score: LOW, span} : [];
    });
}

function looseTermEnds(document) {
  const durations = document.pages
    .slice(0, FRONT_PAGES)
    .flatMap(page => findLooseDurations(page, document));
  return countedExpiries(durations, document).map(end => ({
    ...end,
    score: LOW,
  }));
}
