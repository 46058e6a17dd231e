import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {FirmwareScreen} from './FirmwareScreen';

type FirmwareRoutes = {
  Firmware: {serial: string};
};

declare module 'runtime/routes' {
  interface RouteParams extends FirmwareRoutes {}
}

export const firmwareScreens: Screens<FirmwareRoutes> = {
  Firmware: {
    component: FirmwareScreen,
    options: {title: strings.firmware.title},
  },
};
