import {touches} from '@foredue/domain/changes';
import {categories} from '../categories/tables.js';
import {branches, companies} from '../companies/tables.js';
import {requirePermission} from '../core/access/membership.js';
import {selectRecord} from '../core/database/records.js';
import {Refusal, invalid} from '../core/http/refusals.js';
import {requireResponsible} from '../members/members.js';

async function referenced(context, table, item, field) {
  const [row] = await selectRecord(context, table, item[field]);
  if (!row) {
    throw invalid({[field]: 'notFound'});
  }
  return row;
}

export function requireWritable({readOnly, name}) {
  if (readOnly) {
    throw new Refusal(403, 'read_only', {values: {name}});
  }
}

/** The item's company and branch exist, belong together and are within the plan. */
export async function requireWritablePlace(context, item) {
  requireWritable(await referenced(context, companies, item, 'companyId'));
  if (item.branchId) {
    const branch = await referenced(context, branches, item, 'branchId');
    if (branch.companyId !== item.companyId) {
      throw invalid({branchId: 'branchOfOtherCompany'});
    }
    requireWritable(branch);
  }
}

async function requireCategoryAndResponsible(context, kind, values) {
  if (values.categoryId) {
    const category = await referenced(
      context,
      categories,
      values,
      'categoryId',
    );
    if (category.kind !== kind) {
      throw invalid({categoryId: 'invalid'});
    }
  }
  if (values.responsibleUid) {
    await requireResponsible(context, values.responsibleUid, 'responsibleUid');
  }
}

/** The member may add this document or expense, filed as it is. */
export async function requireMayAdd(context, kind, item) {
  requirePermission(context, 'manageItems');
  await requireWritablePlace(context, item);
  await requireCategoryAndResponsible(context, kind, item);
}

/** The member may make these changes to a document or expense. */
export async function requireMayChange(context, kind, item, changes) {
  const reassigns = touches(changes, ['responsibleUid']);
  requirePermission(context, reassigns ? 'manageItems' : 'editItems');
  await requireWritablePlace(context, item);
  if (touches(changes, ['companyId', 'branchId'])) {
    await requireWritablePlace(context, {...item, ...changes});
  }
  await requireCategoryAndResponsible(context, kind, changes);
}
