import {NOBODY} from '@foredue/domain/filing';
import {and, eq, gte, isNull, lte, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {identity, zipObject} from 'es-toolkit';

// PostgreSQL takes at most 65,535 parameters in a statement.
export const ROWS_PER_INSERT = 1000;

export async function insertAll(db, table, rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db.insert(table).values(rows.slice(start, start + ROWS_PER_INSERT));
  }
}

/** Like inArray, with the values as one parameter however many they are. */
export const isAnyOf = (column, values) =>
  sql`${column} = any(${sql.param(values)})`;

const equals = (column, value) =>
  value === NOBODY ? isNull(column) : eq(column, value);

/** Each named filter that was given must equal the column of the same name. */
export const matching = (table, filters, names) =>
  and(
    ...names.map(name => filters[name] && equals(table[name], filters[name])),
  );

/** Both ends are inclusive, and either may be left open. */
export const within = (column, from, to) =>
  and(from && gte(column, from), to && lte(column, to));

export const countWhere = condition =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

export const first = async query => (await query)[0];

export const holdsText = (column, part) =>
  sql`strpos(${column}::text, ${part}) > 0`;

export const isOneOf = (table, rows) =>
  isAnyOf(
    table.id,
    rows.map(({id}) => id),
  );

export const columnsNamed = fields =>
  fields.map(field => sql.identifier(toSnakeCase(field)));

/** Rows of a table as one parameter, to select from. Drizzle's value-by-value way is slow for thousands. */
export function givenRows(table, fields, rows) {
  const names = fields.map(toSnakeCase);
  const records = rows.map(row =>
    zipObject(
      names,
      fields.map(field => row[field]),
    ),
  );
  return sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)}) given`;
}

export const insertionOf = (table, fields, rows) =>
  sql`insert into ${table} ${columnsNamed(fields)} select ${sql.join(columnsNamed(fields), sql`, `)} from ${givenRows(table, fields, rows)}`;

const AS_THE_API_WRITES = {
  PgNumeric: name => `${name}::text`,
  PgTimestamp: name =>
    `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
};

/**
 * A row's fields as one value, since reading thirty columns one by one is a third
 * of a page's time. As a subquery, it is worked out after any sort and limit.
 */
export function asOneObject(table, fields) {
  const columns = fields.map(field => {
    const written = AS_THE_API_WRITES[table[field].columnType] ?? identity;
    return `${written(`"${toSnakeCase(field)}"`)} as "${field}"`;
  });
  return sql.raw(
    `(select to_json(shown) from (select ${columns.join()}) shown)`,
  );
}
