import {requireWritablePlace} from '../filing/checks.js';
import {requireUnused} from '../filing/usage.js';
import {allow} from '../members/access.js';
import {markWhatIsOverLimit, requireRoomFor} from '../plans/limits.js';
import {deleteRecord, findRecord, insertRecord} from '../workspaces/records.js';
import {branches} from './tables.js';

export async function createBranch(context, input) {
  allow(context, 'manageWorkspace');
  await requireWritablePlace(context, {companyId: input.companyId});
  await requireRoomFor(context, 'branches');
  return insertRecord(context, branches, input);
}

export async function deleteBranch(context, id) {
  const branch = await findRecord(context, branches, id);
  allow(context, 'manageWorkspace');
  await requireUnused(context, 'branchId', branch);
  await deleteRecord(context, branches, id);
  await markWhatIsOverLimit(context);
}
