import type {Watcher} from 'store/context';

export const alertsWatchers: Watcher[] = [];
