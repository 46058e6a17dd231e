import {
  beyond,
  type Side,
  SIDES,
  type Timeline,
  timelinesOf,
} from 'analysis/episodes';
import type {Levels} from './state';

const MARGIN_PERCENT = 5;
/** Of the level itself, for a tank of unknown size. */
const MARGIN_SHARE = {low: 0.25, high: 0.05};

/** A level in the unit of the tank's amounts, where it is set and the tank's size allows. */
export function amountAtLevel(
  {unit, ...levels}: Levels,
  side: Side,
  /** In the unit of the amounts: 100 for percent. */
  full: number | null,
): number | null {
  const limit = levels[side];
  if (limit === null || unit === 'L') {
    return limit;
  }
  return full === null ? null : (full * limit) / 100;
}

/** As a share of the level. It never reaches past full or empty, or an alert could not end. */
function marginShare({unit, ...levels}: Levels, side: Side) {
  const level = levels[side] ?? 0;
  const room = side === 'low' ? 100 - level : level;
  return unit === '%'
    ? Math.min(MARGIN_PERCENT, room / 2) / level
    : MARGIN_SHARE[side];
}

/** The low and high levels as rules on the tank's amounts. */
export const levelTimelines = (
  levels: Levels,
  full: number | null,
): Timeline[] =>
  timelinesOf([
    {
      start: -Infinity,
      rules: SIDES.flatMap(side => {
        const limit = amountAtLevel(levels, side, full);
        return limit ? beyond(side, limit) : [];
      }),
      marginOf: ({side, limit}) => limit * marginShare(levels, side),
    },
  ]);
