import {FILING_FIELDS} from '@foredue/domain/filing';
import {searchTermsOf} from '@foredue/domain/search';
import {
  and,
  count,
  eq,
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
import {mapValues, omit, pick} from 'es-toolkit';
import {visible} from '../core/access/membership.js';
import {pageByDay} from '../core/database/paging.js';
import {countWhere, first, matching, within} from '../core/database/queries.js';
import {LISTED_COLUMNS, presentDocument, presentListed} from './rows.js';
import {documents, isCurrent} from './tables.js';
import {documentWrites} from './writes.js';

const expiresWithin = (from, to) =>
  and(isNotNull(documents.expiringFrom), within(documents.sortDate, from, to));

/** The domain's openNoticeOf, as a condition, for a day in a range. */
const hasOpenNotice = (today, from, to) =>
  and(
    isNotNull(documents.noticeFrom),
    gte(documents.noticeBy, today),
    within(documents.noticeBy, from, to),
  );

export const nextDeadline = today =>
  sql`case when ${hasOpenNotice(today)} then ${documents.noticeBy} else ${documents.sortDate} end`;

export const hasDeadlineWithin = (today, to) =>
  or(expiresWithin(today, to), hasOpenNotice(today, today, to));

const isEnding = sql`${documents.noticeDecision} is not distinct from 'given'`;

export const isToBeRenewed = sql`not (${isEnding})`;

const isNearDeadline = today =>
  or(
    lte(documents.expiringFrom, today),
    and(lte(documents.noticeFrom, today), gte(documents.noticeBy, today)),
  );

// The domain's documentStatus, as conditions that an index can answer.
const STATUS_BY_DATE = {
  expired: today => lt(documents.sortDate, today),
  expiring: today => and(gte(documents.sortDate, today), isNearDeadline(today)),
  active: today =>
    and(
      gte(documents.sortDate, today),
      sql`${isNearDeadline(today)} is not true`,
    ),
};

// The domain's isNotStarted.
const needsStarting = today =>
  and(
    isCurrent,
    isNearDeadline(today),
    isNull(documents.renewalStartedAt),
    or(
      and(isToBeRenewed, isNull(documents.autoRenewMonths)),
      hasOpenNotice(today),
    ),
  );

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
    filters.holder && eq(documents.holder, filters.holder),
    expiresFrom || expiresTo
      ? expiresWithin(expiresFrom, expiresTo)
      : undefined,
    q ? isFoundBy(q) : undefined,
    filters.notStarted ? needsStarting(context.today) : undefined,
  );
}

export const listDocuments = (context, filters, query) =>
  pageByDay(
    context.db,
    'sortDate',
    {
      table: documents,
      fields: LISTED_COLUMNS,
      where: documentsMatching(context, filters),
      descending: filters.order === 'desc',
      idsFirst: Boolean(filters.q),
      present: row => presentListed(context, row),
    },
    query,
  );

/** The documents whose open day for notice is in the calendar's range. */
export const noticesMatching = (context, {from, to, ...filters}) =>
  and(
    documentsMatching(context, pick(filters, FILING_FIELDS)),
    hasOpenNotice(context.today, from, to),
  );

export const listNotices = (context, filters, query) =>
  pageByDay(
    context.db,
    'noticeBy',
    {
      table: documents,
      where: noticesMatching(context, filters),
      present: row => presentDocument(context, row),
    },
    query,
  );

export const costToRenew = sql`sum(${documents.renewalCost}) filter (where ${isToBeRenewed})`;

/** A select list that counts current documents by status. */
export const statusCounts = today =>
  mapValues(STATUS_BY_DATE, isOn => countWhere(isOn(today)));

/** Most documents are active, so those are counted as what is left. */
export async function countByStatus(context, filters = {}) {
  const {all, expiring, expired} = await first(
    context.db
      .select({all: count(), ...omit(statusCounts(context.today), ['active'])})
      .from(documents)
      .where(documentsMatching(context, {...filters, status: undefined})),
  );
  return {active: all - expiring - expired, expiring, expired};
}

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
