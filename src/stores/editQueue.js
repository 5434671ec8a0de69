import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand';
import {ApiError} from '../api/client';
import {openScopedStorage} from './scopedStorage';

/**
 * The edits of one person in one workspace, in order. Each is on disk before
 * it shows here. Its `state` is 'waiting', 'refused' (with `refusal`), or
 * 'overwrote' (sent, with `overwritten`, and kept until its author has read that).
 */
export async function openEditQueue({device, person}) {
  const storage = openScopedStorage(
    device.storage.outbox,
    person.scope,
    'edits',
  );
  const entries = await storage.readAll().catch(() => null);
  const wasRead = entries !== null;
  const stored = (entries ?? [])
    .map(([, edit]) => edit)
    .sort((one, other) => one.order - other.order);
  const store = createStore(() => ({edits: stored}));
  const all = () => store.getState().edits;
  const find = ({key}) => all().find(edit => edit.key === key);
  let lastOrder = stored.at(-1)?.order ?? 0;

  /** Edits that are added together share a `batch`. */
  async function add(drafts) {
    if (!wasRead) {
      // They would overtake the edits that are on the disk.
      throw new ApiError('storage');
    }
    const batch = uuid();
    const edits = drafts.map(draft => ({
      ...draft,
      key: uuid(),
      batch,
      order: ++lastOrder,
      state: 'waiting',
      authorUid: person.uid,
      madeAt: new Date().toISOString(),
    }));
    await storage
      .write(edits.map(edit => [edit.key, edit]))
      .catch(() => Promise.reject(new ApiError('storage')));
    store.setState({edits: [...all(), ...edits]});
    return edits;
  }

  // If the disk fails in these two, the next launch sends the edit again and
  // gets the same answer. So they go on, and a full disk holds nothing up.

  async function update(edit, changes) {
    const current = find(edit);
    if (current) {
      const next = {...current, ...changes};
      store.setState({
        edits: all().map(each => (each === current ? next : each)),
      });
      await storage.write([[edit.key, next]]).catch(() => {});
    }
  }

  async function remove(edits) {
    const keys = edits.map(edit => edit.key);
    store.setState({edits: all().filter(({key}) => !keys.includes(key))});
    await storage.remove(keys).catch(() => {});
  }

  return {store, wasRead, all, find, add, update, remove};
}
