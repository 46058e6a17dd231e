/** The part of a log that a trip took, which is all that its report judges. */
import {clip} from 'analysis/spans';
import {dateInput, timeInput} from 'components/inputRules';
import type {Choices} from 'history';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {MINUTE, sinceMidnight, timeOfDay} from 'tools/time';
import {dayText, fromWall, toWall, UTC} from 'tools/zone';
import type {Period, Zone} from 'types';
import {z} from 'zod';

const words = strings.coldChain.log.trip;

/** The whole log if no trip is set, or if corrected dates have left the trip outside it. */
export function periodOfTrip(
  trip: Choices['trip'],
  whole: Period,
  zone: Zone,
): Period {
  const part =
    trip &&
    clip(
      {start: fromWall(trip.start, zone), end: fromWall(trip.end, zone)},
      whole,
    );
  return part && part.start < part.end ? part : whole;
}

/** A period on the logger's clock, widened to whole minutes. */
const wallsOf = ({start, end}: Period, zone: Zone) => ({
  start: Math.floor(toWall(start, zone) / MINUTE) * MINUTE,
  end: Math.ceil(toWall(end, zone) / MINUTE) * MINUTE,
});

export const fieldsOf = (wall: number) => ({
  date: dayText(wall, UTC),
  time: timeOfDay(wall),
});

/** A date and a time of day, as a moment on the wall clock. */
export const wallInput = z
  .object({date: dateInput, time: timeInput})
  .transform(({date, time}) => Date.parse(date) + sinceMidnight(time));

/** A period as the form holds it. */
export function tripFields(period: Period, zone: Zone) {
  const {start, end} = wallsOf(period, zone);
  return {start: fieldsOf(start), end: fieldsOf(end)};
}

export function tripSchema(whole: Period, zone: Zone) {
  const {start, end} = wallsOf(whole, zone);
  const inLog = wallInput.refine(wall => wall >= start && wall <= end, {
    path: ['time'],
    error: words.outside(formatDateTime(start, UTC), formatDateTime(end, UTC)),
  });
  return z
    .object({start: inLog, end: inLog})
    .refine(trip => trip.start < trip.end, {
      path: ['end', 'time'],
      error: words.notAfter,
    });
}
