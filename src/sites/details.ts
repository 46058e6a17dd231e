import {selectReportedSerials} from 'coldChain';
import {
  FIRST_SITE,
  moveToSite,
  nameRule,
  placements,
  selectSerialsAt,
  selectSerialsBySite,
  selectSiteName,
  type SiteDetails,
  siteOpened,
  sites,
} from 'devices';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';
import {plain} from 'tools/search';
import {v4 as uuid} from 'uuid';
import {z} from 'zod';

export const textRule = (most: number) =>
  z.string().trim().max(most, strings.devices.name.tooLong(most));

/** A name that no site but `own` has. */
const siteNameRule = (state: RootState, own?: string) =>
  nameRule.refine(
    name =>
      [...selectSerialsBySite(state).keys()].every(
        site =>
          site === own || plain(selectSiteName(state, site)) !== plain(name),
      ),
    strings.sites.details.taken,
  );

export const detailsRule = (state: RootState, site: string) =>
  z.object({
    name: siteNameRule(state, site),
    address: textRule(160),
    programme: textRule(40),
  });

/** Moves devices to a site of their own, and opens it. Gives a message for the field if the name will not do. */
export function createSite(
  app: AppContext,
  typed: string,
  serials: string[],
): string | undefined {
  const name = siteNameRule(app.getState()).safeParse(typed);
  if (!name.success) {
    return name.error.issues[0].message;
  }
  const site = uuid();
  app.dispatch(sites.put(site, {name: name.data, address: '', programme: ''}));
  moveToSite(app, serials, site);
  app.dispatch(siteOpened(site));
  return undefined;
}

/** Gives the site's id. The first site gets an id of its own with its details, so that a backup never mixes it with another phone's first. */
export function saveDetails(
  app: AppContext,
  site: string,
  details: SiteDetails,
): string {
  const state = app.getState();
  const id = site === FIRST_SITE ? uuid() : site;
  app.dispatch(sites.put(id, details));
  if (id !== site) {
    // The reports of removed units go along.
    const reported = selectReportedSerials(state, site, -Infinity);
    for (const serial of new Set([
      ...selectSerialsAt(state, site),
      ...reported,
    ])) {
      app.dispatch(
        placements.put(serial, {...placements.one(state, serial), site: id}),
      );
    }
    app.dispatch(siteOpened(id));
  }
  return id;
}
