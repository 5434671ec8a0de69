import {addTime} from '@foredue/domain/dates';
import {SCAN_SECONDS} from '@foredue/domain/files';
import {and, eq, isNull, lt, lte, not, sql} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import {companies} from '../companies/tables.js';
import {first} from '../core/database/queries.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {queueJob} from '../core/jobs/queue.js';
import {storePart} from '../files/fileStore.js';
import {contentOf, queueTextReading} from '../files/files.js';
import {writesMonthFirst} from '../reader/region.js';
import {workspaces} from '../workspaces/tables.js';
import {scans} from './tables.js';

// By then a background reading has died with its server.
const MINUTES_UNTIL_LOST = 5;

const isPending = sql`${scans.state} = 'pending'`;

export const queueReading = (context, {isBackground}) =>
  queueJob(context, isBackground ? 'backgroundReading' : 'scan', 'next');

/** The part of its first file that holds a page's picture. With more files, the pages are this scan's own. */
export const pagePartOf = ({id, moreFileKeys}, page) =>
  moreFileKeys.length > 0 ? `${id}-page-${page}` : `page-${page}`;

/** Gives back the quota of scans that the phone has stopped waiting for. */
const failLateScans = ({db, clock}) =>
  db
    .update(scans)
    .set({state: 'failed', failureReason: 'timeout'})
    .where(
      and(
        isPending,
        not(scans.isBackground),
        lte(scans.createdAt, addTime(clock.now(), -SCAN_SECONDS, 'seconds')),
      ),
    );

export async function resumeLostScans(context) {
  await failLateScans(context);
  await context.db
    .update(scans)
    .set({startedAt: null})
    .where(
      and(
        isPending,
        lt(
          scans.startedAt,
          addTime(context.now, -MINUTES_UNTIL_LOST, 'minutes'),
        ),
      ),
    );
  await queueReading(context, {isBackground: true});
}

/** Takes the oldest waiting scan of the workspace whose last turn was longest ago. */
function claimNextScan({db, clock}, isBackground) {
  const lastTurn = sql`(select max(started_at) from scans earlier where earlier.workspace_id = scans.workspace_id)`;
  const next = db
    .select({id: scans.id})
    .from(scans)
    .where(
      and(
        isPending,
        isNull(scans.startedAt),
        eq(scans.isBackground, isBackground),
      ),
    )
    .orderBy(sql`${lastTurn} nulls first`, scans.createdAt)
    .limit(1)
    .for('update', {skipLocked: true});
  return first(
    db
      .update(scans)
      .set({startedAt: clock.now()})
      .where(eq(scans.id, next))
      .returning(),
  );
}

async function hintsFor({db}, {workspaceId}) {
  const {timeZone, currency} = await firstOrThrow(
    db.select().from(workspaces).where(eq(workspaces.id, workspaceId)),
  );
  const own = await db
    .select()
    .from(companies)
    .where(eq(companies.workspaceId, workspaceId));
  return {
    currency,
    monthFirst: writesMonthFirst({timeZone}),
    companyNames: own.map(({name}) => name),
  };
}

async function read(context, scan) {
  const {fileKey, moreFileKeys, purpose, isBackground} = scan;
  try {
    const files = await Promise.all(
      [fileKey, ...moreFileKeys].map(key => contentOf(context, key)),
    );
    const {fields, dates, pages} = await context.reader.read(
      {files, purpose, ...(await hintsFor(context, scan))},
      {isBackground},
    );
    for (const {page, jpeg} of pages) {
      await storePart(context, fileKey, pagePartOf(scan, page), jpeg);
    }
    return {
      state: 'done',
      result: fields,
      dates,
      pages: pages.map(page => omit(page, ['jpeg'])),
    };
  } catch (error) {
    context.log.info({err: error}, 'a scan failed');
    return {state: 'failed', failureReason: error.reason ?? 'broken'};
  }
}

/** Gives whether there was one to read. */
export async function readNextScan(context, {isBackground}) {
  await failLateScans(context);
  const scan = await claimNextScan(context, isBackground);
  if (scan) {
    // At once, so that another server can take the next.
    await queueReading(context, scan);
    const outcome = await read(context, scan);
    await failLateScans(context);
    await context.db
      .update(scans)
      .set(outcome)
      .where(and(eq(scans.id, scan.id), isPending));
    await queueTextReading(context);
  }
  return Boolean(scan);
}
