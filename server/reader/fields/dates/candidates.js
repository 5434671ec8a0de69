import moment from 'moment';
import {
  inProse,
  lineAfter,
  lineBefore,
  sentenceBefore,
} from '../../layout/spans.js';
import {rowOf} from '../../layout/page.js';
import {
  EXPIRY_ON_A_BILL,
  PLACE_OF_WRITING,
  SIGNING,
  UNKNOWN_LABEL,
} from '../../wording/dateLabels.js';
import {CONTRACTS_OWN_TERM, DURING_TERM} from '../../wording/terms.js';
import {LOW, MEDIUM, laterPagePenalty, ranked} from '../choose.js';
import {findDurations} from './durations.js';
import {findMeaningfulDates} from './meanings.js';
import {isWholeYears, possibleOrders} from './order.js';
import {toIso} from './spellings.js';

const FIRST_ISSUE_SCORE = 0.5;
const DATELINE_SCORE = 0.62;
const SIGNING_SCORE = 0.8;
const TILL_STAMP_SCORE = 0.8;
const DURATION_SCORE = 0.7;
const VAGUE_LABEL_SCORE = 0.72;

// A contract's later tables are schedules, with periods of their own.
const SUMMARY_PAGES = 2;

/** The candidates for `issueDate` and `expiryDate`. */
export function dateCandidates(pages, {kind, monthFirst}) {
  const dates = pages.flatMap(findMeaningfulDates);
  const orders = possibleOrders({pages, dates, monthFirst});

  const issueDate = dates.flatMap(date => {
    const score = issueScore(date, kind);
    return score ? readings(date, score - laterPagePenalty(date), orders) : [];
  });
  const printed = dates
    .filter(date => isExpiry(date, kind))
    .flatMap(date => readings(date, date.score, orders))
    .map(atMonthEnd);
  const counted =
    kind === 'bill'
      ? []
      : pages
          .flatMap(page => findDurations(page, dates))
          .filter(duration => !isSideClause(duration, kind))
          .flatMap(duration =>
            endsOf(duration, originsOf(duration, issueDate, orders)),
          );

  return {
    issueDate: issueDate.map(candidate => ({
      ...candidate,
      isConfirmed: isBorneOut(candidate, printed, kind),
    })),
    expiryDate: [
      ...printed,
      ...(printed.some(({score}) => score > DURATION_SCORE) ? [] : counted),
    ],
  };
}

function readings(date, score, orders) {
  const values = [...new Set(orders.map(order => date[order]))];
  const isOpen = values.length > 1 || date.lacksDay;
  return values.map(value => ({
    value,
    score: date.lacksDay ? 0.7 * score : score,
    span: date,
    ceiling: isOpen ? LOW : 1,
  }));
}

/** A vague label is enough on a bill, or where the expiry is whole years later. */
function isBorneOut({value, score}, expiries, kind) {
  return (
    score >= VAGUE_LABEL_SCORE &&
    (kind === 'bill' ||
      expiries.some(expiry => isWholeYears({start: value, end: expiry.value})))
  );
}

function issueScore(date, kind) {
  switch (date.meaning) {
    case 'issue':
      return date.side === 'column' ? 0 : date.score;
    case 'start':
      return date.score;
    case 'firstIssue':
      return FIRST_ISSUE_SCORE;
    case 'to':
    case undefined:
      return unlabelledScore(date, kind);
    default:
      return 0;
  }
}

/** Letters, deeds and receipts give their own date without a label. */
function unlabelledScore(date, kind) {
  if (date.lacksDay) {
    return 0;
  }
  if (SIGNING.test(sentenceBefore(date))) {
    return SIGNING_SCORE;
  }
  const row = rowOf(date.page, date.box);
  if (kind === 'bill' && !inProse(date)) {
    return row.some(line => /\d:\d\d/.test(line.text)) ? TILL_STAMP_SCORE : LOW;
  }
  const hasUnknownLabel = row.some(
    line => line.box.right < date.box.left && UNKNOWN_LABEL.test(line.folded),
  );
  return isDateline(date) && !hasUnknownLabel ? DATELINE_SCORE : 0;
}

function isDateline(date) {
  const headsPage =
    lineBefore(date) === '' && date.box.top < date.page.height / 3;
  return (
    /^\W*$/.test(lineAfter(date)) &&
    (headsPage || PLACE_OF_WRITING.test(lineBefore(date)))
  );
}

function isExpiry(date, kind) {
  if (date.meaning !== 'expiry' || isSideClause(date, kind)) {
    return false;
  }
  return (
    kind !== 'bill' ||
    (!date.lacksDay && EXPIRY_ON_A_BILL.test((date.label ?? date).line.folded))
  );
}

function isSideClause(span, kind) {
  const wording = [
    sentenceBefore(span) + span.folded,
    span.label?.folded,
    span.rangeHeading,
  ]
    .join(' ')
    .replace(DURING_TERM, '');
  const inSchedule = span.rangeHeading && span.page.number > SUMMARY_PAGES;
  return (
    kind === 'contract' &&
    (inProse(span) || inSchedule) &&
    !CONTRACTS_OWN_TERM.test(wording)
  );
}

/** "Expires May 2026" holds to the end of May. */
function atMonthEnd(candidate) {
  return candidate.span.lacksDay
    ? {...candidate, value: toIso(moment.utc(candidate.value).endOf('month'))}
    : candidate;
}

/** The readings of the date that a duration is counted from. */
function originsOf(duration, issueDates, orders) {
  if (duration.origin) {
    return readings(duration.origin, DURATION_SCORE, orders);
  }
  const wanted = duration.runsFromIssue ? 'issue' : 'start';
  const all = ranked(issueDates);
  const best =
    all.find(
      ({span}) =>
        span.meaning === wanted && span.page.number <= duration.page.number,
    ) ?? all[0];
  return all.filter(({span}) => span === best.span);
}

/** Issuers differ on whether a term includes its anniversary, so both days are offered. */
function endsOf(duration, origins) {
  return [0, 1].flatMap(daysEarlier =>
    origins.map(origin => ({
      value: toIso(
        moment
          .utc(origin.value)
          .add(duration.count, duration.unit)
          .subtract(daysEarlier, 'days'),
      ),
      score: daysEarlier ? LOW : DURATION_SCORE,
      span: duration,
      ceiling: Math.min(origin.ceiling, origin.score, MEDIUM),
    })),
  );
}
