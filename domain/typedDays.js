import {compact, uniq, without} from 'es-toolkit';
import {withPlainDigits} from './characters.js';
import {firstDaysOf} from './dates.js';
import {LANGUAGES, formatDay} from './format.js';
import {day} from './schemas/fields.js';

const MONTHS = firstDaysOf(2000);

function monthNamed(word) {
  const isIt = first =>
    LANGUAGES.some(language =>
      formatDay(first, language, 'month').toLowerCase().startsWith(word),
    );
  return word.length >= 3 ? String(MONTHS.findIndex(isIt) + 1) : '';
}

function dayOf(year, month, date) {
  const text = [
    year.length === 2 ? `20${year}` : year,
    month.padStart(2, '0'),
    date.padStart(2, '0'),
  ].join('-');
  return day.safeParse(text).data;
}

/** Every day that a typed date could mean, the day-first reading first. */
export function readingsOfDay(typed) {
  const text = withPlainDigits(typed)
    .trim()
    .toLowerCase()
    .replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1 $2 $3');
  const yearFirst =
    /^(?:19|20)\d{6}$/.test(typed.trim()) &&
    dayOf(...typed.trim().match(/^\d{4}|\d\d/g));
  if (yearFirst) {
    return [yearFirst];
  }
  const parts = without(
    text.match(/\d+|\p{L}+/gu) ?? [],
    'de',
    'del',
    'of',
    'st',
    'nd',
    'rd',
    'th',
  );
  if (parts.length !== 3) {
    return [];
  }
  const isWord = parts.map(part => /\D/.test(part));
  const [first, second, third] = parts.map((part, place) =>
    isWord[place] ? monthNamed(part) : part,
  );
  if (first.length === 4) {
    return compact([dayOf(first, second, third)]);
  }
  return uniq(
    compact([
      !isWord[0] && dayOf(third, second, first),
      !isWord[1] && dayOf(third, first, second),
    ]),
  );
}
