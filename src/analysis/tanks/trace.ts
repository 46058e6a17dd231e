/** What is left of a tank's readings once spikes and echoes are out, and the scales that every step shares. */
import {HOUR, MINUTE} from 'tools/time';
import type {Period} from 'types';
import type {Noise, Readings} from './noise';

/** Readings closer together than this are averaged into one point. */
export const POINT_SPACING = 10 * MINUTE;
/** A change that is undone within this time never happened. */
export const STANDS_FOR = HOUR;
/** A jump that may be real or an echo is told once it has stood this long. */
export const JUMP_TOLD_AFTER = 15 * MINUTE;
/** Readings or points between two yields. */
export const BATCH = 8192;

/** As shares of the tank: a reading far from its neighbours, and the smallest refill. */
export const WILD = 0.05;
export const REFILL_SHARE = 0.05;

/** Readings, each with its place in the series that it came from. */
export interface Rows extends Readings {
  rows: Int32Array;
}

/** A stretch of readings, from and up to, that share one measure of noise. */
export interface Batch {
  from: number;
  to: number;
  noise: Noise;
}

/** The mean of the believable readings in a few minutes. */
export interface TracePoint {
  time: number;
  /** The times of its first and last readings. */
  first: number;
  last: number;
  level: number;
  /** How many readings it stands for. */
  weight: number;
  noise: Noise;
}

/** From the last true reading before a false echo to the first one after it. */
export interface Echo extends Period {
  /** The first false reading. */
  first: number;
  /** The true level before it, and the level that the sensor gave. */
  before: number;
  level: number;
}

export interface Trace {
  /** The readings that lie within the tank. */
  inRange: Readings;
  /** Those of them that are neither spikes nor echoes. */
  believed: Rows;
  /** The level of a full tank, or a usual high level where that is unknown. */
  size: number;
  /** The times of readings that lie far from their neighbours' median. */
  wildTimes: number[];
  echoes: Echo[];
  /** The level after this time stands, but may yet prove an echo, so it gives no use or refill. */
  doubtSince: number;
  spikeCount: number;
  /** The noise of each week, for some of these readings. */
  batchesOf(readings: Readings): Batch[];
  /**
   * Levels are all on the latest calibration, so that a change of offset is no
   * step in them. Adding this gives the level as it was shown at a time.
   */
  shiftAt(time: number): number;
}
