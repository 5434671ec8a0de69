import {and, eq, isNull, sql} from 'drizzle-orm';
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
import {idColumn, instant, money} from '../core/database/columns.js';
import {filingColumns} from '../filing/tables.js';

// A GIN index keeps new entries on a list that each look-up scans, and that one
// unlucky write then files away. The default is 4,096 kB.
const SHORT_BACKLOG = {gin_pending_list_limit: 256};

const statusColumns = table => [
  table.expiringFrom,
  table.noticeFrom,
  table.noticeBy,
];

export const documents = pgTable(
  'documents',
  {
    id: idColumn(),
    ...filingColumns(),
    title: text().notNull(),
    number: text(),
    issuer: text(),
    // The employee, vehicle or machine that it is for.
    holder: text(),
    issueDate: date(),
    expiryDate: date(),
    reminderDays: integer().array().notNull(),
    noticeDays: integer(),
    noticeMonths: integer(),
    autoRenewMonths: integer(),
    // 'renew' or 'given'.
    noticeDecision: text(),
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
    renewalExpenseId: uuid(),
    notRenewing: boolean().notNull().default(false),
    renewalStartedAt: instant(),
    renewalStartedBy: uuid(),

    // Worked out from the fields above, and stored so that indexes can serve.
    status: text().notNull(),
    expiringFrom: date(),
    noticeBy: date(),
    // The same as expiringFrom, for a day of notice on which nobody has decided.
    noticeFrom: date(),
    searchText: text().notNull(),
    sortDate: date()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(expiry_date, '2999-12-31')`),
    feedSequence: integer().notNull().default(0),
  },
  // Lists, counts and sums each have an index that holds all that they read.
  table => [
    index('documents_by_expiry').on(
      table.workspaceId,
      table.sortDate,
      table.id,
      table.status,
      table.searchText,
    ),
    index('documents_counts')
      .on(table.workspaceId, table.sortDate, ...statusColumns(table))
      .where(sql`status <> 'archived'`),
    index('documents_costs')
      .on(
        table.workspaceId,
        table.sortDate,
        table.currency,
        ...statusColumns(table),
        table.renewalCost,
        table.noticeDecision,
      )
      .where(sql`status <> 'archived'`),
    index('documents_by_responsible').on(
      table.responsibleUid,
      table.workspaceId,
      table.sortDate,
      table.status,
      ...statusColumns(table),
    ),
    index('documents_by_company').on(
      table.companyId,
      table.workspaceId,
      table.sortDate,
      table.status,
      ...statusColumns(table),
      table.responsibleUid,
    ),
    index('documents_by_notice')
      .on(table.workspaceId, table.noticeBy, table.id)
      .where(sql`notice_from is not null`),
    index('documents_settled_by_time')
      .on(table.expiryDate)
      .where(
        sql`status <> 'archived' and (auto_renew_months is not null or notice_decision = 'given')`,
      ),
    index('documents_by_title').on(table.workspaceId, table.title),
    index().on(table.branchId, table.sortDate),
    index().on(table.categoryId, table.sortDate),
    index('documents_search')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with(SHORT_BACKLOG),
    index('documents_by_file').using('gin', table.fileKeys).with(SHORT_BACKLOG),
    uniqueIndex().on(table.lastingId, table.version),
  ],
);

// Written out, so that the planner can match it to the index's condition.
export const isCurrent = sql`${documents.status} <> 'archived'`;

export const isLatestVersionOf = lastingId =>
  and(eq(documents.lastingId, lastingId), isNull(documents.nextVersionId));
