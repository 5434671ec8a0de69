import {STEP_KINDS} from '@foredue/domain/reminders';
import {and, eq, gt, gte, inArray, ne, or} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {teamOf} from '../members/members.js';
import {notifications} from '../notifications/tables.js';
import {selectReminders} from './deliveries.js';
import {putInInbox} from './inbox.js';
import {isStillTrue} from './items.js';
import {recipientIn} from './readdressing.js';
import {deliveries, isDoneAfter, isSummary, reminderSteps} from './tables.js';
import {planReminders} from './writes.js';

/** An entry that came early may have taken the place of a true one. */
async function rewindInboxes(context, future) {
  const removed = await context.db
    .delete(notifications)
    .where(
      ofWorkspace(
        context,
        notifications,
        inArray(notifications.kind, [...STEP_KINDS, 'renewed', 'summary']),
        gt(notifications.createdAt, future),
      ),
    )
    .returning();
  const team = await teamOf(context);
  const standing = await selectReminders(
    context,
    eq(deliveries.channel, 'inApp'),
    inArray(reminderSteps.kind, STEP_KINDS),
    or(
      isAnyOf(
        documents.lastingId,
        removed.map(({documentId}) => documentId),
      ),
      isAnyOf(
        expenses.id,
        removed.map(({expenseId}) => expenseId),
      ),
    ),
  );
  const wasReplaced = ({delivery, item}) =>
    removed.some(
      ({uid, documentId, expenseId}) =>
        uid === delivery.recipientUid &&
        (documentId ?? expenseId) === (item.lastingId ?? item.id),
    );
  await putInInbox(
    context,
    standing
      .filter(isStillTrue)
      .filter(wasReplaced)
      .map(each => ({...each, member: recipientIn(team, each)})),
  );
}

/** Puts back what was sent, or saved, on days that have not come yet. */
export async function rewindReminders(context, future) {
  const {db, now} = context;
  const reopened = await db
    .update(reminderSteps)
    .set({state: 'scheduled', doneAt: null})
    .where(ofWorkspace(context, reminderSteps, isDoneAfter(future)))
    .returning({id: reminderSteps.id});
  const wasTriedThen = or(
    gt(deliveries.sentAt, future),
    gt(deliveries.nextAttemptAt, future),
  );
  await db.delete(deliveries).where(
    ofWorkspace(
      context,
      deliveries,
      or(
        isAnyOf(
          deliveries.stepId,
          reopened.map(({id}) => id),
        ),
        and(isSummary, wasTriedThen),
      ),
    ),
  );
  // These were already waiting, and have since gone with the wrong days left.
  await db
    .update(deliveries)
    .set({state: 'scheduled', nextAttemptAt: now, sentAt: null, bundleId: null})
    .where(
      ofWorkspace(
        context,
        deliveries,
        ne(deliveries.channel, 'inApp'),
        wasTriedThen,
      ),
    );

  await rewindInboxes(context, future);

  const savedThen = await db
    .select()
    .from(documents)
    .where(ofWorkspace(context, documents, gt(documents.updatedAt, future)));
  await planReminders(context, savedThen);
  await planReminders(
    context,
    await db
      .select()
      .from(expenses)
      .where(
        ofWorkspace(context, expenses, gte(expenses.dueDate, context.today)),
      ),
  );
}
