import {Refusal} from '../http/refusals.js';
import {asMember} from '../members/access.js';

export async function requirePerson(request, {locals}, next) {
  const {accessTokens, now} = locals.context;
  const [, token] = /^Bearer (.+)$/i.exec(request.get('Authorization')) ?? [];
  locals.bearer = token && (await accessTokens.read(token, now));
  if (!locals.bearer) {
    throw new Refusal(401, 'signed_out');
  }
  locals.context.uid = locals.bearer.uid;
  next();
}

export async function requireMember(_request, {locals}, next) {
  if (!locals.bearer.workspaceId) {
    throw new Refusal(403, 'no_workspace');
  }
  locals.context = await asMember(locals.context, locals.bearer.workspaceId);
  next();
}
