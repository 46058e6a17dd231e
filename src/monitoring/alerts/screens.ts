import type {Screens} from 'navigation/routes';

export type AlertsRoutes = {
  Alerts: undefined;
  Limits: {serial: string; seriesKey: string};
};

export const alertsScreens: Screens<AlertsRoutes> = {};
