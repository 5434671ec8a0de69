import {
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import {files} from '../files/tables.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

const tsvector = customType({dataType: () => 'tsvector'});

/** The text of each page of each attached file. */
export const filePages = pgTable(
  'file_pages',
  {
    fileKey: text()
      .notNull()
      .references(() => files.key, {onDelete: 'cascade'}),
    page: integer().notNull(),
    workspaceId: workspaceIdColumn(),
    text: text().notNull(),
    words: tsvector().notNull(),
  },
  table => [
    primaryKey({columns: [table.fileKey, table.page]}),
    index().on(table.workspaceId),
    index('file_pages_by_word').using('gin', table.words),
  ],
);
