import {index, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../core/database/columns.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

export const entitlements = pgTable(
  'entitlements',
  {
    purchaseId: text().primaryKey(),
    workspaceId: workspaceIdColumn(),
    planId: text().notNull(),
    endsAt: instant().notNull(),
    checkedAt: instant().notNull(),
  },
  table => [index().on(table.workspaceId)],
);
