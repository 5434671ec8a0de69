import {STEP_KINDS} from '@foredue/domain/reminders';
import {inArray, or} from 'drizzle-orm';
import {groupBy, partition} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {insertAll, isAnyOf} from '../core/database/queries.js';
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

/** The part of an entry that makes it open a document or an expense, and show only while that does. */
export const openingOf = ({id, lastingId}) => ({
  targetId: id,
  ...(lastingId ? {documentId: lastingId} : {expenseId: id}),
});

export function isAbout(items) {
  const [papers, payments] = partition(items, ({lastingId}) => lastingId);
  return or(
    isAnyOf(
      notifications.documentId,
      papers.map(({lastingId}) => lastingId),
    ),
    isAnyOf(
      notifications.expenseId,
      payments.map(({id}) => id),
    ),
  );
}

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

/** Tells each person once of what someone else has made them responsible for. */
export function announceAssignments(context, pairs) {
  const assigned = pairs
    .filter(
      ({before, after}) =>
        after?.responsibleUid &&
        ![before?.responsibleUid, context.uid].includes(after.responsibleUid),
    )
    .map(({after}) => after);
  return notify(
    context,
    Object.values(groupBy(assigned, item => item.responsibleUid)).map(
      ([item, ...others]) => ({
        uid: item.responsibleUid,
        kind: 'assigned',
        authorUid: context.uid,
        details: {
          lastingId: item.lastingId,
          title: item.title,
          more: others.length,
        },
        ...(others.length === 0 && openingOf(item)),
      }),
    ),
  );
}
