import {addDays} from '@foredue/domain/dates';
import {channelsOf} from '@foredue/domain/reminders';
import {and, eq, gt, inArray, notExists, or} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {ofWorkspace} from '../core/access/membership.js';
import {insertionOf, isAnyOf} from '../core/database/queries.js';
import {ITEM_FIELDS, joinItems, withItems} from './items.js';
import {deliveries, reminderSteps} from './tables.js';

// A week on, the Monday summary says the same thing.
const DAYS_USEFUL = 6;

export const serverChannels = ({whatsApp}) => ({
  hasWhatsApp: Boolean(whatsApp),
});

export const channelsFor = (context, member) =>
  channelsOf(member, serverChannels(context));

/** The inbox needs no sending, so its delivery is done as it is made. */
export function newDelivery(context, {member, channel, step}) {
  const {workspace, now, today} = context;
  const lastDay = step?.expiryDate > today ? step.expiryDate : today;
  return {
    workspaceId: workspace.id,
    stepId: step?.id,
    recipientUid: member.uid,
    channel,
    usefulUntil: addDays(lastDay, DAYS_USEFUL),
    ...(channel === 'inApp'
      ? {state: 'sent', sentAt: now}
      : {state: 'scheduled', nextAttemptAt: now}),
  };
}

const DELIVERY_FIELDS = [
  'workspaceId',
  'stepId',
  'recipientUid',
  'channel',
  'usefulUntil',
  'state',
  'sentAt',
  'nextAttemptAt',
];

export const insertDeliveries = ({db}, rows) =>
  db.execute(insertionOf(deliveries, DELIVERY_FIELDS, rows));

/** Rows of {delivery, step, item}. A summary has only the first. */
export const selectReminders = (context, ...conditions) =>
  joinItems(
    context.db
      .select({delivery: deliveries, step: reminderSteps, ...ITEM_FIELDS})
      .from(deliveries)
      .leftJoin(reminderSteps, eq(reminderSteps.id, deliveries.stepId)),
  )
    .where(ofWorkspace(context, deliveries, ...conditions))
    .then(withItems);

export const isDeliveryOf = reminders =>
  isAnyOf(
    deliveries.id,
    reminders.map(({delivery}) => delivery.id),
  );

export async function updateDeliveries({db}, reminders, values) {
  await db.update(deliveries).set(values).where(isDeliveryOf(reminders));
}

/** No reminder of the step's item has gone out since it. */
export function isLastReminder({db}) {
  const later = alias(reminderSteps, 'later_step');
  return notExists(
    db
      .select({id: later.id})
      .from(later)
      .where(
        and(
          or(
            eq(later.documentId, reminderSteps.documentId),
            eq(later.expenseId, reminderSteps.expenseId),
          ),
          inArray(later.kind, ['reminder', 'payment']),
          eq(later.state, 'done'),
          gt(later.fireDate, reminderSteps.fireDate),
        ),
      ),
  );
}
