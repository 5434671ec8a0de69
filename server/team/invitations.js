import {randomUUID} from 'node:crypto';
import {addTime} from '@foredue/domain/dates';
import {rolesManagedBy} from '@foredue/domain/permissions';
import {and, eq} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import {accountWithEmail} from '../core/access/accounts.js';
import {
  asMember,
  inWorkspace,
  ofWorkspace,
  requirePermission,
} from '../core/access/membership.js';
import {withinLimits} from '../core/access/rateLimits.js';
import {QUIETLY} from '../core/database/changeLog.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {Refusal, firstOrThrow} from '../core/http/refusals.js';
import {openInAppUrl} from '../core/http/urls.js';
import {translatorFor} from '../core/locales/index.js';
import {promptFailureOf} from '../core/mail/sendFailure.js';
import {
  hasOpenInvitation,
  languageOfCaller,
  newMemberRow,
  presentMember,
  teamOf,
} from '../members/members.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
import {markWhatIsOverLimit, requireRoomFor} from '../plans/limits.js';
import {workspaces} from '../workspaces/tables.js';
import {endMembership} from './departures.js';

const DAYS_OPEN = 14;

function invitationLetter(context, invited) {
  const {language, member, workspace} = context;
  const t = translatorFor(language);
  const values = {
    inviter: member.displayName,
    workspace: workspace.name,
    role: t(`mail.invitation.roles.${invited.role}`),
    email: invited.email,
    days: DAYS_OPEN,
  };
  return {
    language,
    subject: t('mail.invitation.subject', values),
    heading: t('mail.invitation.heading', values),
    intro: t('mail.invitation.intro', values),
    action: {label: t('mail.openApp'), url: openInAppUrl(context)},
    footer: t('mail.invitation.footer', values),
  };
}

/** Inviting an address again starts its invitation afresh. */
async function takeSeat(context, {email, role, displayName}) {
  const {db, now, member: inviter} = context;
  const account = await accountWithEmail(context, email);
  const isThem = eq(members.uid, account.uid);
  const [earlier] = await teamOf(context, isThem);
  if (earlier?.status === 'active') {
    throw new Refusal(409, 'invalid', {fields: {email: 'alreadyMember'}});
  }
  const roles = [role, earlier?.role ?? role];
  if (!roles.every(each => rolesManagedBy(inviter).includes(each))) {
    throw new Refusal(403, 'forbidden');
  }

  const [former] = await db
    .select()
    .from(members)
    .where(ofWorkspace(context, members, isThem));
  await memberWrites.remove(context, isThem, {action: QUIETLY});
  await requireRoomFor(context, 'members');
  return memberWrites.insert(
    context,
    {
      ...newMemberRow(context, account, displayName),
      role,
      status: 'invited',
      formerNames: former
        ? uniq([...former.formerNames, former.displayName])
        : [],
      invitedBy: inviter.uid,
      invitationId: randomUUID(),
      invitationExpiresAt: addTime(now, DAYS_OPEN, 'days'),
    },
    {action: 'invited'},
  );
}

/** The invitation stands even if its email fails: signing in shows it. */
export async function invite(context, input) {
  requirePermission(context, 'invite');
  const {workspace, mailer} = context;
  const limits = [
    ['invitationsFromPersonToAddress', `${context.uid} ${input.email}`],
    ['invitationsFromPerson', context.uid],
    ['invitationsFromWorkspace', workspace.id],
  ];
  const invited = await withinLimits(context, limits, () =>
    withWorkspaceLock(context, async locked =>
      takeSeat(await asMember(locked, workspace.id), input),
    ),
  );

  const letter = invitationLetter(context, invited);
  const sending = mailer.send({to: invited.email, letter});
  const failure = await promptFailureOf(context, sending);
  return {...presentMember(context, invited), emailSent: !failure};
}

const isOpenToCaller = context =>
  and(eq(members.uid, context.uid), hasOpenInvitation(context));

export const invitationsOf = (context, ...conditions) =>
  context.db
    .select({
      id: members.invitationId,
      workspaceId: members.workspaceId,
      workspaceName: workspaces.name,
      role: members.role,
      expiresAt: members.invitationExpiresAt,
    })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(isOpenToCaller(context), ...conditions))
    .orderBy(members.position);

/** Runs the work in the invitation's workspace, with the caller's row there. */
async function answerInvitation(context, id, work) {
  const isThisOne = eq(members.invitationId, id);
  const {workspaceId} = await firstOrThrow(invitationsOf(context, isThisOne));
  return withWorkspaceLock(
    {...context, workspace: {id: workspaceId}},
    async locked => {
      const invited = await firstOrThrow(
        teamOf(locked, isOpenToCaller(locked), isThisOne),
      );
      const [workspace] = await locked.db
        .select()
        .from(workspaces)
        .where(eq(workspaces.id, workspaceId));
      return work(inWorkspace(locked, workspace), invited);
    },
  );
}

export const acceptInvitation = (context, id) =>
  answerInvitation(context, id, async (locked, invited) => {
    await memberWrites.update(
      locked,
      invited,
      {
        status: 'active',
        language: await languageOfCaller(locked),
        invitationId: null,
        invitationExpiresAt: null,
      },
      'joined',
    );
    await markWhatIsOverLimit(locked);
    const joined = await asMember(locked, locked.workspace.id);
    return presentMember(joined, joined.member);
  });

export const declineInvitation = (context, id) =>
  answerInvitation(context, id, endMembership);
