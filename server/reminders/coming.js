import {MAX_ALERTS} from '@foredue/domain/alerts';
import {headlineOf} from '@foredue/domain/headlines';
import {recipientsOf} from '@foredue/domain/reminders';
import {or} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {visible} from '../core/access/membership.js';
import {translatorFor} from '../core/locales/index.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {withNamedItems} from '../filing/names.js';
import {teamOf} from '../members/members.js';
import {channelsFor} from './deliveries.js';
import {stepsWhere} from './dispatch.js';
import {withItems} from './items.js';
import {isScheduled, reminderSteps} from './tables.js';
import {onePerItem} from './wording.js';

const MAX_STEPS_READ = 2000;

/** The days on which the caller will be reminded. */
export async function listComingDays(context) {
  if (!channelsFor(context, context.member).includes('inApp')) {
    return {items: [], nextCursor: null};
  }
  const isSeen = or(visible(context, documents), visible(context, expenses));
  const rows = withItems(
    await stepsWhere(context, isScheduled(reminderSteps), isSeen)
      .orderBy(reminderSteps.fireDate)
      .limit(MAX_STEPS_READ),
  );
  const team = await teamOf(context);
  const reachesThem = ({step, item}) =>
    recipientsOf(step.kind, item, team).some(({uid}) => uid === context.uid);
  const days = Object.values(
    groupBy(rows.filter(reachesThem), ({step}) => step.fireDate),
  );
  if (rows.length === MAX_STEPS_READ && days.length > 1) {
    // The last day was cut short, and its count would be wrong.
    days.pop();
  }

  const firsts = days
    .slice(0, MAX_ALERTS)
    .map(onePerItem)
    .map(due => ({...due[0], count: due.length}));
  const items = (await withNamedItems(context, firsts)).map(
    ({step, item, count}) => ({
      date: step.fireDate,
      count,
      documentId: step.documentId,
      expenseId: step.expenseId ?? undefined,
      headline: headlineOf(
        translatorFor(context.language),
        step.fireDate,
        item,
      ),
    }),
  );
  return {items, nextCursor: null};
}
