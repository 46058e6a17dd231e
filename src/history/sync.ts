/** Fetches a device's new and changed log files into its history. */
import {MAX_LOG_BYTES} from 'analysis/logs/readLog';
import {reach} from 'devices/reach';
import type {Reply} from 'protocol/failure';
import type {RemoteFile} from 'protocol/replies';
import type {CallOptions} from 'protocol/turns';
import {perApp, type AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {addressText} from 'tools/address';
import {fail, ok} from 'tools/result';
import {Cancelled} from 'tools/steps';
import {DAY, FIRST_REAL_DATE} from 'tools/time';
import type {Address, OnProgress} from 'types';
import {currentCatalog, withCatalog} from './archive';
import {record, type Fetched} from './catalog';
import {selectSummary, selectSync} from './selectors';
import {mayBeLog, takeFile} from './sources';
import {syncChanged, syncEnded} from './state';
import {updateSummary} from './summary';

/** A new log is often a bare header at first, so it gets a few tries. */
const FREE_MISSES = 2;
const PROGRESS_STEP = 0.02;
/** Storing a file takes room for its series, and for a joined copy. */
const ROOM_FACTOR = 3;
const SPARE_BYTES = 1_000_000;

interface Run {
  controller: AbortController;
  /** A sync that the person waits for no longer gives way. */
  options: Required<CallOptions>;
  result: Reply<SyncOutcome>;
}

interface SyncOutcome {
  /** How many log files were new or had changed. */
  files: number;
}

export const runs = perApp(() => new Map<string, Run>());

function isDue(
  file: RemoteFile,
  before: Fetched | undefined,
  byPerson: boolean,
) {
  if (!before) {
    return true;
  }
  const hasChanged =
    file.sizeBytes !== before.sizeBytes ||
    file.modifiedAt !== before.modifiedAt;
  if (before.misses > 0) {
    const mayRetry =
      byPerson ||
      before.misses < FREE_MISSES ||
      Math.abs(Date.now() - before.at) > DAY;
    return hasChanged && mayRetry;
  }
  return hasChanged;
}

const hasNoDate = ({modifiedAt}: RemoteFile) =>
  (modifiedAt ?? 0) < FIRST_REAL_DATE;

/** Newest first. A full ring buffer keeps its length, so with no dates only its bytes show a change. */
function filesToFetch(
  listed: RemoteFile[],
  fetched: Map<string, Fetched>,
  byPerson: boolean,
) {
  const logs = listed
    .filter(({sizeBytes}) => sizeBytes > 0 && sizeBytes <= MAX_LOG_BYTES)
    .sort(
      (a, b) =>
        (b.modifiedAt ?? 0) - (a.modifiedAt ?? 0) || (a.name < b.name ? 1 : -1),
    );
  const undated = logs.filter(
    file => hasNoDate(file) && fetched.get(file.name)?.misses === 0,
  );
  return logs.filter(
    file =>
      isDue(file, fetched.get(file.name), byPerson) ||
      (byPerson ? undated : undated.slice(0, 1)).includes(file),
  );
}

/** Each system words a full disk differently, so the free space tells. */
async function failureOf(app: AppContext, error: unknown, fileBytes = 0) {
  if (error instanceof Cancelled) {
    return fail({reason: 'cancelled'});
  }
  const free = await app.platform.disk.freeBytes().catch(() => Infinity);
  const isFull = free < ROOM_FACTOR * fileBytes + SPARE_BYTES;
  return fail({reason: isFull ? 'noSpace' : 'notStored'});
}

/** Downloads a file, and takes it once the address has proved to be this device's still. */
const fetchFile = (
  app: AppContext,
  serial: string,
  address: Address,
  file: RemoteFile,
  options: CallOptions,
  onProgress: OnProgress,
): Reply<boolean> =>
  withTemporaryFile(app, async path => {
    const download = await app.client.download(address, file, {
      ...options,
      path,
      onProgress,
    });
    const after = download.ok ? await reach(app, serial, options) : download;
    if (!after.ok) {
      return after;
    }
    if (addressText(after.value.address) !== addressText(address)) {
      return fail({reason: 'otherDevice'});
    }
    const {name, sizeBytes, modifiedAt} = file;
    const origin = {name, modifiedAt, joined: false};
    const isLog = await takeFile(app, serial, path, origin, options.signal);
    await withCatalog(app, serial, catalog => {
      const misses = isLog ? 0 : (catalog.fetched.get(name)?.misses ?? 0) + 1;
      return record(catalog, {
        fetched: {name, sizeBytes, modifiedAt, at: Date.now(), misses},
      });
    });
    return ok(isLog);
  });

async function sync(
  app: AppContext,
  serial: string,
  options: CallOptions,
  report: (progress: number) => void,
): Reply<SyncOutcome> {
  const reached = await reach(app, serial, options);
  if (!reached.ok) {
    return reached;
  }
  const {address} = reached.value;
  const listed = await app.client.files(address, options);
  if (!listed.ok) {
    return listed;
  }
  const {fetched} = await currentCatalog(app, serial);
  const logs = listed.value.filter(
    ({name, type}) => type !== 'pdf' && mayBeLog(name),
  );
  const oversized = logs.find(({sizeBytes}) => sizeBytes > MAX_LOG_BYTES)?.name;
  if (oversized !== selectSummary(app.getState(), serial).oversized) {
    updateSummary(app, serial, {oversized});
  }
  const files = filesToFetch(logs, fetched, options.priority === 'person');
  const total = files.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);
  let done = 0;
  let outcome: Awaited<Reply<SyncOutcome>> | undefined;
  let taken = 0;
  for (const file of files) {
    const result = await fetchFile(
      app,
      serial,
      address,
      file,
      options,
      (bytes, all) => report((done + (file.sizeBytes * bytes) / all) / total),
    ).catch(error => failureOf(app, error, file.sizeBytes));
    done += file.sizeBytes;
    if (result.ok) {
      taken += result.value ? 1 : 0;
    } else if (
      ['refused', 'cutOff', 'tooLarge', 'notStored'].includes(
        result.failure.reason,
      )
    ) {
      // One bad file must not keep the older ones from ever being fetched.
      outcome ??= result;
    } else {
      return result;
    }
  }
  return outcome ?? ok({files: taken});
}

