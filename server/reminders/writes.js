// An item is a document or an expense.
import {FIRST_DAY} from '@foredue/domain/dates';
import {plannedSteps} from '@foredue/domain/reminders';
import {isArchived} from '@foredue/domain/status';
import {and, inArray, sql} from 'drizzle-orm';
import {isEqual} from 'es-toolkit';
import {copyToBin} from '../core/database/bin.js';
import {insertionOf, isAnyOf, isOneOf} from '../core/database/queries.js';
import {notifications} from '../notifications/tables.js';
import {isAbout, removeReminderEntries} from '../notifications/writes.js';
import {deliveries, isScheduled, reminderSteps} from './tables.js';

const STEP_FIELDS = [
  'workspaceId',
  'documentId',
  'expenseId',
  'expiryDate',
  'kind',
  'fireDate',
];

const stepOf = (item, step) => ({
  ...step,
  workspaceId: item.workspaceId,
  [item.dueDate ? 'expenseId' : 'documentId']: item.id,
  expiryDate: item.dueDate ?? item.expiryDate,
});

const stepsFrom = (day, items) =>
  items.flatMap(item =>
    plannedSteps(item, day).map(step => stepOf(item, step)),
  );

const keyOf = step =>
  [
    step.documentId ?? step.expenseId,
    step.expiryDate,
    step.kind,
    step.fireDate,
  ].join();

const idsOf = rows => rows.map(({id}) => id);

const isStepOf = items =>
  isAnyOf(
    items[0].dueDate ? reminderSteps.expenseId : reminderSteps.documentId,
    idsOf(items),
  );

async function cancel({db}, steps) {
  const cancelIn = (table, stepId) =>
    db
      .update(table)
      .set({state: 'cancelled'})
      .where(and(isAnyOf(stepId, idsOf(steps)), isScheduled(table)));
  await cancelIn(reminderSteps, reminderSteps.id);
  // A step whose message never went is owed again if it returns to the plan.
  const cutShort = await cancelIn(deliveries, deliveries.stepId).returning({
    id: deliveries.stepId,
  });
  await db
    .update(reminderSteps)
    .set({state: 'cancelled'})
    .where(isOneOf(reminderSteps, cutShort));
}

/** For items of one kind. A step that is already done for its date is left done. */
export async function scheduleReminders({db, today}, items) {
  const steps = stepsFrom(today, items);
  if (steps.length > 0) {
    const sameStep = items[0].dueDate
      ? sql`(expense_id, expiry_date, fire_date) where expense_id is not null`
      : sql`(document_id, expiry_date, kind, fire_date)`;
    await db.execute(sql`
      ${insertionOf(reminderSteps, STEP_FIELDS, steps)} on conflict ${sameStep}
      do update set state = 'scheduled' where reminder_steps.state = 'cancelled'`);
  }
}

/** Brings the stored steps in line. One that was missed and still fits goes late. */
export async function planReminders(context, items) {
  if (items.length === 0) {
    return;
  }
  const planned = new Set(stepsFrom(FIRST_DAY, items).map(keyOf));
  const expiries = new Map(
    items.map(item => [item.id, !isArchived(item) && item.expiryDate]),
  );
  const isStale = step =>
    step.kind === 'renewed'
      ? expiries.get(step.documentId) !== step.expiryDate
      : !planned.has(keyOf(step));
  const stored = await context.db
    .select()
    .from(reminderSteps)
    .where(isStepOf(items));
  await cancel(context, stored.filter(isStale));
  await scheduleReminders(context, items);
}

/** Plans again for each {before, after} that needs it, and withdraws the inbox entries that are no longer true. */
export async function followPlans(context, pairs) {
  const wholePlanOf = item => stepsFrom(FIRST_DAY, [item]);
  const replanned = pairs
    .filter(
      ({before, after}) =>
        !isEqual(wholePlanOf(before), wholePlanOf(after)) ||
        isArchived(before) !== isArchived(after),
    )
    .map(({after}) => after);
  if (replanned.length > 0) {
    await planReminders(context, replanned);
    const isCalm = item =>
      item.status === 'active' ||
      wholePlanOf(item).every(({fireDate}) => fireDate > context.today);
    await removeReminderEntries(context, isAbout(replanned.filter(isCalm)));
  }
}

/** Word of an automatic renewal goes as a reminder does, and with that day's others. */
export const tellOfRenewal = (context, version) =>
  context.db
    .insert(reminderSteps)
    .values(stepOf(version, {kind: 'renewed', fireDate: context.today}));

/** `field` is 'documentId' or 'expenseId', and `ids` selects its values. */
export async function copyRemindersToBin(context, binItem, field, ids) {
  const isTheirs = inArray(reminderSteps[field], ids);
  const stepIds = context.db
    .select({id: reminderSteps.id})
    .from(reminderSteps)
    .where(isTheirs);
  await copyToBin(context, binItem, reminderSteps, isTheirs);
  await copyToBin(
    context,
    binItem,
    deliveries,
    inArray(deliveries.stepId, stepIds),
  );
  await copyToBin(
    context,
    binItem,
    notifications,
    inArray(notifications[field], ids),
  );
}
