import type {Screens} from 'navigation/routes';

export type DevicesRoutes = {
  DeviceDetail: {serial: string};
};

export const devicesScreens: Screens<DevicesRoutes> = {};
