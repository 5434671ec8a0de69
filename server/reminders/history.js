import {CHANNELS, isEscalation} from '@foredue/domain/reminders';
import {eq, ne} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {findDocumentOrThrow} from '../documents/reads.js';
import {members} from '../members/tables.js';
import {selectReminders} from './deliveries.js';
import {addressed, stepsWhere} from './dispatch.js';
import {withItems} from './items.js';
import {reminderSteps} from './tables.js';

const reminderOf = (step, recipient, delivery) => ({
  id: delivery.id ?? `${step.id}-${recipient.uid}-${delivery.channel}`,
  documentId: step.documentId,
  kind: step.kind,
  fireDate: step.fireDate,
  channel: delivery.channel,
  recipientUid: recipient.uid,
  recipientName: recipient.displayName,
  state: delivery.state,
  sentAt: delivery.sentAt ?? null,
  failureReason: delivery.failureReason ?? null,
});

/**
 * What went to whom, and what would go if the team stayed as it is. The
 * reminders for the Owner and Managers are listed apart from the reminders.
 */
export async function listReminders(context, documentId) {
  await findDocumentOrThrow(context, documentId);
  const isItsStep = eq(reminderSteps.documentId, documentId);
  const [everyone, delivered, notDone] = await Promise.all([
    context.db.select().from(members).where(ofWorkspace(context, members)),
    selectReminders(context, isItsStep),
    stepsWhere(context, isItsStep, ne(reminderSteps.state, 'done')).then(
      withItems,
    ),
  ]);

  const past = delivered.map(({step, delivery}) => {
    const recipient = everyone.find(({uid}) => uid === delivery.recipientUid);
    return reminderOf(step, recipient, delivery);
  });
  const planned = notDone
    .filter(
      ({step}) =>
        !delivered.some(
          each => each.step.id === step.id && step.state === 'cancelled',
        ),
    )
    .flatMap(row => addressed(context, everyone, row))
    .map(({step, member, channel}) =>
      reminderOf(step, member, {channel, state: step.state}),
    );
  const all = [...past, ...planned].sort(
    (one, other) =>
      one.fireDate.localeCompare(other.fireDate) ||
      one.recipientName.localeCompare(other.recipientName) ||
      CHANNELS.indexOf(one.channel) - CHANNELS.indexOf(other.channel),
  );
  return {
    items: all.filter(each => !isEscalation(each)),
    escalations: all.filter(isEscalation),
    nextCursor: null,
  };
}
