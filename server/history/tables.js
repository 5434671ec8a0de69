import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  idColumn,
  instant,
  partOf,
  positionColumn,
} from '../core/database/columns.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

/** One row for each write to a document, expense, company, branch, category or member. */
export const changeLog = pgTable(
  'change_log',
  {
    workspaceId: workspaceIdColumn(),
    // Counts from 1 in each workspace, in the order of committing.
    position: bigint({mode: 'number'}).notNull(),
    // The entries of one request share this.
    batchId: uuid().notNull(),
    at: instant().notNull(),
    // null for what Foredue does by itself.
    uid: uuid(),
    kind: text().notNull(),
    recordId: uuid().notNull(),
    // Whose history it is in: a document's lasting id, or else the record's own.
    lastingId: uuid().notNull(),
    // Who answered for the record before and after, and so may know of the change.
    responsibleUids: uuid().array().notNull(),
    // null for bookkeeping, which phones must hear of but history does not show.
    action: text(),
    // [{field, from, to}], of the fields that a person sets.
    changes: jsonb().notNull(),
    // The first of its kind and action in its batch, which stands for the rest.
    isFirst: boolean().notNull(),
  },
  table => [
    primaryKey({columns: [table.workspaceId, table.position]}),
    index().on(table.lastingId),
    index().on(table.batchId, table.kind, table.action),
    index('change_log_by_itself')
      .on(table.at)
      .where(sql`uid is null and action is not null`),
    index('change_log_activity')
      .on(table.workspaceId, table.position)
      .where(sql`is_first`),
  ],
);

/** One deletion that can still be undone. */
export const binItems = pgTable(
  'bin_items',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    position: positionColumn(),
    kind: text().notNull(),
    recordId: uuid().notNull(),
    title: text().notNull(),
    // What else the deletion changed, for its subject to put back.
    details: jsonb().notNull(),
    deletedBy: uuid(),
    deletedAt: instant().notNull(),
  },
  table => [
    index().on(table.workspaceId, table.position),
    index().on(table.recordId),
    index().on(table.deletedAt),
  ],
);

// Deleted rows leave their own tables, so that no query can forget to skip them.
export const binnedRows = pgTable(
  'binned_rows',
  {
    itemId: partOf(() => binItems.id),
    tableName: text().notNull(),
    content: jsonb().notNull(),
  },
  table => [index().on(table.itemId, table.tableName)],
);
