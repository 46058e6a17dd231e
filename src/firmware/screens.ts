import type {Screens} from 'navigation/routes';
import {strings} from 'strings';
import {FirmwareScreen} from './FirmwareScreen';

export type FirmwareRoutes = {
  Firmware: {serial: string};
};

export const firmwareScreens: Screens<FirmwareRoutes> = {
  Firmware: {
    component: FirmwareScreen,
    options: {title: strings.firmware.title},
  },
};
