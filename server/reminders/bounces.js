import {and, eq} from 'drizzle-orm';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forEachWorkspace, workspacesWith} from '../core/jobs/eachWorkspace.js';
import {SendFailure} from '../core/mail/sendFailure.js';
import {teamOf} from '../members/members.js';
import {selectReminders} from './deliveries.js';
import {recordFailure} from './failures.js';
import {recipientIn} from './readdressing.js';
import {deliveries} from './tables.js';

const SAYS_DELAYED =
  /delay|warning|will (be retried|retry|keep trying)|still (trying|being retried)/i;

/** Whether a mail is another server's word that it has given up on one. Many write no report as RFC 3464 has it. */
export function isBounce({attachments, headers, from, subject, text = ''}) {
  const report = attachments.find(({contentType}) =>
    /^message\/(global-)?delivery-status$/.test(contentType),
  );
  if (report) {
    return /^Action:\s*failed/im.test(report.content);
  }
  const isFromServer = /^(mailer-daemon|postmaster)\b/i.test(
    from?.value[0]?.address || from?.value[0]?.name,
  );
  return (
    headers.has('x-failed-recipients') ||
    (isFromServer && !SAYS_DELAYED.test(`${subject} ${text.slice(0, 600)}`))
  );
}

/** The bounce quotes the Message-ID, which is the bundle's id and known only to its recipient. */
export async function recordBounce(context, source, {text, attachments}) {
  const parts = [source, text, ...attachments.map(({content}) => content)];
  const [, bundleId = ''] = /<([0-9a-f]{64})@/.exec(parts.join('\n')) ?? [];
  const wasInIt = and(
    eq(deliveries.bundleId, bundleId),
    eq(deliveries.state, 'sent'),
  );
  await forEachWorkspace(
    context,
    await workspacesWith(context, deliveries, wasInIt),
    each =>
      withWorkspaceLock(each, async locked => {
        const reminders = await selectReminders(locked, wasInIt);
        await recordFailure(
          locked,
          recipientIn(await teamOf(locked), reminders[0]),
          reminders,
          new SendFailure('bounced', {permanent: true}),
        );
      }),
  );
}
