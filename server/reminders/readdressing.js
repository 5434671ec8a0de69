// While a delivery waits, is on the wire or lies failed, its person may leave,
// hand the document on or change channels. Its step then goes to whoever should
// hear of it now.
import {todayIn} from '@foredue/domain/dates';
import {recipientsOf} from '@foredue/domain/reminders';
import {and, eq, gte, isNotNull, not} from 'drizzle-orm';
import {partition, uniqBy} from 'es-toolkit';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forEachWorkspace, workspacesWith} from '../core/jobs/eachWorkspace.js';
import {teamOf} from '../members/members.js';
import {
  channelsFor,
  isLastReminder,
  selectReminders,
  updateDeliveries,
} from './deliveries.js';
import {addressed, deliverOnce} from './dispatch.js';
import {isStillTrue} from './items.js';
import {deliveries, isSummary} from './tables.js';

export const recipientIn = (team, {delivery}) =>
  team.find(({uid}) => uid === delivery.recipientUid);

export function isStillTheirs(context, team, reminder) {
  const {delivery, step, item} = reminder;
  const member = recipientIn(team, reminder);
  return (
    member?.status === 'active' &&
    channelsFor(context, member).includes(delivery.channel) &&
    (!step || recipientsOf(step.kind, item, team).includes(member))
  );
}

async function sortByAddressee(context, condition) {
  const team = await teamOf(context);
  const [current, stale] = partition(
    await selectReminders(context, condition),
    reminder => isStillTheirs(context, team, reminder),
  );
  return {team, current, stale};
}

async function passOn(context, condition) {
  const {team, stale} = await sortByAddressee(context, condition);
  const waiting = stale.filter(({delivery}) => delivery.state === 'scheduled');
  await updateDeliveries(context, waiting, {state: 'cancelled'});
  const owed = uniqBy(
    stale.filter(reminder => reminder.step && isStillTrue(reminder)),
    ({step}) => step.id,
  );
  await deliverOnce(
    context,
    owed.flatMap(reminder => addressed(context, team, reminder)),
  );
}

/** Passes on those that are no longer their recipient's, and gives {team, current}. */
export async function readdress(context, condition) {
  const sorted = await sortByAddressee(context, condition);
  if (sorted.stale.length === 0) {
    return sorted;
  }
  await withWorkspaceLock(context, locked => passOn(locked, condition));
  return sortByAddressee(context, condition);
}

export async function readdressFailedReminders(context) {
  const hasFailed = and(
    eq(deliveries.state, 'failed'),
    isNotNull(deliveries.failureReason),
    not(isSummary),
    gte(deliveries.usefulUntil, todayIn('UTC', context.now)),
  );
  await forEachWorkspace(
    context,
    await workspacesWith(context, deliveries, hasFailed),
    each => readdress(each, and(hasFailed, isLastReminder(each))),
  );
}
