import {displayOf} from 'analysis/display';
import type {Badge} from 'monitors';
import {selectDeviceTime, selectReadings} from 'history';
import {selectSettings} from 'storage/preferences';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {plain} from 'tools/search';
import type {Tone} from 'types';
import {
  type Device,
  devices,
  familyOf,
  isOldReading,
  mainReading,
  readingText,
  selectIsAway,
  selectSiteOf,
  sortKey,
} from 'devices';

/** Why a device comes where it does in the list, most pressing first. */
const CONCERNS = ['now', 'alarm', 'offline', 'warning', 'none'] as const;
type Concern = (typeof CONCERNS)[number];

/** What the list needs to order, search and filter a device. A new value changes none of it. */
export interface ListEntry {
  serial: string;
  family: string;
  online: boolean | undefined;
  site: string;
  /** It is at another site than the phone, and needs no attention. */
  isAway: boolean;
  /** Also while it is away. */
  hasAlarm: boolean;
  concern: Concern;
  /** Another device has the same name. */
  hasNamesake: boolean;
  /** Without case or accents: its name, and that with all else that it can be found by. */
  searchName: string;
  searchText: string;
}

export type Filter =
  'all' | 'attention' | 'online' | 'offline' | `family:${string}`;

function selectBadges(app: AppContext, state: RootState, {id, family}: Device) {
  const status = state.presence[id] ? state.statuses[id] : undefined;
  const badges = app.services.monitors.badgesOf(state, id);
  const readings = status ? selectReadings(state, id) : [];
  const main =
    readings.find(({key}) => badges.some(({reading}) => reading === key)) ??
    mainReading(family, readings);
  const now = selectDeviceTime(state, id, Date.now());
  const isOld = !!status && isOldReading(status, now);
  if (isOld) {
    const age = formatDuration(now - status.readingAt);
    const text = strings.devices.reading.isOld(age);
    badges.push({tone: 'warning', text, icon: 'clock-alert-outline'});
  } else if (main?.value === null) {
    badges.push({tone: 'warning', text: strings.common.noReading});
  }
  return {badges, main, isOld};
}

function concernOf(badges: Badge[], online: boolean | undefined): Concern {
  const has = (tone: Tone) => badges.some(badge => badge.tone === tone);
  if (has('alarm')) {
    return badges.some(({isNow}) => isNow) ? 'now' : 'alarm';
  }
  return online === false ? 'offline' : has('warning') ? 'warning' : 'none';
}

/** Every saved device: what needs attention first, then by name. */
export function selectListEntries(
  app: AppContext,
  state: RootState,
): ListEntry[] {
  const saved = Object.values(devices.all(state));
  const bearers = new Map<string, number>();
  saved.forEach(({name}) => bearers.set(name, (bearers.get(name) ?? 0) + 1));
  return saved
    .map(device => {
      const {id, name, family, model, ip} = device;
      const online = state.presence[id];
      const isAway = selectIsAway(state, id);
      const {badges} = selectBadges(app, state, device);
      const concern = isAway ? 'none' : concernOf(badges, online);
      const searchText = plain(
        [name, id, model, ip, familyOf(family).label].join(' '),
      );
      const hasNamesake = bearers.get(name) !== 1;
      return {
        key: CONCERNS.indexOf(concern) + sortKey(device),
        entry: {
          serial: id,
          family,
          online,
          site: selectSiteOf(state, id),
          isAway,
          hasAlarm: badges.some(({tone}) => tone === 'alarm'),
          concern,
          hasNamesake,
          searchName: plain(name),
          searchText,
        },
      };
    })
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({entry}) => entry);
}

function passes({family, online, concern}: ListEntry, filter: Filter) {
  switch (filter) {
    case 'all':
      return true;
    case 'attention':
      return concern !== 'none';
    case 'online':
    case 'offline':
      return online === (filter === 'online');
    default:
      return filter === `family:${family}`;
  }
}

/** A query that fits any name finds names only, since a short number is in most serials and addresses too. */
export function narrow(entries: ListEntry[], filter: Filter, query = '') {
  const words = plain(query).split(/\s+/);
  const foundBy = (field: 'searchName' | 'searchText') =>
    entries.filter(entry => words.every(word => entry[field].includes(word)));
  const named = foundBy('searchName');
  return (named.length > 0 ? named : foundBy('searchText')).filter(entry =>
    passes(entry, filter),
  );
}

/** All that one row shows. */
export function selectRow(app: AppContext, state: RootState, serial: string) {
  const device = devices.one(state, serial);
  if (!device) {
    return undefined;
  }
  const online = state.presence[serial];
  const isAway = selectIsAway(state, serial);
  const {badges, main, isOld} = selectBadges(app, state, device);
  const value =
    main && main.value !== null
      ? (badges.find(badge => badge.value && !isOld)?.value ??
        readingText(main, displayOf(main.unit, selectSettings(state))))
      : undefined;
  return {
    name: device.name,
    family: device.family,
    online,
    isAway,
    concern: isAway ? 'none' : concernOf(badges, online),
    badges: badges.map(({tone, text, icon, opens}) => ({
      tone: isAway && tone !== 'alarm' ? 'muted' : tone,
      text,
      icon,
      opens,
    })),
    value,
    isOld,
  };
}
