// Changes to many documents at once, each as one write with one announcement.
import {changesTo, overwrittenBy} from '@foredue/domain/changes';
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

/** Nobody ends a version that they have not seen, so an old one never stands for it. */
const unrenewedOf = async (context, ids) =>
  (await latestVersionsOf(context, ids)).filter(({id}) => ids.includes(id));

export async function changeSelected(context, {ids, previous, ...input}) {
  const rows = await (input.notRenewing ? unrenewedOf : latestVersionsOf)(
    context,
    ids,
  );
  const values = {...(input.companyId && {branchId: null}), ...input};
  await changeDocuments(context, rows, values);
  const unseenIn = row =>
    overwrittenBy(
      changesTo(row, values),
      previous[ids.indexOf(row.id)] ?? {},
      row,
    ).map(value => ({...value, ...pick(row, ['id', 'title'])}));
  return {count: rows.length, overwritten: previous && rows.flatMap(unseenIn)};
}

export async function deleteSelected(context, {ids}) {
  const rows = await unrenewedOf(context, ids);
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
