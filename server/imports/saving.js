// Saves committed imports. Each step is a transaction that first looks at what is
// left to do, so any number of servers can work on one, and a restart loses nothing.
import {setTimeout as sleep} from 'node:timers/promises';
import {changesTo} from '@foredue/domain/changes';
import {FILING_FIELDS} from '@foredue/domain/filing';
import {withConsequences} from '@foredue/domain/renewal';
import {wholeDocument} from '@foredue/domain/schemas/documents';
import {desc, eq, inArray, isNull, not, sql} from 'drizzle-orm';
import {isEqual, keyBy, partition, pick, uniqBy} from 'es-toolkit';
import {createCategory} from '../categories/categories.js';
import {createBranch} from '../companies/branches.js';
import {createCompany} from '../companies/companies.js';
import {
  asMember,
  ofWorkspace,
  requirePermission,
} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {first, isAnyOf, isOneOf} from '../core/database/queries.js';
import {updateRecord} from '../core/database/records.js';
import {Refusal} from '../core/http/refusals.js';
import {workspacesWith} from '../core/jobs/eachWorkspace.js';
import {queueJob} from '../core/jobs/queue.js';
import {announceAdditions} from '../documents/announcements.js';
import {editDocuments, insertDocuments} from '../documents/documents.js';
import {documents} from '../documents/tables.js';
import {requireMayAdd} from '../filing/checks.js';
import {
  describeImport,
  findImportOrThrow,
  isRowOf,
  planOrThrow,
  storeRows,
} from './previews.js';
import {importRows, imports} from './tables.js';

const ROWS_A_STEP = 200;
const PATIENCE_MS = 3000;

const ANNOUNCED_FIELDS = [
  'id',
  'lastingId',
  'title',
  'responsibleUid',
  'autoRenewMonths',
];

const isUnderWay = inArray(imports.state, ['queued', 'saving']);

/** One at a time, so that each is matched against what the last one added. */
const nextImportIn = context =>
  first(
    context.db
      .select()
      .from(imports)
      .where(ofWorkspace(context, imports, isUnderWay))
      .orderBy(desc(eq(imports.state, 'saving')), imports.position),
  );

async function beginSaving(context, current, {preview, rows}) {
  const {companies, branches, categories} = preview.additions;
  for (const company of companies) {
    await createCompany(context, company);
  }
  for (const branch of branches) {
    await createBranch(context, branch);
  }
  for (const category of categories) {
    await createCategory(context, category);
  }
  await storeRows(context, current, rows);
  await updateRecord(context, imports, current.id, {state: 'saving', preview});
}

/** Gives each row's document its `to` dates, unless someone has changed or renewed it since it had the `from` ones. */
export async function moveDates(context, rows, from, to) {
  const byId = keyBy(
    await context.db
      .select()
      .from(documents)
      .where(
        ofWorkspace(
          context,
          documents,
          isOneOf(documents, rows),
          isNull(documents.nextVersionId),
        ),
      ),
    ({id}) => id,
  );
  const edits = rows
    .filter(
      row => byId[row.id] && isEqual(changesTo(byId[row.id], row[from]), {}),
    )
    .map(row => ({before: byId[row.id], changes: row[to]}))
    .filter(
      ({before, changes}) =>
        wholeDocument.safeParse({
          ...before,
          ...withConsequences(before, changes),
        }).success,
    );
  await editDocuments(context, edits);
}

export async function savedRowsOf({db}, current, state) {
  const rows = await db
    .select()
    .from(importRows)
    .where(isRowOf(current, importRows.isSaved, eq(importRows.state, state)));
  return rows.map(({content}) => content);
}

async function saveSomeRows(context, current) {
  const {db} = context;
  const next = await db
    .select()
    .from(importRows)
    .where(isRowOf(current, importRows.isWanted, not(importRows.isSaved)))
    .orderBy(importRows.position)
    .limit(ROWS_A_STEP);
  if (next.length === 0) {
    await announceAdditions(
      context,
      await db
        .select(pick(documents, ANNOUNCED_FIELDS))
        .from(documents)
        .where(isImportedBy(context, current)),
    );
    await updateRecord(context, imports, current.id, {state: 'done'});
    return;
  }
  const [added, updated] = partition(
    next.map(({content}) => content),
    ({state}) => state === 'ready',
  );
  for (const {values} of uniqBy(added, row =>
    FILING_FIELDS.map(field => row.values[field]).join(),
  )) {
    await requireMayAdd(context, 'document', values);
  }
  await insertDocuments(
    context,
    added.map(({id, values}) => ({...values, id})),
  );
  await moveDates(context, updated, 'previous', 'changes');
  await db
    .update(importRows)
    .set({isSaved: true})
    .where(
      isRowOf(
        current,
        isAnyOf(
          importRows.position,
          next.map(({position}) => position),
        ),
      ),
    );
}

export const isImportedBy = ({db}, current) =>
  inArray(
    documents.id,
    db
      .select({id: sql`(content ->> 'id')::uuid`})
      .from(importRows)
      .where(
        isRowOf(current, importRows.isSaved, eq(importRows.state, 'ready')),
      ),
  );

async function takeStep(services, current) {
  const {id, workspaceId, createdBy: uid, language, state} = current;
  // All its steps are one entry in the workspace's activity.
  const context = await asMember(
    {
      ...services,
      uid,
      now: services.clock.now(),
      askedLanguage: language,
      batchId: id,
    },
    workspaceId,
  );
  requirePermission(context, 'manageItems');
  const plan = state === 'queued' && (await planOrThrow(context, current));
  await withWorkspaceLock(context, async locked => {
    const next = await nextImportIn(locked);
    if (next?.id === id && next.state === state) {
      await (plan
        ? beginSaving(locked, current, plan)
        : saveSomeRows(locked, current));
    }
  });
}

export async function runImports(services, workspaceId) {
  const context = {...services, workspace: {id: workspaceId}};
  for (
    let current = await nextImportIn(context);
    current;
    current = await nextImportIn(context)
  ) {
    try {
      await takeStep(services, current);
    } catch (error) {
      // A passing fault is left for the next sweep.
      if (!(error.status < 500)) {
        throw error;
      }
      await updateRecord(context, imports, current.id, {state: 'failed'});
    }
  }
}

export async function resumeImports(context) {
  for (const {id} of await workspacesWith(context, imports, isUnderWay)) {
    await queueJob(context, 'import', id);
  }
}

/** A small import is done by the time this answers. A large one goes on without its caller. */
export async function commitImport(context, id) {
  await withWorkspaceLock(context, async locked => {
    const {state, preview, choices} = await findImportOrThrow(locked, id);
    if (preview.dayOrderQuestion && !choices.dayOrder) {
      throw new Refusal(409, 'day_order_open');
    }
    if (state === 'preview') {
      await updateRecord(locked, imports, id, {
        state: 'queued',
        createdBy: context.uid,
      });
    }
  });
  const saving = runImports(context, context.workspace.id).catch(error =>
    context.log.warn({err: error}, 'an import was cut short'),
  );
  await Promise.race([saving, sleep(PATIENCE_MS, null, {ref: false})]);
  return describeImport(context, id);
}
