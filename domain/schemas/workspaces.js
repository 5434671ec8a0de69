import {z} from 'zod';
import {CATEGORY_ICONS} from '../categories.js';
import {isTimeZone} from '../dates.js';
import * as field from './fields.js';

export const workspaceFields = z.strictObject({
  name: field.line,
  currency: field.currency,
  timeZone: z.string().refine(isTimeZone, 'timeZone'),
});

export const newWorkspace = workspaceFields.extend({
  id: field.id.optional(),
  // The name by which the team will know the workspace's first Owner.
  displayName: field.line.optional(),
});

export const workspaceFilters = z.object({holding: field.id.optional()});

export const workspaceChanges = workspaceFields
  .extend({defaultReminderDays: field.reminderDays})
  .partial();

/** The name of a company or workspace, typed out to delete all that it holds. */
export const typedConfirmation = z.object({confirmName: field.line.optional()});

export const isSameName = (name, typed = '') =>
  typed.trim().normalize().toLowerCase() === name.normalize().toLowerCase();

export const companyFields = z.strictObject({
  name: field.line,
  taxId: field.orNull(field.line).optional(),
  notes: field.notes.optional(),
});

export const newCompany = companyFields.extend({id: field.id.optional()});

export const branchFields = z.strictObject({
  name: field.line,
  city: field.orNull(field.line).optional(),
});

export const newBranch = branchFields.extend({
  id: field.id.optional(),
  companyId: field.id,
});

export const branchFilters = z.object({companyId: field.id.optional()});

const categoryKind = z.enum(['document', 'expense']);

const categoryFields = z.strictObject({
  name: field.line,
  icon: z.enum(CATEGORY_ICONS).nullish(),
  // What its new documents start with.
  reminderDays: field.reminderDays.nullish(),
  responsibleUid: field.orNull(field.id).optional(),
});

export const categoryChanges = categoryFields
  .extend({applyToExisting: z.boolean()})
  .partial();

export const newCategory = categoryFields.extend({
  id: field.id.optional(),
  kind: categoryKind,
});

export const categoryFilters = z.object({kind: categoryKind.optional()});

// Not strict: the phone sends the store's entitlement as it got it, and only
// the id is read, since the plan comes from the verifier.
export const purchase = z.object({
  purchaseId: field.longText.min(1, 'required'),
});
