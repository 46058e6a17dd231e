import type {Screens} from 'navigation/routes';
import {strings} from 'strings';
import {HistorySettingsScreen} from './HistorySettingsScreen';

export type HistoryRoutes = {
  HistorySettings: {serial: string};
};

export const historyScreens: Screens<HistoryRoutes> = {
  HistorySettings: {
    component: HistorySettingsScreen,
    options: {title: strings.history.settings.title},
  },
};
