import {count, eq, ne} from 'drizzle-orm';
import {requirePermission, visible} from '../core/access/membership.js';
import {findRecordOrThrow, requireNewId} from '../core/database/records.js';
import {documents, isCurrent} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {requireWritable} from '../filing/checks.js';
import {teamOf} from '../members/members.js';
import {requireRoomFor} from '../plans/limits.js';
import {companies} from './tables.js';
import {companyWrites} from './writes.js';

export async function createCompany(context, input) {
  requirePermission(context, 'manageWorkspace');
  await requireNewId(context, companies, input.id);
  await requireRoomFor(context, 'companies');
  return companyWrites.insert(context, input);
}

/** A company or a branch that the caller may change. */
export async function findWritablePlaceOrThrow(context, table, id) {
  const place = await findRecordOrThrow(context, table, id);
  requirePermission(context, 'manageWorkspace');
  requireWritable(place);
  return place;
}

export async function changeCompany(context, id, changes) {
  const company = await findWritablePlaceOrThrow(context, companies, id);
  return companyWrites.update(context, company, changes);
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
