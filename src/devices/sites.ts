/** Which site each device belongs to, and which sites are here. A site exists while it has a device. */
import {createSelector} from 'runtime/selector';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {sortKey} from './names';
import {devices, placements, sites} from './state';

/** The site of a device that was never put in one. It has no details. */
export const FIRST_SITE = 'first';

export const selectSiteOf = (state: RootState, serial: string) =>
  placements.one(state, serial)?.site ?? FIRST_SITE;

export const selectSiteName = (state: RootState, site: string) =>
  sites.one(state, site)?.name ??
  (site === FIRST_SITE ? strings.sites.first : strings.sites.unnamed);

/** Each site's serials. Sites and serials both come with the last seen first. */
export const selectSerialsBySite = createSelector(
  [devices.all, placements.all],
  (saved, rows) => {
    const bySite = new Map<string, string[]>();
    Object.values(saved)
      .sort((a, b) => (b.lastSeenAt ?? 0) - (a.lastSeenAt ?? 0))
      .forEach(({id}) => {
        const site = rows[id]?.site ?? FIRST_SITE;
        bySite.set(site, [...(bySite.get(site) ?? []), id]);
      });
    return bySite;
  },
);

export const selectSerialsAt = (state: RootState, site: string) =>
  selectSerialsBySite(state).get(site) ?? [];

export const selectSerialsByName = (state: RootState, site: string) =>
  Object.values(devices.all(state))
    .filter(({id}) => selectSiteOf(state, id) === site)
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .map(({id}) => id);

/** The devices of this device's site, itself included. */
export const selectSiteMates = (state: RootState, serial: string) =>
  selectSerialsAt(state, selectSiteOf(state, serial));

const selectAnswered = (state: RootState) => state.answeredHere;

/** A site is here once one of its devices answers, and until the phone is seen to be elsewhere. */
export const selectSitesHere = createSelector(
  [selectSerialsBySite, selectAnswered, placements.all],
  (bySite, answered, rows) =>
    [...bySite]
      .filter(([, serials]) =>
        serials.some(serial => answered[serial] && !rows[serial]?.unsure),
      )
      .map(([site]) => site),
);

/** The sites that are here and have a device online. */
export const selectSitesAnswering = (state: RootState) =>
  selectSitesHere(state).filter(site =>
    selectSerialsAt(state, site).some(
      serial =>
        state.presence[serial] && !placements.one(state, serial)?.unsure,
    ),
  );

/** Whether the device should be answering, so that its silence means something. */
export const selectIsHere = (state: RootState, serial: string) =>
  !!state.answeredHere[serial] ||
  selectSitesHere(state).includes(selectSiteOf(state, serial));

/** Whether the device is at another site than the phone. With one site none is. */
export const selectIsAway = (state: RootState, serial: string) =>
  selectSerialsBySite(state).size > 1 && !selectIsHere(state, serial);

/** With no device left, the site stays that of the records that were kept. */
const selectSiteOfKept = (state: RootState) =>
  Object.values(placements.all(state))
    .filter(({lastName}) => lastName)
    .pop()?.site ?? FIRST_SITE;

/** The site that lists show, and that new devices join. */
export function selectCurrentSite(state: RootState): string {
  const bySite = selectSerialsBySite(state);
  return state.openedSite !== null && bySite.has(state.openedSite)
    ? state.openedSite
    : (selectSitesHere(state)[0] ??
        [...bySite.keys()][0] ??
        selectSiteOfKept(state));
}

/** The devices that answer here, and were added while their site did not. */
export const selectUnsure = createSelector(
  [selectAnswered, placements.all],
  (answered, rows) =>
    Object.keys(answered).filter(serial => rows[serial]?.unsure),
);
