// What stands between a label and a value, and whether it parts them.
import {middleOf, sharedWidth} from '../layout/boxes.js';
import {rowOf} from '../layout/page.js';
import {lineAfter, lineBefore} from '../layout/spans.js';
import {CURRENCY} from '../wording/currencies.js';
import {HIJRI_DATE, TIME_OF_DAY} from '../wording/calendar.js';
import {FILLER} from '../wording/grammar.js';

const MAX_EXTRA_LABEL_WORDS = 4;
const EXTRA_WORDS_FIT = 0.86;

// An aside may close on the next line.
const ASIDE = /\([^)]*\)|\([^)\d]*$/g;
const RATE = /[\d.,]+ ?%/g;
const CURRENCIES = new RegExp(CURRENCY, 'g');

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
  const rest = gap
    .replace(ASIDE, ' ')
    .replace(HIJRI_DATE, ' ')
    .replace(TIME_OF_DAY, ' ')
    .replace(RATE, ' ')
    .replace(CURRENCIES, ' ')
    .replace(FILLER, ' ');
  return rest.match(/[a-z\d]{2,}|\d/g) ?? [];
}

/** A form's label may run on for a few words that no table knows. */
export function fitAcross(gap) {
  const words = extraWords(gap);
  if (words.length === 0) {
    return 1;
  }
  const holdsOtherEntry =
    words.some(word => /\d\d/.test(word)) || /:.*[a-z]{3}.*:/.test(gap);
  return words.length > MAX_EXTRA_LABEL_WORDS || holdsOtherEntry
    ? 0
    : EXTRA_WORDS_FIT;
}

/** Whether nothing but other values leads into a value on its own line. */
export function standsAlone(value) {
  return !extraWords(lineBefore(value).replace(/\S*\d\S*/g, '')).some(
    word => word.length > 2,
  );
}

/** "Date:", under "Expiry". */
export function isOnlyFiller(text) {
  return /^[a-z :]+$/.test(text) && extraWords(text).length === 0;
}
