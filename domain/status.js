import {addDays} from './dates.js';
import {needsPerson, openNoticeOf} from './deadlines.js';

export const CURRENT_STATUSES = ['active', 'expiring', 'expired'];
export const DOCUMENT_STATUSES = [...CURRENT_STATUSES, 'archived'];
export const CHOSEN_EXPENSE_STATUSES = ['planned', 'unpaid', 'paid'];
export const EXPENSE_STATUSES = [...CHOSEN_EXPENSE_STATUSES, 'overdue'];

const DEFAULT_WINDOW_DAYS = 30;

/** The first day on which one of its deadlines makes a document count as expiring. */
export function expiringFrom(deadline, {reminderDays}) {
  if (!deadline) {
    return null;
  }
  const windowDays = reminderDays.length
    ? Math.max(...reminderDays)
    : DEFAULT_WINDOW_DAYS;
  return addDays(deadline, -windowDays);
}

export const isArchived = document =>
  Boolean(document.nextVersionId || document.notRenewing);

export function documentStatus(document, today) {
  if (isArchived(document)) {
    return 'archived';
  }
  if (!document.expiryDate) {
    return 'active';
  }
  if (document.expiryDate < today) {
    return 'expired';
  }
  const next = openNoticeOf(document, today) ?? document.expiryDate;
  return expiringFrom(next, document) <= today ? 'expiring' : 'active';
}

/** Of a document with its `status`: it needs someone to act, and nobody has. */
export const isNotStarted = (document, today) =>
  (document.status === 'expiring' || document.status === 'expired') &&
  !document.renewalStartedAt &&
  needsPerson(document, today);

export const isOwed = ({status}) => status === 'unpaid' || status === 'overdue';

export function expenseStatus(expense, today) {
  if (!isOwed(expense)) {
    return expense.status;
  }
  return expense.dueDate < today ? 'overdue' : 'unpaid';
}

/** An expense as it is stored, where overdue is only unpaid. */
export const withChosenStatus = expense =>
  expense.status === 'overdue' ? {...expense, status: 'unpaid'} : expense;

/** On a screen "Unpaid" includes what is overdue, which the API calls `owed`. */
export const withUnpaidAsOwed = ({status, ...filters}) =>
  status === 'unpaid' ? {...filters, owed: true} : {...filters, status};
