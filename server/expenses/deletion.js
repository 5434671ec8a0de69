import {compact, difference} from 'es-toolkit';
import {requirePermission} from '../core/access/membership.js';
import {addBinItem, binnedValues} from '../core/database/bin.js';
import {isOneOf} from '../core/database/queries.js';
import {selectRecord} from '../core/database/records.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {keepFiles} from '../files/files.js';
import {filingReplacements} from '../filing/restoring.js';
import {findExpenseOrThrow} from './expenses.js';
import {latestIdOf, presentExpense} from './listing.js';
import {cutFromSeries, saveSeries, seriesOf} from './series.js';
import {expenseSeries, expenses} from './tables.js';
import {expenseWrites} from './writes.js';

export async function deleteExpense(context, id, {scope}) {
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
  const binItem = await addBinItem(context, {
    kind: 'expense',
    recordId: id,
    title: expense.title,
    details,
  });
  await expenseWrites.remove(context, isOneOf(expenses, going), {binItem});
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

export async function restoreExpensesIn(context, binItem, otherReplacements) {
  const restored = await expenseWrites.restore(context, binItem, {
    ...(await expenseReplacements(context, binItem, expenses)),
    ...otherReplacements,
  });
  await keepFiles(context, compact(restored.map(({receiptKey}) => receiptKey)));
  return restored;
}

export async function restoreExpense(context, binItem) {
  const {seriesId, endBefore, endAfter} = binItem.details;
  const [series] = seriesId
    ? await selectRecord(context, expenseSeries, seriesId)
    : [];
  const restored = await restoreExpensesIn(
    context,
    binItem,
    seriesId && !series && {seriesId: {[seriesId]: null}},
  );
  if (series) {
    await saveSeries(context, series, {
      deletedIndexes: difference(
        series.deletedIndexes,
        restored.map(({seriesIndex}) => seriesIndex),
      ),
      recurrenceEnd:
        series.recurrenceEnd === endAfter ? endBefore : series.recurrenceEnd,
    });
  }
  const [named] = await selectRecord(context, expenses, binItem.recordId);
  return presentExpense(
    context,
    await firstOrThrow(named ? [named] : restored),
  );
}
