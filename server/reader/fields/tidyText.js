import {wordsOf} from '../wording/index.js';
import {fold} from '../wording/phrases.js';

const MAX_LENGTH = 120;
const SMALL_WORDS = wordsOf('smallWord');
const FOOTNOTE_MARK = / ?\([a-z\d]\)$|[®©]| TM\b/g;
const STRAY_PUNCTUATION = /^[^\p{L}\p{N}]+|[ ,:;*|/–—-]+\.?$/gu;
const LATIN_WORD = /[a-z]{4}/i;

/** A title or name, cut to fit its field. Of a line in two scripts, the Latin half suits the app. */
export function tidyText(text) {
  return (
    LATIN_WORD.test(text) ? text.replace(/\p{Script=Arabic}/gu, '') : text
  )
    .replace(/\s+/g, ' ')
    .replace(FOOTNOTE_MARK, '')
    .replace(STRAY_PUNCTUATION, '')
    .slice(0, MAX_LENGTH)
    .toWellFormed()
    .trim();
}

/** "dti" for "Department of Trade and Industry". */
export function initialsOf(text) {
  return (fold(text).match(/[a-z][a-z']*/g) ?? [])
    .filter(word => !SMALL_WORDS.includes(word))
    .map(word => word[0])
    .join('');
}
