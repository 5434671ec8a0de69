import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import {createCourteousTurns, createTurns} from '../jobs/turns.js';

const READS_AT_ONCE = 4;

const drizzleOn = client => drizzle({client, casing: 'snake_case'});

/**
 * Locks and job runners hold their connections for a long time, so each has a
 * pool of its own and neither can leave a request waiting.
 */
export function connectDatabase(connectionString, log) {
  const lost = error => log.warn({err: error}, 'lost a database connection');
  const openPool = (max, options) =>
    new pg.Pool({
      ...options,
      connectionString,
      max,
      connectionTimeoutMillis: 10_000,
    })
      .on('error', lost)
      .on('connect', client => client.on('error', lost));

  const pools = {
    queries: openPool(10, {
      // A process that freezes in a write must not keep its workspace locked.
      idle_in_transaction_session_timeout: 30_000,
      // By default a count of 20 ms is spread over three cores, and is no faster.
      onConnect: client => client.query('set parallel_setup_cost = 10000'),
    }),
    locks: openPool(4),
    // Each of the seven job runners keeps one to listen on.
    jobs: openPool(9),
  };
  // A workspace's callers wait here, and not with a connection that others need.
  const turns = {
    toWrite: createTurns(),
    toRead: createCourteousTurns(READS_AT_ONCE),
  };
  return {db: drizzleOn(pools.queries), pools, turns};
}

export const closeDatabase = ({pools}) =>
  Promise.all(Object.values(pools).map(pool => pool.end()));

export async function withConnection(pool, work) {
  const client = await pool.connect();
  try {
    return await work(drizzleOn(client));
  } finally {
    client.release();
  }
}
