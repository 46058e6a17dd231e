/** What is left of a tank's readings once spikes are out, and the scales that every later step shares. */
import {HOUR, MINUTE} from 'tools/time';
import type {Noise, Readings} from './noise';

/** Readings closer together than this are averaged into one point. */
export const POINT_SPACING = 10 * MINUTE;
/** A change that is undone within this time never happened. */
export const STANDS_FOR = HOUR;
/** Readings or points between two yields. */
export const BATCH = 8192;

export const SPIKE_SIGMAS = 4;
/** As shares of the tank. */
export const LEAST_SPIKE = 0.005;
export const WILD = 0.05;

/** The mean of the sound readings in a few minutes. */
export interface TracePoint {
  time: number;
  level: number;
  /** How many readings it stands for. */
  weight: number;
  noise: Noise;
}

/** The readings that lie within the tank, and the points made of them. */
export interface Trace extends Readings {
  points: TracePoint[];
  /** The level of a full tank, or a usual high level where that is unknown. */
  size: number;
  /** The times of readings that lie far from their neighbours' median. */
  wildTimes: number[];
}
