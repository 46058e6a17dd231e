import type {Watcher} from 'store/context';

export const discoveryWatchers: Watcher[] = [];
