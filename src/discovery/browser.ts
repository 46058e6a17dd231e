import PQueue from 'p-queue';
import type {BrowseOptions} from 'platform/contracts';
import type {AppContext} from 'runtime/context';
import {pause} from 'tools/steps';
import type {Unsubscribe} from 'types';
import {recordsOf, type MdnsRecord} from './records';

type Listener = (record: MdnsRecord) => void;

/** Each record may start a request, and a whole site answers in one burst. */
const RECORDS_AT_ONCE = 16;
const MAX_QUEUED_RECORDS = 4000;

export type Browser = ReturnType<typeof createBrowser>;

/** The app's one mDNS browse. It runs while anyone has started it. */
export function createBrowser(app: AppContext) {
  const listeners = new Set<Listener>();
  const users = new Set<object>();
  const queue = new PQueue({concurrency: RECORDS_AT_ONCE});
  let stopBrowsing: Unsubscribe | undefined;

  function publish(record: MdnsRecord) {
    if (queue.size < MAX_QUEUED_RECORDS) {
      queue
        .add(() => {
          listeners.forEach(listener => listener(record));
          return pause(0);
        })
        .catch(app.log.failure('Reading an mDNS record'));
    }
  }

  /** Asks the network again, if the browse is running. */
  function restart(options?: BrowseOptions) {
    stopBrowsing?.();
    stopBrowsing = undefined;
    queue.clear();
    if (users.size > 0 && !app.signal.aborted) {
      stopBrowsing = app.platform.mdns.browse(
        service => recordsOf(service).forEach(publish),
        options,
      );
    }
  }

  /** Gives the listener what any browse finds, without starting one. */
  function subscribe(listener: Listener): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Keeps the browse running. With no options, one that runs already is not restarted. */
  function start(options?: BrowseOptions): Unsubscribe {
    const user = {};
    if (users.add(user).size === 1 || options) {
      restart(options);
    }
    return () => {
      if (users.delete(user) && users.size === 0) {
        restart();
      }
    };
  }

  /** Browses from the beginning, so that the listener is given every device. */
  function search(listener: Listener, options = {thorough: true}): Unsubscribe {
    const stops = [subscribe(listener), start(options)];
    return () => stops.forEach(stop => stop());
  }

  app.onStop(
    app.platform.network.onChange(() => restart()),
    restart,
  );
  return {restart, subscribe, start, search};
}
