import {Cancelled} from 'tools/steps';
import type {Unsubscribe} from 'types';

const MAX_ENTRIES = 1000;

export interface LogEntry {
  id: number;
  at: number;
  serial: string | null;
  text: string;
}

export type AppLog = ReturnType<typeof createLog>;

/** What the app did, and each error that no screen showed. Give it no code, key or password. */
export function createLog() {
  const listeners = new Set<() => void>();
  let entries: LogEntry[] = [];
  let count = 0;

  function add(serial: string | null, text: string): void {
    const entry = {id: count++, at: Date.now(), serial, text};
    entries = [...entries.slice(1 - MAX_ENTRIES), entry];
    listeners.forEach(listener => listener());
  }

  return {
    add,
    entries: () => entries,
    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** A handler for `catch`. Only the message is kept, since an error can carry a request's body. */
    failure:
      (doing: string, serial: string | null = null) =>
      (error: unknown): undefined => {
        if (!(error instanceof Cancelled)) {
          add(serial, `${doing} failed: ${String(error)}`);
        }
      },
  };
}
