// A cell is null, a text, a number, or {day} where the file itself holds a date.
import {MONTHS} from './vocabulary/values.js';
import {keyOf} from './words.js';

const INVISIBLE =
  /(?![\t\n\r])[\p{Cc}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const STANDS_FOR_BLANK = /^(NULL|[-–—]*)$/;
const FORMULA_SIGN = /^[=+\-@＝＋－＠]/;
const BEFORE_INNER_FORMULA = /(?<=[,;])'(?="*[=+\-@])/g;
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';

export const isFilled = cell => cell !== null && cell !== undefined;

export const textOf = cell => String(cell?.day ?? cell ?? '');

export const lineOf = cell => textOf(cell).replace(/\s+/g, ' ');

export const inPlainDigits = text =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => ARABIC_DIGITS.indexOf(digit) % 10);

/** Whether a spreadsheet would turn the text into a formula, number or date. */
const needsApostrophe = text =>
  FORMULA_SIGN.test(text) ||
  (text.match(/[\p{L}']+/gu) ?? []).every(
    word => /^(e|t|am|pm|true|false)$/i.test(word) || MONTHS.has(keyOf(word)),
  );

/** The cell for a text, without the marks that exports add to keep it a text. */
export function textCell(written) {
  const text = written.toWellFormed().replace(INVISIBLE, '').trim();
  if (STANDS_FOR_BLANK.test(text)) {
    return null;
  }
  const isMarked = text.startsWith("'") && needsApostrophe(text.slice(1));
  const unmarked = isMarked ? text.slice(1) : text.replace(/^="(.*)"$/, '$1');
  return unmarked.replace(BEFORE_INNER_FORMULA, '').trim() || null;
}
