import * as Keychain from 'react-native-keychain';

const service = 'com.foredue.app.tokens';

export const tokens = {
  async load() {
    const entry = await Keychain.getGenericPassword({service});
    return entry ? JSON.parse(entry.password) : null;
  },

  async save(value) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(value), {
      service,
      // A refresh can finish after the phone locks, and a backup must not sign
      // another phone in.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await Keychain.resetGenericPassword({service});
  },
};
