import {pick} from 'es-toolkit';
import {loggedWrites} from '../core/database/changeLog.js';
import {members} from './tables.js';

// The log holds no names, so that deleting an account leaves none behind.
export const memberWrites = loggedWrites({
  kind: 'member',
  table: members,
  key: 'uid',
  personalFields: row => pick(row, ['role']),
});
