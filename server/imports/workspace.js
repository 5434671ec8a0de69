import {can, canBeResponsible} from '@foredue/domain/permissions';
import {limitOf} from '@foredue/domain/plans';
import {eq} from 'drizzle-orm';
import {mapValues, pick} from 'es-toolkit';
import {categories} from '../categories/tables.js';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace} from '../core/access/membership.js';
import {inBatches} from '../core/database/batches.js';
import {documents} from '../documents/tables.js';
import {teamOf} from '../members/members.js';

const MATCHED_FIELDS = [
  'id',
  'lastingId',
  'version',
  'nextVersionId',
  'title',
  'holder',
  'number',
  'companyId',
  'branchId',
  'issueDate',
  'expiryDate',
];

/** All that planning an import needs to know of the workspace, and of what the caller may add to it. */
export async function describeForImport(context) {
  const {db, workspace, member, today, language} = context;
  const allOf = (table, condition) =>
    db
      .select()
      .from(table)
      .where(ofWorkspace(context, table, condition))
      .orderBy(table.position);
  const places = {
    companies: await allOf(companies),
    branches: await allOf(branches),
  };
  const people = (await teamOf(context))
    .filter(canBeResponsible)
    .map(each => pick(each, ['uid', 'displayName', 'email']));

  // In parts and as text, so that a large workspace never holds the main thread for long.
  const versions = [];
  for await (const rows of inBatches(context, {
    table: documents,
    fields: pick(documents, MATCHED_FIELDS),
    where: ofWorkspace(context, documents),
    order: [documents.sortDate],
  })) {
    versions.push(JSON.stringify(rows));
  }

  return {
    ...places,
    workspace,
    today,
    language,
    people,
    versions,
    categories: (await allOf(categories, eq(categories.kind, 'document'))).map(
      category => ({
        ...category,
        responsibleUid: people.find(({uid}) => uid === category.responsibleUid)
          ?.uid,
      }),
    ),
    room: mapValues(places, (rows, thing) =>
      can(member, 'manageWorkspace')
        ? limitOf(workspace.planId, thing) - rows.length
        : 0,
    ),
  };
}
