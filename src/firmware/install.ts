import {type Answer, noteAnswer, reach} from 'devices';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {downloadRelease, type Release} from 'protocol/catalog';
import {cancelSync, syncChanged, syncNow} from 'history';
import type {AppContext} from 'runtime/context';
import {fail, ok} from 'tools/result';
import type {OnProgress, Result} from 'types';
import {awaitNewVersion, type Update} from './awaitNewVersion';
import {batteryBlock, compareVersions, isMadeFor, isSameVersion} from './rules';
import type {OtaFailure, Stage} from './state';

type Step<Value = void> = Promise<Result<Value, OtaFailure>>;

const progressOf =
  ({report}: Update, stage: Stage): OnProgress =>
  (done, total) =>
    report(stage, total > 0 ? Math.floor((100 * done) / total) : null);

/** Asks the device itself whether it is the right one, needs this release, and has the power for it. */
async function checkDevice(
  app: AppContext,
  {serial, signal}: Update,
  release: Release,
): Step<Answer> {
  const before = await reach(app, serial, {signal});
  const status = before.ok
    ? await app.client.status(before.value.address, {signal})
    : before;
  if (!status.ok) {
    return fail({reason: 'notReached', call: status.failure});
  }
  // The serial comes last, so that nothing lies between it and the binary.
  const reached = await reach(app, serial, {signal});
  if (!reached.ok) {
    return fail({reason: 'notReached', call: reached.failure});
  }
  noteAnswer(app, reached.value);
  const {info} = reached.value;
  const lead = compareVersions(release.version, info.fw);
  if (!isMadeFor(release, info) || lead === null || lead < 0) {
    return fail({reason: 'notOffered'});
  }
  const block = lead > 0 && batteryBlock(status.value);
  return block ? fail({reason: block}) : reached;
}

async function syncLogs(app: AppContext, update: Update): Promise<boolean> {
  const {serial, signal} = update;
  const cancel = () => cancelSync(app, serial);
  signal.addEventListener('abort', cancel);
  const stopListening = app.listen({
    actionCreator: syncChanged,
    effect: ({payload}) => {
      if (payload.serial === serial && payload.progress !== null) {
        progressOf(update, 'syncing')(payload.progress, 1);
      }
    },
  });
  const synced = await syncNow(app, serial);
  stopListening();
  signal.removeEventListener('abort', cancel);
  return synced.ok;
}

/** Downloads the binary, and gives its length if its SHA-256 is the catalog's. */
async function fetchBinary(
  app: AppContext,
  update: Update,
  {url, sizeBytes, sha256}: Release,
  path: string,
): Step<number> {
  update.report('downloading', 0);
  if (url === null) {
    return fail({reason: 'unsafeUrl'});
  }
  const fetched = await downloadRelease(
    app.platform,
    {url, sizeBytes},
    {
      path,
      signal: update.signal,
      onProgress: progressOf(update, 'downloading'),
    },
  );
  if (!fetched.ok) {
    return fail({reason: 'notDownloaded', call: fetched.failure});
  }
  return fetched.value > 0 && (await app.platform.disk.sha256(path)) === sha256
    ? fetched
    : fail({reason: 'corrupt'});
}

/** Fetches the binary and sends it once. False if the device turned out to have it already. */
async function transfer(
  app: AppContext,
  update: Update,
  release: Release,
  path: string,
): Step<boolean> {
  const size = await fetchBinary(app, update, release, path);
  if (!size.ok) {
    return size;
  }
  const body = await app.platform.disk.asRequestBody(path);
  update.report('transferring', 0);
  // After a kill, the next start must not say that nothing was sent.
  await app.services.storage.save();
  const device = await checkDevice(app, update, release);
  if (!device.ok) {
    return device;
  }
  if (isSameVersion(device.value.info.fw, release.version)) {
    return ok(false);
  }
  const sent = await app.client.sendFirmware(
    device.value.address,
    {body, size: size.value, sha256: release.sha256},
    {signal: update.signal, onProgress: progressOf(update, 'transferring')},
  );
  // A broken link may be the reboot, and progress does not prove how much went. The device will say.
  return !sent.ok && sent.failure.reason === 'refused'
    ? fail({reason: 'refused', call: sent.failure})
    : ok(true);
}

/** One whole update. With `sync`, the device's logs are saved first, in case it erases them. */
export async function install(
  app: AppContext,
  update: Update,
  release: Release,
  sync: boolean,
): Step {
  const atFirst = await checkDevice(app, update, release);
  if (!atFirst.ok) {
    return atFirst;
  }
  if (isSameVersion(atFirst.value.info.fw, release.version)) {
    return ok(undefined);
  }
  if (sync && !(await syncLogs(app, update))) {
    return fail({reason: 'notSynced'});
  }
  const sent = await withTemporaryFile(app, path =>
    transfer(app, update, release, path),
  );
  if (!sent.ok) {
    return sent;
  }
  return sent.value
    ? awaitNewVersion(app, update, release.version)
    : ok(undefined);
}
