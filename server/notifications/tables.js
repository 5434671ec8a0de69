import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {idColumn, instant, positionColumn} from '../core/database/columns.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    position: positionColumn(),
    uid: uuid().notNull(),
    // A reminder step's kind, or one of the others in ./wording.js.
    kind: text().notNull(),
    // What its wording needs. It is put into words when it is read.
    details: jsonb().notNull().default({}),
    // What the entry opens: a document's or expense's id, or for a mention a thread's.
    targetId: text(),
    // A mention's place in its thread.
    messagePosition: integer(),
    // A document's lasting id. The entry shows only while its reader may see that.
    documentId: uuid().references(() => documents.id, {onDelete: 'cascade'}),
    // The same for an expense.
    expenseId: uuid().references(() => expenses.id, {onDelete: 'cascade'}),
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
    index('notifications_by_expense')
      .on(table.expenseId)
      .where(sql`expense_id is not null`),
    index('notifications_by_author')
      .on(table.authorUid)
      .where(sql`author_uid is not null`),
  ],
);
