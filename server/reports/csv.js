import {FILING_FIELDS} from '@foredue/domain/filing';
import {allRows} from './rows.js';
import {amountCell, csvText, dialectFor, textCell} from './spreadsheet.js';
import {FIELD_TYPES} from './wording.js';

export const NOTICE_COLUMNS = [
  'noticeBy',
  'noticeDays',
  'noticeMonths',
  'autoRenewMonths',
  'noticeDecision',
];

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
    ...NOTICE_COLUMNS,
    'holder',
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
export async function* writeTable({language}, wording, columns, batches) {
  const dialect = dialectFor(language);
  const [yes, noExpiry] = [wording.t('yes'), wording.t('noExpiry')];

  function plainCell(value) {
    if (value instanceof Date) {
      return value.toISOString();
    }
    if (typeof value === 'boolean') {
      return value ? yes : '';
    }
    if (Array.isArray(value)) {
      return textCell(value.map(each => JSON.stringify(each)).join(' '));
    }
    return typeof value === 'number' ? value : textCell(value);
  }

  function cell(row, field) {
    // A linked document is given by its id, since titles repeat.
    switch (field !== 'documentId' && FIELD_TYPES[field]) {
      case 'day':
        return row[field] ?? (field === 'expiryDate' ? noExpiry : '');
      case 'amount':
        return amountCell(row[field], dialect);
      case 'name':
      case 'word':
      case 'status':
        return textCell(wording.value(row, field));
      default:
        return plainCell(row[field]);
    }
  }

  yield csvText([columns.map(wording.label)], dialect, {bom: true});
  for await (const rows of batches) {
    yield csvText(
      rows.map(row => columns.map(field => cell(row, field))),
      dialect,
    );
  }
}

export const writeCsv = (context, {report, wording}) =>
  writeTable(context, wording, COLUMNS[report.kind], allRows(context, report));
