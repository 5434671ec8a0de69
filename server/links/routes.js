import {sharedFileName} from '@foredue/domain/files';
import {newLink} from '@foredue/domain/schemas/documents';
import {Router} from 'express';
import {isbot} from 'isbot';
import {answerNotFound} from '../core/http/errors.js';
import {answer, idIn, write, writeSecret} from '../core/http/handlers.js';
import {firstOrThrow, parse} from '../core/http/refusals.js';
import {filesOf} from '../files/files.js';
import {sendWithoutMetadata} from '../files/metadata.js';
import {sendThumbnail} from '../files/sending.js';
import {
  countOpening,
  createLink,
  findSharedOrThrow,
  listLinks,
  revokeLink,
} from './links.js';
import {deadLinkPage, openInAppPage, sharedDocumentPage} from './pages.js';

export const linkRoutes = Router()
  .post(
    '/documents/:id/links',
    writeSecret((context, request) =>
      createLink(context, idIn(request), parse(newLink, request.body)),
    ),
  )
  .get(
    '/documents/:id/links',
    answer((context, request) => listLinks(context, idIn(request))),
  )
  .delete(
    '/links/:id',
    write((context, request) => revokeLink(context, idIn(request))),
  );

// Chat apps and mail scanners fetch a link before any person has opened it.
const isPerson = request =>
  request.method === 'GET' && !isbot(request.get('User-Agent'));

async function showShared(request, response) {
  const {params} = request;
  const {context} = response.locals;
  const shared = await findSharedOrThrow(context, params.token);
  const files = await filesOf(context, shared.document);
  if (isPerson(request)) {
    await countOpening(context, shared.link);
  }
  response.send(sharedDocumentPage(context, params.token, shared, files));
}

const serveShared =
  send =>
  async ({params}, response) => {
    const {context} = response.locals;
    const {document} = await findSharedOrThrow(context, params.token);
    const files = await filesOf(context, document);
    const file = await firstOrThrow(
      files.filter(({key}) => key === params.key),
    );
    // The name that a file was uploaded under is the team's own business.
    await send(response, {...file, name: sharedFileName(document, file.key)});
  };

/** Expired, revoked, deleted, mangled and unknown links get the same page. */
function showDeadLink(error, _request, response, next) {
  if (error.status < 500) {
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
