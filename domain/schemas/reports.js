import {z} from 'zod';
import {DEFAULT_DAYS_AHEAD, EXPORT_TYPES, PERIODS} from '../reports.js';
import {documentFilters} from './documents.js';
import {expenseFilters} from './expenses.js';
import * as field from './fields.js';

const MAX_DAYS_AHEAD = 3650;

const period = z.enum(PERIODS).default('month');

const days = z
  .string()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.number().max(MAX_DAYS_AHEAD))
  .default(DEFAULT_DAYS_AHEAD);

export const reportFormat = z.object({
  format: z.enum(['json', ...Object.keys(EXPORT_TYPES)]).default('json'),
});

export const expiringFilters = documentFilters.extend({days});

export const renewalCostFilters = documentFilters.extend({period});

export const spendingFilters = expenseFilters.extend({period});

/** `previous` and `current` are each any day of their period. */
export const comparisonFilters = spendingFilters.extend({
  previous: field.day,
  current: field.day,
});
