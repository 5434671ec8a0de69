import {randomUUID} from 'node:crypto';
import {addTime} from '@foredue/domain/dates';
import {and, eq, gt, lt, or} from 'drizzle-orm';
import {personWithEmail} from '../core/access/accounts.js';
import {Refusal, notFound} from '../core/http/refusals.js';
import {hashOf} from '../core/secrets.js';
import {members} from '../members/tables.js';
import {workspacesOf} from '../workspaces/workspaces.js';
import {isCurrentToken, newRefreshToken, sessionIdIn} from './refreshTokens.js';
import {people, sessions} from './tables.js';

const DAYS_VALID_UNUSED = 400;

const expiryFrom = now => addTime(now, DAYS_VALID_UNUSED, 'days');

function isSessionOf({refreshToken, sessionId = sessionIdIn(refreshToken)}) {
  // A token from release 1.0 does not name its session.
  return sessionId
    ? eq(sessions.id, sessionId)
    : or(
        eq(sessions.tokenHash, hashOf(refreshToken)),
        eq(sessions.previousTokenHash, hashOf(refreshToken)),
      );
}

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
  const sessionId = randomUUID();
  const refreshToken = newRefreshToken(context, {id: sessionId});
  await db.insert(sessions).values({
    id: sessionId,
    uid: person.uid,
    workspaceId,
    tokenHash: hashOf(refreshToken),
    expiresAt: expiryFrom(now),
  });
  const accessToken = await accessTokens.issue(
    {...person, workspaceId, sessionId},
    now,
  );
  return {accessToken, refreshToken};
}

export async function refreshSession(context, request) {
  const {db, now, accessTokens} = context;
  const [{person, session} = {}] = await db
    .select({person: people, session: sessions})
    .from(sessions)
    .innerJoin(people, eq(people.uid, sessions.uid))
    .where(and(isSessionOf(request), gt(sessions.expiresAt, now)));
  if (!session) {
    throw new Refusal(401, 'signed_out');
  }
  const sessionId = session.id;
  if (!isCurrentToken(context, session, request.refreshToken)) {
    // Two phones hold this sign-in, and there is no telling which is its owner's.
    await endSession(context, {sessionId});
    throw new Refusal(401, 'signed_out');
  }

  const wantedId = request.workspaceId ?? session.workspaceId;
  const workspaceId = await workspaceFor(context, person, wantedId);
  if (request.workspaceId && workspaceId !== request.workspaceId) {
    throw notFound();
  }

  const previousTokenHash = hashOf(request.refreshToken);
  const refreshToken = newRefreshToken(context, {
    id: sessionId,
    previousTokenHash,
  });
  await db
    .update(sessions)
    .set({
      workspaceId,
      tokenHash: hashOf(refreshToken),
      previousTokenHash,
      expiresAt: expiryFrom(now),
    })
    .where(eq(sessions.id, sessionId));
  await db
    .update(people)
    .set({lastWorkspaceId: workspaceId})
    .where(eq(people.uid, person.uid));
  const accessToken = await accessTokens.issue(
    {...person, workspaceId, sessionId},
    now,
  );
  return {accessToken, refreshToken};
}

export async function endSession({db}, request) {
  await db.delete(sessions).where(isSessionOf(request));
}

export async function endAllSessions({db, uid}) {
  await db.delete(sessions).where(eq(sessions.uid, uid));
  await db.update(members).set({pushToken: null}).where(eq(members.uid, uid));
}

export const forgetExpiredSessions = ({db, now}) =>
  db.delete(sessions).where(lt(sessions.expiresAt, now));
