import {addTime} from '@foredue/domain/dates';
import {channelsFor, updateDeliveries} from './deliveries.js';
import {deliverOnce} from './dispatch.js';
import {deliverSummary} from './summary.js';

const LONGEST_WAIT_MINUTES = 60;

/** Someone who turned the inbox off still gets there what failed elsewhere. */
async function fallBackOnInbox(context, member, notices) {
  const [{step, delivery}] = notices;
  if (step) {
    const inApp = notices.map(each => ({...each, member, channel: 'inApp'}));
    await deliverOnce(context, inApp);
  } else if (
    delivery.attempts === 0 &&
    !channelsFor(context, member).includes('inApp')
  ) {
    await deliverSummary(context, member, ['inApp']);
  }
}

/** Records that one message, which carried these notices, did not arrive. */
export async function recordFailure(context, member, notices, failure) {
  const {now, today} = context;
  const attempts =
    1 +
    notices.reduce(
      (least, {delivery}) => Math.min(least, delivery.attempts),
      Infinity,
    );
  const waitMinutes = Math.min(2 ** (attempts - 1), LONGEST_WAIT_MINUTES);
  const failed = {attempts, failureReason: failure.reason, sentAt: null};
  const isWorthRetrying = ({delivery}) =>
    !failure.permanent && delivery.usefulUntil >= today;

  await updateDeliveries(context, notices, {...failed, state: 'failed'});
  await updateDeliveries(context, notices.filter(isWorthRetrying), {
    state: 'scheduled',
    nextAttemptAt: addTime(now, waitMinutes, 'minutes'),
  });
  if (member && notices.length > 0) {
    await fallBackOnInbox(context, member, notices);
  }
}
