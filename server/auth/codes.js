import {randomInt} from 'node:crypto';
import {addTime} from '@foredue/domain/dates';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {Refusal, invalid} from '../http/refusals.js';
import {translatorFor} from '../locales/index.js';
import {failureOf} from '../mail/sendFailure.js';
import {signatureOf} from '../secrets.js';
import {countAgainstLimit} from './rateLimits.js';
import {signInCodes} from './tables.js';

const MINUTES_VALID = 10;
const MOST_TRIES = 5;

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

export async function sendCode(context, {email}, source) {
  const {db, now, mailer, language} = context;
  await countAgainstLimit(context, 'codesFromSource', source);
  await countAgainstLimit(context, 'codesForAddress', email);
  await countAgainstLimit(context, 'dailyCodesForAddress', email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(context, email, code),
    tries: 0,
    expiresAt: addTime(now, MINUTES_VALID, 'minutes'),
  };
  await db
    .insert(signInCodes)
    .values({email, ...fresh})
    .onConflictDoUpdate({target: signInCodes.email, set: fresh});

  const letter = codeLetter(language, code);
  const failure = await failureOf(context, mailer.send({to: email, letter}));
  if (failure) {
    throw failure.permanent
      ? invalid({email: 'emailRefused'})
      : new Refusal(503, 'mail_unavailable');
  }
}

export async function spendCode(context, {email, code}) {
  const {db, now} = context;
  const wrongCode = new Refusal(401, 'wrong_code', {
    fields: {code: 'codeWrong'},
  });
  const isTheirs = eq(signInCodes.email, email);

  // The try is counted before the guess is looked at, so a race gains none.
  const tried = await db
    .update(signInCodes)
    .set({tries: sql`${signInCodes.tries} + 1`})
    .where(
      and(
        isTheirs,
        lt(signInCodes.tries, MOST_TRIES),
        gt(signInCodes.expiresAt, now),
      ),
    );
  if (tried.rowCount === 0) {
    throw wrongCode;
  }
  const codeHash = hashCode(context, email, code);
  const spent = await db
    .delete(signInCodes)
    .where(and(isTheirs, eq(signInCodes.codeHash, codeHash)));
  if (spent.rowCount === 0) {
    throw wrongCode;
  }
}

export const forgetExpiredCodes = ({db, now}) =>
  db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
