// The two pages that the stores ask for.
import {codeAnswer, codeRequest} from '@foredue/domain/schemas/auth';
import {compact} from 'es-toolkit';
import {Router} from 'express';
import addressparser from 'nodemailer/lib/addressparser';
import {accountWithEmail} from '../core/access/accounts.js';
import {readForm} from '../core/http/forms.js';
import {Refusal, parse} from '../core/http/refusals.js';
import {translatorFor} from '../core/locales/index.js';
import {renderHtml} from '../core/templates/index.js';
import {deleteAccount} from './account.js';
import {sendCode, spendCode} from './codes.js';

function wordsOf({language, settings}, page) {
  const [sender] = addressparser(settings.MAIL_FROM);
  return {
    language,
    ...translatorFor(language)(`pages.${page}`, {
      returnObjects: true,
      operator: settings.OPERATOR_NAME ?? new URL(settings.PUBLIC_URL).hostname,
      contact: settings.OPERATOR_EMAIL ?? sender.address,
    }),
  };
}

/** It asks for the address, and once it has one for the code that was sent there. */
function deletionForm(context, {email, refusal}) {
  const t = translatorFor(context.language);
  const {steps, labels, ...words} = wordsOf(context, 'deletion');
  const [problem] = Object.values(refusal?.fields ?? {});
  return renderHtml('form', {
    ...words,
    ...(email ? steps.code : steps.email),
    problem:
      refusal &&
      t(
        problem ? `problems.${problem}` : `errors.${refusal.code}`,
        refusal.values,
      ),
    fields: compact([
      {name: 'email', type: 'email', label: labels.email, value: email},
      email && {name: 'code', type: 'text', label: labels.code},
    ]),
  });
}

async function takeDeletionStep(context, {body, ip: source}) {
  if (body.code === undefined) {
    const {email} = parse(codeRequest, body);
    await sendCode(context, {email, source});
    return deletionForm(context, {email});
  }
  const {email, code} = parse(codeAnswer, body);
  await spendCode(context, {email, source}, code);
  await deleteAccount({
    ...context,
    uid: (await accountWithEmail(context, email)).uid,
  });
  const {done, ...words} = wordsOf(context, 'deletion');
  return renderHtml('message', {...words, text: done});
}

export const accountPageRoutes = Router()
  .get('/privacy', (_request, response) =>
    response.send(
      renderHtml('privacy', wordsOf(response.locals.context, 'privacy')),
    ),
  )
  .get('/delete-account', (_request, response) =>
    response.send(deletionForm(response.locals.context, {})),
  )
  .post('/delete-account', readForm, async (request, response) => {
    const {context} = response.locals;
    try {
      response.send(await takeDeletionStep(context, request));
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) {
        throw refusal;
      }
      response.status(refusal.status).send(
        deletionForm(context, {
          refusal,
          email: refusal.fields?.code && request.body.email,
        }),
      );
    }
  });
