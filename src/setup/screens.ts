import type {Screens} from 'navigation/routes';

export type SetupRoutes = {
  /** With a serial, only that device's label is taken, to reconfigure its Wi-Fi. */
  Scan: {serial: string} | undefined;
};

export const setupScreens: Screens<SetupRoutes> = {};
