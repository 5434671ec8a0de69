import {z} from 'zod';
import {MAX_FILES} from '../files.js';
import {DOCUMENT_STATUSES} from '../status.js';
import * as field from './fields.js';

export const LINK_DAYS = [1, 7, 30];

const fileKeys = z
  .array(field.fileKey)
  .max(MAX_FILES, 'tooManyFiles')
  .transform(keys => [...new Set(keys)]);

export const documentFields = z.strictObject({
  title: field.line,
  categoryId: field.id,
  companyId: field.id,
  branchId: field.orNull(field.id).optional(),
  number: field.orNull(field.line).optional(),
  issuer: field.orNull(field.line).optional(),
  issueDate: field.orNull(field.day).optional(),
  expiryDate: field.orNull(field.day).optional(),
  reminderDays: field.reminderDays.optional(),
  responsibleUid: field.orNull(field.id).optional(),
  renewalCost: field.cost.optional(),
  currency: field.currency.optional(),
  notes: field.notes.optional(),
});

export const withExpiryAfterIssue = schema =>
  field.withDaysInOrder(
    schema,
    ['issueDate', 'expiryDate'],
    'expiryBeforeIssue',
  );

/** The rules that hold for a document as a whole, after any change to it. */
export const wholeDocument = withExpiryAfterIssue(z.looseObject({fileKeys}));

export const newDocument = documentFields.extend({
  id: field.id.optional(),
  fileKeys: fileKeys.default([]),
});

export const documentChanges = documentFields
  .extend({
    addFileKeys: fileKeys,
    removeFileKeys: fileKeys,
    notRenewing: z.boolean(),
    renewalStarted: z.boolean(),
    previous: field.previous,
  })
  .partial();

export const renewalFields = z.strictObject({
  id: field.id.optional(),
  expiryDate: field.day,
  cost: field.cost.optional(),
  number: field.orNull(field.line).optional(),
  issueDate: field.orNull(field.day).optional(),
  fileKeys: fileKeys.optional(),
  previous: field.previous.optional(),
});

export const documentDeletion = z.strictObject({
  previous: field.previous.optional(),
});

export const withLaterExpiryThan = (document, schema) =>
  schema.refine(({expiryDate}) => expiryDate > (document.expiryDate ?? ''), {
    path: ['expiryDate'],
    message: 'expiryNotLater',
  });

export const documentFilters = z
  .object({
    q: field.text.max(120, 'max120'),
    status: z.enum(DOCUMENT_STATUSES),
    expiresFrom: field.day,
    expiresTo: field.day,
    companyId: field.id,
    branchId: field.id,
    categoryId: field.id,
    responsibleUid: field.id,
    order: z.enum(['asc', 'desc']),
  })
  .partial();

export const newLink = z.strictObject({days: z.literal(LINK_DAYS).default(7)});

export const newScan = z.strictObject({fileKey: field.fileKey});
