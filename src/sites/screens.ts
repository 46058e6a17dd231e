import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {SiteScreen} from './SiteScreen';

type SitesRoutes = {
  Site: undefined;
};

declare module 'runtime/routes' {
  interface RouteParams extends SitesRoutes {}
}

export const sitesScreens: Screens<SitesRoutes> = {
  Site: {component: SiteScreen, options: {title: strings.sites.details.title}},
};
