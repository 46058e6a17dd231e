import {settingsScreens} from 'settings/ui';
import {devicesScreens} from '../devices/screens';
import {discoveryScreens} from 'discovery/ui';
import {setupScreens} from 'setup/ui';
import {sitesScreens} from 'sites/ui';
import {filesScreens} from 'files/ui';
import {firmwareScreens} from 'firmware/ui';
import {backupScreens} from 'backup/ui';
import {historyScreens} from 'history/ui';
import {chartScreens} from 'charts/ui';
import {alertsScreens} from 'monitors/ui';
import {coldChainScreens} from 'coldChain/ui';
import {watchScreens} from 'watch/ui';
import {tanksScreens} from 'tanks/ui';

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
