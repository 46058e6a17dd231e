import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {DiscoverScreen} from './DiscoverScreen';

type DiscoveryRoutes = {
  Discover: undefined;
};

declare module 'runtime/routes' {
  interface RouteParams extends DiscoveryRoutes {}
}

export const discoveryScreens: Screens<DiscoveryRoutes> = {
  Discover: {
    component: DiscoverScreen,
    options: {title: strings.discovery.title},
  },
};
