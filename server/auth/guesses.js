// Six digits are safe only while wrong guesses are few. Once an address has had
// its share, it is sent long codes, so guessing locks nobody out.
import {countUse, uncountUse, usesLeft} from '../core/access/rateLimits.js';

export const callerKey = (email, source) => `${email} ${source}`;

// The caller's comes first, so that one stranger cannot use up the address's.
const limitsOf = (email, source) => [
  ['wrongGuessesByCaller', callerKey(email, source)],
  ['wrongGuessesAtAddress', email],
];

export async function hasGuessesLeft(context, {email, source}, count) {
  const left = await Promise.all(
    limitsOf(email, source).map(limit => usesLeft(context, ...limit)),
  );
  return Math.min(...left) >= count;
}

/** Counts guesses before they are looked at, and tells whether they may be. */
export async function countGuesses(context, {email, source}, count) {
  for (const limit of limitsOf(email, source)) {
    if ((await countUse(context, ...limit, count)) > 0) {
      return false;
    }
  }
  return true;
}

export const uncountGuesses = (context, {email, source}, count) =>
  Promise.all(
    limitsOf(email, source).map(limit => uncountUse(context, ...limit, count)),
  );
