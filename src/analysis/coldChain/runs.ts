import {HOLD_INTERVALS, holdEnd} from 'analysis/series';
import {holdingWithin} from 'analysis/thin';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import type {Lane} from './lanes';
import {isOut, type Rule} from './rules';
import {countWhile} from './spans';
import {timekeeper, type Run, type Timekeeper} from './timekeeper';
import {BLOCK, findPeak, GROUP_BITS, type Readings} from './totals';

const READINGS_A_STEP = 4096;

/** Takes a block's readings one by one, and hands on each unbroken spell of those that are out. */
function readSpells(
  {series, worst, blocks}: Readings,
  keeper: Timekeeper,
  rule: Rule,
  {start, end}: Period,
  from: number,
  to: number,
) {
  const {times, intervals} = series;
  const blockStart = from & -BLOCK;
  const {restless, held} = blocks[(blockStart / BLOCK) | 0];
  const hasGaps = held !== times[blockStart + BLOCK] - times[blockStart];
  const values = worst[rule.side];
  const sign = rule.side === 'high' ? 1 : -1;
  const limit = sign * rule.limitC;
  const outAtLimit = rule.limitItselfIsOut;
  const reach = HOLD_INTERVALS;
  const bits = +GROUP_BITS;
  for (let first = +from; first < to;) {
    let furthest = sign * values[first];
    if (furthest < limit || (furthest === limit && !outAtLimit)) {
      keeper.inside(times[first], start);
      // Passes over the readings that are clearly inside, which are nearly all.
      for (first++; first < to; first++) {
        const ahead = restless >>> (first >> bits);
        if ((ahead & 1) === 0) {
          const calmGroups = ahead ? 31 - Math.clz32(ahead & -ahead) : BLOCK;
          first = (((first >> bits) + calmGroups) << bits) - 1;
        } else if (sign * values[first] >= limit) {
          break;
        }
      }
      continue;
    }
    let peak = first;
    let next = first + 1;
    for (; next < to; next++) {
      const value = sign * values[next];
      if (
        (value <= limit && (value < limit || !outAtLimit)) ||
        (hasGaps && times[next] - times[next - 1] > reach * intervals[next - 1])
      ) {
        break;
      }
      if (value > furthest) {
        furthest = value;
        peak = next;
      }
    }
    const begun = times[first];
    const since = begun > start ? begun : start;
    const heldTo = hasGaps ? holdEnd(series, next - 1) : times[next];
    const until = heldTo < end ? heldTo : end;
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
  const {min, max, held} = blocks[(from / BLOCK) | 0];
  const furthest = rule.side === 'high' ? max : min;
  if (!isOut(furthest, rule)) {
    keeper.inside(times[from], span.start);
    return 1;
  }
  if (to - from === BLOCK && isOut(rule.side === 'high' ? min : max, rule)) {
    const until = holdEnd(series, to - 1);
    if (
      times[from] >= span.start &&
      until <= span.end &&
      !keeper.wouldAlarm(held)
    ) {
      const peak = findPeak(readings, rule.side, furthest, from);
      keeper.outside(rule, times[from], until, held, peak, times[to - 1]);
      return BLOCK / 8;
    }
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
      const blockEnd = (index | (BLOCK - 1)) + 1;
      const stop = blockEnd < to ? blockEnd : to;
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
