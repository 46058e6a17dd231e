/** The verdict and the report for one file of My Files. */
import {evaluateProbe, judge, readyLog, type Profile} from 'analysis/coldChain';
import {calibrate, type Calibration} from 'analysis/history/calibration';
import {rowsOf} from 'analysis/logs/columns';
import type {Log, LogColumn} from 'analysis/logs/types';
import {kindOfUnit} from 'analysis/units';
import type {OpenLog} from 'charts/logGate';
import {columnId, type Correction} from 'history/state';
import type {AppContext, RootState} from 'runtime/context';
import {runInSlices, type JobOptions} from 'tools/steps';
import {saveReport} from './reports';
import {selectSeriesKey} from 'monitors/settings';

/** `id` is the column's name in its device's history, which a correction does not change. */
export type Temperature = LogColumn & {id: string};

/** A log's temperatures, as the person has corrected them for its device. */
export const temperaturesOf = ({columns}: Log, corrections: Correction[]) =>
  columns
    .map((column): Temperature => {
      const id = columnId(column);
      const {kind, unit} = corrections.find(one => one.column === id) ?? column;
      return {...column, id, kind, unit};
    })
    .filter(
      ({kind, unit}) =>
        kind === 'temperature' && (unit === null || kindOfUnit(unit) === kind),
    );

/** The series of a device that a column of its logs feeds. */
export const selectKeyOfColumn = (
  state: RootState,
  serial: string,
  {id}: Temperature,
) => selectSeriesKey(state, serial, `log:${id}`);

export type JudgedLog = NonNullable<Awaited<ReturnType<typeof judgeLog>>>;

export async function judgeLog(
  log: Log,
  column: LogColumn,
  {
    unit,
    profile,
    calibrations,
  }: {unit: string; profile: Profile; calibrations: Calibration[]},
  job: JobOptions,
) {
  const {signal} = job;
  const rows = {...rowsOf(log, column), skipped: log.skipped};
  const read = await runInSlices(readyLog(rows, unit), {signal});
  if (!read) {
    return undefined;
  }
  const {period, unreadable} = read;
  // A copy, since the log's own values are shared with other screens.
  const series = {...read.series, values: read.series.values.slice()};
  await runInSlices(calibrate(series, calibrations), {signal});
  const record = await runInSlices(
    evaluateProbe(series, [{from: period.start, profile}]),
    job,
  );
  const judgement = await runInSlices(judge(record, period), {signal});
  return {
    record,
    period,
    unreadable,
    judgement,
    calibrations,
    probe: column.name,
  };
}

export async function saveLogReport(
  app: AppContext,
  {file, bytes, log, zone}: OpenLog,
  {record, period, probe, unreadable, calibrations}: JudgedLog,
  job: JobOptions,
) {
  const source = {
    name: file.fileName,
    sizeBytes: bytes.length,
    sha256: await app.platform.disk.sha256(file.path),
    skipped: log.skipped,
  };
  return saveReport(
    app,
    {serial: file.deviceId, deviceName: file.deviceName},
    {
      record,
      period,
      zone,
      probe,
      unreadable,
      calibrations,
      name: file.fileName,
      sources: [source],
      madeAt: Date.now(),
    },
    job,
  );
}
