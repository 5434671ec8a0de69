// Scoped storage is the part of a device storage that holds one kind of thing for one
// scope. Keys are "<scope>/<name>/<key>", and values are JSON.
import pLimit from 'p-limit';

// The SQLite of older Androids takes at most 999 values in one statement.
const MAX_KEYS_IN_A_CALL = 500;

// AsyncStorage runs calls side by side, so a removal could overtake a write.
const queuesByStorage = new WeakMap();

function seriallyOn(storage, work) {
  if (!queuesByStorage.has(storage)) {
    queuesByStorage.set(storage, pLimit(1));
  }
  return queuesByStorage.get(storage)(work);
}

async function inParts(keys, call) {
  const results = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_IN_A_CALL) {
    results.push(await call(keys.slice(start, start + MAX_KEYS_IN_A_CALL)));
  }
  return results;
}

const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

const removeKeys = (storage, keys) =>
  inParts(keys, part => storage.removeMany(part));

export function openScopedStorage(storage, scope, name) {
  const prefix = `${scope}/${name}/`;

  async function readAll() {
    const keys = await keysUnder(storage, prefix);
    const parts = await inParts(keys, part => storage.getMany(part));
    return parts
      .flatMap(Object.entries)
      .map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]);
  }

  return {
    readAll: () => seriallyOn(storage, readAll),
    /** Stores all of the [key, value] pairs, or none. */
    write(entries) {
      const values = Object.fromEntries(
        entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]),
      );
      return seriallyOn(storage, () => storage.setMany(values));
    },
    erase: () =>
      seriallyOn(storage, async () =>
        removeKeys(storage, await keysUnder(storage, prefix)),
      ),

    remove(keys) {
      const prefixed = keys.map(key => prefix + key);
      return seriallyOn(storage, () => removeKeys(storage, prefixed));
    },
  };
}

/**
 * Scoped storage for what can be fetched again, so a full or broken disk costs only
 * the copy. Once its services close it takes nothing, as it may have been erased.
 * Each change resolves to whether it was made.
 */
export function openScopedCache({device, person, closing}, name) {
  const storage = openScopedStorage(device.storage.cache, person.scope, name);
  const succeeds = change =>
    change.then(
      () => true,
      () => false,
    );
  return {
    readAll: () => storage.readAll().catch(() => []),
    write: async entries =>
      !closing.aborted && succeeds(storage.write(entries)),
    remove: keys => succeeds(storage.remove(keys)),
    erase: () => succeeds(storage.erase()),
  };
}

export async function scopesIn(storage) {
  const keys = await seriallyOn(storage, () => storage.getAllKeys());
  return [...new Set(keys.map(key => key.split('/')[0]))];
}

export const eraseScope = (storage, scope) =>
  seriallyOn(storage, async () =>
    removeKeys(storage, await keysUnder(storage, `${scope}/`)),
  );

export const eraseAll = storage => seriallyOn(storage, () => storage.clear());
