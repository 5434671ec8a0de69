import {z} from 'zod';
import {documentFields} from './documents.js';
import * as field from './fields.js';

// What a column of a spreadsheet can mean.
export const COLUMN_FIELDS = [
  'title',
  'holder',
  'expiryDate',
  'issueDate',
  'number',
  'issuer',
  'category',
  'company',
  'branch',
  'responsible',
  'renewalCost',
  'currency',
  'reminderDays',
  'noticeDays',
  'noticeMonths',
  'autoRenewMonths',
  'status',
  'notes',
];

export const ROW_STATES = ['ready', 'problem', 'update', 'same'];

const place = z.int().min(0).max(100_000);

export const importChanges = z
  .strictObject({
    sheet: place,
    headerRow: place,
    columns: z.array(
      z.object({index: place, field: z.enum(COLUMN_FIELDS).nullable()}),
    ),
    dayOrder: z.enum(['dayFirst', 'monthFirst']),
    // For the rows that name none.
    companyId: field.id,
    categoryId: field.id,
    undatedNeverExpire: z.boolean(),
    autoRenew: z.boolean(),
    updateAll: z.boolean(),
    addAll: z.boolean(),
  })
  .partial();

/** Values in place of a row's own, and whether to `update` the document that it matches or to `add` it all the same. */
export const rowCorrection = documentFields
  .omit({
    companyId: true,
    branchId: true,
    categoryId: true,
    responsibleUid: true,
  })
  .extend({update: z.boolean(), add: z.boolean()})
  .partial();

export const rowFilters = z.object({state: z.enum(ROW_STATES).optional()});
