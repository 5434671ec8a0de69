import {
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {workspaceIdColumn} from '../../workspaces/tables.js';
import {instant} from '../database/columns.js';

export const answeredWrites = pgTable(
  'answered_writes',
  {
    workspaceId: workspaceIdColumn(),
    uid: uuid().notNull(),
    keyHash: text().notNull(),
    call: text().notNull(),
    answer: json(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.workspaceId, table.uid, table.keyHash]}),
    index().on(table.createdAt),
  ],
);
