// The server's lists, worked out from ./records. They take the API's filters.
import {pick} from 'es-toolkit';
import {FIRST_DAY, LAST_DAY} from './dates.js';
import {FILING_FIELDS} from './filing.js';
import {merged, placeIn} from './records.js';
import {foundBy} from './search.js';
import {isOwed} from './status.js';

/** What has no date is in no range. */
function between(list, from, to) {
  if (!from && !to) {
    return list;
  }
  const start = from
    ? placeIn(list, ({date}) => Boolean(date) && date < from)
    : 0;
  return list.slice(
    start,
    placeIn(list, ({date}) => Boolean(date) && date <= (to ?? LAST_DAY), start),
  );
}

const filedUnder = (list, filters) =>
  FILING_FIELDS.filter(field => filters[field]).reduce(
    (left, field) => left.filter(record => record[field] === filters[field]),
    list,
  );

export function documentsIn(records, filters = {}) {
  const {q, status, expiresFrom, expiresTo, order} = filters;
  const filed = filedUnder(
    between(records.document, expiresFrom, expiresTo),
    filters,
  );
  const found = (q ? foundBy(q, filed) : filed).filter(document =>
    status ? document.status === status : document.status !== 'archived',
  );
  return order === 'desc' ? found.reverse() : found;
}

export function expensesIn(records, filters = {}) {
  const {from, to, status, owed, documentId} = filters;
  const lastingIdOf = id => records.byId.get(id)?.lastingId ?? id;
  return filedUnder(between(records.expense, from, to), filters).filter(
    expense =>
      (!status || expense.status === status) &&
      (!owed || isOwed(expense)) &&
      (!documentId ||
        lastingIdOf(expense.documentId) === lastingIdOf(documentId)),
  );
}

/** The calendar's filters as those of the documents list. */
export const asDocumentFilters = ({from = FIRST_DAY, to, ...filters}) => ({
  ...pick(filters, FILING_FIELDS),
  expiresFrom: from,
  expiresTo: to,
});

export const calendarItemsIn = (records, filters) =>
  merged(
    filters.kind === 'expense'
      ? []
      : documentsIn(records, asDocumentFilters(filters)),
    filters.kind === 'document' ? [] : expensesIn(records, filters),
  );
