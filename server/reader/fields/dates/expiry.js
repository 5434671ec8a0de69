import moment from 'moment';
import {
  findSpans,
  inProse,
  sentenceAfter,
  sentenceBefore,
} from '../../layout/spans.js';
import {CALENDAR_YEAR, EXPIRY_ON_A_BILL} from '../../wording/dateLabels.js';
import {
  CLEAR_VALIDITY,
  CONTRACTS_OWN_TERM,
  DURING_TERM,
  NAMED_TERM,
  OTHER_PERIOD,
} from '../../wording/terms.js';
import {LOW, MEDIUM, ranked} from '../choose.js';
import {contextOf} from './context.js';
import {findDurations} from './durations.js';
import {isWholeYears} from './order.js';
import {readings} from './readings.js';
import {toIso} from './spellings.js';

const NAMED_TERM_SCORE = 0.74;
const LATER_CLAUSE_SCORE = 0.72;
const DURATION_SCORE = 0.7;

// A contract's later tables are schedules, with periods of their own.
const SUMMARY_PAGES = 2;

/** The expiry as printed; failing that, as counted from a term; failing that, as implied. */
export function expiryCandidates(document) {
  const printed = printedExpiries(document);
  if (document.kind === 'bill') {
    return printed;
  }
  const counted = countedExpiries(document).filter(
    end => !printed.some(date => outranks(date, end, document.kind)),
  );
  const stated = [...printed, ...counted];
  return stated.length > 0 || document.kind === 'contract'
    ? stated
    : impliedExpiries(document);
}

/** A contract's file may go on to schedules and other agreements, with ends of their own. */
function outranks(printed, counted, kind) {
  const isFarLater = printed.span.page.number > counted.span.page.number + 1;
  return printed.score > DURATION_SCORE && !(kind === 'contract' && isFarLater);
}

function printedExpiries({dates, kind, orders, issueDates}) {
  const [issue] = ranked(
    issueDates.filter(({span}) => span.meaning === 'issue'),
  );
  return dates
    .filter(date => isExpiry(date, kind))
    .flatMap(date =>
      readings(date, Math.min(date.score, bestScoreAt(date, kind)), orders),
    )
    .map(atMonthEnd)
    .filter(end => !endsPastPeriod(end, issue));
}

/** "Has filed all reports through 27 June", issued on the 30th, looks back. */
function endsPastPeriod({value, span}, issue) {
  const {label, rangeHeading} = span;
  const isClear =
    (label?.meaning === 'expiry' && !label.needsSubject) ||
    CLEAR_VALIDITY.test(rangeHeading ?? sentenceBefore(span));
  return !isClear && value <= issue?.value;
}

/** Deep in a contract, even a clear label may be an amendment's. */
function bestScoreAt(date, kind) {
  return kind === 'contract' && date.page.number > SUMMARY_PAGES
    ? LATER_CLAUSE_SCORE
    : 1;
}

function isExpiry(date, kind) {
  if (date.meaning !== 'expiry' || isSideClause(date, kind)) {
    return false;
  }
  return kind !== 'bill' || (!date.lacksDay && endsWhatWasBought(date));
}

/** A receipt may itself be a year's licence, or say when one ends. */
function endsWhatWasBought(date) {
  const {rangeStart, rangeHeading, label} = date;
  return (
    EXPIRY_ON_A_BILL.test((label ?? date).line.folded) ||
    (rangeHeading?.includes('valid') &&
      isWholeYears({start: rangeStart.dayFirst, end: date.dayFirst}))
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
  const isUnlabelled = !span.label && !span.rangeHeading;
  return (
    kind === 'contract' &&
    (inProse(span) || inSchedule || isUnlabelled) &&
    !CONTRACTS_OWN_TERM.test(wording)
  );
}

/** "Expires May 2026" holds to the end of May. */
function atMonthEnd(candidate) {
  return candidate.span.lacksDay
    ? {...candidate, value: toIso(moment.utc(candidate.value).endOf('month'))}
    : candidate;
}

function countedExpiries({pages, dates, kind, orders, issueDates}) {
  return pages
    .flatMap(page => findDurations(page, {dates, kind}))
    .filter(duration => !isSideClause(duration, kind))
    .flatMap(duration =>
      endsOf(duration, originsOf(duration, issueDates, orders)),
    );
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
  const sentence =
    sentenceBefore(duration) + duration.folded + sentenceAfter(duration);
  const score = NAMED_TERM.test(sentence) ? NAMED_TERM_SCORE : DURATION_SCORE;
  return [0, 1].flatMap(daysEarlier =>
    origins.map(origin => ({
      value: toIso(
        moment
          .utc(origin.value)
          .add(duration.count, duration.unit)
          .subtract(daysEarlier, 'days'),
      ),
      score: daysEarlier ? LOW : score,
      span: duration,
      ceiling: Math.min(origin.ceiling, origin.score, MEDIUM),
    })),
  );
}

/** A named calendar year ends on 31 December, and a term on its anniversary. */
function impliedExpiries({pages, dates, orders}) {
  const yearEnds = findSpans(pages[0], CALENDAR_YEAR).map(span => ({
    value: `${span.groups.year}-12-31`,
    score: LOW,
    span,
  }));
  const front = dates.filter(date => date.page === pages[0] && !date.lacksDay);
  const anniversaries = front
    .filter(date => closesWholeYears(date, front, orders[0]))
    .flatMap(date => readings(date, LOW, orders));
  return [...anniversaries, ...yearEnds];
}

/** Whether a date with no telling label is the page's last, and whole years after its issue. */
function closesWholeYears(date, dates, order) {
  return (
    [undefined, 'to'].includes(date.meaning) &&
    !inProse(date) &&
    !OTHER_PERIOD.test(contextOf(date)) &&
    dates.every(other => other[order] <= date[order]) &&
    dates.some(
      other =>
        [undefined, 'issue', 'start', 'from'].includes(other.meaning) &&
        isWholeYears({start: other[order], end: date[order]}),
    )
  );
}
