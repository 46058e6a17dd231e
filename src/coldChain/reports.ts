/** Makes the PDF, saves it to My Files and shares it. */
import type {ReportInput} from 'analysis/reports/types';
import {devices} from 'devices/state';
import type {NewFile} from 'files/folder';
import {saveToMyFiles} from 'files/myFiles';
import {monthOf} from 'charts/calendar';
import {
  selectCalibrations,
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
import {backlogOf, reviewsOf, selectRecords} from './backlog';
import {followLedger, judgeDevice} from './judging';
import {loadReportWriter} from './reportWriter';
import {selectChecks, selectProbe} from './selectors';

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

async function wholeLedger(app: AppContext, serial: string) {
  const letGo = followLedger(app, serial, () => {});
  const ledger = await judgeDevice(app, serial);
  letGo();
  return ledger;
}

/** Syncs first if the log may hold more of the period. What stays missing is printed as a gap. */
export async function saveDeviceReport(
  app: AppContext,
  serial: string,
  period: Period,
  job: JobOptions,
) {
  const {lastSyncAt} = selectSummary(app.getState(), serial);
  if (app.getState().presence[serial] && (lastSyncAt ?? 0) < period.end) {
    await syncNow(app, serial);
  }
  const ledger = await wholeLedger(app, serial);
  const madeAt = Date.now();
  const state = app.getState();
  const device = devices.one(state, serial);
  const probe = selectProbe(state, serial);
  if (!ledger || !device || !probe) {
    return fail('unreadable');
  }
  const records = selectRecords(state, serial);
  const sources = await listSources(app, serial, period, probe.key);
  return saveReport(
    app,
    {serial, deviceName: device.name},
    {
      ledger,
      period,
      madeAt,
      zone: selectDeviceZone(state, serial),
      name: device.name,
      probe: probe.label,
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
        reviews: reviewsOf(records),
        checks: selectChecks(state, serial),
        withdrawn: backlogOf(records, ledger, madeAt).absent,
      },
      calibrations: selectCalibrations(state, serial, probe.key),
    },
    job,
  );
}
