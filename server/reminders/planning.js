import {FIRST_DAY} from '@foredue/domain/dates';
import {plannedSteps} from '@foredue/domain/reminders';
import {and, eq, inArray} from 'drizzle-orm';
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

async function cancel({db}, ids) {
  const cancelIn = (table, stepId) =>
    db
      .update(table)
      .set({state: 'cancelled'})
      .where(and(isAnyOf(stepId, ids), isScheduled(table)));
  await cancelIn(reminderSteps, reminderSteps.id);
  await cancelIn(deliveries, deliveries.stepId);
}

/** Today's message, if it was cancelled while it waited, is owed again. */
async function reopen({db, today}, ids) {
  const cutShort = db
    .select({id: deliveries.stepId})
    .from(deliveries)
    .where(
      and(isAnyOf(deliveries.stepId, ids), eq(deliveries.state, 'cancelled')),
    );
  await db
    .update(reminderSteps)
    .set({state: 'scheduled'})
    .where(
      and(
        inArray(reminderSteps.id, cutShort),
        eq(reminderSteps.fireDate, today),
      ),
    );
}

/** A step that was missed and is in both plans stays, to go out late. */
async function changePlan(context, document, {from, to}) {
  const steps = await context.db
    .select()
    .from(reminderSteps)
    .where(eq(reminderSteps.documentId, document.id));
  const idsOnlyIn = (plan, other) =>
    steps
      .filter(
        step => plan.includes(nameOf(step)) && !other.includes(nameOf(step)),
      )
      .map(({id}) => id);
  await cancel(context, idsOnlyIn(from, to));
  await reopen(context, idsOnlyIn(to, from));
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
    const [from, to] = [before, document].map(wholePlanOf);
    if (from.join() === to.join()) {
      return;
    }
    await changePlan(context, document, {from, to});
  }
  await schedule(context, stepsFrom(context.today, document));
}
