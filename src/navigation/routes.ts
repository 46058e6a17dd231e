import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  StackNavigationOptions,
  StackScreenProps,
} from '@react-navigation/stack';
import type {ComponentType} from 'react';
import type {SettingsRoutes} from 'settings/screens';
import type {DevicesRoutes} from 'devices/screens';
import type {DiscoveryRoutes} from 'discovery/screens';
import type {SetupRoutes} from 'setup/screens';
import type {FilesRoutes} from 'files/screens';
import type {FirmwareRoutes} from 'firmware/screens';
import type {BackupRoutes} from 'backup/screens';
import type {HistoryRoutes} from 'monitoring/history/screens';
import type {ChartRoutes} from 'monitoring/chart/screens';
import type {AlertsRoutes} from 'monitoring/alerts/screens';
import type {ColdChainRoutes} from 'monitoring/coldChain/screens';
import type {TanksRoutes} from 'monitoring/tanks/screens';

export type TabRoutes = {
  Devices: undefined;
  MyFiles: undefined;
  Settings: undefined;
};

/** Every screen with its parameters, which never hold a secret. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & SettingsRoutes &
  DevicesRoutes &
  DiscoveryRoutes &
  SetupRoutes &
  FilesRoutes &
  FirmwareRoutes &
  BackupRoutes &
  HistoryRoutes &
  ChartRoutes &
  AlertsRoutes &
  ColdChainRoutes &
  TanksRoutes;

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;

/** What a capability adds to the stack. */
export type Screens<Own> = {
  [Name in keyof Own & keyof Routes]: {
    component: ComponentType<ScreenProps<Name>>;
    options: StackNavigationOptions;
  };
};
