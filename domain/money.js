// An amount is a decimal string with two decimals. Sums go through whole cents.
import currencyCodes from 'currency-codes';

export const CURRENCIES = currencyCodes.codes();

const MOST_WHOLE_DIGITS = 12;
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Groups of two digits are how India writes large numbers: 1,20,000.
const GROUPED =
  /^([1-9]\d{0,2}([,. '])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d{0,2}))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';

const inPlainCharacters = typed =>
  typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => ARABIC_DIGITS.indexOf(digit) % 10)
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
    .trim();

function splitAmount(text) {
  const plain = PLAIN.exec(text);
  if (plain) {
    return {whole: plain[1], cents: plain[2]};
  }
  const grouped = GROUPED.exec(text);
  if (grouped && grouped[2] !== grouped[3]) {
    return {whole: grouped[1].replace(/\D/g, ''), cents: grouped[4]};
  }
  return null;
}

function whyUnreadable(text) {
  if (/^[-−]\d/.test(text)) {
    return 'amountNotPositive';
  }
  return /^\d*[.,]\d{3,}$/.test(text) ? 'amountDecimals' : 'amount';
}

/** Reads an amount as people type it. Gives {amount} or {problem}. */
export function readAmount(typed) {
  const text = inPlainCharacters(typed);
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    return {problem: 'amountAmbiguous'};
  }
  const parts = splitAmount(text);
  if (!parts || !/\d/.test(text)) {
    return {problem: whyUnreadable(text)};
  }
  if (parts.whole.length > MOST_WHOLE_DIGITS) {
    return {problem: 'amountTooLarge'};
  }
  const cents = BigInt(parts.whole + (parts.cents ?? '').padEnd(2, '0'));
  return cents > 0
    ? {amount: fromCents(cents)}
    : {problem: 'amountNotPositive'};
}

export const toCents = amount => BigInt(amount.replace('.', ''));

export function fromCents(cents) {
  const digits = String(cents < 0 ? -cents : cents).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const sumAmounts = amounts =>
  fromCents(amounts.reduce((sum, amount) => sum + toCents(amount), BigInt(0)));

/** Totals {amount, currency} entries in one currency, with the others apart. */
export function totalIn(currency, entries) {
  const priced = entries.filter(entry => entry.amount !== null);
  const totalOf = code => ({
    currency: code,
    amount: sumAmounts(
      priced
        .filter(entry => entry.currency === code)
        .map(entry => entry.amount),
    ),
  });
  const otherCurrencies = [...new Set(priced.map(entry => entry.currency))]
    .filter(code => code !== currency)
    .sort();
  return {...totalOf(currency), others: otherCurrencies.map(totalOf)};
}
