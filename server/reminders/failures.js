import {addTime} from '@foredue/domain/dates';
import {eq, gte, sql} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {channelsFor, updateDeliveries} from './deliveries.js';
import {deliverOnce} from './dispatch.js';
import {isStillTrue} from './items.js';
import {deliverSummary} from './summary.js';
import {deliveries, isSummary} from './tables.js';

const LONGEST_WAIT_MINUTES = 60;

const hasSummaryInInbox = (context, {recipientUid, usefulUntil}) =>
  context.db.$count(
    deliveries,
    ofWorkspace(
      context,
      deliveries,
      isSummary,
      eq(deliveries.recipientUid, recipientUid),
      eq(deliveries.channel, 'inApp'),
      gte(deliveries.usefulUntil, usefulUntil),
    ),
  );

/** What has failed goes to the inbox even if that is off, and by any channel that has been turned on since. */
async function fallBack(context, member, reminders) {
  const [{step, delivery}] = reminders;
  if (step) {
    const channels = uniq(['inApp', ...channelsFor(context, member)]);
    await deliverOnce(
      context,
      reminders
        .filter(isStillTrue)
        .flatMap(each => channels.map(channel => ({...each, member, channel}))),
    );
  } else if (!(await hasSummaryInInbox(context, delivery))) {
    await deliverSummary(context, member, ['inApp']);
  }
}

/** Records that one message, which carried these reminders, did not arrive. */
export async function recordFailure(context, member, reminders, failure) {
  if (reminders.length === 0) {
    return;
  }
  // The newest reminder sets the pace for those that go with it.
  const earlierAttempts = reminders
    .map(({delivery}) => delivery.attempts)
    .reduce((least, attempts) => Math.min(least, attempts));
  const waitMinutes = Math.min(2 ** earlierAttempts, LONGEST_WAIT_MINUTES);
  const isWorthRetrying = reminder =>
    !failure.permanent &&
    reminder.delivery.usefulUntil >= context.today &&
    isStillTrue(reminder);

  await updateDeliveries(context, reminders, {
    state: 'failed',
    nextAttemptAt: context.now,
    attempts: earlierAttempts + 1,
    failureReason: failure.reason,
    sentAt: null,
    // What may have arrived goes again as the same message, and only so often.
    ...(failure.reason !== 'unconfirmed' && {
      bundleId: null,
      unconfirmedTries: sql`greatest(${deliveries.unconfirmedTries} - 1, 0)`,
    }),
  });
  await updateDeliveries(context, reminders.filter(isWorthRetrying), {
    state: 'scheduled',
    nextAttemptAt: addTime(context.now, waitMinutes, 'minutes'),
  });
  if (member) {
    await fallBack(context, member, reminders);
  }
}
