import {
  documentChanges,
  documentFilters,
  newDocument,
  renewalFields,
} from '@foredue/domain/schemas/documents';
import {Router} from 'express';
import {CREATED, answer, idIn, write} from '../http/handlers.js';
import {parse} from '../http/refusals.js';
import {
  changeDocument,
  createDocument,
  deleteDocument,
  findDocument,
  listVersions,
} from './documents.js';
import {countByStatus, listDocumentsAsJson} from './listing.js';
import {renewDocument} from './renewal.js';
import {presentDocument} from './rows.js';

export const documentRoutes = Router()
  .get(
    '/documents',
    answer((context, {query}) =>
      listDocumentsAsJson(context, parse(documentFilters, query), query),
    ),
  )
  .get(
    '/documents/counts',
    answer((context, {query}) =>
      countByStatus(context, parse(documentFilters, query)),
    ),
  )
  .post(
    '/documents',
    write(
      (context, {body}) => createDocument(context, parse(newDocument, body)),
      CREATED,
    ),
  )
  .get(
    '/documents/:id',
    answer(async (context, request) =>
      presentDocument(context, await findDocument(context, idIn(request))),
    ),
  )
  .get(
    '/documents/:id/versions',
    answer((context, request) => listVersions(context, idIn(request))),
  )
  .patch(
    '/documents/:id',
    write((context, request) =>
      changeDocument(
        context,
        idIn(request),
        parse(documentChanges, request.body),
      ),
    ),
  )
  .post(
    '/documents/:id/renew',
    write(
      (context, request) =>
        renewDocument(
          context,
          idIn(request),
          parse(renewalFields, request.body),
        ),
      CREATED,
    ),
  )
  .delete(
    '/documents/:id',
    write((context, request) => deleteDocument(context, idIn(request))),
  );
