import {scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import cookie from 'cookie';
import {countAgainstLimit, uncountUse} from '../core/access/rateLimits.js';
import {Refusal} from '../core/http/refusals.js';
import {sharedUrl} from '../core/http/urls.js';
import {isSameSecret, signatureOf} from '../core/secrets.js';

const HASH_BYTES = 32;

// The token is the salt. It is not stored, so a copy of the database gives nothing to guess against.
export const hashPassword = async (token, password) =>
  (
    await promisify(scrypt)(password.trim().normalize(), token, HASH_BYTES)
  ).toString('hex');

const passOf = ({settings}, link) =>
  signatureOf(settings.JWT_SECRET, `link ${link.id}`);

export const isLocked = (context, link, request) =>
  Boolean(link.passwordHash) &&
  !isSameSecret(
    cookie.parse(request.get('Cookie') ?? '').pass ?? '',
    passOf(context, link),
  );

/** Gives the browser the link's cookie, if the password is right. */
export async function unlock(response, link, token, password) {
  const {context} = response.locals;
  await countAgainstLimit(context, 'wrongLinkPasswords', link.id);
  if (!isSameSecret(await hashPassword(token, password), link.passwordHash)) {
    throw new Refusal(403, 'wrong_password');
  }
  await uncountUse(context, 'wrongLinkPasswords', link.id, 1);
  const {protocol, pathname} = new URL(sharedUrl(context, token));
  response.cookie('pass', passOf(context, link), {
    path: pathname,
    httpOnly: true,
    sameSite: 'lax',
    secure: protocol === 'https:',
  });
}
