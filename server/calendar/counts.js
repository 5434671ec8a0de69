import {addDays, monthOf} from '@foredue/domain/dates';
import {asDocumentFilters} from '@foredue/domain/lists';
import {totalIn} from '@foredue/domain/money';
import {CURRENT_STATUSES, EXPENSE_STATUSES} from '@foredue/domain/status';
import {count} from 'drizzle-orm';
import {groupBy, sortBy, sumBy} from 'es-toolkit';
import {
  costToRenew,
  documentsMatching,
  noticesMatching,
  statusCounts,
} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {
  amountOwed,
  expenseCounts,
  expensesMatching,
} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';

const STATUSES = [...CURRENT_STATUSES, ...EXPENSE_STATUSES];

// A tally is one day's documents, or its expenses, in one currency.

const tallyDocuments = (context, filters) =>
  context.db
    .select({
      date: documents.sortDate,
      currency: documents.currency,
      cost: costToRenew,
      expiries: count(),
      ...statusCounts(context.today),
    })
    .from(documents)
    .where(documentsMatching(context, asDocumentFilters(filters)))
    .groupBy(documents.sortDate, documents.currency);

const tallyNotices = (context, filters) =>
  context.db
    .select({date: documents.noticeBy, ...statusCounts(context.today)})
    .from(documents)
    .where(noticesMatching(context, filters))
    .groupBy(documents.noticeBy);

const tallyExpenses = (context, filters) =>
  context.db
    .select({
      date: expenses.dueDate,
      currency: expenses.currency,
      owed: amountOwed,
      ...expenseCounts(context.today),
    })
    .from(expenses)
    .where(expensesMatching(context, filters))
    .groupBy(expenses.dueDate, expenses.currency);

const countIn = (tallies, status) =>
  sumBy(tallies, tally => tally[status] ?? 0);

const presentDay = ([date, tallies]) => ({
  date,
  ...Object.fromEntries(
    STATUSES.map(status => [status, countIn(tallies, status)]),
  ),
});

function presentMonth({workspace}, [month, tallies]) {
  const totalOf = field =>
    totalIn(
      workspace.currency,
      tallies.map(tally => ({
        currency: tally.currency,
        amount: tally[field] ?? null,
      })),
    );
  return {
    month,
    expiries: countIn(tallies, 'expiries'),
    renewalCost: totalOf('cost'),
    unpaid: totalOf('owed'),
  };
}

/** Counts for each day and sums for each month that has anything. */
export async function countCalendar(context, filters) {
  const ofEachKind = await Promise.all([
    filters.kind === 'expense' ? [] : tallyDocuments(context, filters),
    filters.kind === 'expense' ? [] : tallyNotices(context, filters),
    filters.kind === 'document' ? [] : tallyExpenses(context, filters),
  ]);
  const tallies = sortBy(ofEachKind.flat(), ['date']);
  const grouped = keyOf =>
    Object.entries(groupBy(tallies, ({date}) => keyOf(date)));
  return {
    days: grouped(date => date).map(presentDay),
    months: grouped(monthOf).map(month => presentMonth(context, month)),
  };
}

/** How many documents have expired and expenses are overdue, up to `to`. */
export async function countOverdue(context, {to, kind, ...filters}) {
  const {db, today} = context;
  const past = {...filters, to: to && to < today ? to : addDays(today, -1)};
  const isExpired = documentsMatching(context, asDocumentFilters(past));
  const isOverdue = expensesMatching(context, {...past, owed: true});
  return {
    documents: kind === 'expense' ? 0 : await db.$count(documents, isExpired),
    expenses: kind === 'document' ? 0 : await db.$count(expenses, isOverdue),
  };
}
