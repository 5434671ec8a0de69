const MAX_LENGTH = 120;

/** A title or name without footnote marks and stray punctuation, cut to fit its field. */
export function tidyText(text) {
  return inOneScript(text)
    .replace(/\s+/g, ' ')
    .replace(/ ?\([a-z\d]\)$|[®©]| TM\b/g, '')
    .replace(/^[^\p{L}\p{N}]+|[ ,:;*|/–—-]+\.?$/gu, '')
    .slice(0, MAX_LENGTH)
    .toWellFormed()
    .trim();
}

/** Of a line in two scripts, the Latin half suits the app's languages. */
function inOneScript(text) {
  return /[a-z]{4}/i.test(text)
    ? text.replace(/\p{Script=Arabic}/gu, '')
    : text;
}
