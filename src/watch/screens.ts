import type {Screens} from 'runtime/routes';
import {strings} from 'strings';
import {KeepWatchScreen} from './KeepWatchScreen';

type WatchRoutes = {KeepWatch: undefined};

declare module 'runtime/routes' {
  interface RouteParams extends WatchRoutes {}
}

export const watchScreens: Screens<WatchRoutes> = {
  KeepWatch: {
    component: KeepWatchScreen,
    options: {title: strings.watch.title},
  },
};
