import {can} from '@foredue/domain/permissions';
import {Router} from 'express';
import {withWorkspaceLock} from '../core/database/locks.js';
import {idIn} from '../core/http/handlers.js';
import {Refusal} from '../core/http/refusals.js';
import {translatorFor} from '../core/locales/index.js';
import {renderHtml} from '../core/templates/index.js';
import {withNamedItems} from '../filing/names.js';
import {pathOf} from './items.js';
import {actOnLinked, asRecipientOrThrow, findLinkedOrThrow} from './links.js';
import {letterItemOf} from './wording.js';

function outcomeText(t, {item, isTrue}) {
  if (item.status === 'paid') {
    return t('pages.reminder.paid');
  }
  return isTrue
    ? item.renewalStartedAt && t('pages.reminder.started')
    : t('pages.reminder.changed');
}

async function showReminder(request, response) {
  const context = await asRecipientOrThrow(
    response.locals.context,
    request.params.secret,
  );
  const [linked] = await withNamedItems(context, [
    await findLinkedOrThrow(context, idIn(request)),
  ]);
  const {item, isTrue, isOpen} = linked;
  const t = translatorFor(context.language);
  response.send(
    renderHtml('reminder', {
      language: context.language,
      heading: item.name,
      ...(isTrue ? letterItemOf(context, item) : {lines: [item.place]}),
      outcome: outcomeText(t, linked),
      button:
        isOpen &&
        can(context.member, 'editItems') &&
        t(item.dueDate ? 'pages.reminder.markPaid' : 'reminders.started'),
      app: {label: t('mail.openApp'), url: `foredue://${pathOf(item)}`},
    }),
  );
}

// Mail scanners open links, so only the page's button changes anything.
async function act(request, response) {
  const {secret} = request.params;
  const context = await asRecipientOrThrow(response.locals.context, secret);
  await withWorkspaceLock(context, async locked =>
    actOnLinked(await asRecipientOrThrow(locked, secret), idIn(request)),
  );
  response.redirect(303, secret);
}

function showRefusal(error, _request, response, next) {
  if (!(error instanceof Refusal)) {
    next(error);
    return;
  }
  const {language} = response.locals.context;
  const t = translatorFor(language);
  const text =
    error.status === 404
      ? t('pages.reminder.ended')
      : t(`errors.${error.code}`, error.values);
  response.status(error.status).send(
    renderHtml('message', {
      language,
      heading: t('pages.deadLink.heading'),
      text,
      action: {label: t('mail.openApp'), url: 'foredue://'},
    }),
  );
}

export const reminderLinkRoutes = Router();

for (const collection of ['documents', 'expenses']) {
  reminderLinkRoutes
    .route(`/open/${collection}/:id/:secret`)
    .get(showReminder, showRefusal)
    .post(act, showRefusal);
}
