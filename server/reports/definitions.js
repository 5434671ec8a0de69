// What sets each report apart: its filters, its rows and its chart's groups.
import {addDays} from '@foredue/domain/dates';
import {REPORTS} from '@foredue/domain/reports';
import {documentFilters} from '@foredue/domain/schemas/documents';
import {
  expiringFilters,
  renewalCostFilters,
  spendingFilters,
} from '@foredue/domain/schemas/reports';
import {and, isNotNull} from 'drizzle-orm';
import {requirePermission} from '../core/access/membership.js';
import {parse} from '../core/http/refusals.js';
import {
  documentsMatching,
  hasDeadlineWithin,
  isToBeRenewed,
  nextDeadline,
} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {expensesMatching} from '../expenses/listing.js';
import {SOURCES} from './rows.js';

const MAX_DAYS_BY_WEEK = 60;

const DEFINITIONS = {
  documents: {
    schema: documentFilters,
    where: documentsMatching,
    groupedBy: () => 'status',
  },
  expiring: {
    schema: expiringFilters,
    where: (context, filters) =>
      and(
        documentsMatching(context, filters),
        hasDeadlineWithin(context.today, addDays(context.today, filters.days)),
      ),
    chartedDay: ({today}) => nextDeadline(today),
    groupedBy: ({days}) => (days <= MAX_DAYS_BY_WEEK ? 'week' : 'month'),
  },
  'renewal-costs': {
    schema: renewalCostFilters,
    where: (context, filters) =>
      and(
        documentsMatching(context, filters),
        isNotNull(documents.expiringFrom),
        isNotNull(documents.renewalCost),
        isToBeRenewed,
      ),
    groupedBy: ({period}) => period,
  },
  expenses: {
    schema: spendingFilters,
    where: expensesMatching,
    groupedBy: ({period}) => period,
  },
};

/** The one description of a report from which its screen and exports are made. */
export function defineReport(context, type, query) {
  requirePermission(context, 'seeReports');
  const {schema, where, groupedBy, chartedDay} = DEFINITIONS[type];
  const filters = parse(schema, query);
  return {
    ...REPORTS[type],
    type,
    filters,
    source: SOURCES[REPORTS[type].kind],
    where: where(context, filters),
    groupedBy: groupedBy(filters),
    chartedDay: chartedDay?.(context),
    descending: filters.order === 'desc',
  };
}
