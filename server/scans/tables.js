import {sql} from 'drizzle-orm';
import {boolean, index, json, pgTable, text} from 'drizzle-orm/pg-core';
import {idColumn, instant} from '../core/database/columns.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

export const scans = pgTable(
  'scans',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    fileKey: text().notNull(),
    moreFileKeys: text().array().notNull().default([]),
    purpose: text().notNull().default('document'),
    // Nobody is waiting for it, so it gives way to those for whom someone is.
    isBackground: boolean().notNull().default(false),
    state: text().notNull().default('pending'),
    startedAt: instant(),
    result: json(),
    // Every date on the paper.
    dates: json(),
    // The size and the lines of each page that the result points at.
    pages: json(),
    failureReason: text(),
    // The workspace's month whose quota this scan counts against.
    month: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.workspaceId, table.month),
    index().on(table.workspaceId, table.startedAt),
    index('scans_pending')
      .on(table.createdAt)
      .where(sql`state = 'pending'`),
  ],
);
