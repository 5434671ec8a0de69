import {grantPlan} from '../server/plans/entitlements.js';
import {clientFor} from './apiClient.js';

/** Creates a workspace on a plan, and gives its Owner's client. */
export async function foundWorkspace(server, {email, planId, ...fields}) {
  const founder = await clientFor(server, email);
  const {id} = await founder.post('/workspaces', fields);
  await setPlan(server, id, planId);
  return clientFor(server, email, id);
}

export const setPlan = ({services}, workspaceId, planId) =>
  grantPlan({...services, now: services.clock.now()}, workspaceId, planId);

/** Invites someone, has them accept, and gives their client. */
export async function addToTeam(server, owner, invitation) {
  await owner.post('/members', invitation);
  const invited = await clientFor(server, invitation.email, owner.workspaceId);
  const {items} = await invited.get('/invitations');
  await invited.post(`/invitations/${items.at(-1).id}/accept`);
  return invited;
}
