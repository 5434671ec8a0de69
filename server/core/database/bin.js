import {DAYS_IN_BIN} from '@foredue/domain/bin';
import {addTime} from '@foredue/domain/dates';
import {roleAllows} from '@foredue/domain/permissions';
import {
  and,
  eq,
  getTableColumns,
  getTableName,
  gt,
  inArray,
  sql,
} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {camelCase, compact, mapKeys} from 'es-toolkit';
import {binItems, binnedRows} from '../../history/tables.js';
import {ofWorkspace} from '../access/membership.js';
import {firstOrThrow} from '../http/refusals.js';
import {isAnyOf, matching} from './queries.js';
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

const isBinnedFrom = (item, table) =>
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

const isInWorkspaceBin = (context, table) =>
  and(
    eq(binnedRows.tableName, getTableName(table)),
    inArray(
      binnedRows.itemId,
      context.db
        .select({id: binItems.id})
        .from(binItems)
        .where(ofWorkspace(context, binItems)),
    ),
  );

/** A table's rows in any of the workspace's bin items. */
export async function binnedRecords(context, table) {
  const rows = await context.db
    .select()
    .from(binnedRows)
    .where(isInWorkspaceBin(context, table));
  return rows.map(({content}) =>
    mapKeys(content, (_, name) => camelCase(name)),
  );
}

export const updateBinned = (context, table, ids, values) =>
  context.db
    .update(binnedRows)
    .set({
      content: sql`${binnedRows.content} || ${JSON.stringify(mapKeys(values, (_, field) => toSnakeCase(field)))}::jsonb`,
    })
    .where(
      and(
        isInWorkspaceBin(context, table),
        isAnyOf(sql`${binnedRows.content} ->> 'id'`, ids),
      ),
    );
