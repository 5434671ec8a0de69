import {periodOf} from '@foredue/domain/dates';
import {forecastRange} from '@foredue/domain/figures';
import {totalIn} from '@foredue/domain/money';
import {NEXT_DUE_COUNT, nextDueOf} from '@foredue/domain/nextDue';
import {uniqBy} from 'es-toolkit';
import {Router} from 'express';
import {asExpiry, asPayment, listCalendarItems} from '../calendar/items.js';
import {answer} from '../core/http/handlers.js';
import {untilChanged} from '../core/http/untilChanged.js';
import {
  costToRenew,
  countByStatus,
  documentsMatching,
  listDocuments,
} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {listExpenses, totalExpenses} from '../expenses/listing.js';

async function comingRenewalCost(context) {
  const {db, today, workspace} = context;

  const sums = await db
    .select({currency: documents.currency, amount: costToRenew})
    .from(documents)
    .where(documentsMatching(context, forecastRange(today)))
    .groupBy(documents.currency);
  return totalIn(workspace.currency, sums);
}

async function listNextDue(context) {
  const page = {limit: NEXT_DUE_COUNT};
  const [expired, overdue, coming] = await Promise.all([
    listDocuments(context, {status: 'expired', order: 'desc'}, page),
    listExpenses(context, {status: 'overdue'}, page),
    listCalendarItems(
      context,
      {owed: true, from: context.today},
      {limit: 2 * NEXT_DUE_COUNT},
    ),
  ]);
  return nextDueOf({
    expired: expired.items.map(asExpiry),
    overdue: overdue.items.map(asPayment),
    // A document with a day for notice is on the calendar twice.
    coming: uniqBy(coming.items, ({id}) => id),
  });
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
  answer(untilChanged(describeDashboard)),
);
