import type {Watcher} from 'store/context';
import {pollDevices} from './polling/poller';

export const devicesWatchers: Watcher[] = [pollDevices];
