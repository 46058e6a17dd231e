import type {Watcher} from 'store/context';
import {recoverFiles} from './recover';

const recoverAtStart: Watcher = app => {
  void recoverFiles(app);
  return () => {};
};

export const filesWatchers: Watcher[] = [recoverAtStart];
