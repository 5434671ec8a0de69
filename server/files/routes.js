import {fileKey} from '@foredue/domain/schemas/fields';
import {Router} from 'express';
import {findDocument} from '../documents/documents.js';
import {CREATED, answer, idIn} from '../http/handlers.js';
import {notFound} from '../http/refusals.js';
import {filesOf, findFile} from './files.js';
import {sendFile, sendThumbnail} from './sending.js';
import {uploadFile} from './upload.js';

const serve =
  send =>
  async ({params}, response) => {
    if (!fileKey.safeParse(params.key).success) {
      throw notFound();
    }
    await send(response, await findFile(response.locals.context, params.key));
  };

async function listFiles(context, request) {
  const document = await findDocument(context, idIn(request));
  const items = (await filesOf(context, document)).map(({key, name, size}) => ({
    fileKey: key,
    name,
    size,
  }));
  return {items, nextCursor: null};
}

export const fileRoutes = Router()
  .post('/files', answer(uploadFile, CREATED))
  .get('/files/:key', serve(sendFile))
  .get('/files/:key/thumbnail', serve(sendThumbnail))
  .get('/documents/:id/files', answer(listFiles));
