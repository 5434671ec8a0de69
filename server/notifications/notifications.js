import {desc, eq, exists, isNull, not, or} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {pageByPosition} from '../core/database/paging.js';
import {isAnyOf} from '../core/database/queries.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {documents, isLatestVersionOf} from '../documents/tables.js';
import {members} from '../members/tables.js';
import {messages} from '../messages/tables.js';
import {notifications} from './tables.js';
import {inboxText} from './wording.js';

function inInbox(context, ...conditions) {
  const itsDocument = context.db
    .select({id: documents.id})
    .from(documents)
    .where(
      visible(context, documents, eq(documents.id, notifications.documentId)),
    );
  return ofWorkspace(
    context,
    notifications,
    eq(notifications.uid, context.uid),
    or(isNull(notifications.documentId), exists(itsDocument)),
    ...conditions,
  );
}

async function selectEntries(context, condition) {
  const rows = await context.db
    .select({
      entry: notifications,
      document: documents,
      author: members.displayName,
      message: messages.text,
    })
    .from(notifications)
    .leftJoin(documents, isLatestVersionOf(notifications.documentId))
    .leftJoin(
      members,
      ofWorkspace(context, members, eq(members.uid, notifications.authorUid)),
    )
    .leftJoin(
      messages,
      ofWorkspace(
        context,
        messages,
        eq(messages.threadId, notifications.targetId),
        eq(messages.position, notifications.messagePosition),
      ),
    )
    .where(condition)
    .orderBy(desc(notifications.position));
  return rows.map(row => ({
    ...omit(row.entry, ['details']),
    text: inboxText(context, row),
    ...(row.document && !row.message && {targetId: row.document.id}),
  }));
}

export async function listNotifications(context, query) {
  const {items: ids, nextCursor} = await pageByPosition(
    context.db,
    {
      table: notifications,
      where: inInbox(context),
      descending: true,
      present: ({id}) => id,
    },
    query,
  );
  return {
    items: await selectEntries(context, isAnyOf(notifications.id, ids)),
    nextCursor,
  };
}

export const findNotificationOrThrow = (context, id) =>
  firstOrThrow(
    selectEntries(context, inInbox(context, eq(notifications.id, id))),
  );

export async function markNotification(context, id, {read}) {
  await context.db
    .update(notifications)
    .set({read})
    .where(inInbox(context, eq(notifications.id, id)));
  return findNotificationOrThrow(context, id);
}

export async function markAllRead(context) {
  await context.db
    .update(notifications)
    .set({read: true})
    .where(inInbox(context, not(notifications.read)));
}

export async function deleteNotification(context, id) {
  await firstOrThrow(
    context.db
      .delete(notifications)
      .where(inInbox(context, eq(notifications.id, id)))
      .returning(),
  );
}
