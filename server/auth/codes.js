import {randomInt} from 'node:crypto';
import {addTime} from '@foredue/domain/dates';
import {CODE_DIGITS, LONG_CODE_DIGITS} from '@foredue/domain/schemas/auth';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {
  countAgainstLimit,
  countUse,
  rateLimited,
} from '../core/access/rateLimits.js';
import {Refusal, invalid} from '../core/http/refusals.js';
import {translatorFor} from '../core/locales/index.js';
import {promptFailureOf} from '../core/mail/sendFailure.js';
import {signatureOf} from '../core/secrets.js';
import {
  callerKey,
  countGuesses,
  hasGuessesLeft,
  uncountGuesses,
} from './guesses.js';
import {signInCodes} from './tables.js';

const MINUTES_VALID = 10;
const MAX_TRIES = 5;

// Keyed, since a plain hash of six digits is undone by trying them all.
const hashCode = ({settings}, email, code) =>
  signatureOf(settings.JWT_SECRET, `code ${email} ${code}`);

function codeLetter(language, code) {
  const t = translatorFor(language);
  return {
    language,
    code,
    subject: t('mail.code.subject', {code}),
    heading: t('mail.code.heading'),
    intro: t('mail.code.intro', {minutes: MINUTES_VALID}),
    footer: t('mail.code.footer'),
  };
}

const isLiveFor = ({now}, email) =>
  and(eq(signInCodes.email, email), gt(signInCodes.expiresAt, now));

const hasTriesLeft = lt(signInCodes.tries, MAX_TRIES);

const isAskedBy = (context, {email, source}) =>
  and(isLiveFor(context, email), eq(signInCodes.source, source));

async function mailNewCode(context, caller) {
  const {db, now, mailer, language} = context;
  const digits = (await hasGuessesLeft(context, caller, MAX_TRIES))
    ? CODE_DIGITS
    : LONG_CODE_DIGITS;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const codeHash = hashCode(context, caller.email, code);
  await db.insert(signInCodes).values({
    ...caller,
    codeHash,
    tries: 0,
    expiresAt: addTime(now, MINUTES_VALID, 'minutes'),
  });

  const letter = codeLetter(language, code);
  const failure = await promptFailureOf(
    context,
    mailer.send({to: caller.email, letter}),
  );
  if (failure && failure.reason !== 'unconfirmed') {
    await db
      .delete(signInCodes)
      .where(
        and(isAskedBy(context, caller), eq(signInCodes.codeHash, codeHash)),
      );
    throw failure.reason === 'address_refused'
      ? invalid({email: 'emailRefused'})
      : new Refusal(503, 'mail_unavailable');
  }
}

/**
 * A new code ends no earlier one. A caller, {email, source}, who has asked too
 * often is sent another only when theirs have run out.
 */
export async function sendCode(context, caller) {
  await countAgainstLimit(context, 'codesFromSource', caller.source);
  const key = callerKey(caller.email, caller.source);
  const hasAskedOften =
    (await countUse(context, 'codesForCaller', key)) > 0 ||
    (await countUse(context, 'dailyCodesForCaller', key)) > 0;
  const theirs = await context.db
    .select()
    .from(signInCodes)
    .where(isAskedBy(context, caller));
  if (!hasAskedOften || theirs.length === 0) {
    await mailNewCode(context, caller);
  } else if (theirs.every(({tries}) => tries >= MAX_TRIES)) {
    throw rateLimited(MINUTES_VALID);
  }
}

/** The caller's own codes, or any for the address if their phone changed network. */
async function codesToTry(context, caller) {
  const {db} = context;
  if ((await db.$count(signInCodes, isAskedBy(context, caller))) === 0) {
    return db
      .select()
      .from(signInCodes)
      .where(and(isLiveFor(context, caller.email), hasTriesLeft));
  }
  // The try is counted before the guess is looked at, so a race gains none.
  return db
    .update(signInCodes)
    .set({tries: sql`${signInCodes.tries} + 1`})
    .where(and(isAskedBy(context, caller), hasTriesLeft))
    .returning();
}

export async function spendCode(context, caller, code) {
  const wrongCode = new Refusal(401, 'wrong_code', {
    fields: {code: 'codeWrong'},
  });
  const codes = await codesToTry(context, caller);
  // One guess at several codes is several guesses.
  const guesses = code.length === CODE_DIGITS ? codes.length : 0;
  const mayGuess =
    guesses === 0 || (await countGuesses(context, caller, guesses));
  const isRight = ({codeHash}) =>
    codeHash === hashCode(context, caller.email, code);
  if (!mayGuess || !codes.some(isRight)) {
    throw wrongCode;
  }

  await uncountGuesses(context, caller, guesses);
  const spent = await context.db
    .delete(signInCodes)
    .where(eq(signInCodes.email, caller.email))
    .returning();
  if (!spent.some(isRight)) {
    throw wrongCode;
  }
}

export const forgetExpiredCodes = ({db, now}) =>
  db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
