import {difference} from 'es-toolkit';
import {categories} from '../categories/tables.js';
import {categoryWrites} from '../categories/writes.js';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace} from '../core/access/membership.js';
import {binnedValues} from '../core/database/bin.js';
import {Refusal} from '../core/http/refusals.js';
import {teamOf} from '../members/members.js';

/** What takes the place of the branches, categories and people that have gone since a deletion. */
export async function filingReplacements(context, binItem, table, kind) {
  const allIn = source =>
    context.db.select().from(source).where(ofWorkspace(context, source));
  const goneFrom = async (field, rows) =>
    difference(
      await binnedValues(context, binItem, table[field]),
      rows.map(row => row.id ?? row.uid),
    );
  const replaced = (ids, by) => Object.fromEntries(ids.map(id => [id, by]));

  if ((await goneFrom('companyId', await allIn(companies))).length > 0) {
    throw new Refusal(409, 'company_deleted');
  }
  const ofKind = (await allIn(categories)).filter(
    category => category.kind === kind,
  );
  const goneCategories = await goneFrom('categoryId', ofKind);
  const other =
    goneCategories.length > 0 &&
    (ofKind.find(({preset}) => preset === 'other') ??
      (await categoryWrites.insert(context, {kind, preset: 'other'})));
  return {
    categoryId: replaced(goneCategories, other.id),
    branchId: replaced(await goneFrom('branchId', await allIn(branches)), null),
    responsibleUid: replaced(
      await goneFrom('responsibleUid', await teamOf(context)),
      null,
    ),
  };
}
