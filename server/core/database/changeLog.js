import {changesTo} from '@foredue/domain/changes';
import {and, eq, gt, sql} from 'drizzle-orm';
import {chunk, compact, partition, pick, uniq} from 'es-toolkit';
import {changeLog} from '../../history/tables.js';
import {workspaces} from '../../workspaces/tables.js';
import {ofWorkspace} from '../access/membership.js';
import {copyFromBin, copyToBin} from './bin.js';
import {ROWS_PER_INSERT, columnsNamed, givenRows, isAnyOf} from './queries.js';
import {insertRecord} from './records.js';

/** The entries go as one parameter, since there can be tens of thousands. */
async function append(
  {db, workspace, batchId, now, uid = null},
  {kind, action},
  entries,
) {
  if (entries.length === 0) {
    return;
  }
  await db.execute(sql`
    with counted as (
      update ${workspaces} set change_count = change_count + ${entries.length}
      where id = ${workspace.id}
      returning change_count - ${entries.length} as earlier
    )
    insert into ${changeLog} (
      workspace_id, position, batch_id, at, uid, kind, action,
      record_id, lasting_id, responsible_uids, changes, is_first)
    select ${workspace.id}, earlier + place, ${batchId}, ${now}, ${uid}, ${kind}, ${action},
      "recordId", "lastingId", "responsibleUids", changes,
      place = 1 and ${action !== null} and not exists (
        select from ${changeLog}
        where batch_id = ${batchId} and kind = ${kind} and action = ${action})
    from counted, json_to_recordset(${JSON.stringify(entries)}) as given (
      place integer, "recordId" uuid, "lastingId" uuid, "responsibleUids" uuid[], changes jsonb)`);
}

/** As an `action`: phones hear of the write, and history does not show it. */
export const QUIETLY = null;

/** Lets phones know that the workspace's own settings or plan have changed. */
export function logWorkspaceChange(context) {
  const {id} = context.workspace;
  return append(context, {kind: 'workspace', action: QUIETLY}, [
    {place: 1, recordId: id, lastingId: id, responsibleUids: [], changes: []},
  ]);
}

/**
 * The writes to one table, each of which also appends to the change log. They
 * need the workspace's lock. `personalFields(row)` gives the values that history shows.
 */
export function loggedWrites({kind, table, key = 'id', personalFields}) {
  function changesBetween(before, after) {
    const [from, to] = [before, after].map(personalFields);
    return Object.keys(changesTo(from, to)).map(field => ({
      field,
      from: from[field],
      to: to[field],
    }));
  }

  const entryOf = ({before, after}, action) => ({
    recordId: (after ?? before)[key],
    lastingId: (after ?? before).lastingId ?? (after ?? before)[key],
    responsibleUids: uniq(
      compact([before?.responsibleUid, after?.responsibleUid]),
    ),
    changes: action && before && after ? changesBetween(before, after) : [],
  });

  async function log(context, pairs, action) {
    const [unseen, shown] = partition(
      pairs.map(pair => entryOf(pair, action)),
      ({changes}) => action === 'changed' && changes.length === 0,
    );
    const numbered = entries =>
      entries.map((entry, place) => ({...entry, place: place + 1}));
    await append(context, {kind, action}, numbered(shown));
    await append(context, {kind, action: QUIETLY}, numbered(unseen));
  }

  const identity = pick(table, [key, 'lastingId', 'responsibleUid']);

  return {
    /** `follows` is the row from which history shows the new one's differences. */
    async insert(context, values, {action = 'created', follows} = {}) {
      const after = await insertRecord(context, table, values);
      await log(context, [{before: follows, after}], action);
      return after;
    },

    /** Gives the new rows. It skips one that would break a unique index. */
    async insertAll(context, rows, action = 'created') {
      const all = [];
      for (const part of chunk(rows, ROWS_PER_INSERT)) {
        const inserted = await context.db
          .insert(table)
          .values(
            part.map(row => ({...row, workspaceId: context.workspace.id})),
          )
          .onConflictDoNothing()
          .returning();
        all.push(...inserted);
        await log(
          context,
          inserted.map(after => ({after})),
          action,
        );
      }
      return all;
    },

    /** Stores some fields of many {before, after} rows in one statement. */
    async updateEach(context, pairs, fields, action = 'changed') {
      const rows = pairs.map(({after}) => after);
      const settings = columnsNamed(fields).map(
        column => sql`${column} = given.${column}`,
      );
      await context.db.execute(sql`
        update ${table} set ${sql.join(settings, sql`, `)}
        from ${givenRows(table, ['id', ...fields], rows)}
        where ${ofWorkspace(context, table, sql`${table.id} = given.id`)}`);
      await log(context, pairs, action);
    },

    async update(context, before, values, action = 'changed') {
      // The key is set too, since Drizzle refuses an update that sets nothing.
      const [after] = await context.db
        .update(table)
        .set({...values, [key]: before[key]})
        .where(ofWorkspace(context, table, eq(table[key], before[key])))
        .returning();
      await log(
        context,
        [{before: {...after, ...pick(before, Object.keys(values))}, after}],
        action,
      );
      return after;
    },

    /** Shows in history how one row differs from another, and writes to neither. */
    note: (context, before, after, action) =>
      log(context, [{before, after}], action),

    async updateWhere(context, condition, values, action = 'changed') {
      const where = ofWorkspace(context, table, condition);
      const rows = await context.db
        .select({...identity, ...pick(table, Object.keys(values))})
        .from(table)
        .where(where);
      if (rows.length > 0) {
        await context.db.update(table).set(values).where(where);
        await log(
          context,
          rows.map(before => ({before, after: {...before, ...values}})),
          action,
        );
      }
      return rows;
    },

    /** With a `binItem`, the rows can be restored from it. */
    async remove(context, condition, {action = 'deleted', binItem} = {}) {
      if (binItem) {
        await copyToBin(context, binItem, table, condition);
      }
      const rows = await context.db
        .delete(table)
        .where(ofWorkspace(context, table, condition))
        .returning(identity);
      await logOncePerHistory(context, rows, action);
    },

    async restore(context, binItem, replacements) {
      const ids = await copyFromBin(context, binItem, table, replacements);
      const rows = await context.db
        .select()
        .from(table)
        .where(isAnyOf(table.id, ids));
      await logOncePerHistory(context, rows, 'restored');
      return rows;
    },
  };

  /** A document's versions go and come back together, which is one event. */
  async function logOncePerHistory(context, rows, action) {
    const [firstVersions, others] = partition(
      rows,
      row => !row.lastingId || row.lastingId === row.id,
    );
    await log(
      context,
      firstVersions.map(before => ({before})),
      action,
    );
    await log(
      context,
      others.map(before => ({before})),
      QUIETLY,
    );
  }
}

/** The ids of the records to which Foredue by itself did something after an instant. */
export const selectDoneAfter = (context, instant, {kind, action}) =>
  context.db
    .select({id: changeLog.recordId})
    .from(changeLog)
    .where(
      ofWorkspace(
        context,
        changeLog,
        isDoneByItselfAfter(instant),
        eq(changeLog.kind, kind),
        eq(changeLog.action, action),
      ),
    );

export const isDoneByItselfAfter = instant =>
  and(gt(changeLog.at, instant), sql`uid is null and action is not null`);

/** What has been undone leaves history, and is not undone again when it is truly done. */
export const forgetDoneAfter = (context, instant) =>
  context.db
    .update(changeLog)
    .set({action: QUIETLY, isFirst: false})
    .where(ofWorkspace(context, changeLog, isDoneByItselfAfter(instant)));
