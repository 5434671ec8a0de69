import moment from 'moment';
import {rowOf} from '../../layout/page.js';
import {findSpans, sentenceAfter, sentenceBefore} from '../../layout/spans.js';
import {NUMBER_WORD, numberFrom} from '../../wording/calendar.js';
import {OTHER_SUBJECT} from '../../wording/subjects.js';
import {
  AND,
  CLAUSE_END,
  CLEAR_VALIDITY,
  COUNTED_FROM,
  FROM_ISSUE,
  NO_TERM,
  OTHER_ORIGIN,
  OTHER_TERM,
  OWN_ORIGIN,
  PROVISO,
  STARTING,
  TERM_HEDGE,
  TERM_LEAD,
  TERM_STEM,
  TERM_TAIL,
  TERM_UNITS,
  THEREAFTER,
  UNIT_QUALIFIERS,
  VALIDITY,
} from '../../wording/terms.js';
import {isOtherPeriod} from './context.js';

const UNITS = Object.entries(TERM_UNITS)
  .map(([unit, words]) => `(?<${unit}>${words})`)
  .join('|');

// "3 years", "a year", "thirty-six (36) months", "3 (three) calendar years", "(1) one year".
const BRACKETED = `[a-z -]{0,24}\\((?<bracketed>\\d{1,3})(?:st|nd|rd|th)?\\)(?: (?:${NUMBER_WORD}))?`;
const COUNT = `(?:${BRACKETED}|(?<count>\\d{1,3}|${NUMBER_WORD})(?: ?\\([a-z -]+\\))?|a(?= year))`;
const EXTRA_MONTHS = `(?: ${AND} (?<extraMonths>\\d\\d?|${NUMBER_WORD}) (?:\\(\\d+\\) )?(?:${TERM_UNITS.months}))?`;
const DURATION = `${COUNT}[ -]?${UNIT_QUALIFIERS}(?:${UNITS})(?=from|[^a-z]|$)(?:\\(s\\))?${EXTRA_MONTHS}`;
const TERMS = [
  `${TERM_LEAD}[:\\s]*${TERM_HEDGE}${DURATION}`,
  `\\ban? (?:initial )?${DURATION} ${TERM_TAIL}`,
].map(source => new RegExp(source, 'g'));
const LOOSE_TERM = new RegExp(
  `(?=\\(|\\b\\d|\\b(?:${NUMBER_WORD}))${DURATION}`,
  'g',
);

// In characters.
const LOOSE_REACH = 100;
const ORIGIN_REACH = 50;

/**
 * The spans that say how long the document lasts, each with its `length`.
 * `origin` is the date that its own sentence counts from, if any.
 */
export function findDurations(page, {dates, kind}) {
  return TERMS.flatMap(pattern => findSpans(page, pattern))
    .filter(span => isDocumentsTerm(span, kind))
    .map(span => asTerm(span, dates));
}

/** Long durations with a word on validity somewhere before them, for where no known wording leads into one. */
export function findLooseDurations(page, {dates}) {
  return findSpans(page, LOOSE_TERM)
    .map(span => asTerm(span, dates))
    .filter(term => term.length.asYears() >= 1 && mayBeTerm(term));
}

function mayBeTerm(span) {
  const {page, start, box} = span;
  const lead = sentenceBefore(span);
  const before = page.folded.slice(Math.max(0, start - LOOSE_REACH), start);
  const row = rowOf(page, box).filter(line => line !== span.line);
  return (
    [before, ...row.map(line => line.folded)].some(text =>
      TERM_STEM.test(text),
    ) &&
    !NO_TERM.test(lead) &&
    countsFromStart(lead, originOf(span))
  );
}

function asTerm(span, dates) {
  return {
    ...span,
    length: lengthOf(span.groups),
    origin: dates.find(
      date =>
        ['start', 'from'].includes(date.meaning) && inSentenceOf(span, date),
    ),
    runsFromIssue: FROM_ISSUE.test(sentenceAfter(span)),
  };
}

function lengthOf({bracketed, count = '1', extraMonths = '0', ...units}) {
  const unit = Object.keys(TERM_UNITS).find(name => units[name]);
  return moment
    .duration(numberFrom(bracketed ?? count), unit)
    .add(numberFrom(extraMonths), 'months');
}

function isDocumentsTerm(span, kind) {
  const lead = sentenceBefore(span).replace(PROVISO, '') + span.folded;
  return (
    // A contract's sentences are sifted later, by whether they speak of its own term.
    (kind === 'contract' ? VALIDITY : CLEAR_VALIDITY).test(lead) &&
    !OTHER_TERM.test(lead) &&
    !OTHER_SUBJECT.test(lead) &&
    !isOtherPeriod(lead) &&
    countsFromStart(lead, originOf(span))
  );
}

/** The words after a duration that may say what it is counted from. */
function originOf(span) {
  const [ownClause] = sentenceAfter(span)
    .replace(PROVISO, ',')
    .split(CLAUSE_END);
  return ownClause.slice(0, ORIGIN_REACH);
}

function countsFromStart(lead, origin) {
  if (THEREAFTER.test(`${lead} ${origin.trim().split(' ')[0]}`)) {
    return STARTING.test(lead);
  }
  return (
    !OTHER_ORIGIN.test(origin) &&
    (!COUNTED_FROM.test(origin) || OWN_ORIGIN.test(origin))
  );
}

function inSentenceOf(span, date) {
  return (
    date.page === span.page &&
    date.start >= span.start - sentenceBefore(span).length &&
    date.start <= span.end + sentenceAfter(span).length
  );
}
