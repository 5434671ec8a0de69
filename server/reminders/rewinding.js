import {and, gt, ne, or} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {documents} from '../documents/tables.js';
import {deliveries, isDoneAfter, isSummary, reminderSteps} from './tables.js';
import {planReminders} from './writes.js';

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

  const savedThen = await db
    .select()
    .from(documents)
    .where(ofWorkspace(context, documents, gt(documents.updatedAt, future)));
  for (const document of savedThen) {
    await planReminders(context, document);
  }
}
