// The server's counts and totals, worked out from ./records.
import {countBy, groupBy, range, takeWhile} from 'es-toolkit';
import {compareSpending} from './comparison.js';
import {FIRST_DAY, addDays, monthOf, periodOf, stepMonth} from './dates.js';
import {needsPerson, outcomeOf} from './deadlines.js';
import {
  calendarItemsIn,
  deadlinesIn,
  documentsIn,
  expensesIn,
} from './lists.js';
import {totalIn} from './money.js';
import {NEXT_DUE_COUNT, nextDueOf} from './nextDue.js';
import {merged} from './records.js';
import {
  CHOSEN_EXPENSE_STATUSES,
  CURRENT_STATUSES,
  EXPENSE_STATUSES,
  isOwed,
} from './status.js';

const FORECAST_DAYS = 90;

const currencyOf = records => records.workspace[0].currency;

export const totalOf = (records, expenses) =>
  totalIn(currencyOf(records), expenses);

export const isToBeRenewed = document => outcomeOf(document) !== 'ends';

const renewalCostOf = (records, documents) =>
  totalOf(
    records,
    documents.filter(isToBeRenewed).map(({renewalCost, currency}) => ({
      amount: renewalCost ?? null,
      currency,
    })),
  );

function countsByStatus(list, statuses) {
  const counts = Object.fromEntries(statuses.map(status => [status, 0]));
  list.forEach(({status}) => (counts[status] += 1));
  return counts;
}

export const documentCountsIn = (records, filters) =>
  countsByStatus(
    documentsIn(records, {...filters, status: undefined}),
    CURRENT_STATUSES,
  );

/** {planned, unpaid, paid}. What is overdue counts as unpaid. */
export function expenseTotalsIn(records, filters) {
  const byStatus = groupBy(expensesIn(records, filters), expense =>
    isOwed(expense) ? 'unpaid' : expense.status,
  );
  return Object.fromEntries(
    CHOSEN_EXPENSE_STATUSES.map(status => [
      status,
      totalOf(records, byStatus[status] ?? []),
    ]),
  );
}

export const forecastRange = today => ({
  expiresFrom: today,
  expiresTo: addDays(today, FORECAST_DAYS),
});

/** What renewing the documents will cost, and how many of them have no cost to count. */
export function forecastIn(records, filters) {
  const documents = documentsIn(records, {
    expiresFrom: FIRST_DAY,
    ...filters,
  }).filter(isToBeRenewed);
  return {
    total: renewalCostOf(records, documents),
    withoutCost: documents.filter(({renewalCost}) => !renewalCost).length,
  };
}

export function nextDueIn(records) {
  const {today} = records;
  const first = list => list.slice(0, NEXT_DUE_COUNT);
  return nextDueOf({
    expired: first(
      documentsIn(records, {
        expiresTo: today,
        status: 'expired',
        order: 'desc',
      }),
    ),
    overdue: first(expensesIn(records, {to: today, status: 'overdue'})),
    coming: merged(
      first(deadlinesIn(records, {expiresFrom: today})),
      first(expensesIn(records, {from: today, owed: true})),
    ),
  });
}

/** What is late, or needs a person within seven days. */
export function thisWeekIn(records) {
  const {today} = records;
  const to = addDays(today, 7);
  return merged(
    takeWhile(
      deadlinesIn(records, {expiresFrom: FIRST_DAY}),
      ({date}) => date <= to,
    ).filter(document => needsPerson(document, today)),
    expensesIn(records, {to, owed: true}).filter(
      ({paidAutomatically}) => !paidAutomatically,
    ),
  );
}

export const dashboardFiguresIn = records => ({
  counts: documentCountsIn(records),
  unpaidThisMonth: expenseTotalsIn(records, periodOf(records.today, 'month'))
    .unpaid,
  renewalCost90Days: renewalCostOf(
    records,
    documentsIn(records, forecastRange(records.today)),
  ),
});

/** {expiries, renewalCost, unpaid} of some of the calendar's items. */
function sumsOf(records, items) {
  const documents = items.filter(
    ({kind, deadline}) => kind === 'document' && deadline !== 'notice',
  );
  return {
    expiries: documents.length,
    renewalCost: renewalCostOf(records, documents),
    unpaid: totalOf(records, items.filter(isOwed)),
  };
}

/** Counts for each day and sums for each month that has anything. */
export function calendarIn(records, filters) {
  const days = Object.entries(
    groupBy(calendarItemsIn(records, filters), ({date}) => date),
  );
  return {
    days: days.map(([date, items]) => ({
      date,
      ...countsByStatus(items, [...CURRENT_STATUSES, ...EXPENSE_STATUSES]),
    })),
    months: Object.entries(groupBy(days, ([date]) => monthOf(date))).map(
      ([month, itsDays]) => ({
        month,
        ...sumsOf(
          records,
          itsDays.flatMap(([, items]) => items),
        ),
      }),
    ),
  };
}

/** What has expired or is overdue, up to `to`. */
export function overdueIn(records, {to, ...filters}) {
  const {today} = records;
  return calendarItemsIn(records, {
    ...filters,
    owed: true,
    to: to && to < today ? to : addDays(today, -1),
  });
}

export function comparisonIn(records, {period, previous, current, ...filters}) {
  const around = day =>
    expensesIn(records, {...filters, ...periodOf(day, period)});
  return compareSpending(
    currencyOf(records),
    around(previous),
    around(current),
  );
}

/** How many open {documents, expenses} there are for each value of a filing field. */
export function openCountsIn(records, {by, ...filters}) {
  const documents = countBy(
    documentsIn(records, filters),
    document => document[by],
  );
  const expenses = countBy(
    expensesIn(records, filters).filter(({status}) => status !== 'paid'),
    expense => expense[by],
  );
  return id => ({documents: documents[id] ?? 0, expenses: expenses[id] ?? 0});
}

/** Twelve months' sums, each with its `first` day. */
export const monthsIn = (records, {first, ...filters}) =>
  range(12)
    .map(step => periodOf(stepMonth(first, step), 'month'))
    .map(month => {
      const items = calendarItemsIn(records, {...filters, ...month});
      const payments = items.filter(({kind}) => kind === 'expense');
      return {
        first: month.from,
        ...sumsOf(records, items),
        payments: payments.length,
        spending: totalOf(records, payments),
      };
    });
