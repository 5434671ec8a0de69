import {findSpans, sentenceAfter, sentenceBefore} from '../../layout/spans.js';
import {NUMBER_WORD, numberFrom} from '../../wording/calendar.js';
import {OTHER_SUBJECT} from '../../wording/dateLabels.js';
import {
  FROM_ISSUE,
  OTHER_ORIGIN,
  OTHER_PERIOD,
  OTHER_TERM,
  PROVISO,
  TERM_LEAD,
  TERM_TAIL,
  TERM_UNITS,
  VALIDITY,
} from '../../wording/terms.js';

const UNITS = Object.entries(TERM_UNITS)
  .map(([unit, words]) => `(?<${unit}>${words})`)
  .join('|');

// "3 years", "three (3) years", "thirty-six (36) months", "3 (three) calendar years".
const COUNT = `(?:[a-z -]{3,24}\\((?<bracketed>\\d{1,3})(?:st|nd|rd|th)?\\)|(?<count>\\d{1,3}|${NUMBER_WORD})(?: ?\\([a-z -]+\\))?)`;
const DURATION = `${COUNT}[ -]?(?:calendar |consecutive |full )?(?:${UNITS})(?![a-z])`;
const TERMS = [
  `${TERM_LEAD}[:\\s]*(?:the )?${DURATION}`,
  `\\ban? (?:initial )?${DURATION} ${TERM_TAIL}`,
].map(source => new RegExp(source, 'g'));

/**
 * The spans that say how long the document lasts, each with its `count` and
 * `unit`. `origin` is the date that its own sentence counts from, if any.
 */
export function findDurations(page, dates) {
  return TERMS.flatMap(pattern => findSpans(page, pattern))
    .filter(isDocumentsTerm)
    .map(span => ({
      ...span,
      count: numberFrom(span.groups.bracketed ?? span.groups.count),
      unit: Object.keys(TERM_UNITS).find(unit => span.groups[unit]),
      origin: dates.find(
        date =>
          ['start', 'from'].includes(date.meaning) && inSentenceOf(span, date),
      ),
      runsFromIssue: FROM_ISSUE.test(sentenceAfter(span)),
    }));
}

function isDocumentsTerm(span) {
  const lead = sentenceBefore(span).replace(PROVISO, '') + span.folded;
  const [ownClause] = sentenceAfter(span)
    .replace(PROVISO, ',')
    .split(/,| and /);
  return (
    VALIDITY.test(lead) &&
    ![OTHER_TERM, OTHER_PERIOD, OTHER_SUBJECT].some(pattern =>
      pattern.test(lead),
    ) &&
    !OTHER_ORIGIN.test(ownClause.slice(0, 50))
  );
}

function inSentenceOf(span, date) {
  return (
    date.page === span.page &&
    date.start >= span.start - sentenceBefore(span).length &&
    date.start <= span.end + sentenceAfter(span).length
  );
}
