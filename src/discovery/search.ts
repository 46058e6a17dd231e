import {firstName} from 'devices/names';
import {devices} from 'devices/state';
import type {AppContext} from 'runtime/context';
import {addressText} from 'tools/address';
import {SECOND} from 'tools/time';
import type {Unsubscribe} from 'types';
import {browseOf} from './browse';
import {isLinkLocal, type Sighting} from './sightings';

export const SEARCH_MS = 10 * SECOND;
/** Answers that come together are shown together. */
const GATHER_MS = 40;
const MAX_SIGHTINGS = 1000;

/** Best first. */
const STATES = ['answered', 'asking', 'silent'] as const;

/** A device on the network. Once it has answered, its facts are its own, not its record's. */
export interface Find extends Sighting {
  /** The serial, or while that is unknown the address. */
  key: string;
  state: (typeof STATES)[number];
}

export interface SearchResult {
  finds: Find[];
  running: boolean;
}

const rankOf = ({state, address}: Find) =>
  2 * STATES.indexOf(state) + Number(isLinkLocal(address));

/** One for each serial, in the order found. A record with no serial waits for its answer. */
function bestOfEach(all: Iterable<Find>): Find[] {
  const best = new Map<string, Find>();
  for (const find of all) {
    const rival = best.get(find.key);
    const isShown = find.serial !== undefined || find.state !== 'asking';
    if (isShown && (!rival || rankOf(find) <= rankOf(rival))) {
      best.set(find.key, find);
    }
  }
  return [...best.values()];
}

/** Browses for ten seconds, and asks every device that it hears of who it is. */
export function startSearch(
  app: AppContext,
  onChange: (result: SearchResult) => void,
): Unsubscribe {
  const search = new AbortController();
  const finds = new Map<string, Find>();
  const asking = new Set<string>();
  const savedBefore = devices.all(app.getState());
  const isNew = ({key}: Find) => !Object.hasOwn(savedBefore, key);
  let running = true;
  let gathering: ReturnType<typeof setTimeout> | undefined;

  function tell() {
    gathering ??= setTimeout(() => {
      gathering = undefined;
      const best = bestOfEach(finds.values());
      const known = best.filter(find => !isNew(find));
      onChange({finds: [...best.filter(isNew), ...known], running});
    }, GATHER_MS);
  }

  async function ask(sighting: Sighting) {
    const {address} = sighting;
    const id = `${addressText(address)} ${sighting.serial ?? ''}`;
    const before = finds.get(id);
    const isFull = !before && finds.size >= MAX_SIGHTINGS;
    if (isFull || asking.has(id) || before?.state === 'answered') {
      return;
    }
    const key = sighting.serial ?? addressText(address);
    const name = firstName({name: sighting.name, serial: key});
    const claimed = {...sighting, key, name};
    finds.set(id, before ?? {...claimed, state: 'asking'});
    tell();
    asking.add(id);
    const options = {signal: search.signal, priority: 'poll'} as const;
    const reply = await app.client.info(address, options);
    asking.delete(id);
    if (search.signal.aborted) {
      return;
    }
    finds.set(
      id,
      reply.ok
        ? {
            ...claimed,
            ...reply.value,
            key: reply.value.serial,
            name: firstName(reply.value),
            state: 'answered',
          }
        : {...claimed, state: 'silent'},
    );
    tell();
  }

  const stopBrowsing = browseOf(app).search(ask);
  const timer = setTimeout(() => {
    stopBrowsing();
    running = false;
    tell();
  }, SEARCH_MS);
  return () => {
    search.abort();
    stopBrowsing();
    clearTimeout(timer);
    clearTimeout(gathering);
  };
}
