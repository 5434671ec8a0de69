import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {idColumn, instant, partOf} from '../core/database/columns.js';

export const accounts = pgTable('accounts', {
  uid: idColumn(),
  email: text().notNull().unique(),
  lastWorkspaceId: uuid(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().notNull(),
    // The network address that asked for it. Only guesses from there spend its tries.
    source: text(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.email)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    uid: partOf(() => accounts.uid),
    workspaceId: uuid(),
    // The refresh token that was last given out, and the one that was last used.
    tokenHash: text().notNull(),
    previousTokenHash: text(),
    expiresAt: instant().notNull(),
  },
  table => [
    index().on(table.uid),
    index().on(table.tokenHash),
    index().on(table.previousTokenHash),
  ],
);
