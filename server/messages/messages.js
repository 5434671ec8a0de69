import {eq, getTableColumns, sql} from 'drizzle-orm';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {pageByPosition} from '../core/database/paging.js';
import {insertRecord} from '../core/database/records.js';
import {members} from '../members/tables.js';
import {findThreadOrThrow, inThread} from './access.js';
import {mentionedIn, notifyMentioned} from './mentions.js';
import {messages, threads} from './tables.js';
import {countOwnMessageAsRead} from './unread.js';

/** A message names its author, since the team's list leaves out who has left. */
export function messageFields(context) {
  const authorName = context.db
    .select({name: members.displayName})
    .from(members)
    .where(ofWorkspace(context, members, eq(members.uid, messages.authorUid)));
  return {...getTableColumns(messages), authorName: sql`${authorName}`};
}

export const listMessages = (context, thread, query) =>
  pageByPosition(
    context.db,
    {
      table: messages,
      fields: messageFields(context),
      where: inThread(context, messages, thread),
      descending: true,
    },
    query,
  );

async function takeNextPosition({db, workspace}, {id, document}) {
  const [{messageCount}] = await db
    .insert(threads)
    .values({
      workspaceId: workspace.id,
      threadId: id,
      lastingId: document?.lastingId,
      messageCount: 1,
    })
    .onConflictDoUpdate({
      target: [threads.workspaceId, threads.threadId],
      set: {
        messageCount: sql`${threads.messageCount} + 1`,
        position: sql`default`,
      },
    })
    .returning();
  return messageCount;
}

export async function createMessage(context, {threadId, mentions, ...input}) {
  const thread = await findThreadOrThrow(context, threadId);
  requirePermission(context, 'writeChat');
  const mentioned = await mentionedIn(context, thread, {
    text: input.text,
    mentions,
  });
  const message = await insertRecord(context, messages, {
    ...input,
    threadId: thread.id,
    position: await takeNextPosition(context, thread),
    authorUid: context.uid,
    mentions: mentioned.map(({uid}) => uid),
    createdAt: context.now,
  });
  await countOwnMessageAsRead(context, thread);
  await notifyMentioned(context, thread, mentioned, message);
  return {...message, authorName: context.member.displayName};
}