/** Starts a sync, or joins the one that runs. */
export function startSync(
  app: AppContext,
  serial: string,
  priority: 'person' | 'sync',
): Reply<SyncOutcome> {
  const running = runs(app).get(serial);
  if (running) {
    if (priority === 'person') {
      running.options.priority = priority;
    }
    return running.result;
  }
  const controller = new AbortController();
  const options = {signal: controller.signal, priority};
  const before = selectSync(app.getState(), serial).failure;
  let shown = 0;
  const report = (progress: number) => {
    if (progress - shown >= PROGRESS_STEP) {
      shown = progress;
      app.dispatch(syncChanged({serial, progress, failure: null}));
    }
  };
  const result = sync(app, serial, options, report)
    .catch(error => failureOf(app, error))
    .then(outcome => {
      runs(app).delete(serial);
      if (outcome.ok && !controller.signal.aborted) {
        updateSummary(app, serial, {lastSyncAt: Date.now()});
      }
      const failure = outcome.ok ? null : outcome.failure;
      const cancelled = failure?.reason === 'cancelled';
      const whyCancelled = controller.signal.aborted ? 'stopped' : 'gaveWay';
      const ending = cancelled ? whyCancelled : failure ? 'failed' : 'done';
      app.dispatch(
        syncChanged({
          serial,
          progress: null,
          failure: cancelled ? before : failure,
        }),
      );
      app.dispatch(syncEnded({serial, ending}));
      return outcome;
    });
  runs(app).set(serial, {controller, options, result});
  app.dispatch(syncChanged({serial, progress: 0, failure: null}));
  return result;
}

/**
 * Syncs for the person, and resolves once history holds what the device lists
 * now. Never rejects; `explain` words the failure. Files taken before a failure
 * or a cancel are kept. A file that waits for an answer (`selectSync`'s
 * question) does not fail the sync.
 */
export async function syncNow(
  app: AppContext,
  serial: string,
): Reply<SyncOutcome> {
  const running = runs(app).get(serial);
  const wasAutomatic = running?.options.priority === 'sync';
  const first = await startSync(app, serial, 'person');
  // An automatic sync listed the files a while ago, and may have given way since.
  if (!wasAutomatic || running.controller.signal.aborted) {
    return first;
  }
  const second = await startSync(app, serial, 'person');
  return second.ok && first.ok
    ? ok({files: first.value.files + second.value.files})
    : second;
}

/** Stops a device's sync, if one runs. */
export const cancelSync = (app: AppContext, serial: string): void =>
  runs(app).get(serial)?.controller.abort();
