import {addTime, monthOf} from '@foredue/domain/dates';
import {SCAN_SECONDS} from '@foredue/domain/files';
import {and, eq, lte} from 'drizzle-orm';
import {companies} from '../companies/tables.js';
import {requirePermission} from '../core/access/membership.js';
import {findRecordOrThrow, insertRecord} from '../core/database/records.js';
import {queueJob} from '../core/jobs/queue.js';
import {contentOf, findFileOrThrow} from '../files/files.js';
import {storePart} from '../files/fileStore.js';
import {requireRoomFor} from '../plans/limits.js';
import {writesMonthFirst} from '../reader/region.js';
import {workspaces} from '../workspaces/tables.js';
import {scans} from './tables.js';

const isPending = eq(scans.state, 'pending');

export async function startScan(context, {fileKey}) {
  await findFileOrThrow(context, fileKey);
  requirePermission(context, 'editItems');
  await requireRoomFor(context, 'scans');
  const scan = await insertRecord(context, scans, {
    fileKey,
    month: monthOf(context.today),
    createdAt: context.now,
  });
  await queueJob(context, 'scan', scan.id);
  return scan;
}

/** A scan is seen by those who may open its file. */
export async function findScanOrThrow(context, id) {
  const scan = await findRecordOrThrow(context, scans, id);
  await findFileOrThrow(context, scan.fileKey);
  return scan;
}

/** Gives back the quota of scans that the phone has stopped waiting for. */
export const failLateScans = ({db, clock}) =>
  db
    .update(scans)
    .set({state: 'failed', failureReason: 'timeout'})
    .where(
      and(
        isPending,
        lte(scans.createdAt, addTime(clock.now(), -SCAN_SECONDS, 'seconds')),
      ),
    );

async function companyNamesOf({db}, workspaceId) {
  const rows = await db
    .select({name: companies.name})
    .from(companies)
    .where(eq(companies.workspaceId, workspaceId));
  return rows.map(({name}) => name);
}

async function read(context, {fileKey, workspaceId, timeZone}) {
  const companyNames = await companyNamesOf(context, workspaceId);
  try {
    const {fields, pages} = await context.reader.read({
      files: [await contentOf(context, fileKey)],
      monthFirst: writesMonthFirst({timeZone}),
      companyNames,
    });
    for (const {page, jpeg} of pages) {
      await storePart(context, fileKey, `page-${page}`, jpeg);
    }
    const sizes = pages.map(({page, width, height}) => ({page, width, height}));
    return {state: 'done', result: fields, pages: sizes};
  } catch (error) {
    context.log.info({err: error}, 'a scan failed');
    return {state: 'failed', failureReason: error.reason ?? 'broken'};
  }
}

export async function runScan(context, id) {
  const {db} = context;
  const isStillWanted = and(eq(scans.id, id), isPending);
  await failLateScans(context);
  const [scan] = await db
    .select({
      fileKey: scans.fileKey,
      workspaceId: scans.workspaceId,
      timeZone: workspaces.timeZone,
    })
    .from(scans)
    .innerJoin(workspaces, eq(workspaces.id, scans.workspaceId))
    .where(isStillWanted);
  if (scan) {
    const outcome = await read(context, scan);
    await failLateScans(context);
    await db.update(scans).set(outcome).where(isStillWanted);
  }
}
