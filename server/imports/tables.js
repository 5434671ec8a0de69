import {
  boolean,
  index,
  integer,
  json,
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

export const imports = pgTable(
  'imports',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    position: positionColumn(),
    name: text().notNull(),
    // 'preview'; then 'queued', 'saving' and 'done', or 'failed'; then perhaps 'undone'.
    state: text().notNull().default('preview'),
    language: text().notNull(),
    // What its author has chosen, and their corrections of single rows by key.
    choices: jsonb().notNull().default({}),
    corrections: jsonb().notNull().default({}),
    // The sheet's layout, and what importing it would do.
    preview: json().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.workspaceId, table.position)],
);

/** One document as a sheet has it. A row of the sheet can hold several. */
export const importRows = pgTable(
  'import_rows',
  {
    importId: partOf(() => imports.id),
    position: integer().notNull(),
    // One of the domain's ROW_STATES.
    state: text().notNull(),
    content: json().notNull(),
    // Whether it is to be saved, and whether it has been.
    isWanted: boolean().notNull(),
    isSaved: boolean().notNull().default(false),
  },
  table => [primaryKey({columns: [table.importId, table.position]})],
);
