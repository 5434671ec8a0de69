// A shelf is the part of a device storage that holds one kind of thing for one
// scope. Keys are "<scope>/<name>/<key>", and values are JSON.

const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

export function openShelf(storage, scope, name) {
  const prefix = `${scope}/${name}/`;
  return {
    async readAll() {
      const stored = await storage.getMany(await keysUnder(storage, prefix));
      return Object.entries(stored).map(([key, json]) => [
        key.slice(prefix.length),
        JSON.parse(json),
      ]);
    },
    write: entries =>
      storage.setMany(
        Object.fromEntries(
          entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]),
        ),
      ),
    remove: keys => storage.removeMany(keys.map(key => prefix + key)),
  };
}

export const scopesIn = async storage => [
  ...new Set((await storage.getAllKeys()).map(key => key.split('/')[0])),
];

export const eraseScope = async (storage, scope) =>
  storage.removeMany(await keysUnder(storage, `${scope}/`));
