import {index, pgTable, text} from 'drizzle-orm/pg-core';
import {idColumn, positionColumn} from '../core/database/columns.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

export const categories = pgTable(
  'categories',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    position: positionColumn(),
    // null for a default one that was never renamed: it reads in each person's language.
    name: text(),
    kind: text().notNull(),
    // Which default category this began as, whatever it is now called.
    preset: text(),
  },
  table => [index().on(table.workspaceId, table.position)],
);
