import {subtle} from 'node:crypto';
import {addTime} from '@foredue/domain/dates';
import {SignJWT, jwtVerify} from 'jose';

const MINUTES_VALID = 15;

export function createAccessTokens(secret) {
  const importedKey = subtle.importKey(
    'raw',
    Buffer.from(secret),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );

  return {
    async issue({uid, email, workspaceId, sessionId}, now) {
      return new SignJWT({email, workspaceId, sid: sessionId})
        .setProtectedHeader({alg: 'HS256'})
        .setSubject(uid)
        .setIssuedAt(now)
        .setExpirationTime(addTime(now, MINUTES_VALID, 'minutes'))
        .sign(await importedKey);
    },

    /** Who a token stands for, or null if it is not one of ours or has run out. */
    async read(token, now) {
      const options = {
        algorithms: ['HS256'],
        currentDate: now,
        requiredClaims: ['sid'],
      };
      try {
        const {payload} = await jwtVerify(token, await importedKey, options);
        return {
          uid: payload.sub,
          workspaceId: payload.workspaceId,
          sessionId: payload.sid,
        };
      } catch {
        return null;
      }
    },
  };
}
