import {pick} from 'es-toolkit';
import {loggedWrites} from '../core/database/changeLog.js';
import {categories} from './tables.js';

export const categoryWrites = loggedWrites({
  kind: 'category',
  table: categories,
  personalFields: row => pick(row, ['name']),
});
