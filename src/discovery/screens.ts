import type {Screens} from 'navigation/routes';

export type DiscoveryRoutes = {
  Discover: undefined;
};

export const discoveryScreens: Screens<DiscoveryRoutes> = {};
