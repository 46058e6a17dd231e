import type {Screens} from 'navigation/routes';
import {strings} from 'strings';
import {DeviceDetailScreen} from './DeviceDetailScreen';

export type DevicesRoutes = {
  DeviceDetail: {serial: string};
};

export const devicesScreens: Screens<DevicesRoutes> = {
  DeviceDetail: {
    component: DeviceDetailScreen,
    options: {title: strings.devices.detail.title},
  },
};
