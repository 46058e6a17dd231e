/** The verdict and the report for one file of My Files. */
import {buildLedger, judge, readyLog, type Profile} from 'analysis/coldChain';
import {rowsOf} from 'analysis/logs/columns';
import type {Log, LogColumn} from 'analysis/logs/types';
import {kindOfUnit} from 'analysis/units';
import type {OpenLog} from 'monitoring/chart/logGate';
import {columnId, type Correction} from 'monitoring/history/state';
import type {AppContext} from 'store/context';
import {runInSlices, type JobOptions} from 'tools/steps';
import {saveReport} from './reports';

/** A log's temperatures, as the person has corrected them for its device. */
export const temperaturesOf = ({columns}: Log, corrections: Correction[]) =>
  columns
    .map((column): LogColumn => {
      const {kind, unit} =
        corrections.find(one => one.column === columnId(column)) ?? column;
      return {...column, kind, unit};
    })
    .filter(
      ({kind, unit}) =>
        kind === 'temperature' && (unit === null || kindOfUnit(unit) === kind),
    );

export type JudgedLog = NonNullable<Awaited<ReturnType<typeof judgeLog>>>;

export async function judgeLog(
  log: Log,
  column: LogColumn,
  unit: string,
  profile: Profile,
  job: JobOptions,
) {
  const read = await runInSlices(readyLog(rowsOf(log, column), unit), {
    signal: job.signal,
  });
  if (!read) {
    return undefined;
  }
  const {series, period, unreadable} = read;
  const ledger = await runInSlices(
    buildLedger(series, [{from: period.start, profile}]),
    job,
  );
  const judgement = judge(ledger, period);
  return {ledger, period, unreadable, judgement, probe: column.name};
}

export async function saveLogReport(
  app: AppContext,
  {file, bytes, log, zone}: OpenLog,
  {ledger, period, probe, unreadable}: JudgedLog,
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
      ledger,
      period,
      zone,
      probe,
      unreadable,
      name: file.fileName,
      sources: [source],
      madeAt: Date.now(),
    },
    job,
  );
}
