import {
  centreOf,
  heightOf,
  middleOf,
  onSameRow,
  sharedHeight,
  sharedWidth,
  widthOf,
} from '../../text/layout/boxes.js';
import {rowOf} from '../../text/layout/page.js';
import {inProse, lineAfter} from '../../text/layout/spans.js';
import {
  columnBetween,
  isClear,
  isPassable,
  rowBetween,
  standsAlone,
} from './gaps.js';

// How near each side counts before its gap is added.
const SIDES = {
  inline: 0,
  right: 0.5,
  leftInArabic: 1,
  below: 2,
  above: 2.25,
  staggered: 3,
  left: 3.5,
};
const LOOSE_COST = 0.7;
// A value that goes on into other text may be the next column's.
const RUNS_ON_COST = 3;
const MIN_TABLE_COLUMNS = 3;
const MAX_LABEL_WORDS = 5;
const MAX_INLINE_GAP = 90;

// In heights of the text.
const MAX_GAP_BELOW = 3.2;
const MAX_GAP_IN_TABLE = 7;
const MAX_GAP_ABOVE = 2;
const MAX_STAGGER = 1.6;

const RIGHT_TO_LEFT = /\p{Script=Arabic}/u;
const RUNS_ON = /^ [a-z]{3}[^:]*\d[^:]*$/;
const OWN_VALUE = /^[^:]{0,12}: ?[a-z\d]+[^:]*$|^ \d{3}/;

/**
 * How a value stands to a label, or null if it can't be that label's: its `side`,
 * whether the pairing `isLoose`, and a `distance` that ranks competing pairs.
 */
export function placementOf(value, label) {
  const beside = inline(value, label) ?? toTheRight(value, label);
  if (beside || onSameRow(value.box, label.box)) {
    return beside ?? toTheLeft(value, label);
  }
  return below(value, label) ?? above(value, label) ?? staggered(value, label);
}

/** Whether a labelled value comes after its label, as one reads. */
export function followsItsLabel({side}) {
  return ['inline', 'right', 'below'].includes(side);
}

function placed(side, gap, isLoose = false) {
  const distance = SIDES[side] + gap + (isLoose ? LOOSE_COST : 0);
  return {side, isLoose, distance};
}

function inline(value, label) {
  const length = value.start - label.end;
  const gap = value.page.folded.slice(label.end, value.start);
  if (length < 0 || length > MAX_INLINE_GAP || gap.includes('\n')) {
    return null;
  }
  const isFormLabel = gap.trim().endsWith(':') && value.line === label.line;
  return isClear(gap) || (isFormLabel && isPassable(gap))
    ? placed('inline', length / 200, !isClear(gap))
    : null;
}

function toTheRight(value, label) {
  const isBeside =
    centreOf(value.box) > label.lastLine.box.right &&
    !value.line.isProse &&
    label.line === label.lastLine &&
    sharedHeight(value.box, label.box) > 0;
  if (!isBeside || !isPassable(rowBetween(label, value))) {
    return null;
  }
  // A tilted page, or a label of two lines, puts a value off its label's row.
  return placed(
    'right',
    (value.box.left - label.box.right) / value.page.width +
      2 * Math.abs(dropBetween(label, value)) +
      (RUNS_ON.test(lineAfter(value)) ? RUNS_ON_COST : 0),
    !isClear(rowBetween(label, value)) || !onSameRow(value.box, label.box),
  );
}

function toTheLeft(value, label) {
  const gap = (label.box.left - value.box.right) / value.page.width;
  const between =
    value.line === label.line
      ? value.page.folded.slice(value.end, label.start)
      : rowBetween(value, label);
  if (gap < 0 || inProse(label) || !standsAlone(value) || !isClear(between)) {
    return null;
  }
  if (RIGHT_TO_LEFT.test(label.text)) {
    return placed('leftInArabic', gap);
  }
  return pointsOnward(label) ? null : placed('left', gap, true);
}

function below(value, label) {
  const gap = stackedGap(wholeOf(label), value);
  if (gap > MAX_GAP_IN_TABLE || !isHeading(label) || !standsAlone(value)) {
    return null;
  }
  const between = columnBetween(label, value);
  const isFar = gap > MAX_GAP_BELOW;
  // A table's entry may sit in the middle of a tall cell, far under its heading.
  const fits = isFar
    ? [label, value].every(isInTable) && isClear(between)
    : isPassable(between);
  // A heading's second line, as in "Expiry" over "Date", brings it nearer.
  const distance = stackedDistance(
    value,
    label,
    between ? Math.max(0, gap - 1) : gap,
  );
  return fits ? placed('below', distance, isFar || !isClear(between)) : null;
}

function above(value, label) {
  const gap = stackedGap(value, wholeOf(label));
  const isCaption =
    gap <= MAX_GAP_ABOVE &&
    !inProse(label) &&
    !pointsOnward(label) &&
    standsAlone(value) &&
    isClear(columnBetween(value, label));
  return isCaption ? placed('above', stackedDistance(value, label, gap)) : null;
}

/** A form in two languages may centre a value between its labels, on a row of its own. */
function staggered(value, label) {
  const drop = dropBetween(label, value);
  const isStaggered =
    drop > 0 &&
    drop < MAX_STAGGER &&
    value.box.left > label.box.right &&
    value.text === value.line.text &&
    !inProse(label) &&
    isPassable(lineAfter(label)) &&
    rowOf(value.page, value.box).length === 1 &&
    rowOf(label.page, label.box).every(line => !/\d/.test(line.text));
  return isStaggered ? placed('staggered', drop, true) : null;
}

/** A value may be under only the first word of "Certificate expiry date", or under its translation. */
function wholeOf(label) {
  const {words, text, box} = label.line;
  const isOneLabel =
    words.length <= MAX_LABEL_WORDS || text.split('/').length === 2;
  return isOneLabel && !RIGHT_TO_LEFT.test(text) && !/\d/.test(text)
    ? {...label, box}
    : label;
}

function isHeading(label) {
  const rest = lineAfter(label);
  return !(label.line.isProse && /\w/.test(rest)) && !OWN_VALUE.test(rest);
}

const isInTable = ({page, box}) => rowOf(page, box).length >= MIN_TABLE_COLUMNS;
const pointsOnward = label => lineAfter(label).includes(':');
const dropBetween = (label, value) =>
  (middleOf(value.box) - middleOf(label.box)) / heightOf(label.box);

/** The gap between two spans in text heights; Infinity unless one is over the other. */
function stackedGap(upper, lower) {
  const height = Math.max(
    heightOf(upper.lastLine.box),
    heightOf(lower.line.box),
  );
  const stacked =
    middleOf(upper.box) < middleOf(lower.box) &&
    sharedWidth(upper.box, lower.box) > -0.5 * height;
  const gap = Math.max(0, lower.box.top - upper.box.bottom);
  return stacked ? gap / height : Infinity;
}

function stackedDistance({box: a}, {box: b}, gap) {
  const misalignment = 1 - sharedWidth(a, b) / Math.min(widthOf(a), widthOf(b));
  return 0.6 * gap + Math.min(misalignment, 1);
}
