// An amount is a decimal string with two decimals. Sums go through whole cents.
import currencyCodes from 'currency-codes';

export const CURRENCIES = currencyCodes.codes();

export const toCents = amount => BigInt(amount.replace('.', ''));

export function fromCents(cents) {
  const digits = String(cents < 0 ? -cents : cents).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Totals {amount, currency} entries in one currency, with the others apart. */
export function totalIn(currency, entries) {
  const cents = {[currency]: BigInt(0)};
  for (const entry of entries) {
    if (entry.amount !== null) {
      cents[entry.currency] =
        (cents[entry.currency] ?? BigInt(0)) + toCents(entry.amount);
    }
  }
  const totalOf = code => ({currency: code, amount: fromCents(cents[code])});
  const otherCurrencies = Object.keys(cents)
    .filter(code => code !== currency)
    .sort();
  return {...totalOf(currency), others: otherCurrencies.map(totalOf)};
}

export const isZero = ({amount, others}) =>
  amount === '0.00' && others.length === 0;
