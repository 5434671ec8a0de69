import moment from 'moment';
import {findSpans, keepLongest} from '../../layout/spans.js';
import {
  DATE_LINKS,
  MONTH_NAMES,
  NUMBER_WORD,
  numberFrom,
} from '../../wording/calendar.js';
import {withLookalikes} from '../../wording/phrases.js';
import {RANGE_LINK} from '../../wording/terms.js';

// Years outside these are Hijri, or parts of other numbers.
const MIN_YEAR = 1950;
export const MAX_YEAR = 2099;

const MONTH_SOURCES = MONTH_NAMES.map(names => withLookalikes(names.join('|')));
const MONTHS = MONTH_SOURCES.map(source => new RegExp(`^(?:${source})$`));
const MONTH_CHOICES = MONTH_SOURCES.join('|');
const MONTH = `(?<month>${MONTH_CHOICES})`;
const ANY_MONTH = new RegExp(`\\b(?:${MONTH_CHOICES})\\b`);
// Recognition may lose part of a raised "th", or take it for a quotation mark.
const ORDINAL = `(?: ?(?:st?|[nrt']?d|t? ?h|er|ro|\\.?o|["'])|[trnm?*](?= ))?`;
// Deeds give the day twice: "second (2)", "2 dos".
const REPEAT = `(?: \\(\\d+\\)| \\(?(?:${NUMBER_WORD})\\)?)?`;
const DAY = `(?<day>\\d{1,2}|(?<![a-z])(?:${NUMBER_WORD}))${ORDINAL}${REPEAT}`;
// A printed form leaves a blank after "20".
const YEAR = `(?<year>[12]\\.?\\d{3}|20 \\d\\d(?![:.]\\d)|(?:two thousand(?: and)?|dos mil) (?:${NUMBER_WORD}))`;
const GAP = "[ ,./'-]{0,3}";
const OF = `${GAP}(?:${DATE_LINKS})?${GAP}`;
// Recognition often runs a date into the time after it.
const END = '(?=\\d\\d:\\d\\d|\\D|$)';

// The first date of "1 May to 30 June 2026" borrows the second's year.
const LATER_YEAR = `(?= ?(?:-|${RANGE_LINK.source})(?<later>[\\w ,]{5,25}?)(?<year>\\d{4}))`;

const inDigits = separator => {
  const mark = ` ?[${separator}] ?`;
  const start = `(?<!\\d|\\d[${separator}])`;
  const end = `${END}(?![${separator}]\\d{1,4}(?![\\d:${separator}]))`;
  return [
    `${start}(?<year>\\d{4})${mark}(?<month>\\d\\d?)${mark}(?<day>\\d\\d?)${end}`,
    `(?<!\\d)(?<first>\\d\\d?)${mark}(?<second>\\d\\d?)${mark}(?<year>(?:19|20)\\d\\d)(?!:\\d)${end}`,
    `${start}(?<![a-z][/-])(?<first>\\d\\d?)[${separator}](?<second>\\d\\d?)[${separator}](?<year>\\d\\d)${end}`,
  ];
};

const SPELLINGS = [
  ...['/', '.', '-'].flatMap(inDigits),
  '(?<![\\w/.,-])(?<first>\\d\\d)[/.,|-](?<second>\\d\\d)[/.,|-](?<year>20\\d\\d)(?![/.,-]?\\d)',
  // Recognition may add a space, or lose the second stroke.
  '(?<![\\w/.-])(?<first>\\d\\d)/(?<second>\\d ?\\d)/?(?<year>2 ?0 ?\\d ?\\d)(?![\\w/])',
  '(?<!\\d ?)(?<first>\\d\\d) (?<second>\\d\\d) (?<year>20\\d\\d)(?! ?\\d)',
  `(?<!\\d)${DAY}${OF}${MONTH}${OF}${YEAR}${END}`,
  `(?<!\\d)(?<day>\\d\\d?)[ /-]?${MONTH}[ /-]?'?(?<year>\\d\\d)(?![\\d:]|,? \\d{4})`,
  `${MONTH}${GAP}${DAY}(?!\\d{1,3}\\b)${OF}${YEAR}${END}`,
  `(?<!\\d)(?<year>\\d{4})[ /-]${MONTH}[ /-](?<day>\\d\\d?)(?!\\d|,? \\d{4})`,
  `(?<!\\d)${DAY}${OF}${MONTH}(?![ -]*\\d{4})${LATER_YEAR}`,
  `${MONTH} ${DAY}${LATER_YEAR}`,
  `(?<![a-z])${MONTH}${OF}${YEAR}${END}`,
  '(?<![\\w/.-])(?<month>\\d\\d)/(?<year>20\\d\\d)(?![\\w/-])',
].map(source => new RegExp(source, 'g'));

