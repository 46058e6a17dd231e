import type {Screens} from 'navigation/routes';

export type FirmwareRoutes = {
  Firmware: {serial: string};
};

export const firmwareScreens: Screens<FirmwareRoutes> = {};
