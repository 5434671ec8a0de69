import {pick} from 'es-toolkit';
import {z} from 'zod';
import {
  MAX_NOTICE_DAYS,
  MAX_NOTICE_MONTHS,
  MAX_TERM_MONTHS,
  takesDecision,
} from '../deadlines.js';
import {MAX_FILES} from '../files.js';
import {FILING_FIELDS} from '../filing.js';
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
  holder: field.orNull(field.line).optional(),
  issueDate: field.orNull(field.day).optional(),
  expiryDate: field.orNull(field.day).optional(),
  reminderDays: field.reminderDays.optional(),
  responsibleUid: field.orNull(field.id).optional(),
  renewalCost: field.cost.optional(),
  currency: field.currency.optional(),
  notes: field.notes.optional(),
  noticeDays: field
    .orNull(field.wholeNumberUpTo(MAX_NOTICE_DAYS, 'noticePeriod'))
    .optional(),
  noticeMonths: field
    .orNull(field.wholeNumberUpTo(MAX_NOTICE_MONTHS, 'noticePeriod'))
    .optional(),
  autoRenewMonths: field
    .orNull(field.wholeNumberUpTo(MAX_TERM_MONTHS, 'termMonths'))
    .optional(),
});

export const withExpiryAfterIssue = schema =>
  field.withDaysInOrder(
    schema,
    ['issueDate', 'expiryDate'],
    'expiryBeforeIssue',
  );

/** The rules that hold for a document as a whole, after any change to it. */
export const wholeDocument = withExpiryAfterIssue(z.looseObject({fileKeys}))
  .refine(({noticeDays, noticeMonths}) => !(noticeDays && noticeMonths), {
    path: ['noticeDays'],
    message: 'daysOrMonths',
  })
  .refine(document => !document.noticeDecision || takesDecision(document), {
    path: ['noticeDecision'],
    message: 'nothingToDecide',
  });

const noticeDecision = z.enum(['renew', 'given']).nullable();

export const newDocument = documentFields.extend({
  id: field.id.optional(),
  fileKeys: fileKeys.default([]),
  noticeDecision: noticeDecision.optional(),
});

export const documentChanges = documentFields
  .extend({
    addFileKeys: fileKeys,
    removeFileKeys: fileKeys,
    notRenewing: z.boolean(),
    renewalStarted: z.boolean(),
    noticeDecision,
    previous: field.previous,
  })
  .partial();

export const MAX_SELECTED = 1000;

export const selection = z.strictObject({
  ids: z
    .array(field.id)
    .min(1, 'required')
    .max(MAX_SELECTED, 'tooManySelected'),
});

export const selectionChanges = selection.extend({
  ...pick(documentChanges.shape, [
    ...FILING_FIELDS,
    'holder',
    'reminderDays',
    'notRenewing',
  ]),
  // What its author saw of each, in the order of `ids`.
  previous: z.array(field.previous).optional(),
});

export const renewalFields = z.strictObject({
  id: field.id.optional(),
  expiryDate: field.day,
  cost: field.cost.optional(),
  alreadyPaid: z.boolean().optional(),
  dueDate: field.day.optional(),
  noExpense: z.boolean().optional(),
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
    responsibleUid: field.responsibleFilter,
    notStarted: z.stringbool(),
    holder: field.line,
    order: z.enum(['asc', 'desc']),
  })
  .partial();

export const MAX_LINKED = 50;

export const newLink = z.strictObject({
  days: z.literal(LINK_DAYS).default(7),
  password: field
    .orNull(field.text.min(4, 'password').max(120, 'max120'))
    .optional(),
  // For whom it is, as a note to the team.
  recipient: field.orNull(field.line).optional(),
});

export const newLinkToMany = newLink.extend({
  documentIds: z
    .array(field.id)
    .min(1, 'required')
    .max(MAX_LINKED, 'tooManyLinked'),
});

export const fileSearch = z.object({
  q: field.text.max(120, 'max120').default(''),
});

export const newPaper = z.strictObject({fileKey: field.fileKey});

export const newScan = newPaper.extend({
  // Further pages or sides of the same paper.
  moreFileKeys: z
    .array(field.fileKey)
    .max(MAX_FILES - 1, 'tooManyFiles')
    .default([]),
  purpose: z.enum(['document', 'expense']).default('document'),
});
