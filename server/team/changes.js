import {canBeResponsible, rolesManagedBy} from '@foredue/domain/permissions';
import {withNumberForOptIn} from '@foredue/domain/schemas/members';
import {eq, ne} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {categories} from '../categories/tables.js';
import {categoryWrites} from '../categories/writes.js';
import {requirePermission} from '../core/access/membership.js';
import {Refusal, parse} from '../core/http/refusals.js';
import {
  findMemberOrThrow,
  forEachMembership,
  presentMember,
} from '../members/members.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
import {markWhatIsOverLimit} from '../plans/limits.js';
import {requireAnotherOwner, withdrawInvitationsBeyond} from './departures.js';

const wholeSettings = withNumberForOptIn(z.looseObject({}));

async function changeRole(context, member, role) {
  requirePermission(context, 'manageWorkspace');
  if (role !== member.role) {
    await requireAnotherOwner(context, member);
    await memberWrites.update(context, member, {role});
    if (!canBeResponsible({...member, role})) {
      await categoryWrites.updateWhere(
        context,
        eq(categories.responsibleUid, member.uid),
        {responsibleUid: null},
      );
    }
    await withdrawInvitationsBeyond(context, member, rolesManagedBy({role}));
    await markWhatIsOverLimit(context);
  }
}

async function changeSettings(context, member, settings) {
  if (member.uid !== context.uid) {
    throw new Refusal(403, 'forbidden');
  }
  parse(wholeSettings, {...member, ...settings});
  await memberWrites.update(context, member, {
    ...settings,
    channels: {...member.channels, ...settings.channels},
    formerNames: uniq([...member.formerNames, member.displayName]),
  });
}

/** A person reads one language in all their workspaces. */
export const spreadLanguage = (context, language) =>
  forEachMembership(context, ne(members.language, language), (locked, member) =>
    memberWrites.update(locked, member, {language}),
  );

export async function changeMember(context, uid, {role, ...settings}) {
  const member = await findMemberOrThrow(context, uid);
  if (role) {
    await changeRole(context, member, role);
  }
  if (Object.keys(settings).length > 0) {
    await changeSettings(context, member, settings);
  }
  return presentMember(context, await findMemberOrThrow(context, uid));
}
