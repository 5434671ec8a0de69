// The days on which a person will be reminded, for the phone's own alerts.
import {canAct, isLead} from '@foredue/domain/permissions';
import {MAX_ALERTS} from '@foredue/domain/reminders';
import {and, eq, inArray, isNull, not, or, sql} from 'drizzle-orm';
import {groupBy, pick} from 'es-toolkit';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {translatorFor} from '../core/locales/index.js';
import {documents} from '../documents/tables.js';
import {teamOf} from '../members/members.js';
import {channelsFor} from './deliveries.js';
import {isScheduled, reminderSteps} from './tables.js';
import {headlineOf, onePerDocument} from './wording.js';

const MAX_STEPS_READ = 2000;

/** The domain's recipientsOf, as a condition on steps and their documents. */
function reaches(member, team) {
  const isAttendedBy = people =>
    sql`coalesce(${isAnyOf(
      documents.responsibleUid,
      people.filter(canAct).map(({uid}) => uid),
    )}, false)`;
  const isOfKind = (...kinds) => inArray(reminderSteps.kind, kinds);
  const reachesLeads = or(
    and(isOfKind('reminder'), not(isAttendedBy(team))),
    and(
      isOfKind('notStarted'),
      isAttendedBy(team),
      isNull(documents.renewalStartedAt),
    ),
    isOfKind('lastDay', 'expired'),
  );
  return or(
    and(isOfKind('reminder'), isAttendedBy([member])),
    isLead(member) ? reachesLeads : undefined,
  );
}

export async function listComingDays(context) {
  if (!channelsFor(context, context.member).includes('inApp')) {
    return {items: [], nextCursor: null};
  }
  const isForThem = ofWorkspace(
    context,
    reminderSteps,
    isScheduled(reminderSteps),
    visible(context, documents),
    reaches(context.member, await teamOf(context)),
  );
  const rows = await context.db
    .select({
      step: pick(reminderSteps, ['kind', 'fireDate']),
      document: pick(documents, ['id', 'title', 'expiryDate']),
    })
    .from(reminderSteps)
    .innerJoin(documents, eq(documents.id, reminderSteps.documentId))
    .where(isForThem)
    .orderBy(reminderSteps.fireDate)
    .limit(MAX_STEPS_READ);
  const days = Object.values(groupBy(rows, ({step}) => step.fireDate));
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
