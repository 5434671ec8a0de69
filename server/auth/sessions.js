import {randomUUID} from 'node:crypto';
import {addTime} from '@foredue/domain/dates';
import {and, eq, gt, lt, or} from 'drizzle-orm';
import {accountWithEmail} from '../core/access/accounts.js';
import {Refusal, notFound} from '../core/http/refusals.js';
import {hashOf} from '../core/secrets.js';
import {forEachMembership} from '../members/members.js';
import {memberWrites} from '../members/writes.js';
import {workspacesOf} from '../workspaces/workspaces.js';
import {isCurrentToken, newRefreshToken, sessionIdIn} from './refreshTokens.js';
import {accounts, sessions} from './tables.js';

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
async function workspaceFor(context, account, wantedId) {
  const ids = (await workspacesOf(context, account.uid)).map(({id}) => id);
  const wanted = [wantedId, account.lastWorkspaceId];
  return wanted.find(id => ids.includes(id)) ?? ids[0] ?? null;
}

export async function startSession(context, email) {
  const {db, now, accessTokens} = context;
  const account = await accountWithEmail(context, email);
  const workspaceId = await workspaceFor(context, account);
  const sessionId = randomUUID();
  const refreshToken = newRefreshToken(context, {id: sessionId});
  await db.insert(sessions).values({
    id: sessionId,
    uid: account.uid,
    workspaceId,
    tokenHash: hashOf(refreshToken),
    expiresAt: expiryFrom(now),
  });
  const accessToken = await accessTokens.issue(
    {...account, workspaceId, sessionId},
    now,
  );
  return {accessToken, refreshToken};
}

export async function refreshSession(context, request) {
  const {db, now, accessTokens} = context;
  const [{account, session} = {}] = await db
    .select({account: accounts, session: sessions})
    .from(sessions)
    .innerJoin(accounts, eq(accounts.uid, sessions.uid))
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
  const workspaceId = await workspaceFor(context, account, wantedId);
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
    .update(accounts)
    .set({lastWorkspaceId: workspaceId})
    .where(eq(accounts.uid, account.uid));
  const accessToken = await accessTokens.issue(
    {...account, workspaceId, sessionId},
    now,
  );
  return {accessToken, refreshToken};
}

export async function endSession({db}, request) {
  await db.delete(sessions).where(isSessionOf(request));
}

export async function endAllSessions(context) {
  await context.db.delete(sessions).where(eq(sessions.uid, context.uid));
  await forEachMembership(context, undefined, (locked, member) =>
    memberWrites.update(locked, member, {
      pushToken: null,
      linkKey: randomUUID(),
    }),
  );
}

export const forgetExpiredSessions = ({db, now}) =>
  db.delete(sessions).where(lt(sessions.expiresAt, now));
