import {FIRST_DAY} from '@foredue/domain/dates';
import {plannedSteps} from '@foredue/domain/reminders';
import {and, eq} from 'drizzle-orm';
import {isEqual} from 'es-toolkit';
import {isAnyOf} from '../core/database/queries.js';
import {deliveries, isScheduled, reminderSteps} from './tables.js';

const stepsFrom = (day, document) =>
  plannedSteps(document, day).map(step => ({
    ...step,
    workspaceId: document.workspaceId,
    documentId: document.id,
    expiryDate: document.expiryDate,
  }));

const wholePlanOf = document => stepsFrom(FIRST_DAY, document);

const isSameStep = (one, other) =>
  ['expiryDate', 'kind', 'fireDate'].every(
    field => one[field] === other[field],
  );

const idsOf = steps => steps.map(({id}) => id);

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
    .where(isAnyOf(reminderSteps.id, idsOf(cutShort)));
}

/** A step that is already done for this expiry date is left done. */
export async function scheduleReminders({db, today}, document) {
  const steps = stepsFrom(today, document);
  const {documentId, expiryDate, kind, fireDate, state} = reminderSteps;
  if (steps.length > 0) {
    await db
      .insert(reminderSteps)
      .values(steps)
      .onConflictDoUpdate({
        target: [documentId, expiryDate, kind, fireDate],
        set: {state: 'scheduled'},
        setWhere: eq(state, 'cancelled'),
      });
  }
}

export const hasSamePlan = (one, other) =>
  isEqual(wholePlanOf(one), wholePlanOf(other));

/** Brings the stored steps in line. One that was missed and still fits goes late. */
export async function planReminders(context, document) {
  const plan = wholePlanOf(document);
  const stored = await context.db
    .select()
    .from(reminderSteps)
    .where(eq(reminderSteps.documentId, document.id));
  await cancel(
    context,
    stored.filter(step => !plan.some(planned => isSameStep(planned, step))),
  );
  await scheduleReminders(context, document);
}
