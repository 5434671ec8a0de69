import {addDays} from '@foredue/domain/dates';
import {FILING_FIELDS} from '@foredue/domain/filing';
import {MAX_REMINDER_DAYS} from '@foredue/domain/reminders';
import {searchTermsOf} from '@foredue/domain/search';
import {
  and,
  count,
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
import {ofWorkspace, visible} from '../core/access/membership.js';
import {jsonPageByDay, pageByDay} from '../core/database/paging.js';
import {countWhere, matching, within} from '../core/database/queries.js';
import {documentJson, presentDocument} from './rows.js';
import {documents, isCurrent} from './tables.js';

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

const listOf = (context, filters) => ({
  table: documents,
  where: documentsMatching(context, filters),
  descending: filters.order === 'desc',
  idsFirst: Boolean(filters.q),
});

export function listDocuments(context, filters, query) {
  const present = row => presentDocument(context, row);
  return pageByDay(
    context.db,
    'sortDate',
    {present, ...listOf(context, filters)},
    query,
  );
}

/** The same page as JSON text, which spares the API most of its work on it. */
export function listDocumentsAsJson(context, filters, query) {
  const list = {json: documentJson(context), ...listOf(context, filters)};
  return jsonPageByDay(context.db, 'sortDate', list, query);
}

export async function countByStatus(context, filters = {}) {
  const {db, today} = context;
  const [{all, notActive, expired}] = await db
    .select({
      all: count(),
      notActive: countWhere(lte(documents.expiringFrom, today)),
      expired: countWhere(STATUS_BY_DATE.expired(today)),
    })
    .from(documents)
    .where(documentsMatching(context, {...filters, status: undefined}));
  return {active: all - notActive, expiring: notActive - expired, expired};
}

/** The daily status job: brings each stored status up to today's. */
export async function refreshStatuses(context) {
  for (const status of Object.keys(STATUS_BY_DATE)) {
    const isStale = and(
      hasStatus(status, context.today),
      ne(documents.status, status),
    );
    await context.db
      .update(documents)
      .set({status})
      .where(ofWorkspace(context, documents, isStale));
  }
}
