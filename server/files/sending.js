import {pipeline} from 'node:stream/promises';
import {typeOf} from '@foredue/domain/files';
import {notFound} from '../core/http/refusals.js';
import {openPart} from './fileStore.js';

export async function stream(content, response) {
  // Newer Nodes refuse to pipe into a closed stream, and leave the source open.
  if (response.closed) {
    content.destroy?.();
    return;
  }
  try {
    await pipeline(content, response);
  } catch (error) {
    // A phone that closes a file before it has all arrived is no fault.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}

export async function sendFile(response, {key, name, size}) {
  const content = await openPart(response.locals.context, key, 'original');
  response.attachment(name).type(typeOf(key)).set('Content-Length', size);
  await stream(content, response);
}

export async function sendPicture(response, key, part) {
  const content = await openPart(response.locals.context, key, part);
  await stream(content, response.type('jpeg'));
}

export async function sendThumbnail(response, file) {
  if (file.thumbnail !== 'ready') {
    throw notFound();
  }
  await sendPicture(response, file.key, 'thumbnail');
}
