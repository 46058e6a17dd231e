import {HOLD_INTERVALS, holdEnd} from 'analysis/series';
import {holdingWithin} from 'analysis/thin';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import type {Lane} from './lanes';
import {isOut, type Rule} from './rules';
import {countWhile} from './spans';
import {timekeeper, type Run, type Timekeeper} from './timekeeper';
import {BLOCK, findPeak, type Readings} from './totals';

const READINGS_A_STEP = 4096;

/** Passes over the readings that are clearly inside, which are nearly all. */
function nextNearLimit(
  values: Float64Array,
  {side, limitC}: Rule,
  from: number,
  to: number,
) {
  let index = from;
  if (side === 'high') {
    while (index < to && values[index] < limitC) {
      index++;
    }
  } else {
    while (index < to && values[index] > limitC) {
      index++;
    }
  }
  return index;
}

/** Takes readings one by one, and hands on each unbroken spell of those that are out. */
function readSpells(
  {series, worst}: Readings,
  keeper: Timekeeper,
  rule: Rule,
  {start, end}: Period,
  from: number,
  to: number,
) {
  const {times, intervals} = series;
  const values = worst[rule.side];
  const sign = rule.side === 'high' ? 1 : -1;
  const limit = sign * rule.limitC;
  const reach = HOLD_INTERVALS;
  for (let first = from; first < to;) {
    if (!isOut(values[first], rule)) {
      keeper.inside(times[first], start);
      first = nextNearLimit(values, rule, first + 1, to);
      continue;
    }
    let peak = first;
    let furthest = sign * values[first];
    let next = first + 1;
    for (; next < to; next++) {
      const value = sign * values[next];
      if (
        (value <= limit && !isOut(values[next], rule)) ||
        times[next] - times[next - 1] > reach * intervals[next - 1]
      ) {
        break;
      }
      if (value > furthest) {
        furthest = value;
        peak = next;
      }
    }
    const since = Math.max(start, times[first]);
    const until = Math.min(end, holdEnd(series, next - 1));
    keeper.outside(
      rule,
      since,
      until,
      until - since,
      {time: times[peak], value: values[peak]},
      times[next - 1],
    );
    first = next;
  }
}

/** Settles readings of one block from its totals if it can. Gives the work done. */
function readBlock(
  readings: Readings,
  keeper: Timekeeper,
  rule: Rule,
  span: Period,
  from: number,
  to: number,
): number {
  const {series, blocks} = readings;
  const {times} = series;
  const {min, max, held} = blocks[Math.floor(from / BLOCK)];
  const furthest = rule.side === 'high' ? max : min;
  if (!isOut(furthest, rule)) {
    keeper.inside(times[from], span.start);
    return 1;
  }
  const until = holdEnd(series, to - 1);
  const isWhole =
    to - from === BLOCK && times[from] >= span.start && until <= span.end;
  if (
    isWhole &&
    isOut(min, rule) &&
    isOut(max, rule) &&
    !keeper.wouldAlarm(rule, held)
  ) {
    const peak = findPeak(readings, rule.side, furthest, from);
    keeper.outside(rule, times[from], until, held, peak, times[to - 1]);
    return BLOCK / 8;
  }
  readSpells(readings, keeper, rule, span, from, to);
  return to - from;
}

/**
 * The excursions of a lane. `known` are those found before, and are taken as
 * they are up to the last one that began before `changedFrom`.
 */
export function* findRuns(
  readings: Readings,
  lane: Lane,
  known: readonly Run[],
  changedFrom: number,
): Steps<Run[]> {
  const {series} = readings;
  const begun = countWhile(known, run => run.start < changedFrom);
  const redone: Run | undefined = known[begun - 1];
  const runs = known.slice(0, Math.max(0, begun - 1));
  const keeper = timekeeper(runs, redone?.carriedMs ?? 0);
  const resumeAt = redone?.start ?? changedFrom;

  for (const {rule, start, end} of lane.filter(each => each.end > resumeAt)) {
    keeper.changeTo(rule);
    const span = {start: Math.max(start, resumeAt), end};
    const {from, to} = holdingWithin(series, span);
    for (let index = from, work = 0; rule && index < to;) {
      const stop = Math.min(to, index - (index % BLOCK) + BLOCK);
      work += readBlock(readings, keeper, rule, span, index, stop);
      index = stop;
      if (work >= READINGS_A_STEP) {
        work = 0;
        yield index / series.times.length;
      }
    }
  }
  return runs;
}
