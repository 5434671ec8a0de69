import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {idColumn, instant, money} from '../database/columns.js';
import {filingColumns} from '../filing/columns.js';

export const documents = pgTable(
  'documents',
  {
    id: idColumn(),
    ...filingColumns(),
    title: text().notNull(),
    number: text(),
    issuer: text(),
    issueDate: date(),
    expiryDate: date(),
    reminderDays: integer().array().notNull(),
    renewalCost: money(),
    currency: text().notNull(),
    notes: text().notNull().default(''),
    fileKeys: text().array().notNull(),
    createdBy: uuid().notNull(),
    updatedAt: instant().notNull(),

    // All versions of a document share the id of its first.
    lastingId: uuid().notNull(),
    version: integer().notNull().default(1),
    previousVersionId: uuid(),
    nextVersionId: uuid(),
    renewedFor: money(),
    notRenewing: boolean().notNull().default(false),
    renewalStartedAt: instant(),
    renewalStartedBy: uuid(),

    // Worked out from the fields above, and stored so that indexes can serve.
    status: text().notNull(),
    expiringFrom: date(),
    searchText: text().notNull(),
    sortDate: date()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(expiry_date, '2999-12-31')`),
    feedSequence: integer().notNull().default(0),
  },
  table => [
    index('documents_current_by_expiry')
      .on(
        table.workspaceId,
        table.sortDate,
        table.id,
        table.expiringFrom,
        table.currency,
        table.renewalCost,
      )
      .where(sql`status <> 'archived'`),
    index('documents_by_expiry').on(
      table.workspaceId,
      table.sortDate,
      table.id,
    ),
    index('documents_search').using('gin', table.searchText.op('gin_trgm_ops')),
    index('documents_by_file').using('gin', table.fileKeys),
    uniqueIndex().on(table.lastingId, table.version),
    index().on(table.responsibleUid, table.sortDate),
    index().on(table.companyId, table.sortDate),
    index().on(table.branchId, table.sortDate),
    index().on(table.categoryId, table.sortDate),
  ],
);

// Written out, so that the planner can match it to the index's condition.
export const isCurrent = sql`${documents.status} <> 'archived'`;
