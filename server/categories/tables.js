import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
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
    icon: text(),
    // What its new documents start with, where it is set.
    reminderDays: integer().array(),
    responsibleUid: uuid(),
  },
  table => [index().on(table.workspaceId, table.position)],
);
