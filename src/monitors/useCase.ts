import type {IconName} from 'components';
import type {RootState} from 'runtime/context';
import type {Tone} from 'types';

/** What one use case says about a device on the Devices list. */
export interface Glance {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** Stands in for the main reading while that is current, as litres do for a tank's cm. */
  value?: string;
}

/** The range that a series should keep from a time on, in the series' own unit. */
export interface Bounds {
  from: number;
  low: number | null;
  high: number | null;
}

/** What a use case tells the rest of the app. Each reads only the store, and is quick. */
export interface Monitor {
  /** Whether the person has asked for this device to be watched. */
  watches(state: RootState, serial: string): boolean;
  glance(state: RootState, serial: string): Glance | undefined;
  /** By time; the first holds for the past too. Empty if it sets no limits there. */
  bounds(state: RootState, serial: string, seriesKey: string): Bounds[];
}

export const boundsAt = (bounds: Bounds[], time: number): Bounds | undefined =>
  bounds.filter(({from}, index) => index === 0 || from <= time).pop();
