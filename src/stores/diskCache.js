import {openShelf} from './shelf';

const MOST_CHARACTERS = 2_000_000;

/** A shelf of limited size, which drops what was saved longest ago. */
export async function openDiskCache(storage, scope, name) {
  const shelf = openShelf(storage, scope, name);
  const stored = (await shelf.readAll()).sort(
    ([, one], [, other]) => one.savedAt - other.savedAt,
  );
  const sizeOf = entry => JSON.stringify(entry).length;
  // In the order of saving, since a Map keeps the order of insertion.
  const sizes = new Map(stored.map(([key, entry]) => [key, sizeOf(entry)]));

  // A full disk must not break the screen whose data could not be kept.
  const ignoringFailure = writing => writing.catch(() => {});

  function remove(keys) {
    keys.forEach(key => sizes.delete(key));
    return ignoringFailure(shelf.remove(keys));
  }

  async function write(values) {
    const entries = values.map(([key, value]) => [
      key,
      {value, savedAt: Date.now()},
    ]);
    for (const [key, entry] of entries) {
      sizes.delete(key);
      sizes.set(key, sizeOf(entry));
    }
    await ignoringFailure(shelf.write(entries));
    await remove(oldestBeyond(MOST_CHARACTERS, [...sizes]));
  }

  return {stored: stored.map(([, entry]) => entry), write, remove};
}

/** Of [key, size] pairs from oldest to newest, the keys that must go. */
export function oldestBeyond(limit, sizes) {
  let total = sizes.reduce((sum, [, size]) => sum + size, 0);
  const going = [];
  for (const [key, size] of sizes) {
    if (total > limit) {
      going.push(key);
      total -= size;
    }
  }
  return going;
}
