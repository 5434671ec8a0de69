import {PRESETS} from '@foredue/domain/categories';
import {changesTo} from '@foredue/domain/changes';
import {isSameName} from '@foredue/domain/schemas/workspaces';
import {eq, ne} from 'drizzle-orm';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {QUIETLY} from '../core/database/changeLog.js';
import {findRecordOrThrow} from '../core/database/records.js';
import {Refusal, nameTaken} from '../core/http/refusals.js';
import {applyCategoryDefaults} from '../documents/selections.js';
import {requireUnused} from '../filing/usage.js';
import {requireResponsible} from '../members/members.js';
import {categoryName, presentCategory} from './names.js';
import {categories} from './tables.js';
import {categoryWrites} from './writes.js';

export function addDefaultCategories(context) {
  const rows = Object.entries(PRESETS).flatMap(([kind, presets]) =>
    Object.entries(presets).map(([preset, {reminderDays}]) => ({
      kind,
      preset,
      reminderDays,
    })),
  );
  return categoryWrites.insertAll(context, rows, QUIETLY);
}

export const findCategoryOrThrow = async (context, id) =>
  presentCategory(context, await findRecordOrThrow(context, categories, id));

async function requireFreeName(context, {id, kind, name}) {
  const others = await context.db
    .select()
    .from(categories)
    .where(
      ofWorkspace(
        context,
        categories,
        eq(categories.kind, kind),
        id && ne(categories.id, id),
      ),
    );
  if (
    others.some(other =>
      isSameName(categoryName(context.language, other), name),
    )
  ) {
    throw nameTaken();
  }
}

const requireAnyResponsible = (context, {responsibleUid}) =>
  responsibleUid &&
  requireResponsible(context, responsibleUid, 'responsibleUid');

export async function createCategory(context, input) {
  requirePermission(context, 'manageDefaults');
  await requireFreeName(context, input);
  await requireAnyResponsible(context, input);
  return presentCategory(context, await categoryWrites.insert(context, input));
}

export async function changeCategory(
  context,
  id,
  {applyToExisting, ...values},
) {
  const category = await findCategoryOrThrow(context, id);
  requirePermission(context, 'manageDefaults');
  const changes = changesTo(category, values);
  if (changes.name) {
    await requireFreeName(context, {...category, ...changes});
  }
  await requireAnyResponsible(context, changes);
  const saved = await categoryWrites.update(context, category, changes);
  if (applyToExisting) {
    await applyCategoryDefaults(context, saved);
  }
  return presentCategory(context, saved);
}

export async function deleteCategory(context, id) {
  const category = await findCategoryOrThrow(context, id);
  requirePermission(context, 'manageDefaults');
  if (category.preset === 'renewal') {
    throw new Refusal(409, 'built_in', {values: {name: category.name}});
  }
  await requireUnused(context, 'categoryId', category);
  await categoryWrites.remove(context, eq(categories.id, id));
}
