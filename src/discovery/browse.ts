import {perApp} from 'store/context';
import type {Unsubscribe} from 'types';
import {sightingsOf, type Sighting} from './sightings';

type Listener = (sighting: Sighting) => void;

/** The app's one mDNS browse. It runs while anyone holds it. */
export const browseOf = perApp(app => {
  const listeners = new Set<Listener>();
  const holders = new Set<object>();
  let stopBrowsing: Unsubscribe | undefined;

  /** Asks the network afresh, if anyone is browsing. */
  function restart() {
    stopBrowsing?.();
    stopBrowsing = undefined;
    if (holders.size > 0 && !app.signal.aborted) {
      stopBrowsing = app.platform.mdns.browse(record => {
        for (const sighting of sightingsOf(record)) {
          listeners.forEach(listener => listener(sighting));
        }
      });
    }
  }

  /** Hears what any browse finds, and starts none. */
  function overhear(listener: Listener): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Keeps a browse running, without disturbing one that runs already. */
  function hold(): Unsubscribe {
    const holder = {};
    holders.add(holder);
    if (holders.size === 1) {
      restart();
    }
    return () => {
      if (holders.delete(holder) && holders.size === 0) {
        restart();
      }
    };
  }

  /** Browses from the beginning, so that the listener hears of every device. */
  function search(listener: Listener): Unsubscribe {
    const stops = [overhear(listener), hold()];
    if (holders.size > 1) {
      restart();
    }
    return () => stops.forEach(stop => stop());
  }

  app.signal.addEventListener('abort', restart);
  app.signal.addEventListener('abort', app.platform.network.onChange(restart));
  return {restart, overhear, hold, search};
});
