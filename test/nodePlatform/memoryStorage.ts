import type {KeyValueStorage} from 'platform/contracts';

/** `KeyValueStorage` in memory. Set `failing` to make calls reject and change nothing. */
export function createMemoryStorage(initial: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initial));
  const controls = {
    entries,
    failing: false as false | 'writes' | 'all',
    writes: 0,
  };

  function readable() {
    if (controls.failing === 'all') {
      throw new Error('The database cannot be read.');
    }
    return entries;
  }

  function change() {
    if (controls.failing) {
      throw new Error('The database cannot be written.');
    }
    controls.writes++;
  }

  const calls: KeyValueStorage = {
    keys: async () => [...readable().keys()],
    async read(keys) {
      return Object.fromEntries(
        keys
          .filter(key => readable().has(key))
          .map(key => [key, entries.get(key)!]),
      );
    },
    async write(changed) {
      change();
      Object.entries(changed).forEach(([key, text]) => entries.set(key, text));
    },
    async remove(keys) {
      change();
      keys.forEach(key => entries.delete(key));
    },
  };
  return Object.assign(controls, calls);
}

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;
