import {HOUR} from 'tools/time';
import {z} from 'zod';
import {type AlertFacts, factsSchema, sideOf} from './kinds';

/** An open alert's `openAt` is brought up to date this often. */
export const OPEN_AT_STEP = HOUR;

const timesSchema = z.object({
  /** The series' key, for an alert about one reading. */
  reading: z.string().optional(),
  start: z.number(),
  /** Null until its condition has cleared. */
  end: z.number().nullable(),
  /** While it is open: roughly when it was last known to be. */
  openAt: z.number().optional(),
  seen: z.boolean(),
  /** A review covered all of it when it was last looked at. */
  reviewed: z.literal(true).optional(),
  /** A correction has since taken its episode out of the readings. */
  withdrawn: z.literal(true).optional(),
});

export const alertSchema = z.intersection(factsSchema, timesSchema);

/** An episode that the person was told of. */
export type Alert = AlertFacts & z.infer<typeof timesSchema>;

/** An episode as a use case finds it. One that has been reviewed is listed without a notification. */
export type FoundAlert = AlertFacts &
  Pick<Alert, 'reading' | 'start' | 'end'> & {reviewed?: boolean};

export const isOpen = ({end}: Pick<Alert, 'end'>) => end === null;

type Timed = Pick<Alert, 'start' | 'end' | 'openAt'>;

const lastMoment = ({start, end, openAt}: Timed) =>
  end === null ? (openAt ?? Infinity) + OPEN_AT_STEP : Math.max(end, start + 1);

export const overlaps = (one: Timed, other: Timed) =>
  one.start < lastMoment(other) && other.start < lastMoment(one);

/** Whether two alerts are about the same side of the same reading, whatever their kinds. */
export const sharesSide = (one: FoundAlert, other: FoundAlert) =>
  sideOf(one) === sideOf(other) &&
  (one.reading ?? other.reading) === (other.reading ?? one.reading);

export const isSameEvent = (one: FoundAlert, other: FoundAlert) =>
  one.kind === other.kind && overlaps(one, other) && sharesSide(one, other);
