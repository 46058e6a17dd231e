import {indexFrom, type Series} from 'analysis/series';
import {converter} from 'analysis/units';
import type {Steps} from 'tools/steps';
import {findSpikes, withoutBias} from './despike';
import {findEchoes} from './echoes';
import {type Gauge, gaugeFor, OVERSHOOT} from './gauge';
import {type Noise, noiseOfWeek, type Readings, WEEK} from './noise';
import {quantile} from './numbers';
import type {TankSetup} from './setup';
import {
  type Batch,
  BATCH,
  type Echo,
  JUMP_TOLD_AFTER,
  type Rows,
  STANDS_FOR,
  type Trace,
} from './trace';
import type {Doubt} from './types';

export interface LevelOptions {
  setup: TankSetup;
  /** The series' unit: a length, a volume or `%`. */
  unit: string;
  /** The calibrations that the series' values already include, oldest first, in its unit. */
  offsets?: {from: number; offset: number}[];
}

type Scale = Pick<Gauge, 'scale' | 'offset' | 'full'>;

function sizeOf({values}: Series, {full, scale}: Scale): number {
  if (full < Infinity) {
    return full;
  }
  const sample: number[] = [];
  const stride = Math.ceil(values.length / 1000);
  for (let at = 0; at < values.length; at += stride) {
    sample.push(Math.abs(values[at] * scale));
  }
  return Math.max(1, quantile(sample, 0.95));
}

const emptyRows = (count: number): Rows => ({
  times: new Float64Array(count),
  levels: new Float64Array(count),
  rows: new Int32Array(count),
});

const firstOf = ({times, levels, rows}: Rows, count: number): Rows => ({
  times: times.subarray(0, count),
  levels: levels.subarray(0, count),
  rows: rows.subarray(0, count),
});

function copyInRange(
  {times: allTimes, values}: Series,
  from: number,
  {scale, offset}: Scale,
  [lowest, highest]: number[],
  {times, levels, rows}: Rows,
  count: number,
): number {
  const to = Math.min(values.length, from + BATCH);
  for (let at = from; at < to; at++) {
    const level = values[at] * scale + offset;
    if (level >= lowest && level <= highest) {
      times[count] = allTimes[at];
      rows[count] = at;
      levels[count++] = level;
    }
  }
  return count;
}

/** The readings outside some spans of indexes, which are in order. */
function* without(
  given: Rows,
  spans: {from: number; to: number}[],
): Steps<Rows> {
  if (spans.length === 0) {
    return given;
  }
  const kept = {
    times: given.times.slice(),
    levels: given.levels.slice(),
    rows: given.rows.slice(),
  };
  let count = spans[0].from;
  for (let at = 0; at < spans.length; at++) {
    const from = spans[at].to;
    const to = spans[at + 1]?.from ?? given.times.length;
    kept.times.copyWithin(count, from, to);
    kept.levels.copyWithin(count, from, to);
    kept.rows.copyWithin(count, from, to);
    count += to - from;
    if (at % 512 === 0) {
      yield 0.35;
    }
  }
  return firstOf(kept, count);
}

/** Moves earlier levels on to the latest calibration, and gives the way back. */
function levelOffsets(
  {times, levels}: Readings,
  offsets: NonNullable<LevelOptions['offsets']>,
  scale: number,
): Trace['shiftAt'] {
  const steps = offsets.flatMap(({from, offset}, index) => {
    const step = (offset - (offsets[index - 1]?.offset ?? 0)) * scale;
    const at = indexFrom(times, from);
    const around = (first: number) =>
      quantile([...levels.subarray(Math.max(0, first), first + 3)], 0.5);
    // An offset that makes up for a moved sensor leaves no step to take out.
    const isSmooth =
      times[at] - times[at - 1] <= STANDS_FOR &&
      Math.abs(around(at) - around(at - 3)) < Math.abs(step) / 4;
    return isSmooth ? [] : [{from, at, step}];
  });
  const shiftAt = (time: number) =>
    steps.reduce((sum, {from, step}) => (time < from ? sum - step : sum), 0);
  steps.forEach(({at: to}, index) => {
    const shift = shiftAt(times[to - 1]);
    for (let at = steps[index - 1]?.at ?? 0; at < to; at++) {
      levels[at] -= shift;
    }
  });
  return steps.length > 0 ? shiftAt : () => 0;
}

