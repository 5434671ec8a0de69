// The address in the summary's List-Unsubscribe header. It stops that email, and no reminder.
import {Router} from 'express';
import {asMember} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {readForm} from '../core/http/forms.js';
import {notFound} from '../core/http/refusals.js';
import {translatorFor} from '../core/locales/index.js';
import {isSameSecret, signatureOf} from '../core/secrets.js';
import {renderHtml} from '../core/templates/index.js';
import {memberWrites} from '../members/writes.js';

const secretOf = ({settings}, {workspaceId, uid}) =>
  signatureOf(settings.JWT_SECRET, `unsubscribe ${workspaceId} ${uid}`);

export const unsubscribeUrlOf = (context, member) =>
  `${context.settings.PUBLIC_URL}/unsubscribe/${member.workspaceId}_${member.uid}_${secretOf(context, member)}`;

function asSubscriberOrThrow(visitor, token) {
  const [workspaceId, uid, secret = ''] = token.split('_');
  if (!isSameSecret(secret, secretOf(visitor, {workspaceId, uid}))) {
    throw notFound();
  }
  return asMember({...visitor, uid}, workspaceId);
}

const wordsOf = ({language}) => ({
  language,
  ...translatorFor(language)('pages.unsubscribe', {returnObjects: true}),
});

export const unsubscribeRoutes = Router()
  // Mail scanners open links, so only a POST changes anything.
  .get('/unsubscribe/:token', async ({params}, response) => {
    const context = await asSubscriberOrThrow(
      response.locals.context,
      params.token,
    );
    response.send(renderHtml('form', {...wordsOf(context), fields: []}));
  })
  .post('/unsubscribe/:token', readForm, async ({params}, response) => {
    const context = await asSubscriberOrThrow(
      response.locals.context,
      params.token,
    );
    await withWorkspaceLock(context, locked =>
      memberWrites.update(locked, context.member, {summaryEmails: false}),
    );
    const {done, ...words} = wordsOf(context);
    response.send(renderHtml('message', {...words, text: done}));
  });
