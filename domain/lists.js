// The server's lists, worked out from ./records. They take the API's filters.
import {orderBy, pick} from 'es-toolkit';
import {FIRST_DAY, LAST_DAY} from './dates.js';
import {FILING_FIELDS, NOBODY} from './filing.js';
import {findAmong} from './finding.js';
import {byDate, merged, placeIn} from './records.js';
import {CURRENT_STATUSES, isNotStarted, isOwed} from './status.js';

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
  [...FILING_FIELDS, 'holder']
    .filter(field => filters[field])
    .reduce(
      (left, field) =>
        left.filter(
          record =>
            (record[field] ?? (field === 'responsibleUid' && NOBODY)) ===
            filters[field],
        ),
      list,
    );

export function documentsIn(records, filters = {}) {
  const {q, status, notStarted, expiresFrom, expiresTo, order} = filters;
  const filed = filedUnder(
    between(records.document, expiresFrom, expiresTo),
    filters,
  ).filter(
    document => (document.status === 'archived') === (status === 'archived'),
  );
  const found = (q ? findAmong(records, filed, q) : filed).filter(
    document =>
      (!status || document.status === status) &&
      (!notStarted || isNotStarted(document, records.today)),
  );
  return order === 'desc' ? found.reverse() : found;
}

export function expensesIn(records, filters = {}) {
  const {q, from, to, status, owed, documentId} = filters;
  const filed = filedUnder(between(records.expense, from, to), filters);
  const lastingIdOf = id => records.byId.get(id)?.lastingId ?? id;
  return (q ? findAmong(records, filed, q) : filed).filter(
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

const noticesOf = documents =>
  documents
    .filter(({openNotice}) => openNotice)
    .map(document => ({
      ...document,
      deadline: 'notice',
      date: document.openNotice,
    }))
    .sort(byDate);

/** The same documents, each at its next deadline. */
export function deadlinesIn(records, {order, ...filters}) {
  const documents = documentsIn(records, filters);
  const ordered = merged(
    documents.filter(({openNotice}) => !openNotice),
    noticesOf(documents),
  );
  return order === 'desc' ? ordered.reverse() : ordered;
}

/** A document is on the calendar at its expiry, and also at an open day for notice. */
const calendarDocumentsIn = (records, filters) =>
  merged(
    documentsIn(records, asDocumentFilters(filters)).map(document =>
      document.openNotice ? {...document, deadline: 'expiry'} : document,
    ),
    filedUnder(
      between(noticesOf(records.document), filters.from, filters.to),
      filters,
    ),
  );

export const calendarItemsIn = (records, filters) =>
  merged(
    filters.kind === 'expense' ? [] : calendarDocumentsIn(records, filters),
    filters.kind === 'document' ? [] : expensesIn(records, filters),
  );

/** Each person or vehicle that has current papers, as {id, count, status}, the worst status first. */
export function holdersIn(records, filters) {
  const byName = new Map();
  for (const {holder, status} of documentsIn(records, filters).filter(
    each => each.holder,
  )) {
    const {count = 0, rank = 0} = byName.get(holder) ?? {};
    byName.set(holder, {
      id: holder,
      count: count + 1,
      rank: Math.max(rank, CURRENT_STATUSES.indexOf(status)),
    });
  }
  return orderBy([...byName.values()], ['rank', 'id'], ['desc', 'asc']).map(
    ({rank, ...holder}) => ({...holder, status: CURRENT_STATUSES[rank]}),
  );
}
