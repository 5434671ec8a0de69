// The server's lists, as rules that the phone can apply to the records it has.
// A list is {key, fetchPage, holds, kind?, descending?}.
import {FIRST_DAY, LAST_DAY} from '@foredue/domain/dates';
import {searchFor, searchTextOf} from '@foredue/domain/search';
import {documentStatus, expenseStatus, isOwed} from '@foredue/domain/status';
import {fetchCalendarItems} from '../api/calendar';
import {fetchDocuments} from '../api/documents';
import {fetchExpenses} from '../api/expenses';

const EXACT_FILTERS = [
  'kind',
  'status',
  'companyId',
  'branchId',
  'categoryId',
  'responsibleUid',
  'documentId',
];

export const dateOf = record =>
  record.kind === 'document' ? record.expiryDate : record.dueDate;

/** Keeps what is worked out from a record, since lists go through thousands. */
function onceForEachRecord(workOut) {
  const results = new WeakMap();
  return record => {
    if (!results.has(record)) {
      results.set(record, workOut(record));
    }
    return results.get(record);
  };
}

const copiesByDay = onceForEachRecord(() => ({}));
const searchTextIn = onceForEachRecord(searchTextOf);

/** The record with its status on that day. Asking again gives the same object. */
export function asOf(day, record) {
  const statusOf = record.kind === 'document' ? documentStatus : expenseStatus;
  const copies = copiesByDay(record);
  copies[day] ??= {...record, status: statusOf(record, day)};
  return copies[day];
}

/** Gives a test of whether a record passes the filters. */
function passing(filters) {
  const {from, to, q, owed, status} = filters;
  const exact = EXACT_FILTERS.filter(name => filters[name]);
  const isFound = q && searchFor(q);
  return record =>
    exact.every(name => filters[name] === record[name]) &&
    (record.status !== 'archived' || status === 'archived') &&
    (!from || dateOf(record) >= from) &&
    (!to || dateOf(record) <= to) &&
    (!owed || record.kind === 'document' || isOwed(record)) &&
    (!q || isFound(searchTextIn(record)));
}

const listOf = (name, fetch, filters) => ({
  key: [name, filters],
  fetchPage: (client, page) => fetch(client, {...filters, ...page}),
});

export function documentList(filters) {
  const {expiresFrom: from, expiresTo: to} = filters;
  return {
    ...listOf('documents', fetchDocuments, filters),
    kind: 'document',
    descending: filters.order === 'desc',
    holds: passing({...filters, from, to, kind: 'document'}),
  };
}

export const expenseList = filters => ({
  ...listOf('expenses', fetchExpenses, filters),
  kind: 'expense',
  holds: passing({...filters, kind: 'expense'}),
});

export const calendarList = filters => ({
  ...listOf('calendarItems', fetchCalendarItems, filters),
  // What has no date passes no range.
  holds: passing({...filters, from: filters.from ?? FIRST_DAY}),
});

const placeOf = record => `${dateOf(record) ?? LAST_DAY} ${record.id}`;

const isBefore = (list, place, other) =>
  list.descending ? place > other : place < other;

/** The list's records in its order, after one place and up to another. */
export const recordsIn = (list, records, {after, until}) =>
  records
    .filter(list.holds)
    .map(record => ({record, place: placeOf(record)}))
    .filter(({place}) => !after || isBefore(list, after, place))
    .filter(({place}) => !until || !isBefore(list, until, place))
    .sort((one, other) => (isBefore(list, one.place, other.place) ? -1 : 1))
    .map(({record}) => record);

/**
 * Keeps a page's records, and forgets any that should have been on it and were
 * not: they were deleted or changed elsewhere. Gives the place where the page
 * ends, or null if it is the last.
 */
export function absorbPage({records, today}, list, {items, isLast, after}) {
  const seen = items.map(item => ({kind: list.kind, ...item}));
  const until = isLast ? null : placeOf(seen.at(-1));
  const ids = new Set(seen.map(({id}) => id));
  const known = records.all().map(record => asOf(today, record));
  const gone = recordsIn(list, known, {after, until})
    .map(({id}) => id)
    .filter(id => !ids.has(id));
  records.update({seen, gone});
  return until;
}
