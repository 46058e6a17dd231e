import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {WatchScreen} from './WatchScreen';
import {DeviceDetailScreen} from './DeviceDetailScreen';

type DevicesRoutes = {
  DeviceDetail: {serial: string};
  Watch: undefined;
};

declare module 'runtime/routes' {
  interface RouteParams extends DevicesRoutes {}
}

export const devicesScreens: Screens<DevicesRoutes> = {
  Watch: {component: WatchScreen, options: {headerShown: false}},
  DeviceDetail: {
    component: DeviceDetailScreen,
    options: {title: strings.devices.detail.title},
  },
};
