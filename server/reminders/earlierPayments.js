import {eq, gte} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forEachWorkspace} from '../core/jobs/eachWorkspace.js';
import {expenses} from '../expenses/tables.js';
import {workspaces} from '../workspaces/tables.js';
import {scheduleReminders} from './writes.js';

async function planWorkspace(context) {
  const {db, workspace, today} = context;
  const coming = await db
    .select()
    .from(expenses)
    .where(ofWorkspace(context, expenses, gte(expenses.dueDate, today)));
  await scheduleReminders(context, coming);
  await db
    .update(workspaces)
    .set({hasUnplannedPayments: false})
    .where(eq(workspaces.id, workspace.id));
}

/** Finishes a migration, here because what is still to come depends on the clock. */
export const planEarlierPayments = async context =>
  forEachWorkspace(
    context,
    await context.db
      .select()
      .from(workspaces)
      .where(eq(workspaces.hasUnplannedPayments, true)),
    each => withWorkspaceLock(each, planWorkspace),
  );
