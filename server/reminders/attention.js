// The documents whose reminders may not be reaching anyone.
import {canAct, isLead} from '@foredue/domain/permissions';
import {outsideChannelsOf} from '@foredue/domain/reminders';
import {eq, isNotNull, isNull, ne, or} from 'drizzle-orm';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {pageByDay} from '../core/database/paging.js';
import {isAnyOf} from '../core/database/queries.js';
import {presentDocument} from '../documents/rows.js';
import {documents, isCurrent} from '../documents/tables.js';
import {teamOf} from '../members/members.js';
import {isLastReminder, selectReminders, serverChannels} from './deliveries.js';
import {isStillTheirs} from './readdressing.js';
import {deliveries, reminderSteps} from './tables.js';

/** A failure counts while its date stands and its person is the one to tell. */
async function withLastReminderFailed(context, team) {
  const failed = await selectReminders(
    context,
    isNotNull(deliveries.failureReason),
    ne(deliveries.state, 'cancelled'),
    eq(reminderSteps.expiryDate, documents.expiryDate),
    isCurrent,
    isLastReminder(context),
  );
  return failed
    .filter(reminder => isStillTheirs(context, team, reminder))
    .map(({item}) => item.id);
}

const isReachable = (context, member) =>
  outsideChannelsOf(member, serverChannels(context)).length > 0;

function troubleWith(context, member) {
  if (member.status === 'invited') {
    return 'not_joined';
  }
  if (!canAct(member)) {
    return 'cannot_act';
  }
  return isReachable(context, member) ? null : 'unreachable';
}

export async function listNeedingAttention(context, query) {
  requirePermission(context, 'seeTeam');
  const team = await teamOf(context);
  const failedIds = await withLastReminderFailed(context, team);
  const troubles = new Map(
    team
      .map(member => [member.uid, troubleWith(context, member)])
      .filter(([, trouble]) => trouble),
  );
  const reachesLeads = team.some(
    member => isLead(member) && isReachable(context, member),
  );
  const where = ofWorkspace(
    context,
    documents,
    isCurrent,
    isNotNull(documents.expiryDate),
    or(
      isAnyOf(documents.id, failedIds),
      isAnyOf(documents.responsibleUid, [...troubles.keys()]),
      reachesLeads ? undefined : isNull(documents.responsibleUid),
    ),
  );
  const present = row => ({
    ...presentDocument(context, row),
    reason: failedIds.includes(row.id)
      ? 'reminder_failed'
      : (troubles.get(row.responsibleUid) ?? 'leads_unreachable'),
  });

  const list = {table: documents, where, present};
  return {
    ...(await pageByDay(context.db, 'sortDate', list, query)),
    total: await context.db.$count(documents, where),
  };
}
