import {fromCents, toCents, totalIn} from './money.js';

/** To one decimal. A half rounds away from zero, so a fall mirrors a rise. */
function percentageOf(part, whole) {
  const half = (part < 0 ? -whole : whole) / BigInt(2);
  return Number((part * BigInt(1000) + half) / whole) / 10;
}

/** The percentage is null when there was nothing before to measure against. */
export function changeBetween(previous, current) {
  const before = toCents(previous);
  const difference = toCents(current) - before;
  return {
    previous,
    current,
    difference: fromCents(difference),
    percentage: before > 0 ? percentageOf(difference, before) : null,
  };
}

const distinct = (entries, field) => [
  ...new Set(entries.map(entry => entry[field])),
];

const sizeOf = change => toCents(change.previous) + toCents(change.current);

/**
 * Compares two periods' {categoryId, currency, amount} entries. The total and
 * the categories count one currency, and each other currency is a line apart.
 */
export function compareSpending(currency, previous, current) {
  const changeIn = (code, isCounted = () => true) =>
    changeBetween(
      totalIn(code, previous.filter(isCounted)).amount,
      totalIn(code, current.filter(isCounted)).amount,
    );
  const entries = [...previous, ...current];
  const counted = entries.filter(entry => entry.currency === currency);

  return {
    currency,
    total: changeIn(currency),
    categories: distinct(counted, 'categoryId')
      .map(categoryId => ({
        categoryId,
        ...changeIn(currency, entry => entry.categoryId === categoryId),
      }))
      .sort((one, other) => Number(sizeOf(other) - sizeOf(one))),
    others: totalIn(currency, entries).others.map(other => ({
      currency: other.currency,
      ...changeIn(other.currency),
    })),
  };
}
