import type {Screens} from 'navigation/routes';
import {strings} from 'strings';
import {AlertsScreen} from './AlertsScreen';
import {LimitsScreen} from './LimitsScreen';

export type AlertsRoutes = {
  Alerts: undefined;
  Limits: {serial: string; seriesKey: string};
};

export const alertsScreens: Screens<AlertsRoutes> = {
  Alerts: {component: AlertsScreen, options: {title: strings.alerts.title}},
  Limits: {
    component: LimitsScreen,
    options: {title: strings.alerts.form.title},
  },
};
