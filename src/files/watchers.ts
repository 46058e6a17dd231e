import {deviceRemoved} from 'devices/state';
import type {Watcher} from 'runtime/context';
import {tellOfCutDownloads} from './cutShort';
import {downloads} from './downloads';
import {recoverFiles} from './recover';
import {downloadsUnderWay} from './state';

const keepFiles: Watcher = app => {
  const left = downloadsUnderWay.all(app.getState());
  void recoverFiles(app).then(() => tellOfCutDownloads(app, left));
  return app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload}) => {
      downloads(app).cancelAll(payload.serial);
    },
  });
};

export const filesWatchers: Watcher[] = [keepFiles];
