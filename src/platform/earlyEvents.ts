import type {Unsubscribe} from 'types';

/** Events that can come before the app has started. They wait for the first listener. */
export function createEarlyEvents<Event extends unknown[]>() {
  const listeners = new Set<(...event: Event) => void>();
  const unheard: Event[] = [];
  return {
    tell(...event: Event): void {
      if (listeners.size === 0) {
        unheard.push(event);
      }
      listeners.forEach(listener => listener(...event));
    },
    listen(listener: (...event: Event) => void): Unsubscribe {
      listeners.add(listener);
      unheard.splice(0).forEach(event => listener(...event));
      return () => listeners.delete(listener);
    },
  };
}
