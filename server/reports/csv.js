import {FILING_FIELDS} from '@foredue/domain/filing';
import {allRows} from './rows.js';
import {amountCell, csvText, dialectFor, textCell} from './spreadsheet.js';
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

/** Gives the file piece by piece. Days stay YYYY-MM-DD, which any Excel reads. */
export async function* writeCsv(context, {report, wording}) {
  const dialect = dialectFor(context.language);
  const columns = COLUMNS[report.kind];

  function cell(row, field) {
    switch (FIELD_TYPES[field]) {
      case 'day':
        return row[field];
      case 'amount':
        return amountCell(row[field], dialect);
      default:
        return textCell(wording.value(row, field));
    }
  }

  yield csvText([columns.map(wording.label)], dialect, {bom: true});
  for await (const rows of allRows(context, report)) {
    const lines = rows.map(row => columns.map(field => cell(row, field)));
    yield csvText(lines, dialect);
  }
}
