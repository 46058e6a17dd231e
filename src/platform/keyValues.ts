import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValues} from './contracts';

// The library has its own browser side, on IndexedDB.
const storage = createAsyncStorage('mondev');

/** Each key is a variable of one SQLite query, and before Android 12 a query takes 999. */
const KEYS_A_QUERY = 900;

const inBatches = (keys: string[]) =>
  Array.from({length: Math.ceil(keys.length / KEYS_A_QUERY)}, (_, index) =>
    keys.slice(index * KEYS_A_QUERY, (index + 1) * KEYS_A_QUERY),
  );

export const keyValues: KeyValues = {
  async readAll() {
    const batches = await Promise.all(
      inBatches(await storage.getAllKeys()).map(keys => storage.getMany(keys)),
    );
    return Object.fromEntries(
      batches
        .flatMap(Object.entries)
        .filter((entry): entry is [string, string] => entry[1] !== null),
    );
  },
  write: entries => storage.setMany(entries),
  async remove(keys) {
    await Promise.all(inBatches(keys).map(batch => storage.removeMany(batch)));
  },
};
