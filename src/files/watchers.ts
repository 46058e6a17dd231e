import type {Watcher} from 'store/context';

export const filesWatchers: Watcher[] = [];
