import currencyCodes from 'currency-codes';
import symbolOf from 'currency-symbol-map';
import {withPlainDigits} from './characters.js';
import {CURRENCIES, fromCents} from './money.js';

const MAX_WHOLE_DIGITS = 12;

// The ways to write the whole part: 1200, 1,200,000 and, in India, 1,20,000.
const PLAIN = /^\d*$/;
const IN_THOUSANDS = /^[1-9]\d{0,2}([,. '])\d{3}(\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?(,\d{2})+,\d{3}$/;

const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const THOUSANDS_MARKS = {en: ',', es: '.'};

// A currency's sign or code stands before the figure or after it.
const SIGN = /^(?:[\p{L}\p{Sc}][./]*){1,4}|(?:[\p{L}\p{Sc}][./]*){1,4}$/gu;

const inPlainCharacters = typed =>
  withPlainDigits(typed)
    .normalize('NFKC')
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
    .trim();

// The signs in use besides each currency's code and usual symbol.
const OTHER_SIGNS = {
  ARS: ['AR$'],
  AUD: ['A$', 'AU$'],
  CAD: ['C$', 'CA$'],
  HKD: ['HK$'],
  INR: ['Rs'],
  MXN: ['MX$', 'Mex$'],
  NZD: ['NZ$'],
  PEN: ['S/'],
  SGD: ['$'],
  USD: ['US$', 'U$S'],
};

function isSignOf(currency, sign) {
  const plain = text =>
    inPlainCharacters(text).replace(/\./g, '').toUpperCase();
  const signs = [
    currency,
    symbolOf(currency) ?? currency,
    ...(OTHER_SIGNS[currency] ?? []),
  ];
  return signs.map(plain).includes(plain(sign));
}

function withoutSignsOf(currency, text) {
  const rest = text
    .replace(SIGN, sign => (isSignOf(currency, sign) ? '' : sign))
    .trim();
  return rest === text ? text : withoutSignsOf(currency, rest);
}

/** Settles what only the form knows: its currency's sign, and its language's marks. */
export function plainAmount(typed, {language, currency}) {
  const figure = withoutSignsOf(
    currency,
    inPlainCharacters(typed).replace(/(?<=\p{Sc})\./u, '0.'),
  );
  if (!language || !THOUSANDS_OR_DECIMALS.test(figure)) {
    return figure || typed;
  }
  const hasThreeDecimals = currencyCodes.code(currency).digits === 3;
  if (figure.includes(THOUSANDS_MARKS[language])) {
    // Dinars are printed as 12.345 in every language.
    return hasThreeDecimals && figure.includes('.')
      ? figure
      : figure.replace(/\D/, '');
  }
  // No thousands start with a zero.
  return hasThreeDecimals ? `0${figure}` : figure;
}

const isWhole = figure =>
  [PLAIN, IN_THOUSANDS, IN_LAKHS].some(way => way.test(figure));

function splitAmount(figure) {
  if (isWhole(figure)) {
    return {whole: figure, decimals: ''};
  }
  const [, whole, mark, decimals] = /^(.*)([.,])(\d*?)0*$/.exec(figure) ?? [];
  return mark && isWhole(whole) && !whole.includes(mark)
    ? {whole, decimals}
    : null;
}

function problemWith(figure) {
  const signs = figure.match(SIGN) ?? [];
  if (
    /\d/.test(figure) &&
    signs.some(sign => CURRENCIES.some(currency => isSignOf(currency, sign)))
  ) {
    return 'amountCurrency';
  }
  return /^[-−]/.test(figure) ? 'amountNotPositive' : 'amount';
}

/** Reads an amount as people type it. Gives {amount} or {problem}. */
export function readAmount(typed) {
  const figure = inPlainCharacters(typed);
  if (THOUSANDS_OR_DECIMALS.test(figure)) {
    return {problem: 'amountAmbiguous'};
  }
  const parts = /\d/.test(figure) && splitAmount(figure);
  if (!parts) {
    return {problem: problemWith(figure)};
  }
  if (parts.decimals.length > 2) {
    return {problem: 'amountDecimals'};
  }
  const digits = parts.whole.replace(/\D/g, '');
  if (digits.length > MAX_WHOLE_DIGITS) {
    return {problem: 'amountTooLarge'};
  }
  const cents = BigInt(digits + parts.decimals.padEnd(2, '0'));
  return cents > 0
    ? {amount: fromCents(cents)}
    : {problem: 'amountNotPositive'};
}
