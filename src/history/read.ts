import {blocksAround} from 'analysis/history/blocks';
import {calibrate} from 'analysis/history/calibration';
import {
  pointsFrom,
  seriesOfPoints,
  shareCadence,
  type LivePoint,
} from 'analysis/history/livePoints';
import {mergePieces} from 'analysis/history/merge';
import {cutTo, overlayLive, reaching} from 'analysis/history/overlay';
import {concat} from 'analysis/history/pieces';
import {NO_READINGS, type Series} from 'analysis/series';
import {converter} from 'analysis/units';
import type {AppContext} from 'runtime/context';
import {
  runAtOnce,
  runInSlices,
  throwIfCancelled,
  type JobOptions,
} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import type {Period} from 'types';
import {readStints} from './readStints';
import {replacements} from './replacements';
import {trackOf, unsavedPoints, type Track} from './recorder';
import {
  selectCalibrations,
  selectDeviceTime,
  selectOwnPlan,
  type SeriesInfo,
} from './selectors';
import {columnId} from './state';
import {columnsOf, filesInOrder, type Catalog} from './store/catalog';
import {byDay, dayOf, inLiveTurn, listDays, readDay} from './store/liveFiles';
import {currentCatalog, withCatalog} from './store/open';
import {borrowerId, commit} from './store/publish';
import {withRepair} from './store/repair';
import {readBlocks, SeriesMissing} from './store/seriesFiles';

/** A series' last hours stay in memory once they have been read. */
const RECENT_MS = 3 * HOUR;

interface ReadOptions extends JobOptions {
  /** The same readings in the same unit, without their calibration offsets. */
  raw?: boolean;
}

