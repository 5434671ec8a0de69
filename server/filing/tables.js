import {uuid} from 'drizzle-orm/pg-core';
import {categories} from '../categories/tables.js';
import {branches, companies} from '../companies/tables.js';
import {partOf} from '../core/database/columns.js';
import {workspaceIdColumn} from '../workspaces/tables.js';

// A branch or category in use is refused deletion. These cascade only so that
// a whole company or workspace can go in one statement.
export const filingColumns = () => ({
  workspaceId: workspaceIdColumn(),
  companyId: partOf(() => companies.id),
  branchId: uuid().references(() => branches.id, {onDelete: 'cascade'}),
  categoryId: partOf(() => categories.id),
  responsibleUid: uuid(),
});
