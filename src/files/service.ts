import {deviceRemoved} from 'devices/state';
import PQueue from 'p-queue';
import type {AppContext} from 'runtime/context';
import {tellOfCutDownloads} from './cutShort';
import {createDownloads} from './downloads';
import {recoverFiles} from './recover';
import {downloadsUnderWay} from './state';

declare module 'runtime/context' {
  interface Services {
    files: ReturnType<typeof createFilesService>;
  }
}

/** Runs downloads, and puts My Files right after a kill. */
export function createFilesService(app: AppContext) {
  /** Changes to the folder run one at a time, so that no two choose the same free name. */
  const folderQueue = new PQueue({concurrency: 1});
  const downloads = createDownloads(app);
  app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload}) => downloads.cancelAll(payload.serial),
  });

  const left = downloadsUnderWay.all(app.getState());
  folderQueue
    .add(() => recoverFiles(app))
    .catch(app.log.failure('Recovering My Files'))
    .then(() => tellOfCutDownloads(app, left))
    .catch(app.log.failure('Telling of cut downloads'));

  return {folderQueue, downloads};
}
