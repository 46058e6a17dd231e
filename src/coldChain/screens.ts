import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import type {Period} from 'types';
import {ColdChainScreen} from './ColdChainScreen';
import {CustomLimitsScreen} from './CustomLimitsScreen';
import {DayScreen} from './DayScreen';
import {LogReportScreen} from './LogReportScreen';
import {ReportScreen} from './ReportScreen';
import {ReviewScreen} from './ReviewScreen';
import type {Excursion} from 'analysis/coldChain';

type ColdChainRoutes = {
  ColdChain: {serial: string};
  ColdChainDay: {serial: string; probe: string; day: Period};
  ColdChainLimits: {serial: string; probe: string};
  /** The note covers what the person was shown, and no alarm that comes meanwhile. */
  ColdChainReview: {serial: string; probe: string; excursions: Excursion[]};
  ColdChainReport: {serial: string; probe: string};
  LogReport: {fileId: string};
};

declare module 'runtime/routes' {
  interface RouteParams extends ColdChainRoutes {}
}

const words = strings.coldChain;

export const coldChainScreens: Screens<ColdChainRoutes> = {
  ColdChain: {component: ColdChainScreen, options: {title: words.title}},
  ColdChainDay: {component: DayScreen, options: {title: words.title}},
  ColdChainLimits: {
    component: CustomLimitsScreen,
    options: {title: words.rules.title},
  },
  ColdChainReview: {
    component: ReviewScreen,
    options: {title: words.review.title},
  },
  ColdChainReport: {
    component: ReportScreen,
    options: {title: words.report.title},
  },
  LogReport: {component: LogReportScreen, options: {title: words.log.title}},
};
