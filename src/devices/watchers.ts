import type {Watcher} from 'store/context';

export const devicesWatchers: Watcher[] = [];
