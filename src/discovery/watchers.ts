import type {NetworkState} from 'platform/contracts';
import type {Watcher} from 'runtime/context';
import {followMoves} from './follow';
import {keepLookout} from './lookout';
import {wifiChanged} from './state';

const trackWifi: Watcher = ({platform, dispatch, getState}) => {
  const note = ({onWifi}: NetworkState) => {
    if (getState().onWifi !== onWifi) {
      dispatch(wifiChanged(onWifi));
    }
  };
  const look = () => platform.network.current().then(note, () => {});
  const stops = [
    platform.network.onChange(note),
    platform.appState.onChange(active => active && look()),
  ];
  look();
  return () => stops.forEach(stop => stop());
};

export const discoveryWatchers: Watcher[] = [
  trackWifi,
  followMoves,
  keepLookout,
];
