import {pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns.js';

export const heartbeats = pgTable('heartbeats', {
  name: text().primaryKey(),
  beatAt: instant().notNull(),
});