// Letters that recognition puts for digits, as in "2O26" and "2oth".
const DIGITS = {o: '0', i: '1', l: '1', z: '2'};
const MISREAD_DIGIT =
  /(?<![a-z])[oilz](?=\d)|(?<=\d)[oilz](?=s?t|[/-]\d)|(?<=\b20\d)[oz]\b/g;

// Numbers and sums are told from dates, so each page is asked three times.
const datesByPage = new WeakMap();

/**
 * The dates on a page, as spans. Each has its ISO value as read `dayFirst` and
 * `monthFirst`; the two differ only where the spelling leaves the order open.
 * `shows` names the order that a date such as 25/04/2025 proves.
 */
export function findDates(page) {
  if (!datesByPage.has(page)) {
    datesByPage.set(page, searchDates(page));
  }
  return datesByPage.get(page);
}

function searchDates(page) {
  const text = page.folded.replace(MISREAD_DIGIT, letter => DIGITS[letter]);
  const dates = SPELLINGS.flatMap(pattern => findSpans(page, pattern, text))
    .map(span => ({...span, ...readingsOf(span.groups)}))
    .filter(date => date.dayFirst);
  return keepLongest(dates);
}

function readingsOf({first, second, day, month, year, later}) {
  const fullYear = yearFrom(year) - (crossesNewYear(month, later) ? 1 : 0);
  if (first) {
    return readingsOfDigits(fullYear, Number(first), numberFrom(second));
  }
  const value = isoDate(fullYear, monthFrom(month), day ? numberFrom(day) : 1);
  return {dayFirst: value, monthFirst: value, lacksDay: !day};
}

/** "1 July to 30 June 2027" starts in 2026. */
function crossesNewYear(month, laterDate = '') {
  const [laterMonth] = laterDate.match(ANY_MONTH) ?? [];
  return laterMonth !== undefined && monthFrom(laterMonth) < monthFrom(month);
}

function readingsOfDigits(year, first, second) {
  const dayFirst = isoDate(year, second, first);
  const monthFirst = isoDate(year, first, second);
  if (dayFirst && monthFirst) {
    return {dayFirst, monthFirst};
  }
  const value = dayFirst ?? monthFirst;
  return {
    dayFirst: value,
    monthFirst: value,
    shows: dayFirst ? 'dayFirst' : 'monthFirst',
  };
}

function yearFrom(text) {
  if (/^\d\d$/.test(text)) {
    return moment.parseTwoDigitYear(text);
  }
  const inWords = text.match(/(?:thousand(?: and)?|mil) (.+)/);
  return inWords
    ? 2000 + numberFrom(inWords[1])
    : Number(text.replace(/\D/g, ''));
}

function monthFrom(text) {
  return Number(text) || MONTHS.findIndex(month => month.test(text)) + 1;
}

function isoDate(year, month, day) {
  const date = moment.utc([year, month - 1, day]);
  return date.isValid() && year >= MIN_YEAR && year <= MAX_YEAR
    ? toIso(date)
    : null;
}

export function toIso(date) {
  return date.format('YYYY-MM-DD');
}
