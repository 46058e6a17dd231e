import type {Unsubscribe} from 'types';

/** State that screens can follow, kept outside the store. */
export function createObservable<State extends object>(initial: State) {
  const listeners = new Set<() => void>();
  let state = initial;
  return {
    get: () => state,
    update(change: Partial<State>) {
      state = {...state, ...change};
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
