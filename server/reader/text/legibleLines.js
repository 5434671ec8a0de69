import {sumBy} from 'es-toolkit';
import {asFractions} from './layout/boxes.js';
import {isLegible} from './layout/words.js';

const MIN_LEGIBLE_SHARE = 0.6;
const WORD_OR_NUMBER = /[\p{L}\p{M}]{2}|\p{N}.*\p{N}/u;
// The fillers of a machine-readable zone, or a signature's hash.
const MACHINE_TEXT = /<<|[\w+/=]{45}/;

/** The lines of a laid-out page that a person could use, as `{text, box}`. */
export function legibleLines(page) {
  return page.lines
    .filter(isReadable)
    .map(({text, box}) => ({text, box: asFractions(box, page)}));
}

/** Signatures, stamps and unknown scripts are recognised as runs of doubtful letters. */
function isReadable({text, words}) {
  const lengthOf = some => sumBy(some, word => word.text.length);
  return (
    WORD_OR_NUMBER.test(text) &&
    !MACHINE_TEXT.test(text) &&
    lengthOf(words.filter(isLegible)) >= MIN_LEGIBLE_SHARE * lengthOf(words)
  );
}