/** Turns readings into levels, without spikes, echoes and those outside the tank. */
export function* traceLevel(
  series: Series,
  gauge: Scale,
  offsets: LevelOptions['offsets'] = [],
  canBeNegative = false,
): Steps<Trace> {
  const total = series.times.length;
  const size = sizeOf(series, gauge);
  const margin = size * OVERSHOOT;
  const range = [canBeNegative ? -Infinity : -margin, gauge.full + margin];
  const room = emptyRows(total);
  let count = 0;
  for (let from = 0; from < total; from += BATCH) {
    count = copyInRange(series, from, gauge, range, room, count);
    yield (0.1 * from) / total;
  }
  const inRange = firstOf(room, count);
  const shiftAt = levelOffsets(inRange, offsets, gauge.scale);

  const weeks: {end: number; noise: Noise}[] = [];
  for (let at = 0; at < count;) {
    const start = Math.floor(inRange.times[at] / WEEK) * WEEK;
    weeks.push({end: start + WEEK, noise: noiseOfWeek(inRange, start, size)});
    at = indexFrom(inRange.times, start + WEEK);
    yield 0.1;
  }
  function batchesOf({times}: Readings): Batch[] {
    const batches: Batch[] = [];
    let from = 0;
    for (const {end, noise} of weeks) {
      for (const until = indexFrom(times, end); from < until;) {
        const to = Math.min(until, from + BATCH);
        batches.push({from, to, noise});
        from = to;
      }
    }
    return batches;
  }

  const spikes: number[] = [];
  const wildTimes: number[] = [];
  for (const batch of batchesOf(inRange)) {
    findSpikes(inRange, batch, size, spikes, wildTimes);
    yield 0.1 + (0.25 * batch.to) / count;
  }
  const sound = yield* without(
    inRange,
    spikes.map(at => ({from: at, to: at + 1})),
  );
  const {echoes, doubtSince} = yield* findEchoes(
    sound,
    inRange,
    batchesOf(sound),
    size,
  );
  return {
    inRange,
    believed: yield* without(sound, echoes),
    size,
    wildTimes: withoutBias(wildTimes, series),
    echoes,
    doubtSince,
    spikeCount: spikes.length,
    batchesOf,
    shiftAt,
  };
}

/** The jump at the end of the readings that may prove an echo, if there is one. */
export function doubtOf(
  {inRange, believed: {times}, echoes, doubtSince}: Trace,
  amountAt: Gauge['amountAt'],
): Doubt | null {
  const last = inRange.times[inRange.times.length - 1];
  const echo: Echo | undefined = echoes[echoes.length - 1];
  if (echo?.first > times[times.length - 1]) {
    return {
      since: echo.start,
      stands: last - echo.first >= JUMP_TOLD_AFTER,
      rise: {start: echo.first, amount: amountAt(echo.level)},
    };
  }
  const first = times[indexFrom(times, doubtSince + 1)];
  return doubtSince < Infinity
    ? {since: doubtSince, stands: last - first >= JUMP_TOLD_AFTER}
    : null;
}

/**
 * The believable readings of a series, each changed by `valueOf`. One holds
 * over those left out after it, so that a spike or an echo makes no gap.
 */
export function* believedOf(
  series: Series,
  {believed: {times, rows}, inRange}: Trace,
  valueOf?: (value: number) => number,
): Steps<Series> {
  const count = rows.length;
  const values = new Float64Array(count);
  const intervals = new Float64Array(count);
  const {values: given, intervals: logged, extra} = series;
  function fill(from: number, to: number) {
    for (let at = from; at < to; at++) {
      const row = rows[at];
      values[at] = valueOf ? valueOf(given[row]) : given[row];
      intervals[at] = logged[row];
      if (rows[at + 1] > row + 1) {
        const passed =
          indexFrom(inRange.times, times[at + 1]) -
          indexFrom(inRange.times, times[at]);
        const spacing = (times[at + 1] - times[at]) / passed;
        intervals[at] = Math.max(
          logged[row],
          Math.min(logged[row], spacing) * passed,
        );
      }
    }
  }
  for (let from = 0; from < count; from += BATCH) {
    fill(from, Math.min(count, from + BATCH));
    yield 0.95;
  }
  return {
    times,
    values,
    intervals,
    conflicts: [],
    ...(extra && {extra: Uint8Array.from(rows, row => extra[row])}),
  };
}

/**
 * A level's readings in their own unit, without spikes, echoes and those
 * outside the tank. It needs no setup: then no reading is outside.
 */
export function* cleanLevel(
  series: Series,
  {setup, unit, offsets}: LevelOptions,
): Steps<Series> {
  const gauge = gaugeFor(setup, unit);
  const scale = gauge.ok
    ? gauge.value
    : {scale: converter(unit, 'cm')?.(1) ?? 1, offset: 0, full: Infinity};
  const trace = yield* traceLevel(series, scale, offsets, !gauge.ok);
  return yield* believedOf(series, trace);
}
