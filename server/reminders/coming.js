// The days on which a person will be reminded, for the phone's own alerts.
import {pick} from '@foredue/domain/changes';
import {MAX_ALERTS, STEP_KINDS, recipientsOf} from '@foredue/domain/reminders';
import {and, eq, isNotNull, isNull, or, sql} from 'drizzle-orm';
import {groupsOf} from '../collections.js';
import {ofWorkspace, visible} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {translatorFor} from '../core/locales/index.js';
import {documents} from '../documents/tables.js';
import {teamOf} from '../members/members.js';
import {channelsFor} from './deliveries.js';
import {isScheduled, reminderSteps} from './tables.js';
import {headlineOf, onePerDocument} from './wording.js';

const MAX_STEPS_READ = 2000;

/** Asks the domain's rule about each case, so the rule is not written twice. */
function reaches(uid, team) {
  const responsibles = [null, ...team.map(member => member.uid)];
  const cases = STEP_KINDS.flatMap(kind =>
    [true, false].map(started => {
      const uids = responsibles.filter(responsibleUid =>
        recipientsOf(
          kind,
          {responsibleUid, renewalStartedAt: started},
          team,
        ).some(member => member.uid === uid),
      );
      return {kind, started, uids};
    }),
  );
  const conditions = cases
    .filter(({uids}) => uids.length > 0)
    .map(({kind, started, uids}) =>
      and(
        eq(reminderSteps.kind, kind),
        (started ? isNotNull : isNull)(documents.renewalStartedAt),
        or(
          isAnyOf(documents.responsibleUid, uids),
          uids.includes(null) ? isNull(documents.responsibleUid) : undefined,
        ),
      ),
    );
  return or(...conditions) ?? sql`false`;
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
    reaches(context.uid, await teamOf(context)),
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
  const days = groupsOf(rows, ({step}) => step.fireDate);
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
