import {addTime} from '@foredue/domain/dates';
import {eq, gte, sql} from 'drizzle-orm';
import {ours} from '../core/access/membership.js';
import {updateDeliveries} from './deliveries.js';
import {deliverOnce} from './dispatch.js';
import {deliverSummary} from './summary.js';
import {deliveries, isSummary} from './tables.js';

const LONGEST_WAIT_MINUTES = 60;

/** WhatsApp can report a failure after the document has been dealt with. */
export const isStillTrue = ({step, document}) =>
  !step ||
  (document.status !== 'archived' && document.expiryDate === step.expiryDate);

const hasSummaryInInbox = (context, {recipientUid, usefulUntil}) =>
  context.db.$count(
    deliveries,
    ours(
      context,
      deliveries,
      isSummary,
      eq(deliveries.recipientUid, recipientUid),
      eq(deliveries.channel, 'inApp'),
      gte(deliveries.usefulUntil, usefulUntil),
    ),
  );

/** Someone who turned the inbox off still gets there what failed elsewhere. */
async function fallBackOnInbox(context, member, notices) {
  const [{step, delivery}] = notices;
  if (step) {
    const inApp = notices
      .filter(isStillTrue)
      .map(each => ({...each, member, channel: 'inApp'}));
    await deliverOnce(context, inApp);
  } else if (!(await hasSummaryInInbox(context, delivery))) {
    await deliverSummary(context, member, ['inApp']);
  }
}

/** Records that one message, which carried these notices, did not arrive. */
export async function recordFailure(context, member, notices, failure) {
  if (notices.length === 0) {
    return;
  }
  // The newest notice sets the pace for those that go with it.
  const earlierAttempts = notices
    .map(({delivery}) => delivery.attempts)
    .reduce((least, attempts) => Math.min(least, attempts));
  const waitMinutes = Math.min(2 ** earlierAttempts, LONGEST_WAIT_MINUTES);
  const isWorthRetrying = notice =>
    !failure.permanent &&
    notice.delivery.usefulUntil >= context.today &&
    isStillTrue(notice);

  await updateDeliveries(context, notices, {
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
  await updateDeliveries(context, notices.filter(isWorthRetrying), {
    state: 'scheduled',
    nextAttemptAt: addTime(context.now, waitMinutes, 'minutes'),
  });
  if (member) {
    await fallBackOnInbox(context, member, notices);
  }
}
