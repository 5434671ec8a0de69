import {addTime} from '@foredue/domain/dates';
import {and, eq, gt, lt, or} from 'drizzle-orm';
import {Refusal, notFound} from '../http/refusals.js';
import {hashOf, newSecret, signatureOf} from '../secrets.js';
import {workspacesOf} from '../workspaces/workspaces.js';
import {personWithEmail} from './people.js';
import {people, sessions} from './tables.js';

const DAYS_VALID_UNUSED = 400;

const expiryFrom = now => addTime(now, DAYS_VALID_UNUSED, 'days');

// A token always has the same successor, and works until that one is used. So
// a refresh whose reply was lost can be repeated, and gets the same token.
const successorOf = ({settings}, refreshToken) =>
  signatureOf(settings.JWT_SECRET, `refresh ${refreshToken}`);

const holdsToken = refreshToken =>
  or(
    eq(sessions.tokenHash, hashOf(refreshToken)),
    eq(sessions.previousTokenHash, hashOf(refreshToken)),
  );

/** The first of the wanted workspaces that the person is in, else any of theirs. */
async function workspaceFor(context, person, wantedId) {
  const ids = (await workspacesOf(context, person.uid)).map(({id}) => id);
  const wanted = [wantedId, person.lastWorkspaceId];
  return wanted.find(id => ids.includes(id)) ?? ids[0] ?? null;
}

export async function startSession(context, email) {
  const {db, now, accessTokens} = context;
  const person = await personWithEmail(context, email);
  const workspaceId = await workspaceFor(context, person);
  const refreshToken = newSecret();
  await db.insert(sessions).values({
    uid: person.uid,
    workspaceId,
    tokenHash: hashOf(refreshToken),
    expiresAt: expiryFrom(now),
  });
  const accessToken = await accessTokens.issue({...person, workspaceId}, now);
  return {accessToken, refreshToken};
}

export async function refreshSession(context, request) {
  const {db, now, accessTokens} = context;
  const isLive = and(
    holdsToken(request.refreshToken),
    gt(sessions.expiresAt, now),
  );
  const [found] = await db
    .select({person: people, session: sessions})
    .from(sessions)
    .innerJoin(people, eq(people.uid, sessions.uid))
    .where(isLive);
  if (!found) {
    throw new Refusal(401, 'signed_out');
  }

  const {person, session} = found;
  const wantedId = request.workspaceId ?? session.workspaceId;
  const workspaceId = await workspaceFor(context, person, wantedId);
  if (request.workspaceId && workspaceId !== request.workspaceId) {
    throw notFound();
  }

  const refreshToken = successorOf(context, request.refreshToken);
  await db
    .update(sessions)
    .set({
      workspaceId,
      tokenHash: hashOf(refreshToken),
      previousTokenHash: hashOf(request.refreshToken),
      expiresAt: expiryFrom(now),
    })
    .where(isLive);
  await db
    .update(people)
    .set({lastWorkspaceId: workspaceId})
    .where(eq(people.uid, person.uid));
  const accessToken = await accessTokens.issue({...person, workspaceId}, now);
  return {accessToken, refreshToken};
}

export async function endSession({db}, {refreshToken}) {
  await db.delete(sessions).where(holdsToken(refreshToken));
}

export const forgetExpiredSessions = ({db, now}) =>
  db.delete(sessions).where(lt(sessions.expiresAt, now));
