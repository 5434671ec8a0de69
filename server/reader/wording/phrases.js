// Each language names lists of phrases, which are written in lower case:
//   (a|b)  either     x?  optional     *  up to three other words
//   {name}  any phrase of that list, in any language
// A space also matches a dot, a hyphen or nothing, since recognition drops spaces.
// A line's first choice that fits is taken, so write "due date|due", not "due|due date".

const LETTER = '[a-z\\u0400-\\u04ff\\u0620-\\u064a\\u0900-\\u0963]';
const SPACE = "[ .'-]{0,2}";
const OTHER_WORDS = "(?: [a-z']+){0,3}?";

// What recognition mistakes letters for; the 6 is an ó.
const LOOKALIKES = {i: '[il1]', l: '[li1]', o: '[o06]'};

// Arabic-Indic, Persian and Devanagari.
const ZEROS = [0x660, 0x6f0, 0x966];

/**
 * Lower case without accents, with plain quotes, dashes and digits. The length
 * stays the same, so a position in the result is also one in the original.
 */
export function fold(text) {
  return text
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”«»]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/°/g, 'o')
    .replace(/[^\n -~]/g, foldCharacter)
    .toLowerCase();
}

function foldCharacter(character) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(start => code >= start && code < start + 10);
  return zero ? String(code - zero) : character.normalize('NFD')[0];
}

export function withLookalikes(source) {
  return source.replace(/[ilo]/g, letter => LOOKALIKES[letter]);
}

/** A pattern that finds any of the phrases in folded text. */
export function anyOf(phrases, flags) {
  const choices = withLookalikes(fold(phrases.join('|')))
    .replace(/\((?!\?)/g, '(?:')
    .replace(/ \*| /g, gap => (gap === ' ' ? SPACE : OTHER_WORDS));
  return new RegExp(
    `(?<!${LETTER})(?:${choices})(?!(?<=${LETTER})${LETTER}|(?<=\\d)\\d)`,
    flags,
  );
}

/** The letters and digits by which two values count as the same. */
export function essenceOf(text) {
  return fold(text).replace(/[^\p{L}\p{N}]/gu, '');
}
