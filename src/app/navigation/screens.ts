import {settingsScreens} from 'settings/screens';
import {devicesScreens} from '../devices/screens';
import {discoveryScreens} from 'discovery/screens';
import {setupScreens} from 'setup/screens';
import {sitesScreens} from 'sites/screens';
import {filesScreens} from 'files/screens';
import {firmwareScreens} from 'firmware/screens';
import {backupScreens} from 'backup/screens';
import {historyScreens} from 'history/screens';
import {chartScreens} from 'charts/screens';
import {alertsScreens} from 'monitors/screens';
import {coldChainScreens} from 'coldChain/screens';
import {watchScreens} from 'watch/screens';
import {tanksScreens} from 'tanks/screens';

export const screens = {
  ...settingsScreens,
  ...devicesScreens,
  ...discoveryScreens,
  ...setupScreens,
  ...sitesScreens,
  ...filesScreens,
  ...firmwareScreens,
  ...backupScreens,
  ...historyScreens,
  ...chartScreens,
  ...alertsScreens,
  ...coldChainScreens,
  ...tanksScreens,
  ...watchScreens,
};
