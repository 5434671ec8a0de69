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

/** The store's trouble, and not the file's. */
export class FilesUnavailable extends Refusal {
  constructor() {
    super(503, 'files_unavailable');
    // What a scan that meets it fails with.
    this.reason = 'unavailable';
  }
}

/** Runs `work(fileStore)`, again if it fails. Throws `FilesUnavailable` in the end. */
export async function withFileStore({fileStore, log}, work) {
  try {
    return await retry(() => work(fileStore), {retries: 2, delay: 200});
  } catch (error) {
    log.error({err: error}, 'the file store failed');
    throw new FilesUnavailable();
  }
}

export const openPart = (context, key, part) =>
  withFileStore(context, store => store.read(key, part));

export const storePart = (context, key, part, bytes) =>
  withFileStore(context, store => store.write(key, part, [bytes]));
