import Compare from './CompareScreen';
import ReportRows from './ReportRowsScreen';
import Reports from './ReportsScreen';

export const REPORT_SCREENS = {Reports, ReportRows, Compare};
