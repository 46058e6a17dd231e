import {
  beyond,
  type Side,
  SIDES,
  type Timeline,
  timelinesOf,
} from 'analysis/episodes';
import {type AmountUnit, fullAmountOf} from 'analysis/tanks';
import type {TankSettings} from './state';

/** Of the tank. */
const MARGIN = 0.05;
/** Of the level itself, for a tank of unknown size. */
const MARGIN_SHARE = {low: 0.25, high: 0.05};

/** A level in the unit of the tank's amounts, where it is set and the tank's size allows. */
export function amountAtLevel(
  {setup, levels}: Pick<TankSettings, 'setup' | 'levels'>,
  side: Side,
  unit: AmountUnit,
): number | null {
  const limit = levels[side];
  if (limit === null || levels.unit === unit) {
    return limit;
  }
  const full = fullAmountOf(setup, 'L');
  if (full === null) {
    return null;
  }
  return unit === 'L' ? (full * limit) / 100 : (limit * 100) / full;
}

/** The low and high levels as rules on the tank's amounts. */
export function levelTimelines(
  settings: TankSettings,
  unit: AmountUnit,
): Timeline[] {
  const full = fullAmountOf(settings.setup, unit);
  return timelinesOf([
    {
      start: -Infinity,
      rules: SIDES.flatMap(side => {
        const limit = amountAtLevel(settings, side, unit);
        return limit ? beyond(side, limit) : [];
      }),
      // A margin never reaches past full or empty, or an alert could not end.
      marginOf: ({side, limit}) =>
        full === null
          ? limit * MARGIN_SHARE[side]
          : Math.max(
              0,
              Math.min(
                full * MARGIN,
                (side === 'low' ? full - limit : limit) / 2,
              ),
            ),
    },
  ]);
}
