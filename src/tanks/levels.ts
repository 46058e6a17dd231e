import {isBeyond, isClear, type Threshold} from 'analysis/breaches';
import type {Contents} from 'analysis/tanks';
import type {Levels} from './state';

export const SIDES = ['low', 'high'] as const;
export type Side = (typeof SIDES)[number];

const MARGIN_PERCENT = 5;
/** Of the level itself, for a tank of unknown size. */
const MARGIN_SHARE = {low: 0.25, high: 0.05};

/** The margin never reaches past full or empty, or an alert could not end. */
function thresholdOf({unit}: Levels, side: Side, limit: number): Threshold {
  const room = side === 'low' ? 100 - limit : limit;
  const margin =
    unit === '%'
      ? Math.min(MARGIN_PERCENT, room / 2)
      : limit * MARGIN_SHARE[side];
  return {side, limit, margin, delayMs: 0};
}

/** Whether these contents would start an alert, or end the open one. */
export function turnsAlert(
  levels: Levels,
  side: Side,
  {percent, litres}: Contents,
  isOpen: boolean,
): boolean {
  const limit = levels[side];
  const value = levels.unit === '%' ? percent : litres;
  return limit === null || value === null
    ? isOpen
    : (isOpen ? isClear : isBeyond)(thresholdOf(levels, side, limit), value);
}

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

/** A side's threshold in the unit of the tank's amounts, where there is one. */
export function thresholdInAmounts(
  levels: Levels,
  side: Side,
  full: number | null,
): Threshold | null {
  const level = levels[side];
  const limit = amountAtLevel(levels, side, full);
  if (!level || limit === null) {
    return null;
  }
  const threshold = thresholdOf(levels, side, level);
  return {...threshold, limit, margin: (threshold.margin * limit) / level};
}
