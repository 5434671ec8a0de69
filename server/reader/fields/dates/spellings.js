import {memoize} from 'es-toolkit';
import {findSpans, intersect, keepLongest} from '../../text/layout/spans.js';
import {
  MONTH as ANY_MONTH,
  monthFrom,
  NUMBER_WORD,
  numberFrom,
} from '../../wording/calendar.js';
import {phrasesOf, WORDS} from '../../wording/index.js';
import {dayOf} from './days.js';

const MONTH = `(?<month>${ANY_MONTH})`;
// Recognition may lose part of a raised "th", or take it for a quotation mark.
const ORDINAL = `(?: ?(?:st?|[nrt']?d|t? ?h|er|ro|\\.?o|["'])|[trnm?*](?= ))?`;
// Deeds give the day twice: "second (2)", "2 dos".
const REPEAT = `(?: \\(\\d+\\)| \\(?${NUMBER_WORD}\\)?)?`;
const DAY = `(?<day>\\d{1,2}|(?<![a-z])${NUMBER_WORD})${ORDINAL}${REPEAT}`;
// A printed form leaves a blank after "20".
const YEAR = `(?:(?<year>[12]\\.?\\d{3}|20 \\d\\d(?![:.]\\d))|${WORDS.twoThousand.source} (?<spelt>${NUMBER_WORD}))`;
const ANY_YEAR = '[ .]{0,2}(?<year>(?:19|20)?\\d\\d)(?![\\d:])';
const GAP = "[ ,./'-]{0,3}";
const OF = `${GAP}(?:${phrasesOf('dateLink').join('|')})?${GAP}`;
// Recognition often runs a date into the time after it.
const END = '(?=\\d\\d:\\d\\d|\\D|$)';
// The first date of "1 May to 30 June 2026" borrows the second's year.
const LATER_YEAR = `(?= ?(?:-|${WORDS.rangeLink.source})(?<later>[\\w ,]{5,25}?)(?<year>\\d{4}))`;
const LATER_MONTH = new RegExp(`\\b${ANY_MONTH}\\b`);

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

// From the surest to the least. A later clarity counts only where no earlier one has a date.
const SPELLINGS = Object.entries({
  plain: [
    ...['/', '.', '-'].flatMap(inDigits),
    '(?<![\\w/.,-])(?<first>\\d\\d)[/.,|:-](?<second>\\d ?\\d)[/.,|-](?<year>20\\d\\d)(?![/.,-]?\\d)',
    '(?<!\\d)(?<first>\\d\\d) (?<second>\\d\\d) (?<year>(?:19|20)\\d\\d)(?!\\d)',
    `(?<!\\d)${DAY}${OF}${MONTH}${OF}${YEAR}${END}`,
    `(?<!\\d)(?<day>\\d\\d?)[ /-]?${MONTH}[ /-]?'?(?<year>\\d\\d)(?![a-z]?\\d|:|,? \\d{4})`,
    // A passport gives its month in two languages, of which we may know only one.
    `(?<!\\d)(?<day>\\d\\d?) ?${MONTH}(?:[ .-]*/ ?[a-z][a-z\\d]{2,4}?|[ il17]{0,3}${ANY_MONTH})${ANY_YEAR}`,
    `(?<!\\d)(?<day>\\d\\d)(?: \\w{1,2} ?/| ?/| ?\\w?[a-z]{2,4}(?:\\.? ?/|[il1])) ?${MONTH}${ANY_YEAR}`,
    `${MONTH}${GAP}${DAY}(?!\\d{1,3}\\b)${OF}${YEAR}${END}`,
    `(?<!\\d)(?<year>\\d{4})[ /-]${MONTH}[ /-](?<day>\\d\\d?)(?!\\d|,? \\d{4})`,
    `(?<!\\d)${DAY}${OF}${MONTH}(?![ -]*\\d{4})${LATER_YEAR}`,
    `${MONTH} ${DAY}${LATER_YEAR}`,
  ],
  blurred: [
    // Run into other digits; then written on a dotted line; then with a stroke lost or read as a figure.
    '\\d{0,12}(?<first>\\d\\d)(?<mark>[/. -])(?<second>\\d\\d)\\k<mark>(?<year>20\\d\\d)',
    '(?<![\\d/-])(?<first>\\d[. ]?\\d?)[ .]*[/|.-][ .]*(?<second>\\d[. ]?\\d?)[ .]*[/|.-][ .]*(?<year>2[. ]?0[. ]?\\d[. ]?\\d)(?!\\d)',
    '(?<![\\d/-])(?=\\d{2,5}[/.-])(?<first>\\d\\d)[/.17-]?(?<second>\\d\\d)[/.17 -]?(?<year>(?:19|20)\\d\\d)(?![\\d/])',
    `(?<![\\d:])(?<day>\\d\\d) [a-z]{3,4} ${MONTH}${ANY_YEAR}(?!,? \\d{4})`,
  ],
  dayless: [
    `(?<![a-z])${MONTH}${OF}${YEAR}${END}`,
    '(?<![\\w/.-])(?<month>\\d\\d?)/(?<year>20\\d\\d)(?![\\w/-])',
  ],
  bare: [
    '(?<![\\w/])(?<first>\\d[. ]?\\d)(?:[ ./|)-]{0,3}| ?1)(?<second>\\d[. ]?\\d)(?:[ ./|)-]{0,3}| ?1)(?<year>(?:19|2[. ]?0)?[. ]?\\d[. ]?\\d)(?![/-]?\\w)',
  ],
}).map(([clarity, sources]) => ({
  clarity,
  patterns: sources.map(source => new RegExp(source, 'g')),
}));

