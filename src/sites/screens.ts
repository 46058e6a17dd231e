import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {ApplySettingsScreen} from './ApplySettingsScreen';
import type {ReportPeriod} from './batch';
import type {BATCHES} from './batches';
import {BatchScreen} from './BatchScreen';
import {SiteReportsScreen} from './SiteReportsScreen';
import {SiteScreen} from './SiteScreen';

type SitesRoutes = {
  Site: undefined;
  SiteReports: undefined;
  ApplySettings: {serials: string[]};
  Batch: {
    action: keyof typeof BATCHES;
    serials: string[];
    period?: ReportPeriod;
  };
};

declare module 'runtime/routes' {
  interface RouteParams extends SitesRoutes {}
}

export const sitesScreens: Screens<SitesRoutes> = {
  ApplySettings: {
    component: ApplySettingsScreen,
    options: {title: strings.sites.selection.apply},
  },
  Batch: {
    component: BatchScreen,
    options: {title: strings.sites.batch.working},
  },
  SiteReports: {
    component: SiteReportsScreen,
    options: {title: strings.siteReport.title},
  },
  Site: {component: SiteScreen, options: {title: strings.sites.details.title}},
};
