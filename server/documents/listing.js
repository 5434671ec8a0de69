import {addDays} from '@foredue/domain/dates';
import {FILING_FIELDS} from '@foredue/domain/filing';
import {MAX_REMINDER_DAYS} from '@foredue/domain/reminders';
import {searchTermsOf} from '@foredue/domain/search';
import {
  and,
  eq,
  gt,
  gte,
  isNotNull,
  isNull,
  like,
  lt,
  lte,
  ne,
  or,
  sql,
} from 'drizzle-orm';
import {mapValues} from 'es-toolkit';
import {visible} from '../core/access/membership.js';
import {pageByDay} from '../core/database/paging.js';
import {countWhere, first, matching, within} from '../core/database/queries.js';
import {SHOWN_COLUMNS, presentDocument} from './rows.js';
import {documents, isCurrent} from './tables.js';
import {documentWrites} from './writes.js';

export const expiresWithin = (from, to) =>
  and(isNotNull(documents.expiringFrom), within(documents.sortDate, from, to));

// The domain's documentStatus, as conditions that an index can answer.
const STATUS_BY_DATE = {
  expired: today => lt(documents.sortDate, today),
  expiring: today =>
    and(
      within(documents.sortDate, today, addDays(today, MAX_REMINDER_DAYS)),
      lte(documents.expiringFrom, today),
    ),
  active: today =>
    and(
      gte(documents.sortDate, today),
      or(isNull(documents.expiringFrom), gt(documents.expiringFrom, today)),
    ),
};

const hasStatus = (status, today) =>
  status === 'archived'
    ? eq(documents.status, 'archived')
    : and(isCurrent, STATUS_BY_DATE[status]?.(today));

function isFoundBy(query) {
  const holds = spelling => like(documents.searchText, `%${spelling}%`);
  const terms = searchTermsOf(query).map(term => or(...term.map(holds)));
  return and(...terms) ?? sql`false`;
}

/** The documents that the member may see and that pass the list's filters. */
export function documentsMatching(context, filters) {
  const {q, status, expiresFrom, expiresTo} = filters;
  return visible(
    context,
    documents,
    hasStatus(status, context.today),
    matching(documents, filters, FILING_FIELDS),
    expiresFrom || expiresTo
      ? expiresWithin(expiresFrom, expiresTo)
      : undefined,
    q ? isFoundBy(q) : undefined,
  );
}

export const listDocuments = (context, filters, query) =>
  pageByDay(
    context.db,
    'sortDate',
    {
      table: documents,
      fields: SHOWN_COLUMNS,
      where: documentsMatching(context, filters),
      descending: filters.order === 'desc',
      idsFirst: Boolean(filters.q),
      present: row => presentDocument(context, row),
    },
    query,
  );

/** A select list that counts current documents by status. */
export const statusCounts = today =>
  mapValues(STATUS_BY_DATE, isOn => countWhere(isOn(today)));

export const countByStatus = (context, filters = {}) =>
  first(
    context.db
      .select(statusCounts(context.today))
      .from(documents)
      .where(documentsMatching(context, {...filters, status: undefined})),
  );

/** The daily status job: brings each stored status up to today's. */
export async function refreshStatuses(context) {
  for (const status of Object.keys(STATUS_BY_DATE)) {
    const isStale = and(
      hasStatus(status, context.today),
      ne(documents.status, status),
    );
    await documentWrites.updateWhere(context, isStale, {status});
  }
}
