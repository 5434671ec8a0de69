import {addTime} from '@foredue/domain/dates';
import {and, eq, lt} from 'drizzle-orm';
import {inWorkspace} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {teamOf} from '../members/members.js';
import {members} from '../members/tables.js';
import {selectReminders} from '../reminders/deliveries.js';
import {recordFailure} from '../reminders/failures.js';
import {deliveries} from '../reminders/tables.js';
import {workspaces} from '../workspaces/tables.js';
import {failureFor} from './client.js';
import {whatsAppFailures} from './tables.js';

const wasSentAs = messageId =>
  and(
    eq(deliveries.whatsAppMessageId, messageId),
    eq(deliveries.state, 'sent'),
  );

/** A failure that is reported twice finds nothing sent the second time. */
async function applyFailure(context, {messageId, code, uid}) {
  const reminders = await selectReminders(context, wasSentAs(messageId));
  const [member] = await teamOf(context, eq(members.uid, uid));
  await recordFailure(context, member, reminders, failureFor(code));
}

export async function applyWhatsAppFailures(context) {
  const {db, now} = context;
  const {messageId, code, reportedAt} = whatsAppFailures;
  const failures = await db
    .selectDistinct({
      messageId,
      code,
      uid: deliveries.recipientUid,
      workspace: workspaces,
    })
    .from(whatsAppFailures)
    .innerJoin(deliveries, wasSentAs(messageId))
    .innerJoin(workspaces, eq(workspaces.id, deliveries.workspaceId));
  for (const failure of failures) {
    await withWorkspaceLock(inWorkspace(context, failure.workspace), locked =>
      applyFailure(locked, failure),
    );
  }
  await db
    .delete(whatsAppFailures)
    .where(lt(reportedAt, addTime(now, -1, 'day')));
}

export async function reportStatuses(context, statuses) {
  const failures = statuses
    .filter(({status}) => status === 'failed')
    .map(({id, errors}) => ({
      messageId: id,
      code: errors[0]?.code,
      reportedAt: context.now,
    }));
  if (failures.length > 0) {
    await context.db
      .insert(whatsAppFailures)
      .values(failures)
      .onConflictDoNothing();
    await applyWhatsAppFailures(context);
  }
}
