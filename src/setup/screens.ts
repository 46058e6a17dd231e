import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {SetupScreen} from './SetupScreen';

type SetupRoutes = {
  /** With a serial, only that device's label is taken, to reconfigure its Wi-Fi. */
  Scan: {serial: string} | undefined;
};

declare module 'runtime/routes' {
  interface RouteParams extends SetupRoutes {}
}

const {titles} = strings.setup;

export const setupScreens: Screens<SetupRoutes> = {
  Scan: {component: SetupScreen, options: {title: titles.scan}},
};
