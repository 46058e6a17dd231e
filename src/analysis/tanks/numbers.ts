import {indexFrom} from 'analysis/series';
import type {Period} from 'types';

export const clamp = (value: number, low: number, high: number) =>
  value < low ? low : value > high ? high : value;

/** The value with this share of the others below it; 0 if there are none. */
export const quantile = (values: number[], share: number): number =>
  new Float64Array(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;

export const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Reads between the points of a curve with rising `xs`, and holds its ends. */
export function interpolate(
  xs: ArrayLike<number>,
  ys: ArrayLike<number>,
  x: number,
): number {
  const next = indexFrom(xs, x);
  if (next === xs.length) {
    return ys[next - 1];
  }
  if (next === 0 || xs[next] === x) {
    return ys[next];
  }
  const share = (x - xs[next - 1]) / (xs[next] - xs[next - 1]);
  return ys[next - 1] + (ys[next] - ys[next - 1]) * share;
}

/** How much of a period lies within others that do not overlap each other. */
export const overlap = ({start, end}: Period, others: Period[]) =>
  others.reduce(
    (sum, other) =>
      sum +
      Math.max(0, Math.min(end, other.end) - Math.max(start, other.start)),
    0,
  );
