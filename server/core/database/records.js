// Reading and writing single rows, always inside the caller's workspace.
import {eq} from 'drizzle-orm';
import {ofWorkspace, visible} from '../access/membership.js';
import {pageByPosition} from '../database/paging.js';
import {first, matching} from '../database/queries.js';
import {firstOrThrow, idTaken} from '../http/refusals.js';

const withId = (context, table, id) =>
  ofWorkspace(context, table, eq(table.id, id));

export const selectRecord = (context, table, id) =>
  context.db
    .select()
    .from(table)
    .where(withId(context, table, id));

export const findRecordOrThrow = (context, table, id) =>
  firstOrThrow(selectRecord(context, table, id));

/** A document or expense. One that the member may not see does not exist. */
export const selectVisible = (context, table, id) =>
  context.db
    .select()
    .from(table)
    .where(visible(context, table, eq(table.id, id)));

export const listRecords = (context, table, filters, query) =>
  pageByPosition(
    context.db,
    {
      table,
      where: ofWorkspace(
        context,
        table,
        matching(table, filters, Object.keys(filters)),
      ),
    },
    query,
  );

export const insertRecord = ({db, workspace}, table, values) =>
  first(
    db
      .insert(table)
      .values({...values, workspaceId: workspace.id})
      .returning(),
  );

// The id is set too, since Drizzle refuses an update that sets nothing.
export const updateRecord = (context, table, id, values) =>
  first(
    context.db
      .update(table)
      .set({...values, id})
      .where(withId(context, table, id))
      .returning(),
  );

export async function deleteRecord(context, table, id) {
  await context.db.delete(table).where(withId(context, table, id));
}

/** A repeat of a create hears this, and not that the first one filled the plan. */
export async function requireNewId(context, table, id) {
  if (id && (await selectRecord(context, table, id)).length > 0) {
    throw idTaken();
  }
}
