import {searchTermsOf} from '@foredue/domain/search';

const ARABIC_ARTICLE = /(?<=^| )(ال|لل)(?=\S{2})/g;

/** The words as they are written. "passportNo" and "Passport #" have two. */
export const wordsOf = text =>
  text
    .replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu, ' ')
    .replace(/[#№]|\bn\.?[º°]/giu, ' no ')
    .match(/[\p{L}\p{M}]+(?:['’]s\b)?|\p{N}+/gu) ?? [];

/** A text as it is compared: no case, accents, punctuation or Arabic article. */
export const keyOf = text =>
  searchTermsOf(wordsOf(text).join(' '))
    .map(([spelling]) => spelling)
    .join(' ')
    .replace(ARABIC_ARTICLE, '');

/**
 * Tests keys against a list of phrases with commas between them. A phrase that
 * ends in * may have any ending.
 */
export function phrases(list) {
  const anyPhrase = list
    .split(',')
    .map(phrase => keyOf(phrase) + (phrase.endsWith('*') ? '\\S*' : ''))
    .join('|');
  const whole = new RegExp(`^(${anyPhrase})$`);
  const part = new RegExp(`(^| )(${anyPhrase})( |$)`);
  return {is: key => whole.test(key), isIn: key => part.test(key)};
}
