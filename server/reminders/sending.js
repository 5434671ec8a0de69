// Sends the deliveries that wait on a channel outside the app.
import {recipientsOf} from '@foredue/domain/reminders';
import {and, eq, inArray, lte, not} from 'drizzle-orm';
import pMap from 'p-map';
import {groupsOf} from '../collections.js';
import {inWorkspaceTurn} from '../database/locks.js';
import {isAnyOf} from '../database/queries.js';
import {failureOf} from '../mail/sendFailure.js';
import {teamOf} from '../members/members.js';
import {hashOf} from '../secrets.js';
import {forEachWorkspace} from '../sweep/eachWorkspace.js';
import {unlessUnderWay} from '../sweep/exclusive.js';
import {workspaces} from '../workspaces/tables.js';
import {SEND_BY_CHANNEL} from './channels.js';
import {channelsFor, selectNotices, updateDeliveries} from './deliveries.js';
import {addressed, deliverOnce} from './dispatch.js';
import {recordFailure} from './failures.js';
import {summaryMessage} from './summary.js';
import {deliveries, isScheduled, isSummary} from './tables.js';
import {remindersMessage} from './wording.js';

const MESSAGES_AT_ONCE = 5;

const recipientIn = (team, {delivery}) =>
  team.find(({uid}) => uid === delivery.recipientUid);

function isStillTheirs(context, team, notice) {
  const {delivery, step, document} = notice;
  const member = recipientIn(team, notice);
  return (
    member?.status === 'active' &&
    channelsFor(context, member).includes(delivery.channel) &&
    (!step || recipientsOf(step.kind, document, team).includes(member))
  );
}

/**
 * While a delivery waited, its person may have left, handed the document on or
 * changed channels. The step then goes to whoever should hear of it now.
 */
async function readdress(context, team, stale) {
  await updateDeliveries(context, stale, {state: 'cancelled'});
  const steps = groupsOf(
    stale.filter(({step}) => step),
    ({step}) => step.id,
  );
  await deliverOnce(
    context,
    steps.flatMap(([notice]) => addressed(context, team, notice)),
  );
}

/** The same deliveries make the same id, and so the same Message-ID. */
const bundleIdOf = notices =>
  notices[0].delivery.bundleId ??
  hashOf(
    notices
      .map(({delivery}) => delivery.id)
      .sort()
      .join(),
  );

async function sendBundle(context, team, notices) {
  const [{step, delivery}] = notices;
  const member = recipientIn(team, notices[0]);
  const theirs = {...context, member};
  const message = step
    ? remindersMessage(theirs, team, notices)
    : await summaryMessage(theirs);
  if (!message) {
    await updateDeliveries(context, notices, {state: 'cancelled'});
    return;
  }

  const bundleId = bundleIdOf(notices);
  await context.renewClaim();
  await updateDeliveries(context, notices, {bundleId});
  const sending = SEND_BY_CHANNEL[delivery.channel](theirs, message, bundleId);
  const failure = await failureOf(context, sending);
  if (failure) {
    await inWorkspaceTurn(context, async turn =>
      recordFailure(turn, member, await stillWaiting(turn, notices), failure),
    );
  } else {
    await updateDeliveries(context, notices, {
      ...(await sending),
      state: 'sent',
      sentAt: context.clock.now(),
      failureReason: null,
    });
  }
}

/** A renewal during the attempt cancels a delivery, which must stay cancelled. */
function stillWaiting(context, notices) {
  const ids = notices.map(({delivery}) => delivery.id);
  return selectNotices(
    context,
    isAnyOf(deliveries.id, ids),
    isScheduled(deliveries),
  );
}

async function sendInWorkspace(context, isWaiting) {
  const team = await teamOf(context);
  let waiting = await selectNotices(context, isWaiting);
  const stale = waiting.filter(each => !isStillTheirs(context, team, each));
  if (stale.length > 0) {
    await inWorkspaceTurn(context, async turn =>
      readdress(turn, team, await stillWaiting(turn, stale)),
    );
    waiting = await selectNotices(context, isWaiting);
  }

  // When anything is due for a person, all that waits for them goes with it.
  // A bundle that was on the wire at a crash goes again as it was.
  const bundles = groupsOf(
    waiting,
    ({delivery, step}) =>
      `${delivery.recipientUid} ${step ? 'steps' : 'summary'} ${delivery.bundleId}`,
  ).filter(bundle =>
    bundle.some(({delivery}) => delivery.nextAttemptAt <= context.now),
  );
  await pMap(bundles, bundle => sendBundle(context, team, bundle), {
    concurrency: MESSAGES_AT_ONCE,
    stopOnError: false,
  });
}

async function sendOnChannel(context, channel, isWanted) {
  const {db, now} = context;
  const isWaiting = and(
    eq(deliveries.channel, channel),
    isScheduled(deliveries),
    isWanted,
  );
  const withDueDeliveries = db
    .select({id: deliveries.workspaceId})
    .from(deliveries)
    .where(and(isWaiting, lte(deliveries.nextAttemptAt, now)));
  const due = await db
    .select()
    .from(workspaces)
    .where(inArray(workspaces.id, withDueDeliveries));
  if (due.length === 0) {
    return;
  }
  await unlessUnderWay(context, `send ${channel}`, renewClaim =>
    forEachWorkspace({...context, renewClaim}, due, each =>
      sendInWorkspace(each, isWaiting),
    ),
  );
}

/** The channels go side by side, so one that hangs does not hold the other. */
export const sendWaitingDeliveries = (context, isWanted) =>
  pMap(
    Object.keys(SEND_BY_CHANNEL),
    channel => sendOnChannel(context, channel, isWanted),
    {stopOnError: false},
  );

export const sendWaitingReminders = context =>
  sendWaitingDeliveries(context, not(isSummary));
