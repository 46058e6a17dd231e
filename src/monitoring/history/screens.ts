import type {Screens} from 'navigation/routes';

export type HistoryRoutes = {
  HistorySettings: {serial: string};
};

export const historyScreens: Screens<HistoryRoutes> = {};