interface Request extends JobOptions, Period {
  info: SeriesInfo;
  /** From here on the series is worth keeping in memory. */
  recentStart: number;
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

/** The logged rows of a period, with the one before it and at least one after. */
async function readLogged(catalog: Catalog, request: Request): Promise<Series> {
  const {info, start, end, recentStart} = request;
  const units = new Map(
    selectOwnPlan(catalog.app.getState(), catalog.source)
      .columns.filter(({seriesKey}) => seriesKey === info.key)
      .map(column => [column.id, column.unit]),
  );
  async function readFiles(from: number, to: number) {
    const all = filesInOrder(catalog).flatMap(file =>
      columnsOf(file)
        .filter(column => units.has(columnId(column)))
        .flatMap(column => column.blocks.map(block => ({file, column, block}))),
    );
    const wanted = blocksAround(all, from, to);
    const pieces = await readBlocks(catalog, wanted, request);
    wanted.forEach(({file, column}, index) => {
      const interval = catalog.borrowed.get(borrowerId(file, column));
      interval && pieces[index].intervals.fill(interval);
      converted(pieces[index], units.get(columnId(column)) ?? null, info.unit);
    });
    const merged = await runInSlices(mergePieces(pieces), {
      signal: request.signal,
    });
    return reaching(merged, {start: from, end: Infinity});
  }
  if (start < recentStart) {
    return readFiles(start, end);
  }
  const {recent} = catalog.cache;
  const id = JSON.stringify([info.unit, ...units]);
  let held = recent.get(id);
  if (!held || start < held.start) {
    // A copy, so that the rest of its block can be freed.
    const series = runAtOnce(concat([await readFiles(recentStart, Infinity)]));
    recent.set(id, (held = {start: recentStart, series}));
  }
  return runAtOnce(concat([reaching(held.series, {start, end: Infinity})]));
}

/** A channel's saved points of a period, with those of the days around it, a day at a time and newest first. */
async function eachSavedDay(
  app: AppContext,
  source: string,
  {channel}: Track,
  {start, end, signal}: Period & JobOptions,
  visit: (points: LivePoint[], day: number) => void,
) {
  const days = [...(await listDays(app, source, channel))].reverse();
  for (const [day, files] of days.filter(([one]) => one * DAY < end + DAY)) {
    throwIfCancelled(signal);
    const points = await readDay(app, source, files);
    visit(points, day);
    if (points.some(({time}) => time < start)) {
      break;
    }
  }
}

/** A channel's points, saved or not, in pieces. */
async function readTrack(
  {app, source}: Catalog,
  track: Track,
  request: Request,
): Promise<Series[]> {
  const {start, recentStart} = request;
  if (start < recentStart) {
    return inLiveTurn(app, source, async () => {
      const unsaved = byDay(unsavedPoints(track), ({time}) => dayOf(time));
      const pieces: Series[] = [];
      await eachSavedDay(app, source, track, request, (points, day) => {
        pieces.push(seriesOfPoints(points.concat(unsaved.get(day) ?? [])));
        unsaved.delete(day);
      });
      return [...pieces, ...[...unsaved.values()].map(seriesOfPoints)];
    });
  }
  const recent =
    track.recent && track.recent.start <= start
      ? track.recent
      : await inLiveTurn(app, source, async () => {
          let all: LivePoint[] = [];
          const period = {start: recentStart, end: Infinity};
          await eachSavedDay(app, source, track, period, points => {
            all = points.concat(all);
          });
          return (track.recent = {start: -Infinity, points: all});
        });
  if (recent.start < recentStart - HOUR) {
    recent.start = recentStart;
    recent.points = pointsFrom(recent.points, recentStart);
  }
  const saved = pointsFrom(recent.points, start);
  return [seriesOfPoints(saved.concat(unsavedPoints(track)))];
}

async function readLive(catalog: Catalog, request: Request): Promise<Series> {
  const {app, source} = catalog;
  const {info, signal} = request;
  const pieces: Series[] = [];
  for (const channel of selectOwnPlan(app.getState(), source).channels) {
    if (channel.seriesKey === info.key) {
      const track = trackOf(app, source, channel);
      for (const piece of await readTrack(catalog, track, request)) {
        pieces.push(converted(piece, channel.unit, info.unit));
      }
    }
  }
  const live = await runInSlices(mergePieces(pieces), {signal});
  await runInSlices(shareCadence(live), {signal});
  return live;
}

/** One logger's own files and polls. */
export async function readOwnSeries(
  app: AppContext,
  source: string,
  key: string,
  period: Period,
  {raw, ...job}: ReadOptions = {},
): Promise<Series> {
  async function read(catalog: Catalog) {
    const state = app.getState();
    const info = selectOwnPlan(state, source).list.find(one => one.key === key);
    if (!info) {
      return NO_READINGS;
    }
    const now = selectDeviceTime(state, source, Date.now());
    const recentStart = Math.min(info.last, now) - RECENT_MS;
    const request = {...job, ...period, info, recentStart};
    const log = await readLogged(catalog, request);
    const live = await readLive(catalog, request);
    const {signal} = job;
    const whole = await runInSlices(overlayLive(log, live), {signal});
    const series = cutTo(whole, period);
    const offsets = raw ? [] : selectCalibrations(state, source, key);
    await runInSlices(calibrate(series, offsets), {signal});
    return series;
  }
  return read(await currentCatalog(app, source)).catch(error => {
    if (!(error instanceof SeriesMissing)) {
      throw error;
    }
    return withCatalog(app, source, catalog =>
      withRepair(catalog, () => commit(catalog).then(() => read(catalog))),
    );
  });
}

/**
 * A series over a period, calibrated, in the unit that `selectSeriesList` gives.
 * It begins with the last reading before the period, however old, which may
 * hold into it. An unknown key gives no readings. Rejects with `Cancelled`, or
 * when the disk fails.
 */
export const readSeries = (
  app: AppContext,
  source: string,
  key: string,
  period: Period,
  options: ReadOptions = {},
): Promise<Series> =>
  replacements.one(app.getState(), source)
    ? readStints(
        app,
        source,
        key,
        {...period, signal: options.signal},
        (...own) => readOwnSeries(app, ...own, options),
      )
    : readOwnSeries(app, source, key, period, options);
