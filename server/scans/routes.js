import {newScan} from '@foredue/domain/schemas/documents';
import {Router} from 'express';
import {CREATED, answer, idIn, write} from '../core/http/handlers.js';
import {firstOrThrow, parse} from '../core/http/refusals.js';
import {sendPicture} from '../files/sending.js';
import {pagePartOf} from './reading.js';
import {findScanOrThrow, startScan} from './scans.js';

async function showPage(request, response) {
  const scan = await findScanOrThrow(response.locals.context, idIn(request));
  const {page} = await firstOrThrow(
    (scan.pages ?? []).filter(
      each => String(each.page) === request.params.page,
    ),
  );
  await sendPicture(response, scan.fileKey, pagePartOf(scan, page));
}

export const scanRoutes = Router()
  .post(
    '/scans',
    write(
      (context, {body}) => startScan(context, parse(newScan, body)),
      CREATED,
    ),
  )
  .get(
    '/scans/:id',
    answer((context, request) => findScanOrThrow(context, idIn(request))),
  )
  .get('/scans/:id/pages/:page', showPage);
