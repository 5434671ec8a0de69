import {monthOf} from '@foredue/domain/dates';
import {LIMITED_THINGS, limitOf} from '@foredue/domain/plans';
import {and, desc, eq, ne, not} from 'drizzle-orm';
import {branches, companies} from '../companies/tables.js';
import {branchWrites, companyWrites} from '../companies/writes.js';
import {ofWorkspace} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {Refusal} from '../core/http/refusals.js';
import {holdsSeat} from '../members/members.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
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

export const hasRoomFor = async (context, thing, count = 1) =>
  (await countOf(context, thing)) + count <=
  limitOf(context.workspace.planId, thing);

export async function requireRoomFor(context, thing, count) {
  if (!(await hasRoomFor(context, thing, count))) {
    const values = {
      context: thing,
      count: limitOf(context.workspace.planId, thing),
    };
    throw new Refusal(thing === 'scans' ? 429 : 403, 'plan_limit', {values});
  }
}

/**
 * Leaves the oldest companies, branches and members writable, as many as the
 * plan allows. Call it when the plan changes or a place comes free.
 */
export async function markWhatIsOverLimit(context) {
  const {db, workspace} = context;

  async function mark(thing, writes, idField, {order = [], isExempt} = {}) {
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
    const isOver = isAnyOf(table[idField], overLimit);
    await writes.updateWhere(context, and(isOver, not(table.readOnly)), {
      readOnly: true,
    });
    await writes.updateWhere(context, and(not(isOver), table.readOnly), {
      readOnly: false,
    });
    return overLimit;
  }

  const readOnlyCompanies = await mark('companies', companyWrites, 'id');
  // A branch of a read-only company would only waste its place.
  await mark('branches', branchWrites, 'id', {
    order: [desc(not(isAnyOf(branches.companyId, readOnlyCompanies)))],
  });
  await mark('members', memberWrites, 'uid', {
    // An invitation can run out unseen, so it must keep nobody read-only.
    order: [
      desc(eq(members.status, 'active')),
      desc(eq(members.role, 'owner')),
    ],
    isExempt: member => member.role === 'owner',
  });
}
