// The documents whose reminders may not be reaching anyone.
import {canAct} from '@foredue/domain/permissions';
import {outsideChannelsOf} from '@foredue/domain/reminders';
import {and, eq, gt, isNotNull, ne, notExists, or} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {pageByDay} from '../database/paging.js';
import {isAnyOf} from '../database/queries.js';
import {presentDocument} from '../documents/rows.js';
import {documents, isCurrent} from '../documents/tables.js';
import {allow, ours} from '../members/access.js';
import {teamOf} from '../members/members.js';
import {serverChannels} from './deliveries.js';
import {deliveries, reminderSteps} from './tables.js';

async function withLastReminderFailed(context) {
  const {db} = context;
  const laterStep = alias(reminderSteps, 'later_step');
  const laterDelivery = alias(deliveries, 'later_delivery');
  const laterOnes = db
    .select({id: laterStep.id})
    .from(laterStep)
    .innerJoin(laterDelivery, eq(laterDelivery.stepId, laterStep.id))
    .where(
      and(
        eq(laterStep.documentId, reminderSteps.documentId),
        eq(laterStep.kind, 'reminder'),
        gt(laterStep.fireDate, reminderSteps.fireDate),
      ),
    );
  const rows = await db
    .selectDistinct({id: reminderSteps.documentId})
    .from(deliveries)
    .innerJoin(reminderSteps, eq(reminderSteps.id, deliveries.stepId))
    .where(
      ours(
        context,
        deliveries,
        isNotNull(deliveries.failureReason),
        ne(deliveries.state, 'cancelled'),
        notExists(laterOnes),
      ),
    );
  return rows.map(row => row.id);
}

function troubleWith(context, member) {
  if (member.status === 'invited') {
    return 'not_joined';
  }
  if (!canAct(member)) {
    return 'cannot_act';
  }
  const outside = outsideChannelsOf(member, serverChannels(context));
  return outside.length === 0 ? 'unreachable' : null;
}

export async function listNeedingAttention(context, query) {
  allow(context, 'seeTeam');
  const failedIds = await withLastReminderFailed(context);
  const troubles = new Map(
    (await teamOf(context))
      .map(member => [member.uid, troubleWith(context, member)])
      .filter(([, trouble]) => trouble),
  );
  const where = ours(
    context,
    documents,
    isCurrent,
    isNotNull(documents.expiryDate),
    or(
      isAnyOf(documents.id, failedIds),
      isAnyOf(documents.responsibleUid, [...troubles.keys()]),
    ),
  );
  const present = row => ({
    ...presentDocument(context, row),
    reason: failedIds.includes(row.id)
      ? 'reminder_failed'
      : troubles.get(row.responsibleUid),
  });

  const list = {table: documents, where, present};
  return {
    ...(await pageByDay(context.db, 'sortDate', list, query)),
    total: await context.db.$count(documents, where),
  };
}
