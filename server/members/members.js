import {can, canBeResponsible} from '@foredue/domain/permissions';
import {and, eq, gt, ne, or} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {inWorkspace, ofWorkspace} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {pageByPosition} from '../core/database/paging.js';
import {firstOrThrow, invalid} from '../core/http/refusals.js';
import {workspaces} from '../workspaces/tables.js';
import {members} from './tables.js';

const KNOWN_TO_ALL = ['uid', 'displayName'];
const KNOWN_TO_LEADS = [
  ...KNOWN_TO_ALL,
  'workspaceId',
  'email',
  'role',
  'status',
  'readOnly',
  'language',
  'channels',
  'whatsapp',
  'whatsappOptIn',
  'paymentReminders',
  'summaryEmails',
  'invitationExpiresAt',
];

/** Tells one calendar link from the next, and gives neither away. */
export const feedIdOf = ({feedTokenHash}) => feedTokenHash?.slice(0, 8) ?? null;

export function presentMember({member: viewer}, member) {
  const seesAll = member.uid === viewer.uid || can(viewer, 'seeTeam');
  return {
    id: member.uid,
    ...(member.uid === viewer.uid && {feedId: feedIdOf(member)}),
    ...pick(member, seesAll ? KNOWN_TO_LEADS : KNOWN_TO_ALL),
  };
}

export const newMemberRow = ({workspace, language}, account, displayName) => ({
  workspaceId: workspace.id,
  uid: account.uid,
  email: account.email,
  displayName: displayName ?? account.email.split('@')[0],
  language,
  channels: {inApp: true, email: true, whatsapp: false},
});

export const inTeam = (context, ...conditions) =>
  ofWorkspace(context, members, ne(members.status, 'removed'), ...conditions);

export const hasOpenInvitation = ({now}) =>
  and(eq(members.status, 'invited'), gt(members.invitationExpiresAt, now));

export const holdsSeat = context =>
  or(eq(members.status, 'active'), hasOpenInvitation(context));

/** Everyone who has joined or is invited. */
export const teamOf = (context, ...conditions) =>
  context.db
    .select()
    .from(members)
    .where(inTeam(context, ...conditions))
    .orderBy(members.position);

export const ownersOf = context =>
  teamOf(context, eq(members.role, 'owner'), eq(members.status, 'active'));

export const findMemberOrThrow = (context, uid) =>
  firstOrThrow(teamOf(context, eq(members.uid, uid)));

export const listMembers = (context, query) =>
  pageByPosition(
    context.db,
    {
      table: members,
      where: inTeam(context),
      present: member => presentMember(context, member),
    },
    query,
  );

/** The uid if that person can be made responsible, else null. */
export async function ifResponsible(context, uid) {
  const [member] = uid ? await teamOf(context, eq(members.uid, uid)) : [];
  return member && canBeResponsible(member) ? uid : null;
}

export async function requireResponsible(context, uid, field) {
  if (!(await ifResponsible(context, uid))) {
    throw invalid({[field]: 'cannotBeResponsible'});
  }
}

/** The language saved in their other workspaces, or for a newcomer their phone's. */
export async function languageOfCaller({db, uid, language}) {
  const [elsewhere] = await db
    .select()
    .from(members)
    .where(and(eq(members.uid, uid), eq(members.status, 'active')));
  return elsewhere?.language ?? language;
}

/** Does the work in each workspace that the caller has been in, with their row there. */
export async function forEachMembership(context, condition, work) {
  const rows = await context.db
    .select({member: members, workspace: workspaces})
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(members.uid, context.uid), condition));
  for (const {member, workspace} of rows) {
    await withWorkspaceLock(inWorkspace(context, workspace), locked =>
      work(locked, member),
    );
  }
}
