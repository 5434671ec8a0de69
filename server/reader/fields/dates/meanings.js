import {linesBelow, rowOf} from '../../layout/page.js';
import {lineAfter, sentenceAfter, sentenceBefore} from '../../layout/spans.js';
import {DEFINITION_OPENING, ENDING, NO_DATE} from '../../wording/dateCues.js';
import {DATE_LABELS} from '../../wording/dateLabels.js';
import {CONDITION, OTHER_SUBJECT} from '../../wording/subjects.js';
import {attachLabels, findLabels} from '../labels.js';
import {contextOf, isAboutValidity} from './context.js';
import {hasOtherSubject} from './ownership.js';
import {withRanges} from './ranges.js';
import {findDates} from './spellings.js';

const DEFINED_SCORE = 0.88;
const ENDING_SCORE = 0.66;

/** A page's dates, each with the `meaning` and `score` that its surroundings give it. */
export function findMeaningfulDates(page, heading) {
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
  return withRanges(labelled.map(date => checkSubject(date, heading))).map(
    withEnding,
  );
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
  const opening = sentenceAfter(date).match(DEFINITION_OPENING);
  const label =
    opening && labels.find(({start}) => start === date.end + opening[0].length);
  return label
    ? {...date, label, meaning: label.meaning, score: DEFINED_SCORE}
    : date;
}

/** Takes the meaning from a date whose label is about something else. */
function checkSubject(date, heading) {
  if (date.label && hasOtherSubject(date, heading)) {
    return {...date, meaning: 'other'};
  }
  return date.label?.needsSubject && !isAboutValidity(contextOf(date.label))
    ? {...date, meaning: 'to'}
    : date;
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
