/** Takes a file from another app into My Files. */
import type {IncomingFile} from 'platform/contracts';
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import type {Result} from 'types';
import {addFile} from './folder';
import {failAs, isMissing, type FileFailure} from './myFiles';
import {files, type LocalFile} from './state';

/** Stands for the serial of files that came from no device. */
export const IMPORTED = 'Imported';

async function findImported(app: AppContext, path: string, size: number) {
  const {disk} = app.platform;
  const alike = Object.values(files.all(app.getState())).filter(
    file => file.deviceId === IMPORTED && file.sizeBytes === size,
  );
  const hash = alike.length > 0 && (await disk.sha256(path));
  for (const file of alike) {
    if (
      !(await isMissing(app, file)) &&
      (await disk.sha256(file.path)) === hash
    ) {
      return file;
    }
  }
  return undefined;
}

/**
 * Gives null if the person chose no file. One that was imported before is
 * given again, so that it keeps its corrections and reviews. Never rejects.
 */
export const importFile = (app: AppContext, incoming: IncomingFile) =>
  withTemporaryFile<Result<LocalFile | null, FileFailure>>(app, async path => {
    const fileName = await incoming(path);
    if (fileName === null) {
      return ok(null);
    }
    const sizeBytes = await app.platform.disk.size(path);
    if (!sizeBytes) {
      return fail('emptyFile');
    }
    const owner = {serial: IMPORTED, deviceName: strings.files.import.group};
    return ok(
      (await findImported(app, path, sizeBytes)) ??
        (await addFile(app, path, {...owner, fileName, sizeBytes})),
    );
  }).catch(failAs(app, 'notImported'));
