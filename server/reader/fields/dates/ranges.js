import {onSameRow} from '../../text/layout/boxes.js';
import {linesAbove} from '../../text/layout/page.js';
import {inProse, lineAfter, lineBefore} from '../../text/layout/spans.js';
import {WORDS} from '../../wording/index.js';
import {extraWords, rowBetween} from '../labels/gaps.js';
import {followsItsLabel} from '../labels/placement.js';
import {contextOf, isOtherPeriod, withMeaning} from './context.js';
import {isLong} from './days.js';

const DASH = /^ *[-~] *$| - /;

/** A page's dates, with the two ends of each range given the range's meaning. */
export function withRanges(dates) {
  const ranged = [...dates];
  dates.forEach((start, from) => {
    const to = dates.findIndex(end => end !== start && formRange(start, end));
    if (to >= 0) {
      [ranged[from], ranged[to]] = asRange(ranged[from], ranged[to]);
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
  const isBetween = WORDS.between.test(`${lineBefore(start)}_${gap}`);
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
    WORDS.rangeLink.test(lineAfter(start)) &&
    linesAbove(end.page, end.line.box, 1)[0] === start.line
  );
}

function isRangeLink(gap) {
  const isLinked = WORDS.rangeLink.test(gap) || DASH.test(gap);
  return (
    isLinked &&
    extraWords(gap).every(
      word => WORDS.and.test(word) || WORDS.rangeLink.test(word),
    )
  );
}

function asRange(start, end) {
  const context = contextOf(start);
  if (isOtherPeriod(context)) {
    return [withMeaning(start, 'other'), withMeaning(end, 'other')];
  }
  const range = {
    heading: WORDS.validity.test(context) ? context : '',
    isLong: ['dayFirst', 'monthFirst'].some(order =>
      isLong(start[order], end[order]),
    ),
  };
  const cue = cueOf(start, end, range);
  if (!cue) {
    return [start, end.label?.needsSubject ? withMeaning(end, 'other') : end];
  }
  const keepsStart =
    ['issue', 'start'].includes(start.meaning) && !start.isLoose;
  const keepsEnd = end.meaning === 'expiry' && cue === 'bareRange';
  return [
    keepsStart ? start : withMeaning(start, 'start', `${cue}Start`),
    {...(keepsEnd ? end : withMeaning(end, 'expiry', `${cue}End`)), range},
  ];
}

/** How a range shows that it is the document's term, if it does. */
function cueOf(start, end, {heading, isLong: isTermLong}) {
  // "Issue / expiry" is one label for two dates.
  const sharesLabel =
    start.meaning === 'expiry' &&
    WORDS.beginning.test(start.label?.line.folded ?? '');
  if (
    sharesLabel ||
    WORDS.clearValidity.test(heading) ||
    (heading && isTermLong)
  ) {
    return 'range';
  }
  const isFormEntry =
    ['from', 'start'].includes(start.meaning) && !inProse(start);
  // A membership card or a certificate may give its term with no word to it.
  const standsAlone =
    start.page.number === 1 &&
    !start.label &&
    !/\w/.test(lineBefore(start) + lineAfter(end));
  return isTermLong && (isFormEntry || standsAlone) ? 'bareRange' : undefined;
}
