import {indexFrom} from 'analysis/series';
import type {Period} from 'types';

export const clamp = (value: number, low: number, high: number) =>
  value < low ? low : value > high ? high : value;

/** The value with this share of the others below it; 0 if there are none. It selects, since Hermes sorts slowly. */
export function quantile(values: number[], share: number): number {
  const list = values.slice();
  const place = Math.floor((list.length - 1) * share);
  for (let low = 0, high = list.length - 1; low < high;) {
    const pivot = list[place];
    let left = low;
    let right = high;
    while (left <= right) {
      while (list[left] < pivot) {
        left++;
      }
      while (list[right] > pivot) {
        right--;
      }
      if (left <= right) {
        const value = list[left];
        list[left++] = list[right];
        list[right--] = value;
      }
    }
    low = right < place ? left : low;
    high = place < left ? right : high;
  }
  return list[place] ?? 0;
}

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
