// What a reminder needs to know of its document or expense.
import {FILING_FIELDS} from '@foredue/domain/filing';
import {isOwed} from '@foredue/domain/status';
import {eq} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {reminderSteps} from './tables.js';

const OF_BOTH = ['id', 'title', 'status', 'currency', ...FILING_FIELDS];

export const ITEM_FIELDS = {
  document: pick(documents, [
    ...OF_BOTH,
    'lastingId',
    'number',
    'issuer',
    'holder',
    'expiryDate',
    'reminderDays',
    'noticeDays',
    'noticeMonths',
    'noticeDecision',
    'autoRenewMonths',
    'renewalCost',
    'renewalStartedAt',
  ]),
  expense: pick(expenses, [...OF_BOTH, 'amount', 'dueDate']),
};

/** Joins a query of steps to ITEM_FIELDS. */
export const joinItems = query =>
  query
    .leftJoin(documents, eq(documents.id, reminderSteps.documentId))
    .leftJoin(expenses, eq(expenses.id, reminderSteps.expenseId));

/** Each row gets whichever of the two it has as its `item`. */
export const withItems = rows =>
  rows.map(({document, expense, ...row}) => ({
    ...row,
    item: document ?? expense,
  }));

/** WhatsApp can report a failure after the item has been dealt with. */
export const isStillTrue = ({step, item}) =>
  !step ||
  (item.dueDate
    ? isOwed(item) && item.dueDate === step.expiryDate
    : item.status !== 'archived' && item.expiryDate === step.expiryDate);

export const pathOf = item =>
  `${item.dueDate ? 'expenses' : 'documents'}/${item.id}`;
