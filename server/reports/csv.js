import {stringify} from 'csv-stringify/sync';
import {FILING_FIELDS} from '../filing/columns.js';
import {allRows} from './rows.js';
import {FIELD_TYPES} from './wording.js';

const COLUMNS = {
  document: [
    'title',
    'number',
    'issuer',
    ...FILING_FIELDS,
    'issueDate',
    'expiryDate',
    'status',
    'renewalCost',
    'currency',
  ],
  expense: [
    'title',
    ...FILING_FIELDS,
    'dueDate',
    'status',
    'paidAt',
    'amount',
    'currency',
  ],
};

// Where decimals follow a comma, Excel splits columns at semicolons.
const DIALECTS = {
  en: {delimiter: ',', decimalMark: '.'},
  es: {delimiter: ';', decimalMark: ','},
};

// Excel would turn these into 1755, 1.23E+11, 1200000 and a day in December.
const MISREAD_AS_NUMBER = /^(0\d+|\d{12,}|\d+e\d+|\d{1,4}([-/]\d{1,4}){1,2})$/i;

// An Excel that expects the other delimiter starts a new cell after it.
const BEFORE_INNER_FORMULA = /(?<=[,;])(?="*[=+\-@])/g;

/** csv-stringify's apostrophe covers only a formula at the start of a cell. */
const keptAsText = text =>
  MISREAD_AS_NUMBER.test(text)
    ? `'${text}`
    : text.replace(BEFORE_INNER_FORMULA, "'");

/** Gives the file piece by piece. Days stay YYYY-MM-DD, which any Excel reads. */
export async function* writeCsv(context, {report, wording}) {
  const {delimiter, decimalMark} = DIALECTS[context.language];
  const columns = COLUMNS[report.kind];
  const options = {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
  };

  function cell(row, field) {
    switch (FIELD_TYPES[field]) {
      case 'day':
        return row[field];
      case 'amount':
        return row[field]?.replace('.', decimalMark);
      default:
        return keptAsText(wording.value(row, field));
    }
  }

  yield stringify([columns.map(wording.label)], {...options, bom: true});
  for await (const rows of allRows(context, report)) {
    const lines = rows.map(row => columns.map(field => cell(row, field)));
    yield stringify(lines, options);
  }
}
