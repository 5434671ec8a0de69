import {and, gt, isNull, sql} from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {idColumn, instant} from '../core/database/columns.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

/** A planned day. Who hears of it, and how, is settled when the day comes. */
export const reminderSteps = pgTable(
  'reminder_steps',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    // It has one of these two.
    documentId: uuid().references(() => documents.id, {onDelete: 'cascade'}),
    expenseId: uuid().references(() => expenses.id, {onDelete: 'cascade'}),
    // A step is done for one expiry or due date, so a corrected date gets its own.
    expiryDate: date().notNull(),
    kind: text().notNull(),
    fireDate: date().notNull(),
    // 'scheduled', 'done' or 'cancelled'.
    state: text().notNull().default('scheduled'),
    doneAt: instant(),
  },
  table => [
    uniqueIndex('reminder_steps_once').on(
      table.documentId,
      table.expiryDate,
      table.kind,
      table.fireDate,
    ),
    uniqueIndex('payment_steps_once')
      .on(table.expenseId, table.expiryDate, table.fireDate)
      .where(sql`expense_id is not null`),
    index().on(table.workspaceId),
    index('reminder_steps_done')
      .on(table.doneAt)
      .where(sql`state = 'done'`),
    index('reminder_steps_scheduled')
      .on(table.workspaceId, table.fireDate)
      .where(sql`state = 'scheduled'`),
  ],
);

/** One step, or one week's summary, for one person by one channel. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    // null for a summary.
    stepId: uuid().references(() => reminderSteps.id, {onDelete: 'cascade'}),
    recipientUid: uuid().notNull(),
    channel: text().notNull(),
    // 'scheduled', 'sent', 'failed' or 'cancelled'.
    state: text().notNull(),
    usefulUntil: date().notNull(),
    attempts: integer().notNull().default(0),
    // How often its message has set out with no word of how that ended.
    unconfirmedTries: integer().notNull().default(0),
    nextAttemptAt: instant(),
    // Set from the moment its message sets out, unless that is known to have failed.
    bundleId: text(),
    sentAt: instant(),
    failureReason: text(),
    whatsAppMessageId: text(),
  },
  table => [
    index().on(table.workspaceId),
    index().on(table.stepId),
    index('deliveries_waiting')
      .on(table.workspaceId, table.channel, table.nextAttemptAt)
      .where(sql`state = 'scheduled'`),
    index('deliveries_of_summaries')
      .on(table.recipientUid, table.usefulUntil)
      .where(sql`step_id is null`),
    index('deliveries_failing')
      .on(table.workspaceId)
      .where(sql`failure_reason is not null`),
    index('deliveries_by_bundle')
      .on(table.bundleId)
      .where(sql`bundle_id is not null`),
    index('deliveries_by_whatsapp_message')
      .on(table.whatsAppMessageId)
      .where(sql`whats_app_message_id is not null`),
  ],
);

export const isSummary = isNull(deliveries.stepId);

export const isScheduled = table => sql`${table.state} = 'scheduled'`;

export const isDoneAfter = time =>
  and(sql`${reminderSteps.state} = 'done'`, gt(reminderSteps.doneAt, time));
