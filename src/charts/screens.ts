import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {LogChartScreen} from './LogChartScreen';
import type {LogFiles} from './logGate';
import {LogSummaryScreen} from './LogSummaryScreen';
import {ReadingChartScreen} from './ReadingChartScreen';

type ChartRoutes = {
  ReadingChart: {serial: string; seriesKey: string};
  LogChart: LogFiles;
  LogSummary: LogFiles;
};

declare module 'runtime/routes' {
  interface RouteParams extends ChartRoutes {}
}

// iOS's swipe back would take a pan of the chart for its own.
const options = {title: strings.charts.title, gestureResponseDistance: 16};

export const chartScreens: Screens<ChartRoutes> = {
  ReadingChart: {component: ReadingChartScreen, options},
  LogChart: {component: LogChartScreen, options},
  LogSummary: {
    component: LogSummaryScreen,
    options: {title: strings.files.summary.title},
  },
};
