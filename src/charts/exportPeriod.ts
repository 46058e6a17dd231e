import {seriesCsv, type ExportColumn} from 'analysis/csvExport';
import {within} from 'analysis/series';
import {devices} from 'devices/state';
import {saveToMyFiles} from 'files/myFiles';
import {selectSettings} from 'storage/preferences';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fail} from 'tools/result';
import {runInSlices, type JobOptions} from 'tools/steps';
import {isoInZone} from 'tools/zone';
import type {Period} from 'types';
import {displayOf} from 'analysis/display';
import {readSeries} from 'history/read';
import {
  selectCalibrations,
  selectDeviceZone,
  type SeriesInfo,
} from 'history/selectors';

const words = strings.charts.csv;

/** Saves a period of some series to My Files. A calibrated series has its uncalibrated values beside it. */
export async function exportPeriod(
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
    const isCalibrated = selectCalibrations(state, serial, key).length > 0;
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
  if (columns.every(({series}) => series.times.length === 0)) {
    return fail('noReadings');
  }
  const [first, last] = [period.start, period.end - 1].map(time =>
    isoInZone(time, zone).slice(0, 10),
  );
  return saveToMyFiles(app, {
    serial,
    deviceName: devices.one(state, serial)?.name ?? serial,
    fileName: `${list[0].label} ${strings.charts.range(first, last)}.csv`,
    bytes: await runInSlices(seriesCsv(words.time, columns, zone), job),
  });
}
