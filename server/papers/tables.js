import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {idColumn, instant, positionColumn} from '../core/database/columns.js';
import {scans} from '../scans/tables.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

/** The tray: what has arrived and is not filed yet. */
export const papers = pgTable(
  'papers',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    position: positionColumn(),
    name: text().notNull(),
    // null for a mail or an attachment that could not be used, with the `problem`.
    fileKey: text(),
    problem: text(),
    contentHash: text(),
    timesAdded: integer().notNull().default(1),
    // A document that already has this very file.
    filedOnId: uuid(),
    // Without a scan, the `problem` is why it was not read.
    scanId: uuid().references(() => scans.id, {onDelete: 'set null'}),
    sender: text(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.workspaceId, table.position),
    index().on(table.fileKey),
    index().on(table.scanId),
  ],
);
