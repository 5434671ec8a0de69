// Sends the deliveries that wait on a channel outside the app.
import {and, eq, lte, not, sql} from 'drizzle-orm';
import {groupBy, pick} from 'es-toolkit';
import pMap from 'p-map';
import {withWorkspaceLock} from '../core/database/locks.js';
import {prepared} from '../core/database/prepared.js';
import {forEachFound, workspacesWith} from '../core/jobs/eachWorkspace.js';
import {withLockIfFree} from '../core/jobs/exclusive.js';
import {SendFailure, failureOf} from '../core/mail/sendFailure.js';
import {hashOf} from '../core/secrets.js';
import {withNamedItems} from '../filing/names.js';
import {workspaces} from '../workspaces/tables.js';
import {SEND_BY_CHANNEL} from './channels.js';
import {isDeliveryOf, selectReminders, updateDeliveries} from './deliveries.js';
import {recordFailure} from './failures.js';
import {readdress, recipientIn} from './readdressing.js';
import {summaryMessage} from './summary.js';
import {deliveries, isScheduled, isSummary} from './tables.js';
import {remindersMessage} from './wording.js';

const MESSAGES_AT_ONCE = 5;

// Each of these tries may have put a copy in front of the person.
const MAX_UNCONFIRMED_TRIES = 3;

/** The same deliveries make the same id, and so the same Message-ID. */
const bundleIdOf = reminders =>
  reminders[0].delivery.bundleId ??
  hashOf(
    reminders
      .map(({delivery}) => delivery.id)
      .sort()
      .join(),
  );

const selectChangeCount = prepared('change count', db =>
  db
    .select(pick(workspaces, ['changeCount']))
    .from(workspaces)
    .where(eq(workspaces.id, sql.placeholder('id'))),
);

const isStillWaiting = reminders =>
  and(isDeliveryOf(reminders), isScheduled(deliveries));

/** A renewal during the attempt cancels a delivery, which must stay cancelled. */
const fail = (context, reminders, failure) =>
  withWorkspaceLock(context, async locked =>
    recordFailure(
      locked,
      locked.member,
      await selectReminders(locked, isStillWaiting(reminders)),
      failure,
    ),
  );

async function sendMessage(context, reminders, message) {
  const {channel, unconfirmedTries} = reminders[0].delivery;
  if (unconfirmedTries >= MAX_UNCONFIRMED_TRIES) {
    await fail(
      context,
      reminders,
      new SendFailure('unconfirmed', {permanent: true}),
    );
    return;
  }
  const bundleId = bundleIdOf(reminders);
  await context.renewClaim();
  await updateDeliveries(context, reminders, {
    bundleId,
    unconfirmedTries: unconfirmedTries + 1,
  });
  const sending = SEND_BY_CHANNEL[channel](context, message, bundleId);
  const failure = await failureOf(context, sending);
  if (failure) {
    await fail(context, reminders, failure);
  } else {
    await updateDeliveries(context, reminders, {
      ...(await sending),
      state: 'sent',
      sentAt: context.clock.now(),
      failureReason: null,
    });
  }
}

/** Whether anything has been written in the workspace since the sweep read it. */
async function hasChanged({db, workspace: {id, changeCount}}) {
  const [current] = await selectChangeCount(db, {id});
  return current?.changeCount !== changeCount;
}

async function readyToSend(context, condition) {
  const {team, current} = await readdress(context, condition);
  return {team, current: await withNamedItems(context, current)};
}

/** Sending can be slow, so a bundle is checked just before it goes, and again after. */
async function sendBundle(context, bundle) {
  const {team, current: reminders} = (await hasChanged(context))
    ? await readyToSend(context, isStillWaiting(bundle.current))
    : bundle;
  if (reminders.length === 0) {
    return;
  }
  const theirs = {...context, member: recipientIn(team, reminders[0])};
  const message = reminders[0].step
    ? remindersMessage(theirs, team, reminders)
    : await summaryMessage(theirs);
  if (message) {
    await sendMessage(theirs, reminders, message);
    if (await hasChanged(context)) {
      await readdress(context, isDeliveryOf(reminders));
    }
  } else {
    await updateDeliveries(context, reminders, {state: 'cancelled'});
  }
}

async function sendInWorkspace(context, isWaiting) {
  const {team, current: waiting} = await readyToSend(context, isWaiting);

  // When anything is due for a person, all that waits for them goes with it.
  // A bundle that may have arrived goes again as it was.
  const bundles = Object.values(
    groupBy(
      waiting,
      ({delivery}) =>
        `${delivery.recipientUid} ${delivery.stepId ? 'steps' : 'summary'} ${delivery.bundleId}`,
    ),
  ).filter(bundle =>
    bundle.some(({delivery}) => delivery.nextAttemptAt <= context.now),
  );
  await pMap(bundles, current => sendBundle(context, {team, current}), {
    concurrency: MESSAGES_AT_ONCE,
    stopOnError: false,
  });
}

async function sendOnChannel(context, channel, isWanted) {
  const isWaiting = and(
    eq(deliveries.channel, channel),
    isScheduled(deliveries),
    isWanted,
  );
  const findDue = () =>
    workspacesWith(
      context,
      deliveries,
      and(isWaiting, lte(deliveries.nextAttemptAt, context.clock.now())),
    );
  if ((await findDue()).length > 0) {
    await withLockIfFree(context, `send ${channel}`, renewClaim =>
      forEachFound({...context, renewClaim}, findDue, each =>
        sendInWorkspace(each, isWaiting),
      ),
    );
  }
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
