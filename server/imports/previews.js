// An import before anything is saved: its file, its author's choices and what they would lead to.
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {DAYS_IN_BIN} from '@foredue/domain/bin';
import {addTime} from '@foredue/domain/dates';
import {and, eq, lte, sql} from 'drizzle-orm';
import {groupBy, isEqual, omit, pick, uniq} from 'es-toolkit';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {pageByPosition} from '../core/database/paging.js';
import {
  findRecordOrThrow,
  insertRecord,
  updateRecord,
} from '../core/database/records.js';
import {Refusal, invalid, notFound} from '../core/http/refusals.js';
import {translatorFor} from '../core/locales/index.js';
import {storePart} from '../files/fileStore.js';
import {contentOf} from '../files/files.js';
import {withReceivedFile} from '../files/incoming.js';
import {files} from '../files/tables.js';
import {uploadedNameOf} from '../files/upload.js';
import {withRoomForFile} from '../plans/fairUse.js';
import {csvText, dialectFor, textCell} from '../reports/spreadsheet.js';
import {MAX_ROWS} from './sheet/workbook.js';
import {importRows, imports} from './tables.js';
import {describeForImport} from './workspace.js';

const LAYOUT_FIELDS = ['sheet', 'headerRow', 'columns'];
const DAYS_KEPT = DAYS_IN_BIN;

const fileKeyOf = ({id}) => `${id}.sheet`;

export const isRowOf = ({id}, ...conditions) =>
  and(eq(importRows.importId, id), ...conditions);

const presentImport = ({preview, choices, ...row}) => ({
  dayOrder: null,
  ...omit(row, ['corrections']),
  ...preview,
  ...choices,
});

export async function findImportOrThrow(context, id) {
  const found = await findRecordOrThrow(context, imports, id);
  requirePermission(context, 'manageItems');
  return found;
}

export async function describeImport(context, id) {
  const found = await findImportOrThrow(context, id);
  return {
    ...presentImport(found),
    saved: await context.db.$count(
      importRows,
      isRowOf(found, importRows.isSaved),
    ),
  };
}

/** Gives {preview, rows}, against the workspace as it is now. */
export async function planOrThrow(
  context,
  {id, preview, choices = {}, corrections = {}},
  {bytes, layoutChanges} = {},
) {
  const {refusal, ...plan} = await context.importPlanner.plan({
    bytes: bytes ?? (await contentOf(context, fileKeyOf({id}))).bytes,
    known: await describeForImport(context),
    layout: preview && pick(preview, LAYOUT_FIELDS),
    layoutChanges,
    choices,
    corrections,
  });
  if (refusal) {
    throw new Refusal(
      refusal.startsWith('too_') ? 413 : 400,
      `sheet_${refusal}`,
      {values: {count: MAX_ROWS}},
    );
  }
  return plan;
}

export async function storeRows({db}, {id}, rows) {
  await db.delete(importRows).where(isRowOf({id}));
  await db.execute(sql`
    insert into ${importRows} (import_id, position, state, is_wanted, content)
    select ${id}, * from json_to_recordset(${rows})
      as given (position integer, state text, "isWanted" boolean, content json)`);
}

export function startImport(context, request) {
  const {uid, now, language} = context;
  requirePermission(context, 'manageItems');
  return withReceivedFile(context, request, async ({path, size}) => {
    const id = randomUUID();
    const name = uploadedNameOf(request);

    const bytes = await readFile(path);
    const {preview, rows} = await planOrThrow(context, {id}, {bytes});
    // Nothing attaches it, so it goes when any unused file does.
    await insertRecord(context, files, {
      key: fileKeyOf({id}),
      name,
      size,
      thumbnail: 'none',
      unusedSince: now,
      createdAt: now,
    });
    await withRoomForFile(context, size, () =>
      storePart(context, fileKeyOf({id}), 'original', bytes),
    );
    await insertRecord(context, imports, {
      id,
      name,
      language,
      preview,
      createdBy: uid,
      createdAt: now,
    });
    await storeRows(context, {id}, rows);
    return describeImport(context, id);
  });
}

/** `change` is {choices?, corrections?, layoutChanges?}. */
async function previewAgain(context, before, {layoutChanges, ...changes}) {
  const {preview, rows} = await planOrThrow(
    {...context, language: before.language},
    {...before, ...changes},
    {layoutChanges},
  );
  await withWorkspaceLock(context, async locked => {
    const current = await findImportOrThrow(locked, before.id);
    if (current.state !== 'preview' || !isEqual(current, before)) {
      throw new Refusal(409, 'import_changed');
    }
    await updateRecord(locked, imports, before.id, {...changes, preview});
    await storeRows(locked, before, rows);
  });
  return describeImport(context, before.id);
}

export async function changeImport(context, id, changes) {
  const before = await findImportOrThrow(context, id);
  const {sheet = before.preview.sheet, headerRow = 0} = changes;
  if (!(headerRow < before.preview.sheets[sheet]?.rows)) {
    throw invalid({
      [changes.headerRow === undefined ? 'sheet' : 'headerRow']: 'invalid',
    });
  }
  return previewAgain(context, before, {
    layoutChanges: pick(changes, LAYOUT_FIELDS),
    choices: {...before.choices, ...omit(changes, LAYOUT_FIELDS)},
    corrections: sheet === before.preview.sheet ? before.corrections : {},
  });
}

export async function correctRow(context, id, key, correction) {
  const before = await findImportOrThrow(context, id);
  if (!/^\d{1,7}\.\d{1,3}$/.test(key)) {
    throw notFound();
  }
  return previewAgain(context, before, {
    corrections: {
      ...before.corrections,
      [key]: {...before.corrections[key], ...correction},
    },
  });
}

export const listRows = async (context, id, {state}, query) =>
  pageByPosition(
    context.db,
    {
      table: importRows,
      where: isRowOf(
        await findImportOrThrow(context, id),
        state && eq(importRows.state, state),
      ),
      present: ({content}) => omit(content, ['namesItsCompany']),
    },
    query,
  );

export function listImports(context, query) {
  requirePermission(context, 'manageItems');
  return pageByPosition(
    context.db,
    {
      table: imports,
      where: ofWorkspace(context, imports),
      descending: true,
      present: presentImport,
    },
    query,
  );
}

/** The sheet's rows that have a problem, as CSV with the same columns and the reason. */
export async function leftOutCsv(context, found) {
  const t = translatorFor(context.language);
  const rows = await context.db
    .select()
    .from(importRows)
    .where(isRowOf(found, eq(importRows.state, 'problem')))
    .orderBy(importRows.position);
  const lines = Object.values(
    groupBy(
      rows.map(({content}) => content),
      ({row}) => row,
    ),
  ).map(papers => [
    ...papers[0].cells,
    uniq(
      papers
        .flatMap(({problems}) => problems)
        .map(({code}) => t(`problems.row_${code}`)),
    ).join(' '),
  ]);
  const header = [
    ...found.preview.columns.map(column => column.header),
    t('reports.fields.problem'),
  ];
  return csvText(
    [header, ...lines].map(cells => cells.map(textCell)),
    dialectFor(context.language),
    {bom: true},
  );
}

export const forgetOldImports = ({db, now}) =>
  db
    .delete(imports)
    .where(lte(imports.createdAt, addTime(now, -DAYS_KEPT, 'days')));
