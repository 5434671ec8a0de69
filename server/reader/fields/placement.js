import {
  centreOf,
  enclose,
  heightOf,
  middleOf,
  onSameRow,
  sharedHeight,
  sharedWidth,
  widthOf,
} from '../layout/boxes.js';
import {linesBelow, rowOf} from '../layout/page.js';
import {inProse, lineAfter, sentenceBefore, spanAt} from '../layout/spans.js';
import {
  columnBetween,
  fitAcross,
  isOnlyFiller,
  rowBetween,
  standsAlone,
} from './gaps.js';

// How near each side counts before its gap is added, and how surely it pairs.
const SIDES = {
  inline: {distance: 0, fit: 1},
  right: {distance: 0.5, fit: 1},
  leftInArabic: {distance: 1, fit: 0.97},
  below: {distance: 2, fit: 0.98},
  above: {distance: 2.25, fit: 0.93},
  staggered: {distance: 3.5, fit: 0.85},
  left: {distance: 4, fit: 0.8},
};
const UNCLEAR_COST = 5;
// A value that goes on into other text may be the next column's.
const RUNS_ON_COST = 3;
const OFF_ROW_FIT = 0.88;
const TALL_CELL_FIT = 0.85;
const MIN_TABLE_COLUMNS = 3;
const MAX_LABEL_WORDS = 5;

const MAX_INLINE_GAP = 90;

// In heights of the text.
const MAX_GAP_BELOW = 3.2;
const MAX_GAP_IN_TABLE = 7;
const MAX_GAP_ABOVE = 2;
const MAX_STAGGER = 1.6;

const RIGHT_TO_LEFT = /\p{Script=Arabic}/u;

/**
 * How a value stands to a label, or null if it can't be that label's:
 * - `side`: a key of SIDES
 * - `distance`: ranks the pairs that compete for a value or a label
 * - `fit`: up to 1, how surely such a placement makes a pair
 */
export function placementOf(value, label) {
  const beside = inline(value, label) ?? toTheRight(value, label);
  if (onSameRow(value.box, label.box)) {
    return beside ?? toTheLeft(value, label);
  }
  return (
    beside ??
    below(value, label) ??
    above(value, label) ??
    staggered(value, label)
  );
}

function placed(side, gap, clearness) {
  const {distance, fit} = SIDES[side];
  return clearness > 0
    ? {
        side,
        distance: distance + gap + UNCLEAR_COST * (1 - clearness),
        fit: fit * clearness,
      }
    : null;
}

function inline(value, label) {
  const length = value.start - label.end;
  if (length < 0 || length > MAX_INLINE_GAP) {
    return null;
  }
  const gap = value.page.folded.slice(label.end, value.start);
  if (gap.includes('\n')) {
    return null;
  }
  const fit = fitAcross(gap);
  const isFormLabel = /: ?$/.test(gap) && value.line === label.line;
  return fit === 1 || isFormLabel ? placed('inline', length / 200, fit) : null;
}

function toTheRight(value, label) {
  const isBeside =
    centreOf(value.box) > label.lastLine.box.right &&
    sharedHeight(value.box, cellOf(label)) > 0;
  if (!isBeside || value.line.isProse || label.line !== label.lastLine) {
    return null;
  }
  // A tilted page, or a label of two lines, puts a value off its label's row.
  const isLevel = onSameRow(value.box, label.box);
  const fit = fitAcross(rowBetween(label, value)) * (isLevel ? 1 : OFF_ROW_FIT);
  const step =
    Math.abs(middleOf(value.box) - middleOf(label.box)) / heightOf(label.box);
  return placed(
    'right',
    (value.box.left - label.box.right) / value.page.width +
      2 * step +
      (/^ [a-z]{3}[^:]*\d[^:]*$/.test(lineAfter(value)) ? RUNS_ON_COST : 0),
    fit,
  );
}

/** A label of two lines, or one that ends a wrapped sentence, may have its value beside any of them. */
function cellOf(label) {
  if (!pointsOnward(label)) {
    const [under] = linesBelow(label.page, label.box, 0.6);
    return under && isOnlyFiller(under.folded)
      ? enclose([label.box, under.box])
      : label.box;
  }
  const start = label.start - sentenceBefore(label).length;
  return start < label.line.start
    ? spanAt(label.page, start, label.end).box
    : label.box;
}

