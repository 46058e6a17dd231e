import {deviceRemoved, devices, statusReceived} from 'devices';
import deepEqual from 'fast-deep-equal';
import PQueue from 'p-queue';
import {every, type AppContext} from 'runtime/context';
import {MINUTE} from 'tools/time';
import type {Unsubscribe} from 'types';
import {startAutoSync} from './autoSync';
import {choose} from './choices';
import {selectSuccessors} from './loggers';
import {replacements} from './replacements';
import {deleteSource} from './record';
import {
  recordStatus,
  saveFinished,
  saveLivePoints,
  type Polls,
  type Track,
} from './recorder';
import {selectCalibrationsInUse, selectChoices} from './selectors';
import {
  calibrations,
  calibrationWithdrawals,
  historyChanged,
  historyChoices,
  historySummaries,
  isFileSource,
  syncChanged,
} from './state';
import type {Catalog} from './store/catalog';
import {currentCatalog, withCatalog} from './store/open';
import {publish} from './store/publish';
import {cancelSync, type SyncJob} from './sync';

const SAVE_EVERY_MS = 2 * MINUTE;

declare module 'runtime/context' {
  interface Services {
    history: HistoryService;
  }
}

/** What is held in memory for one source. */
interface OpenSource {
  /** Changes to its log files run one at a time, and so do those to its live files. */
  fileTurns: PQueue;
  liveTurns: PQueue;
  catalog?: Catalog;
  tracks: Map<string, Track>;
  polls?: Polls;
}

/** `from` is the earliest time that may have changed. */
type LiveListener = (change: {serial: string; from: number}) => void;

interface HistoryService {
  /** Reports each poll that adds to a record. It is no action, since no state changes and it comes so often. */
  onLivePoint(listener: LiveListener): Unsubscribe;
  of(source: string): OpenSource;
  syncs: Map<string, SyncJob>;
  /** Resolves once the store lists a source's series, which is at once unless its summary was lost. */
  ready(source: string): Promise<void>;
  /** Set by whoever knows which series have rules. Sync runs less often while polls cover them all. */
  monitoredKeys?(source: string): string[];
}

/** Choices change by the person's hand and by a restored backup. */
function followChoices(app: AppContext) {
  const tables = [historyChoices, calibrations, calibrationWithdrawals];
  app.listen({
    predicate: action => tables.some(({put}) => put.match(action)),
    async effect(action, {getOriginalState}) {
      const {id: serial} = action.payload as {id: string};
      const [before, after] = [getOriginalState(), app.getState()].map(
        state => ({
          ...selectChoices(state, serial),
          offsets: selectCalibrationsInUse(state, serial),
        }),
      );
      const differs = (...names: (keyof typeof before)[]) =>
        names.some(name => !deepEqual(before[name], after[name]));
      if (differs('corrections', 'offsets')) {
        app.dispatch(
          historyChanged({serial, cause: 'rebuilt', from: -Infinity}),
        );
      }
      if (differs('zone', 'dateOrder', 'ignored')) {
        await withCatalog(app, serial, async catalog => publish(catalog));
      }
    },
  });
}

/** A record changes with its list of loggers, and with the readings of any of them. */
function followLoggers(app: AppContext) {
  app.listen({
    actionCreator: replacements.put,
    effect({payload: {id: serial}}) {
      app.dispatch(historyChanged({serial, cause: 'rebuilt', from: -Infinity}));
    },
  });
  app.on(historyChanged, change => {
    if (!change.isInherited) {
      for (const serial of selectSuccessors(app.getState(), change.serial)) {
        app.dispatch(historyChanged({...change, serial, isInherited: true}));
      }
    }
  });
}

/** Records polls, syncs logs, and keeps both readable. */
export function createHistoryService(app: AppContext): HistoryService {
  const sources = new Map<string, OpenSource>();
  const syncs = new Map<string, SyncJob>();
  const liveListeners = new Set<LiveListener>();

  function of(source: string): OpenSource {
    const held = sources.get(source) ?? {
      fileTurns: new PQueue({concurrency: 1}),
      liveTurns: new PQueue({concurrency: 1}),
      tracks: new Map(),
    };
    sources.set(source, held);
    return held;
  }

  async function saveEach(save: typeof saveFinished) {
    for (const [source, {polls}] of [...sources]) {
      if (polls) {
        const failure = app.log.failure('Saving live readings', source);
        await save(app, source).catch(failure);
      }
    }
  }

  const state = app.getState();
  const known = Object.keys({
    ...devices.all(state),
    ...historyChoices.all(state),
  });
  /** Their summary was deleted, damaged or never saved, and is found again on disk. */
  const unsummarised = new Set(
    known.filter(
      source =>
        !isFileSource(source) &&
        !historySummaries
          .one(state, source)
          ?.channels.every(({span, value}) => !span || value !== null),
    ),
  );

  async function ready(source: string) {
    if (unsummarised.has(source)) {
      await currentCatalog(app, source).catch(
        app.log.failure('Opening history', source),
      );
      unsummarised.delete(source);
    }
  }

  async function findSummaries() {
    for (const source of unsummarised) {
      if (!app.signal.aborted) {
        await ready(source);
      }
    }
  }

  app.on(statusReceived, ({serial, status}) => {
    const from = recordStatus(app, serial, status);
    if (from < Infinity) {
      liveListeners.forEach(listener => listener({serial, from}));
    }
  });
  app.listen({
    actionCreator: deviceRemoved,
    async effect({payload: {serial, withRecords}}) {
      cancelSync(app, serial);
      app.dispatch(syncChanged({serial, progress: null, failure: null}));
      if (withRecords) {
        await deleteSource(app, serial);
      } else if (historySummaries.one(app.getState(), serial)) {
        // Its row of choices is all that names the history from now on.
        choose(app, serial, {});
        await saveLivePoints(app, serial);
      }
    },
  });
  followChoices(app);
  followLoggers(app);
  startAutoSync(app);
  every(app, SAVE_EVERY_MS, () => saveEach(saveFinished));
  app.onStop(
    app.platform.appState.onChange(
      active => active || saveEach(saveLivePoints),
    ),
    () => saveEach(saveLivePoints),
    () => syncs.forEach(({controller}) => controller.abort()),
  );
  void Promise.resolve().then(findSummaries);
  return {
    of,
    syncs,
    ready,
    onLivePoint(listener) {
      liveListeners.add(listener);
      return () => liveListeners.delete(listener);
    },
  };
}
