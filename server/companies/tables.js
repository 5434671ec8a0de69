import {boolean, index, pgTable, text} from 'drizzle-orm/pg-core';
import {idColumn, partOf, positionColumn} from '../core/database/columns.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

const placeColumns = () => ({
  id: idColumn(),
  workspaceId: workspaceIdColumn(),
  position: positionColumn(),
  name: text().notNull(),
  readOnly: boolean().notNull().default(false),
});

export const companies = pgTable(
  'companies',
  {...placeColumns(), taxId: text(), notes: text().notNull().default('')},
  table => [index().on(table.workspaceId, table.position)],
);

export const branches = pgTable(
  'branches',
  {...placeColumns(), companyId: partOf(() => companies.id), city: text()},
  table => [
    index().on(table.workspaceId, table.position),
    index().on(table.companyId),
  ],
);
