import {rolesManagedBy} from '@foredue/domain/permissions';
import {and, eq, inArray, isNotNull, isNull, ne, or} from 'drizzle-orm';
import {difference} from 'es-toolkit';
import {categories} from '../categories/tables.js';
import {categoryWrites} from '../categories/writes.js';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {QUIETLY} from '../core/database/changeLog.js';
import {Refusal} from '../core/http/refusals.js';
import {documents, isCurrent} from '../documents/tables.js';
import {documentWrites} from '../documents/writes.js';
import {expenseSeries, expenses} from '../expenses/tables.js';
import {expenseWrites} from '../expenses/writes.js';
import {shareLinks} from '../links/tables.js';
import {
  findMemberOrThrow,
  ownersOf,
  requireResponsible,
  teamOf,
} from '../members/members.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
import {notifications} from '../notifications/tables.js';
import {notify} from '../notifications/writes.js';
import {markWhatIsOverLimit} from '../plans/limits.js';

const assignedTo = (context, uid, table, ...conditions) =>
  ofWorkspace(context, table, eq(table.responsibleUid, uid), ...conditions);

export async function requireAnotherOwner(context, {uid}) {
  const owners = await ownersOf(context);
  if (owners.every(owner => owner.uid === uid)) {
    const values = {workspace: context.workspace.name};
    throw new Refusal(409, 'last_owner', {values});
  }
}

/** How much someone else would have to take over. */
export async function responsibilitiesOf(context, uid) {
  requirePermission(context, 'seeTeam');
  await findMemberOrThrow(context, uid);
  const count = (table, isOpen) =>
    context.db.$count(table, assignedTo(context, uid, table, isOpen));
  return {
    documents: await count(documents, isCurrent),
    expenses: await count(expenses, ne(expenses.status, 'paid')),
  };
}

/** Only what `responsibilitiesOf` counts goes to the successor. */
async function handOver(context, uid, successorUid) {
  const {db} = context;
  const assign = (writes, table, responsibleUid, condition, action) =>
    writes.updateWhere(
      context,
      assignedTo(context, uid, table, condition),
      {responsibleUid},
      action,
    );
  const current = db
    .select({id: documents.lastingId})
    .from(documents)
    .where(assignedTo(context, uid, documents, isCurrent));
  const isOldVersion = isNotNull(documents.nextVersionId);
  await assign(
    documentWrites,
    documents,
    successorUid,
    and(isOldVersion, inArray(documents.lastingId, current)),
    QUIETLY,
  );
  const handedDocuments = await assign(
    documentWrites,
    documents,
    successorUid,
    isCurrent,
  );
  await assign(documentWrites, documents, null, isOldVersion, QUIETLY);
  await assign(documentWrites, documents, null);
  const handedExpenses = await assign(
    expenseWrites,
    expenses,
    successorUid,
    ne(expenses.status, 'paid'),
  );
  await assign(categoryWrites, categories, successorUid);
  const count = handedDocuments.length + handedExpenses.length;
  if (successorUid && successorUid !== context.uid && count > 0) {
    await notify(context, [
      {
        uid: successorUid,
        kind: 'handedOver',
        authorUid: context.uid,
        details: {count},
      },
    ]);
  }
  await db
    .update(expenseSeries)
    .set({responsibleUid: successorUid})
    .where(assignedTo(context, uid, expenseSeries));
}

/** An invitation stands only while the person who made it could make it again. */
export async function withdrawInvitationsBeyond(context, inviter, roles) {
  const lostRoles = difference(
    inviter.status === 'active' ? rolesManagedBy(inviter) : [],
    roles,
  );
  const invited = await teamOf(
    context,
    eq(members.status, 'invited'),
    inArray(members.role, lostRoles),
    // Release 1.0 did not record who invited.
    or(eq(members.invitedBy, inviter.uid), isNull(members.invitedBy)),
  );
  for (const member of invited) {
    await endMembership(context, member);
  }
}

/** With no successor their items are nobody's, so the leads are reminded. */
export async function endMembership(context, member, successorUid = null) {
  const {db} = context;
  const {uid} = member;
  await memberWrites.update(
    context,
    member,
    {
      status: 'removed',
      whatsapp: null,
      whatsappOptIn: false,
      pushToken: null,
      feedTokenHash: null,
    },
    uid === context.uid ? 'left' : 'removed',
  );
  if (successorUid) {
    await requireResponsible(context, successorUid, 'successorUid');
  }
  await handOver(context, uid, successorUid);
  await withdrawInvitationsBeyond(context, member, []);
  await db
    .delete(shareLinks)
    .where(ofWorkspace(context, shareLinks, eq(shareLinks.createdBy, uid)));
  await db
    .delete(notifications)
    .where(ofWorkspace(context, notifications, eq(notifications.uid, uid)));
  await markWhatIsOverLimit(context);
}

export async function removeMember(context, uid, {successorUid}) {
  const member = await findMemberOrThrow(context, uid);
  if (uid !== context.uid) {
    requirePermission(context, 'invite');
    if (!rolesManagedBy(context.member).includes(member.role)) {
      throw new Refusal(403, 'forbidden');
    }
  }
  if (successorUid) {
    requirePermission(context, 'manageItems');
  }
  await requireAnotherOwner(context, member);
  await endMembership(context, member, successorUid);
}
