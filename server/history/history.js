import {eq, getTableColumns, isNotNull, isNull, ne, or, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {categoryName} from '../categories/names.js';
import {categories} from '../categories/tables.js';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {pageByPosition} from '../core/database/paging.js';
import {isAnyOf} from '../core/database/queries.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {members} from '../members/tables.js';
import {binItems, binnedRows, changeLog} from './tables.js';

const presentEntry = entry => ({
  id: entry.position,
  ...pick(entry, ['at', 'uid', 'action', 'changes']),
});

/** What happened to a document, in all its versions, or to an expense. */
export const listHistory = (context, kind, {id, lastingId = id}, query) =>
  pageByPosition(
    context.db,
    {
      table: changeLog,
      where: ofWorkspace(
        context,
        changeLog,
        eq(changeLog.lastingId, lastingId),
        eq(changeLog.kind, kind),
        isNotNull(changeLog.action),
      ),
      descending: true,
      present: presentEntry,
    },
    query,
  );

/** {recordId, title} for each lasting id: its record as it is now, or as it lies in the bin. */
async function subjectsOf(context, lastingIds) {
  const {db} = context;
  const rowsOf = (table, column, condition) =>
    db
      .select()
      .from(table)
      .where(
        ofWorkspace(context, table, isAnyOf(column, lastingIds), condition),
      );
  const [binned, ...live] = await Promise.all([
    db
      .select({content: binnedRows.content})
      .from(binnedRows)
      .innerJoin(binItems, eq(binItems.id, binnedRows.itemId))
      .where(
        ofWorkspace(
          context,
          binItems,
          isAnyOf(
            sql`coalesce(content ->> 'lasting_id', content ->> 'id')`,
            lastingIds,
          ),
          sql`content ? 'id' and content ->> 'next_version_id' is null`,
        ),
      ),
    rowsOf(documents, documents.lastingId, isNull(documents.nextVersionId)),
    rowsOf(members, members.uid),
    ...[expenses, companies, branches, categories].map(table =>
      rowsOf(table, table.id),
    ),
  ]);
  const titleOf = row =>
    row.title ?? row.displayName ?? categoryName(context.language, row);
  return new Map([
    ...binned.map(({content}) => [
      content.lasting_id ?? content.id,
      {title: titleOf(content)},
    ]),
    ...live
      .flat()
      .map(row => [
        row.lastingId ?? row.id ?? row.uid,
        {recordId: row.id ?? row.uid, title: titleOf(row)},
      ]),
  ]);
}

/** The workspace's recent activity. One entry stands for the `count` that went with it. */
export async function listActivity(context, query) {
  requirePermission(context, 'seeTeam');
  const count = sql`(select count(*) from ${changeLog} alike
    where (alike.batch_id, alike.kind, alike.action) = (change_log.batch_id, change_log.kind, change_log.action))`;
  const {items, nextCursor} = await pageByPosition(
    context.db,
    {
      table: changeLog,
      fields: {...getTableColumns(changeLog), count: count.mapWith(Number)},
      where: ofWorkspace(
        context,
        changeLog,
        sql`${changeLog.isFirst}`,
        or(isNotNull(changeLog.uid), ne(changeLog.action, 'created')),
      ),
      descending: true,
    },
    query,
  );
  const subjects = await subjectsOf(
    context,
    items.map(({lastingId}) => lastingId),
  );
  return {
    items: items.map(entry => ({
      ...presentEntry(entry),
      ...pick(entry, ['kind', 'count']),
      recordId: null,
      title: null,
      ...subjects.get(entry.lastingId),
    })),
    nextCursor,
  };
}
