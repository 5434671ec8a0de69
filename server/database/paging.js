import {day, id} from '@foredue/domain/schemas/fields';
import {and, asc, desc, sql} from 'drizzle-orm';
import {z} from 'zod';
import {parse} from '../http/refusals.js';

const limit = z.coerce.number().int().min(1).max(200).default(50);

// A cursor is the last row's sort values, joined by underscores.
const pageSchema = (...values) =>
  z.object({
    limit,
    cursor: z
      .string()
      .transform(cursor => cursor.split('_'))
      .pipe(z.tuple(values))
      .optional(),
  });

export const dayPage = pageSchema(day, id);
const positionPage = pageSchema(z.string().regex(/^\d{1,15}$/));

/** The rows after the cursor, and one more to show whether a page follows. */
export function rowsAfter(select, {where, columns, descending}, page) {
  const isAfterCursor =
    page.cursor &&
    sql`${columns} ${descending ? sql`<` : sql`>`} ${page.cursor}`;
  return select
    .where(and(where, isAfterCursor))
    .orderBy(...columns.map(column => (descending ? desc : asc)(column)))
    .limit(page.limit + 1);
}

export function toPage(rows, page, sortValuesOf, present = row => row) {
  const shown = rows.slice(0, page.limit);
  return {
    items: shown.map(present),
    nextCursor:
      rows.length > page.limit ? sortValuesOf(shown.at(-1)).join('_') : null,
  };
}

async function pageOf(db, list, sortFields, page) {
  const {table, fields, present, ...order} = list;
  const columns = sortFields.map(name => table[name]);
  const select = db.select(fields).from(table);
  const rows = await rowsAfter(select, {...order, columns}, page);
  return toPage(rows, page, row => sortFields.map(name => row[name]), present);
}

/** A page of {table, where, descending?, fields?, present?}, by a day. */
export const pageByDay = (db, dayField, list, query) =>
  pageOf(db, list, [dayField, 'id'], parse(dayPage, query));

/** The same, in the order in which the rows were made. */
export const pageByPosition = (db, list, query) =>
  pageOf(db, list, ['position'], parse(positionPage, query));
