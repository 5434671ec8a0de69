import {openScopedCache} from './scopedStorage';

const MAX_CACHED_CHARACTERS = 2_000_000;
// One answer must not push out all the others, nor pass Android's 2 MB a row.
const MAX_CHARACTERS_IN_A_VALUE = 500_000;

const sizeOf = entry => JSON.stringify(entry).length;

/** Scoped storage of limited size, which drops what was saved longest ago. */
export async function openDiskCache(services, name) {
  const storage = openScopedCache(services, name);
  const stored = (await storage.readAll()).sort(
    ([, one], [, other]) => one.savedAt - other.savedAt,
  );
  // In the order of saving, since a Map keeps the order of insertion.
  const sizes = new Map(stored.map(([key, entry]) => [key, sizeOf(entry)]));

  function remove(keys) {
    keys.forEach(key => sizes.delete(key));
    return storage.remove(keys);
  }

  function write(values) {
    const entries = [];
    for (const [key, value] of values) {
      const entry = {value, savedAt: Date.now()};
      const size = sizeOf(entry);
      if (size <= MAX_CHARACTERS_IN_A_VALUE) {
        entries.push([key, entry]);
        sizes.delete(key);
        sizes.set(key, size);
      }
    }
    storage.write(entries);
    return remove(oldestBeyond(MAX_CACHED_CHARACTERS, [...sizes]));
  }

  return {stored: stored.map(([, entry]) => entry), write, remove};
}

/** Of [key, size] pairs from oldest to newest, the keys that must go. */
export function oldestBeyond(limit, sizes) {
  let total = sizes.reduce((sum, [, size]) => sum + size, 0);
  const going = [];
  for (const [key, size] of sizes) {
    if (total <= limit) {
      break;
    }
    going.push(key);
    total -= size;
  }
  return going;
}
