// The wording tables hold phrases, written in lower case:
//   (a|b)  either     x?  optional     *  up to three other words
// A space also matches a dot, a hyphen or nothing, since recognition drops spaces.
// The first choice that fits is taken, so write "due date|due", not "due|due date".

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

/** The source of a pattern that finds any of the phrases in folded text. */
export function sourceOf(phrases) {
  const choices = withLookalikes(fold(phrases.join('|')))
    .replaceAll('(', '(?:')
    .replace(/ \*| /g, gap => (gap === ' ' ? SPACE : OTHER_WORDS));
  return `(?<!${LETTER})(?:${choices})(?!(?<=${LETTER})${LETTER})`;
}

export function anyOf(phrases, flags) {
  return new RegExp(sourceOf(phrases), flags);
}

/**
 * Compiles rows of `{meaning, strength, phrases}`. `strength` is how surely a
 * value with that label has that meaning. A row marked `alone` counts only
 * where no other word leads into it: "Date", but not "Delivery date".
 */
export function labelTable(rows) {
  return rows.flatMap(({phrases, ...row}) =>
    phrases.map(phrase => ({...row, pattern: anyOf([phrase], 'g')})),
  );
}
