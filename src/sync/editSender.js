// Takes waiting edits to the server, and notes in the queue how each one went.
import pLimit from 'p-limit';
import {sendEdit} from '../api/edits';
import {bodyToSend} from './attachments';
import {nextToSend, nextToUpload} from './ordering';

// An edit that keeps breaking the server is set aside for its author to look at.
const MAX_SERVER_ERRORS = 10;
const REST_AFTER_FAILED_UPLOAD_MS = 2 * 60_000;

/** Then nothing is left to do if that record has gone. */
const deletesOnlyItsRecord = ({action, scope, id, lastingId = id}) =>
  action === 'delete' && scope !== 'future' && lastingId === id;

/**
 * Gives `flush()`, which sends all that can go and resolves when that is done.
 * Files upload alongside, and each is attached when it has arrived.
 */
export function createEditSender(services, queue, {onAccepted, onSettled}) {
  const {connection, uploads, closing} = services;
  const client = services.client.cancelledBy(closing);
  const sendingQueue = pLimit(1);
  const uploadingQueue = pLimit(1);
  const canWork = () => connection.isOnline() && !closing.aborted;

  const setAside = (edit, {code, status, message, fields}) =>
    queue.update(edit, {
      state: 'refused',
      refusal: {code, status, message, fields},
    });

  async function noteFailure(edit, error) {
    if (error.status === 404 && deletesOnlyItsRecord(edit)) {
      await onAccepted(edit, {});
    } else if (error.isRefusal) {
      await setAside(edit, error);
    } else if (canWork() && (await connection.checkHealth())) {
      const serverErrors = (edit.serverErrors ?? 0) + 1;
      await (serverErrors < MAX_SERVER_ERRORS
        ? queue.update(edit, {serverErrors})
        : setAside(edit, error));
    }
  }

  /** Gives whether the edit was settled, one way or the other. */
  async function send(edit) {
    await sendEdit(client, {...edit, body: bodyToSend(edit)}).then(
      answer => onAccepted(edit, answer || {}),
      error => noteFailure(edit, error),
    );
    return queue.find(edit)?.state !== 'waiting';
  }

  // These go last, since one that hangs ends a run by looking like a lost signal.
  const failedBefore = new Set();
  const nextBesides = failedKeys =>
    nextToSend(queue.all(), [...failedBefore]) ??
    nextToSend(queue.all(), failedKeys);

  async function sendWaiting() {
    // One that fails is passed over until the next time, with those that need it.
    const failedKeys = [];
    let hasSettledAny = false;
    let edit = nextBesides(failedKeys);
    while (edit && canWork()) {
      if (await send(edit)) {
        hasSettledAny = true;
      } else {
        failedKeys.push(edit.key);
        failedBefore.add(edit.key);
      }
      edit = nextBesides(failedKeys);
    }
    if (hasSettledAny && !closing.aborted) {
      onSettled();
    }
  }

  async function noteUploadFailure(edit, error) {
    await connection.checkIfOffline();
    // When it is the signal that went, the file goes as soon as that is back.
    if (error.isRefusal) {
      await setAside(edit, error);
    } else if (canWork()) {
      const retryAt = Date.now() + REST_AFTER_FAILED_UPLOAD_MS;
      await queue.update(edit, {uploadFailed: true, retryAt});
    }
  }

  const upload = edit =>
    uploads.upload(edit.file.localKey).then(
      fileKey =>
        queue.update(edit, {
          file: {...edit.file, fileKey},
          uploadFailed: false,
        }),
      error => noteUploadFailure(edit, error),
    );

  async function uploadWaiting() {
    let edit = nextToUpload(queue.all(), Date.now());
    while (edit && canWork()) {
      await upload(edit);
      sendingQueue(sendWaiting);
      edit = nextToUpload(queue.all(), Date.now());
    }
  }

  return function flush() {
    uploadingQueue(uploadWaiting);
    return sendingQueue(sendWaiting);
  };
}
