import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Separate databases, so that clearing the cache can't take unsent edits too.
export const storage = {
  cache: createAsyncStorage('cache'),
  outbox: createAsyncStorage('outbox'),
  preferences: createAsyncStorage('preferences'),
};
