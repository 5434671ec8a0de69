import {sql} from 'drizzle-orm';
import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {idColumn, instant, positionColumn} from '../database/columns.js';
import {documents} from '../documents/tables.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    position: positionColumn(),
    uid: uuid().notNull(),
    // A reminder step's kind, or 'summary', 'mention' or 'test'.
    kind: text().notNull(),
    text: text().notNull(),
    // What the entry opens: a document's id, or for a mention a thread's.
    targetId: text(),
    // The entry shows only while its reader may see this document.
    documentId: uuid().references(() => documents.id, {onDelete: 'cascade'}),
    // Who is named in a mention, which goes when their account does.
    authorUid: uuid(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.workspaceId, table.uid, table.position),
    index('notifications_unread')
      .on(table.workspaceId, table.uid)
      .where(sql`not read`),
    index().on(table.documentId),
    index('notifications_by_author')
      .on(table.authorUid)
      .where(sql`author_uid is not null`),
  ],
);
