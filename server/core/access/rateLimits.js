import {getTableName, not} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {within} from '../database/queries.js';
import {Refusal} from '../http/refusals.js';
import {rateLimits} from './tables.js';

const QUARTER_HOUR = 15 * 60;
const DAY = 24 * 60 * 60;

const LIMITS = {
  // A whole office signs in from one source.
  codesFromSource: {points: 1000, duration: QUARTER_HOUR},
  // A caller is one email address at one source, so nobody spends another's share.
  codesForCaller: {points: 5, duration: QUARTER_HOUR},
  dailyCodesForCaller: {points: 20, duration: DAY},
  wrongGuessesByCaller: {points: 25, duration: DAY},
  wrongGuessesAtAddress: {points: 100, duration: DAY},
  invitationsFromWorkspace: {points: 200, duration: DAY},
  invitationsFromPerson: {points: 200, duration: DAY},
  invitationsFromPersonToAddress: {points: 5, duration: DAY},
  freeKilobytesFromPerson: {points: 500 * 1024, duration: DAY},
  wrongLinkPasswords: {points: 10, duration: QUARTER_HOUR},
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

/** Counts a use, across all server processes. Gives the minutes to wait, or 0. */
export async function countUse(context, name, key, points = 1) {
  try {
    await limiterFor(context, name).consume(key, points);
    return 0;
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) {
      throw outcome;
    }
    return Math.max(1, Math.ceil(outcome.msBeforeNext / 60_000));
  }
}

export const uncountUse = (context, name, key, points) =>
  limiterFor(context, name).reward(key, points);

export async function usesLeft(context, name, key) {
  const used = await limiterFor(context, name).get(key);
  return used?.remainingPoints ?? LIMITS[name].points;
}

export const rateLimited = minutes =>
  new Refusal(429, 'rate_limited', {
    values:
      minutes > 90
        ? {context: 'hours', hours: Math.ceil(minutes / 60)}
        : {count: minutes},
  });

export async function countAgainstLimit(context, name, key, points) {
  const minutes = await countUse(context, name, key, points);
  if (minutes > 0) {
    throw rateLimited(minutes);
  }
}

/** Counts each [name, key, points] only if the work is allowed and succeeds. */
export async function withinLimits(context, uses, work) {
  const waits = await Promise.all(uses.map(use => countUse(context, ...use)));
  try {
    if (waits.some(Boolean)) {
      throw rateLimited(Math.max(...waits));
    }
    return await work();
  } catch (error) {
    await Promise.all(uses.map(use => uncountUse(context, ...use)));
    throw error;
  }
}

// The limiter keeps the system's time. A count that ends over a day from now was
// begun by a fast clock.
export const forgetSpentLimits = ({db}) =>
  db
    .delete(rateLimits)
    .where(
      not(
        within(
          rateLimits.expire,
          Date.now(),
          Date.now() + (DAY + QUARTER_HOUR) * 1000,
        ),
      ),
    );
