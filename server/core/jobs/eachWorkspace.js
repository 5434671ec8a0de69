import {inArray} from 'drizzle-orm';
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
