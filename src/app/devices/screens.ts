import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {DeviceDetailScreen} from './DeviceDetailScreen';

type DevicesRoutes = {
  DeviceDetail: {serial: string};
};

declare module 'runtime/routes' {
  interface RouteParams extends DevicesRoutes {}
}

export const devicesScreens: Screens<DevicesRoutes> = {
  DeviceDetail: {
    component: DeviceDetailScreen,
    options: {title: strings.devices.detail.title},
  },
};
