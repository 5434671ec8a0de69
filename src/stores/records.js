import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand';
import {openDiskCache} from './diskCache';

const entriesOf = records => records.map(record => [record.id, record]);

/**
 * The documents and expenses that this phone has seen, by id, as the server
 * last gave them and each with its `kind`. Screens read them from here, so
 * they work the same way with and without a connection.
 *
 * `replaced` lists what this phone's own edits have replaced since the launch,
 * oldest first, as {id, record, at}. A new record replaced `undefined`.
 */
export async function openRecords(services) {
  const disk = await openDiskCache(services, 'records');
  const store = createStore(() => ({
    byId: new Map(entriesOf(disk.stored.map(entry => entry.value))),
    replaced: [],
  }));
  const find = id => store.getState().byId.get(id);

  const isNews = record =>
    replaceEqualDeep(find(record.id), record) !== find(record.id);

  /** Shows at once, and resolves when it is on disk too. */
  async function update({seen = [], gone = []}) {
    const news = seen.filter(isNews);
    // Most answers only confirm what is here, and need render nothing.
    if (news.length > 0 || gone.some(find)) {
      const byId = new Map(store.getState().byId);
      news.forEach(record => byId.set(record.id, record));
      gone.forEach(id => byId.delete(id));
      store.setState({byId});
    }
    // The first of a list are the most urgent, so they are the last to be dropped.
    await Promise.all([
      disk.write(entriesOf(seen).reverse()),
      disk.remove(gone),
    ]);
  }

  function updateByOwnEdit({seen = [], gone = []}) {
    const replaced = [...seen.map(({id}) => id), ...gone].map(id => ({
      id,
      record: find(id),
      at: Date.now(),
    }));
    store.setState(state => ({replaced: [...state.replaced, ...replaced]}));
    return update({seen, gone});
  }

  return {
    store,
    update,
    updateByOwnEdit,
    all: () => [...store.getState().byId.values()],
    /** Makes a record the last that the disk would drop. */
    touch: id => update({seen: find(id) ? [find(id)] : []}),
  };
}
