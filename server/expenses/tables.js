import {and, eq, exists, gt, isNull, or, sql} from 'drizzle-orm';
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
import {idColumn, money} from '../core/database/columns.js';
import {documents} from '../documents/tables.js';
import {filingColumns} from '../filing/tables.js';

const repeatedColumns = () => ({
  id: idColumn(),
  ...filingColumns(),
  documentId: uuid().references(() => documents.id, {onDelete: 'set null'}),
  title: text().notNull(),
  amount: money().notNull(),
  currency: text().notNull(),
  recurrence: text().notNull().default('none'),
  recurrenceEnd: date(),
  paidAutomatically: boolean().notNull().default(false),
  notes: text().notNull().default(''),
  // Never 'overdue', which is worked out from the due date.
  status: text().notNull().default('unpaid'),
});

export const expenseSeries = pgTable(
  'expense_series',
  {
    ...repeatedColumns(),
    anchorDate: date().notNull(),
    anchorIndex: integer().notNull(),
    nextIndex: integer().notNull(),
    deletedIndexes: integer().array().notNull().default([]),
    startedOn: date().notNull(),
  },
  table => [
    index().on(table.workspaceId),
    index().on(table.companyId),
    index().on(table.branchId),
    index().on(table.categoryId),
    index().on(table.documentId),
  ],
);

export const expenses = pgTable(
  'expenses',
  {
    ...repeatedColumns(),
    dueDate: date().notNull(),
    paidAt: date(),
    // It has no reminder on that day.
    enteredOn: date(),
    receiptKey: text(),
    seriesId: uuid().references(() => expenseSeries.id, {onDelete: 'set null'}),
    seriesIndex: integer(),
    feedSequence: integer().notNull().default(0),
  },
  table => [
    index('expenses_by_due_date').on(
      table.workspaceId,
      table.dueDate,
      table.id,
    ),
    // These hold all that the sums and counts read.
    index('expenses_amounts').on(
      table.workspaceId,
      table.dueDate,
      table.currency,
      table.status,
      table.amount,
      table.categoryId,
    ),
    index('expenses_by_responsible').on(
      table.responsibleUid,
      table.workspaceId,
      table.dueDate,
      table.status,
    ),
    index('expenses_by_company').on(
      table.companyId,
      table.workspaceId,
      table.dueDate,
      table.status,
      table.responsibleUid,
    ),
    uniqueIndex().on(table.seriesId, table.seriesIndex),
    index().on(table.workspaceId, table.status, table.dueDate),
    index().on(table.branchId, table.dueDate),
    index().on(table.categoryId, table.dueDate),
    index().on(table.documentId),
    index().on(table.receiptKey),
    index('expenses_by_title').on(table.workspaceId, table.title),
    index('expenses_to_debit')
      .on(table.dueDate)
      .where(sql`paid_automatically and status = 'unpaid'`),
  ],
);

/** The series that have not ended, and have an instance to be edited through. */
export const isRunning = ({db, today}) =>
  and(
    or(
      isNull(expenseSeries.recurrenceEnd),
      gt(expenseSeries.recurrenceEnd, today),
    ),
    exists(
      db
        .select({id: expenses.id})
        .from(expenses)
        .where(eq(expenses.seriesId, expenseSeries.id)),
    ),
  );
