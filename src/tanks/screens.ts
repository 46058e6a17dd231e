import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {TankMonthsScreen} from './report/TankMonthsScreen';
import {TankScreen} from './report/TankScreen';
import {TankSetupScreen} from './setup/TankSetupScreen';

type TanksRoutes = {
  Tank: {serial: string};
  TankMonths: {serial: string};
  TankSetup: {serial: string};
};

declare module 'runtime/routes' {
  interface RouteParams extends TanksRoutes {}
}

export const tanksScreens: Screens<TanksRoutes> = {
  Tank: {
    component: TankScreen,
    // iOS's swipe back would take a pan of the chart for its own.
    options: {title: strings.tanks.title, gestureResponseDistance: 16},
  },
  TankMonths: {
    component: TankMonthsScreen,
    options: {title: strings.tanks.months.title},
  },
  TankSetup: {
    component: TankSetupScreen,
    options: {title: strings.tanks.setup.title},
  },
};
