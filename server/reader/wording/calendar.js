// Months and small numbers in words. MONTH and NUMBER_WORD are patterns' sources.
import {unzip} from 'es-toolkit';
import {wordsByLanguage, wordsOf} from './index.js';
import {withLookalikes} from './phrases.js';

const MONTH_SOURCES = unzip(wordsByLanguage('months')).map(names =>
  withLookalikes(names.join(' ').replaceAll(' ', '|')),
);
const MONTHS = MONTH_SOURCES.map(source => new RegExp(`^(?:${source})$`));

export const MONTH = `(?:${MONTH_SOURCES.join('|')})`;

export function monthFrom(text) {
  return numberFrom(text) || MONTHS.findIndex(month => month.test(text)) + 1;
}

const COUNTED = wordsOf('numbers').flatMap(run => {
  const [first, ...words] = run.split(' ');
  return words.map((word, index) => [word, Number(first) + index]);
});
const NUMBERS = new Map(
  COUNTED.map(([word, value]) => [word.replaceAll('-', ''), value]),
);

export const NUMBER_WORD = `(?:${COUNTED.map(([word]) => word)
  .sort((a, b) => b.length - a.length)
  .join('|')
  .replaceAll('-', '[ -]?')})`;

/** The value of digits, or of a match of NUMBER_WORD. */
export function numberFrom(text) {
  const closedUp = text.replace(/[ .-]/g, '');
  return NUMBERS.get(closedUp) ?? Number(closedUp);
}
