import {monthOf} from '@foredue/domain/dates';
import {canSee} from '@foredue/domain/permissions';
import {
  SCHEDULE_FIELDS,
  dropsLastInstance,
  dueDateAt,
} from '@foredue/domain/recurrence';
import {lt} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {Refusal, invalid} from '../core/http/refusals.js';
import {requireWritablePlace} from '../filing/checks.js';
import {instancesOf, paidAfter, unpaidAfter} from './instances.js';
import {seriesOf} from './series.js';
import {expenses} from './tables.js';

/** Moving the due day must neither lose a payment nor put two in one month. */
async function requireSoundMove(context, series, expense, changes) {
  const anchor = {
    anchorDate: changes.dueDate,
    anchorIndex: expense.seriesIndex,
  };
  if (!('recurrenceEnd' in changes) && dropsLastInstance(series, anchor)) {
    throw invalid({recurrenceEnd: 'endDropsLast'});
  }
  const changesMonth =
    monthOf(changes.dueDate) !==
    monthOf(dueDateAt(series, expense.seriesIndex));
  const earlier = await instancesOf(
    context,
    series.id,
    lt(expenses.seriesIndex, expense.seriesIndex),
  );
  if (
    changesMonth &&
    earlier.some(({dueDate}) => monthOf(dueDate) >= monthOf(changes.dueDate))
  ) {
    throw invalid({dueDate: 'monthTaken'});
  }
  if (changesMonth && expense.status === 'paid') {
    throw invalid({dueDate: 'thisOnePaid'});
  }
  if (changesMonth && (await paidAfter(context, expense)).length > 0) {
    throw invalid({dueDate: 'laterOnePaid'});
  }
}

/** The edit can be made to this instance, or to all that it would reach. */
export async function requireSoundScope(context, expense, changes, scope) {
  if (scope === 'one') {
    const field = SCHEDULE_FIELDS.find(each => each in changes);
    if (field) {
      throw invalid({[field]: 'seriesOnly'});
    }
    return;
  }
  const series = await seriesOf(context, expense);
  const reached = [series, ...(await unpaidAfter(context, expense))];
  if (!reached.every(each => canSee(context.member, each))) {
    throw new Refusal(403, 'forbidden', {values: {context: 'series'}});
  }
  for (const [place] of Object.values(
    groupBy(reached, each => each.branchId ?? each.companyId),
  )) {
    await requireWritablePlace(context, place);
  }
  if (changes.dueDate) {
    await requireSoundMove(context, series, expense, changes);
  }
}
