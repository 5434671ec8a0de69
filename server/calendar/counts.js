import {addDays} from '@foredue/domain/dates';
import {totalIn} from '@foredue/domain/money';
import {EXPENSE_STATUSES} from '@foredue/domain/status';
import {sql} from 'drizzle-orm';
import {groupsOf} from '../collections.js';
import {documentsMatching} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {expensesMatching} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';
import {asDocumentFilters} from './items.js';

const STATUSES = ['expired', 'expiring', 'active', ...EXPENSE_STATUSES];

// Each half groups in the order of its index, so PostgreSQL sorts nothing.
const talliesOf = (context, filters) => sql`
  select sort_date as date, currency, 'document' as status, count(*) as items,
    count(*) filter (where expiring_from <= ${context.today}) as not_active,
    sum(renewal_cost) as amount, sort_date < ${context.today} as is_past
  from ${documents}
  where ${filters.kind !== 'expense'}
    and ${documentsMatching(context, asDocumentFilters(filters))}
  group by sort_date, currency
  union all
  select due_date, currency, status, count(*), 0,
    sum(amount), due_date < ${context.today}
  from ${expenses}
  where ${filters.kind !== 'document'} and ${expensesMatching(context, filters)}
  group by due_date, currency, status`;

/** A row for each day, and then one for each currency of each month. */
const sumsOf = tallies => sql`
  select date, to_char(date, 'YYYY-MM') as month, currency,
    sum(not_active) filter (where is_past) as expired,
    sum(not_active) filter (where not is_past) as expiring,
    sum(items - not_active) filter (where status = 'document') as active,
    sum(items) filter (where status = 'unpaid' and is_past) as overdue,
    sum(items) filter (where status = 'unpaid' and not is_past) as unpaid,
    sum(items) filter (where status = 'planned') as planned,
    sum(items) filter (where status = 'paid') as paid,
    sum(items) filter (where status = 'document') as expiries,
    sum(amount) filter (where status = 'document') as cost,
    sum(amount) filter (where status = 'unpaid') as owed
  from (${tallies}) tallies
  group by grouping sets ((date), (month, currency))
  order by date, month`;

function presentDay(row) {
  const day = {date: row.date};
  for (const status of STATUSES) {
    day[status] = Number(row[status]);
  }
  return day;
}

function presentMonth({workspace}, rows) {
  const totalOf = field =>
    totalIn(
      workspace.currency,
      rows.map(row => ({currency: row.currency, amount: row[field]})),
    );
  return {
    month: rows[0].month,
    expiries: rows.reduce((all, row) => all + Number(row.expiries), 0),
    renewalCost: totalOf('cost'),
    unpaid: totalOf('owed'),
  };
}

/** Counts for each day and sums for each month that has anything. */
export async function countCalendar(context, filters) {
  const {rows} = await context.db.execute(sumsOf(talliesOf(context, filters)));
  const days = rows.filter(row => row.date);
  const months = groupsOf(
    rows.filter(row => row.month),
    row => row.month,
  );
  return {
    days: days.map(presentDay),
    months: months.map(month => presentMonth(context, month)),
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
