import {sql} from 'drizzle-orm';
import {index, json, pgTable, text} from 'drizzle-orm/pg-core';
import {idColumn, instant} from '../core/database/columns.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

export const scans = pgTable(
  'scans',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    fileKey: text().notNull(),
    state: text().notNull().default('pending'),
    result: json(),
    // The size of each page that the result points at.
    pages: json(),
    failureReason: text(),
    // The workspace's month whose quota this scan counts against.
    month: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.workspaceId, table.month),
    index('scans_pending')
      .on(table.createdAt)
      .where(sql`state = 'pending'`),
  ],
);
