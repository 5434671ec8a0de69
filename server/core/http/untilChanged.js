import {LRUCache} from 'lru-cache';

// A standby that takes over can repeat positions in the log, so nothing is kept long.
const answers = new LRUCache({max: 200, ttl: 60_000});

/**
 * Keeps the answer of a route that adds up a whole workspace. It may read only
 * what the change log covers, since that is how a change is noticed.
 */
export const untilChanged = work => async (context, request) => {
  const {workspace, member, today} = context;
  const key = [
    workspace.logId,
    workspace.changeCount,
    member.uid,
    today,
    request.originalUrl,
  ].join(' ');
  const kept = answers.get(key);
  if (kept) {
    return kept;
  }
  const body = await work(context, request);
  answers.set(key, body);
  return body;
};
