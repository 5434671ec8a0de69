import {compareSpending} from '@foredue/domain/comparison';
import {periodOf} from '@foredue/domain/dates';
import {sum} from 'drizzle-orm';
import {requirePermission} from '../core/access/membership.js';
import {expensesMatching} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';

function sumByCategory(context, filters) {
  const {categoryId, currency} = expenses;
  return context.db
    .select({categoryId, currency, amount: sum(expenses.amount)})
    .from(expenses)
    .where(expensesMatching(context, filters))
    .groupBy(categoryId, currency);
}

export async function compareExpenses(context, filters) {
  requirePermission(context, 'seeReports');
  const sumsAround = day =>
    sumByCategory(context, {...filters, ...periodOf(day, filters.period)});
  const [previous, current] = await Promise.all([
    sumsAround(filters.previous),
    sumsAround(filters.current),
  ]);
  return compareSpending(context.workspace.currency, previous, current);
}
