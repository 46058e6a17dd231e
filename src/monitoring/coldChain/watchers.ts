import type {Watcher} from 'store/context';

export const coldChainWatchers: Watcher[] = [];
