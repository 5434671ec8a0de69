// A word is {text, box, certainty}.
import {enclose, heightOf} from './boxes.js';

// Recognised text is nearly always right from the first certainty, and a toss-up
// below the second. A PDF's own text has 1.
export const SURE = 0.95;
export const LEGIBLE = 0.6;

export const isLegible = ({certainty}) => certainty >= LEGIBLE;

// In text heights. A narrower gap is no space.
const LETTER_GAP = 0.15;

/** Headings such as "T R A D E  L I C E N C E" arrive as one word for each letter. */
export function closeUpSpacedLetters(words) {
  const letters = words.filter(word => /^\p{L}$/u.test(word.text));
  if (letters.length < 5 || letters.length < 0.7 * words.length) {
    return words;
  }
  const gaps = words
    .slice(1)
    .map((word, index) => gapBetween(words[index], word));
  const letterGap = gaps.toSorted((a, b) => a - b)[Math.floor(gaps.length / 2)];

  return joinWhere(
    words,
    (previous, word) =>
      gapBetween(previous, word) <= letterGap + LETTER_GAP * heightOf(word.box),
  );
}

/** A PDF that sets its figures a little apart gives "20 26" for 2026. */
export function closeUpFigures(words) {
  return joinWhere(
    words,
    (previous, word) =>
      word.certainty === 1 &&
      /[\d$][/.,-]?$/.test(previous.text) &&
      /^[/.,-]?\d/.test(word.text) &&
      Math.abs(gapBetween(previous, word)) < LETTER_GAP * heightOf(word.box),
  );
}

export function gapBetween(previous, word) {
  return word.box.left - previous.box.right;
}

export function joinWords(words) {
  return {
    text: words.map(word => word.text).join(''),
    box: enclose(words.map(word => word.box)),
    certainty: Math.min(...words.map(word => word.certainty)),
  };
}

function joinWhere(words, belongTogether) {
  const joined = [];
  for (const word of words) {
    const continues = joined.length > 0 && belongTogether(joined.at(-1), word);
    joined.push(continues ? joinWords([joined.pop(), word]) : word);
  }
  return joined;
}
