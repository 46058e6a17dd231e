import {devices, firstName} from 'devices';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {addressText} from 'tools/address';
import {SECOND} from 'tools/time';
import type {Unsubscribe} from 'types';
import {isLinkLocal, type MdnsRecord} from './records';

export const SEARCH_MS = 10 * SECOND;
/** Answers that come together are shown together. */
const BATCH_MS = 40;
const MAX_RECORDS = 1000;

/** Best first. */
const STATES = ['answered', 'asking', 'silent'] as const;

/** A device on the network. Once it has answered, its facts are its own, not its record's. */
export interface SearchResult extends MdnsRecord {
  /** The serial, or while that is unknown the address. */
  key: string;
  state: (typeof STATES)[number];
}

export interface SearchState {
  results: SearchResult[];
  running: boolean;
}

const rankOf = ({state, address}: SearchResult) =>
  2 * STATES.indexOf(state) + Number(isLinkLocal(address));

/** One for each serial, in the order found. A record with no serial waits for its answer. */
function bestOfEach(all: Iterable<SearchResult>): SearchResult[] {
  const best = new Map<string, SearchResult>();
  for (const result of all) {
    const other = best.get(result.key);
    const isShown = result.serial !== undefined || result.state !== 'asking';
    if (isShown && (!other || rankOf(result) <= rankOf(other))) {
      best.set(result.key, result);
    }
  }
  return [...best.values()];
}

/** Browses for ten seconds, and asks each device that it finds for its info. */
export function startSearch(
  app: AppContext,
  onChange: (state: SearchState) => void,
): Unsubscribe {
  const search = new AbortController();
  const results = new Map<string, SearchResult>();
  const asking = new Set<string>();
  const savedBefore = devices.all(app.getState());
  const isNew = ({key}: SearchResult) => !Object.hasOwn(savedBefore, key);
  let running = true;
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function publish() {
    batchTimer ??= setTimeout(() => {
      batchTimer = undefined;
      const best = bestOfEach(results.values());
      const known = best.filter(result => !isNew(result));
      onChange({results: [...best.filter(isNew), ...known], running});
    }, BATCH_MS);
  }

  async function ask(record: MdnsRecord) {
    const {address} = record;
    const id = `${addressText(address)} ${record.serial ?? ''}`;
    const before = results.get(id);
    const isFull = !before && results.size >= MAX_RECORDS;
    if (isFull || asking.has(id) || before?.state === 'answered') {
      return;
    }
    const key = record.serial ?? addressText(address);
    const name = firstName({name: record.name, serial: key});
    const claimed = {...record, key, name};
    results.set(id, before ?? {...claimed, state: 'asking'});
    publish();
    asking.add(id);
    const options = {signal: search.signal, priority: 'poll'} as const;
    const reply = await app.client.info(address, options);
    asking.delete(id);
    if (search.signal.aborted) {
      return;
    }
    results.set(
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
    publish();
  }

  const stopBrowsing = app.services.discovery.search(ask);
  const timer = setTimeout(() => {
    stopBrowsing();
    running = false;
    const states = bestOfEach(results.values()).map(({state}) => state);
    app.log.add(
      null,
      strings.help.log.searched(
        states.length,
        states.filter(state => state === 'answered').length,
      ),
    );
    publish();
  }, SEARCH_MS);
  return () => {
    search.abort();
    stopBrowsing();
    clearTimeout(timer);
    clearTimeout(batchTimer);
  };
}
