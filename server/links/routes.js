import {newLink, newLinkToMany} from '@foredue/domain/schemas/documents';
import {Router} from 'express';
import {answer, idIn, write, writeSecret} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {createLink, listLinks, listLinksTo, revokeLink} from './links.js';

export const linkRoutes = Router()
  .get(
    '/links',
    answer(context => listLinks(context)),
  )
  .post(
    '/links',
    writeSecret((context, {body}) =>
      createLink(context, parse(newLinkToMany, body)),
    ),
  )
  .delete(
    '/links/:id',
    write((context, request) => revokeLink(context, idIn(request))),
  )
  .get(
    '/documents/:id/links',
    answer((context, request) => listLinksTo(context, idIn(request))),
  )
  .post(
    '/documents/:id/links',
    writeSecret((context, request) =>
      createLink(context, {
        documentIds: [idIn(request)],
        ...parse(newLink, request.body),
      }),
    ),
  );
