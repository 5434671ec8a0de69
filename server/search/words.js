// Words are folded as in any other search, and so hold only letters and digits.
import {uniq} from 'es-toolkit';
import {wordsOf} from '@foredue/domain/search';

const LONGEST_WORD = 60;
// The start of a shorter word would be found on nearly every page.
const SHORTEST_PREFIX = 3;
// These scripts put no space between words, so each character counts as one.
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/gu;

export const foldedWordsOf = text => wordsOf(text.replace(UNSPACED, ' $& '));

/** "CR-2024/001755" is found whole, by each piece, and as "1755". */
export const spellingsIn = text =>
  uniq(
    foldedWordsOf(text)
      .flatMap(pieces => [
        pieces.join(''),
        ...pieces,
        ...pieces.map(piece => piece.replace(/^0+(?=\d)/, '')),
      ])
      .map(word => word.slice(0, LONGEST_WORD).toWellFormed()),
  );

const startingWith = word =>
  word.length < SHORTEST_PREFIX ? `'${word}'` : `'${word}':*`;

/** A tsquery that wants every word, whole or by all its pieces. */
export const tsqueryOf = query =>
  foldedWordsOf(query)
    .map(
      pieces =>
        `(${uniq([startingWith(pieces.join('')), pieces.map(startingWith).join('&')]).join('|')})`,
    )
    .join('&');
