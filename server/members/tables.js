import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, positionColumn} from '../core/database/columns.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

// A row outlives its person's removal, so that history can still name them.
export const members = pgTable(
  'members',
  {
    workspaceId: workspaceIdColumn(),
    uid: uuid().notNull(),
    position: positionColumn(),
    email: text().notNull(),
    displayName: text().notNull(),
    // Others' messages may mention them by these, until their account is deleted.
    formerNames: text().array().notNull().default([]),
    role: text().notNull(),
    status: text().notNull(),
    readOnly: boolean().notNull().default(false),
    language: text().notNull(),
    channels: jsonb().notNull(),
    whatsapp: text(),
    whatsappOptIn: boolean().notNull().default(false),
    paymentReminders: boolean().notNull().default(true),
    summaryEmails: boolean().notNull().default(true),
    pushToken: text(),
    // Part of what signs the links in their reminders, so a new one ends them all.
    linkKey: uuid().notNull().defaultRandom(),
    feedTokenHash: text(),
    invitationId: uuid(),
    invitedBy: uuid(),
    invitationExpiresAt: instant(),
  },
  table => [
    primaryKey({columns: [table.workspaceId, table.uid]}),
    index().on(table.uid),
    index().on(table.feedTokenHash),
  ],
);
