// What stands between a label and a value, and whether it parts them.
import {middleOf, sharedWidth} from '../../text/layout/boxes.js';
import {rowOf} from '../../text/layout/page.js';
import {lineAfter, lineBefore} from '../../text/layout/spans.js';
import {CURRENCY} from '../../wording/currencies.js';
import {EVERY} from '../../wording/index.js';

const MAX_EXTRA_LABEL_WORDS = 4;

const SAYS_NOTHING = new RegExp(
  [
    '\\([^)]*\\)|\\([^)\\d]*$', // an aside, which may close on the next line
    '\\b(14\\d\\d([/-]\\d\\d?){2}|(\\d\\d?[/-]){2}14\\d\\d)( ?a?h)?\\b', // a Hijri date
    '\\d\\d?([:.]\\d\\d){0,2} ?([ap]\\.? ?m|hs?|hrs|hours|horas|noon)\\b', // 12.01 a.m.
    '\\d\\d?(:\\d\\d){1,2}|[\\d.,]+ ?%', // 12:01, or a rate
    CURRENCY,
  ].join('|'),
  'g',
);
const TWO_ENTRIES = /:.*[a-z]{3}.*:/;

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

export function columnBetween(upper, lower) {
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

/** The words of a gap that say something. Another script is the label's translation. */
export function extraWords(gap) {
  const rest = gap.replace(SAYS_NOTHING, ' ').replace(EVERY.filler, ' ');
  return rest.match(/[a-z\d]{2,}|\d/g) ?? [];
}

export const isClear = gap => extraWords(gap).length === 0;

/** A form's label may run on for a few words that no table knows. */
export function isPassable(gap) {
  const words = extraWords(gap);
  return (
    words.length <= MAX_EXTRA_LABEL_WORDS &&
    !words.some(word => /\d\d/.test(word) || TWO_ENTRIES.test(gap))
  );
}

/** Whether nothing but other values leads into a value on its own line. */
export function standsAlone(value) {
  return !extraWords(lineBefore(value).replace(/\S*\d\S*/g, '')).some(
    word => word.length > 2,
  );
}
