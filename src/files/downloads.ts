import {devices, reach} from 'devices';
import {takeDownloadedFile} from 'history';
import type {Reply} from 'protocol/failure';
import type {RemoteFile} from 'protocol/replies';
import type {AppContext} from 'runtime/context';
import {fail, ok} from 'tools/result';
import type {Result} from 'types';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {addFile} from './folder';
import {
  deviceListed,
  type Download,
  type DownloadFailure,
  type LocalFile,
} from './state';

/** A device's files, newest first. */
export async function listDeviceFiles(
  app: AppContext,
  serial: string,
  signal?: AbortSignal,
): Reply<RemoteFile[]> {
  const reached = await reach(app, serial, {signal});
  const listed = reached.ok
    ? await app.client.files(reached.value.address, {signal})
    : reached;
  if (!listed.ok) {
    return listed;
  }
  const byName = new Map(listed.value.map(file => [file.name, file]));
  const listing = [...byName.values()].sort(
    (one, other) => (other.modifiedAt ?? 0) - (one.modifiedAt ?? 0),
  );
  app.dispatch(deviceListed({serial, listing}));
  return ok(listing);
}

interface Request {
  /** The id that the file gets in My Files. */
  id: string;
  serial: string;
  file: RemoteFile;
  signal: AbortSignal;
  report(download: Download): void;
}

type Outcome = Promise<Result<LocalFile, DownloadFailure>>;

export async function fetchFile(
  app: AppContext,
  {id, serial, file, signal, report}: Request,
): Outcome {
  const reached = await reach(app, serial, {signal});
  if (!reached.ok) {
    return reached;
  }
  return withTemporaryFile(app, async (path): Outcome => {
    let shownPct = -1;
    const size = await app.client.download(reached.value.address, file, {
      path,
      signal,
      onProgress(doneBytes, totalBytes) {
        const pct = Math.floor((100 * doneBytes) / totalBytes);
        if (pct !== shownPct) {
          shownPct = pct;
          report({state: 'running', doneBytes, totalBytes});
        }
      },
    });
    if (!size.ok) {
      // The device answered a moment ago, and a small file may break before any progress is told.
      if (!['unreachable', 'cutOff'].includes(size.failure.reason)) {
        return size;
      }
      // A disk that fills on the way looks like a broken link.
      const isFull = (await app.platform.disk.freeBytes()) < file.sizeBytes;
      return fail({reason: isFull ? 'noSpace' : 'cutOff'});
    }
    if (signal.aborted) {
      return fail({reason: 'cancelled'});
    }
    const saved = await addFile(app, path, {
      id,
      serial,
      deviceName: devices.one(app.getState(), serial)?.name ?? serial,
      fileName: file.name,
      type: file.type,
      sizeBytes: size.value,
    });
    takeDownloadedFile(app, serial, {...file, path: saved.path}).catch(
      app.log.failure('Adding a download to the history', serial),
    );
    return ok(saved);
  });
}

/** A log that rolled over is shorter than it was listed, which would look cut off for ever. */
export async function listAgainAndFetch(
  app: AppContext,
  request: Request,
): Outcome {
  const listed = await listDeviceFiles(app, request.serial, request.signal);
  if (!listed.ok) {
    return listed;
  }
  const file = listed.value.find(({name}) => name === request.file.name);
  return file ? fetchFile(app, {...request, file}) : fail('goneFromDevice');
}
