// Reads dates. Which number is the day is settled by a whole column, never by a guess.
import {addDays, FIRST_DAY, LAST_DAY} from '@foredue/domain/dates';
import {countBy, memoize, uniq} from 'es-toolkit';
import {inPlainDigits, isFilled, textOf} from './cells.js';
import {INSIDE_DATES, MONTHS, WEEKDAYS} from './vocabulary/values.js';
import {keyOf} from './words.js';

const MAX_DATE_LENGTH = 100;
const TIME =
  /(t|\s)\d\d?:\d\d(:\d\d([.,]\d+)?)?( ?([ap]\.? ?m\.?|[صم]))?( ?(z|utc|[a-z]{1,3}t)\b)?( ?[+-]\d\d(:?\d\d)?)?( \(\D*\))?/;
const YEAR_FIRST = /^(\d{4})(?: (\d\d?) (\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^\d\d? \d\d? (\d\d|\d{4})$/;
const SHORT_DATE = /^\d\d? \d\d? \d\d?$/;

// A spreadsheet counts days from here, and shows the count when a cell loses its format.
const SERIAL_ZERO = '1899-12-30';
const SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;

// "Issue date + 365" gives a day in 1900 where the issue date is blank.
const FIRST_STORED_DAY = '1910-01-01';

const MIN_SWAPPED_CELLS = 4;
const MAX_TYPOS = 2;
const MIN_SHARE_YEAR_FIRST = 0.75;
const MIN_SCATTERED_YEARS = 10;

function fullYear(year) {
  return year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year;
}

function dayOf(year, month, date) {
  const twoDigits = number => String(number).padStart(2, '0');
  const day = `${fullYear(year)}-${twoDigits(month)}-${twoDigits(date)}`;
  const exists = new Date(day).toJSON()?.slice(0, 10) === day;
  return exists && day >= FIRST_DAY && day <= LAST_DAY ? day : null;
}

const eitherWay = day => ({dayFirst: day, monthFirst: day});

const NO_DATE = eitherWay(null);

/** The numbers and the month's name, without a weekday or a time. */
function partsOf(text) {
  const date = text.toLowerCase().replace(TIME, ' ');
  const words = /\p{L}/u.test(date)
    ? keyOf(date).split(' ')
    : date.match(/\d+/g);
  const parts = (words ?? []).filter(word => !INSIDE_DATES.is(word));
  return parts.length === 4 && WEEKDAYS.is(parts[0]) ? parts.slice(1) : parts;
}

function dayWithMonthName([first, second, third]) {
  if (MONTHS.has(first)) {
    return dayOf(third, MONTHS.get(first), second);
  }
  return first.length === 4
    ? dayOf(first, MONTHS.get(second), third)
    : dayOf(third, MONTHS.get(second), first);
}

function readText(text) {
  if (text.length > MAX_DATE_LENGTH || !/\d/.test(text)) {
    return NO_DATE;
  }
  const parts = partsOf(text);
  const [, ...yearFirst] = YEAR_FIRST.exec(parts.join(' ')) ?? [];
  if (yearFirst.length > 0) {
    return eitherWay(dayOf(...yearFirst.filter(isFilled)));
  }
  if (YEAR_LAST.test(parts.join(' '))) {
    const [first, second, year] = parts;
    return {
      dayFirst: dayOf(year, second, first),
      monthFirst: dayOf(year, first, second),
    };
  }
  return parts.length === 3 ? eitherWay(dayWithMonthName(parts)) : NO_DATE;
}

const isSerial = cell => SERIAL.test(textOf(cell));

/** The day that a cell means with its day first, and with its month first. */
function readingsOf(cell) {
  if (cell?.day < FIRST_STORED_DAY) {
    return NO_DATE;
  }
  return isSerial(cell)
    ? eitherWay(addDays(SERIAL_ZERO, parseInt(cell, 10)))
    : readText(inPlainDigits(textOf(cell)));
}

/** A day that the cell may mean, or null. */
export function possibleDay(cell) {
  const {dayFirst, monthFirst} = readingsOf(cell);
  return dayFirst ?? monthFirst;
}

/** Whether it is a date even with no header to say so, which 46000 is not. */
export const looksLikeDate = cell =>
  !isSerial(cell) && possibleDay(cell) !== null;

const isAmbiguous = ({dayFirst, monthFirst}) =>
  Boolean(dayFirst && monthFirst) && dayFirst !== monthFirst;

const isOneWay = ({dayFirst, monthFirst}) =>
  Boolean(dayFirst) !== Boolean(monthFirst);

const provenOrders = readings =>
  readings
    .filter(isOneWay)
    .map(({dayFirst}) => (dayFirst ? 'dayFirst' : 'monthFirst'));

/** How many different dates can be read in only one order: {dayFirst, monthFirst}. */
export function countProofs(cells) {
  const texts = uniq(cells.filter(cell => typeof cell === 'string'));
  const orders = provenOrders(texts.map(readingsOf));
  return {dayFirst: 0, monthFirst: 0, ...countBy(orders, order => order)};
}

/** Whether the sheet's other dates outweigh an order, or leave it resting on what may be typos. */
function isContradicted(order, proofs) {
  const against = order === 'dayFirst' ? proofs.monthFirst : proofs.dayFirst;
  return against > proofs[order] || (against > 0 && proofs[order] <= MAX_TYPOS);
}

/** The order that some cells prove and none contradicts, or null. */
function provenOrder(readings) {
  const orders = uniq(provenOrders(readings));
  return orders.length === 1 ? orders[0] : null;
}

/**
 * An Excel that expects the other order stores 03/04/2026 as the wrong day, and
 * leaves 25/04/2026 as text. Then no stored day is past the 12th, and the many
 * typed ones all are.
 */
function mayBeSwapped(cells, readings) {
  const stored = uniq(cells.filter(cell => cell?.day).map(textOf));
  const dates = stored.map(day => Number(day.slice(8)));
  return (
    stored.length >= MIN_SWAPPED_CELLS &&
    readings.filter(isOneWay).length >= stored.length / 2 &&
    dates.every(date => date <= 12) &&
    dates.some(date => date > 1) &&
    !readings.some(isAmbiguous)
  );
}

function asTyped(cell, order) {
  if (!cell?.day) {
    return cell;
  }
  const [year, month, date] = cell.day.split('-');
  return order === 'dayFirst'
    ? `${month}/${date}/${year}`
    : `${date}/${month}/${year}`;
}

const spreadOf = numbers => Math.max(...numbers) - Math.min(...numbers);

const endsMonth = day => day !== null && addDays(day, 1).endsWith('-01');

/**
 * The cells that may start with their year, as 26-03-15 does beside 25-11-30 and
 * 27-01-05. Days that are taken for years scatter over decades, or all give 2001.
 * That is cause for doubt but no proof: old leases' dates can look the same.
 */
function mayStartWithYear(cells) {
  const short = uniq(cells)
    .filter(cell => typeof cell === 'string' && cell.length <= MAX_DATE_LENGTH)
    .map(cell => ({cell, parts: partsOf(inPlainDigits(cell))}))
    .filter(({parts}) => SHORT_DATE.test(parts.join(' ')));
  const fitting = short.filter(({parts}) => parts[0] > 12 && dayOf(...parts));
  if (
    fitting.length === 0 ||
    fitting.length < short.length * MIN_SHARE_YEAR_FIRST
  ) {
    return [];
  }
  const firsts = fitting.map(({parts}) => Number(parts[0]));
  const lasts = fitting.map(({parts}) => Number(parts[2]));
  const isScattered =
    spreadOf(lasts) >= MIN_SCATTERED_YEARS &&
    spreadOf(lasts) > spreadOf(firsts) &&
    !fitting.every(({cell}) => endsMonth(possibleDay(cell)));
  return isScattered || lasts.every(last => last === 1)
    ? short.map(({cell}) => cell)
    : [];
}

function settle(cells, readings, order) {
  return readings.map((reading, at) => {
    const text = textOf(cells[at]);
    if (isAmbiguous(reading)) {
      return order ? {text, day: reading[order]} : {text, code: 'day_order'};
    }
    const day = reading.dayFirst ?? reading.monthFirst;
    return day ? {text, day} : {text, code: text ? 'bad_date' : 'no_date'};
  });
}

function settleByAnswer(cells, answer, readings = cells.map(readingsOf)) {
  const at = readings.findIndex(isAmbiguous);
  return {
    dates: settle(cells, readings, answer),
    example: at < 0 ? null : {text: textOf(cells[at]), ...readings[at]},
  };
}

function settleColumn(cells, answer, proofs) {
  const readings = cells.map(memoize(readingsOf));
  const order = provenOrder(readings);
  if (order && mayBeSwapped(cells, readings)) {
    return settleByAnswer(
      cells.map(cell => asTyped(cell, order)),
      answer,
    );
  }
  if (
    order &&
    proofs &&
    isContradicted(order, proofs) &&
    readings.some(isAmbiguous)
  ) {
    // If the answer is the other order, the dates that proved this one are typos.
    const isTypo = reading => answer && !reading[answer];
    return settleByAnswer(
      cells,
      answer,
      readings.map(reading => (isTypo(reading) ? NO_DATE : reading)),
    );
  }
  return !order && readings.some(isAmbiguous)
    ? settleByAnswer(cells, answer)
    : {dates: settle(cells, readings, order), example: null};
}

/**
 * Gives `dates`, with {text, day} or {text, code} for each cell, and an `example`
 * to ask about when the column does not settle its own order, or the whole
 * sheet's `proofs` contradict it.
 */
export function readDateColumn(cells, answer, proofs) {
  const doubtful = new Set(mayStartWithYear(cells));
  const {dates, example} = settleColumn(
    cells.map(cell => (doubtful.has(cell) ? null : cell)),
    answer,
    proofs,
  );
  return {
    dates: cells.map((cell, at) =>
      doubtful.has(cell) ? {text: cell, code: 'bad_date'} : dates[at],
    ),
    example,
  };
}
