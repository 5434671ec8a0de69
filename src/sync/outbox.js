// The one path that writes to documents, expenses and messages take: an edit is
// stored, shown as waiting, sent, and dropped once the records hold its result.
import {ApiError} from '../api/client';
import {openEditQueue} from '../stores/editQueue';
import {splitOffFiles, undoes} from './attachments';
import {resultIdOf} from './edits';
import {createEditSender} from './editSender';
import {confirmedEffectOf} from './effects';

// How long a form stays open for the server's word before its edit just waits.
const PATIENCE_MS = 4000;

const waitAtMost = (ms, work) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, ms);
    work.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });

/** `onSettled` is called when the server has answered a run of edits. */
export async function openOutbox(services, onSettled) {
  const {connection, session, person, queries, records, uploads} = services;
  const queue = await openEditQueue(services);
  const flush = createEditSender(services, queue, {onAccepted, onSettled});
  const queuedFiles = () => queue.all().flatMap(edit => edit.file ?? []);

  queuedFiles().forEach(({localKey, ...file}) => uploads.note(localKey, file));
  if (queue.wasRead && queuedFiles().length === 0) {
    // All that is there was picked in a form that was never saved.
    await uploads.removeAll();
  }

  /** Removes the edits, and those of their files that no other edit needs. */
  async function drop(edits) {
    await queue.remove(edits);
    for (const {localKey} of edits.flatMap(edit => edit.file ?? [])) {
      if (!queuedFiles().some(file => file.localKey === localKey)) {
        await uploads.remove(localKey);
      }
    }
  }

  async function onAccepted(edit, {overwritten = [], ...saved}) {
    // An answer that is still on its way may predate the edit, and would undo it.
    queries.cancelQueries({queryKey: ['server']});
    const {byId} = records.store.getState();
    await records.updateByOwnEdit(confirmedEffectOf(edit, saved, byId));
    await drop(queue.all().filter(attachment => undoes(edit, attachment)));
    await (overwritten.length > 0
      ? queue.update(edit, {state: 'overwrote', overwritten})
      : drop([edit]));
  }

  /**
   * Stores the edit, then sends it if it can. Resolves to {id, isWaiting},
   * or rejects with the server's refusal, which leaves nothing in the queue.
   */
  async function save(draft) {
    const batch = await queue.add(splitOffFiles(draft, uploads));
    // After a restart, a waiting edit shows only on top of its record.
    await records.touch(draft.id);
    if (connection.isOnline()) {
      await waitAtMost(PATIENCE_MS, flush());
    }
    session.requireCurrent(person);
    const {state, refusal} = queue.find(batch[0]) ?? {};
    if (state === 'refused') {
      // The form still holds what was typed, files and all.
      await queue.remove(batch);
      throw new ApiError(refusal.code, refusal);
    }
    return {id: resultIdOf(draft), isWaiting: state === 'waiting'};
  }

  async function retry(edit) {
    const {file} = edit;
    if (file) {
      // The server removes a file that has stayed unattached for long.
      uploads.forgetUpload(file.localKey);
    }
    await queue.update(edit, {
      state: 'waiting',
      serverErrors: 0,
      retryAt: 0,
      file: file && {...file, fileKey: null},
    });
    await connection.checkIfOffline();
    await flush();
  }

  /** Edits that needed it are then sent, refused and set aside in their turn. */
  async function discard(edit) {
    await drop([edit]);
    flush();
  }

  const unsent = () => queue.all().filter(({state}) => state !== 'overwrote');

  return {store: queue.store, unsent, flush, save, retry, discard};
}
