import {middleOf} from '../layout/boxes.js';
import {inProse, lineAfter, lineBefore} from '../layout/spans.js';
import {NOT_THE_COST, TAX_SUMMARY} from '../wording/amountLabels.js';
import {LOW, MEDIUM} from './choose.js';
import {hasCents, hasMoneyMarks} from './sums.js';

const MAX_CENTS = 1e14;
const SMALLEST_COIN = 5;

const ADDS_UP_BONUS = 0.12;
const AFTER_ROUNDING_BONUS = 0.11;
const SUMMARY_PENALTY = 0.3;
const PROSE_PENALTY = 0.12;

/** The candidates for what the document costs: its total, fee or premium. */
export function amountCandidates(found, {kind}) {
  const sums = kind === 'bill' ? found.map(asRoundedTotal) : found;
  return sums
    .filter(sum => sum.cents > 0 && sum.cents < MAX_CENTS && !isNegative(sum))
    .map(sum => ({
      value: (sum.cents / 100).toFixed(hasThirdDecimal(sum) ? 3 : 2),
      score: scoreOf(sum, sums, kind),
      span: sum,
      ceiling: hasThirdDecimal(sum) ? LOW : ceilingOf(sum, kind),
      isConfirmed: kind === 'bill' && isLargestTotal(sum, sums),
    }));
}

/** A till may print its total again, rounded to the smallest coin, with no label. */
function asRoundedTotal(sum, index, sums) {
  const unrounded = sums
    .slice(Math.max(0, index - 2), index)
    .find(
      ({meaning, cents}) =>
        meaning === 'total' &&
        cents !== sum.cents &&
        sum.cents === SMALLEST_COIN * Math.round(cents / SMALLEST_COIN),
    );
  if (!unrounded) {
    return sum;
  }
  const {label, meaning, side, score} = unrounded;
  return {...sum, label, meaning, side, score, isRounded: true};
}

/** The form takes two decimals, and only the user may decide what becomes of a third. */
function hasThirdDecimal({cents}) {
  return !Number.isInteger(cents);
}

function isNegative(sum) {
  const isBracketed = !inProse(sum) && /(^|: )\($/.test(lineBefore(sum));
  return isBracketed || /(^| )-$/.test(lineBefore(sum));
}

function scoreOf(sum, sums, kind) {
  if (lostItsCents(sum, sums)) {
    return 0;
  }
  const bonus = addsUp(sum, sums) ? ADDS_UP_BONUS : 0;
  if (['total', 'fee'].includes(sum.meaning)) {
    return isCost(sum) && !totalsSomethingElse(sum, kind)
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

/** "Total income" and "Total staff" on a certificate are not what it cost. */
function totalsSomethingElse({meaning, score, label}, kind) {
  return (
    ![undefined, 'bill', 'policy', 'contract'].includes(kind) &&
    meaning === 'total' &&
    score < 0.9 * label.strength
  );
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
  const followsRounding = sums.some(
    other =>
      other.meaning === 'rounding' && other.page === sum.page && isAbove(other),
  );
  return sum.isRounded || followsRounding ? AFTER_ROUNDING_BONUS : 0;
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
  const runsOn = sum.side === 'below' && /[a-z]{3}/.test(lineAfter(sum));
  return kind === 'contract' || !hasMoneyMarks(sum) || runsOn ? MEDIUM : 1;
}
