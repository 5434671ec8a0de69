import {and, eq} from 'drizzle-orm';
import {forgetAnswersAbout} from '../core/http/idempotency.js';
import {answeredWrites} from '../core/http/tables.js';
import {forEachMembership} from '../members/members.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
import {eraseMentionsOf} from '../messages/anonymising.js';
import {notifications} from '../notifications/tables.js';
import {removeMember, requireAnotherOwner} from '../team/departures.js';
import {accounts} from './tables.js';

/**
 * Leaves every workspace and erases the person's name and address. What they
 * added or wrote belongs to the business, and stays.
 */
export async function deleteAccount(context) {
  const {db, uid} = context;
  await forEachMembership(
    context,
    eq(members.status, 'active'),
    requireAnotherOwner,
  );
  await forEachMembership(context, undefined, async (locked, member) => {
    // Someone who is only invited can be responsible for things too.
    if (member.status !== 'removed') {
      await removeMember(locked, uid, {});
    }
    await eraseMentionsOf(locked, member);
    await forgetAnswersAbout(locked, uid);
    await memberWrites.update(locked, member, {
      email: '',
      displayName: '',
      formerNames: [],
    });
  });
  await db
    .delete(notifications)
    .where(
      and(eq(notifications.authorUid, uid), eq(notifications.kind, 'mention')),
    );
  await db.delete(answeredWrites).where(eq(answeredWrites.uid, uid));
  await db.delete(accounts).where(eq(accounts.uid, uid));
}
