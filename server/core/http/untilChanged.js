import {LRUCache} from 'lru-cache';

const answers = new LRUCache({max: 200});

/**
 * Keeps the answer of a route that adds up a whole workspace. It may read only
 * what the change log covers, since only a logged write or a new day ends it.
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
  const body = answers.get(key) ?? (await work(context, request));
  answers.set(key, body);
  return body;
};
