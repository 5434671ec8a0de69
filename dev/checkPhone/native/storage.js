import {memoize} from 'es-toolkit';

/** AsyncStorage's databases and the keychain, both empty. */
export function createStorageModules() {
  const databaseNamed = memoize(() => new Map());
  const keychain = new Map();

  return {
    RNAsyncStorage: {
      getKeys: async name => [...databaseNamed(name).keys()],
      getValues: async (name, keys) =>
        keys.map(key => ({key, value: databaseNamed(name).get(key) ?? null})),
      async setValues(name, entries) {
        entries.forEach(({key, value}) => databaseNamed(name).set(key, value));
        return entries;
      },
      removeValues: async (name, keys) =>
        keys.forEach(key => databaseNamed(name).delete(key)),
      clearStorage: async name => databaseNamed(name).clear(),
    },

    RNKeychainManager: {
      getGenericPasswordForOptions: async ({service}) =>
        keychain.get(service) ?? false,
      async setGenericPasswordForOptions({service}, username, password) {
        keychain.set(service, {service, username, password});
        return {service};
      },
      resetGenericPasswordForOptions: async ({service}) =>
        keychain.delete(service),
    },
  };
}
