import {tokens} from './tokens';

const mockDatabase = new Map();
const mockKeychain = {entry: false};

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockDatabase.get(key) ?? null,
    setItem: async (key, value) => mockDatabase.set(key, value),
  }),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => mockKeychain.entry,
  async setGenericPassword(username, password) {
    mockKeychain.entry = {username, password};
  },
  async resetGenericPassword() {
    mockKeychain.entry = false;
  },
}));

const SESSION = {accessToken: 'access', refreshToken: 'refresh'};

const reinstall = () => mockDatabase.clear();

beforeEach(() => {
  mockDatabase.clear();
  mockKeychain.entry = false;
});

test('a saved session is there at the next launch', async () => {
  await tokens.save(SESSION);

  expect(await tokens.load()).toEqual(SESSION);
});

test('a session does not outlive an uninstall', async () => {
  await tokens.save(SESSION);

  reinstall();

  expect(await tokens.load()).toBeNull();
  expect(mockKeychain.entry).toBe(false);
});

test('someone who upgrades from release 1.0 stays signed in', async () => {
  mockKeychain.entry = {username: 'tokens', password: JSON.stringify(SESSION)};

  expect(await tokens.load()).toEqual(SESSION);
});
