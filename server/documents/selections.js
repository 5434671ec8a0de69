// Changes to many documents at once, each as one write with one announcement.
import {inArray, isNull} from 'drizzle-orm';
import {omitBy, pick} from 'es-toolkit';
import {requirePermission, visible} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {deleteDocuments} from './deletion.js';
import {changeDocuments} from './documents.js';
import {documentsMatching} from './listing.js';
import {documents} from './tables.js';

/** One that has been renewed since it was selected is still meant, and a deleted one is skipped. */
function latestVersionsOf(context, ids) {
  const {db} = context;
  requirePermission(context, 'manageItems');
  const lastingIds = db
    .select({id: documents.lastingId})
    .from(documents)
    .where(isAnyOf(documents.id, ids));
  return db
    .select()
    .from(documents)
    .where(
      visible(
        context,
        documents,
        inArray(documents.lastingId, lastingIds),
        isNull(documents.nextVersionId),
      ),
    );
}

export async function changeSelected(context, {ids, ...values}) {
  const rows = await latestVersionsOf(context, ids);
  await changeDocuments(context, rows, {
    ...(values.companyId && {branchId: null}),
    ...values,
  });
  return {count: rows.length};
}

export async function deleteSelected(context, {ids}) {
  const rows = await latestVersionsOf(context, ids);
  await deleteDocuments(context, rows);
  return {count: rows.length};
}

/** Gives a category's current documents the reminder days and responsible person that it sets. */
export async function applyCategoryDefaults(context, category) {
  const rows = await context.db
    .select()
    .from(documents)
    .where(documentsMatching(context, {categoryId: category.id}));
  await changeDocuments(
    context,
    rows,
    omitBy(
      pick(category, ['reminderDays', 'responsibleUid']),
      value => value === null,
    ),
  );
}
