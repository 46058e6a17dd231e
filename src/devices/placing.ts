/** Puts devices in sites, and follows the phone from one to the next. */
import type {AppContext} from 'runtime/context';
import {
  FIRST_SITE,
  selectCurrentSite,
  selectSerialsBySite,
  selectSerialsAt,
  selectSiteOf,
  selectSitesHere,
  selectUnsure,
} from './sites';
import {placements, siteOpened, type Placement} from './state';

function place(app: AppContext, serial: string, where: Placement) {
  const note = placements.one(app.getState(), serial)?.note;
  app.dispatch(placements.put(serial, {...where, ...(note && {note})}));
}

export const moveToSite = (app: AppContext, serials: string[], site: string) =>
  serials.forEach(serial => place(app, serial, {site}));

/** Call it before the device is saved. One that is added while no site answers may be at a new one. */
export function placeNewDevice(app: AppContext, serial: string): void {
  const state = app.getState();
  const current = selectCurrentSite(state);
  const here = selectSitesHere(state);
  const site = here.length === 0 || here.includes(current) ? current : here[0];
  const isUnsure =
    here.length === 0 &&
    selectSerialsAt(state, site).some(
      other => !placements.one(state, other)?.unsure,
    );
  place(app, serial, {
    ...(site !== FIRST_SITE && {site}),
    ...(isUnsure && {unsure: true}),
  });
  app.dispatch(siteOpened(site));
}

export function setNote(app: AppContext, serial: string, note: string): void {
  const before = placements.one(app.getState(), serial);
  app.dispatch(placements.put(serial, {...before, note}));
}

/** Opens a site when the phone comes to it, and has its other devices asked at once. */
export function followSites(
  app: AppContext,
  ask: (serial: string) => void,
): void {
  app.listen({
    predicate: (_, state, before) =>
      state.answeredHere !== before.answeredHere ||
      state.onWifi !== before.onWifi,
    effect(_, {getOriginalState}) {
      const before = selectSitesHere(getOriginalState());
      const state = app.getState();
      const here = selectSitesHere(state);
      for (const site of here.filter(one => !before.includes(one))) {
        if (selectSerialsBySite(state).size > 1) {
          app.dispatch(siteOpened(site));
          selectSerialsAt(state, site)
            .filter(serial => !state.answeredHere[serial])
            .forEach(serial => ask(serial));
        }
      }
      // A new device that answers beside a known site is at that site.
      for (const serial of here.length > 0 ? selectUnsure(state) : []) {
        const own = selectSiteOf(state, serial);
        const site = here.includes(own) ? own : here[0];
        place(app, serial, site === FIRST_SITE ? {} : {site});
      }
    },
  });
}
