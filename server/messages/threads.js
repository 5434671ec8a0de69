import {and, desc, eq, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {pageByPosition} from '../core/database/paging.js';
import {isAnyOf} from '../core/database/queries.js';
import {documents, isLatestVersionOf} from '../documents/tables.js';
import {onVisibleDocuments, readersOf} from './access.js';
import {listMessages, messageFields} from './messages.js';
import {messages, readMarks, threads} from './tables.js';
import {countUnread} from './unread.js';

const inSameThread = (table, condition) =>
  and(
    eq(table.workspaceId, threads.workspaceId),
    eq(table.threadId, threads.threadId),
    condition,
  );

const summariesOf = (context, threadIds) =>
  context.db
    .select({
      id: threads.threadId,
      documentId: documents.id,
      title: documents.title,
      unread: sql`${threads.messageCount} - coalesce(${readMarks.messageCount}, 0)`,
      lastMessage: messageFields(context),
    })
    .from(threads)
    .innerJoin(documents, isLatestVersionOf(threads.lastingId))
    .innerJoin(
      messages,
      inSameThread(messages, eq(messages.position, threads.messageCount)),
    )
    .leftJoin(
      readMarks,
      inSameThread(readMarks, eq(readMarks.uid, context.uid)),
    )
    .where(ofWorkspace(context, threads, isAnyOf(threads.threadId, threadIds)))
    .orderBy(desc(threads.position));

/** The documents' threads that hold a message, the latest written in first. */
export async function listThreads(context, query) {
  const {items: threadIds, nextCursor} = await pageByPosition(
    context.db,
    {
      table: threads,
      where: onVisibleDocuments(context, threads),
      descending: true,
      present: thread => thread.threadId,
    },
    query,
  );
  return {items: await summariesOf(context, threadIds), nextCursor};
}

/** What the list tells of a thread, and the members who can be mentioned in it. */
export async function describeThread(context, thread) {
  // Counted first, so that it never tells of a message later than the last.
  const unread = await countUnread(context, thread);
  const {items: latest} = await listMessages(context, thread, {limit: 1});
  const readers = await readersOf(context, thread);
  return {
    id: thread.id,
    documentId: thread.document?.id ?? null,
    title: thread.document?.title ?? null,
    unread,
    lastMessage: latest[0] ?? null,
    members: readers.map(member => pick(member, ['uid', 'displayName'])),
  };
}
