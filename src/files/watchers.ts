import {deviceRemoved} from 'devices/state';
import type {Watcher} from 'store/context';
import {tellOfCutDownloads} from './cutShort';
import {downloads} from './downloads';
import {recoverFiles} from './recover';
import {downloadsUnderWay} from './state';

const keepFiles: Watcher = app => {
  const left = downloadsUnderWay.all(app.getState());
  void recoverFiles(app).then(() => tellOfCutDownloads(app, left));
  return app.on(deviceRemoved, ({payload}) =>
    downloads(app).cancelAll(payload.serial),
  );
};

export const filesWatchers: Watcher[] = [keepFiles];
