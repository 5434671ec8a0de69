import {eq, exists, isNull, not, or} from 'drizzle-orm';
import {pageByPosition} from '../database/paging.js';
import {insertAll} from '../database/queries.js';
import {documents} from '../documents/tables.js';
import {foundIn} from '../http/refusals.js';
import {ours, visible} from '../members/access.js';
import {notifications} from './tables.js';

/** Each entry is {uid, kind, text, targetId?, documentId?}. */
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

function inInbox(context, ...conditions) {
  const itsDocument = context.db
    .select({id: documents.id})
    .from(documents)
    .where(
      visible(context, documents, eq(documents.id, notifications.documentId)),
    );
  return ours(
    context,
    notifications,
    eq(notifications.uid, context.uid),
    or(isNull(notifications.documentId), exists(itsDocument)),
    ...conditions,
  );
}

export const listNotifications = (context, query) =>
  pageByPosition(
    context.db,
    {table: notifications, where: inInbox(context), descending: true},
    query,
  );

export const findNotification = (context, id) =>
  foundIn(
    context.db
      .select()
      .from(notifications)
      .where(inInbox(context, eq(notifications.id, id))),
  );

export const markNotification = (context, id, {read}) =>
  foundIn(
    context.db
      .update(notifications)
      .set({read})
      .where(inInbox(context, eq(notifications.id, id)))
      .returning(),
  );

export async function markAllRead(context) {
  await context.db
    .update(notifications)
    .set({read: true})
    .where(inInbox(context, not(notifications.read)));
}

export async function deleteNotification(context, id) {
  await foundIn(
    context.db
      .delete(notifications)
      .where(inInbox(context, eq(notifications.id, id)))
      .returning(),
  );
}
