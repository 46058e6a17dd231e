import type {LogFiles} from 'charts/ui';
import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import type {Period} from 'types';
import {CertificateScreen} from './CertificateScreen';
import {CertificatesScreen} from './CertificatesScreen';
import {ColdChainScreen} from './ColdChainScreen';
import {DayScreen} from './DayScreen';
import {LogReportScreen} from './LogReportScreen';
import {ReplaceLoggerScreen} from './ReplaceLoggerScreen';
import {ReportScreen} from './ReportScreen';
import {ReviewScreen, type ReviewSubject} from './ReviewScreen';
import {TodaysCheckScreen} from './TodaysCheckScreen';

type ColdChainRoutes = {
  Certificates: {serial: string};
  Certificate: {serial: string; id?: string};
  ColdChain: {serial: string};
  ColdChainDay: {serial: string; probe: string; day: Period};
  ColdChainReview: {serial: string; probe: string} & ReviewSubject;
  ColdChainReport: {serial: string};
  LogReport: LogFiles;
  ReplaceLogger: {serial: string};
  TodaysCheck: undefined;
};

declare module 'runtime/routes' {
  interface RouteParams extends ColdChainRoutes {}
}

const words = strings.coldChain;

export const coldChainScreens: Screens<ColdChainRoutes> = {
  Certificates: {
    component: CertificatesScreen,
    options: {title: strings.certificates.title},
  },
  Certificate: {
    component: CertificateScreen,
    options: {title: strings.certificates.one},
  },
  ColdChain: {component: ColdChainScreen, options: {title: words.title}},
  ColdChainDay: {component: DayScreen, options: {title: words.title}},
  ColdChainReview: {
    component: ReviewScreen,
    options: {title: words.review.title},
  },
  ColdChainReport: {
    component: ReportScreen,
    options: {title: words.report.title},
  },
  TodaysCheck: {
    component: TodaysCheckScreen,
    options: {title: words.today.title},
  },
  ReplaceLogger: {
    component: ReplaceLoggerScreen,
    options: {title: strings.records.replace.title},
  },
  LogReport: {component: LogReportScreen, options: {title: words.log.title}},
};
