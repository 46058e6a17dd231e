import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from './contracts';

// The library has its own browser side, on IndexedDB.
const database = createAsyncStorage('mondev');

/** Each key is a variable of one SQLite query, and before Android 12 a query takes 999. */
const KEYS_A_QUERY = 900;

const inBatches = (keys: string[]) =>
  Array.from({length: Math.ceil(keys.length / KEYS_A_QUERY)}, (_, index) =>
    keys.slice(index * KEYS_A_QUERY, (index + 1) * KEYS_A_QUERY),
  );

export const storage: KeyValueStorage = {
  keys: () => database.getAllKeys(),
  async read(keys) {
    const batches = await Promise.all(
      inBatches(keys).map(batch => database.getMany(batch)),
    );
    return Object.fromEntries(
      batches
        .flatMap(Object.entries)
        .filter((entry): entry is [string, string] => entry[1] !== null),
    );
  },
  write: entries => database.setMany(entries),
  async remove(keys) {
    await Promise.all(inBatches(keys).map(batch => database.removeMany(batch)));
  },
};
