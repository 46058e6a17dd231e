import {DAY, HOUR, MINUTE, noise, ramp} from './sensor';
import type {Sensor, Setting} from './sensor';

/** The stand-in tank is an upright cylinder, and its cm are the water's depth. */
export const TANK = {diameterCm: 160, heightCm: 200, litresPerDay: 180};

const LITRES_PER_CM = (Math.PI * (TANK.diameterCm / 2) ** 2) / 1000;
const CAPACITY = LITRES_PER_CM * TANK.heightCm;
const FILLED_TO = 3800;
const REFILL_EVERY_DAYS = 10;
const REFILL_TAKES = 30 * MINUTE;
const DRAWS_A_DAY = 8;
const LOG_INTERVAL = 10 * MINUTE;
const SPIKE_SHARE = 0.01;

const SCALES = {
  cm: {perLitre: 1 / LITRES_PER_CM, decimals: 1},
  '%': {perLitre: 100 / CAPACITY, decimals: 1},
  L: {perLitre: 1, decimals: 0},
};

export function tank(
  setting: Setting,
  unit: keyof typeof SCALES,
  leakLitresPerHour: number,
): Sensor {
  const {chance, midnight} = setting;
  const firstRefill = midnight - 6 * DAY + 10 * HOUR;
  const leakStart = midnight - 5 * DAY;
  const cycle = REFILL_EVERY_DAYS * DAY;

  /** Litres drawn and leaked between two moments. Draws come from 06:30 to 22:30. */
  function lost(from: number, to: number): number {
    const leaking = Math.max(0, to - Math.max(from, leakStart));
    let litres = (leakLitresPerHour * leaking) / HOUR;
    let day = midnight + Math.floor((from - midnight) / DAY) * DAY;
    for (; day < to; day += DAY) {
      for (let draw = 0; draw < DRAWS_A_DAY; draw++) {
        const index = Math.floor(day / DAY) * DRAWS_A_DAY + draw;
        const start = day + (6.5 + 2 * draw + 1.7 * chance(1, index)) * HOUR;
        const share =
          ramp(to, start, 15 * MINUTE) - ramp(from, start, 15 * MINUTE);
        const size = 0.4 + 1.2 * chance(2, index);
        litres += (share * size * TANK.litresPerDay) / DRAWS_A_DAY;
      }
    }
    return litres;
  }

  function litresAt(time: number): number {
    const refill =
      firstRefill + Math.floor((time - firstRefill) / cycle) * cycle;
    const toCome = 1 - ramp(time, refill, REFILL_TAKES);
    const missing = toCome && toCome * lost(refill - cycle, refill);
    return Math.max(0, FILLED_TO - missing - lost(refill, time));
  }

  /** Stray echoes fall on log rows only, so a live reading is never one. */
  function measured(time: number): number {
    const row = time / LOG_INTERVAL;
    return Number.isInteger(row) && chance(3, row) < SPIKE_SHARE
      ? CAPACITY * chance(4, row)
      : litresAt(time) + 0.3 * LITRES_PER_CM * noise(setting, 5, time);
  }

  const {perLitre, decimals} = SCALES[unit];
  return {
    family: 'tank',
    model: 'T100',
    name: 'Water tank',
    logInterval: LOG_INTERVAL,
    truth: [
      `An upright cylinder, ${TANK.diameterCm} cm across and ${TANK.heightCm} cm high (${Math.round(CAPACITY)} L).`,
      unit === 'cm' ? 'It reports the depth of the water.' : '',
      `About ${TANK.litresPerDay} L is used a day, and it is refilled every ${REFILL_EVERY_DAYS} days.`,
      leakLitresPerHour ? `It has begun to leak ${leakLitresPerHour} L/h.` : '',
    ]
      .filter(Boolean)
      .join(' '),
    channels: [
      {
        key: 'level',
        label: 'Level',
        unit,
        decimals,
        at: time => Math.max(0, measured(time)) * perLitre,
      },
    ],
  };
}
