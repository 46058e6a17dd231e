/** A site's report on one month, from its units' records. */
import type {AbsentUnit} from 'analysis/reports/site';
import type {ReportInput} from 'analysis/reports/types';
import {monthOf} from 'charts';
import {devices, selectSerialsByName, selectSiteOf, sites} from 'devices';
import {
  isFileSource,
  selectDeviceZone,
  selectStints,
  selectSuccessors,
} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {runInSlices, throwIfCancelled} from 'tools/steps';
import {HOUR} from 'tools/time';
import {localZone} from 'tools/zone';
import type {Period} from 'types';
import {selectUnitName} from './loggerFacts';
import {type ReadOptions, readReportInput} from './reportInput';
import {loadFonts} from './reports';
import {
  selectAwaitsProfile,
  selectProbes,
  selectProbesInUse,
} from './selectors';
import {checks, profiles, summaries} from './state';

/** Longer than any reading holds under a profile. */
const SILENT_MS = 5 * HOUR;

/**
 * From a unit's first record, with no end until it is removed. Then it ends with its last reading,
 * unless a check was signed for it well after that: removing a dead logger must not hide its silence.
 */
export function selectLifetime(state: RootState, serial: string): Period {
  const device = devices.one(state, serial);
  const probes = selectProbes(state, serial);
  const read = Math.max(...probes.map(({series}) => series?.last ?? -Infinity));
  const checked =
    (
      checks.of(state, serial).slice(-1)[0] ??
      summaries.one(state, serial)?.lastCheck
    )?.at ?? -Infinity;
  // A replaced logger's earlier readings are in the record of the unit that it left.
  const isBack =
    device &&
    selectSuccessors(state, serial).length > 0 &&
    !selectStints(state, serial)[1];
  return {
    start: isBack
      ? device.addedAt
      : Math.min(
          device?.addedAt ?? Infinity,
          ...probes.flatMap(({series, changes}) => [
            series?.first ?? Infinity,
            changes[0]?.from ?? Infinity,
          ]),
        ),
    end: device ? Infinity : (checked > read + SILENT_MS ? checked : read) + 1,
  };
}

const hasHadProfile = (state: RootState, serial: string) =>
  !!profiles.one(state, serial) &&
  selectProbes(state, serial).some(({changes}) => changes.length > 0);

/** Whether any unit of a site, removed or not, has a record to report on. */
export const selectHasReports = (state: RootState, site: string) =>
  Object.keys(profiles.all(state)).some(
    id =>
      !isFileSource(id) &&
      selectSiteOf(state, id) === site &&
      hasHadProfile(state, id),
  );

/** A site's units that have had a profile or wait for one, by name, then removed ones with records kept from after `since`. */
export function selectReportedSerials(
  state: RootState,
  site: string,
  since: number,
) {
  const removed = Object.keys(profiles.all(state)).filter(
    id =>
      !isFileSource(id) &&
      !devices.one(state, id) &&
      selectSiteOf(state, id) === site &&
      selectLifetime(state, id).end > since,
  );
  return [...selectSerialsByName(state, site), ...removed.sort()].filter(
    serial =>
      hasHadProfile(state, serial) || selectAwaitsProfile(state, serial),
  );
}

/** A month of the phone's calendar, on a unit's own clock. */
export const selectMonthOn = (
  state: RootState,
  serial: string,
  {start, end}: Period,
) => monthOf((start + end) / 2, selectDeviceZone(state, serial));

async function readUnit(
  app: AppContext,
  serial: string,
  month: Period,
  {signal, evaluations}: ReadOptions,
): Promise<ReportInput | AbsentUnit> {
  const state = app.getState();
  const {start, end} = selectMonthOn(state, serial, month);
  const name = selectUnitName(state, serial);
  const absent = (why: AbsentUnit['why']) => ({name, serial, why});
  try {
    await app.services.storage.load(checks, serial);
    const life = selectLifetime(app.getState(), serial);
    if (life.start >= end || life.end <= start) {
      return absent(life.start >= end ? 'notYet' : 'notInUse');
    }
    const input = await readReportInput(
      app,
      serial,
      {start, end: Math.min(end, life.end)},
      {signal, evaluations, withReadings: true},
    );
    if (!input) {
      const isInUse = selectProbesInUse(state, serial).length > 0;
      const awaitsProfile = selectAwaitsProfile(state, serial);
      return absent(
        isInUse ? 'notJudged' : awaitsProfile ? 'noProfile' : 'notInUse',
      );
    }
    return input;
  } catch (error) {
    throwIfCancelled(signal);
    app.log.failure('Making a site report', serial)(error);
    return absent('unreadable');
  }
}

/** `serials` are those of one site. A unit that cannot be read is listed as such, and stops no other. */
export async function writeSiteReport(
  app: AppContext,
  serials: string[],
  month: Period,
  job: ReadOptions,
) {
  const units = [];
  for (const serial of serials) {
    units.push(await readUnit(app, serial, month, job));
  }
  const state = app.getState();
  const madeAt = Date.now();
  const input = {
    site: sites.one(state, selectSiteOf(state, serials[0])),
    period: {start: month.start, end: Math.min(month.end, madeAt)},
    zone: localZone(),
    units,
    appVersion: app.platform.build.version,
    madeAt,
  };
  const {writeSitePdf} = await import('analysis/reports/site');
  const {bytes, verdicts} = await runInSlices(
    writeSitePdf(input, await loadFonts(app)),
    job,
  );
  return {
    bytes,
    units: units.map((unit, index) => ({
      serial: serials[index],
      verdict: verdicts[index],
      why: 'why' in unit ? unit.why : undefined,
    })),
  };
}
