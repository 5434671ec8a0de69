// Between a document as it is stored and as the API shows it.
import {pick} from '@foredue/domain/changes';
import {searchTextOf} from '@foredue/domain/search';
import {documentStatus, expiringFrom} from '@foredue/domain/status';
import {getTableColumns, sql} from 'drizzle-orm';
import {asJsonText, jsonFieldsOf} from '../core/database/json.js';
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

/** The domain's documentStatus, as an expression. */
const documentStatusOn = today => sql`case
  when ${documents.status} = 'archived' then 'archived'
  when ${documents.sortDate} < ${today} then 'expired'
  when ${documents.expiringFrom} <= ${today} then 'expiring'
  else 'active' end`;

const shownFields = jsonFieldsOf(SHOWN_FIELDS.map(field => documents[field]));

/** What presentDocument gives, as JSON text that PostgreSQL writes. */
export const documentJson = ({today}) =>
  asJsonText(sql`${shownFields}, ${documentStatusOn(today)} as status`);
