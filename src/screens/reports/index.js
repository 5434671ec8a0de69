import Compare from './CompareScreen';
import Reports from './ReportsScreen';

export const REPORT_SCREENS = {Reports, Compare};
