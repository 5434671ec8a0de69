import {findSpans, intersect, lineAfter, lineBefore} from '../layout/spans.js';
import {AMOUNT_LABELS, TAX_INCLUDED} from '../wording/amountLabels.js';
import {
  CURRENCY,
  MULTIPLES,
  THREE_DECIMAL_CURRENCIES,
} from '../wording/currencies.js';
import {findDates} from './dates/spellings.js';
import {attachLabels, findLabels} from './labels.js';

const DINAR = `(?:${THREE_DECIMAL_CURRENCIES})`;
const FIGURE = [
  "\\d{1,3}(?:,\\d\\d)*(?:[.,']\\d{3})+(?:[.,]\\d\\d)?", // 1,250.00  1.250,00  1,25,000
  '\\d{1,3}(?: \\d{3})+(?:,\\d\\d|(?= ?€))', // 1 250,00
  '(?<=[$€£] ?)\\d{1,3}(?: \\d{3})+\\.\\d\\d', // $1 250.00
  '\\d+(?: \\.|\\. )\\d\\d', // 12. 50, as tills' wide print is recognised
  `(?<=${DINAR} ?)\\d+\\.\\d{3}|\\d+\\.\\d{3}(?= ?${DINAR})`, // KWD 2100.250
  '\\d+(?:[.,]\\d\\d?)?',
].join('|');
const NOT_PART_OF_MORE = `(?![.,:/-]?\\d| ?%| ?(?:${MULTIPLES})\\b)`;
const MONEY = new RegExp(
  `(?:(?<before>${CURRENCY})\\.?[ *]*|(?<![\\w/]|\\d[.,:-]))(?<figure>${FIGURE})${NOT_PART_OF_MORE}(?: ?(?<after>${CURRENCY})(?! ?\\d))?`,
  'g',
);
const THREE_DECIMALS = new RegExp(`^${DINAR}$`);

/** The sums of money on a page, each with its `cents` and its label's meaning. */
export function findSums(page) {
  const dates = findDates(page);
  const sums = findSpans(page, MONEY)
    .filter(
      span =>
        looksLikeMoney(span) && !dates.some(date => intersect(date, span)),
    )
    .map(span => ({...span, cents: centsOf(span.groups)}));
  return sums.length > 0
    ? attachLabels(sums, findLabels(page, AMOUNT_LABELS).filter(isHeadOfLabel))
    : [];
}

export function hasCents({groups}) {
  return /[.,] ?\d\d$/.test(groups.figure);
}

export function hasMoneyMarks(span) {
  return Boolean(span.groups.before || span.groups.after) || hasCents(span);
}

/** A bare whole number counts only as the whole of a form's entry: "Fee: 500". */
function looksLikeMoney(span) {
  return (
    hasMoneyMarks(span) ||
    (/^[1-9][\d,.]{2,6}$/.test(span.text) &&
      /(^|: ?)$/.test(lineBefore(span)) &&
      lineAfter(span) === '')
  );
}

/** In "Total (incl. VAT)" the tax only qualifies the total. */
function isHeadOfLabel(label) {
  return label.meaning !== 'tax' || !TAX_INCLUDED.test(lineBefore(label));
}

function centsOf({figure, before, after}) {
  const decimals = THREE_DECIMALS.test(before ?? after)
    ? /\.(\d{1,3})$/
    : /[.,] ?(\d{1,2})$/;
  const [whole, fraction = '0'] = figure.split(decimals);
  // Not rounded: a third decimal stays as a tenth of a cent.
  return Number(`${whole.replace(/\D/g, '')}.${fraction}e2`);
}
