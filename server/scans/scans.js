import {monthOf} from '@foredue/domain/dates';
import {requirePermission} from '../core/access/membership.js';
import {findRecordOrThrow, insertRecord} from '../core/database/records.js';
import {findFileOrThrow} from '../files/files.js';
import {requireRoomFor} from '../plans/limits.js';
import {queueReading} from './reading.js';
import {scans} from './tables.js';

/** Counts against the plan's scans, and leaves the reading to ./reading.js. */
export async function addScan(context, values) {
  await requireRoomFor(context, 'scans');
  const scan = await insertRecord(context, scans, {
    ...values,
    month: monthOf(context.today),
    createdAt: context.now,
  });
  await queueReading(context, scan);
  return scan;
}

async function requireFilesOf(context, {fileKey, moreFileKeys}) {
  for (const key of [fileKey, ...moreFileKeys]) {
    await findFileOrThrow(context, key);
  }
}

export async function startScan(context, input) {
  await requireFilesOf(context, input);
  requirePermission(context, 'editItems');
  return addScan(context, input);
}

/** A scan is seen by those who may open its files. */
export async function findScanOrThrow(context, id) {
  const scan = await findRecordOrThrow(context, scans, id);
  await requireFilesOf(context, scan);
  return scan;
}
