import {GENERAL} from '@foredue/domain/schemas/messages';
import {eq, gt, lt, sql} from 'drizzle-orm';
import {inThread, onVisibleDocuments} from './access.js';
import {markMentionsRead} from './mentions.js';
import {messages, readMarks, threads} from './tables.js';

const messagesCountedIn = (table, where) =>
  sql`(select coalesce(sum(${table.messageCount}), 0) from ${table} where ${where})`;

async function numberFrom({db}, expression) {
  const {rows} = await db.execute(sql`select ${expression} as value`);
  return Number(rows[0].value);
}

/** `scope(table, condition)` picks the threads, in either table. */
function unreadWithin(context, scope) {
  const isMine = eq(readMarks.uid, context.uid);
  const written = messagesCountedIn(threads, scope(threads));
  const read = messagesCountedIn(readMarks, scope(readMarks, isMine));
  return numberFrom(context, sql`${written} - ${read}`);
}

export const countUnread = (context, thread) =>
  unreadWithin(context, (table, condition) =>
    inThread(context, table, thread, condition),
  );

export async function countAllUnread(context) {
  const inGeneral = await countUnread(context, {id: GENERAL});
  const onDocuments = await unreadWithin(context, (table, condition) =>
    onVisibleDocuments(context, table, condition),
  );
  return {unread: inGeneral + onDocuments};
}

const saveMark = ({db, workspace, uid}, thread, firstMark, update) =>
  db
    .insert(readMarks)
    .values({
      ...firstMark,
      workspaceId: workspace.id,
      threadId: thread.id,
      lastingId: thread.document?.lastingId,
      uid,
    })
    .onConflictDoUpdate({
      target: [readMarks.workspaceId, readMarks.threadId, readMarks.uid],
      ...update,
    });

/** What came before it stays unread, since it may have been written offline. */
export const countOwnMessageAsRead = (context, thread) =>
  saveMark(
    context,
    thread,
    {messageCount: 1},
    {set: {messageCount: sql`${readMarks.messageCount} + 1`}},
  );

export async function markThreadRead(context, thread, {position}) {
  const lastPosition = await numberFrom(
    context,
    messagesCountedIn(threads, inThread(context, threads, thread)),
  );
  if (lastPosition === 0) {
    return;
  }
  const readUpTo = Math.min(position, lastPosition);
  const ownAfter = await context.db.$count(
    messages,
    inThread(
      context,
      messages,
      thread,
      gt(messages.position, readUpTo),
      eq(messages.authorUid, context.uid),
    ),
  );
  const mark = {readUpTo, messageCount: readUpTo + ownAfter};
  await saveMark(context, thread, mark, {
    set: mark,
    // A second phone may be further behind.
    setWhere: lt(readMarks.readUpTo, readUpTo),
  });
  await markMentionsRead(context, thread, readUpTo);
}
