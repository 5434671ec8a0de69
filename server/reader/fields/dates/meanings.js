import {linesAbove, linesBelow, rowOf} from '../../layout/page.js';
import {
  inProse,
  lineAfter,
  lineBefore,
  sentenceAfter,
  sentenceBefore,
} from '../../layout/spans.js';
import {
  CONDITION,
  DATE_LABELS,
  ENDING,
  FORMS_APPROVAL,
  NO_DATE,
  OTHER_SUBJECT,
  SIDE_SUBJECT,
} from '../../wording/dateLabels.js';
import {attachLabels, findLabels} from '../labels.js';
import {contextOf, isAboutValidity} from './context.js';
import {withRanges} from './ranges.js';
import {findDates} from './spellings.js';

const DEFINED_SCORE = 0.88;
const ENDING_SCORE = 0.66;
const SIDE_SUBJECT_PENALTY = 0.15;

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
  return withRanges(labelled.map(checkSubject)).map(withEnding);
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
    .replace(CONDITION, '')
    .slice(-SUBJECT_REACH);
  const tail = label.page.folded.slice(
    label.end,
    label.line === date.line ? date.start : label.line.end,
  );
  const subject = [
    ownLead,
    label.isOwnSubject ? '' : label.folded,
    date.side === 'below' ? '' : tail.replace(CONDITION, ''),
  ].join('');
  if (OTHER_SUBJECT.test(subject) || datesTheForm(label)) {
    return {...date, meaning: 'other'};
  }
  if (label.needsSubject && !isAboutValidity(contextOf(label))) {
    return {...date, meaning: 'to'};
  }
  return SIDE_SUBJECT.test(subject)
    ? {...date, score: date.score - SIDE_SUBJECT_PENALTY}
    : date;
}

function datesTheForm({page, line}) {
  return [line, ...linesAbove(page, line.box, 1)].some(({folded}) =>
    FORMS_APPROVAL.test(folded),
  );
}

/** "This licence shall end on the earlier of (a)" leads to an expiry, though no label adjoins it. */
function withEnding(date) {
  const lead = sentenceBefore(date);
  const isEnd =
    [undefined, 'to'].includes(date.meaning) &&
    ENDING.test(lead) &&
    isAboutValidity(lead) &&
    !OTHER_SUBJECT.test(lead.replace(CONDITION, ''));
  return isEnd ? {...date, meaning: 'expiry', score: ENDING_SCORE} : date;
}
