import {pointId, type Series} from 'analysis/series';
import {inStretches} from 'analysis/seriesOrder';
import type {Steps} from 'tools/steps';

/** The first time at which two series differ in their times, their conflicts or these parts. Infinity if they never do. */
export function* firstDifference(
  a: Series,
  b: Series,
  parts: ('values' | 'intervals')[],
): Steps<number> {
  let same = Math.min(a.times.length, b.times.length);
  for (const part of ['times', ...parts] as const) {
    const [one, other] = [a[part], b[part]];
    yield* inStretches(same, (from, to) => {
      for (let index = from; index < to && index < same; index++) {
        same = one[index] === other[index] ? same : index;
      }
    });
  }
  let from = Math.min(a.times[same] ?? Infinity, b.times[same] ?? Infinity);
  for (const [one, other] of [
    [a, b],
    [b, a],
  ]) {
    const held = new Set(other.conflicts.map(pointId));
    const lacking = one.conflicts.find(point => !held.has(pointId(point)));
    from = Math.min(from, lacking?.time ?? Infinity);
  }
  return from;
}
