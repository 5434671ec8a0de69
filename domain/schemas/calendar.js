import {z} from 'zod';
import {daysBetween} from '../dates.js';
import * as field from './fields.js';

const MAX_DAYS_COUNTED = 731;

const filters = z
  .object({
    from: field.day,
    to: field.day,
    kind: z.enum(['document', 'expense']),
    companyId: field.id,
    branchId: field.id,
    responsibleUid: field.responsibleFilter,
    // Leaves out the expenses that are paid or only planned.
    owed: z.stringbool(),
  })
  .partial();

const inOrder = schema =>
  field.withDaysInOrder(schema, ['from', 'to'], 'endBeforeStart');

export const calendarFilters = inOrder(filters);

export const calendarRange = inOrder(
  filters.required({from: true, to: true}),
).refine(({from, to}) => daysBetween(from, to) <= MAX_DAYS_COUNTED, {
  path: ['to'],
  message: 'rangeTooLong',
  when: ({issues}) => issues.length === 0,
});
