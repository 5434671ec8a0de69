import {KEY_WORDS} from '../wording/keyWords.js';
import {fold} from '../wording/phrases.js';

const SURE = 0.95;
const LETTERS_PER_SLIP = 5;

const RUN_ON = new RegExp(
  `(?<=[A-Z]{4})(?=${KEY_WORDS.join('|').toUpperCase()})`,
  'g',
);

/**
 * Mends what recognition does to key words: a doubtful letter ("Bertificate",
 * from blackletter), a lost initial ("ertificate", from script) and a lost
 * space between capitals ("LEASEAGREEMENT").
 */
export function mendSpelling({text, certainty}) {
  const mended =
    certainty < SURE ? text.replace(/[\p{L}\d]+/gu, nearestKeyWord) : text;
  return mended.replace(RUN_ON, ' ');
}

function nearestKeyWord(word) {
  const folded = fold(word);
  const slipsFrom = key =>
    [...key.slice(-word.length)].filter(
      (letter, index) => letter !== folded[index],
    ).length;
  const lacksInitialOf = key =>
    key.length === word.length + 1 && key[1] === folded[0];
  const [nearest] = KEY_WORDS.filter(
    key =>
      (key.length === word.length || lacksInitialOf(key)) &&
      slipsFrom(key) <= word.length / LETTERS_PER_SLIP,
  ).sort((a, b) => slipsFrom(a) - slipsFrom(b));
  if (!nearest || nearest === folded) {
    return word;
  }
  if (!/\p{Ll}{2}/u.test(word)) {
    return nearest.toUpperCase();
  }
  return /^\p{Ll}/u.test(word) && word.length === nearest.length
    ? nearest
    : nearest[0].toUpperCase() + nearest.slice(1);
}
