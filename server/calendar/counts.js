import {addDays, monthOf} from '@foredue/domain/dates';
import {totalIn} from '@foredue/domain/money';
import {expenseStatus} from '@foredue/domain/status';
import {count, lte, sum} from 'drizzle-orm';
import {groupsOf} from '../collections.js';
import {countWhere} from '../database/queries.js';
import {documentsMatching} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {expensesMatching} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';
import {asDocumentFilters} from './items.js';

const EMPTY_DAY = {
  expired: 0,
  expiring: 0,
  active: 0,
  overdue: 0,
  unpaid: 0,
  planned: 0,
  paid: 0,
};

// A tally is {date, counts: {status: n}, currency, renewalCost?, unpaid?}.

async function tallyDocuments(context, filters) {
  const {db, today} = context;
  const rows = await db
    .select({
      date: documents.sortDate,
      currency: documents.currency,
      all: count(),
      inWindow: countWhere(lte(documents.expiringFrom, today)),
      renewalCost: sum(documents.renewalCost),
    })
    .from(documents)
    .where(documentsMatching(context, asDocumentFilters(filters)))
    .groupBy(documents.sortDate, documents.currency);
  return rows.map(({all, inWindow, ...tally}) => ({
    ...tally,
    expiries: all,
    counts:
      tally.date < today
        ? {expired: all}
        : {expiring: inWindow, active: all - inWindow},
  }));
}

async function tallyExpenses(context, filters) {
  const {dueDate, status, currency} = expenses;
  const rows = await context.db
    .select({
      dueDate,
      status,
      currency,
      all: count(),
      amount: sum(expenses.amount),
    })
    .from(expenses)
    .where(expensesMatching(context, filters))
    .groupBy(dueDate, status, currency);
  return rows.map(row => ({
    date: row.dueDate,
    currency: row.currency,
    unpaid: row.status === 'unpaid' ? row.amount : null,
    counts: {[expenseStatus(row, context.today)]: row.all},
  }));
}

function sumDay(tallies) {
  const day = {date: tallies[0].date, ...EMPTY_DAY};
  for (const {counts} of tallies) {
    for (const status of Object.keys(counts)) {
      day[status] += counts[status];
    }
  }
  return day;
}

function sumMonth({workspace}, tallies) {
  const totalOf = field =>
    totalIn(
      workspace.currency,
      tallies.map(tally => ({
        currency: tally.currency,
        amount: tally[field] ?? null,
      })),
    );
  return {
    month: monthOf(tallies[0].date),
    expiries: tallies.reduce((all, {expiries = 0}) => all + expiries, 0),
    renewalCost: totalOf('renewalCost'),
    unpaid: totalOf('unpaid'),
  };
}

/** Counts for each day and sums for each month that has anything. */
export async function countCalendar(context, filters) {
  const tallies = (
    await Promise.all([
      filters.kind === 'expense' ? [] : tallyDocuments(context, filters),
      filters.kind === 'document' ? [] : tallyExpenses(context, filters),
    ])
  )
    .flat()
    .sort((one, other) => (one.date < other.date ? -1 : 1));
  return {
    days: groupsOf(tallies, ({date}) => date).map(sumDay),
    months: groupsOf(tallies, ({date}) => monthOf(date)).map(month =>
      sumMonth(context, month),
    ),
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
