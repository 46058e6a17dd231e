/** Where a device answers: an IPv4 address or host name, and a port. */
export interface Address {
  host: string;
  port: number;
}

/** Epoch milliseconds, from `start` up to but not including `end`. */
export interface Period {
  start: number;
  end: number;
}

/** A clock's rule for telling local time. */
export interface Zone {
  /** An IANA name, `UTC`, or a fixed offset such as `+02:00`. */
  name: string;
  /** Milliseconds that the clock is ahead of UTC at a moment. */
  offsetAt(time: number): number;
}

/** What a series measures. */
export type Kind = 'temperature' | 'humidity' | 'level' | 'other';

export type TemperatureUnit = '°C' | '°F';

/** How much a state should worry someone. A word or icon always goes with its colour. */
export type Tone = 'good' | 'info' | 'muted' | 'warning' | 'alarm';

export type Result<Value, Failure> =
  {ok: true; value: Value} | {ok: false; failure: Failure};

export type Unsubscribe = () => void;

/** Work done so far and in all, in any one unit. */
export type OnProgress = (done: number, total: number) => void;
