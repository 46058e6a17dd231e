import {converter} from 'analysis/units';
import {fail, ok} from 'tools/result';
import type {Result} from 'types';
import {clamp} from './numbers';
import {countOf, geometryOf, type TankSetup} from './setup';
import {levelHolding} from './shapes';
import type {AmountUnit, Contents, Figure} from './types';

/** A level this share beyond full or empty still counts as full or empty. */
export const OVERSHOOT = 0.05;

/**
 * How one device's readings map to one tank. A "level" is a reading on a
 * straight scale from 0 (empty) to `full`: depth in cm, percent or litres.
 * Sensor noise is even along that scale, which it is not in litres.
 */
export interface Gauge {
  unit: AmountUnit;
  /** level = reading * scale + offset */
  scale: number;
  offset: number;
  /** Infinity for litres with no capacity. */
  full: number;
  outlet: number;
  amountAt(level: number): number;
  /** The water's depth, where the tank's shape is known. */
  depthAt?(level: number): number;
}

export function capacityOf(setup: TankSetup): number | null {
  if (setup.shape === 'capacity') {
    return setup.capacityLitres * countOf(setup);
  }
  const geometry = geometryOf(setup);
  return geometry ? geometry.litresAt(geometry.heightCm) : null;
}

/** What a full tank holds, in the unit of a report's amounts. */
export const fullAmountOf = (setup: TankSetup, unit: AmountUnit) =>
  unit === '%' ? 100 : capacityOf(setup);

/** For readings in a length, a volume or `%`, spelled as in `analysis/units`. */
export function gaugeFor(
  setup: TankSetup,
  unit: string,
): Result<Gauge, 'needsShape' | 'notALevel' | 'whichGallon'> {
  const geometry = geometryOf(setup);
  const outletCm = ('outletCm' in setup && setup.outletCm) || 0;
  const toCm = converter(unit, 'cm');
  if (toCm) {
    if (!geometry) {
      return fail('needsShape');
    }
    const sensor =
      'sensorToBottomCm' in setup ? setup.sensorToBottomCm : undefined;
    const depthAt = (level: number) => clamp(level, 0, geometry.heightCm);
    return ok({
      unit: 'L',
      scale: sensor ? -toCm(1) : toCm(1),
      offset: sensor ?? 0,
      full: geometry.heightCm,
      outlet: outletCm,
      amountAt: level => geometry.litresAt(depthAt(level)),
      depthAt,
    });
  }

  const capacity = capacityOf(setup);
  const inPercent = unit === '%';
  const scale = inPercent ? (capacity ?? 100) / 100 : converter(unit, 'L')?.(1);
  if (scale === undefined) {
    return fail(unit === 'gal' ? 'whichGallon' : 'notALevel');
  }
  const full = capacity ?? (inPercent ? 100 : Infinity);
  return ok({
    unit: inPercent && capacity === null ? '%' : 'L',
    scale,
    offset: 0,
    full,
    outlet: geometry?.litresAt(outletCm) ?? 0,
    amountAt: level => clamp(level, 0, full),
    depthAt: geometry && (level => levelHolding(geometry, level)),
  });
}

export function contentsAt(gauge: Gauge, level: number): Contents {
  const amount = gauge.amountAt(level);
  const capacity = gauge.full < Infinity ? gauge.amountAt(gauge.full) : null;
  const inLitres = gauge.unit === 'L';
  return {
    amount,
    usable: Math.max(0, amount - gauge.amountAt(gauge.outlet)),
    litres: inLitres ? amount : null,
    percent: capacity === null ? null : (amount * 100) / capacity,
    levelCm: gauge.depthAt?.(level) ?? null,
    roomLitres: inLitres && capacity !== null ? capacity - amount : null,
  };
}

/** What one reading says that the tank holds, spike or not. */
export function contentsOf(
  setup: TankSetup,
  {value, unit}: {value: number; unit: string},
): Figure<Contents> {
  const gauge = gaugeFor(setup, unit);
  if (!gauge.ok) {
    return gauge;
  }
  if (!Number.isFinite(value)) {
    return fail('noReadings');
  }
  const {scale, offset, full} = gauge.value;
  const level = value * scale + offset;
  const margin = full < Infinity ? full * OVERSHOOT : 0;
  return level < -margin || level > full + margin
    ? fail('outOfRange')
    : ok(contentsAt(gauge.value, level));
}
