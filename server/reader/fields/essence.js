import {fold} from '../wording/phrases.js';

/** The letters and digits by which two values count as the same. */
export function essenceOf(value) {
  return fold(value).replace(/[^\p{L}\p{N}]/gu, '');
}
