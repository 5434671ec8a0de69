import {retry} from 'es-toolkit';
import {Refusal} from '../core/http/refusals.js';
import {createBucketStore} from './bucketStore.js';
import {createFolderStore} from './folderStore.js';

/**
 * A key has parts: 'original', which is never changed, and the pictures made
 * from it.
 * - `write(key, part, content)` stores a stream or a list of buffers, whole or
 *   not at all
 * - `read(key, part)` gives a stream, and rejects if there is no such part
 * - `remove(key)` removes every part, if there are any
 */
export const createFileStore = settings =>
  settings.S3_BUCKET
    ? createBucketStore(settings)
    : createFolderStore(settings.FILES_DIR);

/** Logs the store's trouble, and gives a refusal that does not blame the file. */
export function filesUnavailable({log}, error) {
  log.error({err: error}, 'the file store failed');
  // A scan fails with its error's `reason`.
  return Object.assign(new Refusal(503, 'files_unavailable'), {
    reason: 'unavailable',
  });
}

/** Runs `work(fileStore)`, up to three times. Throws `filesUnavailable` if all fail. */
export async function withFileStore(context, work) {
  try {
    return await retry(() => work(context.fileStore), {retries: 2, delay: 200});
  } catch (error) {
    throw filesUnavailable(context, error);
  }
}

export const openPart = (context, key, part) =>
  withFileStore(context, store => store.read(key, part));

export const storePart = (context, key, part, bytes) =>
  withFileStore(context, store => store.write(key, part, [bytes]));
