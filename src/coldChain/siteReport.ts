/** A site's report on one month, from its units' records. */
import type {AbsentUnit} from 'analysis/reports/site';
import type {ReportInput} from 'analysis/reports/types';
import {monthOf} from 'charts';
import {devices, selectSerialsByName, selectSiteOf, sites} from 'devices';
import {isFileSource, selectDeviceZone} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';
import {runInSlices, throwIfCancelled} from 'tools/steps';
import {localZone} from 'tools/zone';
import type {Period} from 'types';
import {type ReadOptions, readReportInput} from './reportInput';
import {loadFonts} from './reports';
import {selectProbes, selectProbesInUse} from './selectors';
import {certificates, checks, profiles} from './state';

/** From a unit's first record to its last reading if it was removed, or else with no end. */
export function selectLifetime(state: RootState, serial: string): Period {
  const device = devices.one(state, serial);
  const probes = selectProbes(state, serial);
  return {
    start: Math.min(
      device?.addedAt ?? Infinity,
      ...probes.flatMap(({series, changes}) => [
        series?.first ?? Infinity,
        changes[0]?.from ?? Infinity,
      ]),
    ),
    end: device
      ? Infinity
      : Math.max(...probes.map(({series}) => series?.last ?? -Infinity)) + 1,
  };
}

/** A site's units that have ever had a profile, by name, then removed ones with records kept from after `since`. */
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
      profiles.one(state, serial) &&
      selectProbes(state, serial).some(({changes}) => changes.length > 0),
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
  const life = selectLifetime(state, serial);
  const name =
    devices.one(state, serial)?.name ?? strings.siteReport.removed(serial);
  const absent = (why: AbsentUnit['why']) => ({name, serial, why});
  if (life.start >= end || life.end <= start) {
    return absent(life.start >= end ? 'notYet' : 'notInUse');
  }
  try {
    await app.services.storage.load(checks, serial);
    const input = await readReportInput(
      app,
      serial,
      {start, end: Math.min(end, life.end)},
      {signal, evaluations, withReadings: true},
    );
    if (!input) {
      const isInUse = selectProbesInUse(state, serial).length > 0;
      return absent(isInUse ? 'notJudged' : 'notInUse');
    }
    return input.device
      ? input
      : {
          ...input,
          name,
          device: {serial},
          certificates: certificates.of(state, serial),
        };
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
