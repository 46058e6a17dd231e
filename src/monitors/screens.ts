import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {AlertsScreen} from './alerts/AlertsScreen';
import {LimitsScreen} from './limits/LimitsScreen';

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
