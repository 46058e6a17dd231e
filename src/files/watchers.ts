import {deviceRemoved} from 'devices/state';
import type {Watcher} from 'store/context';
import {downloads} from './downloads';
import {recoverFiles} from './recover';

const keepFiles: Watcher = app => {
  void recoverFiles(app);
  const stopListening = app.on(deviceRemoved, ({payload}) =>
    downloads(app).cancelAll(payload.serial),
  );
  return () => {
    stopListening();
    downloads(app).cancelAll();
  };
};

export const filesWatchers: Watcher[] = [keepFiles];
