import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {withConnection} from './connect.js';

// Drizzle's own pool transaction never gives the connection back when BEGIN
// fails, so the connection is taken and returned here.
export const inTransaction = (pool, work) =>
  withConnection(pool, db => db.transaction(work));

const keyOf = name => sql`hashtextextended(${name}, 0)`;

const inLockedTransaction = (pool, name, work) =>
  inTransaction(pool, async db => {
    await db.execute(sql`select pg_advisory_xact_lock(${keyOf(name)})`);
    return work(db);
  });

/**
 * Runs the work as one transaction, after any other in the same workspace.
 * Because a workspace's writes take turns, a rule that is checked and then
 * acted on (a plan limit, the last Owner, renewing once) holds in a race.
 */
export const withWorkspaceLock = (context, work) =>
  // The sweep has a line of its own, so that reminders wait behind no crowd.
  context.turns.toWrite(
    `${context.workspace.id} ${context.uid ? 'people' : 'sweep'}`,
    () =>
      inLockedTransaction(context.pools.queries, context.workspace.id, db =>
        work({batchId: randomUUID(), ...context, db}),
      ),
  );

/** Waits until no other server process is doing the named work, then does it. */
export const withGlobalLock = ({pools}, name, work) =>
  inLockedTransaction(pools.locks, name, () => work());
