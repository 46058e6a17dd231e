import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {AlertsScreen} from './AlertsScreen';
import {LimitsScreen} from './LimitsScreen';

type AlertsRoutes = {
  Alerts: undefined;
  Limits: {serial: string; seriesKey: string};
};

declare module 'runtime/routes' {
  interface RouteParams extends AlertsRoutes {}
}

export const alertsScreens: Screens<AlertsRoutes> = {
  Alerts: {component: AlertsScreen, options: {title: strings.alerts.title}},
  Limits: {
    component: LimitsScreen,
    options: {title: strings.alerts.form.title},
  },
};
