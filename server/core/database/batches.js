import {chunk, compact, keyBy} from 'es-toolkit';
import {pMapIterable} from 'p-map';
import {isAnyOf} from './queries.js';

export const ROWS_A_BATCH = 250;

/**
 * Every row of {table, where, order, fields?, present?}, in batches. The ids are
 * settled first, so that a row edited meanwhile is neither dropped nor repeated.
 * A transaction would do that too, but would hold a connection for as long as
 * the slowest download.
 */
export async function* inBatches(
  {db, turns, workspace},
  {table, where, order, fields, present = row => row},
) {
  const inTurn = query => turns.toRead(workspace.id, () => query);
  const listed = await inTurn(
    db
      .select({id: table.id})
      .from(table)
      .where(where)
      .orderBy(...order),
  );

  async function read(batch) {
    const ids = batch.map(({id}) => id);
    const byId = keyBy(
      await inTurn(db.select(fields).from(table).where(isAnyOf(table.id, ids))),
      ({id}) => id,
    );
    return compact(ids.map(id => byId[id])).map(row => present(row));
  }
  // The next batch is fetched while one is being written.
  yield* pMapIterable(chunk(listed, ROWS_A_BATCH), read, {concurrency: 2});
}
