import {FIRST_DAY} from '@foredue/domain/dates';
import {plannedSteps} from '@foredue/domain/reminders';
import {and, eq} from 'drizzle-orm';
import {isAnyOf} from '../database/queries.js';
import {deliveries, isScheduled, reminderSteps} from './tables.js';

const nameOf = ({expiryDate, kind, fireDate}) =>
  `${expiryDate} ${kind} ${fireDate}`;

const stepsFrom = (day, document) =>
  plannedSteps(document, day).map(step => ({
    ...step,
    workspaceId: document.workspaceId,
    documentId: document.id,
    expiryDate: document.expiryDate,
  }));

const wholePlanOf = document => stepsFrom(FIRST_DAY, document).map(nameOf);

/** A step that was missed and is still in the plan stays, to go out late. */
async function cancelAllBut({db}, document, plan) {
  const steps = await db
    .select()
    .from(reminderSteps)
    .where(eq(reminderSteps.documentId, document.id));
  const ids = steps
    .filter(step => !plan.includes(nameOf(step)))
    .map(({id}) => id);
  const cancel = (table, stepId) =>
    db
      .update(table)
      .set({state: 'cancelled'})
      .where(and(isAnyOf(stepId, ids), isScheduled(table)));
  await cancel(reminderSteps, reminderSteps.id);
  await cancel(deliveries, deliveries.stepId);
}

/** A step that is already done for this expiry date is left done. */
async function schedule({db}, steps) {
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

/** Brings the stored steps in line with a new or changed document. */
export async function planReminders(context, document, before) {
  if (before) {
    const plan = wholePlanOf(document);
    if (plan.join() === wholePlanOf(before).join()) {
      return;
    }
    await cancelAllBut(context, document, plan);
  }
  await schedule(context, stepsFrom(context.today, document));
}
