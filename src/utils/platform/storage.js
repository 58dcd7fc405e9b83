import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const database = createAsyncStorage('lathe-calc');

/** Text in and text out, so that a value that will not parse can still be backed up. */
export const deviceStorage = {
  get: key => database.getItem(key),
  set: (key, text) => database.setItem(key, text),
  remove: key => database.removeItem(key),
};
