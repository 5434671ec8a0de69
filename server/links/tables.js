import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {idColumn, instant, partOf} from '../core/database/columns.js';
import {documents} from '../documents/tables.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

export const shareLinks = pgTable(
  'share_links',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    tokenHash: text().notNull().unique(),
    passwordHash: text(),
    recipient: text(),
    openings: integer().notNull().default(0),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.workspaceId)],
);

/** A link that has none of these left is dead. */
export const sharedDocuments = pgTable(
  'shared_documents',
  {
    linkId: partOf(() => shareLinks.id),
    documentId: partOf(() => documents.id),
    // The files that the document had when it was shared.
    fileKeys: text().array().notNull(),
  },
  table => [
    primaryKey({columns: [table.linkId, table.documentId]}),
    index().on(table.documentId),
  ],
);
