import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {ApplySettingsScreen} from './ApplySettingsScreen';
import type {BATCHES} from './batches';
import {BatchScreen} from './BatchScreen';
import {SiteScreen} from './SiteScreen';

type SitesRoutes = {
  Site: undefined;
  ApplySettings: {serials: string[]};
  Batch: {action: keyof typeof BATCHES; serials: string[]};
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
  Site: {component: SiteScreen, options: {title: strings.sites.details.title}},
};
