import {enclose, heightOf, middleOf, overlap} from './boxes.js';

// In text heights. A wider gap parts two columns, or a label from its value.
const MAX_WORD_GAP = 1;
const MAX_STEP = 0.4;
const MAX_SIZE_RATIO = 1.8;

// Anything longer is a signature's hash or the like, and slow to search.
const MAX_WORD_LENGTH = 150;

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const UNPRINTED = /[\p{C}\uFFFD]|_{2,}|\.{4,}|…{2,}|\u0640/gu;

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
      .filter(run => follows(run.at(-1).box, word.box))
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
    .replace(/^_|_$/g, '')
    .trim();
}

function follows(previous, box) {
  const smaller = Math.min(heightOf(previous), heightOf(box));
  const larger = Math.max(heightOf(previous), heightOf(box));
  return (
    Math.abs(middleOf(previous) - middleOf(box)) < MAX_STEP * smaller &&
    Math.abs(box.left - previous.right) < MAX_WORD_GAP * smaller &&
    larger < MAX_SIZE_RATIO * smaller
  );
}

function toLine(run) {
  const words = inReadingOrder(
    closeUpSpacedLetters(run.filter(word => !isEcho(word, run))),
  );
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

/** Headings such as "T R A D E  L I C E N C E" arrive as one word for each letter. */
function closeUpSpacedLetters(words) {
  const letters = words.filter(word => /^\p{L}$/u.test(word.text));
  if (letters.length < 5 || letters.length < 0.7 * words.length) {
    return words;
  }
  const gaps = words
    .slice(1)
    .map((word, index) => word.box.left - words[index].box.right);
  const letterGap = gaps.toSorted((a, b) => a - b)[Math.floor(gaps.length / 2)];

  const closed = [{...words[0]}];
  words.slice(1).forEach((word, index) => {
    const last = closed.at(-1);
    if (gaps[index] > letterGap + 0.15 * heightOf(word.box)) {
      closed.push({...word});
    } else {
      last.text += word.text;
      last.box = enclose([last.box, word.box]);
      last.certainty = Math.min(last.certainty, word.certainty);
    }
  });
  return closed;
}
