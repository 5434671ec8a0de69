// A refresh token is "<session id>.<nonce>.<signature>", signed over the token
// that it follows. That one works until a successor is used, so a refresh whose
// reply was lost can be repeated. Each repeat gives another successor, so a
// copied token soon leaves one of its holders with a stale one.

import {id as idSchema} from '@foredue/domain/schemas/fields';
import {hashOf, isSameSecret, newSecret, signatureOf} from '../core/secrets.js';

function tokenWith({settings}, sessionId, previousTokenHash, nonce) {
  const signature = signatureOf(
    settings.JWT_SECRET,
    `refresh ${previousTokenHash} ${nonce}`,
  );
  return [sessionId, nonce, signature].join('.');
}

export const newRefreshToken = (context, {id, previousTokenHash}) =>
  tokenWith(context, id, previousTokenHash, newSecret());

export const sessionIdIn = token =>
  idSchema.safeParse(token.split('.')[0]).data;

export function isCurrentToken(
  context,
  {id, tokenHash, previousTokenHash},
  token,
) {
  const [, nonce] = token.split('.');
  const isSuccessor =
    previousTokenHash !== null &&
    isSameSecret(token, tokenWith(context, id, previousTokenHash, nonce));
  return isSuccessor || [tokenHash, previousTokenHash].includes(hashOf(token));
}
