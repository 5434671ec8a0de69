import {compact, range} from 'es-toolkit';
import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand';
import {ApiError} from '../api/client';
import {openScopedStorage, scopesIn} from './scopedStorage';

const FORMAT = 2;

/** An edit of stored format 1 does not say its format, nor what it makes. */
const upgraded = edit =>
  edit.format
    ? edit
    : {...edit, format: FORMAT, makes: compact([edit.body?.id])};

const byOrder = (one, other) => one.order - other.order;

export const isUnsent = ({state}) => state === 'waiting' || state === 'refused';

const storageFor = (device, scope) =>
  openScopedStorage(device.storage.outbox, scope, 'edits');

/** How many of the person's edits are unsent, by workspace id. */
export async function countUnsent({device, person}) {
  const counts = {};
  for (const scope of await scopesIn(device.storage.outbox)) {
    const [uid, workspaceId] = scope.split('.');
    if (uid === person.uid) {
      counts[workspaceId] = (await storageFor(device, scope).readAll()).filter(
        ([, edit]) => isUnsent(edit),
      ).length;
    }
  }
  return counts;
}

/**
 * The edits of one person in one workspace, in order. Each is on disk before
 * it shows here. Its `state` is one of:
 *   waiting
 *   refused    with its `refusal`
 *   sent       until the copy has its result
 *   overwrote  with what was `overwritten`, until its author has read that
 */
export async function openEditQueue({device, person}) {
  const storage = storageFor(device, person.scope);
  const entries = await storage.readAll().catch(() => null);
  const wasRead = entries !== null;
  const stored = (entries ?? [])
    .map(([, edit]) => upgraded(edit))
    .sort(byOrder);
  const store = createStore(() => ({edits: stored}));
  const all = () => store.getState().edits;
  const find = ({key}) => all().find(edit => edit.key === key);
  let lastOrder = stored.at(-1)?.order ?? 0;

  /** Orders for some edits: last of all, or just before another. */
  function ordersFor(count, before) {
    const from = before
      ? (all().findLast(({order}) => order < before.order)?.order ?? 0)
      : lastOrder;
    const step = before ? (before.order - from) / (count + 1) : 1;
    lastOrder += count;
    return range(1, count + 1).map(place => from + place * step);
  }

  /** Edits that are added together share a `batch`. They can go `before` another. */
  async function add(drafts, before) {
    if (!wasRead) {
      // They would overtake the edits that are on the disk.
      throw new ApiError('storage');
    }
    const batch = uuid();
    const orders = ordersFor(drafts.length, before);
    const edits = drafts.map((draft, place) => ({
      makes: [],
      ...draft,
      format: FORMAT,
      key: uuid(),
      batch,
      order: orders[place],
      state: 'waiting',
      authorUid: person.uid,
      madeAt: new Date().toISOString(),
    }));
    await storage
      .write(edits.map(edit => [edit.key, edit]))
      .catch(() => Promise.reject(new ApiError('storage')));
    store.setState({edits: [...all(), ...edits].sort(byOrder)});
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
