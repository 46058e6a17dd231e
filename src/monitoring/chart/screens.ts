import type {Screens} from 'navigation/routes';

export type ChartRoutes = {
  ReadingChart: {serial: string; seriesKey: string};
  LogChart: {fileId: string};
};

export const chartScreens: Screens<ChartRoutes> = {};
