import {createStore} from 'zustand';
import {openDiskCache} from './diskCache';

/**
 * The documents and expenses that this phone has seen, by id, as the server
 * last gave them and each with its `kind`. Screens read them from here, so
 * they work the same way with and without a connection.
 */
export async function openRecords({device, person}) {
  const disk = await openDiskCache(
    device.storage.cache,
    person.scope,
    'records',
  );
  const entriesOf = records => records.map(record => [record.id, record]);
  const store = createStore(() => ({
    byId: new Map(entriesOf(disk.stored.map(entry => entry.value))),
  }));

  function update({seen = [], gone = []}) {
    const byId = new Map([...store.getState().byId, ...entriesOf(seen)]);
    gone.forEach(id => byId.delete(id));
    store.setState({byId});
    // The first of a list are the most urgent, so they are the last to be dropped.
    disk.write(entriesOf(seen).reverse());
    disk.remove(gone);
  }

  return {store, update, all: () => [...store.getState().byId.values()]};
}
