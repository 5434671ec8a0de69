// Between a document as it is stored and as the API shows it.
import {searchTextOf} from '@foredue/domain/search';
import {documentStatus, expiringFrom} from '@foredue/domain/status';
import {getTableColumns} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {documents} from './tables.js';

const DERIVED_FIELDS = [
  'status',
  'expiringFrom',
  'searchText',
  'sortDate',
  'feedSequence',
];

const SHOWN_FIELDS = Object.keys(getTableColumns(documents)).filter(
  field => !DERIVED_FIELDS.includes(field),
);

export const SHOWN_COLUMNS = pick(documents, [...SHOWN_FIELDS, 'sortDate']);

export const withDerivedColumns = ({today, now}, document) => ({
  ...document,
  status: documentStatus(document, today),
  expiringFrom: expiringFrom(document),
  searchText: searchTextOf(document),
  // PostgreSQL works this one out, and refuses to be given it.
  sortDate: undefined,
  updatedAt: now,
});

export const presentDocument = ({today}, row) =>
  Object.assign(pick(row, SHOWN_FIELDS), {status: documentStatus(row, today)});
