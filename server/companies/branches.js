import {isSameName} from '@foredue/domain/schemas/workspaces';
import {eq, ne} from 'drizzle-orm';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {findRecordOrThrow, requireNewId} from '../core/database/records.js';
import {nameTaken} from '../core/http/refusals.js';
import {requireWritablePlace} from '../filing/checks.js';
import {requireUnused} from '../filing/usage.js';
import {markWhatIsOverLimit, requireRoomFor} from '../plans/limits.js';
import {findWritablePlaceOrThrow} from './companies.js';
import {branches} from './tables.js';
import {branchWrites} from './writes.js';

async function requireFreeName(context, {id, companyId, name}) {
  const others = await context.db
    .select()
    .from(branches)
    .where(
      ofWorkspace(
        context,
        branches,
        eq(branches.companyId, companyId),
        id && ne(branches.id, id),
      ),
    );
  if (others.some(other => isSameName(other.name, name))) {
    throw nameTaken();
  }
}

export async function createBranch(context, input) {
  requirePermission(context, 'manageWorkspace');
  await requireWritablePlace(context, {companyId: input.companyId});
  await requireNewId(context, branches, input.id);
  await requireRoomFor(context, 'branches');
  await requireFreeName(context, input);
  return branchWrites.insert(context, input);
}

export async function changeBranch(context, id, changes) {
  const branch = await findWritablePlaceOrThrow(context, branches, id);
  if (changes.name && changes.name !== branch.name) {
    await requireFreeName(context, {...branch, ...changes});
  }
  return branchWrites.update(context, branch, changes);
}

export async function deleteBranch(context, id) {
  const branch = await findRecordOrThrow(context, branches, id);
  requirePermission(context, 'manageWorkspace');
  await requireUnused(context, 'branchId', branch);
  await branchWrites.remove(context, eq(branches.id, id));
  await markWhatIsOverLimit(context);
}
