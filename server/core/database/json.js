import {sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

/** Money stays a decimal string, and an instant is written as JavaScript does. */
function jsonValueOf(column) {
  const name = toSnakeCase(column.name);
  const type = column.getSQLType();
  if (type.startsWith('timestamp')) {
    return `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return type.startsWith('numeric') ? `${name}::text` : name;
}

/** The columns as a select list, under the names that the API gives them. */
export const jsonFieldsOf = columns =>
  sql.raw(
    columns.map(each => `${jsonValueOf(each)} as "${each.name}"`).join(', '),
  );

/** A select list as the text of a JSON object. */
export const asJsonText = fields =>
  sql`(select to_json(shown)::text from (select ${fields}) shown)`;
