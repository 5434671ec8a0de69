import {eq, getTableColumns, sql} from 'drizzle-orm';
import {omit, pick} from 'es-toolkit';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {pageByPosition} from '../core/database/paging.js';
import {first} from '../core/database/queries.js';
import {
  deleteRecord,
  findRecordOrThrow,
  insertRecord,
  selectRecord,
  updateRecord,
} from '../core/database/records.js';
import {Refusal, notFound} from '../core/http/refusals.js';
import {documents} from '../documents/tables.js';
import {findFileOrThrow} from '../files/files.js';
import {files} from '../files/tables.js';
import {hasRoomFor} from '../plans/limits.js';
import {addScan} from '../scans/scans.js';
import {scans} from '../scans/tables.js';
import {papers} from './tables.js';

const MAX_PAPERS = 1000;

const presentPaper = paper => omit(paper, ['contentHash']);

const countPapers = context =>
  context.db.$count(papers, ofWorkspace(context, papers));

export async function listPapers(context, query) {
  requirePermission(context, 'seeTeam');
  const ofScan = column =>
    sql`(select ${sql.identifier(column)} from scans where scans.id = papers.scan_id)`;
  const list = {
    table: papers,
    fields: {
      ...getTableColumns(papers),
      scanState: ofScan('state'),
      result: ofScan('result'),
    },
    where: ofWorkspace(context, papers),
    present: presentPaper,
  };
  return {
    ...(await pageByPosition(context.db, list, query)),
    total: await countPapers(context),
  };
}

/** Adds an entry, unless the tray has one with the same content. `complete()` gives the rest of a new one. */
export async function addOnce(context, values, complete = () => ({})) {
  const [twin] = await context.db
    .select()
    .from(papers)
    .where(
      ofWorkspace(context, papers, eq(papers.contentHash, values.contentHash)),
    );
  return twin
    ? updateRecord(context, papers, twin.id, {timesAdded: twin.timesAdded + 1})
    : insertRecord(context, papers, {
        ...values,
        ...(await complete()),
        createdAt: context.now,
      });
}

const documentWithSameFile = (context, {contentHash}) =>
  first(
    context.db
      .select({filedOnId: documents.id})
      .from(files)
      .innerJoin(documents, sql`${documents.fileKeys} @> array[${files.key}]`)
      .where(ofWorkspace(context, files, eq(files.contentHash, contentHash)))
      .limit(1),
  );

async function backgroundScanOf(context, fileKey) {
  return (await hasRoomFor(context, 'scans'))
    ? {scanId: (await addScan(context, {fileKey, isBackground: true})).id}
    : {problem: 'no_scans_left'};
}

/** No scan is spent on a file that is known already, or that a stranger has mailed. */
export const putInTray = (context, file, {sender, isStranger} = {}) =>
  addOnce(
    context,
    {...pick(file, ['name', 'contentHash']), fileKey: file.key, sender},
    async () => {
      if ((await countPapers(context)) >= MAX_PAPERS) {
        throw new Refusal(409, 'tray_full', {values: {count: MAX_PAPERS}});
      }
      await context.db
        .update(files)
        .set({heldBy: null, unusedSince: null})
        .where(eq(files.key, file.key));
      return (
        (await documentWithSameFile(context, file)) ??
        (isStranger
          ? {problem: 'stranger'}
          : backgroundScanOf(context, file.key))
      );
    },
  );

export async function addPaper(context, {fileKey}) {
  requirePermission(context, 'manageItems');
  return presentPaper(
    await putInTray(context, await findFileOrThrow(context, fileKey)),
  );
}

async function findPaperOrThrow(context, id) {
  const paper = await findRecordOrThrow(context, papers, id);
  requirePermission(context, 'manageItems');
  return paper;
}

/** Reads a paper now, for someone who has opened it. Gives its scan. */
export async function readPaper(context, id) {
  const {fileKey, scanId} = await findPaperOrThrow(context, id);
  const [earlier] = scanId ? await selectRecord(context, scans, scanId) : [];
  if (!fileKey) {
    throw notFound();
  }
  if (earlier && earlier.state !== 'failed') {
    return earlier;
  }
  const scan = await addScan(context, {fileKey});
  await updateRecord(context, papers, id, {scanId: scan.id, problem: null});
  return scan;
}

export async function discardPaper(context, id) {
  await deleteRecord(context, papers, (await findPaperOrThrow(context, id)).id);
}
