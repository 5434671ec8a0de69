import {
  bigint,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {idColumn, instant, positionColumn} from '../core/database/columns.js';
import {documents} from '../documents/tables.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

// A thread gets its row with its first message.
export const threads = pgTable(
  'threads',
  {
    workspaceId: workspaceIdColumn(),
    threadId: text().notNull(),
    // The document's first version, or null for the workspace's channel.
    lastingId: uuid().references(() => documents.id, {onDelete: 'cascade'}),
    // Drawn again for each message, so the latest to be written in sorts last.
    position: positionColumn(),
    messageCount: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.workspaceId, table.threadId]}),
    index().on(table.workspaceId, table.position),
    index().on(table.lastingId),
  ],
);

const threadColumns = () => ({
  workspaceId: uuid().notNull(),
  threadId: text().notNull(),
});

const partOfThread = (name, table) =>
  foreignKey({
    name,
    columns: [table.workspaceId, table.threadId],
    foreignColumns: [threads.workspaceId, threads.threadId],
  }).onDelete('cascade');

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    ...threadColumns(),
    // Counts from 1 in each thread, with no gaps.
    position: bigint({mode: 'number'}).notNull(),
    authorUid: uuid().notNull(),
    text: text().notNull(),
    mentions: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    partOfThread('messages_thread_fk', table),
    uniqueIndex().on(table.workspaceId, table.threadId, table.position),
  ],
);

export const readMarks = pgTable(
  'read_marks',
  {
    ...threadColumns(),
    // The thread's, repeated so that unread totals need not join the two.
    lastingId: uuid(),
    uid: uuid().notNull(),
    // The position of the last message that the member has seen.
    readUpTo: integer().notNull().default(0),
    // The messages up to there, and their own after it. The thread's count less
    // this one is what they have not read, so no message need be counted.
    messageCount: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.workspaceId, table.threadId, table.uid]}),
    partOfThread('read_marks_thread_fk', table),
    index().on(table.uid),
  ],
);
