import {sql} from 'drizzle-orm';
import pLimit from 'p-limit';
import {withConnection} from '../database/connect.js';

const RENEW_EVERY_MS = 10_000;

/**
 * Does the named work unless some server process is already at it. The claim
 * ends with its database connection, which PostgreSQL also closes when the
 * holder has been silent for 30 seconds. So the work is handed `renewClaim`
 * to call before each step, which rejects once another may have taken over.
 */
export const withLockIfFree = ({pools}, name, work) =>
  withConnection(pools.locks, connection =>
    connection.transaction(async db => {
      const {rows} = await db.execute(sql`select
        pg_try_advisory_xact_lock(hashtext(${name})) as claimed,
        set_config('idle_in_transaction_session_timeout', '30s', true)`);
      if (!rows[0].claimed) {
        return;
      }
      // A connection takes one query at a time.
      const serially = pLimit(1);
      const renewClaim = () => serially(() => db.execute(sql`select`));
      // A lost claim shows at the work's own next call.
      const timer = setInterval(
        () => renewClaim().catch(() => {}),
        RENEW_EVERY_MS,
      );
      try {
        await work(renewClaim);
      } finally {
        clearInterval(timer);
      }
    }),
  );
