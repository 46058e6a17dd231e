import {Cancelled} from 'tools/steps';
import type {Unsubscribe} from 'types';

const MAX_ENTRIES = 1000;
const MAX_TEXT_LENGTH = 300;
/** A firmware server's link can be signed, in its query or before its host. */
const URL_SECRETS = /(https?:\/\/)(?:[^\s/@]*@)?([^\s?#]*)[^\s]*/gi;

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

  function change(all: LogEntry[]): void {
    entries = all.slice(-MAX_ENTRIES);
    listeners.forEach(listener => listener());
  }

  function add(serial: string | null, whole: string): void {
    const text = whole
      .replace(URL_SECRETS, '$1$2')
      .slice(0, MAX_TEXT_LENGTH)
      .replace(/\s+/g, ' ');
    change([...entries, {id: count++, at: Date.now(), serial, text}]);
  }

  return {
    add,
    entries: () => entries,
    /** Puts an earlier run's entries first. */
    addEarlier: (earlier: Omit<LogEntry, 'id'>[]) =>
      change([...earlier.map(entry => ({...entry, id: count++})), ...entries]),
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
