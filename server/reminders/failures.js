import {addTime} from '@foredue/domain/dates';
import {eq, gte, sql} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {updateDeliveries} from './deliveries.js';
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

/** Someone who turned the inbox off still gets there what failed elsewhere. */
async function fallBackOnInbox(context, member, reminders) {
  const [{step, delivery}] = reminders;
  if (step) {
    const inApp = reminders
      .filter(isStillTrue)
      .map(each => ({...each, member, channel: 'inApp'}));
    await deliverOnce(context, inApp);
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
    await fallBackOnInbox(context, member, reminders);
  }
}
