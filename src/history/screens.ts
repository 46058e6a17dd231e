import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {HistorySettingsScreen} from './HistorySettingsScreen';

type HistoryRoutes = {
  HistorySettings: {serial: string};
};

declare module 'runtime/routes' {
  interface RouteParams extends HistoryRoutes {}
}

export const historyScreens: Screens<HistoryRoutes> = {
  HistorySettings: {
    component: HistorySettingsScreen,
    options: {title: strings.history.title},
  },
};
