// The copy on disk: its records in numbered chunks, and its state beside them.
import {openScopedCache} from '../stores/scopedStorage';

// Small, so that one change rewrites little.
const CHUNK_SIZE = 64;
const STATE = 'state';

// Raise this when records are kept in another form. The copy is then made anew.
const FORMAT = 2;

export async function openCopyStorage(services) {
  const storage = openScopedCache(services, 'copy');
  const {[STATE]: state, ...stored} = Object.fromEntries(
    await storage.readAll(),
  );
  const isUsable = state?.format === FORMAT;

  // Each chunk is a Map of records by id.
  let chunks = [];
  const placeById = new Map();
  const unsaved = new Set();

  for (const [key, records] of Object.entries(isUsable ? stored : {})) {
    const place = Number(key);
    chunks[place] = new Map();
    records.forEach(record => put(place, record));
  }

  function put(place, record) {
    chunks[place].set(record.id, record);
    placeById.set(record.id, place);
  }

  function placeWithRoom() {
    if (!(chunks.at(-1)?.size < CHUNK_SIZE)) {
      chunks.push(new Map());
    }
    return chunks.length - 1;
  }

  function note(record, id) {
    if (record) {
      put(placeById.get(id) ?? placeWithRoom(), record);
      unsaved.add(placeById.get(id));
    } else if (placeById.has(id)) {
      chunks[placeById.get(id)].delete(id);
      unsaved.add(placeById.get(id));
      placeById.delete(id);
    }
  }

  let mustErase = !isUsable;

  return {
    state: isUsable ? state : {},
    records: isUsable ? Object.values(stored).flat() : [],

    forgetAll() {
      chunks = [];
      placeById.clear();
      unsaved.clear();
      mustErase = true;
    },

    /**
     * The state and the chunks go in one write, so that the cursor on disk is
     * never ahead of the records. What a full disk refuses goes with the next.
     */
    async save(changes, newState) {
      changes.forEach(note);
      // The state goes first, so that half an erased copy is not taken for a whole one.
      mustErase &&= !(
        (await storage.remove([STATE])) && (await storage.erase())
      );
      const entries = [...unsaved].map(place => [
        place,
        [...chunks[place].values()],
      ]);
      if (
        !mustErase &&
        (await storage.write([
          ...entries,
          [STATE, {...newState, format: FORMAT}],
        ]))
      ) {
        unsaved.clear();
      }
    },
  };
}
