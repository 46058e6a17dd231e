import {blocksAround, decodeBlock} from 'analysis/history/blocks';
import {calibrate} from 'analysis/history/calibration';
import {seriesOfPoints, shareCadence} from 'analysis/history/livePoints';
import {mergePieces} from 'analysis/history/merge';
import {cutTo, overlayLive, reaching} from 'analysis/history/overlay';
import {indexFrom, NO_READINGS, type Series} from 'analysis/series';
import {converter} from 'analysis/units';
import type {AppContext} from 'runtime/context';
import {
  runInSlices,
  throwIfCancelled,
  type JobOptions,
  type Steps,
} from 'tools/steps';
import {DAY} from 'tools/time';
import type {Period} from 'types';
import {currentCatalog} from './archive';
import {byPrecedence, type Catalog} from './catalog';
import {byDay, dayOf, listDays, readPoints} from './liveFiles';
import {pendingPoints} from './recorder';
import {
  selectCalibrations,
  selectPlan,
  selectSeries,
  type SeriesInfo,
} from './selectors';
import {readStored, StoredSeriesGone} from './storedSeries';
import {columnId} from './state';

interface ReadOptions extends JobOptions {
  /** The same readings in the same unit, without their calibration offsets. */
  raw?: boolean;
}

/** Changes the piece. Units with no conversion between them were joined as they are. */
function converted(
  piece: Series,
  from: string | null,
  to: string | null,
): Series {
  const convert = from && to && from !== to && converter(from, to);
  if (convert) {
    const {values} = piece;
    for (let index = 0; index < values.length; index++) {
      values[index] = convert(values[index]);
    }
    piece.conflicts.forEach(point => (point.value = convert(point.value)));
  }
  return piece;
}

async function readLogged(
  catalog: Catalog,
  {key, unit}: SeriesInfo,
  {start, end}: Period,
  job: JobOptions,
): Promise<Series> {
  const units = new Map(
    selectPlan(catalog.app.getState(), catalog.serial)
      .columns.filter(({seriesKey}) => seriesKey === key)
      .map(column => [column.id, column.unit]),
  );
  const all = [...catalog.sources.values()].sort(byPrecedence).flatMap(source =>
    source.columns.flatMap(column => {
      const from = units.get(columnId(column));
      return from === undefined
        ? []
        : column.blocks.map(block => ({source, column, block, from}));
    }),
  );
  // A file with one reading shows no interval, so it takes that of the reading before.
  const isLone = ({column}: (typeof all)[number]) =>
    column.first === column.last;
  const lone = blocksAround(all, start, end)
    .filter(isLone)
    .map(({column}) => column.first)
    .sort((a, b) => a - b);
  const wanted = blocksAround(all, Math.min(start, lone[0] ?? start), end);
  const bytes = await readStored(catalog, wanted, job);
  function* decode(): Steps<Series> {
    const pieces = [];
    for (const [index, {from}] of wanted.entries()) {
      pieces.push(converted(decodeBlock(bytes[index]), from, unit));
      yield 1;
    }
    const series = yield* mergePieces(pieces);
    for (const index of lone.map(time => indexFrom(series.times, time))) {
      series.intervals[index] = series.intervals[Math.max(0, index - 1)];
    }
    return series;
  }
  return runInSlices(decode(), {signal: job.signal});
}

async function readLive(
  {app, serial}: Catalog,
  {key, unit}: SeriesInfo,
  {start, end}: Period,
  signal?: AbortSignal,
): Promise<Series> {
  const pieces: Series[] = [];
  for (const channel of selectPlan(app.getState(), serial).channels) {
    if (channel.seriesKey !== key) {
      continue;
    }
    // Taken before the files are listed, so that a point written meanwhile is in one of them.
    const pending = byDay(pendingPoints(app, serial, channel));
    const files = (await listDays(app, serial, channel)).filter(
      ({size}) => size > 0,
    );
    const days = [...new Set([...files.map(({day}) => day), ...pending.keys()])]
      .filter(day => day * DAY < end + DAY)
      .sort((a, b) => b - a);
    for (const day of days) {
      throwIfCancelled(signal);
      let points = pending.get(day) ?? [];
      for (const {path} of files.filter(file => file.day === day)) {
        points = (await readPoints(app, serial, path)).concat(points);
      }
      const piece = converted(seriesOfPoints(points), channel.unit, unit);
      shareCadence(piece);
      pieces.push(piece);
      if (day <= dayOf(start) && piece.times[0] < start) {
        break;
      }
    }
  }
  return runInSlices(mergePieces(pieces), {signal});
}

const ATTEMPTS = 5;

/**
 * A series over a period, calibrated, in the unit that `selectSeriesList` gives.
 * It begins with the last reading before the period, however old, which may
 * hold into it. An unknown key gives no readings. Rejects with `Cancelled`, or
 * when the disk fails.
 */
export async function readSeries(
  app: AppContext,
  serial: string,
  key: string,
  period: Period,
  {raw, ...job}: ReadOptions = {},
): Promise<Series> {
  for (let attempt = 1; ; attempt++) {
    const catalog = await currentCatalog(app, serial);
    const state = app.getState();
    const info = selectSeries(state, serial, key);
    if (!info) {
      return NO_READINGS;
    }
    const calibrations = selectCalibrations(state, serial, key);
    try {
      const log = await readLogged(catalog, info, period, job);
      const live = await readLive(catalog, info, period, job.signal);
      const whole = await runInSlices(
        overlayLive(reaching(log, {start: period.start, end: Infinity}), live),
        {signal: job.signal},
      );
      const series = cutTo(whole, period);
      await runInSlices(calibrate(series, raw ? [] : calibrations), {
        signal: job.signal,
      });
      return series;
    } catch (error) {
      if (!(error instanceof StoredSeriesGone) || attempt === ATTEMPTS) {
        throw error;
      }
    }
  }
}
