// On iOS the keychain outlives an uninstall, and the app's databases don't. So
// an entry is saved under the id of its installation, and good only there.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import {v4 as uuid} from 'uuid';

const service = 'com.foredue.app.tokens';
// Release 1.0 saved under this name. The next refresh replaces such an entry.
const ANY_INSTALLATION = 'tokens';

const installation = createAsyncStorage('installation');

async function installationId() {
  if ((await installation.getItem('id')) === null) {
    await installation.setItem('id', uuid());
  }
  return installation.getItem('id');
}

const isOurs = async ({username}) =>
  username === ANY_INSTALLATION || username === (await installationId());

export const tokens = {
  async load() {
    const entry = await Keychain.getGenericPassword({service});
    if (entry && !(await isOurs(entry))) {
      await tokens.clear();
      return null;
    }
    return entry ? JSON.parse(entry.password) : null;
  },

  async save(value) {
    const username = await installationId();
    await Keychain.setGenericPassword(username, JSON.stringify(value), {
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
