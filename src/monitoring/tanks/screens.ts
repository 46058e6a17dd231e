import type {Screens} from 'navigation/routes';

export type TanksRoutes = {
  Tank: {serial: string};
  TankSetup: {serial: string};
};

export const tanksScreens: Screens<TanksRoutes> = {};
