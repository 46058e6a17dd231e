import type {Screens} from 'navigation/routes';

export type SettingsRoutes = {
  Notices: undefined;
};

export const settingsScreens: Screens<SettingsRoutes> = {};
