import {STEP_KINDS} from '@foredue/domain/reminders';
import {eq, inArray} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {insertAll} from '../core/database/queries.js';
import {notifications} from './tables.js';

/** Each entry is {uid, kind, details?, targetId?, documentId?, authorUid?}. */
export const notify = ({db, workspace, now}, entries) =>
  insertAll(
    db,
    notifications,
    entries.map(entry => ({
      ...entry,
      workspaceId: workspace.id,
      createdAt: now,
    })),
  );

export const removeReminderEntries = (context, condition) =>
  context.db
    .delete(notifications)
    .where(
      ofWorkspace(
        context,
        notifications,
        inArray(notifications.kind, STEP_KINDS),
        condition,
      ),
    );

/** Once a document is renewed, archived or no longer near its expiry. */
export async function withdrawFalseAlarms(context, {status, lastingId}) {
  if (status === 'active' || status === 'archived') {
    await removeReminderEntries(
      context,
      eq(notifications.documentId, lastingId),
    );
  }
}
