import type {Watcher} from 'store/context';

export const historyWatchers: Watcher[] = [];
