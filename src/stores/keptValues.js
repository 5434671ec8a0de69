import {createStore} from 'zustand';
import {openScopedCache} from './scopedStorage';

/** Small things that only this phone knows, such as drafts, by key. They outlive a restart. */
export async function openKeptValues(services) {
  const storage = openScopedCache(services, 'values');
  const stored = Object.fromEntries(await storage.readAll());
  const store = createStore(() => stored);
  return {
    store,
    get: key => store.getState()[key],
    set(key, value) {
      store.setState({[key]: value});
      return value ? storage.write([[key, value]]) : storage.remove([key]);
    },
  };
}
