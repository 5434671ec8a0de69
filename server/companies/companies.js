import {isSameName} from '@foredue/domain/schemas/workspaces';
import {count, eq, ne} from 'drizzle-orm';
import {requirePermission, visible} from '../core/access/membership.js';
import {
  deleteRecord,
  findRecordOrThrow,
  insertRecord,
  requireNewId,
  updateRecord,
} from '../core/database/records.js';
import {invalid} from '../core/http/refusals.js';
import {documents, isCurrent} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {requireWritable} from '../filing/checks.js';
import {requireUnused} from '../filing/usage.js';
import {teamOf} from '../members/members.js';
import {markWhatIsOverLimit, requireRoomFor} from '../plans/limits.js';
import {companies} from './tables.js';

export async function createCompany(context, input) {
  requirePermission(context, 'manageWorkspace');
  await requireNewId(context, companies, input.id);
  await requireRoomFor(context, 'companies');
  return insertRecord(context, companies, input);
}

/** A company or a branch that the caller may change. */
export async function findWritablePlaceOrThrow(context, table, id) {
  const place = await findRecordOrThrow(context, table, id);
  requirePermission(context, 'manageWorkspace');
  requireWritable(place);
  return place;
}

export async function changeCompany(context, id, changes) {
  await findWritablePlaceOrThrow(context, companies, id);
  return updateRecord(context, companies, id, changes);
}

export async function deleteCompany(context, id, {confirmName}) {
  const company = await findRecordOrThrow(context, companies, id);
  requirePermission(context, 'manageWorkspace');
  if (confirmName === undefined) {
    await requireUnused(context, 'companyId', company, 'company_not_empty');
  } else if (!isSameName(company.name, confirmName)) {
    throw invalid({confirmName: 'nameNotConfirmed'});
  }
  await deleteRecord(context, companies, id);
  await markWhatIsOverLimit(context);
}

/** Those responsible for the company's open items, and for how many. */
export async function membersOfCompany(context, id) {
  await findRecordOrThrow(context, companies, id);
  async function countsOf(table, isOpen) {
    const rows = await context.db
      .select({uid: table.responsibleUid, items: count()})
      .from(table)
      .where(visible(context, table, eq(table.companyId, id), isOpen))
      .groupBy(table.responsibleUid);
    return new Map(rows.map(row => [row.uid, row.items]));
  }
  const documentCounts = await countsOf(documents, isCurrent);
  const expenseCounts = await countsOf(expenses, ne(expenses.status, 'paid'));

  const items = (await teamOf(context))
    .map(({uid, displayName}) => ({
      uid,
      displayName,
      documents: documentCounts.get(uid) ?? 0,
      expenses: expenseCounts.get(uid) ?? 0,
    }))
    .filter(member => member.documents + member.expenses > 0);
  return {items, nextCursor: null};
}
