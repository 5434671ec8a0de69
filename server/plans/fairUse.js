// Limits far above real use, which keep one customer from using up the server.
import {and, eq, isNotNull, isNull, or, sum} from 'drizzle-orm';
import {isActiveMember, ofWorkspace} from '../core/access/membership.js';
import {withinLimits} from '../core/access/rateLimits.js';
import {Refusal} from '../core/http/refusals.js';
import {files} from '../files/tables.js';
import {members} from '../members/tables.js';
import {workspaces} from '../workspaces/tables.js';

const GIGABYTES_BY_PLAN = {free: 2, pro: 50, business: 500};

const MAX_FREE_WORKSPACES = 20;

/** Runs `store()` if there is room for a file of that size. */
export async function withRoomForFile(context, size, store) {
  const {db, workspace, uid} = context;
  const count = GIGABYTES_BY_PLAN[workspace.planId];
  const [{stored}] = await db
    .select({stored: sum(files.size)})
    .from(files)
    .where(
      ofWorkspace(
        context,
        files,
        or(isNull(files.unusedSince), isNotNull(files.heldBy)),
      ),
    );
  if (Number(stored) + size > count * 1024 ** 3) {
    throw new Refusal(413, 'storage_full', {values: {count}});
  }
  // Mail has no sender that can be held to account.
  const daily = [
    'freeKilobytesFromPerson',
    uid ?? workspace.id,
    Math.ceil(size / 1024),
  ];
  return withinLimits(
    context,
    workspace.planId === 'free' ? [daily] : [],
    store,
  );
}

export async function requireRoomForWorkspace({db, uid}) {
  const owned = await db
    .select({id: workspaces.id})
    .from(members)
    .innerJoin(workspaces, isActiveMember(uid, workspaces.id))
    .where(and(eq(members.role, 'owner'), eq(workspaces.planId, 'free')));
  if (owned.length >= MAX_FREE_WORKSPACES) {
    throw new Refusal(403, 'too_many_workspaces', {
      values: {count: MAX_FREE_WORKSPACES},
    });
  }
}
