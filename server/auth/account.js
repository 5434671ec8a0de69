import {and, eq, ne} from 'drizzle-orm';
import {inWorkspace} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forgetAnswersAbout} from '../core/http/idempotency.js';
import {answeredWrites} from '../core/http/tables.js';
import {members} from '../members/tables.js';
import {eraseMentionsOf} from '../messages/anonymising.js';
import {notifications} from '../notifications/tables.js';
import {removeMember, requireAnotherOwner} from '../team/departures.js';
import {workspaces} from '../workspaces/tables.js';
import {accounts} from './tables.js';

/**
 * Leaves every workspace and erases the person's name and address. What they
 * added or wrote belongs to the business, and stays.
 */
export async function deleteAccount(context) {
  const {db, uid} = context;
  // Someone who is only invited can be responsible for things too.
  const rows = await db
    .select({workspace: workspaces})
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(members.uid, uid), ne(members.status, 'removed')));
  const memberships = rows.map(({workspace}) =>
    inWorkspace(context, workspace),
  );
  for (const membership of memberships) {
    await requireAnotherOwner(membership, {uid});
  }
  for (const membership of memberships) {
    await withWorkspaceLock(membership, locked =>
      removeMember(locked, uid, {}),
    );
  }
  for (const member of await db
    .select()
    .from(members)
    .where(eq(members.uid, uid))) {
    const workspace = {id: member.workspaceId};
    await eraseMentionsOf({...context, workspace}, member);
    await forgetAnswersAbout({...context, workspace}, uid);
  }
  await db
    .update(members)
    .set({status: 'removed', email: '', displayName: '', formerNames: []})
    .where(eq(members.uid, uid));
  await db.delete(notifications).where(eq(notifications.authorUid, uid));
  await db.delete(answeredWrites).where(eq(answeredWrites.uid, uid));
  await db.delete(accounts).where(eq(accounts.uid, uid));
}
