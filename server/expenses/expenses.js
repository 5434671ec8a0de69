import {changesTo, overwrittenBy, touches} from '@foredue/domain/changes';
import {canSee} from '@foredue/domain/permissions';
import {withEndAfterDue} from '@foredue/domain/schemas/expenses';
import {z} from 'zod';
import {documents} from '../documents/tables.js';
import {attachFiles} from '../files/files.js';
import {allowItemChanges, allowNewItem} from '../filing/checks.js';
import {Refusal, foundIn, invalid, parse} from '../http/refusals.js';
import {allow} from '../members/access.js';
import {
  deleteRecord,
  insertRecord,
  selectVisible,
} from '../workspaces/records.js';
import {presentExpense} from './listing.js';
import {
  changeLaterInstances,
  endSeriesAt,
  startSeries,
  unpaidAfter,
  updateExpense,
} from './series.js';
import {expenses} from './tables.js';

const wholeExpense = withEndAfterDue(z.looseObject({}));

export const findExpense = (context, id) =>
  foundIn(selectVisible(context, expenses, id));

async function linkedDocument(context, {documentId}) {
  if (!documentId) {
    return null;
  }
  const [document] = await selectVisible(context, documents, documentId);
  if (!document) {
    throw invalid({documentId: 'notFound'});
  }
  return document;
}

const attachReceipt = (context, {receiptKey}) =>
  attachFiles(context, receiptKey ? [receiptKey] : [], 'receiptKey');

/** Only a paid expense has a payment day, and only a recurring one an end. */
const dependentFields = ({today}, expense) => ({
  paidAt: expense.status === 'paid' ? (expense.paidAt ?? today) : null,
  recurrenceEnd: expense.recurrence === 'none' ? null : expense.recurrenceEnd,
});

export async function createExpense(context, input) {
  await allowNewItem(context, 'expense', input);
  const document = await linkedDocument(context, input);
  await attachReceipt(context, input);

  const values = {
    currency: context.workspace.currency,
    responsibleUid: document?.responsibleUid,
    recurrence: 'none',
    ...input,
  };
  const expense = await insertRecord(context, expenses, {
    ...values,
    ...dependentFields(context, values),
  });
  return presentExpense(context, await withItsSeries(context, expense));
}

const withItsSeries = (context, expense, paidAhead) =>
  expense.recurrence === 'none'
    ? expense
    : startSeries(context, expense, paidAhead);

/** Another rhythm is another series, which skips the months already paid. */
async function restartSeries(context, before, saved) {
  const paidAhead = before.seriesId ? await endSeriesAt(context, before) : [];
  const alone = await updateExpense(context, saved, {
    seriesId: null,
    seriesIndex: null,
    recurrenceEnd: saved.recurrenceEnd,
  });
  return withItsSeries(context, alone, paidAhead);
}

async function allowScope(context, expense, changes, scope) {
  const seriesField = ['recurrence', 'recurrenceEnd'].find(
    field => field in changes,
  );
  if (scope === 'one' && seriesField) {
    throw invalid({[seriesField]: 'seriesOnly'});
  }
  const reached = scope === 'future' ? await unpaidAfter(context, expense) : [];
  if (!reached.every(later => canSee(context.member, later))) {
    throw new Refusal(403, 'forbidden');
  }
}

export async function changeExpense(context, id, input, {scope}) {
  const {previous, ...values} = input;
  const expense = await findExpense(context, id);
  const changes = changesTo(expense, values);
  const changed = {...expense, ...changes};
  await allowItemChanges(context, 'expense', expense, changes);
  if (touches(changes, ['recurrence', 'recurrenceEnd'])) {
    // These add and delete expenses.
    allow(context, 'manageItems');
    parse(wholeExpense, changed);
  }
  if (expense.seriesId) {
    await allowScope(context, expense, changes, scope);
  }
  await linkedDocument(context, changes);
  await attachReceipt(context, changes);

  let saved = await updateExpense(context, expense, {
    ...changes,
    ...dependentFields(context, changed),
  });
  if (changes.recurrence) {
    saved = await restartSeries(context, expense, saved);
  } else if (expense.seriesId && scope === 'future') {
    await changeLaterInstances(context, saved, changes);
  }
  const overwritten = previous && overwrittenBy(changes, previous, expense);
  return {...presentExpense(context, saved), overwritten};
}

export async function deleteExpense(context, id, {scope}) {
  const expense = await findExpense(context, id);
  allow(context, 'deleteItems');
  if (expense.seriesId && scope === 'future') {
    await endSeriesAt(context, expense);
  }
  await deleteRecord(context, expenses, id);
}
