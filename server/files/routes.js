import {fileKey} from '@foredue/domain/schemas/fields';
import {Router} from 'express';
import {CREATED, answer} from '../core/http/handlers.js';
import {notFound} from '../core/http/refusals.js';
import {findFileOrThrow} from './files.js';
import {sendFile, sendThumbnail} from './sending.js';
import {uploadFile} from './upload.js';

const serve =
  send =>
  async ({params}, response) => {
    if (!fileKey.safeParse(params.key).success) {
      throw notFound();
    }
    await send(
      response,
      await findFileOrThrow(response.locals.context, params.key),
    );
  };

export const fileRoutes = Router()
  .post('/files', answer(uploadFile, CREATED))
  .get('/files/:key', serve(sendFile))
  .get('/files/:key/thumbnail', serve(sendThumbnail));
