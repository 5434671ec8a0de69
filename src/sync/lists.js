// The server's lists, as rules that the phone can apply to the records it has.
// A list is {key, fetchPage, holds, kind?, descending?}.
import {LAST_DAY} from '@foredue/domain/dates';
import {matchesSearch} from '@foredue/domain/search';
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
];

export const dateOf = record =>
  record.kind === 'document' ? record.expiryDate : record.dueDate;

const datedRecords = new WeakMap();

/** The record with its status on that day. Kept, since lists ask very often. */
export function asOf(day, record) {
  if (datedRecords.get(record)?.day !== day) {
    const statusOf =
      record.kind === 'document' ? documentStatus : expenseStatus;
    datedRecords.set(record, {
      day,
      dated: {...record, status: statusOf(record, day)},
    });
  }
  return datedRecords.get(record).dated;
}

function passes(record, filters) {
  const {from, to, q, owed, status} = filters;
  const date = dateOf(record);
  return (
    EXACT_FILTERS.every(
      name => !filters[name] || filters[name] === record[name],
    ) &&
    (record.status !== 'archived' || status === 'archived') &&
    (!from || date >= from) &&
    (!to || date <= to) &&
    (!owed || record.kind === 'document' || isOwed(record)) &&
    (!q || matchesSearch(record, q))
  );
}

const listOf = (name, fetch, filters) => ({
  key: [name, filters],
  fetchPage: (client, page) => fetch(client, {...filters, ...page}),
});

export function documentList(filters) {
  const {expiresFrom: from, expiresTo: to} = filters;
  const rules = {...filters, from, to, kind: 'document'};
  return {
    ...listOf('documents', fetchDocuments, filters),
    kind: 'document',
    descending: filters.order === 'desc',
    holds: record => passes(record, rules),
  };
}

export const expenseList = filters => ({
  ...listOf('expenses', fetchExpenses, filters),
  kind: 'expense',
  holds: record => record.kind === 'expense' && passes(record, filters),
});

export const calendarList = filters => ({
  ...listOf('calendarItems', fetchCalendarItems, filters),
  holds: record => Boolean(dateOf(record)) && passes(record, filters),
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
