import {pick} from '@foredue/domain/changes';
import {asc, desc} from 'drizzle-orm';
import {pageByDay} from '../database/paging.js';
import {isAnyOf} from '../database/queries.js';
import {presentDocument} from '../documents/rows.js';
import {documents} from '../documents/tables.js';
import {presentExpense} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';
import {FILING_FIELDS} from '../filing/columns.js';

export const ROWS_A_BATCH = 500;

const SHARED_FIELDS = ['id', 'title', ...FILING_FIELDS, 'currency'];

// With the expiry date, these decide a document's status.
const STATUS_FIELDS = ['reminderDays', 'nextVersionId', 'notRenewing'];

export const SOURCES = {
  document: {
    table: documents,
    dayField: 'sortDate',
    amountField: 'renewalCost',
    present: presentDocument,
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
    present: presentExpense,
    fields: pick(expenses, [
      ...SHARED_FIELDS,
      'dueDate',
      'status',
      'paidAt',
      'amount',
    ]),
  },
};

export function pageOfRows(context, {source, where, descending}, query) {
  const {table, fields, dayField} = source;
  const present = row => source.present(context, row);
  const list = {table, fields, where, descending, present};
  return pageByDay(context.db, dayField, list, query);
}

async function* batchesOf(context, {table, fields, present}, ids) {
  for (let start = 0; start < ids.length; start += ROWS_A_BATCH) {
    const wanted = ids.slice(start, start + ROWS_A_BATCH);
    const rows = await context.db
      .select(fields)
      .from(table)
      .where(isAnyOf(table.id, wanted));
    const byId = new Map(rows.map(row => [row.id, present(context, row)]));
    yield wanted.map(id => byId.get(id)).filter(Boolean);
  }
}

/**
 * Every row, in batches. The ids are settled first, so that a date edited
 * meanwhile can neither drop its row nor repeat it. A transaction would do that
 * too, but would hold a connection for as long as the slowest download.
 */
export async function allRows(context, {source, where, descending}) {
  const {table, dayField} = source;
  const direction = descending ? desc : asc;
  const found = await context.db
    .select({id: table.id})
    .from(table)
    .where(where)
    .orderBy(direction(table[dayField]), direction(table.id));
  const ids = found.map(({id}) => id);
  return batchesOf(context, source, ids);
}
