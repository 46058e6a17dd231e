import type {Screens} from 'navigation/routes';
import {strings} from 'strings';
import {NoticesScreen} from './NoticesScreen';

export type SettingsRoutes = {Notices: undefined};

export const settingsScreens: Screens<SettingsRoutes> = {
  Notices: {
    component: NoticesScreen,
    options: {title: strings.settings.notices},
  },
};
