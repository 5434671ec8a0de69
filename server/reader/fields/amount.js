import {middleOf} from '../layout/boxes.js';
import {
  findSpans,
  inProse,
  intersect,
  lineAfter,
  lineBefore,
} from '../layout/spans.js';
import {
  AMOUNT_LABELS,
  CURRENCY,
  MULTIPLES,
  NOT_THE_COST,
  TAX_INCLUDED,
  TAX_SUMMARY,
  THREE_DECIMAL_CURRENCIES,
} from '../wording/amountLabels.js';
import {LOW, MEDIUM} from './choose.js';
import {findDates} from './dates/spellings.js';
import {attachLabels, findLabels} from './labels.js';

const FIGURE = [
  "\\d{1,3}(?:,\\d\\d)*(?:[.,']\\d{3})+(?:[.,]\\d\\d)?", // 1,250.00  1.250,00  1,25,000
  '\\d{1,3}(?: \\d{3})+(?:,\\d\\d|(?= ?€))', // 1 250,00
  '\\d+(?: \\.|\\. )\\d\\d', // 12. 50, as tills' wide print is recognised
  '\\d+(?:[.,]\\d\\d?)?',
].join('|');
const NOT_PART_OF_MORE = `(?![.,:/-]?\\d| ?%| ?(?:${MULTIPLES})\\b)`;
const MONEY = new RegExp(
  `(?:(?<before>${CURRENCY})\\.?[ *]*|(?<![\\w/]|\\d[.,:-]))(?<figure>${FIGURE})${NOT_PART_OF_MORE}(?: ?(?<after>${CURRENCY})(?! ?\\d))?`,
  'g',
);
const THREE_DECIMALS = new RegExp(`^(${THREE_DECIMAL_CURRENCIES})$`);
const MAX_CENTS = 1e14;

const ADDS_UP_BONUS = 0.12;
const AFTER_ROUNDING_BONUS = 0.11;
const SUMMARY_PENALTY = 0.3;
const PROSE_PENALTY = 0.12;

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

/** The candidates for what the document costs: its total, fee or premium. */
export function amountCandidates(sums, {kind}) {
  return sums
    .filter(sum => sum.cents > 0 && sum.cents < MAX_CENTS && !isNegative(sum))
    .map(sum => ({
      value: (sum.cents / 100).toFixed(2),
      score: scoreOf(sum, sums, kind),
      span: sum,
      ceiling: ceilingOf(sum, kind),
      isConfirmed: kind === 'bill' && isLargestTotal(sum, sums),
    }));
}

function hasCents({groups}) {
  return /[.,] ?\d\d$/.test(groups.figure);
}

function hasMoneyMarks(span) {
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
  return Math.round(Number(`${whole.replace(/\D/g, '')}.${fraction}`) * 100);
}

function isNegative(sum) {
  return /(^| )-$/.test(lineBefore(sum));
}

function scoreOf(sum, sums, kind) {
  if (lostItsCents(sum, sums)) {
    return 0;
  }
  const bonus = addsUp(sum, sums) ? ADDS_UP_BONUS : 0;
  if (['total', 'fee'].includes(sum.meaning)) {
    return isCost(sum)
      ? labelScore(sum, kind) + bonus + placeScore(sum, sums)
      : 0;
  }
  // Where the total's own label is illegible, what was paid is the next best.
  const gaveChange = sums.some(
    other => other.meaning === 'change' && other.cents > 0,
  );
  if (
    sum.meaning === 'paid' &&
    !gaveChange &&
    hasMoneyMarks(sum) &&
    !inProse(sum)
  ) {
    return LOW + bonus;
  }
  return kind === 'bill' && bonus > 0 ? LOW + bonus : 0;
}

/** Among recognised prices with cents, a whole number is one whose point was missed. */
function lostItsCents(sum, sums) {
  return (
    sum.certainty < 1 &&
    !hasCents(sum) &&
    sums.filter(hasCents).length > Math.max(2, sums.length / 2)
  );
}

function isCost({label, side, line, start}) {
  const end = line === label.line ? start : label.line.end;
  const wording =
    lineBefore(label).slice(-25) + label.page.folded.slice(label.start, end);
  return side !== 'column' && side !== 'left' && !NOT_THE_COST.test(wording);
}

/** On a bill a fee is one item of several, and a column's first row is too. */
function labelScore(sum, kind) {
  const isItem =
    kind === 'bill' &&
    (sum.meaning === 'fee' ||
      (['below', 'above'].includes(sum.side) && sum.label.strength < 0.9));
  return (
    sum.score * (isItem ? 0.68 : 1) * (hasMoneyMarks(sum) ? 1 : 0.85) -
    (inProse(sum) ? PROSE_PENALTY : 0)
  );
}

/** A rounded total replaces the one before it; a tax summary's total is no total. */
function placeScore(sum, sums) {
  const isAbove = ({box}) => middleOf(box) < sum.box.top;
  if (
    sum.page.lines.some(line => isAbove(line) && TAX_SUMMARY.test(line.folded))
  ) {
    return -SUMMARY_PENALTY;
  }
  const isRounded = sums.some(
    other =>
      other.meaning === 'rounding' && other.page === sum.page && isAbove(other),
  );
  return isRounded ? AFTER_ROUNDING_BONUS : 0;
}

/** Whether the page's other figures lead to this one: net plus tax, or paid less change. */
function addsUp(sum, sums) {
  const all = meaning =>
    sums
      .filter(
        other =>
          other !== sum && other.page === sum.page && other.meaning === meaning,
      )
      .map(other => other.cents);
  const changes = all('change').length > 0 ? all('change') : [0];
  return (
    all('paid').some(paid => changes.includes(paid - sum.cents)) ||
    all('net').some(
      net => net < sum.cents && all('tax').includes(sum.cents - net),
    )
  );
}

function isLargestTotal(sum, sums) {
  return (
    sum.meaning === 'total' &&
    ['inline', 'right'].includes(sum.side) &&
    sums.every(
      other =>
        other.cents <= sum.cents ||
        ['paid', 'change'].includes(other.meaning) ||
        !hasCents(other),
    )
  );
}

/** A contract names many sums, and which is "the" amount is a matter of choice. */
function ceilingOf(sum, kind) {
  return kind === 'contract' || !hasMoneyMarks(sum) ? MEDIUM : 1;
}
