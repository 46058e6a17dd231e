import type {Watcher} from 'store/context';

export const tanksWatchers: Watcher[] = [];
