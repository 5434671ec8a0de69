import {
  centreOf,
  heightOf,
  middleOf,
  onSameRow,
  sharedWidth,
  widthOf,
} from '../layout/boxes.js';
import {rowOf} from '../layout/page.js';
import {inProse, lineAfter, lineBefore} from '../layout/spans.js';
import {CURRENCY} from '../wording/amountLabels.js';
import {FILLER} from '../wording/grammar.js';

const MAX_INLINE_GAP = 90;
const MAX_EXTRA_LABEL_WORDS = 4;
const EXTRA_WORDS_FIT = 0.86;

// In heights of the text.
const MAX_GAP_BELOW = 3.2;
const MAX_GAP_ABOVE = 2;

const ASIDE = /\([^)]*\)/g;
const TIME_OR_RATE =
  /\d{1,2}[:.]\d\d(:\d\d)? ?([ap]\.? ?m\b|h\b|(?=hrs|hours|horas))|\d{1,2}:\d\d(:\d\d)?|\d{1,2} ?([ap]\.?m\b|(?=noon|horas|hrs))|[\d.,]+ ?%/g;
const CURRENCIES = new RegExp(CURRENCY, 'g');
const RIGHT_TO_LEFT = /\p{Script=Arabic}/u;

/**
 * How a value stands to a label, or null if it can't be that label's:
 * - `side`: 'inline', 'right', 'left', 'below' or 'above'
 * - `distance`: ranks the pairs that compete for a value or a label
 * - `fit`: up to 1, how surely such a placement makes a pair
 */
export function placementOf(value, label) {
  if (onSameRow(value.box, label.box)) {
    return (
      inline(value, label) ??
      toTheRight(value, label) ??
      toTheLeft(value, label)
    );
  }
  return inline(value, label) ?? below(value, label) ?? above(value, label);
}

/** Whether no words lead into a value on its own line. */
export function standsAlone(value) {
  return (
    !extraWords(lineBefore(value)).some(word => /^[a-z]{3,}$/.test(word)) ||
    (/^\W*\d/.test(value.line.text) && !value.line.isProse)
  );
}

/** The words of a gap that say something. Another script is the label's translation. */
export function extraWords(gap) {
  const rest = gap
    .replace(ASIDE, ' ')
    .replace(TIME_OR_RATE, ' ')
    .replace(CURRENCIES, ' ')
    .replace(FILLER, ' ');
  return rest.match(/[a-z\d]{2,}|\d/g) ?? [];
}

/** A form's label may run on for a few words that no table knows. */
function fitAcross(gap) {
  const words = extraWords(gap);
  if (words.length === 0) {
    return 1;
  }
  return words.length <= MAX_EXTRA_LABEL_WORDS &&
    !/\d\d/.test(words.join(' ')) &&
    !/:.*[a-z]{3}.*:/.test(gap)
    ? EXTRA_WORDS_FIT
    : 0;
}

function placed(side, distance, fit) {
  return fit > 0 ? {side, distance: distance + 5 * (1 - fit), fit} : null;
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
  const gap = value.box.left - label.box.right;
  if (
    value.line === label.line ||
    centreOf(value.box) < label.box.right ||
    value.line.isProse
  ) {
    return null;
  }
  return placed(
    'right',
    0.5 + gap / value.page.width,
    fitAcross(rowBetween(label, value)),
  );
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
    return placed('left', 1 + distance, 0.97);
  }
  return pointsOnward(label) ? null : placed('left', 3 + distance, 0.8);
}

/** The text between two spans on one row. */
export function rowBetween(first, second) {
  const middle = rowOf(first.page, second.box).filter(
    line =>
      line.box.left >= first.lastLine.box.right &&
      line.box.right <= second.line.box.left,
  );
  return [
    lineAfter(first),
    ...middle.map(line => line.folded),
    lineBefore(second),
  ].join(' ');
}

function below(value, label) {
  const gap = stackedGap(label, value);
  const isHeading = !label.line.isProse || /^\W*$/.test(lineAfter(label));
  if (
    gap > MAX_GAP_BELOW ||
    !isHeading ||
    hasOwnValue(label) ||
    !standsAlone(value)
  ) {
    return null;
  }
  return placed(
    'below',
    2 + 0.6 * gap + misalignment(value, label),
    0.98 * fitAcross(columnBetween(label, value)),
  );
}

function above(value, label) {
  const gap = stackedGap(value, label);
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
    ? placed('above', 2 + 0.6 * gap + misalignment(value, label), 0.93)
    : null;
}

const pointsOnward = label => lineAfter(label).includes(':');
const hasOwnValue = label =>
  /^[^:]{0,12}: ?[a-z\d]+[^:]*$/.test(lineAfter(label));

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

function misalignment({box: a}, {box: b}) {
  return 1 - sharedWidth(a, b) / Math.min(widthOf(a), widthOf(b));
}

function columnBetween(upper, lower) {
  return upper.page.lines
    .filter(line => line !== upper.lastLine && line !== lower.line)
    .filter(
      ({box}) =>
        middleOf(box) > upper.box.bottom && middleOf(box) < lower.box.top,
    )
    .flatMap(line => line.words)
    .filter(
      ({box}) =>
        sharedWidth(box, upper.box) > 0 || sharedWidth(box, lower.box) > 0,
    )
    .map(word => upper.page.folded.slice(word.start, word.end))
    .join(' ');
}
