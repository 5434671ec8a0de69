import {SMALL_WORDS} from '../wording/grammar.js';
import {fold} from '../wording/phrases.js';

/** "dti" for "Department of Trade and Industry". */
export function initialsOf(text) {
  return (fold(text).match(/[a-z][a-z']*/g) ?? [])
    .filter(word => !SMALL_WORDS.includes(word))
    .map(word => word[0])
    .join('');
}
