import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand';
import {openShelf} from './shelf';

/**
 * The edits of one person in one workspace, in order. Each is on disk before
 * it shows here. Its `state` is 'waiting', 'refused' (with `refusal`), or
 * 'overwrote' (sent, with `overwritten`, and kept until its author has read that).
 */
export async function openEditQueue({device, person}) {
  const shelf = openShelf(device.storage.outbox, person.scope, 'edits');
  const stored = (await shelf.readAll())
    .map(([, edit]) => edit)
    .sort((one, other) => one.order - other.order);
  const store = createStore(() => ({edits: stored}));
  const all = () => store.getState().edits;
  let lastOrder = stored.at(-1)?.order ?? 0;

  return {
    store,
    all,
    /** Edits that are added together share a `batch`. */
    async add(drafts) {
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
      await shelf.write(edits.map(edit => [edit.key, edit]));
      store.setState({edits: [...all(), ...edits]});
      return edits;
    },
    async update({key}, changes) {
      const edit = all().find(each => each.key === key);
      if (edit) {
        const next = {...edit, ...changes};
        await shelf.write([[key, next]]);
        store.setState({
          edits: all().map(each => (each.key === key ? next : each)),
        });
      }
    },
    async remove(edits) {
      const keys = edits.map(edit => edit.key);
      store.setState({edits: all().filter(({key}) => !keys.includes(key))});
      await shelf.remove(keys);
    },
  };
}
