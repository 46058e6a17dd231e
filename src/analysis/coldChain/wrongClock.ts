/** What shows that a logger's clock was wrong. */
import {indexFrom, type Series} from 'analysis/series';
import {DAY, FIRST_REAL_DATE, MINUTE} from 'tools/time';
import type {Period} from 'types';

/** A clock drifts by minutes. More than this is a wrong zone or date. */
const DRIFT = 30 * MINUTE;
/** Readings up to this far ahead of the phone's clock count as the present. */
export const CLOCK_LEAD = DAY;

export const isMisdated = (time: number, now: number) =>
  time < FIRST_REAL_DATE || time >= now + CLOCK_LEAD;

export const spansClockReset = ({start, end}: Period) =>
  start < FIRST_REAL_DATE && end > FIRST_REAL_DATE + 365 * DAY;

/** Such a log would go on vouching for the present after its device had died. */
export const runsAhead = ({times}: Series, now: number) =>
  times[indexFrom(times, now + DRIFT)] < now + CLOCK_LEAD;
