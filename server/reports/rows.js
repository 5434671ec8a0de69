import {FILING_FIELDS} from '@foredue/domain/filing';
import {documentStatus, expenseStatus} from '@foredue/domain/status';
import {asc, desc} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {inBatches} from '../core/database/batches.js';
import {pageByDay} from '../core/database/paging.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';

const SHARED_FIELDS = ['id', 'title', ...FILING_FIELDS, 'currency'];

// With the expiry date, these decide a document's status.
const STATUS_FIELDS = [
  'reminderDays',
  'nextVersionId',
  'notRenewing',
  'noticeDays',
  'noticeMonths',
  'noticeDecision',
];

export const SOURCES = {
  document: {
    table: documents,
    dayField: 'sortDate',
    amountField: 'renewalCost',
    statusOf: documentStatus,
    fields: pick(documents, [
      ...SHARED_FIELDS,
      ...STATUS_FIELDS,
      'number',
      'issuer',
      'holder',
      'issueDate',
      'expiryDate',
      'sortDate',
      'renewalCost',
      'noticeBy',
      'autoRenewMonths',
    ]),
  },
  expense: {
    table: expenses,
    dayField: 'dueDate',
    amountField: 'amount',
    statusOf: expenseStatus,
    fields: pick(expenses, [
      ...SHARED_FIELDS,
      'dueDate',
      'status',
      'paidAt',
      'amount',
    ]),
  },
};

const withStatus =
  ({today}, {statusOf}) =>
  row =>
    Object.assign(row, {status: statusOf(row, today)});

export function pageOfRows(context, {source, where, descending}, query) {
  const {table, fields, dayField} = source;
  const present = withStatus(context, source);
  const list = {table, fields, where, descending, present};
  return pageByDay(context.db, dayField, list, query);
}

export const allRows = (context, {source, where, descending}) =>
  inBatches(context, {
    ...pick(source, ['table', 'fields']),
    where,
    order: [source.dayField, 'id'].map(field =>
      (descending ? desc : asc)(source.table[field]),
    ),
    present: withStatus(context, source),
  });
