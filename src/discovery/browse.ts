import {perApp} from 'runtime/context';
import type {Unsubscribe} from 'types';
import {sightingsOf, type Sighting} from './sightings';

type Listener = (sighting: Sighting) => void;

/** Each sighting may start a request, and a whole site answers in one burst. */
const TOLD_TOGETHER = 16;
const MAX_WAITING = 4000;

/** The app's one mDNS browse. It runs while anyone holds it. */
export const browseOf = perApp(app => {
  const listeners = new Set<Listener>();
  const holders = new Set<object>();
  let stopBrowsing: Unsubscribe | undefined;
  const waiting: Sighting[] = [];
  let told = 0;

  function tell(sighting: Sighting) {
    if (told === TOLD_TOGETHER) {
      if (waiting.length < MAX_WAITING) {
        waiting.push(sighting);
      }
      return;
    }
    if (told++ === 0) {
      setTimeout(() => {
        told = 0;
        waiting.splice(0, TOLD_TOGETHER).forEach(tell);
      }, 0);
    }
    listeners.forEach(listener => listener(sighting));
  }

  /** Asks the network afresh, if anyone is browsing. */
  function restart() {
    stopBrowsing?.();
    stopBrowsing = undefined;
    waiting.length = 0;
    if (holders.size > 0 && !app.signal.aborted) {
      stopBrowsing = app.platform.mdns.browse(record =>
        sightingsOf(record).forEach(tell),
      );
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
