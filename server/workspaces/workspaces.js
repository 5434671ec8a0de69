import {randomUUID} from 'node:crypto';
import {latestMorningIn} from '@foredue/domain/dates';
import {ROLES, roleAllows} from '@foredue/domain/permissions';
import {DEFAULT_REMINDER_DAYS} from '@foredue/domain/reminders';
import {isSameName} from '@foredue/domain/schemas/workspaces';
import {and, eq, exists, inArray, or} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {addDefaultCategories} from '../categories/categories.js';
import {signedInAccount} from '../core/access/accounts.js';
import {requirePermission} from '../core/access/membership.js';
import {logWorkspaceChange} from '../core/database/changeLog.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {invalid} from '../core/http/refusals.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {languageOfCaller, newMemberRow} from '../members/members.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
import {requireRoomForWorkspace} from '../plans/fairUse.js';
import {workspaces} from './tables.js';

export const presentWorkspace = workspace =>
  pick(workspace, [
    'id',
    'name',
    'currency',
    'timeZone',
    'planId',
    'defaultReminderDays',
    'createdAt',
  ]);

export async function workspacesOf({db}, uid, condition) {
  const rows = await db
    .select({workspace: workspaces, role: members.role})
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(members.uid, uid), eq(members.status, 'active'), condition))
    .orderBy(members.position);
  return rows.map(({workspace, role}) => ({
    ...presentWorkspace(workspace),
    role,
  }));
}

/** The caller's workspaces, or with `holding` the one in which they see that item. */
export function listWorkspaces(context, {holding}) {
  const seesItIn = table =>
    exists(
      context.db
        .select({id: table.id})
        .from(table)
        .where(
          and(
            eq(table.id, holding),
            eq(table.workspaceId, workspaces.id),
            or(
              inArray(
                members.role,
                ROLES.filter(role => roleAllows(role, 'seeAllItems')),
              ),
              eq(table.responsibleUid, members.uid),
            ),
          ),
        ),
    );
  return workspacesOf(
    context,
    context.uid,
    holding && or(seesItIn(documents), seesItIn(expenses)),
  );
}

export async function createWorkspace(context, input) {
  const {id = randomUUID(), displayName, ...fields} = input;
  const account = await signedInAccount(context);
  await requireRoomForWorkspace(context);

  return withWorkspaceLock({...context, workspace: {id}}, async locked => {
    const [workspace] = await locked.db
      .insert(workspaces)
      .values({
        ...fields,
        id,
        defaultReminderDays: DEFAULT_REMINDER_DAYS,
        dailyJobOn: latestMorningIn(fields.timeZone, locked.now),
        createdAt: locked.now,
      })
      .returning();
    await memberWrites.insert(
      locked,
      {
        ...newMemberRow(locked, account, displayName),
        language: await languageOfCaller(locked),
        role: 'owner',
        status: 'active',
      },
      {action: 'joined'},
    );
    await addDefaultCategories(locked);
    return presentWorkspace(workspace);
  });
}

export async function changeWorkspace(context, changes) {
  const {id} = context.workspace;
  const onlyDefaults = Object.keys(changes).every(
    field => field === 'defaultReminderDays',
  );
  requirePermission(
    context,
    onlyDefaults ? 'manageDefaults' : 'manageWorkspace',
  );
  const [workspace] = await context.db
    .update(workspaces)
    .set({...changes, id})
    .where(eq(workspaces.id, id))
    .returning();
  await logWorkspaceChange(context);
  return presentWorkspace(workspace);
}

export async function deleteWorkspace(context, {confirmName}) {
  const {db, workspace} = context;
  requirePermission(context, 'manageWorkspace');
  if (!isSameName(workspace.name, confirmName)) {
    throw invalid({confirmName: 'nameNotConfirmed'});
  }
  await db.delete(workspaces).where(eq(workspaces.id, workspace.id));
}
