import {bytesOf} from '../transport';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Channel {
  key: string;
  label: string;
  unit: string;
  decimals: number;
  at(time: number): number;
}

/** What a kind of device measures, as functions of time alone. */
export interface Sensor {
  family: 'tank' | 'logger';
  model: string;
  name: string;
  logInterval: number;
  channels: Channel[];
  /** What is really going on, to compare with what the app works out. */
  truth: string;
}

export interface Setting {
  /** A number from 0 to 1, always the same for one serial, stream and index. */
  chance(stream: number, index: number): number;
  /** The moment that the story is told around: "last night", "six days ago". */
  epoch: number;
  /** The site's midnight at or before the epoch. */
  midnight: number;
}

function scramble(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}

export function settingFor(
  serial: string,
  epoch: number,
  utcOffset: number,
): Setting {
  const seed = bytesOf(serial).reduce((sum, byte) => scramble(sum + byte), 1);
  return {
    chance: (stream, index) =>
      scramble(scramble(seed + stream) + index) / 2 ** 32,
    epoch,
    midnight: Math.floor((epoch + utcOffset) / DAY) * DAY - utcOffset,
  };
}

/** Bell-shaped, with a deviation of 1 and never beyond 3. It changes every 5 s. */
export function noise({chance}: Setting, stream: number, time: number): number {
  const tick = Math.floor(time / 5000);
  const sum =
    chance(stream, tick) +
    chance(stream + 100, tick) +
    chance(stream + 200, tick);
  return (sum - 1.5) * 2;
}

export const hourOfDay = ({midnight}: Setting, time: number) =>
  ((((time - midnight) % DAY) + DAY) % DAY) / HOUR;

/** 0 before `start`, rising evenly to 1 over `length`. */
export const ramp = (time: number, start: number, length: number) =>
  Math.min(1, Math.max(0, (time - start) / length));
