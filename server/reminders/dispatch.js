// Turns the steps that have come due into deliveries.
import {latestMorningIn} from '@foredue/domain/dates';
import {recipientsOf} from '@foredue/domain/reminders';
import {and, eq, getTableColumns, lte, min, ne, sql} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {isAnyOf} from '../core/database/queries.js';
import {forEachWorkspace} from '../core/jobs/eachWorkspace.js';
import {teamOf} from '../members/members.js';
import {workspaces} from '../workspaces/tables.js';
import {channelsFor, insertDeliveries, newDelivery} from './deliveries.js';
import {putInInbox} from './inbox.js';
import {ITEM_FIELDS, joinItems, withItems} from './items.js';
import {deliveries, isScheduled, reminderSteps} from './tables.js';

/** A query for withItems. */
export const stepsWhere = (context, ...conditions) =>
  joinItems(
    context.db
      .select({step: reminderSteps, ...ITEM_FIELDS})
      .from(reminderSteps),
  ).where(ofWorkspace(context, reminderSteps, ...conditions));

/** A step once for each person and channel, as the team stands now. */
export const addressed = (context, team, {step, item}) =>
  recipientsOf(step.kind, item, team).flatMap(member =>
    channelsFor(context, member).map(channel => ({
      step,
      item,
      member,
      channel,
    })),
  );

/** Records each {step, item, member, channel} that has no delivery yet. */
export async function deliverOnce(context, reminders) {
  const stepIds = [...new Set(reminders.map(({step}) => step.id))];
  const earlier = await context.db
    .select()
    .from(deliveries)
    .where(
      and(
        isAnyOf(deliveries.stepId, stepIds),
        ne(deliveries.state, 'cancelled'),
      ),
    );
  const made = new Set(
    earlier.map(each => `${each.stepId} ${each.recipientUid} ${each.channel}`),
  );
  const fresh = reminders.filter(
    ({step, member, channel}) =>
      !made.has(`${step.id} ${member.uid} ${channel}`),
  );

  const rows = fresh.map(reminder => newDelivery(context, reminder));
  await insertDeliveries(context, rows);
  await putInInbox(
    context,
    fresh.filter(({channel}) => channel === 'inApp'),
  );
}

async function dispatchWorkspace(context) {
  const morning = latestMorningIn(context.workspace.timeZone, context.now);
  const isDue = and(
    isScheduled(reminderSteps),
    lte(reminderSteps.fireDate, morning),
  );
  const due = withItems(await stepsWhere(context, isDue));
  const team = await teamOf(context);
  await deliverOnce(
    context,
    due.flatMap(row => addressed(context, team, row)),
  );
  await context.db
    .update(reminderSteps)
    .set({state: 'done', doneAt: context.now})
    .where(ofWorkspace(context, reminderSteps, isDue));
}

export async function dispatchDueReminders(context) {
  const {db, now} = context;
  const nextFireDate = db
    .select({day: min(reminderSteps.fireDate)})
    .from(reminderSteps)
    .where(
      and(
        eq(reminderSteps.workspaceId, workspaces.id),
        isScheduled(reminderSteps),
      ),
    );
  const all = await db
    .select({
      ...getTableColumns(workspaces),
      nextFireDate: sql`${nextFireDate}`,
    })
    .from(workspaces);
  const due = all.filter(
    each =>
      each.nextFireDate &&
      each.nextFireDate <= latestMorningIn(each.timeZone, now),
  );
  await forEachWorkspace(context, due, each =>
    withWorkspaceLock(each, dispatchWorkspace),
  );
}
