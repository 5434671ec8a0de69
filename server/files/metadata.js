import {FILE_TYPES, typeOf} from '@foredue/domain/files';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {notFound} from '../core/http/refusals.js';
import {contentOf} from './files.js';
import {sendFile} from './sending.js';

// A photo takes far more memory decoded than on disk.
const oneAtATime = pLimit(1);

// sharp leaves out all metadata unless it is asked to keep some.
const upright = bytes =>
  sharp(bytes, {failOn: 'none'})
    .autoOrient()
    .jpeg({quality: 92, force: false})
    .toBuffer();

/** Sends a picture without the place, author and device that a camera records. */
export async function sendWithoutMetadata(response, file) {
  const {context} = response.locals;
  if (typeOf(file.key) === FILE_TYPES.pdf) {
    await sendFile(response, file);
    return;
  }
  const picture = await oneAtATime(async () => {
    const {bytes} = await contentOf(context, file.key);
    // One that cannot be decoded cannot be cleaned either, so it is not handed out.
    return upright(bytes).catch(() => Promise.reject(notFound()));
  });
  response.attachment(file.name).type(typeOf(file.key)).send(picture);
}
