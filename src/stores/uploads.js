import {FILE_TYPES, MOST_FILE_BYTES, typeOf} from '@foredue/domain/files';
import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand';
import {ApiError} from '../api/client';
import {uploadFile} from '../api/files';
import {wait} from '../utils/wait';

const RETRY_DELAYS_MS = [500, 1000, 2000];

/** Until the server has given a file its key, it goes by a local one. */
export const isLocalKey = fileKey => fileKey.startsWith('local-');

function requireAcceptable(extension, size) {
  const problem =
    (!extension && 'file_type') ||
    (size === 0 && 'file_empty') ||
    (size > MOST_FILE_BYTES && 'file_too_large');
  if (problem) {
    throw new ApiError(problem);
  }
}

/**
 * Picked files and their progress: {name, progress, error, fileKey} by local
 * key. It is no queue: what still has to be uploaded is known to the outbox.
 */
export function createUploads({device, person, client, connection, downloads}) {
  const store = createStore(() => ({}));
  const sending = new Map();
  const folder = `outbox/${person.scope}`;
  const pathOf = localKey => `${folder}/${localKey}`;

  const note = (localKey, state) =>
    store.setState(all => ({[localKey]: {...all[localKey], ...state}}));

  async function sendOnce(localKey) {
    await connection.checkIfOffline();
    const path = pathOf(localKey);
    const {fileKey} = await uploadFile(client, {
      part: await device.files.formPart({
        path,
        name: localKey,
        type: typeOf(localKey),
      }),
      name: store.getState()[localKey].name,
      onProgress: progress => note(localKey, {progress}),
    });
    await downloads.adopt(await device.files.uriOf(path), fileKey);
    return fileKey;
  }

  async function sendWithRetries(localKey, [delay, ...laterDelays]) {
    note(localKey, {progress: 0, error: null});
    try {
      const fileKey = await sendOnce(localKey);
      note(localKey, {fileKey, progress: null});
      return fileKey;
    } catch (error) {
      if (error.isRefusal || !delay) {
        sending.delete(localKey);
        note(localKey, {error, progress: null});
        throw error;
      }
      await wait(delay);
      return sendWithRetries(localKey, laterDelays);
    }
  }

  return {
    store,
    pathOf,
    note,
    /** Copies a picked file to where the system won't clear it. */
    async keep(picked) {
      const extension = Object.keys(FILE_TYPES).find(
        each => FILE_TYPES[each] === picked.type,
      );
      const localKey = `local-${uuid()}.${extension}`;
      const {size} = await device.files.keep(picked, pathOf(localKey));
      requireAcceptable(extension, size);
      note(localKey, {name: picked.name});
      return localKey;
    },
    /** Resolves to the server's key. Asking again does not upload again. */
    upload(localKey) {
      if (!sending.has(localKey)) {
        sending.set(localKey, sendWithRetries(localKey, RETRY_DELAYS_MS));
      }
      return sending.get(localKey);
    },
    /** The server's key for a file, as soon as it has one. */
    bestKeyOf: fileKey => store.getState()[fileKey]?.fileKey ?? fileKey,
    remove: localKey => device.files.remove(pathOf(localKey)),
    removeAll: () => device.files.remove(folder),
  };
}
