import {CHANNELS} from '@foredue/domain/reminders';
import {countAgainstLimit} from '../core/access/rateLimits.js';
import {translatorFor} from '../core/locales/index.js';
import {failureOf} from '../core/mail/sendFailure.js';
import {notify} from '../notifications/writes.js';
import {SEND_BY_CHANNEL} from './channels.js';
import {channelsFor} from './deliveries.js';

function testMessage({member, workspace}) {
  const t = translatorFor(member.language);
  const values = {workspace: workspace.name};
  const heading = t('reminders.test.heading');
  return {
    count: 1,
    mostUrgent: heading,
    letter: {
      language: member.language,
      subject: heading,
      heading,
      intro: t('reminders.test.intro', values),
      footer: t('reminders.footer', values),
    },
  };
}

async function tryChannel(context, channel) {
  const {member} = context;
  if (!channelsFor(context, member).includes(channel)) {
    return {channel, state: 'off', failureReason: null};
  }

  const sending =
    channel === 'inApp'
      ? notify(context, [{uid: member.uid, kind: 'test'}])
      : SEND_BY_CHANNEL[channel](context, testMessage(context));
  const failure = await failureOf(context, sending);
  return {
    channel,
    state: failure ? 'failed' : 'sent',
    failureReason: failure?.reason ?? null,
  };
}

/** Sends the caller a reminder about nothing, and says how each channel did. */
export async function sendTestReminder(context) {
  await countAgainstLimit(context, 'testRemindersForPerson', context.uid);
  const outcomes = CHANNELS.map(channel => tryChannel(context, channel));
  return {items: await Promise.all(outcomes), nextCursor: null};
}
