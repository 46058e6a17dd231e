import {DAY, HOUR, hourOfDay, MINUTE, noise, ramp} from './sensor';
import type {Sensor, Setting} from './sensor';

const COMPRESSOR_CYCLE = 47 * MINUTE;
const WARMING = 150 * MINUTE;
const RECOVERY = 40 * MINUTE;

/** From -1 to 1: a slow rise, then a quick fall while the compressor runs. */
function compressor({chance}: Setting, time: number): number {
  const phase = (time / COMPRESSOR_CYCLE + chance(1, 0)) % 1;
  return phase < 0.7 ? phase / 0.35 - 1 : 1 - (phase - 0.7) / 0.15;
}

/** From 0 to 1: the warm air left by this hour's door opening, if it has one. */
function door(setting: Setting, time: number): number {
  const {chance} = setting;
  const hour = Math.floor(time / HOUR);
  const openedAt = hour * HOUR + chance(2, hour) * 30 * MINUTE;
  const clock = hourOfDay(setting, openedAt);
  if (time < openedAt || clock < 8 || clock > 18 || chance(3, hour) > 0.6) {
    return 0;
  }
  const size = 0.5 + chance(4, hour) / 2;
  return size * Math.exp((openedAt - time) / (7 * MINUTE));
}

export function fridge(setting: Setting, hasExcursion: boolean): Sensor {
  const tonight = setting.midnight + HOUR;
  const powerCut =
    tonight + WARMING + RECOVERY <= setting.epoch ? tonight : tonight - DAY;
  const warmth = (time: number) =>
    hasExcursion
      ? Math.sqrt(ramp(time, powerCut, WARMING)) *
        (1 - ramp(time, powerCut + WARMING, RECOVERY))
      : 0;
  /** The compressor stops with the power, so its cycle fades out. */
  const cycle = (time: number) =>
    compressor(setting, time) * Math.max(0, 1 - 4 * warmth(time));

  return {
    family: 'logger',
    model: 'L200',
    name: 'Fridge',
    logInterval: 5 * MINUTE,
    truth: hasExcursion
      ? 'Between 2 and 8 °C, but for one power cut from 01:00 to 03:30 that takes it to about 11.6 °C.'
      : 'Always between 2 and 8 °C, door openings included.',
    channels: [
      {
        key: 'temperature',
        label: 'Temperature',
        unit: '°C',
        decimals: 1,
        at: time =>
          4.6 +
          0.8 * cycle(time) +
          2 * door(setting, time) +
          7 * warmth(time) +
          0.03 * noise(setting, 5, time),
      },
      {
        key: 'humidity',
        label: 'Humidity',
        unit: '%RH',
        decimals: 1,
        at: time =>
          46 +
          4 * cycle(time) +
          18 * door(setting, time) +
          21 * warmth(time) +
          0.3 * noise(setting, 6, time),
      },
    ],
  };
}

export function fridgeFreezer(setting: Setting): Sensor {
  const plain = fridge(setting, false);
  const [probe] = plain.channels;
  return {
    ...plain,
    truth: 'The fridge stays between 2 and 8 °C, and the freezer near -21 °C.',
    channels: [
      {...probe, key: 'fridge', label: 'Fridge'},
      {
        ...probe,
        key: 'freezer',
        label: 'Freezer',
        at: time =>
          -21 +
          1.2 * compressor(setting, time) +
          0.03 * noise(setting, 7, time),
      },
    ],
  };
}
