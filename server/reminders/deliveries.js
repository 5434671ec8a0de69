import {addDays} from '@foredue/domain/dates';
import {channelsOf} from '@foredue/domain/reminders';
import {and, eq, gt, notExists, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {documents} from '../documents/tables.js';
import {deliveries, reminderSteps} from './tables.js';

// A week on, the Monday summary says the same thing.
const DAYS_USEFUL = 6;

export const serverChannels = ({whatsApp}) => ({
  hasWhatsApp: Boolean(whatsApp),
});

export const channelsFor = (context, member) =>
  channelsOf(member, serverChannels(context));

/** What a reminder needs to know of its document. */
export const remindedFields = {
  id: documents.id,
  lastingId: documents.lastingId,
  title: documents.title,
  status: documents.status,
  number: documents.number,
  issuer: documents.issuer,
  expiryDate: documents.expiryDate,
  renewalCost: documents.renewalCost,
  currency: documents.currency,
  responsibleUid: documents.responsibleUid,
  renewalStartedAt: documents.renewalStartedAt,
};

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

/** The rows go as one parameter: Drizzle's value-by-value insert slows a busy morning. */
export const insertDeliveries = ({db}, rows) =>
  db.execute(sql`
    insert into ${deliveries} (
      workspace_id, step_id, recipient_uid, channel,
      useful_until, state, sent_at, next_attempt_at)
    select * from json_to_recordset(${JSON.stringify(rows)}) as given (
      "workspaceId" uuid, "stepId" uuid, "recipientUid" uuid, channel text,
      "usefulUntil" date, state text, "sentAt" timestamptz, "nextAttemptAt" timestamptz)`);

/** Rows of {delivery, step, document, place}. A summary has only the first. */
export const selectReminders = (context, ...conditions) =>
  context.db
    .select({
      delivery: deliveries,
      step: reminderSteps,
      document: remindedFields,
      place: {company: companies.name, branch: branches.name},
    })
    .from(deliveries)
    .leftJoin(reminderSteps, eq(reminderSteps.id, deliveries.stepId))
    .leftJoin(documents, eq(documents.id, reminderSteps.documentId))
    .leftJoin(companies, eq(companies.id, documents.companyId))
    .leftJoin(branches, eq(branches.id, documents.branchId))
    .where(ofWorkspace(context, deliveries, ...conditions));

export const isDeliveryOf = reminders =>
  isAnyOf(
    deliveries.id,
    reminders.map(({delivery}) => delivery.id),
  );

export async function updateDeliveries({db}, reminders, values) {
  await db.update(deliveries).set(values).where(isDeliveryOf(reminders));
}

/** No reminder of the step's document has gone out since it. */
export function isLastReminder({db}) {
  const later = alias(reminderSteps, 'later_step');
  return notExists(
    db
      .select({id: later.id})
      .from(later)
      .where(
        and(
          eq(later.documentId, reminderSteps.documentId),
          eq(later.kind, 'reminder'),
          eq(later.state, 'done'),
          gt(later.fireDate, reminderSteps.fireDate),
        ),
      ),
  );
}
