import {selectSerialsBySite, selectSiteName, selectSitesHere} from 'devices';
import {useThrottledSelector} from 'hooks';
import type {RootState} from 'runtime/context';

const selectSites = (state: RootState) =>
  [...selectSerialsBySite(state)]
    .map(([id, {length}]) => ({
      id,
      name: selectSiteName(state, id),
      isHere: selectSitesHere(state).includes(id),
      devices: length,
    }))
    .sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));

/** Every site, by name. */
export const useSites = () => useThrottledSelector(selectSites);