// Letters that recognition puts for digits, as in "2O26" and "2oth"; and more in handwriting.
const DIGITS = {o: 0, i: 1, l: 1, z: 2, q: 2, y: 4, s: 5, b: 6, g: 6};
const SCRAWLED_DIGIT =
  /(?<![a-z])[oilzqysbg](?=\d)|(?<=\d\.?)[oilzqysbg](?![a-z])/g;
const MISREAD_DIGIT =
  /(?<![a-z])[oilz](?=\d)|(?<=\d)[oilz](?=s?t|[/-]\d)|(?<=\b20\d)[oz]\b/g;

/**
 * The dates on a page, as spans with their `clarity`. Each has its value as read
 * `dayFirst` and `monthFirst`; the two differ only where the spelling leaves the
 * order open. `shows` names the order that a date such as 25/04/2025 proves.
 */
export const findDates = memoize(searchDates, {cache: new WeakMap()});

/** Those that could be no number or sum. */
export const findPlainDates = page =>
  findDates(page).filter(date => date.clarity === 'plain');

function searchDates(page) {
  const dates = [];
  for (const {clarity, patterns} of SPELLINGS) {
    const misread = clarity === 'bare' ? SCRAWLED_DIGIT : MISREAD_DIGIT;
    const text = page.folded.replace(misread, letter => DIGITS[letter]);
    const found = patterns
      .flatMap(pattern => findSpans(page, pattern, text))
      .map(span => ({...span, clarity, ...readingsOf(span.groups)}))
      .filter(
        date => date.dayFirst && !dates.some(other => intersect(date, other)),
      );
    dates.push(...keepLongest(found));
  }
  return dates.sort((a, b) => a.start - b.start);
}

function readingsOf({
  first,
  second,
  day = '1',
  month,
  year,
  spelt,
  later = '',
}) {
  const ownYear = numberFrom(year ?? spelt);
  if (first) {
    const dayFirst = dayOf(ownYear, numberFrom(second), numberFrom(first));
    const monthFirst = dayOf(ownYear, numberFrom(first), numberFrom(second));
    const date = {dayFirst, monthFirst};
    return dayFirst && monthFirst
      ? date
      : settled(date, dayFirst ?? monthFirst);
  }
  // "1 July to 30 June 2027" starts in 2026.
  const [laterMonth = month] = later.match(LATER_MONTH) ?? [];
  const yearsEarlier = monthFrom(laterMonth) < monthFrom(month) ? 1 : 0;
  const value = dayOf(
    ownYear - yearsEarlier,
    monthFrom(month),
    numberFrom(day),
  );
  return {dayFirst: value, monthFirst: value};
}

/** A date that is known to have this one of its readings. */
export function settled(date, value) {
  const order = date.dayFirst === value ? 'dayFirst' : 'monthFirst';
  const shows = date.dayFirst === date.monthFirst ? date.shows : order;
  return {...date, dayFirst: value, monthFirst: value, shows};
}
