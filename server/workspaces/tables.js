import {
  bigint,
  boolean,
  date,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {idColumn, instant, partOf} from '../core/database/columns.js';

export const workspaces = pgTable('workspaces', {
  id: idColumn(),
  name: text().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  defaultReminderDays: integer().array().notNull(),
  // The plan in force: the larger of the granted one and the purchased one.
  planId: text().notNull().default('free'),
  grantedPlanId: text().notNull().default('free'),
  // The last day whose 06:00 job has run.
  dailyJobOn: date().notNull(),
  // Set by the migration from release 1.0, whose expenses had no reminders.
  hasUnplannedPayments: boolean().notNull().default(false),
  // The secret part of the address to which its papers can be mailed.
  forwardingKey: uuid().notNull().unique().defaultRandom(),
  // Replaced when a backup is restored, since positions then mean other changes.
  logId: uuid().notNull().defaultRandom(),
  // The position of its latest entry in the change log.
  changeCount: bigint({mode: 'number'}).notNull().default(0),
  createdAt: instant().notNull(),
});

export const workspaceIdColumn = () => partOf(() => workspaces.id);
