import {
  findSpans,
  intersect,
  lineAfter,
  lineBefore,
} from '../../text/layout/spans.js';
import {CURRENCY} from '../../wording/currencies.js';
import {phrasesOf, WORDS} from '../../wording/index.js';
import {findPlainDates} from '../dates/spellings.js';
import {attachLabels, findLabels, labelTable} from '../labels/labels.js';
import {hasThreeDecimals, marksOn} from './currency.js';

const LABELS = labelTable({
  grandTotalLabel: {meaning: 'total'},
  totalLabel: {meaning: 'total', isVague: true},
  feeLabel: {meaning: 'fee'},
  chargeLabel: {meaning: 'fee', isVague: true},
  amountLabel: {meaning: 'fee', isVague: true, alone: true},
  netLabel: {meaning: 'net'},
  taxLabel: {meaning: 'tax', isVague: true},
  paidLabel: {meaning: 'paid', isVague: true},
  changeLabel: {meaning: 'change'},
  roundingLabel: {meaning: 'rounding'},
  otherSumLabel: {meaning: 'other'},
});

const FIGURE = [
  "\\d{1,3}(?:,\\d\\d)*(?:[.,']\\d{3})+(?:[.,]\\d\\d)?", // 1,250.00  1.250,00  1,25,000
  '\\d{1,3}(?: \\d{3})+(?:,\\d\\d|(?= ?€))', // 1 250,00
  '(?<=[$€£] ?)\\d{1,3}(?: \\d{3})+\\.\\d\\d', // $1 250.00
  '\\d+(?: \\.|\\. )\\d\\d', // 12. 50, as tills' wide print is recognised
  '\\d+(?:\\.\\d{3}|[.,]\\d\\d?)?',
].join('|');
const NOT_PART_OF_MORE = `(?![.,:/-]?\\d| ?%| ?(?:${phrasesOf('multiple').join('|')})\\b)`;
const MONEY = new RegExp(
  `(?:(?<before>${CURRENCY})\\.?[ *]*|(?<![\\w/]|\\d[.,:-]))(?<figure>${FIGURE})${NOT_PART_OF_MORE}(?: ?(?<after>${CURRENCY})(?! ?\\d))?`,
  'g',
);
const WHOLE_NUMBER = /^[1-9][\d,.]{2,8}$/;
const TWO_DECIMALS = /[.,] ?(\d{1,2})$|(?<=\d{4})\.(\d{3})$/;
const THREE_DECIMALS = /\.(\d{1,3})$/;

/** The sums of money on a page, each with its `cents`, its currency's `mark` and its label's meaning. */
export function findSums(page) {
  const dates = findPlainDates(page);
  const [usualMark] = marksOn(page.folded);
  const sums = findSpans(page, MONEY)
    .map(span => toSum(span, usualMark))
    .filter(
      sum => looksLikeMoney(sum) && !dates.some(date => intersect(date, sum)),
    );
  return sums.length > 0
    ? attachLabels(sums, findLabels(page, LABELS).filter(isHeadOfLabel))
    : [];
}

function toSum(span, usualMark) {
  const {figure, before, after} = span.groups;
  const mark = after ?? before;
  const decimals = hasThreeDecimals(mark ?? usualMark)
    ? THREE_DECIMALS
    : TWO_DECIMALS;
  const [whole, ...rest] = figure.split(decimals);
  const fraction = rest.join('');
  // Not rounded: a third decimal stays as a tenth of a cent.
  const cents = Number(`${whole.replace(/\D/g, '')}.${fraction}e2`);
  const hasCents = fraction.length >= 2;
  return {...span, mark, cents, hasCents, isBare: !mark && !hasCents};
}

/** A bare whole number counts only as the whole of a form's entry: "Fee: 500". */
function looksLikeMoney(sum) {
  const isEntry = /(^|: ?)$/.test(lineBefore(sum)) && lineAfter(sum) === '';
  return !sum.isBare || (isEntry && WHOLE_NUMBER.test(sum.text));
}

function isHeadOfLabel(label) {
  return label.meaning !== 'tax' || !WORDS.taxIncluded.test(lineBefore(label));
}
