import {addMonths, periodOf} from '@foredue/domain/dates';
import {DEFAULT_DAYS_AHEAD} from '@foredue/domain/reports';

const FILING = ['companyId', 'branchId', 'categoryId', 'responsibleUid'];
const EXPIRY = ['expiresFrom', 'expiresTo'];

// The filters that each report offers, and the parameters with which it opens.
export const REPORT_TYPES = {
  documents: {
    icon: 'file-document-outline',
    filters: ['status', ...EXPIRY, ...FILING],
    opensWith: () => ({}),
  },
  expiring: {
    icon: 'calendar-clock-outline',
    filters: FILING,
    opensWith: () => ({days: DEFAULT_DAYS_AHEAD}),
  },
  'renewal-costs': {
    icon: 'autorenew',
    filters: [...EXPIRY, ...FILING],
    opensWith: today => ({
      period: 'month',
      expiresFrom: today,
      expiresTo: periodOf(addMonths(today, 11), 'month').to,
    }),
  },
  expenses: {
    icon: 'wallet-outline',
    filters: ['from', 'to', 'status', ...FILING],
    opensWith: today => ({period: 'month', ...periodOf(today, 'year')}),
  },
};
