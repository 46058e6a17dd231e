/** Fetches a device's new and changed log files into its history. */
import {addressOf, devices, reach} from 'devices';
import type {Reply} from 'protocol/failure';
import type {CallOptions} from 'protocol/turns';
import type {AppContext} from 'runtime/context';
import {fail, ok} from 'tools/result';
import {Cancelled} from 'tools/steps';
import {fetchFile, planSync} from './fetchFiles';
import {selectSync} from './selectors';
import {syncChanged, syncEnded} from './state';
import {withCatalog} from './store/open';
import {commit} from './store/publish';
import {updateSummary} from './summary';

const PROGRESS_STEP = 0.02;
/** Storing a file takes room for its series too. */
const ROOM_FACTOR = 2;
const SPARE_BYTES = 1_000_000;

export interface SyncJob {
  startedAt: number;
  controller: AbortController;
  /** A sync that the person waits for no longer gives way. */
  options: Required<CallOptions>;
  result: Reply<SyncOutcome>;
}

interface SyncOutcome {
  /** How many log files were new or had changed. */
  files: number;
}

/** Each system words a full disk differently, so the free space tells. */
async function failureOf(app: AppContext, error: unknown, fileBytes = 0) {
  if (error instanceof Cancelled) {
    return fail({reason: 'cancelled'});
  }
  const failure = app.log.failure('Storing a log');
  failure(error);
  const free = (await app.platform.disk.freeBytes().catch(failure)) ?? Infinity;
  const isFull = free < ROOM_FACTOR * fileBytes + SPARE_BYTES;
  return fail({reason: isFull ? 'noSpace' : 'notStored'});
}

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
  const byPerson = options.priority === 'person';
  const files = await planSync(app, serial, listed.value, byPerson);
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
  const {syncs} = app.services.history;
  const running = syncs.get(serial);
  if (running) {
    if (priority === 'person') {
      running.options.priority = priority;
    }
    return running.result;
  }
  const controller = new AbortController();
  const options = {signal: controller.signal, priority};
  const before = selectSync(app.getState(), serial).failure;
  const address = addressOf(devices.one(app.getState(), serial));
  let shown = 0;
  const report = (progress: number) => {
    if (progress - shown >= PROGRESS_STEP) {
      shown = progress;
      app.dispatch(syncChanged({serial, progress, failure: null}));
    }
  };
  const result = sync(app, serial, options, report)
    .finally(() => withCatalog(app, serial, commit))
    .catch(error => failureOf(app, error))
    .then(outcome => {
      syncs.delete(serial);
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
      app.dispatch(syncEnded({serial, ending, address}));
      return outcome;
    });
  syncs.set(serial, {startedAt: Date.now(), controller, options, result});
  app.dispatch(syncChanged({serial, progress: 0, failure: null}));
  return result;
}

/**
 * Syncs for the person, and resolves once history holds what the device lists
 * now. Never rejects; `explain` words the failure. Files taken before a failure
 * or a cancel are kept. A log that cannot be read, or waits for an answer, does
 * not fail the sync: see `selectRecordDoubts`.
 */
export async function syncNow(
  app: AppContext,
  serial: string,
): Reply<SyncOutcome> {
  const running = app.services.history.syncs.get(serial);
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
  app.services.history.syncs.get(serial)?.controller.abort();
