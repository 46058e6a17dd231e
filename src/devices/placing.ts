/** Puts devices in sites, and follows the phone from one to the next. */
import type {AppContext, RootState} from 'runtime/context';
import {wifiChanged} from './network';
import {
  FIRST_SITE,
  selectCurrentSite,
  selectSerialsBySite,
  selectSerialsAt,
  selectSiteOf,
  selectSitesAnswering,
  selectSitesHere,
  selectUnsure,
} from './sites';
import {placements, siteLeft, siteOpened, type Placement} from './state';

function place(app: AppContext, serial: string, where: Placement) {
  const note = placements.one(app.getState(), serial)?.note;
  app.dispatch(placements.put(serial, {...where, ...(note && {note})}));
}

export const moveToSite = (app: AppContext, serials: string[], site: string) =>
  serials.forEach(serial => place(app, serial, {site}));

/** Call it before the device is saved. One that is added while no site answers may be at a new one. */
export function placeNewDevice(app: AppContext, serial: string): void {
  const state = app.getState();
  const here = selectSitesAnswering(state);
  // A site that was emptied has no device left to answer for it.
  const earlier = placements.one(state, serial)?.site;
  const current =
    earlier && here.length === 0 && !selectSerialsBySite(state).has(earlier)
      ? earlier
      : selectCurrentSite(state);
  const site = here.length === 0 || here.includes(current) ? current : here[0];
  const isUnsure =
    here.length === 0 &&
    (site !== FIRST_SITE ||
      selectSerialsAt(state, site).some(
        other => !placements.one(state, other)?.unsure,
      ));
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

/** A new device that answers beside a known site is at that site. */
function settleUnsure(app: AppContext) {
  const state = app.getState();
  const unsure = selectUnsure(state);
  const here = unsure.length > 0 ? selectSitesAnswering(state) : [];
  for (const serial of here.length > 0 ? unsure : []) {
    const own = selectSiteOf(state, serial);
    const site = here.includes(own) ? own : here[0];
    place(app, serial, site === FIRST_SITE ? {} : {site});
  }
}

/** Opens a site when the phone comes to it, and has its other devices asked at once. */
export function followSites(
  app: AppContext,
  ask: (serial: string) => void,
): void {
  /** The last replies from before the phone could have moved unseen: while off Wi-Fi, or with the app off screen. */
  let beforeBreak: RootState['statuses'] = {};
  const noteBreak = () => {
    beforeBreak = app.getState().statuses;
  };
  app.listen({actionCreator: wifiChanged, effect: noteBreak});
  app.onStop(app.platform.appState.onChange(noteBreak));

  /** Two networks can give the phone the same address, and then only another site's answer shows the move. */
  function leaveSilent(sites: string[]) {
    const state = app.getState();
    const unsure = selectUnsure(state);
    sites
      .map(site =>
        selectSerialsAt(state, site).filter(serial => !unsure.includes(serial)),
      )
      .filter(serials =>
        serials.every(serial => state.statuses[serial] === beforeBreak[serial]),
      )
      .forEach(serials => app.dispatch(siteLeft(serials)));
  }

  app.listen({
    predicate: (_, state, before) =>
      state.answeredHere !== before.answeredHere ||
      (placements.all(state) !== placements.all(before) &&
        selectUnsure(state).length < selectUnsure(before).length),
    effect(_, {getOriginalState}) {
      const before = selectSitesHere(getOriginalState());
      const state = app.getState();
      const reached = selectSitesHere(state).filter(
        one => !before.includes(one),
      );
      if (reached.length === 0 || selectSerialsBySite(state).size < 2) {
        return;
      }
      leaveSilent(before);
      for (const site of reached) {
        app.dispatch(siteOpened(site));
        selectSerialsAt(state, site)
          .filter(serial => !state.answeredHere[serial])
          .forEach(serial => ask(serial));
      }
    },
  });
  app.listen({
    predicate: (_, state, before) =>
      state.answeredHere !== before.answeredHere ||
      state.presence !== before.presence,
    effect: () => settleUnsure(app),
  });
}
