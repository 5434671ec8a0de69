import {DAYS_IN_BIN} from '@foredue/domain/bin';
import {addTime} from '@foredue/domain/dates';
import {roleAllows} from '@foredue/domain/permissions';
import {and, eq, getTableColumns, getTableName, gt, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {compact} from 'es-toolkit';
import {binItems, binnedRows} from '../../history/tables.js';
import {ofWorkspace} from '../access/membership.js';
import {firstOrThrow} from '../http/refusals.js';
import {matching} from './queries.js';
import {insertRecord} from './records.js';

export const isStillInBin = ({now}) =>
  gt(binItems.deletedAt, addTime(now, -DAYS_IN_BIN, 'days'));

export const addBinItem = (context, {kind, recordId, title, details = {}}) =>
  insertRecord(context, binItems, {
    kind,
    recordId,
    title,
    details,
    deletedBy: context.uid,
    deletedAt: context.now,
  });

/** Those who may delete nothing cannot see the bin either. */
export async function findBinItemOrThrow(context, recordId, kind) {
  const rows = await context.db
    .select()
    .from(binItems)
    .where(
      ofWorkspace(
        context,
        binItems,
        isStillInBin(context),
        matching(binItems, {recordId, kind}, ['recordId', 'kind']),
      ),
    );
  return firstOrThrow(
    roleAllows(context.member.role, 'manageItems') ? rows : [],
  );
}

export const copyToBin = (context, item, table, condition) =>
  context.db.execute(sql`
    insert into ${binnedRows}
    select ${item.id}, ${getTableName(table)}, to_jsonb(${table}) from ${table}
    where ${ofWorkspace(context, table, condition)}`);

export const isBinnedFrom = (item, table) =>
  and(
    eq(binnedRows.itemId, item.id),
    eq(binnedRows.tableName, getTableName(table)),
  );

/** The distinct values that an item's rows have in a column. */
export async function binnedValues({db}, item, column) {
  const rows = await db
    .selectDistinct({
      value: sql`${binnedRows.content} ->> ${toSnakeCase(column.name)}`,
    })
    .from(binnedRows)
    .where(isBinnedFrom(item, column.table));
  return compact(rows.map(({value}) => value));
}

/**
 * Puts an item's rows back in a table, and gives their ids. `replacements` has,
 * by field, a new value for each stored one that refers to something now gone.
 */
export async function copyFromBin(context, item, table, replacements = {}) {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.generated,
  );
  const nameOf = field => sql.identifier(toSnakeCase(field));
  function valueOf([field, column]) {
    // A column that was added since the deletion takes its default.
    const stored =
      column.default === undefined
        ? sql`stored.${nameOf(field)}`
        : sql`coalesce(stored.${nameOf(field)}, ${sql.param(column.default, column)})`;
    const cases = Object.entries(replacements[field] ?? {}).map(
      ([from, to]) => sql`when ${from} then ${to}`,
    );
    return cases.length > 0
      ? sql`case ${stored} ${sql.join(cases, sql` `)} else ${stored} end`
      : stored;
  }
  await context.db.execute(sql`
    insert into ${table} ${columns.map(([field]) => nameOf(field))} overriding system value
    select ${sql.join(columns.map(valueOf), sql`, `)}
    from ${binnedRows}, jsonb_populate_record(null::${table}, content) stored
    where ${isBinnedFrom(item, table)}`);
  return table.id ? binnedValues(context, item, table.id) : [];
}
