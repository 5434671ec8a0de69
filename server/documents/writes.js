import {documentFields} from '@foredue/domain/schemas/documents';
import {pick} from 'es-toolkit';
import {loggedWrites} from '../core/database/changeLog.js';
import {documents} from './tables.js';

const PERSONAL_FIELDS = [
  ...Object.keys(documentFields.shape),
  'fileKeys',
  'notRenewing',
];

export const documentWrites = loggedWrites({
  kind: 'document',
  table: documents,
  personalFields: row => ({
    ...pick(row, PERSONAL_FIELDS),
    renewalStarted: Boolean(row.renewalStartedAt),
  }),
});
