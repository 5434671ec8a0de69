import {FILE_TYPES, MAX_FILE_BYTES, typeOf} from '@foredue/domain/files';
import {debounce} from 'es-toolkit';
import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand';
import {ApiError} from '../api/client';
import {postFile} from '../api/files';
import {wait} from '../utils/wait';

const RETRY_DELAYS_MS = [500, 1000, 2000];

// An upload that has neither moved nor been answered for this long has hung.
const STALL_MS = 60_000;

/** Until the server has given a file its key, it goes by a local one. */
export const isLocalKey = fileKey => fileKey.startsWith('local-');

const problemWith = (extension, size) =>
  (!extension && 'file_type') ||
  (size === 0 && 'file_empty') ||
  (size > MAX_FILE_BYTES && 'file_too_large');

/**
 * Picked files and their progress: {name, progress, error, fileKey} by local
 * key. It is no queue: what still has to be uploaded is known to the outbox.
 */
export function createUploads(services) {
  const {device, person, connection, downloads, closing} = services;

  const store = createStore(() => ({}));
  const started = new Map();
  // What stops each upload that is on the wire.
  const stoppers = new Map();
  closing.addEventListener('abort', () =>
    stoppers.forEach(stopper => stopper.abort()),
  );
  const folder = `outbox/${person.scope}`;
  const pathOf = localKey => `${folder}/${localKey}`;
  const find = localKey => store.getState()[localKey];

  const note = (localKey, state) =>
    store.setState({[localKey]: {...find(localKey), ...state}});

  // What cannot be removed now goes with the whole folder at a later launch.
  const removePath = path => device.files.remove(path).catch(() => {});

  async function transfer(localKey, part) {
    const stopper = new AbortController();
    const stopIfStalled = debounce(() => stopper.abort(), STALL_MS);
    stoppers.set(localKey, stopper);
    stopIfStalled();
    try {
      const {fileKey} = await postFile(
        services.client.cancelledBy(stopper.signal),
        '/files',
        {
          part,
          name: find(localKey).name,
          onProgress(progress) {
            stopIfStalled();
            note(localKey, {progress});
          },
        },
      );
      return fileKey;
    } finally {
      stopIfStalled.cancel();
      stoppers.delete(localKey);
    }
  }

  async function sendOnce(localKey) {
    const path = pathOf(localKey);
    const uri = await device.files.uriOf(path);
    if (!uri) {
      throw new ApiError('file_missing');
    }
    await connection.checkIfOffline();
    const fileKey = await transfer(
      localKey,
      await device.files.formPart({
        path,
        name: localKey,
        type: typeOf(localKey),
      }),
    );
    // With no room for a copy, it is downloaded when it is opened.
    await downloads.adopt(uri, fileKey).catch(() => {});
    return fileKey;
  }

  async function sendWithRetries(localKey, [delay, ...laterDelays]) {
    note(localKey, {progress: 0, error: null});
    try {
      const fileKey = await sendOnce(localKey);
      note(localKey, {fileKey, progress: null});
      return fileKey;
    } catch (error) {
      if (
        error.isRefusal ||
        !delay ||
        closing.aborted ||
        !started.has(localKey)
      ) {
        started.delete(localKey);
        note(localKey, {error, progress: null});
        throw error;
      }
      await wait(delay);
      return sendWithRetries(localKey, laterDelays);
    }
  }

  function cancel(localKey) {
    started.delete(localKey);
    stoppers.get(localKey)?.abort();
  }

  return {
    store,
    pathOf,
    cancel,
    find,
    note,
    /** Copies a picked file to where the system won't clear it. */
    async keep(picked) {
      const extension = Object.keys(FILE_TYPES).find(
        each => FILE_TYPES[each] === picked.type,
      );
      const localKey = `local-${uuid()}.${extension}`;
      const {size} = await device.files.keep(picked, pathOf(localKey));
      const problem = problemWith(extension, size);
      if (problem) {
        await removePath(pathOf(localKey));
        throw new ApiError(problem);
      }
      note(localKey, {name: picked.name});
      return localKey;
    },
    /** Resolves to the server's key. Asking again does not upload again. */
    upload(localKey) {
      if (!started.has(localKey)) {
        started.set(localKey, sendWithRetries(localKey, RETRY_DELAYS_MS));
      }
      return started.get(localKey);
    },
    /** Makes the next `upload` send the file anew. */
    forgetUpload(localKey) {
      started.delete(localKey);
      note(localKey, {fileKey: null});
    },
    /** The server's key for a file, as soon as it has one. */
    bestKeyOf: fileKey => find(fileKey)?.fileKey ?? fileKey,
    remove(localKey) {
      cancel(localKey);
      note(localKey, {isRemoved: true});
      return removePath(pathOf(localKey));
    },
    removeAll: () => removePath(folder),
  };
}
