import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {HelpScreen} from './HelpScreen';
import {LogScreen} from './LogScreen';
import {NoticesScreen} from './NoticesScreen';

type SettingsRoutes = {Help: undefined; Log: undefined; Notices: undefined};

export const settingsScreens: Screens<SettingsRoutes> = {
  Help: {component: HelpScreen, options: {title: strings.help.title}},
  Log: {component: LogScreen, options: {title: strings.help.log.title}},
  Notices: {
    component: NoticesScreen,
    options: {title: strings.settings.notices},
  },
};

declare module 'runtime/routes' {
  interface RouteParams extends SettingsRoutes {}
}
