import {FILING_FIELDS} from '@foredue/domain/filing';
import {totalIn} from '@foredue/domain/money';
import {
  CHOSEN_EXPENSE_STATUSES,
  EXPENSE_STATUSES,
  expenseStatus,
} from '@foredue/domain/status';
import {and, eq, gte, inArray, lt, sql, sum} from 'drizzle-orm';
import {visible} from '../core/access/membership.js';
import {pageByDay} from '../core/database/paging.js';
import {countWhere, matching, within} from '../core/database/queries.js';
import {documents, isLatestVersionOf} from '../documents/tables.js';
import {expenses} from './tables.js';

export const presentExpense = ({today}, row) => ({
  ...row,
  status: expenseStatus(row, today),
  feedSequence: undefined,
});

const isOwed = eq(expenses.status, 'unpaid');

// The domain's expenseStatus, as a condition.
function hasStatus(status, today) {
  if (status === 'overdue') {
    return and(isOwed, lt(expenses.dueDate, today));
  }
  if (status === 'unpaid') {
    return and(isOwed, gte(expenses.dueDate, today));
  }
  return status && eq(expenses.status, status);
}

/** A select list that counts expenses by status. */
export const expenseCounts = today =>
  Object.fromEntries(
    EXPENSE_STATUSES.map(status => [
      status,
      countWhere(hasStatus(status, today)),
    ]),
  );

export const amountOwed = sql`sum(${expenses.amount}) filter (where ${isOwed})`;

/** The id of a document's latest version, from that of any version. */
export function latestIdOf({db}, documentId) {
  const lastingId = db
    .select({id: documents.lastingId})
    .from(documents)
    .where(eq(documents.id, documentId));
  return db
    .select({id: documents.id})
    .from(documents)
    .where(isLatestVersionOf(lastingId));
}

/** The expenses that the member may see and that pass the list's filters. */
export const expensesMatching = (context, filters) =>
  visible(
    context,
    expenses,
    within(expenses.dueDate, filters.from, filters.to),
    hasStatus(filters.status, context.today),
    filters.owed ? isOwed : undefined,
    matching(expenses, filters, FILING_FIELDS),
    filters.documentId &&
      inArray(expenses.documentId, latestIdOf(context, filters.documentId)),
  );

export const listExpenses = (context, filters, query) =>
  pageByDay(
    context.db,
    'dueDate',
    {
      table: expenses,
      where: expensesMatching(context, filters),
      present: row => presentExpense(context, row),
    },
    query,
  );

/** {planned, unpaid, paid}. What is overdue counts as unpaid. */
export async function totalExpenses(context, filters) {
  const {status, currency} = expenses;
  const sums = await context.db
    .select({status, currency, amount: sum(expenses.amount)})
    .from(expenses)
    .where(expensesMatching(context, filters))
    .groupBy(status, currency);
  return Object.fromEntries(
    CHOSEN_EXPENSE_STATUSES.map(each => [
      each,
      totalIn(
        context.workspace.currency,
        sums.filter(row => row.status === each),
      ),
    ]),
  );
}
