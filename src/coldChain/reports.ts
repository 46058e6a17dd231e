/** Makes the PDF, saves it to My Files and shares it. */
import type {ReportInput} from 'analysis/reports/types';
import {devices} from 'devices/state';
import type {NewFile} from 'files/folder';
import {saveToMyFiles} from 'files/myFiles';
import {monthOf} from 'charts/calendar';
import {
  selectCalibrations,
  selectDeviceTime,
  selectDeviceZone,
  selectSummary,
} from 'history/selectors';
import {listSources} from 'history/sources';
import {syncNow} from 'history/sync';
import {selectSettings} from 'storage/preferences';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fail} from 'tools/result';
import {runInSlices, type JobOptions} from 'tools/steps';
import {isoInZone, startOfDay} from 'tools/zone';
import type {Period, Zone} from 'types';
import {loadReportWriter} from './reportWriter';
import {readProbe} from './actions';
import {
  selectChecks,
  selectCircumstances,
  selectProbesInUse,
} from './selectors';

export const REPORT_PERIODS = ['lastMonth', 'thisMonth', 'lastWeek'] as const;

/** In whole days of the device's clock. One that takes in today is judged up to now. */
export const reportPeriods = (
  now: number,
  zone: Zone,
): Record<(typeof REPORT_PERIODS)[number], Period> => ({
  lastMonth: monthOf(now, zone, -1),
  thisMonth: monthOf(now, zone),
  lastWeek: {start: startOfDay(now, zone, -6), end: startOfDay(now, zone, 1)},
});

export async function saveReport(
  app: AppContext,
  owner: Pick<NewFile, 'serial' | 'deviceName'>,
  input: Omit<ReportInput, 'unit' | 'appVersion'>,
  job: JobOptions,
) {
  const {build} = app.platform;
  const [{writeReport}, regular, bold] = await Promise.all([
    loadReportWriter(),
    build.font('Roboto-Regular'),
    build.font('Roboto-Bold'),
  ]);
  const unit = selectSettings(app.getState()).temperatureUnit;
  const bytes = await runInSlices(
    writeReport({...input, unit, appVersion: build.version}, {regular, bold}),
    job,
  );
  const {period, zone, device, madeAt} = input;
  const day = (time: number) => isoInZone(time, zone).slice(0, 10);
  const fileName = strings.coldChain.report.fileName(
    owner.deviceName,
    day(period.start),
    day(Math.min(period.end - 1, device ? madeAt : Infinity)),
  );
  return saveToMyFiles(app, {...owner, fileName, type: 'pdf', bytes});
}

/** Syncs first if the log may hold more of the period. What stays missing is printed as a gap. */
export async function saveDeviceReport(
  app: AppContext,
  serial: string,
  key: string,
  period: Period,
  job: JobOptions,
) {
  const {lastSyncAt} = selectSummary(app.getState(), serial);
  if (app.getState().presence[serial] && (lastSyncAt ?? 0) < period.end) {
    await syncNow(app, serial);
  }
  await app.services.monitors.evaluate(serial);
  const state = app.getState();
  const madeAt = selectDeviceTime(state, serial, Date.now());
  const device = devices.one(state, serial);
  const probe = selectProbesInUse(state, serial).find(one => one.key === key);
  const record =
    probe &&
    (await readProbe(
      app,
      serial,
      probe,
      {start: period.start, end: Infinity},
      job,
    ));
  if (!record || !device) {
    return fail('unreadable');
  }
  const sources = await listSources(app, serial, period, key);
  return saveReport(
    app,
    {serial, deviceName: device.name},
    {
      record,
      period,
      madeAt,
      zone: selectDeviceZone(state, serial),
      name: device.name,
      probe: probe.series?.label ?? key,
      unreadable: sources.reduce((sum, {noReading}) => sum + noReading, 0),
      sources: sources
        .filter(
          ({span, problem}) =>
            span || (problem && problem.reason !== 'notALog'),
        )
        .map(source => ({
          ...source,
          sizeBytes: source.length,
          problem: source.problem?.message,
        })),
      device: {
        serial,
        model: device.model,
        ...selectCircumstances(state, serial, key, madeAt),
        checks: selectChecks(state, serial, key),
      },
      calibrations: selectCalibrations(state, serial, key),
    },
    job,
  );
}
