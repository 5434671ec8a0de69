import {and, eq} from 'drizzle-orm';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forEachWorkspace, workspacesWith} from '../core/jobs/eachWorkspace.js';
import {SendFailure} from '../core/mail/sendFailure.js';
import {teamOf} from '../members/members.js';
import {selectReminders} from './deliveries.js';
import {recordFailure} from './failures.js';
import {recipientIn} from './readdressing.js';
import {deliveries} from './tables.js';

/** Whether a mail is another server's word that it has given up on one (RFC 3464). A delay is not. */
export const isBounce = ({attachments}) =>
  attachments.some(
    ({contentType, content}) =>
      /^message\/(global-)?delivery-status$/.test(contentType) &&
      /^Action:\s*failed/im.test(content),
  );

/** The bounce quotes the Message-ID, which is the bundle's id and known only to its recipient. */
export async function recordBounce(context, source) {
  const [, bundleId = ''] =
    /^Message-ID:\s*<([0-9a-f]{64})@/im.exec(source) ?? [];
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
