import {devicesWatchers} from 'devices/watchers';
import {discoveryWatchers} from 'discovery/watchers';
import {filesWatchers} from 'files/watchers';
import {firmwareWatchers} from 'firmware/watchers';
import {historyWatchers} from 'monitoring/history/watchers';
import {alertsWatchers} from 'monitoring/alerts/watchers';
import {coldChainWatchers} from 'monitoring/coldChain/watchers';
import {tanksWatchers} from 'monitoring/tanks/watchers';

/** Listeners come before the polling that feeds them. */
export const watchers = [
  ...tanksWatchers,
  ...coldChainWatchers,
  ...alertsWatchers,
  ...historyWatchers,
  ...firmwareWatchers,
  ...filesWatchers,
  ...discoveryWatchers,
  ...devicesWatchers,
];
