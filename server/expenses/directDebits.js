import {addDays, todayIn} from '@foredue/domain/dates';
import {inArray, sql} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {QUIETLY, selectDoneAfter} from '../core/database/changeLog.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forEachWorkspace, workspacesWith} from '../core/jobs/eachWorkspace.js';
import {expenses} from './tables.js';
import {updateExpense} from './writes.js';

// Written out, so that the planner can match it to the index's condition.
const isToDebitBy = day =>
  sql`paid_automatically and status = 'unpaid' and due_date <= ${day}`;

async function debitWorkspace(context) {
  const due = await context.db
    .select()
    .from(expenses)
    .where(ofWorkspace(context, expenses, isToDebitBy(context.today)));
  for (const expense of due) {
    await updateExpense(
      context,
      expense,
      {status: 'paid', paidAt: expense.dueDate},
      'debited',
    );
  }
}

/** Marks paid, on their day, the expenses that are paid automatically. */
export async function payDirectDebits(context) {
  const mayBeDue = isToDebitBy(addDays(todayIn('UTC', context.now), 1));
  await forEachWorkspace(
    context,
    await workspacesWith(context, expenses, mayBeDue),
    each => withWorkspaceLock(each, debitWorkspace),
  );
}

/** Takes back the payments that a fast clock made. */
export async function rewindDirectDebits(context, future) {
  const early = await context.db
    .select()
    .from(expenses)
    .where(
      inArray(
        expenses.id,
        selectDoneAfter(context, future, {kind: 'expense', action: 'debited'}),
      ),
    );
  for (const expense of early) {
    await updateExpense(
      context,
      expense,
      {status: 'unpaid', paidAt: null},
      QUIETLY,
    );
  }
}
