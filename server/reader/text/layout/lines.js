import {MONTH} from '../../wording/calendar.js';
import {fold} from '../../wording/phrases.js';
import {enclose, heightOf, middleOf, overlap} from './boxes.js';
import {mendSpelling} from './spelling.js';
import {closeUpFigures, closeUpSpacedLetters, gapBetween} from './words.js';

// In text heights. A wider gap parts two columns, or a label from its value.
const MAX_WORD_GAP = 1;
const MAX_BLANK = 12;
const MAX_STEP = 0.4;
const MAX_SIZE_RATIO = 1.8;

// Anything longer is a signature's hash or the like, and slow to search.
const MAX_WORD_LENGTH = 150;

// Two words of a date that is spread over a form's blanks or a passport's row:
// "19th … day of May … 20 26", "14 JAN/JAN … 23", "25 … / 04 / … 2026".
const DATE_OVER_BLANKS = new RegExp(
  `^(${[
    '\\d\\d?(st|nd|rd|th) day',
    `of ${MONTH}`,
    `${MONTH},? 20(\\d\\d)?`,
    `\\S*/${MONTH} (19|20)?\\d\\d`,
    '\\d\\d? /\\S*|\\S*/ (20)?\\d\\d/?',
  ].join('|')}),?$`,
);

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const NUMBER_SIGN_ON_CODE = /^N[o°](?=[A-Z][A-Z-]*\d)/;
const DOTTED_BLANK = /\.{2,}/g;
const UNPRINTED = /[\p{C}\uFFFD]|_{2,}|-{4,}|\u0640/gu;

/** Groups a page's words into lines of `{words, text, box}`, from the top down. */
export function groupIntoLines(pageWords) {
  const words = pageWords
    .map(word => ({...word, text: tidy(word.text)}))
    .filter(word => word.text !== '' && word.text.length <= MAX_WORD_LENGTH)
    .sort((a, b) => a.box.left - b.box.left);

  const runs = [];
  for (const word of words) {
    const offset = run =>
      Math.abs(middleOf(run.at(-1).box) - middleOf(word.box));
    const [nearest] = runs
      .filter(run => follows(run.at(-1), word))
      .sort((a, b) => offset(a) - offset(b));
    if (nearest) {
      nearest.push(word);
    } else {
      runs.push([word]);
    }
  }
  return runs.map(toLine).sort((a, b) => middleOf(a.box) - middleOf(b.box));
}

/** Unifies ligatures and wide forms, and drops the blanks that forms leave to write on. */
function tidy(text) {
  return text
    .replace(UNPRINTED, '')
    .normalize('NFKC')
    .replace(DOTTED_BLANK, ' ')
    .replace(NUMBER_SIGN_ON_CODE, '$& ')
    .replace(/^_|_$/g, '')
    .trim();
}

function follows(previous, word) {
  const smaller = Math.min(heightOf(previous.box), heightOf(word.box));
  const larger = Math.max(heightOf(previous.box), heightOf(word.box));
  const step = Math.abs(middleOf(previous.box) - middleOf(word.box));
  if (step >= MAX_STEP * smaller || larger >= MAX_SIZE_RATIO * smaller) {
    return false;
  }
  const gap = Math.abs(gapBetween(previous, word)) / smaller;
  return (
    gap < MAX_WORD_GAP ||
    (gap < MAX_BLANK &&
      DATE_OVER_BLANKS.test(fold(`${previous.text} ${word.text}`)))
  );
}

function toLine(run) {
  const closed = closeUpFigures(
    closeUpSpacedLetters(run.filter(word => !isEcho(word, run))),
  );
  const words = inReadingOrder(mendSpelling(closed));
  return {
    words,
    text: words.map(word => word.text).join(' '),
    box: enclose(words.map(word => word.box)),
  };
}

/** Where two recognised runs touch, each may catch a letter of the other. */
function isEcho(word, run) {
  return (
    word.text.length === 1 &&
    word.certainty < 1 &&
    run.some(other => other.text.length > 1 && overlap(other.box, word.box))
  );
}

function inReadingOrder(words) {
  const count = pattern => words.filter(word => pattern.test(word.text)).length;
  return count(RIGHT_TO_LEFT) > 0 && count(/[a-z]{3}/) === 0
    ? words.toReversed()
    : words;
}
