// A route's work is a function of (context, request) that returns its answer.
// The context holds the server's services, `now` and `language`; once the
// caller is known, `uid`; and in a workspace, `workspace`, `member` and `today`.
import {id} from '@foredue/domain/schemas/fields';
import {asMember} from '../access/membership.js';
import {withWorkspaceLock} from '../database/locks.js';
import {onlyOnce} from './idempotency.js';
import {notFound} from './refusals.js';

export const CREATED = 201;

export const answer =
  (work, status = 200) =>
  async (request, response) => {
    const {context} = response.locals;
    const run = () => work(context, request);
    const body = await (request.method === 'GET' && context.workspace
      ? context.turns.toRead(context.workspace.id, run)
      : run());
    if (body) {
      response.status(status).json(body);
    } else {
      response.status(204).end();
    }
  };

/** The caller's role and the plan are read again once their turn has come. */
const withLockAsCaller = (context, work) =>
  withWorkspaceLock(context, async locked =>
    work(await asMember(locked, locked.workspace.id)),
  );

/** One transaction, whose answer is kept for a repeat of the request. */
export const writeOnce = (context, request, work) =>
  withLockAsCaller(context, locked =>
    onlyOnce(locked, request, () => work(locked, request)),
  );

export const write = (work, status) =>
  answer((context, request) => writeOnce(context, request, work), status);

/** One transaction, whose answer holds a secret and so is never stored. */
export const writeSecret = work =>
  answer(
    (context, request) =>
      withLockAsCaller(context, locked => work(locked, request)),
    CREATED,
  );

export function idIn(request) {
  const {data} = id.safeParse(request.params.id);
  if (!data) {
    throw notFound();
  }
  return data;
}
