import {onSameRow} from '../../layout/boxes.js';
import {linesAbove, linesBelow, rowOf} from '../../layout/page.js';
import {
  inProse,
  lineAfter,
  lineBefore,
  sentenceAfter,
  sentenceBefore,
} from '../../layout/spans.js';
import {DATE_LABELS, NO_DATE, OTHER_SUBJECT} from '../../wording/dateLabels.js';
import {OTHER_PERIOD, RANGE_LINK, VALIDITY} from '../../wording/terms.js';
import {attachLabels, findLabels} from '../labels.js';
import {extraWords, rowBetween} from '../gaps.js';
import {findDates} from './spellings.js';

const RANGE_SCORE = 0.92;
const RANGE_START_SCORE = 0.76;
const UNEXPLAINED_SCORE = 0.58;
const DEFINED_SCORE = 0.88;

// In characters before a label.
const SUBJECT_REACH = 32;

/** A page's dates, each with the `meaning` and `score` that its surroundings give it. */
export function findMeaningfulDates(page) {
  const found = findDates(page);
  if (found.length === 0) {
    return [];
  }
  const labels = findLabels(page, DATE_LABELS).filter(
    label => !hasNoDate(label),
  );
  const labelled = attachLabels(found, labels).map(date =>
    withDefinedName(date, labels),
  );
  const dates = labelled.map(checkSubject);
  labelled.forEach((start, index) => {
    const endIndex = labelled.findIndex(
      end => end !== start && formRange(start, end),
    );
    if (endIndex >= 0) {
      [dates[index], dates[endIndex]] = asRange(dates[index], dates[endIndex]);
    }
  });
  return dates;
}

/** "Expiry date: none" must not borrow a neighbour's date. */
function hasNoDate(label) {
  const {page, box} = label;
  const beside = rowOf(page, box).find(line => line.box.left > box.right);
  const [under] = linesBelow(page, box, 2);
  const entries = [lineAfter(label), beside?.folded ?? '', under?.folded ?? ''];
  return NO_DATE.test(
    entries.find(text => /\d/.test(text) || NO_DATE.test(text)) ?? '',
  );
}

/** Contracts name a date after giving it: 1 May 2025 (the "Effective Date"). */
function withDefinedName(date, labels) {
  const opening = sentenceAfter(date).match(/^,? ?\((the |la )?"?/);
  const label =
    opening && labels.find(({start}) => start === date.end + opening[0].length);
  return label
    ? {...date, label, meaning: label.meaning, score: DEFINED_SCORE}
    : date;
}

/** Takes the meaning from a date whose label is about something else. */
function checkSubject(date) {
  const {label} = date;
  if (!label) {
    return date;
  }
  const lead = inProse(label) ? sentenceBefore(label) : lineBefore(label);
  const ownLead = lead
    .split(/\d{4}|,/)
    .at(-1)
    .slice(-SUBJECT_REACH);
  const tail = label.page.folded.slice(
    label.start,
    label.line === date.line ? date.start : label.line.end,
  );
  if (
    OTHER_SUBJECT.test(ownLead + (date.side === 'below' ? label.folded : tail))
  ) {
    return {...date, meaning: 'other'};
  }
  if (label.needsSubject && !isAboutValidity(contextOf(label))) {
    return {...date, meaning: 'to'};
  }
  return date;
}

function isAboutValidity(context) {
  return VALIDITY.test(context) && !OTHER_PERIOD.test(context);
}

function formRange(start, end) {
  const gap = gapBetween(start, end);
  const isBarePair =
    gap?.trim() === '' && !end.label && start.dayFirst < end.dayFirst;
  if (isBarePair || (gap !== null && isRangeLink(gap))) {
    return true;
  }
  const opens = ['from', 'start'].includes(start.meaning);
  const closes = end.meaning === 'to' || end.label?.needsSubject;
  return (
    opens &&
    closes &&
    (gap !== null || linesAbove(end.page, end.box, 2).includes(start.line))
  );
}

function gapBetween(start, end) {
  const text = start.page.folded.slice(start.end, end.start);
  if (start.end <= end.start && text.length < 80 && !text.includes('\n')) {
    return text;
  }
  const sideBySide =
    start.line !== end.line &&
    onSameRow(start.box, end.box) &&
    start.box.right < end.box.left;
  return sideBySide ? rowBetween(start, end) : null;
}

function isRangeLink(gap) {
  const isLinked = RANGE_LINK.test(gap) || /^ *[-~] *$/.test(gap);
  return (
    isLinked &&
    extraWords(gap).every(word => word === 'and' || RANGE_LINK.test(word))
  );
}

function asRange(start, end) {
  const context = contextOf(start);
  const scored = (date, meaning, score) => ({
    ...date,
    meaning,
    score: date.meaning === meaning ? Math.max(date.score, score) : score,
  });
  if (OTHER_PERIOD.test(context)) {
    return [scored(start, 'other', 0), scored(end, 'other', 0)];
  }
  if (VALIDITY.test(context)) {
    return [
      scored(start, 'start', RANGE_START_SCORE),
      {...scored(end, 'expiry', RANGE_SCORE), rangeHeading: context},
    ];
  }
  const isFormEntry =
    ['from', 'start'].includes(start.meaning) && !inProse(start);
  return isFormEntry
    ? [
        scored(start, 'start', UNEXPLAINED_SCORE),
        scored(end, 'expiry', UNEXPLAINED_SCORE),
      ]
    : [start, end];
}

/** What introduces a span: its sentence, or in a form the headings beside and over it. */
function contextOf(span) {
  const {page, box} = span;
  const row = rowOf(page, box)
    .filter(line => line !== span.line && line.box.left < box.left)
    .slice(-2);
  const beside = [...row.map(line => line.folded), sentenceBefore(span)].join(
    ' ',
  );
  if (VALIDITY.test(beside) || OTHER_PERIOD.test(beside)) {
    return beside;
  }
  const left = (row.at(-1) ?? span.line).box.left;
  return linesAbove(page, {...box, left}, 2.5)
    .filter(line => !line.isProse)
    .map(line => line.folded)
    .join('\n');
}
