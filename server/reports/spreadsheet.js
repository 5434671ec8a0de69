// Writes CSV that Excel and LibreOffice open without changing or running a cell.
import {stringify} from 'csv-stringify/sync';

// Where decimals follow a comma, Excel splits columns at semicolons.
const DIALECTS = {
  en: {delimiter: ',', decimalMark: '.'},
  es: {delimiter: ';', decimalMark: ','},
};

const CALENDAR_NAMES = `
  january february march april may june july august september october november december
  enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre
  sept setiembre
  monday tuesday wednesday thursday friday saturday sunday
  lunes martes miércoles jueves viernes sábado domingo
`.match(/\S+/g);

// The words that a date or an amount may hold, as in "3 de mayo" and "USD 5".
const VALUE_WORDS = new Set([
  ...CALENDAR_NAMES.flatMap(name => [name, name.slice(0, 3)]),
  'de',
  ...Intl.supportedValuesOf('currency').map(code => code.toLowerCase()),
]);

// Letters that belong to a value only in their place, so not in "E-12" or "PM-3".
const NOTATIONS = [
  /(?<=\d[.,\s]{0,3})e(?=\s*[+-]?\s*\d)/, // 12E5
  /(?<=\d)t(?=\d+:)|(?<=:[\d.,]+)z$/, // 2025-03-20T10:30Z
  /(?<=\d\W{0,3})[ap]\.?\s?m\b|(?<=\d\s)[ap]$/, // 9 AM, 9 p. m., 9 p
  /\b[a-z]{1,2}\$|^s\/(?=[.\s])/, // US$5, S/ 5
];
const NOTATION = new RegExp(NOTATIONS.map(each => each.source).join('|'), 'g');

const DIGITS_AND_SIGNS = /^[\p{Nd}\p{Sc}\s.,:/%()+\-−]+$/u;
const BOOLEAN = /^(true|false|verdadero|falso)$/;

// It becomes a number, but looks the same. From 12 digits, Excel shows 1.23E+11.
const SHORT_INTEGER = /^(0|[1-9]\d{0,10})$/;

const FORMULA = /^[=+\-@＝＋－＠\t\r]/;

// An Excel that expects the other delimiter starts a new cell after it.
const BEFORE_INNER_FORMULA = /(?<=[,;])(?="*[=+\-@])/g;

/**
 * Whether it could pass for a number, date, time, percentage, amount or boolean.
 * Each region has its own patterns, so this goes by the parts, in any order.
 */
function looksLikeValue(text) {
  const lowered = text.trim().toLowerCase();
  const rest = lowered
    .replace(NOTATION, '')
    .replace(/\p{L}+/gu, word => (VALUE_WORDS.has(word) ? '' : word));
  return (
    BOOLEAN.test(lowered) ||
    (/\p{Nd}/u.test(rest) && DIGITS_AND_SIGNS.test(rest))
  );
}

const needsApostrophe = text =>
  FORMULA.test(text) || (!SHORT_INTEGER.test(text) && looksLikeValue(text));

export const dialectFor = language => DIALECTS[language];

/** Whatever a user wrote goes through this, so that it stays text. */
export function textCell(text) {
  if (!text) {
    return '';
  }
  const inert = text.replace(BEFORE_INNER_FORMULA, "'");
  return needsApostrophe(text) ? `'${inert}` : inert;
}

export const amountCell = (amount, {decimalMark}) =>
  amount?.replace('.', decimalMark) ?? '';

/** Lists of cells as CSV. Without `bom` at its start, Excel misreads UTF-8. */
export const csvText = (lines, {delimiter}, {bom = false} = {}) =>
  stringify(lines, {
    delimiter,
    bom,
    record_delimiter: 'windows',
    // Otherwise a lone \n in a cell is left unquoted, and starts a new row.
    quote_record_delimiter: true,
  });
