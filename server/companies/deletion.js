import {isSameName} from '@foredue/domain/schemas/workspaces';
import {and, eq, inArray, isNull, ne} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {requirePermission} from '../core/access/membership.js';
import {
  addBinItem,
  binnedValues,
  copyFromBin,
  copyToBin,
} from '../core/database/bin.js';
import {QUIETLY} from '../core/database/changeLog.js';
import {findRecordOrThrow} from '../core/database/records.js';
import {invalid} from '../core/http/refusals.js';
import {announceChanges} from '../documents/announcements.js';
import {moveDocumentsToBin, restoreDocumentsIn} from '../documents/deletion.js';
import {documents} from '../documents/tables.js';
import {
  OUT_OF_SERIES,
  expenseReplacements,
  moveExpensesToBin,
  restoreExpensesIn,
} from '../expenses/deletion.js';
import {expenseSeries, expenses} from '../expenses/tables.js';
import {expenseWrites} from '../expenses/writes.js';
import {requireUnused} from '../filing/usage.js';
import {markWhatIsOverLimit, requireRoomFor} from '../plans/limits.js';
import {branches, companies} from './tables.js';
import {branchWrites, companyWrites} from './writes.js';

/** Takes out of the company's series those instances that are filed under another. */
const detachStrays = (context, companyId) =>
  expenseWrites.updateWhere(
    context,
    and(
      ne(expenses.companyId, companyId),
      inArray(
        expenses.seriesId,
        context.db
          .select({id: expenseSeries.id})
          .from(expenseSeries)
          .where(eq(expenseSeries.companyId, companyId)),
      ),
    ),
    OUT_OF_SERIES,
    QUIETLY,
  );

export async function deleteCompany(context, id, {confirmName}) {
  const {db} = context;
  const company = await findRecordOrThrow(context, companies, id);
  requirePermission(context, 'manageWorkspace');
  if (confirmName === undefined) {
    await requireUnused(context, 'companyId', company, 'company_not_empty');
  } else if (!isSameName(company.name, confirmName)) {
    throw invalid({confirmName: 'nameNotConfirmed'});
  }
  const isIts = table => eq(table.companyId, id);
  const going = await db
    .select(pick(documents, ['lastingId', 'title', 'responsibleUid']))
    .from(documents)
    .where(and(isIts(documents), isNull(documents.nextVersionId)));

  const strays = await detachStrays(context, id);
  const binItem = await addBinItem(context, {
    kind: 'company',
    recordId: id,
    title: company.name,
    details: {strays},
  });
  await moveExpensesToBin(context, binItem, isIts(expenses));
  await copyToBin(context, binItem, expenseSeries, isIts(expenseSeries));
  await db.delete(expenseSeries).where(isIts(expenseSeries));
  await moveDocumentsToBin(context, binItem, isIts(documents));
  await branchWrites.remove(context, isIts(branches), {binItem});
  await companyWrites.remove(context, eq(companies.id, id), {binItem});
  await markWhatIsOverLimit(context);
  await announceChanges(
    context,
    going.map(before => ({before})),
  );
}

export async function restoreCompany(context, binItem) {
  const branchIds = await binnedValues(context, binItem, branches.id);
  await requireRoomFor(context, 'companies');
  if (branchIds.length > 0) {
    await requireRoomFor(context, 'branches', branchIds.length);
  }
  await companyWrites.restore(context, binItem);
  await branchWrites.restore(context, binItem);
  await restoreDocumentsIn(context, binItem);
  await copyFromBin(
    context,
    binItem,
    expenseSeries,
    await expenseReplacements(context, binItem, expenseSeries),
  );
  await restoreExpensesIn(context, binItem);
  for (const stray of binItem.details.strays) {
    await expenseWrites.updateWhere(
      context,
      and(eq(expenses.id, stray.id), isNull(expenses.seriesId)),
      pick(stray, Object.keys(OUT_OF_SERIES)),
      QUIETLY,
    );
  }
  await markWhatIsOverLimit(context);
  return findRecordOrThrow(context, companies, binItem.recordId);
}
