import {maxBy} from 'es-toolkit';
import {rowOf} from '../../text/layout/page.js';
import {
  inProse,
  lineAfter,
  lineBefore,
  sentenceBefore,
} from '../../text/layout/spans.js';
import {WORDS} from '../../wording/index.js';
import {CEILING, rank} from '../choose.js';
import {isIdentity} from '../kind.js';
import {labelSigns} from '../labels/labels.js';
import {isCardTerm, isRoundTerm} from './days.js';

// From these points, a vague label is enough on a bill or before a round term.
const CONFIRMABLE = 72;

/** The candidates for the day that the document was issued or took effect. `ends` are its printed expiries. */
export function issueCandidates(readings, {kind}, ends) {
  const columnLabels = readings
    .filter(({span}) => span.side === 'column')
    .map(({span}) => span.label);
  const lastBeforeEnd = maxBy(
    readings.filter(
      ({span, usual}) =>
        span.meaning !== 'birth' && isCardTerm(usual, ends[0]?.value),
    ),
    ({usual}) => Date.parse(usual),
  );
  const candidates = readings.map(reading => {
    const {span, value} = reading;
    const {label, meaning, side} = span;
    const opensTerm = ends.some(end => isRoundTerm(value, end.value));
    const isImplied =
      opensTerm || (isIdentity(kind) && span === lastBeforeEnd?.span);
    const isOpen = [undefined, 'to', 'from'].includes(meaning);
    const signs = {
      ...labelSigns(
        isOpen ? {page: span.page, cue: cueOf(span, kind, isImplied)} : span,
      ),
      opensTerm,
      laterRow: meaning === 'issue' && side === 'column',
      // "Under circular 33, dated" gives the day of another paper, and a column headed "Date" those of its entries.
      cited:
        span.cue === 'dateLabel' &&
        (columnLabels.includes(label) ||
          (inProse(span) && /\d/.test(sentenceBefore(span)))),
      lacksDay: span.clarity === 'dayless',
      isExpiry: ends.some(end => end.span === span),
    };
    // A contract gives its own date first, and then those of the papers behind it.
    const mayBeCited = kind === 'contract' && value !== readings[0].value;
    return {
      ...reading,
      signs,
      ceiling: Math.min(
        reading.ceiling,
        mayBeCited ? CEILING.medium : CEILING.high,
      ),
    };
  });
  return rank('issueDate', candidates).map(candidate => ({
    ...candidate,
    isConfirmed:
      candidate.points >= CONFIRMABLE &&
      (kind === 'bill' || candidate.signs.opensTerm),
  }));
}

/** Letters, deeds, cards and receipts give their own date without a label. */
function cueOf(date, kind, isImplied) {
  const lead = sentenceBefore(date);
  if (WORDS.signing.test(lead)) {
    return 'signing';
  }
  if (isImplied || date.meaning === 'from') {
    return isImplied ? 'impliedStart' : date.cue;
  }
  const row = rowOf(date.page, date.box);
  if (kind === 'bill' && !inProse(date)) {
    return row.some(line => /\d:\d\d/.test(line.text)) ? 'tillStamp' : 'onBill';
  }
  const hasLabel = row.some(
    line => line.box.right < date.box.left && isUnknownLabel(line.folded),
  );
  // On a page that we can't read, a lone date could be the expiry, and on a card the birth.
  const fallback = kind && !isIdentity(kind) && !inProse(date) && 'anyDate';
  return !hasLabel && (isDateline(date) ? 'dateline' : fallback);
}

export const isUnknownLabel = text =>
  text.trim().endsWith(':') || WORDS.dateStem.test(text);

/** A date that is alone on its line near the top, or follows only a place. */
function isDateline(date) {
  const isAtTop =
    lineBefore(date) === '' && date.box.top < date.page.height / 3;
  return (
    !/\w/.test(lineAfter(date)) &&
    (isAtTop || WORDS.placeOfWriting.test(lineBefore(date)))
  );
}
