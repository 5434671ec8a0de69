// A clock that runs fast has the sweep do the work of days that have not come.
// Once the clock is corrected, that work is undone, to be done on its day.
import {
  addDays,
  addTime,
  latestMorningIn,
  startOfDay,
  todayIn,
} from '@foredue/domain/dates';
import {eq, gte} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import {
  forgetDoneAfter,
  isDoneByItselfAfter,
} from '../core/database/changeLog.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forEachWorkspace, workspacesWith} from '../core/jobs/eachWorkspace.js';
import {beat, lastBeat} from '../core/jobs/heartbeats.js';
import {rewindEndedTerms} from '../documents/endedTerms.js';
import {refreshStatuses} from '../documents/listing.js';
import {rewindDirectDebits} from '../expenses/directDebits.js';
import {rewindSeries} from '../expenses/instances.js';
import {changeLog} from '../history/tables.js';
import {rewindReminders} from '../reminders/rewinding.js';
import {isDoneAfter, reminderSteps} from '../reminders/tables.js';
import {workspaces} from '../workspaces/tables.js';

// Retries are planned up to an hour ahead, and servers' clocks differ a little.
const SLACK_HOURS = 2;
// In no time zone is it this many days later than in UTC.
const SLACK_DAYS = 2;

async function rewindWorkspace(context) {
  const {db, now, today, workspace} = context;
  // What went a few hours early still went on its day.
  const future = new Date(
    Math.max(
      startOfDay(addDays(today, 1), workspace.timeZone),
      addTime(now, SLACK_HOURS, 'hours'),
    ),
  );
  await rewindDirectDebits(context, future);
  await rewindEndedTerms(context, future);
  await rewindReminders(context, future);
  await rewindSeries(context, future);
  await forgetDoneAfter(context, future);
  if (workspace.dailyJobOn > today) {
    await db
      .update(workspaces)
      .set({dailyJobOn: latestMorningIn(workspace.timeZone, now)})
      .where(eq(workspaces.id, workspace.id));
    await refreshStatuses(context);
  }
}

export async function undoWorkDoneEarly(context) {
  const {db, now} = context;
  const soon = addTime(now, SLACK_HOURS, 'hours');
  if (soon < (await lastBeat(context, 'steady'))) {
    // This clock is behind one that was believed, so it may be the wrong one.
    return;
  }
  const ahead = [
    ...(await workspacesWith(context, changeLog, isDoneByItselfAfter(soon))),
    ...(await workspacesWith(context, reminderSteps, isDoneAfter(soon))),
    ...(await db
      .select()
      .from(workspaces)
      .where(
        gte(workspaces.dailyJobOn, addDays(todayIn('UTC', now), SLACK_DAYS)),
      )),
  ];
  await forEachWorkspace(
    context,
    uniqBy(ahead, ({id}) => id),
    each => withWorkspaceLock(each, rewindWorkspace),
  );
}

const hoursApart = (one, other) => Math.abs(one - other) / 3_600_000;

/** Notes any jump since the last sweep, and tells whether the last hour had none. */
export async function isClockSteady(context) {
  const {now} = context;
  const lastSeen = await lastBeat(context, 'clock');
  if (lastSeen && hoursApart(lastSeen, now) > SLACK_HOURS) {
    await beat(context, 'jump');
  }
  await beat(context, 'clock');
  const lastJump = await lastBeat(context, 'jump');
  const isSteady = !lastJump || hoursApart(lastJump, now) >= 1;
  if (isSteady) {
    await beat(context, 'steady');
  }
  return isSteady;
}
