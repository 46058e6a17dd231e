import type {Series} from 'analysis/series';
import type {Period, Result} from 'types';

/** Why there is no figure. Each has its words in `strings.tankFindings.missing`. */
export type Missing =
  | 'needsShape'
  | 'notALevel'
  | 'noReadings'
  | 'outOfRange'
  | 'tooOld'
  | 'tooShort'
  | 'unsteady'
  | 'notDrawing'
  | 'withinNoise'
  | 'tooFewNights';

export type Figure<Value> = Result<Value, Missing>;

/** Amounts are litres, or percent for a device that reports % with no capacity set. */
export type AmountUnit = 'L' | '%';

/** What a tank holds. Whatever the setup cannot tell is null. */
export interface Contents {
  /** In the gauge's `unit`. */
  amount: number;
  /** The part of `amount` above the outlet. */
  usable: number;
  litres: number | null;
  /** Of the volume, not of the height. */
  percent: number | null;
  /** The water's depth. */
  levelCm: number | null;
  roomLitres: number | null;
}

export interface Use {
  /** Over the part of the period that the history spans. */
  amount: number;
  perDay: number;
  /** Noise alone could have made this fall. */
  withinNoise: boolean;
}

export interface DayUse extends Period {
  used: Figure<number>;
  /** Inflow that ended on this day. */
  inflow: number;
  /** The history starts or ends within this day. */
  partial: boolean;
  /** The day has no reading: its use is a share of the fall across the gap. */
  estimated: boolean;
}

export interface Inflow extends Period {
  amount: number;
}

export interface NightFit {
  verdict: 'falling' | 'level' | 'uneven';
  /** The fitted fall; below zero for a rise. */
  perHour: number;
  /** The standard error of `perHour`. */
  error: number;
  /** The smallest rate that this night's readings could reveal. */
  detectablePerHour: number;
  /** The fitted line's amounts at the start and end of the quiet hours. */
  from: number;
  to: number;
}

export type Night = Period &
  (NightFit | {verdict: 'notDrawing' | 'unsteady' | 'uncovered'});

interface PossibleLeak {
  perHour: number;
  /** The start of the first night that showed it, among those looked at. */
  since: number;
}

export interface LeakCheck {
  /** Null does not mean that there is no leak: a slower one would not show. */
  possible: PossibleLeak | null;
  detectablePerHour: number;
}

export interface FastFall extends Inflow {
  perHour: number;
  /** It had not stopped by the last reading. */
  ongoing: boolean;
}

export interface TankReport {
  unit: AmountUnit;
  /** The time of the last reading, which every figure is as of. */
  asOf: number | null;
  /** The latest level, free of spikes. */
  contents: Figure<Contents>;
  /** Over the last 7 days. */
  use: Figure<Use>;
  /** From `asOf`, with no inflow. */
  daysLeft: Figure<number>;
  leak: Figure<LeakCheck>;
  /** The evidence for `leak`, oldest first. */
  nights: Night[];
  /** The latest within a day of `asOf`. */
  fastFall: FastFall | null;
  /** Oldest first. */
  refills: Inflow[];
  /** A row for each local day of the history, oldest first. */
  days: DayUse[];
  /** The last week's readings cannot be trusted, and so neither can `contents`. */
  unsteady: boolean;
  /** The latest reading may be a spike: it has too few neighbours yet to tell. */
  unconfirmed: boolean;
  unsteadyPeriods: Period[];
  /** Amounts without spikes, about one in 10 minutes at most, for a chart. */
  amounts: Series;
  /** How many readings were left out, by cause. */
  dropped: {spikes: number; outOfRange: number};
  usedIn(period: Period): Figure<Use>;
}
