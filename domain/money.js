// An amount is a decimal string with two decimals. Sums go through whole cents.
import currencyCodes from 'currency-codes';

export const CURRENCIES = currencyCodes.codes();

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

export const isZero = ({amount, others}) =>
  amount === '0.00' && others.length === 0;
