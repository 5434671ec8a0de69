const TOKENS_KEY = 'keychain:tokens';

export const tokens = {
  load: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  save: async value => localStorage.setItem(TOKENS_KEY, JSON.stringify(value)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};

function createDatabase(name) {
  const prefix = `${name}:`;
  const read = key => localStorage.getItem(prefix + key);
  const write = (key, value) => localStorage.setItem(prefix + key, value);
  const remove = key => localStorage.removeItem(prefix + key);
  const listKeys = () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    getItem: async key => read(key),
    setItem: async (key, value) => write(key, value),
    removeItem: async key => remove(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, read(key)])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => write(key, value)),
    removeMany: async keys => keys.forEach(remove),
    getAllKeys: async () => listKeys(),
    clear: async () => listKeys().forEach(remove),
  };
}

export const storage = {
  cache: createDatabase('cache'),
  outbox: createDatabase('outbox'),
  preferences: createDatabase('preferences'),
};
