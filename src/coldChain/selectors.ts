/** What the store alone says about a device's cold chain. */
import {createSelector} from 'runtime/selector';
import type {
  Circumstances,
  Doubt,
  Profile,
  ProfileChange,
} from 'analysis/coldChain';
import {
  devices,
  selectCurrentSite,
  selectFamily,
  selectSerialsAt,
} from 'devices';
import {
  isFileSource,
  selectPlan,
  selectRecordDoubts,
  selectSeries,
  selectStints,
  selectSync,
  type SeriesInfo,
  seriesKeyIn,
} from 'history';
import {settingsByReading} from 'monitors';
import type {RootState} from 'runtime/context';
import {selectUnusableTables} from 'storage/health';
import type {Rows} from 'storage/table';
import {DAY} from 'tools/time';
import {certificates, checks, profiles, reviews} from './state';

/** A temperature of a device, and what the person has said of it. */
export interface Probe {
  /** The series' key. */
  key: string;
  /** Undefined if this phone has no readings of it. */
  series: SeriesInfo | undefined;
  /** Null if it is marked as not in use, and undefined until the person has said. */
  profile: Profile | null | undefined;
  /** Every profile that it has had. A time in which it was not in use is judged too. */
  changes: ProfileChange[];
}

export type ProbeInUse = Probe & {profile: Profile};

/** Those that can be judged at once, from a log, come first. */
export const selectProbes = createSelector(
  [selectPlan, profiles.of, (_: RootState, serial: string) => serial],
  ({list, columns}, all, serial): Probe[] => {
    const settings = settingsByReading(all, columns);
    const rank = ({key, unit}: SeriesInfo) =>
      unit === null ? 2 : Number(!columns.some(one => one.seriesKey === key));
    const temperatures = list
      .filter(({kind}) => kind === 'temperature')
      .sort((a, b) => rank(a) - rank(b));
    return [
      ...new Set([...temperatures.map(({key}) => key), ...settings.keys()]),
    ].map(key => {
      // All of a file lies in the past, so its latest profile replaces the others.
      const entries = (settings.get(key) ?? []).slice(
        isFileSource(serial) ? -1 : 0,
      );
      return {
        key,
        series: list.find(one => one.key === key),
        profile: entries[entries.length - 1]?.profile,
        changes: entries.flatMap(({from, profile, initials}) =>
          profile ? {from, profile, initials} : [],
        ),
      };
    });
  },
);

export const selectProbesInUse = (state: RootState, serial: string) =>
  profiles.one(state, serial)
    ? selectProbes(state, serial).filter(
        (probe): probe is ProbeInUse => !!probe.profile,
      )
    : [];

/** Whether a saved logger has a probe that has neither a profile nor the mark Not in use. */
export const selectAwaitsProfile = (state: RootState, serial: string) =>
  !!devices.one(state, serial) &&
  selectFamily(state, serial).useCase === 'coldChain' &&
  selectProbes(state, serial).some(({profile}) => profile === undefined);

/** Why a probe can have no verdict, if so. */
export function obstacleOf({profile, series}: Probe) {
  if (!profile) {
    return profile === null ? 'notInUse' : 'noProfile';
  }
  if (series?.kind !== 'temperature') {
    return 'noProbe';
  }
  return series.unit === '°C' ? undefined : 'unit';
}

/** Its first reading or first profile. One that was plugged in later has no bearing on the time before. */
export const startOfProbe = ({series, changes}: Probe) =>
  Math.min(series?.first ?? -Infinity, changes[0]?.from ?? Infinity);

export const nameOfProbe = ({key, series}: Probe) => series?.label ?? key;

/** Those that get a verdict. */
export const selectJudged = (state: RootState, serial: string) =>
  selectProbesInUse(state, serial).filter(probe => !obstacleOf(probe));

/** A site's units that are watched: those of its daily round. */
export const selectCheckedSerials = (
  state: RootState,
  site = selectCurrentSite(state),
) =>
  selectSerialsAt(state, site).filter(
    serial => selectProbesInUse(state, serial).length > 0,
  );

