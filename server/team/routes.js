import {
  handover,
  invitation,
  memberChanges,
} from '@foredue/domain/schemas/members';
import {Router} from 'express';
import {
  CREATED,
  answer,
  idIn,
  write,
  writeOnce,
} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {
  findMemberOrThrow,
  listMembers,
  presentMember,
} from '../members/members.js';
import {presentWorkspace} from '../workspaces/workspaces.js';
import {changeMember, spreadLanguage} from './changes.js';
import {removeMember, responsibilitiesOf} from './departures.js';
import {
  acceptInvitation,
  declineInvitation,
  invitationsOf,
  invite,
} from './invitations.js';

export const invitationRoutes = Router()
  .get(
    '/invitations',
    answer(async context => ({
      items: await invitationsOf(context),
      nextCursor: null,
    })),
  )
  .post(
    '/invitations/:id/accept',
    answer((context, request) => acceptInvitation(context, idIn(request))),
  )
  .post(
    '/invitations/:id/decline',
    answer((context, request) => declineInvitation(context, idIn(request))),
  );

export const memberRoutes = Router()
  .get(
    '/me',
    answer(context => ({
      member: presentMember(context, context.member),
      workspace: presentWorkspace(context.workspace),
      hasWhatsApp: Boolean(context.whatsApp),
    })),
  )
  .get(
    '/members',
    answer((context, {query}) => listMembers(context, query)),
  )
  .post(
    '/members',
    answer(
      (context, {body}) => invite(context, parse(invitation, body)),
      CREATED,
    ),
  )
  .get(
    '/members/:id',
    answer(async (context, request) =>
      presentMember(context, await findMemberOrThrow(context, idIn(request))),
    ),
  )
  .get(
    '/members/:id/responsibilities',
    answer((context, request) => responsibilitiesOf(context, idIn(request))),
  )
  .patch(
    '/members/:id',
    answer(async (context, request) => {
      const changes = parse(memberChanges, request.body);
      const saved = await writeOnce(context, request, locked =>
        changeMember(locked, idIn(request), changes),
      );
      if (changes.language) {
        await spreadLanguage(context, changes.language);
      }
      return saved;
    }),
  )
  .delete(
    '/members/:id',
    write((context, request) =>
      removeMember(context, idIn(request), parse(handover, request.query)),
    ),
  );
