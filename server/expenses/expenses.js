import {changesTo, overwrittenBy, touches} from '@foredue/domain/changes';
import {withEndAfterDue} from '@foredue/domain/schemas/expenses';
import {withChosenStatus} from '@foredue/domain/status';
import {z} from 'zod';
import {documents} from '../documents/tables.js';
import {attachFiles} from '../files/files.js';
import {allowItemChanges, allowNewItem} from '../filing/checks.js';
import {foundIn, invalid, parse} from '../http/refusals.js';
import {allow} from '../members/access.js';
import {ifResponsible} from '../members/members.js';
import {
  deleteRecord,
  insertRecord,
  selectVisible,
} from '../workspaces/records.js';
import {presentExpense} from './listing.js';
import {
  changeLaterInstances,
  endSeriesAt,
  leaveGapAt,
  startSeries,
  updateExpense,
} from './series.js';
import {allowScope} from './seriesChecks.js';
import {SCHEDULE_FIELDS, expenses} from './tables.js';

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
    responsibleUid: await ifResponsible(context, document?.responsibleUid),
    recurrence: 'none',
    ...input,
  };
  const expense = await insertRecord(context, expenses, {
    ...values,
    ...dependentFields(context, values),
  });
  return presentExpense(context, await withItsSeries(context, expense));
}

const withItsSeries = (context, expense) =>
  expense.recurrence === 'none' ? expense : startSeries(context, expense);

export async function changeExpense(context, id, input, {scope}) {
  const {previous, ...edit} = input;
  const expense = await findExpense(context, id);
  const changes = changesTo(expense, edit);
  const values = {
    ...changes,
    ...dependentFields(context, {...expense, ...changes}),
  };
  const reachesLater = expense.seriesId && scope === 'future';
  const reschedules =
    touches(changes, SCHEDULE_FIELDS) || (reachesLater && changes.dueDate);

  await allowItemChanges(context, 'expense', expense, changes);
  if (reschedules) {
    // Another schedule adds and deletes expenses.
    allow(context, 'manageItems');

    parse(wholeExpense, {...expense, ...values});
  }
  if (expense.seriesId) {
    await allowScope(context, expense, changes, scope);
  }
  await linkedDocument(context, changes);
  await attachReceipt(context, changes);

  if (reachesLater && changes.recurrence === 'none') {
    await endSeriesAt(context, expense);
    Object.assign(values, {seriesId: null, seriesIndex: null});
  } else if (reachesLater) {
    await changeLaterInstances(context, expense, edit);
  }
  let saved = await updateExpense(context, expense, values);
  if (changes.recurrence && !saved.seriesId) {
    saved = await withItsSeries(context, saved);
  }
  const overwritten =
    previous && overwrittenBy(changes, withChosenStatus(previous), expense);
  return {...presentExpense(context, saved), overwritten};
}

export async function deleteExpense(context, id, {scope}) {
  const expense = await findExpense(context, id);
  allow(context, 'deleteItems');
  if (expense.seriesId && scope === 'future') {
    await endSeriesAt(context, expense);
  } else if (expense.seriesId) {
    await leaveGapAt(context, expense);
  }
  await deleteRecord(context, expenses, id);
}
