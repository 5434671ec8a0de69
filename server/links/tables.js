import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {idColumn, instant, partOf} from '../core/database/columns.js';
import {documents} from '../documents/tables.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

export const shareLinks = pgTable(
  'share_links',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    documentId: partOf(() => documents.id),
    tokenHash: text().notNull().unique(),
    // The files that the document had when it was shared.
    fileKeys: text().array().notNull().default([]),
    openings: integer().notNull().default(0),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.documentId), index().on(table.workspaceId)],
);
