import {addDays, periodOf} from '@foredue/domain/dates';
import {totalIn} from '@foredue/domain/money';
import {
  NEXT_DUE_COUNT,
  nextDueFilters,
  nextDueOf,
} from '@foredue/domain/nextDue';
import {sum} from 'drizzle-orm';
import {Router} from 'express';
import {listCalendarItems} from '../calendar/items.js';
import {countByStatus, documentsMatching} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {totalExpenses} from '../expenses/listing.js';
import {answer} from '../http/handlers.js';

async function comingRenewalCost(context) {
  const {db, today, workspace} = context;
  const range = {expiresFrom: today, expiresTo: addDays(today, 90)};
  const sums = await db
    .select({currency: documents.currency, amount: sum(documents.renewalCost)})
    .from(documents)
    .where(documentsMatching(context, range))
    .groupBy(documents.currency);
  return totalIn(workspace.currency, sums);
}

async function listNextDue(context) {
  const filters = nextDueFilters(context.today);
  const [past, coming] = await Promise.all(
    [filters.past, filters.coming].map(side =>
      listCalendarItems(context, side, {limit: NEXT_DUE_COUNT}),
    ),
  );
  return nextDueOf({past: past.items, coming: coming.items});
}

async function describeDashboard(context) {
  const thisMonth = periodOf(context.today, 'month');
  const [counts, totals, renewalCost90Days, nextDue] = await Promise.all([
    countByStatus(context),
    totalExpenses(context, {...thisMonth, owed: true}),
    comingRenewalCost(context),
    listNextDue(context),
  ]);
  return {
    counts,
    unpaidThisMonth: totals.unpaid,
    renewalCost90Days,
    nextDue,
  };
}

export const dashboardRoutes = Router().get(
  '/dashboard',
  answer(describeDashboard),
);
