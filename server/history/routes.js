import compression from 'compression';
import {Router} from 'express';
import {answer, idIn, write} from '../core/http/handlers.js';
import {findDocumentOrThrow} from '../documents/reads.js';
import {findExpenseOrThrow} from '../expenses/expenses.js';
import {deleteForGood, listBin, restoreFromBin} from './bin.js';
import {listChanges} from './changes.js';
import {listActivity, listHistory} from './history.js';

const showHistory = (kind, find) =>
  answer(async (context, request) =>
    listHistory(
      context,
      kind,
      await find(context, idIn(request)),
      request.query,
    ),
  );

const restore = kind =>
  write((context, request) => restoreFromBin(context, kind, idIn(request)));

export const historyRoutes = Router()
  .get(
    '/changes',
    compression(),
    answer((context, {query}) => listChanges(context, query)),
  )
  .get(
    '/history',
    answer((context, {query}) => listActivity(context, query)),
  )
  .get('/documents/:id/history', showHistory('document', findDocumentOrThrow))
  .get('/expenses/:id/history', showHistory('expense', findExpenseOrThrow))
  .get(
    '/bin',
    answer((context, {query}) => listBin(context, query)),
  )
  .delete(
    '/bin/:id',
    write((context, request) => deleteForGood(context, idIn(request))),
  )
  .post('/documents/:id/restore', restore('document'))
  .post('/expenses/:id/restore', restore('expense'))
  .post('/companies/:id/restore', restore('company'));
