import {seriesCsv, type ExportColumn} from 'analysis/csvExport';
import {within} from 'analysis/series';
import {devices} from 'devices';
import {saveToMyFiles} from 'files';
import {selectSettings} from 'storage/preferences';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fail} from 'tools/result';
import {runInSlices, type JobOptions} from 'tools/steps';
import {dayText} from 'tools/zone';
import type {Period} from 'types';
import {displayOf} from 'analysis/display';
import {
  readSeries,
  selectRecordCalibrations,
  selectDeviceZone,
  type SeriesInfo,
} from 'history';

const words = strings.charts.csv;

/** A period of some series as CSV; undefined if it has no readings. A calibrated series has its uncalibrated values beside it. */
export async function periodCsv(
  app: AppContext,
  serial: string,
  list: SeriesInfo[],
  period: Period,
  job: JobOptions = {},
) {
  const state = app.getState();
  const zone = selectDeviceZone(state, serial);
  const columns: ExportColumn[] = [];
  for (const {key, label, unit} of list) {
    const display = displayOf(unit, selectSettings(state));
    const isCalibrated =
      selectRecordCalibrations(state, serial, key).length > 0;
    for (const raw of isCalibrated ? [false, true] : [false]) {
      const series = await readSeries(app, serial, key, period, {
        raw,
        signal: job.signal,
      });
      columns.push({
        header: [label, raw && words.raw, display.unit && `(${display.unit})`]
          .filter(Boolean)
          .join(' '),
        series: within(series, period),
        convert: display.toShown,
      });
    }
  }
  return columns.some(({series}) => series.times.length > 0)
    ? runInSlices(seriesCsv(words.time, columns, zone), job)
    : undefined;
}

/** Saves that to My Files. */
export async function exportPeriod(
  app: AppContext,
  serial: string,
  list: SeriesInfo[],
  period: Period,
  job: JobOptions = {},
) {
  const bytes = await periodCsv(app, serial, list, period, job);
  if (!bytes) {
    return fail('noReadings');
  }
  const state = app.getState();
  const zone = selectDeviceZone(state, serial);
  const [first, last] = [period.start, period.end - 1].map(time =>
    dayText(time, zone),
  );
  return saveToMyFiles(app, {
    serial,
    deviceName: devices.one(state, serial)?.name ?? serial,
    fileName: `${list[0].label} ${strings.charts.range(first, last)}.csv`,
    bytes,
  });
}
