import {addDays} from './dates.js';
import {formatDay} from './format.js';

// Which kind of record a report lists, and what its chart measures.
export const REPORTS = {
  documents: {kind: 'document', measure: 'count'},
  expiring: {kind: 'document', measure: 'count'},
  'renewal-costs': {kind: 'document', measure: 'money'},
  expenses: {kind: 'expense', measure: 'money'},
};

export const EXPORT_TYPES = {pdf: 'application/pdf', csv: 'text/csv'};

// A PDF is laid out whole, so its time and memory grow with every row.
export const MAX_PDF_ROWS = 2000;

export const PERIODS = ['month', 'quarter', 'year'];

export const DEFAULT_DAYS_AHEAD = 30;

const QUARTER_LETTERS = {en: 'Q', es: 'T'};

const PERIOD_NAMES = {
  week: (first, language) =>
    [first, addDays(first, 6)]
      .map(day => formatDay(day, language, 'dayAndMonth'))
      .join(' – '),
  month: (first, language) =>
    formatDay(first, language, 'month').replace(/^./, letter =>
      letter.toUpperCase(),
    ),
  quarter(first, language) {
    const [year, month] = first.split('-').map(Number);
    return `${QUARTER_LETTERS[language]}${Math.ceil(month / 3)} ${year}`;
  },
  year: first => first.slice(0, 4),
};

/** Names the week, month, quarter or year that starts on a day: "Q1 2025". */
export const formatPeriod = ({period, from}, language) =>
  PERIOD_NAMES[period](from, language);

export const exportFileName = (title, today, format) =>
  `${title} ${today}.${format}`;
