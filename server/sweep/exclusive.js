import {sql} from 'drizzle-orm';
import {withConnection} from '../database/connect.js';

/**
 * Does the named work unless some server process is already at it. The claim
 * ends with its database connection, which PostgreSQL also closes when the
 * holder has been silent for five minutes. So the work is handed `renewClaim`
 * to call before each step, which rejects once another may have taken over.
 */
export const unlessUnderWay = ({pools}, name, work) =>
  withConnection(pools.locks, connection =>
    connection.transaction(async db => {
      const {rows} = await db.execute(sql`select
        pg_try_advisory_xact_lock(hashtext(${name})) as claimed,
        set_config('idle_in_transaction_session_timeout', '5min', true)`);
      // A connection takes one query at a time, so renewals queue up.
      let renewed = Promise.resolve();
      const renewClaim = () =>
        (renewed = renewed.then(() => db.execute(sql`select`)));
      if (rows[0].claimed) {
        await work(renewClaim);
      }
    }),
  );
