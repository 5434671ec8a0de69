import {
  documentChanges,
  documentDeletion,
  documentFilters,
  newDocument,
  renewalFields,
  selection,
  selectionChanges,
} from '@foredue/domain/schemas/documents';
import {Router} from 'express';
import {CREATED, answer, idIn, write} from '../core/http/handlers.js';
import {untilChanged} from '../core/http/untilChanged.js';
import {parse, parseWithAmounts} from '../core/http/refusals.js';
import {filesOf} from '../files/files.js';
import {deleteDocument} from './deletion.js';
import {changeDocument, createDocument} from './documents.js';
import {countByStatus, listDocuments} from './listing.js';
import {findDocumentOrThrow} from './reads.js';
import {renewDocument, undoRenewal} from './renewal.js';
import {presentDocument} from './rows.js';
import {changeSelected, deleteSelected} from './selections.js';
import {listVersions} from './versions.js';

const onDocument = (work, schema) => async (context, request) => {
  const document = await findDocumentOrThrow(context, idIn(request));
  return work(
    context,
    document,
    parseWithAmounts(context, schema, request.body, document),
  );
};

async function listFiles(context, request) {
  const document = await findDocumentOrThrow(context, idIn(request));
  const items = (await filesOf(context, document)).map(({key, name, size}) => ({
    fileKey: key,
    name,
    size,
  }));
  return {items, nextCursor: null};
}

export const documentRoutes = Router()
  .get(
    '/documents',
    answer((context, {query}) =>
      listDocuments(context, parse(documentFilters, query), query),
    ),
  )
  .get(
    '/documents/counts',
    answer(
      untilChanged((context, {query}) =>
        countByStatus(context, parse(documentFilters, query)),
      ),
    ),
  )
  .post(
    '/documents',
    write(
      (context, {body}) =>
        createDocument(
          context,
          parseWithAmounts(context, newDocument, body, context.workspace),
        ),
      CREATED,
    ),
  )
  .patch(
    '/documents',
    write((context, {body}) =>
      changeSelected(context, parse(selectionChanges, body)),
    ),
  )
  .delete(
    '/documents',
    write((context, {body}) => deleteSelected(context, parse(selection, body))),
  )
  .get(
    '/documents/:id',
    answer(async (context, request) =>
      presentDocument(
        context,
        await findDocumentOrThrow(context, idIn(request)),
      ),
    ),
  )
  .get(
    '/documents/:id/versions',
    answer((context, request) => listVersions(context, idIn(request))),
  )
  .get('/documents/:id/files', answer(listFiles))
  .patch('/documents/:id', write(onDocument(changeDocument, documentChanges)))
  .post(
    '/documents/:id/renew',
    write(onDocument(renewDocument, renewalFields), CREATED),
  )
  .post(
    '/documents/:id/undo-renewal',
    write(async (context, request) =>
      undoRenewal(context, await findDocumentOrThrow(context, idIn(request))),
    ),
  )
  .delete(
    '/documents/:id',
    write(onDocument(deleteDocument, documentDeletion)),
  );
