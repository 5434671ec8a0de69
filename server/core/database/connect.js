import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

const drizzleOn = client => drizzle({client, casing: 'snake_case'});

/**
 * Locks and job runners hold their connections for a long time, so each has a
 * pool of its own and neither can leave a request waiting.
 */
export function connectDatabase(connectionString, log) {
  const lost = error => log.warn({err: error}, 'lost a database connection');
  const openPool = max =>
    new pg.Pool({connectionString, max, connectionTimeoutMillis: 10_000})
      .on('error', lost)
      .on('connect', client => client.on('error', lost));

  const pools = {queries: openPool(10), locks: openPool(4), jobs: openPool(5)};
  return {db: drizzleOn(pools.queries), pools};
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
