import {desc, eq, exists, isNull, not, or} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {pageByPosition} from '../core/database/paging.js';
import {isAnyOf} from '../core/database/queries.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {documents, isLatestVersionOf} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {withNamedItems} from '../filing/names.js';
import {members} from '../members/tables.js';
import {messages} from '../messages/tables.js';
import {notifications} from './tables.js';
import {inboxText} from './wording.js';

function inInbox(context, ...conditions) {
  const seesIts = (table, id) =>
    or(
      isNull(id),
      exists(
        context.db
          .select({id: table.id})
          .from(table)
          .where(visible(context, table, eq(table.id, id))),
      ),
    );
  return ofWorkspace(
    context,
    notifications,
    eq(notifications.uid, context.uid),
    seesIts(documents, notifications.documentId),
    seesIts(expenses, notifications.expenseId),
    ...conditions,
  );
}

async function selectEntries(context, condition) {
  const rows = await context.db
    .select({
      entry: notifications,
      document: documents,
      expense: expenses,
      author: members.displayName,
      message: messages.text,
    })
    .from(notifications)
    .leftJoin(documents, isLatestVersionOf(notifications.documentId))
    .leftJoin(expenses, eq(expenses.id, notifications.expenseId))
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
  const named = await withNamedItems(
    context,
    rows.map(row => ({...row, item: row.document ?? row.expense})),
  );
  return named.map(row => ({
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
