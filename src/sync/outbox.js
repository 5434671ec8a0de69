// The one path that writes to documents, expenses and messages take: an edit is
// stored, shown as waiting, sent, and dropped once the copy holds its result.
import {latestVersionOf} from '@foredue/domain/records';
import {partition} from 'es-toolkit';
import {createStore} from 'zustand';
import {ApiError} from '../api/client';
import {isUnsent, openEditQueue} from '../stores/editQueue';
import {splitOffFiles, undoes} from './attachments';
import {createEditSender} from './editSender';
import {addingPaper, isAboutRecord, resultIdOf, seenValuesOf} from './edits';
import {withEdits} from './effects';
import {unpaidAfter} from './seriesEffects';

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
  const {connection, session, person, copy, uploads} = services;
  const queue = await openEditQueue(services);
  const flush = createEditSender(services, queue, {onAccepted, onSettled});
  const editedCopy = () =>
    withEdits(copy.store.getState().records, queue.all());
  const shown = createStore(editedCopy);
  const showAgain = () => shown.setState(editedCopy(), true);
  queue.store.subscribe(showAgain);
  copy.store.subscribe(
    (now, before) => now.records !== before.records && showAgain(),
  );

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

  async function onAccepted(edit, {overwritten = []}) {
    await drop(queue.all().filter(attachment => undoes(edit, attachment)));
    await (isAboutRecord(edit)
      ? queue.update(edit, {state: 'sent', overwritten})
      : drop([edit]));
  }

  /** Lets go of the edits that had been sent when a pull began, once that has succeeded. */
  async function settleSentBy(pull) {
    const sent = queue.all().filter(({state}) => state === 'sent');
    if ((await pull()) && sent.length > 0) {
      const [toReview, done] = partition(
        sent,
        edit => edit.overwritten.length > 0,
      );
      await Promise.all([
        drop(done),
        ...toReview.map(edit => queue.update(edit, {state: 'overwrote'})),
      ]);
    }
  }

  /** An edit for "all future ones" also says what its author saw of those. */
  function withLaterSeen(draft) {
    const {byId, expense} = shown.getState();
    if (draft.scope !== 'future' || !byId.has(draft.id)) {
      return draft;
    }
    const previousOfLater = Object.fromEntries(
      unpaidAfter(byId.get(draft.id), expense).map(each => [
        each.id,
        seenValuesOf(each),
      ]),
    );
    return {...draft, body: {previous: {}, ...draft.body, previousOfLater}};
  }

  const unsentWith = edit =>
    queue.all().filter(each => isUnsent(each) && each.batch === edit.batch);

  /**
   * Stores the edit, then sends it if it can. Resolves to {id, isWaiting},
   * or rejects with the server's refusal, which leaves nothing in the queue.
   * It can take the place of a refused one, which it is `redoing`.
   */
  async function save(draft, redoing) {
    const batch = await queue.add(
      splitOffFiles(withLaterSeen(draft), uploads),
      // The edits that wait for what it makes must still come after it.
      redoing?.makes.length > 0 ? redoing : undefined,
    );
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
    if (redoing) {
      await drop(unsentWith(redoing));
      flush();
    }
    return {
      id: resultIdOf(draft),
      isWaiting: state === 'waiting',
      filesLeft: unsentWith(batch[0]).filter(({file}) => file).length,
    };
  }

  async function addPapers(localKeys) {
    await queue.add(
      localKeys.map(key => addingPaper(key, uploads.find(key).name)),
    );
    flush();
  }

  async function retry(edit) {
    const {file} = edit;
    if (file) {
      // The server removes a file that has stayed unattached for long.
      uploads.forgetUpload(file.localKey);
    }
    const newest =
      edit.action !== 'renew' &&
      latestVersionOf(id => shown.getState().byId.get(id), edit.lastingId);
    await queue.update(edit, {
      id: newest ? newest.id : edit.id,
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

  return {
    store: queue.store,
    /** A store of the copy's records with the edits made, which is what screens show. */
    shown,
    unsent: () => queue.all().filter(isUnsent),
    unsentWith,
    flush,
    save,
    addPapers,
    retry,
    discard,
    settleSentBy,
  };
}
