import {deviceRemoved, devices} from 'devices';
import PQueue from 'p-queue';
import type {AppContext} from 'runtime/context';
import {tellOfCutDownloads} from './cutShort';
import {createDownloads} from './downloadQueue';
import {recoverFiles} from './recover';
import {downloadsUnderWay, files, filesReplaced} from './state';

declare module 'runtime/context' {
  interface Services {
    files: ReturnType<typeof createFilesService>;
  }
}

/** A removed device's files stay under the name that it last had. */
function keepName(app: AppContext, serial: string, deviceName: string) {
  const rows = files.all(app.getState());
  const renamed = Object.values(rows)
    .filter(file => file.deviceId === serial && file.deviceName !== deviceName)
    .map(file => [file.id, {...file, deviceName}]);
  if (renamed.length > 0) {
    app.dispatch(filesReplaced({...rows, ...Object.fromEntries(renamed)}));
  }
}

/** Runs downloads, and puts My Files right after a kill. */
export function createFilesService(app: AppContext) {
  /** Changes to the folder run one at a time, so that no two choose the same free name. */
  const folderQueue = new PQueue({concurrency: 1});
  const downloads = createDownloads(app);
  app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload}) => downloads.cancel(payload.serial),
  });
  app.listen({
    actionCreator: devices.drop,
    effect({payload: serial}, {getOriginalState}) {
      const device = devices.one(getOriginalState(), serial);
      if (device) {
        keepName(app, serial, device.name);
      }
    },
  });

  const left = downloadsUnderWay.all(app.getState());
  folderQueue
    .add(() => recoverFiles(app))
    .catch(app.log.failure('Recovering My Files'))
    .then(() => tellOfCutDownloads(app, left))
    .catch(app.log.failure('Telling of cut downloads'));

  return {folderQueue, downloads};
}
