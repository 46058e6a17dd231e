import type {KeyValueStorage} from 'platform/contracts';
import {createMemoryStorage as createPlainStorage} from 'platform/memory';

/** `KeyValueStorage` in memory. Set `failing` to make calls reject and change nothing. */
export function createMemoryStorage(initial: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initial));
  const plain = createPlainStorage(entries);
  const controls = {
    entries,
    failing: false as false | 'writes' | 'all',
    writes: 0,
  };

  function readable() {
    if (controls.failing === 'all') {
      throw new Error('The database cannot be read.');
    }
    return plain;
  }

  function writable() {
    if (controls.failing) {
      throw new Error('The database cannot be written.');
    }
    controls.writes++;
    return plain;
  }

  const calls: KeyValueStorage = {
    keys: async () => readable().keys(),
    read: async keys => readable().read(keys),
    write: async changed => writable().write(changed),
    remove: async keys => writable().remove(keys),
  };
  return Object.assign(controls, calls);
}

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;
