// The link in a reminder shows its one item with no sign-in, and acts as the
// person who was sent it. Its secret is the id of that delivery, signed.
import {addTime} from '@foredue/domain/dates';
import {needsPerson} from '@foredue/domain/deadlines';
import {eq} from 'drizzle-orm';
import {isActiveMember, withMembership} from '../core/access/membership.js';
import {idIn} from '../core/http/handlers.js';
import {firstOrThrow, notFound} from '../core/http/refusals.js';
import {openInAppUrl} from '../core/http/urls.js';
import {isSameSecret, signatureOf} from '../core/secrets.js';
import {changeDocument} from '../documents/documents.js';
import {findDocumentOrThrow} from '../documents/reads.js';
import {changeExpense, findExpenseOrThrow} from '../expenses/expenses.js';
import {members} from '../members/tables.js';
import {workspaces} from '../workspaces/tables.js';
import {isStillTrue, pathOf} from './items.js';
import {deliveries, reminderSteps} from './tables.js';

const DAYS_VALID = 30;

const secretOf = ({settings}, member, deliveryId) =>
  `${deliveryId}-${signatureOf(settings.JWT_SECRET, `reminder ${deliveryId} ${member.linkKey}`).slice(0, 32)}`;

export const reminderUrl = (context, {delivery, item}) =>
  openInAppUrl(
    context,
    `${pathOf(item)}/${secretOf(context, context.member, delivery.id)}`,
  );

/** The context of the link's recipient, with their rights of today. */
export async function asRecipientOrThrow(visitor, secret) {
  const deliveryId = idIn({params: {id: secret.slice(0, 36)}});
  const {delivery, step, ...membership} = await firstOrThrow(
    visitor.db
      .select({
        delivery: deliveries,
        step: reminderSteps,
        member: members,
        workspace: workspaces,
      })
      .from(deliveries)
      .innerJoin(reminderSteps, eq(reminderSteps.id, deliveries.stepId))
      .innerJoin(
        members,
        isActiveMember(deliveries.recipientUid, deliveries.workspaceId),
      )
      .innerJoin(workspaces, eq(workspaces.id, deliveries.workspaceId))
      .where(eq(deliveries.id, deliveryId)),
  );
  const endsAt = addTime(delivery.sentAt ?? step.doneAt, DAYS_VALID, 'days');
  if (
    !isSameSecret(secret, secretOf(visitor, membership.member, deliveryId)) ||
    endsAt <= visitor.now
  ) {
    throw notFound();
  }
  return {
    ...withMembership(
      {...visitor, uid: delivery.recipientUid, askedLanguage: undefined},
      membership,
    ),
    step,
  };
}

/** {item, isOpen}: whether the deadline that the link is for still waits for someone to act. */
export async function findLinkedOrThrow(context, id) {
  const {step} = context;
  if (id !== (step.documentId ?? step.expenseId)) {
    throw notFound();
  }
  const item = await (
    step.expenseId ? findExpenseOrThrow : findDocumentOrThrow
  )(context, id);
  const isTrue = isStillTrue({step, item});
  return {
    item,
    isTrue,
    isOpen:
      isTrue &&
      step.kind !== 'renewed' &&
      !item.renewalStartedAt &&
      needsPerson(item, context.today),
  };
}

/** Marks the expense paid, or the document's renewal started. */
export async function actOnLinked(context, id) {
  const {item, isOpen} = await findLinkedOrThrow(context, id);
  if (isOpen) {
    await (item.dueDate
      ? changeExpense(context, item, {status: 'paid'}, {scope: 'one'})
      : changeDocument(context, item, {renewalStarted: true}));
  }
}
