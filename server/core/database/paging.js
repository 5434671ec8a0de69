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
function rowsAfter(
  db,
  {table, fields, where, descending, idsFirst},
  columns,
  page,
) {
  const order = columns.map(column => (descending ? desc : asc)(column));
  const inOrder = (selection, condition) =>
    db
      .select(selection)
      .from(table)
      .where(condition)
      .orderBy(...order);
  const isAfterCursor =
    page.cursor &&
    sql`${columns} ${descending ? sql`<` : sql`>`} ${page.cursor}`;
  const ofPage = selection =>
    inOrder(selection, and(where, isAfterCursor)).limit(page.limit + 1);

  return idsFirst
    ? inOrder(fields, sql`${table.id} = any(array${ofPage({id: table.id})})`)
    : ofPage(fields);
}

export function toPage(rows, page, sortValuesOf, present = row => row) {
  const shown = rows.slice(0, page.limit);
  return {
    items: shown.map(present),
    nextCursor:
      rows.length > page.limit ? sortValuesOf(shown.at(-1)).join('_') : null,
  };
}

/** `page` is {limit, cursor?}, with the cursor as a list of sort values. */
export async function pageOf(db, list, sortFields, page) {
  const sortValuesOf = row => sortFields.map(name => row[name]);
  const rows = await rowsAfter(db, list, sortValuesOf(list.table), page);
  return toPage(rows, page, sortValuesOf, list.present);
}

/**
 * A page of {table, where, descending?, fields?, present?, idsFirst?}, by a day.
 * `idsFirst` suits a condition that passes over many rows and that an index can
 * answer alone: only the page's own rows are then read from the table.
 */
export const pageByDay = (db, dayField, list, query) =>
  pageOf(db, list, [dayField, 'id'], parse(dayPage, query));

/** The same, in the order in which the rows were made. */
export const pageByPosition = (db, list, query) =>
  pageOf(db, list, ['position'], parse(positionPage, query));
