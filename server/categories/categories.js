import {eq, ne, sql} from 'drizzle-orm';
import {first} from '../database/queries.js';
import {requireUnused} from '../filing/usage.js';
import {Refusal} from '../http/refusals.js';
import {translatorFor} from '../locales/index.js';
import {allow, ours} from '../members/access.js';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  updateRecord,
} from '../workspaces/records.js';
import {categories} from './tables.js';

const PRESETS = {
  document: [
    'licence',
    'permit',
    'contract',
    'lease',
    'insurance',
    'certificate',
    'registration',
    'other',
  ],
  expense: [
    'renewal',
    'rent',
    'utilities',
    'payroll',
    'software',
    'tax',
    'other',
  ],
};

export function addDefaultCategories({db, workspace, language}) {
  const t = translatorFor(language);
  return db.insert(categories).values(
    Object.entries(PRESETS).flatMap(([kind, presets]) =>
      presets.map(preset => ({
        workspaceId: workspace.id,
        kind,
        preset,
        name: t(`categories.${preset}`),
      })),
    ),
  );
}

export const renewalCategory = context =>
  first(
    context.db
      .select()
      .from(categories)
      .where(ours(context, categories, eq(categories.preset, 'renewal'))),
  );

async function requireFreeName(context, {id, kind, name}) {
  const isNamesake = ours(
    context,
    categories,
    eq(categories.kind, kind),
    sql`lower(${categories.name}) = lower(${name})`,
    id && ne(categories.id, id),
  );
  if (await context.db.$count(categories, isNamesake)) {
    throw new Refusal(409, 'invalid', {fields: {name: 'nameTaken'}});
  }
}

export async function createCategory(context, input) {
  allow(context, 'manageDefaults');
  await requireFreeName(context, input);
  return insertRecord(context, categories, input);
}

export async function renameCategory(context, id, {name}) {
  const category = await findRecord(context, categories, id);
  allow(context, 'manageDefaults');
  await requireFreeName(context, {...category, name});
  return updateRecord(context, categories, id, {name});
}

export async function deleteCategory(context, id) {
  const category = await findRecord(context, categories, id);
  allow(context, 'manageDefaults');
  if (category.preset === 'renewal') {
    throw new Refusal(409, 'built_in', {values: {name: category.name}});
  }
  await requireUnused(context, 'categoryId', category);
  await deleteRecord(context, categories, id);
}
