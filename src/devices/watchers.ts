import type {Watcher} from 'runtime/context';
import {pollDevices} from './polling/poller';

export const devicesWatchers: Watcher[] = [pollDevices];
