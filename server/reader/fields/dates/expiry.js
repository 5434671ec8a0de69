import moment from 'moment';
import {sentenceBefore} from '../../layout/spans.js';
import {CLEAR_VALIDITY} from '../../wording/terms.js';
import {MEDIUM, ranked} from '../choose.js';
import {countedExpiries} from './counted.js';
import {findDurations} from './durations.js';
import {impliedExpiries} from './implied.js';
import {isSurelyOwnEnd, mayBeOwnEnd} from './ownership.js';
import {readings} from './readings.js';
import {toIso} from './spellings.js';

const MAYBE_ANOTHERS_SHARE = 0.76;

// A term is often counted from a decision some weeks before the issue.
const SAME_END_DAYS = 90;

/** The expiry as printed or as counted from a term; failing both, as implied. */
export function expiryCandidates(document) {
  const printed = printedExpiries(document);
  if (document.kind === 'bill') {
    return printed;
  }
  const durations = document.pages.flatMap(page =>
    findDurations(page, document),
  );
  const counted = countedExpiries(durations, document).filter(
    end => !printed.some(date => isSameEnd(date, end)),
  );
  if (printed.length + counted.length === 0) {
    return document.kind === 'contract' ? [] : impliedExpiries(document);
  }
  // A term that ends far from the printed date leaves that in doubt.
  const bestScore = counted.length > 0 ? MEDIUM : 1;
  return [
    ...printed.map(date => ({...date, score: Math.min(date.score, bestScore)})),
    ...counted,
  ];
}

function isSameEnd(printed, counted) {
  const days = moment
    .utc(printed.value)
    .diff(moment.utc(counted.value), 'days');
  return !printed.span.lacksDay && Math.abs(days) <= SAME_END_DAYS;
}

function printedExpiries(document) {
  const {dates, kind, orders, issueDates} = document;
  const [issue] = ranked(
    issueDates.filter(({span}) => span.meaning !== 'start'),
  );
  return dates
    .filter(date => date.meaning === 'expiry' && mayBeOwnEnd(date, kind))
    .flatMap(date => {
      const share = isSurelyOwnEnd(date, document) ? 1 : MAYBE_ANOTHERS_SHARE;
      return readings(date, share * date.score, orders);
    })
    .map(atMonthEnd)
    .filter(end => !endsPastPeriod(end, issue));
}

/** "Has filed all reports through 27 June", issued on the 30th, looks back. */
function endsPastPeriod({value, span}, issue) {
  const {label, range} = span;
  const isClear =
    (label?.meaning === 'expiry' && !label.needsSubject) ||
    CLEAR_VALIDITY.test(range?.heading ?? sentenceBefore(span));
  return !isClear && value <= issue?.value;
}

/** "Expires May 2026" holds to the end of May. */
function atMonthEnd(candidate) {
  return candidate.span.lacksDay
    ? {...candidate, value: toIso(moment.utc(candidate.value).endOf('month'))}
    : candidate;
}
