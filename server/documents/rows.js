// Between a document as it is stored and as the API shows it.
import {deadlinesOf, noticeByOf} from '@foredue/domain/deadlines';
import {searchTextOf} from '@foredue/domain/search';
import {documentStatus, expiringFrom} from '@foredue/domain/status';
import {getTableColumns} from 'drizzle-orm';
import {pick, without} from 'es-toolkit';
import {asOneObject} from '../core/database/queries.js';
import {documents} from './tables.js';

export const DERIVED_FIELDS = [
  'status',
  'expiringFrom',
  'noticeFrom',
  'searchText',
  'feedSequence',
];

const SHOWN_FIELDS = without(
  Object.keys(getTableColumns(documents)),
  'sortDate',
  ...DERIVED_FIELDS,
);

export const SHOWN_COLUMNS = pick(documents, [...SHOWN_FIELDS, 'sortDate']);

export const withDerivedColumns = ({today, now}, document) => ({
  ...document,
  status: documentStatus(document, today),
  expiringFrom: expiringFrom(document.expiryDate, document),
  noticeBy: noticeByOf(document),
  noticeFrom: expiringFrom(deadlinesOf(document).notice, document),
  searchText: searchTextOf(document),
  // PostgreSQL works this one out, and refuses to be given it.
  sortDate: undefined,
  updatedAt: now,
});

const withStatus = ({today}, shown) =>
  Object.assign(shown, {status: documentStatus(shown, today)});

export const presentDocument = (context, row) =>
  withStatus(context, pick(row, SHOWN_FIELDS));

/** For a page of them, which `presentListed` then shows. */
export const LISTED_COLUMNS = {
  ...pick(documents, ['id', 'sortDate']),
  shown: asOneObject(documents, SHOWN_FIELDS),
};

export const presentListed = (context, {shown}) => withStatus(context, shown);