/** Names a probe where its device has several. */
export const selectProbeName = (
  state: RootState,
  serial: string,
  key: string,
) =>
  selectProbes(state, serial).filter(({profile}) => profile !== null).length > 1
    ? (selectSeries(state, serial, key)?.label ?? key)
    : undefined;

export const selectHasLog = (state: RootState, serial: string, key: string) =>
  selectPlan(state, serial).columns.some(({seriesKey}) => seriesKey === key);

const ofProbe = <Item extends {reading?: string}>(table: {
  of(state: RootState, serial: string): Item[];
}) =>
  createSelector(
    [
      table.of,
      (state: RootState, serial: string) => selectPlan(state, serial).columns,
      (_: RootState, __: string, key: string) => key,
    ],
    (items, columns, key) =>
      items.filter(
        ({reading}) =>
          reading === undefined || seriesKeyIn(columns, reading) === key,
      ),
  );

export const selectReviews = ofProbe(reviews);
/** Empty until `storage.load` has read them, which the first evaluation does. */
export const selectChecks = ofProbe(checks);

/** What, beside its readings, bears on a probe's verdict. */
export function selectCircumstances(
  state: RootState,
  serial: string,
  key: string,
  now: number,
): Required<Circumstances> {
  const isSettingLost = selectUnusableTables(state, serial).some(
    table => !SIGNATURES.includes(table),
  );
  const doubts: Doubt[] = [
    ...selectRecordDoubts(state, serial),
    ...(isSettingLost ? (['settingLost'] as const) : []),
  ];
  const earlier = selectStints(state, serial)
    .slice(0, -1)
    .map(({start, end, serial: own}) => ({
      start,
      end,
      doubts: selectRecordDoubts(state, own),
    }));
  const unjudged = selectProbes(state, serial)
    .filter(
      probe => probe.key !== key && probe.profile !== null && obstacleOf(probe),
    )
    .map(probe => ({
      start: startOfProbe(probe),
      end: Infinity,
      doubts: ['otherProbe'] as const,
    }));
  return {
    now,
    doubts,
    passing: [...earlier, ...unjudged],
    reviews: selectReviews(state, serial, key),
  };
}

/** The loss of one of these cannot make a verdict milder. */
const SIGNATURES: string[] = [
  'deletions',
  checks.name,
  reviews.name,
  certificates.name,
  'alerts',
];

/**
 * Where a probe's present verdict starts: at the last reading of the last check
 * that saw the log. Before any, it takes in the last day and all the time since
 * its first profile was picked.
 */
export function selectSince(
  state: RootState,
  serial: string,
  {key, series, changes}: Probe,
  now: number,
) {
  const checked = selectChecks(state, serial, key).reduce(
    (latest, {synced, upTo}) =>
      synced && upTo <= now ? Math.max(latest, upTo) : latest,
    -Infinity,
  );
  if (checked > -Infinity) {
    return checked;
  }
  // A log that is known to be whole may begin within the last day.
  const hasWholeLog =
    selectPlan(state, serial).columns.some(
      ({seriesKey, first}) => seriesKey === key && first <= now,
    ) &&
    selectSync(state, serial).failure === null &&
    selectRecordDoubts(state, serial).length === 0;
  return Math.min(
    changes[0]?.from ?? now,
    Math.max(now - DAY, series && hasWholeLog ? series.first : -Infinity),
    now,
  );
}

const MOST_COLLEAGUES = 8;
/** How many of a device's newest entries are looked at. */
const RECENT = 60;

/** Of those who have lately signed a check, a review or a profile on any device, the latest first. */
export function selectRecentInitials(state: RootState): string[] {
  const newest = <Item>(lists: Rows<Item[]>) =>
    Object.values(lists).flatMap(list => list.slice(-RECENT));
  const signed = [
    ...newest(checks.all(state)),
    ...newest(reviews.all(state)),
    ...newest(profiles.all(state)).map(({from, initials}) => ({
      at: from,
      initials,
    })),
  ].sort((a, b) => b.at - a.at);
  return [
    ...new Set(signed.flatMap(({initials}) => initials?.toUpperCase() ?? [])),
  ].slice(0, MOST_COLLEAGUES);
}

export const selectLastInitials = (state: RootState) =>
  selectRecentInitials(state)[0] ?? '';
