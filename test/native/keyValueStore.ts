import {createAsyncStorage as inMemory} from '@react-native-async-storage/async-storage/jest';

/** The library's own fake, with the limit that SQLite has before Android 12. */
export function createAsyncStorage(name) {
  const storage = inMemory(name);
  const limited = call => async keys => {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return call(keys);
  };
  return {
    ...storage,
    getMany: limited(storage.getMany),
    removeMany: limited(storage.removeMany),
  };
}
