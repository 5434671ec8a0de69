import {newPaper} from '@foredue/domain/schemas/documents';
import {Router} from 'express';
import {
  CREATED,
  answer,
  idIn,
  write,
  writeSecret,
} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {describeForwarding, replaceForwarding} from './forwarding.js';
import {addPaper, discardPaper, listPapers, readPaper} from './papers.js';

export const paperRoutes = Router()
  .get(
    '/papers',
    answer((context, {query}) => listPapers(context, query)),
  )
  .post(
    '/papers',
    write(
      (context, {body}) => addPaper(context, parse(newPaper, body)),
      CREATED,
    ),
  )
  .post(
    '/papers/:id/read',
    write((context, request) => readPaper(context, idIn(request))),
  )
  .delete(
    '/papers/:id',
    write((context, request) => discardPaper(context, idIn(request))),
  )
  .get('/forwarding', answer(describeForwarding))
  .post('/forwarding', writeSecret(replaceForwarding));
