import {z} from 'zod';
import {RECURRENCES} from '../recurrence.js';
import {CHOSEN_EXPENSE_STATUSES, EXPENSE_STATUSES} from '../status.js';
import * as field from './fields.js';

export const expenseFields = z.strictObject({
  title: field.line,
  amount: field.amount,
  currency: field.currency.optional(),
  categoryId: field.id,
  companyId: field.id,
  branchId: field.orNull(field.id).optional(),
  dueDate: field.day,
  recurrence: z.enum(RECURRENCES).optional(),
  recurrenceEnd: field.orNull(field.day).optional(),
  // Whether the past instances that this save adds to a series were paid.
  pastPaid: z.boolean().optional(),
  documentId: field.orNull(field.id).optional(),
  responsibleUid: field.orNull(field.id).optional(),
  status: z.enum(CHOSEN_EXPENSE_STATUSES).optional(),
  paidAt: field.orNull(field.day).optional(),
  paidAutomatically: z.boolean().optional(),
  notes: field.notes.optional(),
  receiptKey: field.orNull(field.fileKey).optional(),
});

export const withEndAfterDue = schema =>
  field.withDaysInOrder(schema, ['dueDate', 'recurrenceEnd'], 'endBeforeDue');

export const newExpense = withEndAfterDue(
  expenseFields.extend({id: field.id.optional()}),
);

const seenValues = {
  previous: field.previous,
  // The same for each later instance of its series, by id.
  previousOfLater: z.record(field.id, field.previous),
};

export const expenseChanges = expenseFields.extend(seenValues).partial();

export const expenseDeletion = z.strictObject(seenValues).partial();

/** Whether a change is to this expense, or to it and the rest of its series. */
export const seriesScope = z.object({
  scope: z.enum(['one', 'future']).default('one'),
});

export const expenseFilters = z
  .object({
    from: field.day,
    to: field.day,
    status: z.enum(EXPENSE_STATUSES),
    // Unpaid and overdue together.
    owed: z.stringbool(),
    companyId: field.id,
    branchId: field.id,
    categoryId: field.id,
    responsibleUid: field.responsibleFilter,
    documentId: field.id,
  })
  .partial();
