import {sql} from 'drizzle-orm';
import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../core/database/columns.js';
import {workspaces} from '../workspaces/tables.js';

export const files = pgTable(
  'files',
  {
    key: text().primaryKey(),
    // The row outlives a deleted workspace until its bytes are removed.
    workspaceId: uuid().references(() => workspaces.id, {onDelete: 'set null'}),
    name: text().notNull(),
    size: integer().notNull(),
    // Tells the same file when it comes again.
    contentHash: text(),
    // 'pending', 'ready' or 'none'.
    thumbnail: text().notNull().default('pending'),
    // From when its text may be read. It is null once that has been done.
    textDueAt: instant().default(sql`'epoch'`),
    // The uploader, until the file is first attached.
    heldBy: uuid(),
    unusedSince: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.workspaceId, table.contentHash, table.size),
    index().on(table.unusedSince),
    index('files_without_text')
      .on(table.createdAt)
      .where(sql`text_due_at is not null and unused_since is null`),
    index('files_without_thumbnail')
      .on(table.createdAt)
      .where(sql`thumbnail = 'pending'`),
  ],
);
