import {safeFileName} from '@foredue/domain/files';
import {Router} from 'express';
import {isbot} from 'isbot';
import {answerNotFound} from '../core/http/errors.js';
import {readForm} from '../core/http/forms.js';
import {idIn} from '../core/http/handlers.js';
import {Refusal, firstOrThrow} from '../core/http/refusals.js';
import {sharedUrl} from '../core/http/urls.js';
import {openWithoutMetadata, sendWithoutMetadata} from '../files/metadata.js';
import {sendThumbnail} from '../files/sending.js';
import {sendZip} from '../files/zip.js';
import {countOpening, findSharedOrThrow, sharedFilesOf} from './links.js';
import {
  deadLinkPage,
  openInAppPage,
  passwordPage,
  sharedDocumentPage,
} from './pages.js';
import {isLocked, unlock} from './passwords.js';

// Chat apps and mail scanners fetch a link before any person has opened it.
const isPerson = request =>
  request.method === 'GET' && !isbot(request.get('User-Agent'));

async function showShared(request, response) {
  const {params} = request;
  const {context} = response.locals;
  const shared = await findSharedOrThrow(context, params.token);
  if (isLocked(context, shared.link, request)) {
    response.send(passwordPage(context));
    return;
  }
  const files = await sharedFilesOf(context, shared);
  if (isPerson(request)) {
    await countOpening(context, shared.link);
  }
  response.send(sharedDocumentPage(context, params.token, shared, files));
}

async function tryPassword({params: {token}, body}, response) {
  const {context} = response.locals;
  const {link} = await findSharedOrThrow(context, token);
  try {
    await (link.passwordHash &&
      unlock(response, link, token, String(body.password ?? '')));
    response.redirect(303, token);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    response.status(error.status).send(passwordPage(context, error));
  }
}

async function openFilesOrThrow(context, request) {
  const shared = await findSharedOrThrow(context, request.params.token);
  if (isLocked(context, shared.link, request)) {
    throw new Refusal(401, 'link_locked', {
      values: {url: sharedUrl(context, request.params.token)},
    });
  }
  return {...shared, files: await sharedFilesOf(context, shared)};
}

const serveShared = send => async (request, response) => {
  const {files} = await openFilesOrThrow(response.locals.context, request);
  await send(
    response,
    await firstOrThrow(files.filter(({key}) => key === request.params.key)),
  );
};

async function sendAll(request, response) {
  const {context} = response.locals;
  const {workspace, files} = await openFilesOrThrow(context, request);
  await sendZip(
    response,
    `${safeFileName(workspace.name)}.zip`,
    files.map(file => ({
      name: file.name,
      open: () => openWithoutMetadata(context, file),
    })),
  );
}

/** Expired, revoked, deleted, mangled and unknown links get the same page. */
function showDeadLink(error, _request, response, next) {
  if (error.code === 'link_locked') {
    response
      .status(error.status)
      .send(passwordPage(response.locals.context, null, error.values.url));
  } else if (error.status < 500) {
    response.status(404).send(deadLinkPage(response.locals.context));
  } else {
    next(error);
  }
}

const openInApp = screenOf => (request, response) =>
  response.send(openInAppPage(response.locals.context, screenOf(request)));

export const sharedPageRoutes = Router()
  .use('/s', (_request, response, next) => {
    response.set('X-Robots-Tag', 'noindex, nofollow');
    next();
  })
  .get('/s/:token', showShared)
  .post('/s/:token', readForm, tryPassword)
  .get('/s/:token/all.zip', sendAll)
  .get('/s/:token/files/:key', serveShared(sendWithoutMetadata))
  .get('/s/:token/files/:key/thumbnail', serveShared(sendThumbnail))
  .use('/s', answerNotFound, showDeadLink)
  .get(
    '/open',
    openInApp(() => ''),
  )
  .get(
    '/open/documents/:id',
    openInApp(request => `documents/${idIn(request)}`),
  )
  .get(
    '/open/expenses/:id',
    openInApp(request => `expenses/${idIn(request)}`),
  );
