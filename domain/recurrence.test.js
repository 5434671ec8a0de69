import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRandom} from '../dev/testing/random.js';
import {addDays} from './dates.js';
import {comingInstances, indexAfter} from './recurrence.js';

const seriesFrom = (anchorDate, recurrence, recurrenceEnd = null) => ({
  recurrence,
  recurrenceEnd,
  anchorDate,
  anchorIndex: 0,
  nextIndex: 0,
});

const datesOf = (series, today = series.anchorDate) =>
  comingInstances(series, today).map(instance => instance.dueDate);

test('a monthly series from the 31st returns to it after February', () => {
  assert.deepEqual(datesOf(seriesFrom('2025-01-31', 'monthly')).slice(0, 4), [
    '2025-01-31',
    '2025-02-28',
    '2025-03-31',
    '2025-04-30',
  ]);
});

test('a quarterly series from the 30th returns to it after February', () => {
  assert.deepEqual(datesOf(seriesFrom('2024-11-30', 'quarterly')), [
    '2024-11-30',
    '2025-02-28',
    '2025-05-30',
    '2025-08-30',
  ]);
});

test('a yearly series from 29 February returns to it in a leap year', () => {
  assert.deepEqual(datesOf(seriesFrom('2024-02-29', 'yearly'), '2027-03-01'), [
    '2024-02-29',
    '2025-02-28',
    '2026-02-28',
    '2027-02-28',
    '2028-02-29',
  ]);
});

test('an instance on the end date is the last one', () => {
  assert.deepEqual(datesOf(seriesFrom('2025-01-10', 'monthly', '2025-02-10')), [
    '2025-01-10',
    '2025-02-10',
  ]);
});

test('a series stops at the last day that a date may be', () => {
  assert.deepEqual(datesOf(seriesFrom('2999-11-30', 'monthly')), [
    '2999-11-30',
    '2999-12-30',
  ]);
});

// The rule again, with none of the code under test.
function monthsAfter(day, count) {
  const [year, month, date] = day.split('-').map(Number);
  const later = new Date(Date.UTC(year, month + count, 0));
  later.setUTCDate(Math.min(date, later.getUTCDate()));
  return later.toISOString().slice(0, 10);
}

function expectedDates({anchorDate, recurrence, recurrenceEnd}, today) {
  const step = {monthly: 1, quarterly: 3, yearly: 12}[recurrence];
  return Array.from({length: 120}, (_, n) => monthsAfter(anchorDate, n * step))
    .filter(day => day < monthsAfter(today, 12))
    .filter(day => !recurrenceEnd || day <= recurrenceEnd);
}

function randomStart(random) {
  const monthEnd = monthsAfter('2023-01-31', random.between(0, 72));
  return addDays(monthEnd, -random.between(0, random.pick([3, 30])));
}

test('a monthly series starts with exactly 12, whatever its first day', () => {
  const random = createRandom(1);

  for (let round = 0; round < 300; round += 1) {
    const start = randomStart(random);
    assert.equal(datesOf(seriesFrom(start, 'monthly')).length, 12, start);
  }
});

test('however irregularly a series is filled, it has each date once', () => {
  const random = createRandom(2);

  for (let round = 0; round < 300; round += 1) {
    let today = randomStart(random);
    const series = seriesFrom(
      today,
      random.pick(['monthly', 'quarterly', 'yearly']),
      random.chance(0.4) ? addDays(today, random.between(0, 1500)) : null,
    );
    const made = comingInstances(series, today);
    for (let fill = 0; fill < 6; fill += 1) {
      today = addDays(today, random.between(0, random.pick([2, 400])));
      const nextIndex = indexAfter(series, made.at(-1).seriesIndex);
      made.push(...comingInstances({...series, nextIndex}, today));
    }

    assert.deepEqual(
      made.map(each => each.dueDate),
      expectedDates(series, today),
    );
  }
});
