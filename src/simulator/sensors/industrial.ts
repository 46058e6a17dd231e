import {hourOfDay, MINUTE, noise} from './sensor';
import type {Sensor, Setting} from './sensor';

const PUMP_CYCLE = 83 * MINUTE;
const PUMP_SHARE = 0.35;

export function industrial(setting: Setting): Sensor {
  const phase = (time: number) =>
    (time / PUMP_CYCLE + setting.chance(1, 0)) % 1;
  const charge = (time: number) =>
    Math.min(phase(time) / PUMP_SHARE, (1 - phase(time)) / (1 - PUMP_SHARE));
  const occupancy = (time: number) =>
    Math.max(0, Math.sin(((hourOfDay(setting, time) - 7) / 12) * Math.PI));

  return {
    family: 'logger',
    model: 'S400',
    name: 'Plant sensor',
    logInterval: 10 * MINUTE,
    truth:
      'A pump keeps the line between 3.2 and 4.8 bar, and CO2 rises in working hours.',
    channels: [
      {
        key: 'pressure',
        label: 'Pressure',
        unit: 'bar',
        decimals: 2,
        at: time => 3.2 + 1.6 * charge(time) + 0.01 * noise(setting, 2, time),
      },
      {
        key: 'co2',
        label: 'CO2',
        unit: 'ppm',
        decimals: 0,
        at: time => 430 + 520 * occupancy(time) + 6 * noise(setting, 3, time),
      },
      {
        key: 'pump',
        label: 'Pump',
        unit: '',
        decimals: 0,
        at: time => Number(phase(time) < PUMP_SHARE),
      },
    ],
  };
}
