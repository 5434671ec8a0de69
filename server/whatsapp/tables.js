import {integer, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../core/database/columns.js';

// A failure can be reported before its sending is on record, so it is kept.
export const whatsAppFailures = pgTable('whatsapp_failures', {
  messageId: text().primaryKey(),
  code: integer(),
  reportedAt: instant().notNull(),
});
