import {safeFileName} from '@foredue/domain/files';
import {
  importChanges,
  rowCorrection,
  rowFilters,
} from '@foredue/domain/schemas/imports';
import {Router} from 'express';
import {CREATED, answer, idIn, write} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {
  changeImport,
  correctRow,
  describeImport,
  findImportOrThrow,
  leftOutCsv,
  listImports,
  listRows,
  startImport,
} from './previews.js';
import {commitImport} from './saving.js';
import {undoImport} from './undoing.js';

async function sendLeftOut(request, response) {
  const {context} = response.locals;
  const found = await findImportOrThrow(context, idIn(request));
  response
    .attachment(`${safeFileName(found.name)}.csv`)
    .send(await leftOutCsv(context, found));
}

export const importRoutes = Router()
  .get(
    '/imports',
    answer((context, {query}) => listImports(context, query)),
  )
  .post('/imports', answer(startImport, CREATED))
  .get(
    '/imports/:id',
    answer((context, request) => describeImport(context, idIn(request))),
  )
  .patch(
    '/imports/:id',
    answer((context, request) =>
      changeImport(context, idIn(request), parse(importChanges, request.body)),
    ),
  )
  .delete(
    '/imports/:id',
    write((context, request) => undoImport(context, idIn(request))),
  )
  .get(
    '/imports/:id/rows',
    answer((context, request) =>
      listRows(
        context,
        idIn(request),
        parse(rowFilters, request.query),
        request.query,
      ),
    ),
  )
  .patch(
    '/imports/:id/rows/:key',
    answer((context, request) =>
      correctRow(
        context,
        idIn(request),
        request.params.key,
        parse(rowCorrection, request.body),
      ),
    ),
  )
  .get('/imports/:id/left-out', sendLeftOut)
  .post(
    '/imports/:id/commit',
    answer((context, request) => commitImport(context, idIn(request))),
  );
