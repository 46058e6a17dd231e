/** How seldom the devices of other sites are asked. */
import type {RootState} from 'runtime/context';
import {
  selectIsAway,
  selectSerialsAt,
  selectSerialsBySite,
  selectSiteMates,
  selectSitesHere,
} from '../sites';

/** This many of a site's devices are asked at once whether it is here. */
const SCOUTS = 3;
/** This site's devices get about this many requests for each that goes elsewhere. */
const REQUESTS_HERE = 20;
const INTERVALS = {least: 12, most: 360};

/** Whether the device waits for others of its site to answer first. */
export const selectWaitsForSite = (state: RootState, serial: string) =>
  selectIsAway(state, serial) &&
  selectSiteMates(state, serial).indexOf(serial) >= SCOUTS;

/** How many poll intervals a silent device rests, while another site is here and its own is not. */
export function selectAwayIntervals(state: RootState, serial: string) {
  const here = selectSitesHere(state).flatMap(site =>
    selectSerialsAt(state, site),
  ).length;
  if (here === 0 || !selectIsAway(state, serial)) {
    return undefined;
  }
  const away = [...selectSerialsBySite(state).values()].flat().length - here;
  return Math.min(
    INTERVALS.most,
    Math.max(INTERVALS.least, (REQUESTS_HERE * away) / here),
  );
}
