// Reads costs. What the mark in 1,200 means is settled by the whole column.
import {CURRENCIES, fromCents, toCents} from '@foredue/domain/money';
import {readAmount} from '@foredue/domain/typedAmounts';
import {compact, uniq} from 'es-toolkit';
import {inPlainDigits, textOf} from './cells.js';
import {CURRENCY_SIGNS} from './vocabulary/values.js';

const THOUSANDS_MARKS = {en: ',', es: '.'};
const OTHER_MARK = {'.': ',', ',': '.'};
const FIGURE = /(?:(?<!\p{L})[.,])?\d(?:[\d.,' ]*\d)?/u;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The code for a sign or a code; null for "$", and undefined for anything else. */
export function currencyOf(text) {
  const sign = text.toUpperCase().replace(/[\s.]/g, '');
  const code = sign.replace('$', '');
  return CURRENCIES.includes(code) ? code : CURRENCY_SIGNS.get(sign);
}

/** The currency in a header such as "Fee (AED)". */
export const currencyIn = header =>
  header
    .match(/[€£₹]|(R|US)\$|(?<![^ (_])[A-Z]{3}(?=\)|$)|(?<=_)(usd|eur|gbp)$/g)
    ?.map(currencyOf)
    .find(Boolean);

function partsOf(cell) {
  const text = inPlainDigits(textOf(cell))
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'");
  const [figure = ''] = FIGURE.exec(text) ?? [];
  return {figure, sign: text.replace(figure, '').trim()};
}

/** The decimal mark that a figure shows by itself, if it does. */
function decimalMarkOf(figure) {
  const marks = figure.match(/[.,]/g);
  if (!marks || THOUSANDS_OR_DECIMALS.test(figure)) {
    return undefined;
  }
  const last = marks.at(-1);
  return marks.at(-2) === last ? OTHER_MARK[last] : last;
}

function readFigure(figure, mark) {
  const [whole, decimals = '', ...more] = figure.split(mark);
  const {amount} = readAmount(
    `${whole}${mark}${decimals.padEnd(2, '0').slice(0, 2)}`,
  );
  if (!amount || more.length > 0 || /\D/.test(decimals)) {
    return {code: 'bad_amount'};
  }
  return {
    amount: fromCents(toCents(amount) + BigInt(decimals[2] >= '5')),
    isRounded: /[1-9]/.test(decimals.slice(2)),
  };
}

function readCost(cell, columnMark, language) {
  const {figure, sign} = partsOf(cell);
  if (!/[1-9]/.test(figure)) {
    return {};
  }
  const currency = sign ? currencyOf(sign) : null;
  if (currency === undefined) {
    return {code: 'bad_amount'};
  }
  if (typeof cell === 'number' || !THOUSANDS_OR_DECIMALS.test(figure)) {
    return {currency, ...readFigure(figure, decimalMarkOf(figure) ?? '.')};
  }
  const thousands = THOUSANDS_MARKS[language];
  return columnMark || figure.includes(thousands)
    ? {currency, ...readFigure(figure, columnMark ?? OTHER_MARK[thousands])}
    : {code: 'ambiguous_amount'};
}

export function looksLikeAmount(cell) {
  const {figure, sign} = partsOf(cell);
  return figure !== '' && (sign === '' || currencyOf(sign) !== undefined);
}

/** Gives {amount, currency, isRounded}, {code}, or {} for no cost, for each cell. */
export function readCostColumn(cells, language) {
  const typed = cells.filter(
    cell => typeof cell === 'string' && looksLikeAmount(cell),
  );
  const marks = uniq(
    compact(typed.map(cell => decimalMarkOf(partsOf(cell).figure))),
  );
  const columnMark = marks.length === 1 ? marks[0] : undefined;
  return cells.map(cell => readCost(cell, columnMark, language));
}
