import {setTimeout as sleep} from 'node:timers/promises';
import {inArray} from 'drizzle-orm';
import pLimit from 'p-limit';
import pMap from 'p-map';
import {workspaces} from '../../workspaces/tables.js';
import {inWorkspace} from '../access/membership.js';

// Fewer than the pool's connections, so the API answers during a busy morning.
const WORKSPACES_AT_ONCE = 4;

/** One workspace's failure is thrown only after the others have had their turn. */
export const forEachWorkspace = (context, chosen, work) =>
  pMap(
    chosen,
    workspace =>
      work(inWorkspace({...context, now: context.clock.now()}, workspace)),
    {concurrency: WORKSPACES_AT_ONCE, stopOnError: false},
  );

const LOOK_AGAIN_MS = 2000;

/** The same for those that `find()` gives. It looks again while any is at work, so that a slow one holds up no newcomer. */
export async function forEachFound(context, find, work) {
  const limit = pLimit(WORKSPACES_AT_ONCE);
  const underWay = new Map();
  const errors = [];
  const note = error => errors.push(error);
  const start = workspace =>
    underWay.set(
      workspace.id,
      limit(() => forEachWorkspace(context, [workspace], work))
        .catch(note)
        .finally(() => underWay.delete(workspace.id)),
    );

  do {
    await find().then(
      found => found.filter(({id}) => !underWay.has(id)).forEach(start),
      note,
    );
    await Promise.race([
      Promise.all(underWay.values()),
      sleep(LOOK_AGAIN_MS, null, {ref: false}),
    ]);
  } while (underWay.size > 0);
  if (errors.length > 0) {
    throw new AggregateError(errors);
  }
}

/** The workspaces in which a table has such a row. */
export const workspacesWith = ({db}, table, condition) =>
  db
    .select()
    .from(workspaces)
    .where(
      inArray(
        workspaces.id,
        db.select({id: table.workspaceId}).from(table).where(condition),
      ),
    );
