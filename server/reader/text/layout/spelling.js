import {distance} from 'fastest-levenshtein';
import {wordsOf} from '../../wording/index.js';
import {fold} from '../../wording/phrases.js';
import {joinWords, LEGIBLE, SURE} from './words.js';

const LETTERS_PER_SLIP = 5;
// A shorter word with a letter more or less is as likely to be another word.
const MIN_LENGTH_TO_RESIZE = 7;
const MAX_PIECES = 6;

const KEY_WORDS = wordsOf('keyWord');
const MONTH_NAMES = wordsOf('months').map(names => names.split(' ')[0]);
const KNOWN = new Set([...KEY_WORDS, ...MONTH_NAMES]);
const PREFIXES = wordsOf('prefix').join('|').toUpperCase();
const RUN_ON = new RegExp(
  `(?<=[A-Z']{4})(?<!${PREFIXES})(?=${KEY_WORDS.join('|').toUpperCase()})`,
  'g',
);
const ZERO_FOR_O = /(?<=\b[A-Z]+)0(?=[A-Z]+\b)|(?<=\b[A-Z]{4,})0\b/g;

// Words too short to mend by likeness, as recognition tends to give them.
const SHORT_MISREADINGS = [
  [/^D[aou][tlcfn][ec](?=\W|$)/, 'Date'],
  [/^([cung]f|o[lte])$/, 'of'],
  [/^([CG]F|OE)$/, 'OF'],
];

/**
 * Mends what recognition does to the key words of a line: a doubtful letter
 * ("Bertificate", from blackletter), a lost one ("ertificate", from script), a
 * stray space ("INVOI CE") and a lost space between capitals ("LEASEAGREEMENT").
 */
export function mendSpelling(words) {
  return words.every(word => word.certainty === 1)
    ? words
    : joinBrokenWords(words).map(mendWord);
}

function joinBrokenWords(words) {
  const joined = [];
  for (let start = 0; start < words.length;) {
    const count = piecesOfKeyWord(words.slice(start, start + MAX_PIECES));
    joined.push(joinWords(words.slice(start, start + count)));
    start += count;
  }
  return joined;
}

/** How many of these words, from the first, spell a key word; 1 if none do. */
function piecesOfKeyWord(words) {
  const pieces = words.map(word => fold(word.text));
  const last = pieces.findIndex((_, index) =>
    KNOWN.has(pieces.slice(0, index + 1).join('')),
  );
  return Math.max(last, 0) + 1;
}

function mendWord(word) {
  if (word.certainty === 1) {
    return word;
  }
  const text =
    word.certainty < SURE
      ? mendShortWord(word.text).replace(/[\p{L}\d]{5,}/gu, nearestKeyWord)
      : word.text;
  return withLetterO({...word, text: text.replace(RUN_ON, ' ')});
}

/** A code may really have a zero there, so the word is no longer sure. */
function withLetterO(word) {
  const text = word.text.replace(ZERO_FOR_O, 'O');
  return text === word.text
    ? word
    : {...word, text, certainty: Math.min(word.certainty, LEGIBLE)};
}

function mendShortWord(text) {
  return SHORT_MISREADINGS.reduce(
    (mended, [misread, meant]) => mended.replace(misread, meant),
    text,
  );
}

function nearestKeyWord(word) {
  const folded = fold(word);
  const [nearest] = KEY_WORDS.filter(key => isSlipFor(folded, key)).sort(
    (a, b) => distance(folded, a) - distance(folded, b),
  );
  // "Licensee" and "recertification" are key words with more to them.
  if (!nearest || folded.includes(nearest)) {
    return word;
  }
  if (!/\p{Ll}{2}/u.test(word)) {
    return nearest.toUpperCase();
  }
  return /^\p{Ll}/u.test(word) && word.length >= nearest.length
    ? nearest
    : nearest[0].toUpperCase() + nearest.slice(1);
}

function isSlipFor(word, key) {
  const lengthGap = Math.abs(key.length - word.length);
  return (
    lengthGap <= (key.length >= MIN_LENGTH_TO_RESIZE ? 1 : 0) &&
    distance(word, key) <= word.length / LETTERS_PER_SLIP
  );
}
