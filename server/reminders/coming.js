// The days on which a person will be reminded.
import {MAX_ALERTS} from '@foredue/domain/alerts';
import {headlineOf} from '@foredue/domain/headlines';
import {recipientsOf} from '@foredue/domain/reminders';
import {eq} from 'drizzle-orm';
import {groupBy, pick} from 'es-toolkit';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {translatorFor} from '../core/locales/index.js';
import {documents} from '../documents/tables.js';
import {teamOf} from '../members/members.js';
import {channelsFor, remindedFields} from './deliveries.js';
import {isScheduled, reminderSteps} from './tables.js';
import {onePerDocument} from './wording.js';

const MAX_STEPS_READ = 2000;

export async function listComingDays(context) {
  if (!channelsFor(context, context.member).includes('inApp')) {
    return {items: [], nextCursor: null};
  }
  const isForThem = ofWorkspace(
    context,
    reminderSteps,
    isScheduled(reminderSteps),
    visible(context, documents),
  );
  const rows = await context.db
    .select({
      step: pick(reminderSteps, ['kind', 'fireDate']),
      document: remindedFields,
    })
    .from(reminderSteps)
    .innerJoin(documents, eq(documents.id, reminderSteps.documentId))
    .where(isForThem)
    .orderBy(reminderSteps.fireDate)
    .limit(MAX_STEPS_READ);
  const team = await teamOf(context);
  const reachesThem = ({step, document}) =>
    recipientsOf(step.kind, document, team).some(
      ({uid}) => uid === context.uid,
    );
  const days = Object.values(
    groupBy(rows.filter(reachesThem), ({step}) => step.fireDate),
  );
  if (rows.length === MAX_STEPS_READ && days.length > 1) {
    // The last day was cut short, and its count would be wrong.
    days.pop();
  }

  const items = days.slice(0, MAX_ALERTS).map(steps => {
    const due = onePerDocument(steps);
    const [{step, document}] = due;
    return {
      date: step.fireDate,
      count: due.length,
      documentId: document.id,
      headline: headlineOf(
        translatorFor(context.language),
        step.fireDate,
        document,
      ),
    };
  });
  return {items, nextCursor: null};
}
