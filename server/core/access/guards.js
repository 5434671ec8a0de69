import {eq, sql} from 'drizzle-orm';
import {sessions} from '../../auth/tables.js';
import {members} from '../../members/tables.js';
import {workspaces} from '../../workspaces/tables.js';
import {prepared} from '../database/prepared.js';
import {Refusal} from '../http/refusals.js';
import {isActiveMember, withMembership} from './membership.js';

const findSignIn = prepared('sign-in', db =>
  db
    .select({sessionId: sessions.id, member: members, workspace: workspaces})
    .from(sessions)
    .leftJoin(
      members,
      isActiveMember(sessions.uid, sql.placeholder('workspaceId')),
    )
    .leftJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

/** An access token works only while its sign-in has not been ended. */
export async function requireAccount(request, {locals}, next) {
  const {accessTokens, db, now} = locals.context;
  const [, token] = /^Bearer (.+)$/i.exec(request.get('Authorization')) ?? [];
  const bearer = token && (await accessTokens.read(token, now));
  const [signIn] = bearer ? await findSignIn(db, bearer) : [];
  if (!signIn) {
    throw new Refusal(401, 'signed_out');
  }
  locals.signIn = {...bearer, ...signIn};
  locals.context.uid = bearer.uid;
  next();
}

export function requireMember(_request, {locals}, next) {
  const {workspaceId, member} = locals.signIn;
  if (!member) {
    throw new Refusal(403, workspaceId ? 'not_a_member' : 'no_workspace');
  }
  locals.context = withMembership(locals.context, locals.signIn);
  next();
}
