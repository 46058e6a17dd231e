import {settingsScreens} from 'settings/screens';
import {devicesScreens} from 'devices/screens';
import {discoveryScreens} from 'discovery/screens';
import {setupScreens} from 'setup/screens';
import {filesScreens} from 'files/screens';
import {firmwareScreens} from 'firmware/screens';
import {backupScreens} from 'backup/screens';
import {historyScreens} from 'monitoring/history/screens';
import {chartScreens} from 'monitoring/chart/screens';
import {alertsScreens} from 'monitoring/alerts/screens';
import {coldChainScreens} from 'monitoring/coldChain/screens';
import {tanksScreens} from 'monitoring/tanks/screens';

export const screens = {
  ...settingsScreens,
  ...devicesScreens,
  ...discoveryScreens,
  ...setupScreens,
  ...filesScreens,
  ...firmwareScreens,
  ...backupScreens,
  ...historyScreens,
  ...chartScreens,
  ...alertsScreens,
  ...coldChainScreens,
  ...tanksScreens,
};
