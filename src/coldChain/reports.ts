/** Makes the PDF, saves it to My Files and shares it. */
import {monthOf} from 'charts';
import {devices} from 'devices';
import {IMPORTED, type NewFile, saveToMyFiles, splitName} from 'files';
import {selectSummary, syncNow} from 'history';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fail} from 'tools/result';
import {runInSlices, type JobOptions} from 'tools/steps';
import {isoInZone, startOfDay} from 'tools/zone';
import type {Period, Zone} from 'types';
import {readReportInput} from './reportInput';

/** jspdf is large, so it is not loaded until the first report. */
const loadReportWriter = () => import('analysis/reports');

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

/** Whose folder in My Files a report goes to. */
export type Owner = Pick<NewFile, 'serial' | 'deviceName'>;

const dayOf = (time: number, zone: Zone) => isoInZone(time, zone).slice(0, 10);

export async function loadFonts({platform: {build}}: AppContext) {
  return {
    regular: await build.font('Roboto-Regular'),
    bold: await build.font('Roboto-Bold'),
    watermark: build.watermark,
  };
}

/** Syncs if a device's log may hold readings from before `end`. Gives whether it has been read that far. */
export async function catchUp(app: AppContext, source: string, end: number) {
  const state = app.getState();
  const {lastSyncAt} = selectSummary(state, source);
  const mayAnswer =
    !!devices.one(state, source) && state.presence[source] !== false;
  const isRead =
    (lastSyncAt ?? 0) >= end || (mayAnswer && (await syncNow(app, source)).ok);
  await app.services.monitors.evaluate(source);
  return isRead;
}

/** What a sync leaves missing is printed as a gap. */
export async function saveReport(
  app: AppContext,
  source: string,
  owner: Owner,
  period: Period,
  job: JobOptions,
  trimmedFrom?: Period,
) {
  await catchUp(app, source, period.end);
  const input = await readReportInput(app, source, period, {
    ...job,
    withReadings: true,
  });
  if (!input) {
    return fail('noProbe');
  }
  const {writeReport} = await loadReportWriter();
  const bytes = await runInSlices(
    writeReport({...input, trimmedFrom}, await loadFonts(app)),
    job,
  );
  const fileName = strings.coldChain.report.fileName(
    owner.serial === IMPORTED
      ? splitName(input.sources[0]?.name ?? input.name).stem
      : owner.deviceName,
    dayOf(period.start, input.zone),
    dayOf(
      Math.min(period.end - 1, input.device ? input.madeAt : Infinity),
      input.zone,
    ),
  );
  return saveToMyFiles(app, {...owner, fileName, type: 'pdf', bytes});
}

/** One page on a probe's excursion: `rows` of labels and values, and the chart of `period`. */
export async function saveExcursionRecord(
  app: AppContext,
  {
    source,
    probe,
    period,
    rows,
  }: {source: string; probe: string; period: Period; rows: string[][]},
  job: JobOptions,
) {
  const input = await readReportInput(app, source, period, {
    ...job,
    withReadings: true,
    only: probe,
  });
  if (!input) {
    return fail('noProbe');
  }
  const {writeExcursionRecord} = await loadReportWriter();
  const bytes = await runInSlices(
    writeExcursionRecord(input, rows, await loadFonts(app)),
    job,
  );
  const fileName = strings.coldChain.record.fileName(
    input.name,
    dayOf(period.start, input.zone),
  );
  return saveToMyFiles(app, {
    serial: source,
    deviceName: input.name,
    fileName,
    type: 'pdf',
    bytes,
  });
}
