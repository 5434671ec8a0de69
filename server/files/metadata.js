import {FILE_TYPES, typeOf} from '@foredue/domain/files';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {notFound} from '../core/http/refusals.js';
import {createTurns} from '../core/jobs/turns.js';
import {openPart} from './fileStore.js';
import {contentOf} from './files.js';
import {sendFile} from './sending.js';

// A photo takes far more memory decoded than on disk.
const oneAtATime = pLimit(1);
const inTurn = createTurns();

// sharp leaves out all metadata unless it is asked to keep some.
const upright = bytes =>
  sharp(bytes, {failOn: 'none'})
    .autoOrient()
    .jpeg({quality: 92, force: false})
    .toBuffer();

const isPdf = key => typeOf(key) === FILE_TYPES.pdf;

/** Without the place, author and device that a camera records. One that cannot be decoded cannot be cleaned, so it is empty. */
const cleanPicture = (context, {key, workspaceId}) =>
  inTurn(workspaceId, () =>
    oneAtATime(async () =>
      upright((await contentOf(context, key)).bytes).catch(() =>
        Buffer.alloc(0),
      ),
    ),
  );

export const openWithoutMetadata = async (context, file) =>
  isPdf(file.key)
    ? openPart(context, file.key, 'original')
    : [await cleanPicture(context, file)];

export async function sendWithoutMetadata(response, file) {
  if (isPdf(file.key)) {
    await sendFile(response, file);
    return;
  }
  const picture = await cleanPicture(response.locals.context, file);
  if (picture.length === 0) {
    throw notFound();
  }
  response.attachment(file.name).type(typeOf(file.key)).send(picture);
}
