import {pick} from 'es-toolkit';
import {loggedWrites} from '../core/database/changeLog.js';
import {branches, companies} from './tables.js';

export const companyWrites = loggedWrites({
  kind: 'company',
  table: companies,
  personalFields: row => pick(row, ['name', 'taxId', 'notes']),
});

export const branchWrites = loggedWrites({
  kind: 'branch',
  table: branches,
  personalFields: row => pick(row, ['name', 'city']),
});
