import {and, isNull, ne} from 'drizzle-orm';
import {compact, difference, partition} from 'es-toolkit';
import {requirePermission} from '../core/access/membership.js';
import {addBinItem, binnedValues} from '../core/database/bin.js';
import {isOneOf} from '../core/database/queries.js';
import {findRecordOrThrow, selectRecord} from '../core/database/records.js';
import {keepFiles} from '../files/files.js';
import {requireWritablePlace} from '../filing/checks.js';
import {filingReplacements} from '../filing/restoring.js';
import {copyRemindersToBin} from '../reminders/writes.js';
import {findExpenseOrThrow} from './expenses.js';
import {latestIdOf, presentExpense} from './listing.js';
import {overwrittenIn} from './overwriting.js';
import {cutFromSeries, saveSeries, seriesOf} from './series.js';
import {expenseSeries, expenses} from './tables.js';
import {expenseWrites} from './writes.js';

export async function moveExpensesToBin(context, binItem, condition) {
  const ids = context.db
    .select({id: expenses.id})
    .from(expenses)
    .where(condition);
  await copyRemindersToBin(context, binItem, 'expenseId', ids);
  await expenseWrites.remove(context, condition, {binItem});
}

export async function deleteExpense(context, id, {scope, ...seen}) {
  const expense = await findExpenseOrThrow(context, id);
  requirePermission(context, 'manageItems');
  const endOfSeries = async () =>
    expense.seriesId && (await seriesOf(context, expense)).recurrenceEnd;
  const endBefore = await endOfSeries();
  const going = expense.seriesId
    ? await cutFromSeries(context, expense, scope)
    : [expense];
  const details = {
    seriesId: expense.seriesId,
    endBefore,
    endAfter: await endOfSeries(),
  };
  if (going.length > 0) {
    const [{id: recordId, title}] = going;
    const binItem = await addBinItem(context, {
      kind: 'expense',
      recordId,
      title,
      details,
    });
    await moveExpensesToBin(context, binItem, isOneOf(expenses, going));
  }
  const [[named], later] = partition(going, each => each.id === id);
  const overwritten = overwrittenIn(
    {expense: named, later},
    seen,
    instance => instance,
  );
  return overwritten && {overwritten};
}

/** The documents of binned rows that have since been renewed or deleted. */
async function documentReplacements(context, binItem, table) {
  const replacements = {};
  for (const id of await binnedValues(context, binItem, table.documentId)) {
    const [latest] = await latestIdOf(context, id);
    if (latest?.id !== id) {
      replacements[id] = latest?.id ?? null;
    }
  }
  return replacements;
}

export const expenseReplacements = async (context, binItem, table) => ({
  ...(await filingReplacements(context, binItem, table, 'expense')),
  documentId: await documentReplacements(context, binItem, table),
});

export const OUT_OF_SERIES = {
  seriesId: null,
  recurrence: 'none',
  recurrenceEnd: null,
};

export async function restoreExpensesIn(context, binItem) {
  const goneSeries = {};
  for (const id of await binnedValues(context, binItem, expenses.seriesId)) {
    if ((await selectRecord(context, expenseSeries, id)).length === 0) {
      goneSeries[id] = null;
    }
  }
  const restored = await expenseWrites.restore(context, binItem, {
    ...(await expenseReplacements(context, binItem, expenses)),
    seriesId: goneSeries,
  });
  await expenseWrites.updateWhere(
    context,
    and(
      isOneOf(expenses, restored),
      isNull(expenses.seriesId),
      ne(expenses.recurrence, 'none'),
    ),
    OUT_OF_SERIES,
  );
  await keepFiles(context, compact(restored.map(({receiptKey}) => receiptKey)));
}

/** No end at all is the latest. */
const laterEnd = (one, other) => one && other && (one > other ? one : other);

export async function restoreExpense(context, binItem) {
  const {seriesId, endBefore, endAfter} = binItem.details;
  const [series] = seriesId
    ? await selectRecord(context, expenseSeries, seriesId)
    : [];
  await restoreExpensesIn(context, binItem);
  const indexes = await binnedValues(context, binItem, expenses.seriesIndex);
  if (series) {
    await saveSeries(context, series, {
      deletedIndexes: difference(series.deletedIndexes, indexes.map(Number)),
      recurrenceEnd:
        endBefore === endAfter
          ? series.recurrenceEnd
          : laterEnd(endBefore, series.recurrenceEnd),
    });
  }
  const expense = await findRecordOrThrow(context, expenses, binItem.recordId);
  await requireWritablePlace(context, expense);
  return presentExpense(context, expense);
}
