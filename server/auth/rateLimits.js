import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {Refusal} from '../http/refusals.js';
import {rateLimits} from './tables.js';

const QUARTER_HOUR = 15 * 60;
const DAY = 24 * 60 * 60;

const LIMITS = {
  codesForAddress: {points: 5, duration: QUARTER_HOUR},
  dailyCodesForAddress: {points: 20, duration: DAY},
  // A whole office signs in from one address.
  codesFromSource: {points: 120, duration: QUARTER_HOUR},
  invitationsFromWorkspace: {points: 200, duration: DAY},
  testRemindersForPerson: {points: 5, duration: QUARTER_HOUR},
};

const limiterFor = ({pools}, name) =>
  new RateLimiterPostgres({
    ...LIMITS[name],
    keyPrefix: name,
    storeClient: pools.queries,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

/** Counts one use, across all server processes, and refuses past the limit. */
export async function countAgainstLimit(context, name, key) {
  try {
    await limiterFor(context, name).consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) {
      throw outcome;
    }
    const count = Math.max(1, Math.ceil(outcome.msBeforeNext / 60_000));
    throw new Refusal(429, 'rate_limited', {values: {count}});
  }
}

// The limiter keeps the system's time, and all the limits share one table.
export const forgetSpentLimits = context =>
  limiterFor(context, 'codesForAddress').clearExpired(Date.now());
