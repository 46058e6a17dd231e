import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValues} from './contracts';

// The library has its own browser side, on IndexedDB.
const storage = createAsyncStorage('mondev');

export const keyValues: KeyValues = {
  async readAll() {
    const entries = await storage.getMany(await storage.getAllKeys());
    return Object.fromEntries(
      Object.entries(entries).filter(
        (entry): entry is [string, string] => entry[1] !== null,
      ),
    );
  },
  write: entries => storage.setMany(entries),
  remove: keys => storage.removeMany(keys),
};
