// An amount is a decimal string with two decimals. Sums go through whole cents.
import currencyCodes from 'currency-codes';

export const CURRENCIES = currencyCodes.codes();

const MOST_WHOLE_DIGITS = 12;

// The ways to write the whole part: 1200, 1,200,000 and, in India, 1,20,000.
const PLAIN = /^\d*$/;
const IN_THOUSANDS = /^[1-9]\d{0,2}([,. '])\d{3}(\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?(,\d{2})+,\d{3}$/;

const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';

const inPlainCharacters = typed =>
  typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => ARABIC_DIGITS.indexOf(digit) % 10)
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
    .trim();

const isWhole = text =>
  [PLAIN, IN_THOUSANDS, IN_LAKHS].some(way => way.test(text));

function splitAmount(text) {
  if (isWhole(text)) {
    return {whole: text, decimals: ''};
  }
  const [, whole, mark, decimals] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  return mark && isWhole(whole) && !whole.includes(mark)
    ? {whole, decimals}
    : null;
}

/** Reads an amount as people type it. Gives {amount} or {problem}. */
export function readAmount(typed) {
  const text = inPlainCharacters(typed);
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    return {problem: 'amountAmbiguous'};
  }
  const parts = /\d/.test(text) && splitAmount(text);
  if (!parts) {
    return {problem: /^[-−]/.test(text) ? 'amountNotPositive' : 'amount'};
  }
  if (parts.decimals.length > 2) {
    return {problem: 'amountDecimals'};
  }
  const digits = parts.whole.replace(/\D/g, '');
  if (digits.length > MOST_WHOLE_DIGITS) {
    return {problem: 'amountTooLarge'};
  }
  const cents = BigInt(digits + parts.decimals.padEnd(2, '0'));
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
