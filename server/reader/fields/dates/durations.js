import {findKey} from 'es-toolkit';
import {findSpans} from '../../text/layout/spans.js';
import {NUMBER_WORD, numberFrom} from '../../wording/calendar.js';
import {phrasesOf} from '../../wording/index.js';

const UNITS = {
  years: count => ({months: 12 * count}),
  monthsUnit: count => ({months: count}),
  weeks: count => ({days: 7 * count}),
  days: count => ({days: count}),
};

const any = name => `(?:${phrasesOf(name).join('|')})`;
const UNIT = Object.keys(UNITS)
  .map(unit => `(?<${unit}>${any(unit)})`)
  .join('|');

// "3 years", "a year", "thirty-six (36) months", "3 (three) calendar years", "(1) one year".
const SPELT = `(?:(?:${NUMBER_WORD}|${any('largeNumber')})[ -]?){0,4}`;
const BRACKETED = `${SPELT}\\((?<bracketed>\\d{1,3})(?:st|nd|rd|th)?\\)(?: ${NUMBER_WORD})?`;
const COUNT = `(?:${BRACKETED}|(?<count>\\d{1,3}|${NUMBER_WORD})(?: ?\\([a-z -]+\\))?|a(?= year))`;
const EXTRA_MONTHS = `(?: ${any('and')} (?<extraMonths>\\d\\d?|${NUMBER_WORD}) (?:\\(\\d+\\) )?${any('monthsUnit')})?`;
const DURATION = new RegExp(
  `(?:\\b|(?=\\()|(?<=[a-z])(?=\\d))(?<!\\d[.,])${COUNT}[ .-]{0,2}(?:${any('unitQualifier')} )*(?:${UNIT})(?=from|[^a-z]|$)(?:\\(s\\))?${EXTRA_MONTHS}`,
  'g',
);

/** The lengths of time on a page, each with its `term`: `{months}` or `{days}`. */
export function findDurations(page) {
  return findSpans(page, DURATION)
    .map(span => ({...span, term: termOf(span.groups)}))
    .filter(({term}) => term.months > 0 || term.days > 0);
}

function termOf({bracketed, count = '1', extraMonths = '0', ...units}) {
  const term = UNITS[findKey(units, Boolean)](numberFrom(bracketed ?? count));
  return units.years ? {months: term.months + numberFrom(extraMonths)} : term;
}
