import {pick} from '@foredue/domain/changes';
import {FILING_FIELDS} from '@foredue/domain/filing';
import {documentStatus, expenseStatus} from '@foredue/domain/status';
import {asc, desc, sql} from 'drizzle-orm';
import {pMapIterable} from 'p-map';
import {pageByDay} from '../core/database/paging.js';
import {isAnyOf} from '../core/database/queries.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';

export const ROWS_A_BATCH = 250;

const ID_LENGTH = 36;

const SHARED_FIELDS = ['id', 'title', ...FILING_FIELDS, 'currency'];

// With the expiry date, these decide a document's status.
const STATUS_FIELDS = ['reminderDays', 'nextVersionId', 'notRenewing'];

export const SOURCES = {
  document: {
    table: documents,
    dayField: 'sortDate',
    amountField: 'renewalCost',
    statusOf: documentStatus,
    fields: pick(documents, [
      ...SHARED_FIELDS,
      ...STATUS_FIELDS,
      'number',
      'issuer',
      'issueDate',
      'expiryDate',
      'sortDate',
      'renewalCost',
    ]),
  },
  expense: {
    table: expenses,
    dayField: 'dueDate',
    amountField: 'amount',
    statusOf: expenseStatus,
    fields: pick(expenses, [
      ...SHARED_FIELDS,
      'dueDate',
      'status',
      'paidAt',
      'amount',
    ]),
  },
};

const withStatus =
  ({today}, {statusOf}) =>
  row =>
    Object.assign(row, {status: statusOf(row, today)});

export function pageOfRows(context, {source, where, descending}, query) {
  const {table, fields, dayField} = source;
  const present = withStatus(context, source);
  const list = {table, fields, where, descending, present};
  return pageByDay(context.db, dayField, list, query);
}

/** Lists of ids, cut from one text of them with commas between. */
function* batchesOf(ids) {
  const length = ROWS_A_BATCH * (ID_LENGTH + 1);
  for (let start = 0; start < ids.length; start += length) {
    yield ids.slice(start, start + length - 1).split(',');
  }
}

/** In the order of the ids, without any that has been deleted since. */
async function rowsWithIds(context, source, ids) {
  const rows = await context.db
    .select(source.fields)
    .from(source.table)
    .where(isAnyOf(source.table.id, ids));
  const byId = new Map(rows.map(row => [row.id, row]));
  return ids
    .map(id => byId.get(id))
    .filter(Boolean)
    .map(withStatus(context, source));
}

/**
 * Every row, in batches. The ids are settled first, so that a date edited
 * meanwhile can neither drop its row nor repeat it. A transaction would do that
 * too, but would hold a connection for as long as the slowest download.
 */
export async function* allRows(context, {source, where, descending}) {
  const {table, dayField} = source;
  const direction = descending ? desc : asc;
  const order = sql`${direction(table[dayField])}, ${direction(table.id)}`;
  // As one text, they take a fraction of the memory that a row for each would.
  const [{ids}] = await context.db
    .select({ids: sql`string_agg(${table.id}::text, ',' order by ${order})`})
    .from(table)
    .where(where);
  // The next batch is fetched while one is being written.
  yield* pMapIterable(
    batchesOf(ids ?? ''),
    batch => rowsWithIds(context, source, batch),
    {concurrency: 2},
  );
}
