import {onSameRow} from '../../layout/boxes.js';
import {linesAbove} from '../../layout/page.js';
import {inProse, lineAfter, lineBefore} from '../../layout/spans.js';
import {
  BETWEEN,
  CLEAR_VALIDITY,
  FROM_ISSUE,
  RANGE_LINK,
  VALIDITY,
} from '../../wording/terms.js';
import {extraWords, rowBetween} from '../gaps.js';
import {followsItsLabel} from '../placement.js';
import {contextOf, isOtherPeriod} from './context.js';
import {isLong} from './termLength.js';

const RANGE_SCORE = 0.92;
const PROSE_RANGE_SCORE = 0.88;
const RANGE_START_SCORE = 0.76;
const UNEXPLAINED_SCORE = 0.58;

/** A page's dates, with the two ends of each range given the range's meaning. */
export function withRanges(dates) {
  const ranged = [...dates];
  dates.forEach((start, index) => {
    const endIndex = dates.findIndex(
      end => end !== start && formRange(start, end),
    );
    if (endIndex >= 0) {
      [ranged[index], ranged[endIndex]] = asRange(
        ranged[index],
        ranged[endIndex],
      );
    }
  });
  return ranged;
}

function formRange(start, end) {
  const gap = textBetween(start, end);
  const isBarePair =
    ['', '/'].includes(gap?.trim()) &&
    !end.label &&
    start.dayFirst < end.dayFirst;
  const isBetween = BETWEEN.test(`${lineBefore(start)}…${gap}`);
  if (isBarePair || isBetween || (gap !== null && isRangeLink(gap))) {
    return true;
  }
  const opens = ['from', 'start'].includes(start.label?.meaning);
  const closes = end.label?.meaning === 'to' || end.label?.needsSubject;
  return (
    opens &&
    closes &&
    end.meaning !== 'other' &&
    followsItsLabel(end) &&
    (gap !== null || linesAbove(end.page, end.box, 2).includes(start.line))
  );
}

function textBetween(start, end) {
  const text = start.page.folded.slice(start.end, end.start);
  if (start.end <= end.start && text.length < 80 && !text.includes('\n')) {
    return text;
  }
  if (wrapsBefore(start, end)) {
    return lineAfter(start);
  }
  const sideBySide =
    start.line !== end.line &&
    onSameRow(start.box, end.box) &&
    start.box.right < end.box.left;
  return sideBySide ? rowBetween(start, end) : null;
}

/** In a narrow cell, a range breaks after its "to". */
function wrapsBefore(start, end) {
  return (
    lineBefore(end) === '' &&
    RANGE_LINK.test(lineAfter(start)) &&
    linesAbove(end.page, end.line.box, 1)[0] === start.line
  );
}

function isRangeLink(gap) {
  const isLinked = RANGE_LINK.test(gap) || /^ *[-~] *$| - /.test(gap);
  return (
    isLinked &&
    extraWords(gap).every(word => word === 'and' || RANGE_LINK.test(word))
  );
}

function asRange(start, end) {
  const context = contextOf(start);
  if (isOtherPeriod(context)) {
    return [withMeaning(start, 'other', 0), withMeaning(end, 'other', 0)];
  }
  const range = {
    heading: VALIDITY.test(context) ? context : '',
    isLong: isLong({start: start.dayFirst, end: end.dayFirst}),
  };
  const score = termScore(start, end, range);
  if (score === 0) {
    return [
      start,
      end.label?.needsSubject ? withMeaning(end, 'other', 0) : end,
    ];
  }
  const opening = start.meaning === 'issue' ? 'issue' : 'start';
  return [
    withMeaning(start, opening, Math.min(score, RANGE_START_SCORE)),
    {...withMeaning(end, 'expiry', score), range},
  ];
}

/** How surely a range is the document's term. */
function termScore(start, end, range) {
  // "Issue / expiry" is one label for two dates.
  const sharesLabel =
    start.meaning === 'expiry' &&
    FROM_ISSUE.test(start.label?.line.folded ?? '');
  if (
    sharesLabel ||
    CLEAR_VALIDITY.test(range.heading) ||
    (range.heading && range.isLong)
  ) {
    return inProse(start) ? PROSE_RANGE_SCORE : RANGE_SCORE;
  }
  const isFormEntry =
    ['from', 'start'].includes(start.meaning) && !inProse(start);
  return range.isLong && (isFormEntry || standsOnFrontPage(start, end))
    ? UNEXPLAINED_SCORE
    : 0;
}

/** A membership card or a certificate may give its term with no word to it. */
function standsOnFrontPage(start, end) {
  return (
    start.page.number === 1 &&
    !start.label &&
    !/\w/.test(lineBefore(start) + lineAfter(end))
  );
}

function withMeaning(date, meaning, score) {
  return {
    ...date,
    meaning,
    score: date.meaning === meaning ? Math.max(date.score, score) : score,
  };
}
