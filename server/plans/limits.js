import {monthOf} from '@foredue/domain/dates';
import {LIMITED_THINGS, limitOf} from '@foredue/domain/plans';
import {and, desc, eq, ne, not} from 'drizzle-orm';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {Refusal} from '../core/http/refusals.js';
import {holdsSeat} from '../members/members.js';
import {members} from '../members/tables.js';
import {scans} from '../scans/tables.js';

const COUNTED = {
  companies: () => [companies],
  branches: () => [branches],
  members: context => [members, holdsSeat(context)],
  scans: ({today}) => [
    scans,
    and(eq(scans.month, monthOf(today)), ne(scans.state, 'failed')),
  ],
};

function countOf(context, thing) {
  const [table, counts] = COUNTED[thing](context);
  return context.db.$count(table, ofWorkspace(context, table, counts));
}

export async function usageOf(context) {
  const usage = {};
  for (const thing of LIMITED_THINGS) {
    usage[thing] = await countOf(context, thing);
  }
  return usage;
}

export async function requireRoomFor(context, thing) {
  const limit = limitOf(context.workspace.planId, thing);
  if ((await countOf(context, thing)) >= limit) {
    const values = {context: thing, count: limit};
    throw new Refusal(thing === 'scans' ? 429 : 403, 'plan_limit', {values});
  }
}

/**
 * Leaves the oldest companies, branches and members writable, as many as the
 * plan allows. Call it when the plan changes or a place comes free.
 */
export async function markWhatIsOverLimit(context) {
  const {db, workspace} = context;

  async function mark(thing, idField, {order = [], isExempt} = {}) {
    const [table, counts] = COUNTED[thing](context);
    const rows = await db
      .select()
      .from(table)
      .where(ofWorkspace(context, table, counts))
      .orderBy(...order, table.position);
    const overLimit = rows
      .slice(limitOf(workspace.planId, thing))
      .filter(row => !isExempt?.(row))
      .map(row => row[idField]);
    await db
      .update(table)
      .set({readOnly: isAnyOf(table[idField], overLimit)})
      .where(ofWorkspace(context, table));
    return overLimit;
  }

  const readOnlyCompanies = await mark('companies', 'id');
  // A branch of a read-only company would only waste its place.
  await mark('branches', 'id', {
    order: [desc(not(isAnyOf(branches.companyId, readOnlyCompanies)))],
  });
  await mark('members', 'uid', {
    // An invitation can run out unseen, so it must keep nobody read-only.
    order: [
      desc(eq(members.status, 'active')),
      desc(eq(members.role, 'owner')),
    ],
    isExempt: member => member.role === 'owner',
  });
}
