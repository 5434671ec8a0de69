// Turns a file into sheets of cells.
import {read, SSF} from '@e965/xlsx';
import chardet from 'chardet';
import {countBy, dropRightWhile, maxBy} from 'es-toolkit';
import {unzipSync} from 'fflate';
import iconv from 'iconv-lite';
import {isFilled, textCell} from './cells.js';

export const MAX_ROWS = 20_000;

const MAX_COLUMNS = 500;
const LARGE_FILE_BYTES = 2 * 1024 * 1024;
const MAX_BYTES = 20 * 1024 * 1024;
const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

const ZIP_START = '504b0304';
const XLS_START = 'd0cf11e0';
const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_SHARE_OF_CONTROLS = 0.03;

const READ_OPTIONS = {
  dense: true,
  cellDates: true,
  // Without it, a server east of Greenwich reads every date a day early.
  UTC: true,
  // Keeps a CSV's 001755 and 03/04/2026 as they were typed.
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const PADDED_FORMAT = /^00[-0\\ ]*$/;
const CURRENCY_IN_FORMAT = /[€£₹]|R\$|(?<=\[\$|")[A-Z]{3}\b/;

export class SheetError extends Error {
  constructor(reason, options) {
    super(`The spreadsheet was refused: ${reason}`, options);
    this.name = 'SheetError';
    this.reason = reason;
  }
}

function refuseIf(isWrong, reason) {
  if (isWrong) {
    throw new SheetError(reason);
  }
}

function unpackedSize(zip) {
  let size = 0;
  unzipSync(zip, {
    filter(entry) {
      size += entry.originalSize;
      return false;
    },
  });
  return size;
}

/**
 * The mark that splits most lines alike. SheetJS takes the commonest, which is
 * the comma in a file with semicolons and wordy notes.
 */
function delimiterOf(start) {
  const lines = start.replace(/"[^"]*"/g, '').split(/[\r\n]+/);
  return maxBy(DELIMITERS, delimiter => {
    const split = lines.filter(line => line.includes(delimiter));
    const widths = countBy(split, line => line.split(delimiter).length);
    return Math.max(0, ...Object.values(widths));
  });
}

function isPlainText(start) {
  const controls = start.match(/(?![\s\x80-\x9f])\p{Cc}/gu) ?? [];
  return (
    controls.length <= start.length * MAX_SHARE_OF_CONTROLS &&
    !/%PDF-|^\{\\rtf/.test(start)
  );
}

/** SheetJS would take every row after such a quote for a part of its cell. */
function hasUnclosedQuote(text, delimiter) {
  const edge = `[${delimiter}\\r\\n]`;
  const closed = new RegExp(`(?<=^|${edge})("[^"]*")+(?= *(${edge}|$))`, 'g');
  return new RegExp(`(^|${edge})"[^"]*[\\r\\n]`).test(text.replace(closed, ''));
}

/** What SheetJS is given: a workbook's bytes, or a text. */
function sourceOf(bytes) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_START) {
    refuseIf(unpackedSize(bytes) > MAX_UNPACKED_BYTES, 'too_large');
  }
  if ([ZIP_START, XLS_START].includes(signature)) {
    return bytes;
  }
  const text = iconv.decode(bytes, chardet.detect(bytes));
  const start = text.slice(0, 20_000);
  refuseIf(!isPlainText(start), 'unreadable');
  // Many systems export an "XLS" that is really HTML or XML.
  if (start.trimStart().startsWith('<')) {
    return text;
  }
  const delimiter = delimiterOf(start);
  refuseIf(hasUnclosedQuote(text, delimiter), 'unreadable');
  return text.startsWith('sep=') ? text : `sep=${delimiter}\n${text}`;
}

/** Zeros in front and a currency are often only in the number's format. */
function numberCell({v: number, z: format = ''}) {
  if (PADDED_FORMAT.test(format)) {
    return SSF.format(format, number);
  }
  const [currency] = CURRENCY_IN_FORMAT.exec(format) ?? [];
  // A spreadsheet keeps 15 digits; the rest is the noise of its arithmetic.
  const exact = Number(number.toPrecision(15));
  return currency
    ? `${currency} ${exact.toFixed(4).replace(/00$/, '')}`
    : exact;
}

function cellOf(stored) {
  if (stored?.t === 'e') {
    return '#ERROR';
  }
  if (stored?.v instanceof Date) {
    return {day: stored.v.toJSON()?.split('T')[0] ?? '#ERROR'};
  }
  return Number.isFinite(stored?.v)
    ? numberCell(stored)
    : textCell(String(stored?.v ?? ''));
}

function rowOf(stored) {
  const cells = dropRightWhile(
    Array.from(stored ?? [], cellOf),
    cell => !isFilled(cell),
  );
  refuseIf(cells.length > MAX_COLUMNS, 'too_large');
  return cells;
}

/** A name that is merged down over three rows belongs to each of them. */
function repeatMergedCells(rows, merges) {
  for (const {s: first, e: last} of merges) {
    const cell = rows[first.r]?.[first.c];
    const below = isFilled(cell) ? rows.slice(first.r + 1, last.r + 1) : [];
    for (const row of below.filter(cells => cells.length > 0)) {
      row.push(...Array(Math.max(0, first.c - row.length)).fill(null));
      row[first.c] = cell;
    }
  }
}

function rowsOf(sheet) {
  const rows = Array.from(sheet?.['!data'] ?? [], rowOf);
  const belowHeader = rows.filter(row => row.length > 0).length - 1;
  refuseIf(belowHeader > MAX_ROWS, 'too_many_rows');
  repeatMergedCells(rows, sheet?.['!merges'] ?? []);
  return dropRightWhile(rows, row => row.length === 0);
}

function sheetsOf(source, options) {
  const type = typeof source === 'string' ? 'string' : 'buffer';
  const book = read(source, {...READ_OPTIONS, ...options, type});
  return book.SheetNames.map((name, index) => ({
    name,
    isHidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
    rows: rowsOf(book.Sheets[name]),
  }));
}

/** Gives [{name, isHidden, rows}], or throws a SheetError. */
export function readWorkbook(bytes) {
  refuseIf(bytes.length === 0, 'empty');
  refuseIf(bytes.length > MAX_BYTES, 'too_large');
  try {
    const source = sourceOf(Buffer.from(bytes));
    if (bytes.length > LARGE_FILE_BYTES) {
      // Its start is enough to refuse a file with too many rows.
      sheetsOf(source, {sheetRows: MAX_ROWS + 100});
    }
    const sheets = sheetsOf(source);
    refuseIf(
      sheets.every(({rows}) => rows.length === 0),
      'empty',
    );
    return sheets;
  } catch (error) {
    if (error instanceof SheetError) {
      throw error;
    }
    const isLocked = /password|encrypt/i.test(error.message);
    throw new SheetError(isLocked ? 'locked' : 'unreadable', {cause: error});
  }
}
