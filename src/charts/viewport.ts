import {DAY, MINUTE} from 'tools/time';
import type {Period} from 'types';

const SHORTEST = 10 * MINUTE;
const LONGEST = 20 * 365 * DAY;

/** Moves a period by a share of its length, but not past `latest`. */
export function shift(
  {start, end}: Period,
  share: number,
  latest: number,
): Period {
  const by = Math.max(-start, Math.min((end - start) * share, latest - end));
  return {start: start + by, end: end + by};
}

/** Magnifies by `factor`, keeping still the moment at `focus` (0 is the start, 1 the end). */
export function zoom(
  {start, end}: Period,
  factor: number,
  focus: number,
  latest: number,
): Period {
  const length = Math.min(LONGEST, Math.max(SHORTEST, (end - start) / factor));
  const from = start + (end - start - length) * focus;
  return shift({start: from, end: from + length}, 0, latest);
}
