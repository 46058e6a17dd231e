/** Gathers what a report on a source says. A device and a file go the same way. */
import {type Evaluated, evaluateProbe, excursionsIn} from 'analysis/coldChain';
import type {ReportInput, ReportProbe} from 'analysis/reports/types';
import {NO_READINGS} from 'analysis/series';
import {devices, selectSiteOf, sites} from 'devices';
import {files as myFiles} from 'files';
import {
  fileSourceId,
  isFileSource,
  listSources,
  readSeries,
  selectRecordCalibrations,
  selectDeviceTime,
  selectDeviceZone,
  selectPlan,
  sharesFile,
} from 'history';
import {selectNow, settingsByReading} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {type JobOptions, runInSlices} from 'tools/steps';
import {DAY} from 'tools/time';
import type {Period} from 'types';
import {selectCorrections} from './corrections';
import {selectLoggerFacts, selectUnitName} from './loggerFacts';
import {
  nameOfProbe,
  obstacleOf,
  type Probe,
  selectChecks,
  selectCircumstances,
  selectProbes,
  startOfProbe,
} from './selectors';
import {certificates, profiles} from './state';
import {ALL_TIME, evaluatedProbe} from './useCase';

export interface ReadOptions extends JobOptions {
  /** The verdict needs none, and is quick without. */
  withReadings?: boolean;
  /** The key of the one probe to take. */
  only?: string;
  /** Kept between the months of one job, so that no probe is evaluated twice. */
  evaluations?: Map<string, Evaluated>;
}

/** When a probe that once had a profile was marked as not in use, if it still is. */
const selectRetiredAt = (state: RootState, source: string, probe: Probe) =>
  probe.profile === null && probe.changes.length > 0
    ? settingsByReading(
        profiles.of(state, source),
        selectPlan(state, source).columns,
      )
        .get(probe.key)
        ?.slice(-1)[0].from
    : undefined;

/** The saved device that a log in My Files was downloaded from. */
const selectLoggerOfFile = (state: RootState, source: string) =>
  devices.one(
    state,
    Object.values(myFiles.all(state)).find(({id}) =>
      sharesFile(source, fileSourceId(id)),
    )?.deviceId ?? '',
  );

async function readReportProbe(
  app: AppContext,
  source: string,
  probe: Probe,
  period: Period,
  {withReadings, evaluations, signal}: ReadOptions,
): Promise<ReportProbe> {
  const state = app.getState();
  const {key, changes} = probe;
  const now = selectNow(state, source);
  const read = (wanted: Period) =>
    readSeries(app, source, key, wanted, {signal});
  // The scheduler keeps no evaluation of a probe that is no longer in use.
  const id = `${source} ${key}`;
  const evaluated =
    evaluatedProbe(app, source, probe) ??
    evaluations?.get(id) ??
    (await runInSlices(evaluateProbe(await read(ALL_TIME), changes, now), {
      signal,
    }));
  // An excursion that runs beyond the period is shown whole.
  const end = excursionsIn(evaluated, period).reduce(
    (last, one) => Math.max(last, one.end),
    period.end,
  );
  const bare = {...evaluated, series: NO_READINGS};
  evaluations?.set(id, bare);
  const record = withReadings
    ? {...bare, series: await read({start: period.start, end: end + DAY})}
    : bare;
  const files = await listSources(app, source, period, key);
  return {
    name: nameOfProbe(probe),
    record,
    circumstances: selectCircumstances(state, source, key, now),
    retiredAt: selectRetiredAt(state, source, probe),
    checks: selectChecks(state, source, key),
    calibrations: selectRecordCalibrations(state, source, key),
    unreadable: files.reduce((sum, {noReading}) => sum + noReading, 0),
    ...selectCorrections(state, source, probe, period),
  };
}

/** It takes in every probe that was in use in the period, so retiring one hides no alarm. Undefined if there is none. */
export async function readReportInput(
  app: AppContext,
  source: string,
  period: Period,
  options: ReadOptions,
): Promise<ReportInput | undefined> {
  const state = app.getState();
  const probes: ReportProbe[] = [];
  const unjudged: NonNullable<ReportInput['unjudged']>[number][] = [];
  const all = selectProbes(state, source).filter(
    ({key}) => key === (options.only ?? key),
  );
  // Before any probe had begun, the report says that there is no data.
  const begun = all.filter(probe => startOfProbe(probe) < period.end);
  for (const probe of begun.length > 0 ? begun : all) {
    const wasInUse =
      probe.series?.unit === '°C' &&
      (selectRetiredAt(state, source, probe) ?? -Infinity) > period.start;
    const why = wasInUse ? undefined : obstacleOf(probe);
    if (why) {
      unjudged.push({name: nameOfProbe(probe), why});
    } else {
      probes.push(await readReportProbe(app, source, probe, period, options));
    }
  }
  if (probes.length === 0) {
    return undefined;
  }
  const isFile = isFileSource(source);
  const logger = isFile ? selectLoggerOfFile(state, source)?.id : source;
  const files = await listSources(app, source, period);
  return {
    name: isFile
      ? files.map(({name}) => name).join(', ')
      : selectUnitName(state, source),
    ...selectLoggerFacts(state, source, period),
    site: isFile ? undefined : sites.one(state, selectSiteOf(state, source)),
    certificates: logger ? certificates.of(state, logger) : undefined,
    probes,
    unjudged,
    period,
    zone: selectDeviceZone(state, source),
    unit: selectSettings(state).temperatureUnit,
    sources: files
      .filter(({span, problem}) => span || problem)
      .map(file => ({
        ...file,
        sizeBytes: file.length,
        problem: file.problem?.message,
      })),
    appVersion: app.platform.build.version,
    madeAt: selectDeviceTime(state, source, Date.now()),
  };
}