function toTheLeft(value, label) {
  const gap = label.box.left - value.box.right;
  if (gap < 0 || inProse(label) || !standsAlone(value)) {
    return null;
  }
  const between =
    value.line === label.line
      ? value.page.folded.slice(value.end, label.start)
      : rowBetween(value, label);
  if (fitAcross(between) < 1) {
    return null;
  }
  const distance = gap / value.page.width;
  if (RIGHT_TO_LEFT.test(label.text)) {
    return placed('leftInArabic', distance, 1);
  }
  return pointsOnward(label) ? null : placed('left', distance, 1);
}

function below(value, label) {
  const gap = stackedGap(wholeOf(label), value);
  const isHeading = !label.line.isProse || /^\W*$/.test(lineAfter(label));
  if (
    (gap > MAX_GAP_BELOW && !inTallCell(value, label, gap)) ||
    !isHeading ||
    hasOwnValue(label) ||
    !standsAlone(value)
  ) {
    return null;
  }
  // A heading's second line, as in "Expiry" over "Date", brings it nearer.
  const between = columnBetween(label, value);
  const ownGap = between ? Math.max(0, gap - 1) : gap;
  return placed(
    'below',
    stackedDistance(value, label, ownGap),
    fitAcross(between) * (gap > MAX_GAP_BELOW ? TALL_CELL_FIT : 1),
  );
}

/** A value under "Certificate expiry date" may be under only its first word. */
function wholeOf(label) {
  const {words, text, box} = label.line;
  return words.length <= MAX_LABEL_WORDS &&
    !RIGHT_TO_LEFT.test(text) &&
    !/\d/.test(text)
    ? {...label, box}
    : label;
}

/** A table's entry may sit in the middle of a tall cell, far under its heading. */
function inTallCell(value, label, gap) {
  return (
    gap <= MAX_GAP_IN_TABLE &&
    [label, value].every(
      ({page, box}) => rowOf(page, box).length >= MIN_TABLE_COLUMNS,
    ) &&
    fitAcross(columnBetween(label, value)) === 1
  );
}

function above(value, label) {
  const gap = stackedGap(value, wholeOf(label));
  if (
    gap > MAX_GAP_ABOVE ||
    inProse(label) ||
    pointsOnward(label) ||
    !standsAlone(value)
  ) {
    return null;
  }
  const isClear = fitAcross(columnBetween(value, label)) === 1;
  return isClear
    ? placed('above', stackedDistance(value, label, gap), 1)
    : null;
}

/** A form in two languages may centre a value between its labels, on a row of its own. */
function staggered(value, label) {
  const drop =
    (middleOf(value.box) - middleOf(label.box)) / heightOf(label.box);
  const isStaggered =
    drop > 0 &&
    drop < MAX_STAGGER &&
    value.box.left > label.box.right &&
    value.text === value.line.text &&
    !inProse(label) &&
    rowOf(value.page, value.box).length === 1 &&
    rowOf(label.page, label.box).every(line => !/\d/.test(line.text));
  return isStaggered
    ? placed('staggered', drop, fitAcross(lineAfter(label)))
    : null;
}

const pointsOnward = label => lineAfter(label).includes(':');
const hasOwnValue = label =>
  /^[^:]{0,12}: ?[a-z\d]+[^:]*$|^ \d{3}/.test(lineAfter(label));

/** The gap between two spans in text heights; Infinity unless one is over the other. */
function stackedGap(upper, lower) {
  const height = Math.max(
    heightOf(upper.lastLine.box),
    heightOf(lower.line.box),
  );
  const stacked =
    middleOf(upper.box) < middleOf(lower.box) &&
    sharedWidth(upper.box, lower.box) > -0.5 * height;
  return stacked
    ? Math.max(0, lower.box.top - upper.box.bottom) / height
    : Infinity;
}

function stackedDistance({box: a}, {box: b}, gap) {
  const misalignment = 1 - sharedWidth(a, b) / Math.min(widthOf(a), widthOf(b));
  return 0.6 * gap + Math.min(misalignment, 1);
}

/** Whether a labelled value comes after its label, as one reads. */
export function followsItsLabel({side}) {
  return ['inline', 'right', 'below'].includes(side);
}
