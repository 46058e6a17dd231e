import type {KeyValues} from 'platform/contracts';

/** `KeyValues` in memory. Set `failing` to make calls reject and change nothing. */
export function createMemoryKeyValues(initial: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initial));
  const controls = {
    entries,
    failing: false as false | 'writes' | 'all',
    writes: 0,
  };

  function change() {
    if (controls.failing) {
      throw new Error('The database cannot be written.');
    }
    controls.writes++;
  }

  const calls: KeyValues = {
    async readAll() {
      if (controls.failing === 'all') {
        throw new Error('The database cannot be read.');
      }
      return Object.fromEntries(entries);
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

export type MemoryKeyValues = ReturnType<typeof createMemoryKeyValues>;
