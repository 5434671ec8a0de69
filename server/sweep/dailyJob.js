// What each workspace has done for it once a day, from 06:00 its own time.
import {latestMorningIn, mondayOf} from '@foredue/domain/dates';
import {and, eq} from 'drizzle-orm';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forEachWorkspace} from '../core/jobs/eachWorkspace.js';
import {refreshStatuses} from '../documents/listing.js';
import {fillSeries} from '../expenses/instances.js';
import {markUnusedFiles} from '../files/cleanup.js';
import {dispatchSummaries} from '../reminders/summary.js';
import {workspaces} from '../workspaces/tables.js';

async function runDailyJob(context) {
  const {id, timeZone, dailyJobOn: lastRunOn} = context.workspace;
  const morning = latestMorningIn(timeZone, context.now);
  const claim = await context.db
    .update(workspaces)
    .set({dailyJobOn: morning})
    .where(and(eq(workspaces.id, id), eq(workspaces.dailyJobOn, lastRunOn)));
  if (claim.rowCount === 0) {
    // Another server process got here first.
    return;
  }

  await refreshStatuses(context);
  await fillSeries(context);
  await markUnusedFiles(context);
  if (mondayOf(morning) > lastRunOn) {
    await dispatchSummaries(context);
  }
}

export async function runDailyJobs(context) {
  const all = await context.db.select().from(workspaces);
  const due = all.filter(
    each => each.dailyJobOn < latestMorningIn(each.timeZone, context.now),
  );
  await forEachWorkspace(context, due, each =>
    withWorkspaceLock(each, runDailyJob),
  );
}
