// The one path that writes to documents, expenses and messages take.
import {sendEdit} from '../api/edits';
import {openEditQueue} from '../stores/editQueue';
import {isLocalKey} from '../stores/uploads';
import {
  resultIdOf,
  splitOffFiles,
  undoesAttachment,
  withFileKeys,
} from './edits';
import {effectOf} from './effects';

// How long a form stays open for the server's word before its edit just waits.
const PATIENCE_MS = 4000;
// An edit that keeps breaking the server is set aside, to let the rest through.
const MOST_SERVER_ERRORS = 10;

const needs = (edit, earlier) =>
  earlier.order < edit.order && earlier.body?.id === edit.id;

export async function openOutbox(services, onSettled) {
  const {client, connection, records, uploads} = services;
  const queue = await openEditQueue(services);
  // For each edit whose author is still looking at the form, how to answer.
  const listeners = new Map();
  let sending = Promise.resolve();
  let isClosed = false;

  const files = queue.all().flatMap(edit => edit.file ?? []);
  files.forEach(({localKey, name}) => uploads.note(localKey, {name}));
  if (files.length === 0) {
    await uploads.removeAll();
  }

  /** The edit, and those that are about a record that it would have made. */
  const withDependents = edit => [
    edit,
    ...queue
      .all()
      .filter(later => needs(later, edit))
      .flatMap(withDependents),
  ];

  async function drop(edits) {
    await queue.remove(edits);
    await Promise.all(
      edits.map(({file}) => file && uploads.remove(file.localKey)),
    );
  }

  async function accept(edit, {overwritten = [], ...saved}) {
    const {seen = [], gone} = effectOf(edit, records.store.getState().byId);
    const confirmed = each =>
      each.id === saved.id ? {...saved, kind: edit.kind} : each;
    records.update({seen: seen.map(confirmed), gone});
    await (overwritten.length > 0
      ? queue.update(edit, {state: 'overwrote', overwritten})
      : drop([edit]));
    listeners.get(edit.key)?.(null);
  }

  async function refuse(edit, error) {
    const listener = listeners.get(edit.key);
    if (listener) {
      // The form still holds what was typed, files and all.
      listener(error);
      await queue.remove(queue.all().filter(({batch}) => batch === edit.batch));
    } else {
      const {message, fields} = error;
      await queue.update(edit, {state: 'refused', refusal: {message, fields}});
    }
  }

  /** Gives whether the edits after this one may go on. */
  async function send(edit) {
    let isUploading = Boolean(edit.file);
    try {
      await (isUploading && uploads.upload(edit.file.localKey));
      isUploading = false;
      const body = withFileKeys(edit.body, keys =>
        keys.map(uploads.bestKeyOf).filter(key => !isLocalKey(key)),
      );
      await accept(edit, (await sendEdit(client, {...edit, body})) || {});
    } catch (error) {
      const serverErrors =
        (edit.serverErrors ?? 0) + (error.status === 500 ? 1 : 0);
      if (edit.action === 'delete' && error.status === 404) {
        await accept(edit, {});
      } else if (error.isRefusal || serverErrors >= MOST_SERVER_ERRORS) {
        await refuse(edit, error);
      } else {
        await queue.update(edit, {serverErrors, uploadFailed: isUploading});
        return isUploading;
      }
    }
    return true;
  }

  /** In order, except that a file whose upload has failed before goes last. */
  function nextEdit(tried) {
    const ready = queue
      .all()
      .filter(edit => edit.state === 'waiting' && !tried.has(edit.key))
      .filter(edit => !queue.all().some(earlier => needs(edit, earlier)));
    return ready.find(edit => !edit.uploadFailed) ?? ready[0];
  }

  async function sendWaiting() {
    const tried = new Set();
    let edit = nextEdit(tried);
    while (edit && !isClosed && connection.isOnline() && (await send(edit))) {
      tried.add(edit.key);
      edit = nextEdit(tried);
    }
    if (tried.size > 0 && !isClosed) {
      onSettled();
    }
  }

  function flush() {
    sending = sending.then(sendWaiting, sendWaiting);
    return sending;
  }

  /** The server's refusal if it comes soon, else null. */
  function refusalOf({key}) {
    return new Promise(resolve => {
      const timer = setTimeout(() => answer(null), PATIENCE_MS);
      function answer(refusal) {
        clearTimeout(timer);
        listeners.delete(key);
        resolve(refusal);
      }
      listeners.set(key, answer);
      flush().finally(() => answer(null));
    });
  }

  return {
    store: queue.store,
    flush,

    /**
     * Stores the edit, then sends it if it can. Resolves to {id, isWaiting},
     * or rejects with the server's refusal, which leaves nothing in the queue.
     */
    async save(draft) {
      await drop(
        queue.all().filter(earlier => undoesAttachment(draft, earlier)),
      );
      const [edit] = await queue.add(splitOffFiles(draft, uploads));
      const refusal = connection.isOnline() && (await refusalOf(edit));
      if (refusal) {
        throw refusal;
      }
      const isWaiting = queue
        .all()
        .some(({key, state}) => key === edit.key && state === 'waiting');
      return {id: resultIdOf(edit), isWaiting};
    },
    async retry(edit) {
      await queue.update(edit, {state: 'waiting', serverErrors: 0});
      await connection.checkIfOffline();
      await flush();
    },
    discard: edit => drop(withDependents(edit)),
    close() {
      isClosed = true;
    },
  };
}
