// Reads a column's cells as its field. Each cell gives an entry with any of
// `values` for the document, a `note` to keep, and a problem's `code`.
import {memoize} from 'es-toolkit';
import {currencyIn, currencyOf, readCostColumn} from './amounts.js';
import {isFilled, lineOf, textOf} from './cells.js';
import {readDateColumn} from './days.js';
import {readPeriod, readReminderDays} from './periods.js';
import {HEADERS} from './vocabulary/headers.js';
import {ARCHIVED, NO_EXPIRY, UNKNOWN} from './vocabulary/values.js';
import {keyOf} from './words.js';

export const MAX_LINE_LENGTH = 120;

export function shortened(text, length) {
  const start = text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, '');
  return text.length > length ? `${start.trimEnd()}…` : text;
}

const labelled = (header, text) => (header ? `${header}: ${text}` : text);

function saysNothing(cell) {
  const key = keyOf(textOf(cell));
  return key === '' || UNKNOWN.is(key);
}

const unlessUnknown = read => (cell, column) =>
  saysNothing(cell) ? {} : read(cell, column);

function readLine(cell, {field, header}) {
  const line = lineOf(cell);
  const whole = field === 'title' ? line : labelled(header, line);
  return {
    values: {[field]: shortened(line, MAX_LINE_LENGTH)},
    note: line.length > MAX_LINE_LENGTH ? whole : undefined,
  };
}

function readCurrency(cell) {
  const currency = currencyOf(textOf(cell));
  if (currency) {
    return {values: {currency}};
  }
  return currency === null || UNKNOWN.is(keyOf(textOf(cell)))
    ? {}
    : {code: 'bad_value'};
}

const readName = unlessUnknown(readLine);
const readCount = unlessUnknown((cell, {field}) => readPeriod(cell, field));

const cellByCell = read => (cells, column) => {
  const entryOf = cell =>
    isFilled(cell) ? {text: textOf(cell), ...read(cell, column)} : {};
  return {entries: cells.map(memoize(entryOf))};
};

function readExpiries(cells, column, {dayOrder, proofs}) {
  const {dates, example} = readDateColumn(cells, dayOrder, proofs);
  const entries = dates.map(({text, day = null, code}) =>
    day || NO_EXPIRY.is(keyOf(text))
      ? {text, values: {expiryDate: day}}
      : {text, code},
  );
  return {entries, example};
}

function readIssueDates(cells, column, {dayOrder, proofs}) {
  const {dates, example} = readDateColumn(cells, dayOrder, proofs);
  const entries = dates.map(({text, day, code}) => {
    if (day) {
      return {text, values: {issueDate: day}};
    }
    return saysNothing(text) ? {} : {text, code};
  });
  return {entries, example};
}

/** What an amount cannot hold, such as "Free" or a third decimal, goes in the notes. */
function readCosts(cells, {header}, {language}) {
  const headerCurrency = currencyIn(header);
  const entries = readCostColumn(cells, language).map((cost, at) => {
    const text = textOf(cells[at]);
    const currency = cost.currency ?? headerCurrency;
    const isWords = !/\p{N}/u.test(text) && !saysNothing(text);
    return {
      text,
      code: cost.code,
      values: cost.amount && {
        renewalCost: cost.amount,
        ...(currency && {currency}),
      },
      note: cost.isRounded || isWords ? labelled(header, text) : undefined,
    };
  });
  return {entries};
}

function readNotes(cells, column, {columns}) {
  const plain = columns.find(
    ({field, header}) =>
      field === 'notes' && HEADERS.notes.names.is(keyOf(header)),
  );
  const label = column === plain ? '' : column.header;
  return cellByCell(cell => ({note: labelled(label, textOf(cell))}))(cells);
}

const READERS = {
  title: cellByCell(readLine),
  holder: cellByCell(readLine),
  number: cellByCell(readLine),
  issuer: cellByCell(readLine),
  issueDate: readIssueDates,
  expiryDate: readExpiries,
  category: cellByCell(readName),
  company: cellByCell(readName),
  branch: cellByCell(readName),
  responsible: cellByCell(readName),
  renewalCost: readCosts,
  currency: cellByCell(readCurrency),
  reminderDays: cellByCell(unlessUnknown(readReminderDays)),
  noticeDays: cellByCell(readCount),
  noticeMonths: cellByCell(readCount),
  autoRenewMonths: cellByCell(readCount),
  status: cellByCell(cell => ({
    values: {isArchived: ARCHIVED.is(keyOf(textOf(cell)))},
  })),
  notes: readNotes,
};

/** Gives {entries}, and for dates in an unsettled order an `example`. */
export const readColumn = (cells, column, options) =>
  READERS[column.field](cells, column, options);
