import {findKey, maxBy} from 'es-toolkit';
import {linesAbove, linesBelow, rowOf} from '../../text/layout/page.js';
import {
  findSpans,
  inProse,
  lineBefore,
  sentenceBefore,
} from '../../text/layout/spans.js';
import {EVERY, WORDS} from '../../wording/index.js';
import {CEILING, isCredible, rank} from '../choose.js';
import {isIdentity} from '../kind.js';
import {labelSigns} from '../labels/labels.js';
import {detailsOf} from './choices.js';
import {
  daysBetween,
  endOfMonth,
  isCardTerm,
  isLong,
  isRoundTerm,
} from './days.js';
import {isUnknownLabel} from './issue.js';
import {ownershipSigns} from './ownership.js';
import {countedEnds, FRONT_PAGES} from './terms.js';

// A term is often counted from a decision some weeks before the issue.
const SAME_END_DAYS = 90;
// From these points, a label is enough where the rest of the paper bears the date out.
const CONFIRMABLE = 76;
// In text heights.
const STEM_REACH = 2.5;

/** Every date on the paper, and every one that follows from it, as a candidate for the expiry. */
export function expiryCandidates(readings, paper, starts) {
  const issue = starts.find(
    start => isCredible(start) && start.span.meaning !== 'start',
  );
  const hasOwnRules = ['bill', 'contract'].includes(paper.kind);
  const last = hasOwnRules ? undefined : impliedEnd(readings, paper);
  const printed = rank(
    'expiryDate',
    readings.map(reading => asEnd(reading, paper, {issue, last})),
  );
  const stated = printed.filter(
    end => isCredible(end) && end.span.clarity !== 'dayless',
  );
  const counted = rank(
    'expiryDate',
    countedEnds(paper, starts).map(end => {
      const nearPrinted = stated.some(
        ({value}) => Math.abs(daysBetween(value, end.value)) <= SAME_END_DAYS,
      );
      return {...end, signs: {...end.signs, nearPrinted}};
    }),
  );
  return rank('expiryDate', [
    ...printed.map(end =>
      isCredible(end) ? crossChecked(end, {starts, stated, counted}) : end,
    ),
    ...counted,
    ...(hasOwnRules ? [] : yearEnds(paper.pages[0], starts.find(isCredible))),
  ]);
}

function asEnd(reading, paper, {issue, last}) {
  const {span} = reading;
  const lacksDay = span.clarity === 'dayless';
  // "Expires May 2026" holds to the end of May.
  const value = lacksDay ? endOfMonth(reading.value) : reading.value;
  const beforeIssue = value <= issue?.value;
  if (span.meaning !== 'expiry') {
    const signs = {
      [last?.span === span ? last.cue : 'otherDate']: true,
      beforeIssue,
      birth: span.meaning === 'birth',
    };
    return {
      ...reading,
      value,
      signs,
      ceiling: Math.min(reading.ceiling, CEILING.medium),
    };
  }
  const signs = {
    ...labelSigns(span),
    ...ownershipSigns(span, paper),
    lacksDay,
    beforeIssue,
    // "Has filed all reports through 27 June", issued on the 30th, looks back.
    pastPeriod: beforeIssue && !isClearlyAnEnd(span),
  };
  return {
    ...reading,
    value,
    signs,
    ceiling: beforeIssue ? CEILING.low : reading.ceiling,
  };
}

function isClearlyAnEnd(date) {
  const {label, range, cue} = date;
  return (
    cue === 'expiryInZone' ||
    (label?.meaning === 'expiry' && !label.needsSubject) ||
    WORDS.clearValidity.test(range?.heading ?? sentenceBefore(date))
  );
}

/** A misread figure would not make a round term, nor be misread alike in two places. */
function crossChecked(end, {starts, stated, counted}) {
  const {value, span, points} = end;
  const closesTerm = starts.some(
    start => isCredible(start) && isRoundTerm(start.value, value),
  );
  const isRepeated = stated.some(
    other => other.value === value && other.span !== span,
  );
  // A term that ends far from the date leaves it in doubt, and so does print that differs from a zone.
  const isDisputed =
    counted.some(other => other.points > CEILING.low) ||
    (span.cue === 'expiryInZone' && stated.some(other => other.value > value));
  return {
    ...end,
    certainty: closesTerm || isRepeated ? 1 : span.certainty,
    isConfirmed: closesTerm && points >= CONFIRMABLE,
    ceiling: Math.min(end.ceiling, isDisputed ? CEILING.medium : CEILING.high),
  };
}

/** A paper's last date is its expiry, if that is well after the rest and something more says so. */
function impliedEnd(readings, {kind, heading}) {
  const dates = readings.filter(
    ({span}) => span.page.number <= FRONT_PAGES && span.clarity !== 'dayless',
  );
  const {span, usual: end} = maxBy(dates, ({usual}) => Date.parse(usual)) ?? {};
  if (!span || ![undefined, 'to', 'due'].includes(span.meaning)) {
    return undefined;
  }
  const follows = test =>
    dates.some(
      date =>
        !['other', 'birth'].includes(date.span.meaning) &&
        test(date.usual, end),
    );
  const hasOtherLabel =
    inProse(span) ||
    (span.meaning !== 'due' && isUnknownLabel(lineBefore(span)));
  const cue = findKey(
    {
      lastOnCard: isIdentity(kind) && follows(isCardTerm),
      nextCheck: span.meaning === 'due' && WORDS.check.test(heading),
      lastDate:
        (follows(isRoundTerm) && !hasOtherLabel) ||
        (follows(isLong) && isNearExpiryWord(span)),
    },
    Boolean,
  );
  return cue && {span, cue};
}

function isNearExpiryWord({page, box}) {
  return [
    ...rowOf(page, box),
    ...linesAbove(page, box, STEM_REACH),
    ...linesBelow(page, box, STEM_REACH).filter(line => !line.isProse),
  ].some(line => WORDS.expiryStem.test(line.folded));
}

/** A document for a calendar year ends on 31 December. */
function yearEnds(page, issue) {
  return findSpans(page, EVERY.calendarYear).flatMap(span => {
    const [year] = span.text.match(/20\d\d$/) ?? issue?.value.split('-') ?? [];
    return year
      ? {
          value: `${year}-12-31`,
          span,
          signs: {calendarYear: true},
          details: detailsOf(span),
        }
      : [];
  });
}
