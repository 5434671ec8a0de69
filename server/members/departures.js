import {rolesManagedBy} from '@foredue/domain/permissions';
import {eq, ne} from 'drizzle-orm';
import {documents, isCurrent} from '../documents/tables.js';
import {expenseSeries, expenses} from '../expenses/tables.js';
import {Refusal} from '../http/refusals.js';
import {shareLinks} from '../links/tables.js';
import {notifications} from '../notifications/tables.js';
import {markWhatIsOverLimit} from '../plans/limits.js';
import {allow, ours} from './access.js';
import {
  findMember,
  ownersOf,
  requireResponsible,
  updateMember,
} from './members.js';

const assignedTo = (context, uid, table, ...conditions) =>
  ours(context, table, eq(table.responsibleUid, uid), ...conditions);

export async function requireAnotherOwner(context, {uid}) {
  const owners = await ownersOf(context);
  if (owners.every(owner => owner.uid === uid)) {
    const values = {workspace: context.workspace.name};
    throw new Refusal(409, 'last_owner', {values});
  }
}

/** How much someone else would have to take over. */
export async function responsibilitiesOf(context, uid) {
  allow(context, 'seeTeam');
  await findMember(context, uid);
  const count = (table, isOpen) =>
    context.db.$count(table, assignedTo(context, uid, table, isOpen));
  return {
    documents: await count(documents, isCurrent),
    expenses: await count(expenses, ne(expenses.status, 'paid')),
  };
}

/** With no successor their items are nobody's, so the leads are reminded. */
export async function removeMember(context, uid, {successorUid = null}) {
  const {db} = context;
  const member = await findMember(context, uid);
  const isLeaving = uid === context.uid;
  if (!isLeaving && !rolesManagedBy(context.member).includes(member.role)) {
    throw new Refusal(403, 'forbidden');
  }
  await requireAnotherOwner(context, member);

  await updateMember(context, uid, {
    status: 'removed',
    whatsapp: null,
    whatsappOptIn: false,
    pushToken: null,
    feedTokenHash: null,
  });
  if (successorUid) {
    allow(context, 'manageItems');
    await requireResponsible(context, successorUid, 'successorUid');
  }
  for (const table of [documents, expenses, expenseSeries]) {
    await db
      .update(table)
      .set({responsibleUid: successorUid})
      .where(assignedTo(context, uid, table));
  }
  await db
    .delete(shareLinks)
    .where(ours(context, shareLinks, eq(shareLinks.createdBy, uid)));
  await db
    .delete(notifications)
    .where(ours(context, notifications, eq(notifications.uid, uid)));
  await markWhatIsOverLimit(context);
}
