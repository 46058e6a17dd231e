import type {Screens} from 'navigation/routes';
import {strings} from 'strings';
import {DiscoverScreen} from './DiscoverScreen';

export type DiscoveryRoutes = {
  Discover: undefined;
};

export const discoveryScreens: Screens<DiscoveryRoutes> = {
  Discover: {
    component: DiscoverScreen,
    options: {title: strings.discovery.title},
  },
};
