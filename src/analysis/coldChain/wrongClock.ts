/** What shows that a logger's clock was wrong. */
import {DAY, FIRST_REAL_DATE} from 'tools/time';
import type {Period} from 'types';
import {CLOCK_LEAD} from '../episodes';

export const isMisdated = (time: number, now: number) =>
  time < FIRST_REAL_DATE || time >= now + CLOCK_LEAD;

export const spansClockReset = ({start, end}: Period) =>
  start < FIRST_REAL_DATE && end > FIRST_REAL_DATE + 365 * DAY;
