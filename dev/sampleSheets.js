// Makes spreadsheets for tests.
import {utils, write} from '@e965/xlsx';
import {stringify} from 'csv-stringify/sync';

/** The options are csv-stringify's, such as `delimiter` and `bom`. */
export const csvFile = (rows, options = {}) =>
  Buffer.from(stringify(rows, options));

/** A cell that the file holds as a date. */
export const dateCell = day => new Date(`${day}T00:00:00Z`);

export const formattedCell = (number, format) => ({
  t: 'n',
  v: number,
  z: format,
});

/** A sheet is {name, rows, isHidden, merges}, with merges such as 'A2:A4'. */
export function workbookFile(sheets, {type = 'xlsx', date1904 = false} = {}) {
  const book = utils.book_new();
  for (const {name, rows, merges = []} of sheets) {
    const sheet = utils.aoa_to_sheet(rows, {
      UTC: true,
      cellDates: type === 'ods',
    });
    sheet['!merges'] = merges.map(utils.decode_range);
    utils.book_append_sheet(book, sheet, name);
  }
  book.Workbook = {
    WBProps: {date1904},
    Sheets: sheets.map(({isHidden}) => ({Hidden: isHidden ? 1 : 0})),
  };
  return write(book, {type: 'buffer', bookType: type, compression: true});
}

export const xlsxFile = rows => workbookFile([{rows}]);

/** A sheet as readWorkbook gives it, from lines with | between their cells. */
export const sheetOf = (...lines) => ({
  name: 'Sheet1',
  isHidden: false,
  rows: lines.map(line =>
    line ? line.split('|').map(cell => cell.trim() || null) : [],
  ),
});
