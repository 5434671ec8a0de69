import {changesTo, touches} from '@foredue/domain/changes';
import {can} from '@foredue/domain/permissions';
import {SCHEDULE_FIELDS} from '@foredue/domain/recurrence';
import {withEndAfterDue} from '@foredue/domain/schemas/expenses';
import {omit, pick} from 'es-toolkit';
import {z} from 'zod';
import {requirePermission} from '../core/access/membership.js';
import {selectRecord, selectVisible} from '../core/database/records.js';
import {firstOrThrow, invalid, parse} from '../core/http/refusals.js';
import {documents} from '../documents/tables.js';
import {attachFiles} from '../files/files.js';
import {requireMayAdd, requireMayChange} from '../filing/checks.js';
import {ifResponsible} from '../members/members.js';
import {announceAssignments} from '../notifications/writes.js';
import {unpaidAfter} from './instances.js';
import {latestIdOf, presentExpense} from './listing.js';
import {overwrittenIn} from './overwriting.js';
import {changeLaterInstances, startSeries} from './series.js';
import {requireSoundScope} from './seriesChecks.js';
import {expenses} from './tables.js';
import {insertExpense, updateExpense} from './writes.js';

const wholeExpense = withEndAfterDue(z.looseObject({}));

export const findExpenseOrThrow = (context, id) =>
  firstOrThrow(selectVisible(context, expenses, id));

async function linkedDocument(context, {documentId}) {
  if (!documentId) {
    return null;
  }
  const [document] = await selectVisible(
    context,
    documents,
    latestIdOf(context, documentId),
  );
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
  await requireMayAdd(context, 'expense', input);
  const document = await linkedDocument(context, input);
  await attachReceipt(context, input);

  const values = {
    currency: context.workspace.currency,
    responsibleUid: await ifResponsible(context, document?.responsibleUid),
    recurrence: 'none',
    ...input,
    documentId: document?.id,
  };
  const expense = await insertExpense(context, {
    ...values,
    ...dependentFields(context, values),
  });
  await announceAssignments(context, [{after: expense}]);
  return presentExpense(context, await withItsSeries(context, expense, input));
}

const withItsSeries = (context, expense, input) =>
  expense.recurrence === 'none' || expense.seriesId
    ? expense
    : startSeries(context, expense, input);

/** Someone who was given an expense by its document does not keep it without that. */
async function withLinkFollowed(context, expense, edit) {
  if (!touches(changesTo(expense, edit), ['documentId'])) {
    return edit;
  }
  const document = await linkedDocument(context, edit);
  const [former] = expense.documentId
    ? await selectRecord(context, documents, expense.documentId)
    : [];
  const cameWithLink =
    Boolean(former?.responsibleUid) &&
    former.responsibleUid === expense.responsibleUid;
  const follows = cameWithLink && can(context.member, 'manageItems');
  return {
    ...(follows && {
      responsibleUid: await ifResponsible(context, document?.responsibleUid),
    }),
    ...edit,
    documentId: document?.id ?? null,
  };
}

// All that an edit for "all future ones" changes of a paid instance itself.
const OPEN_ONCE_PAID = ['status', 'paidAt', 'receiptKey', ...SCHEDULE_FIELDS];

export async function changeExpense(
  context,
  expense,
  {previous, previousOfLater, ...input},
  query,
) {
  const edit = await withLinkFollowed(context, expense, input);
  const changes = changesTo(expense, omit(edit, ['pastPaid']));
  // The last of a series that was stopped starts it again by being made to recur.
  const resumes = expense.recurrence === 'none' && changes.recurrence;
  const scope = resumes ? 'future' : query.scope;
  const reachesLater = expense.seriesId && scope === 'future';
  const staysPaid =
    reachesLater && expense.status === 'paid' && !changes.status;
  const values = {
    ...(staysPaid ? pick(changes, OPEN_ONCE_PAID) : changes),
    ...dependentFields(context, {...expense, ...changes}),
    // A debit that is set back to unpaid has failed, and must not be marked paid again.
    ...(expense.status === 'paid' &&
      changes.status === 'unpaid' &&
      expense.dueDate <= context.today && {paidAutomatically: false}),
  };

  await requireMayChange(context, 'expense', expense, changes);
  if (touches(changes, SCHEDULE_FIELDS) || (reachesLater && changes.dueDate)) {
    // Another schedule adds and deletes expenses.
    requirePermission(context, 'manageItems');
    parse(wholeExpense, {...expense, ...values});
  }
  if (expense.seriesId) {
    await requireSoundScope(context, expense, changes, scope);
  }
  await attachReceipt(context, changes);

  const later = reachesLater ? await unpaidAfter(context, expense) : [];
  if (reachesLater) {
    await changeLaterInstances(context, expense, edit);
  }
  const saved = await withItsSeries(
    context,
    await updateExpense(context, expense, values),
    edit,
  );
  await announceAssignments(context, [
    {before: expense, after: {...saved, ...changes}},
  ]);
  const laterNow = reachesLater ? await unpaidAfter(context, expense) : [];
  const overwritten = overwrittenIn(
    {expense, later},
    {previous, previousOfLater},
    before => {
      const after = [saved, ...laterNow].find(({id}) => id === before.id);
      return after ? changesTo(before, after) : before;
    },
  );
  return {...presentExpense(context, saved), overwritten};
}
