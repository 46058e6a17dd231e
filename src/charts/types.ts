import type {Series} from 'analysis/series';
import type {Period, Tone} from 'types';

export interface ChartLine {
  label: string;
  /** The unit of the series. The chart shows temperatures in the person's own. */
  unit: string | null;
  series: Series;
  /** Its values are not as the sensor gave them. */
  calibrated?: boolean;
}

/** Drawn with the first line. Values are in its unit. */
export interface ChartMarks {
  /** A dashed line at each limit, for all time or for a period. */
  limits?: {value: number; during?: Period}[];
  /** A tinted band for where the readings should be. Null leaves a side open. */
  bands?: {low: number | null; high: number | null; during?: Period}[];
  /** Shaded stretches of time, such as excursions. */
  spans?: {during: Period; tone: Tone}[];
  /** Moments flagged with a short label, such as refills. */
  events?: {time: number; label: string}[];
  /** Values that the axis always takes in, such as empty and full. */
  extent?: number[];
}
