import {inProse, lineAfter, lineBefore} from '../../text/layout/spans.js';
import {WORDS} from '../../wording/index.js';
import {CEILING, rank} from '../choose.js';
import {labelSigns} from '../labels/labels.js';

const MAX_CENTS = 1e14;
const PRICED_KINDS = [undefined, 'bill', 'policy', 'contract'];
// In characters before a label.
const QUALIFIER_REACH = 25;

/** The candidates for what the document costs: its total, fee or premium. */
export function amountCandidates({sums, kind}) {
  const candidates = sums
    .filter(sum => sum.cents > 0 && sum.cents < MAX_CENTS && !isNegative(sum))
    .map(sum => ({
      value: (sum.cents / 100).toFixed(Number.isInteger(sum.cents) ? 2 : 3),
      span: sum,
      signs: signsOf(
        sum,
        sums.filter(({page}) => page === sum.page),
        kind,
      ),
      ceiling: ceilingOf(sum, kind),
      isConfirmed: kind === 'bill' && isLargestTotal(sum, sums),
    }));
  return rank('amount', candidates);
}

function signsOf(sum, sums, kind) {
  const {meaning, cue, side} = sum;
  const centsOf = wanted =>
    sums
      .filter(other => other !== sum && other.meaning === wanted)
      .map(other => other.cents);
  const isBill = kind === 'bill';
  const addsUp = followsFrom(sum, centsOf);
  if (!['total', 'fee'].includes(meaning)) {
    // Where the total's own label is illegible, what was paid is the next best.
    const isPaid =
      meaning === 'paid' &&
      !centsOf('change').some(Boolean) &&
      !sum.isBare &&
      !inProse(sum);
    return {addsUp, standsForTotal: isPaid || (isBill && addsUp)};
  }
  return {
    ...labelSigns(sum),
    addsUp,
    notTheCost: !isCost(sum),
    // "Total income" and "Total staff" on a certificate are not what it cost.
    otherTotal:
      meaning === 'total' && sum.isLoose && !PRICED_KINDS.includes(kind),
    // On a bill a fee is one item of several, and a column's first row is too.
    item:
      isBill &&
      (meaning === 'fee' ||
        (cue === 'totalLabel' && ['below', 'above'].includes(side))),
    // Among recognised prices with cents, a whole number is one whose point was missed.
    lostItsCents:
      sum.certainty < 1 &&
      !sum.hasCents &&
      sums.filter(other => other.hasCents).length >
        Math.max(2, sums.length / 2),
  };
}

function isNegative(sum) {
  const isBracketed = !inProse(sum) && /(^|: )\($/.test(lineBefore(sum));
  return isBracketed || /(^| )-$/.test(lineBefore(sum));
}

function isCost({label, side, line, start}) {
  const end = line === label.line ? start : label.line.end;
  const wording =
    lineBefore(label).slice(-QUALIFIER_REACH) +
    label.page.folded.slice(label.start, end);
  return !['column', 'left'].includes(side) && !WORDS.notTheCost.test(wording);
}

/** Whether the page's other figures lead to this one: net plus tax, or paid less change. */
function followsFrom({cents}, centsOf) {
  const changes = centsOf('change').length > 0 ? centsOf('change') : [0];
  const taxes = centsOf('tax');
  return (
    centsOf('paid').some(paid => changes.includes(paid - cents)) ||
    centsOf('net').some(net => net < cents && taxes.includes(cents - net))
  );
}

function isLargestTotal({meaning, side, cents}, sums) {
  const prices = sums.filter(
    other => other.hasCents && !['paid', 'change'].includes(other.meaning),
  );
  return (
    meaning === 'total' &&
    ['inline', 'right'].includes(side) &&
    prices.every(price => price.cents <= cents)
  );
}

/** The form takes two decimals, and which of a contract's sums is "the" amount is the user's choice. */
function ceilingOf(sum, kind) {
  if (!Number.isInteger(sum.cents)) {
    return CEILING.low;
  }
  const runsOn = sum.side === 'below' && /[a-z]{3}/.test(lineAfter(sum));
  const isInDoubt = kind === 'contract' || sum.isBare || runsOn;
  return isInDoubt ? CEILING.medium : CEILING.high;
}
