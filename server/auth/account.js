import {eq} from 'drizzle-orm';
import {inWorkspaceTurn} from '../database/locks.js';
import {answeredWrites} from '../http/tables.js';
import {asMember} from '../members/access.js';
import {removeMember, requireAnotherOwner} from '../members/departures.js';
import {members} from '../members/tables.js';
import {workspacesOf} from '../workspaces/workspaces.js';
import {people} from './tables.js';

/**
 * Leaves every workspace and erases the person's name and address. What they
 * added or wrote belongs to the business, and stays.
 */
export async function deleteAccount(context) {
  const {db, uid} = context;
  const memberships = [];
  for (const {id} of await workspacesOf(context, uid)) {
    const membership = await asMember(context, id);
    await requireAnotherOwner(membership, membership.member);
    memberships.push(membership);
  }
  for (const membership of memberships) {
    await inWorkspaceTurn(membership, turn => removeMember(turn, uid, {}));
  }
  await db
    .update(members)
    .set({status: 'removed', email: '', displayName: ''})
    .where(eq(members.uid, uid));
  await db.delete(answeredWrites).where(eq(answeredWrites.uid, uid));
  await db.delete(people).where(eq(people.uid, uid));
}
