import type {Series} from 'analysis/series';
import type {Period, Result} from 'types';

/** Why there is no figure. Each has its words in `strings.tankFindings.missing`. */
export type Missing =
  | 'needsShape'
  | 'notALevel'
  | 'whichGallon'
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
  /** The part of `amount` that an inflow hid, and that is estimated from other hours. */
  hidden: number;
  /** The mean, leaving out time in which the tank stood empty. */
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
  /** The day has no reading, or an inflow hid a part of its use that matters. */
  estimated: boolean;
}

export interface Inflow extends Period {
  amount: number;
}

/** From the last reading before the rise to the first one after it. */
export interface Refill extends Inflow {
  before: number;
  after: number;
  /** What came in is `amount`, which is `after - before`, give or take this much 95 times in 100. */
  margin: number;
}

export interface Filling {
  perHour: number;
  /** Null where the tank's size is unknown. */
  fullAt: number | null;
}

/** A tank that is refilled about every day, or more often. */
export interface Pumping {
  timesADay: number;
  /** From `asOf`, at the usual use of the hours ahead, if the pump does not run. */
  hoursLeft: number;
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
  /** It came between two readings and then stood for 15 minutes: a real drop, or a sensor fault. */
  sudden: boolean;
  /**
   * The level jumped back at `end`, so this sudden drop was an echo. It keeps
   * its `start`. It is listed to correct an alert, and must not raise one.
   */
  undone: boolean;
}

/** A jump to where the sensor still reads, which looks like its echoes. */
export interface Doubt {
  /** The last reading before it. */
  since: number;
  /** It has stood for long enough to be told. */
  stands: boolean;
  /** A rise is left out of `amounts`: its first reading's time, and what it would hold. */
  rise?: {start: number; amount: number};
}

export interface TankReport {
  unit: AmountUnit;
  /** The time of the last reading, which every figure is as of. */
  asOf: number | null;
  /** The last of `amounts`. */
  contents: Figure<Contents>;
  /** Over the last 7 days. */
  use: Figure<Use>;
  /** From `asOf`, with no inflow. */
  daysLeft: Figure<number>;
  /** While the level rises. It stands in place of `daysLeft`. */
  filling: Filling | null;
  /** Its `hoursLeft` stands in place of `daysLeft`. */
  pumping: Pumping | null;
  leak: Figure<LeakCheck>;
  /** The evidence for `leak`, oldest first. */
  nights: Night[];
  /** Those of the last 7 days, oldest first. */
  fastFalls: FastFall[];
  /** Oldest first. */
  refills: Refill[];
  /** A row for each local day of the history, oldest first. */
  days: DayUse[];
  /** The last week's readings cannot be trusted, and so neither can `contents`. */
  unsteady: boolean;
  /** The latest reading may be a spike: it jumps, and has too few neighbours yet to tell. */
  unconfirmed: boolean;
  /** A smaller change of `contents` may be noise, and is no filling. At most 5% of the tank. */
  leastChange: number;
  doubt: Doubt | null;
  unsteadyPeriods: Period[];
  /** The readings of `cleanLevel`, as amounts. */
  amounts: Series;
  /** How many readings were left out, by cause. */
  dropped: {spikes: number; echoes: number; outOfRange: number};
  usedIn(period: Period): Figure<Use>;
}
