import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {NoticesScreen} from './NoticesScreen';

type SettingsRoutes = {Notices: undefined};

export const settingsScreens: Screens<SettingsRoutes> = {
  Notices: {
    component: NoticesScreen,
    options: {title: strings.settings.notices},
  },
};

declare module 'runtime/routes' {
  interface RouteParams extends SettingsRoutes {}
}
