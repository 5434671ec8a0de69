import {withPlainDigits} from './characters.js';

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  // Arabic letters that are written for one another, and the line that only stretches a word.
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ٱ: 'ا',
  ـ: '',
};
const ODD_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Folding can lengthen text, and an index entry holds only about 2,700 bytes.
const MAX_SEARCHED = 800;

const fold = text =>
  withPlainDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(ODD_LETTER, letter => PLAIN_LETTERS[letter]);

const piecesOf = text => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** A name or number as it is compared: with no case, accents, spaces or punctuation. */
export const comparable = text => piecesOf(text ?? '').join('');

/** Each word as the pieces that its punctuation leaves. */
export const wordsOf = text =>
  text
    .split(/\s+/)
    .map(piecesOf)
    .filter(pieces => pieces.length > 0);

/** What the server's search looks in. A number is one word, however it is spaced. */
export const searchTextOf = ({title, number, issuer, holder}) =>
  [
    ...wordsOf(title),
    piecesOf(number ?? ''),
    ...wordsOf(issuer ?? ''),
    ...wordsOf(holder ?? ''),
  ]
    .map(pieces => pieces.join(''))
    .join(' ')
    .slice(0, MAX_SEARCHED);

/**
 * The spellings of each typed word, one of which must be found: "fire-safety"
 * finds both "Firesafety" and "Fire safety". They hold only letters, digits
 * and spaces.
 */
export const searchTermsOf = query =>
  wordsOf(query).map(pieces => [
    ...new Set([pieces.join(''), pieces.join(' ')]),
  ]);

/** Those of the records whose `searchText` has every word. Blank finds all, and punctuation alone nothing. */
export function foundBy(query, records) {
  const terms = searchTermsOf(query);
  const narrow = (left, [joined, spaced = joined]) =>
    left.filter(
      ({searchText}) =>
        searchText.includes(joined) || searchText.includes(spaced),
    );
  return terms.length === 0 && query.trim()
    ? []
    : terms.reduce(narrow, records);
}

export const matchesSearch = (document, query) =>
  foundBy(query, [{searchText: searchTextOf(document)}]).length > 0;
