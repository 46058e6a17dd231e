/** The part of a log that a trip took, which is all that its report judges. */
import {clip} from 'analysis/spans';
import type {Choices} from 'history';
import {strings} from 'strings';
import {MINUTE} from 'tools/time';
import {fromWall, toWall} from 'tools/zone';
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

/** `2026-04-03 10:00` */
const wallText = (wall: number) =>
  new Date(wall).toISOString().slice(0, 16).replace('T', ' ');

/** A period as the form shows it, widened to whole minutes. */
export const tripTexts = ({start, end}: Period, zone: Zone) => ({
  start: wallText(toWall(start, zone)),
  end: wallText(Math.ceil(toWall(end, zone) / MINUTE) * MINUTE),
});

const wallRule = z.string().transform((typed, context) => {
  const text = typed.trim();
  const wall = Date.parse(`${text.replace(' ', 'T')}:00Z`);
  if (Number.isNaN(wall) || wallText(wall) !== text) {
    context.addIssue({code: 'custom', message: words.notATime});
  }
  return wall;
});

export const tripSchema = (whole: Period, zone: Zone) => {
  const {start, end} = tripTexts(whole, zone);
  const inLog = wallRule.refine(
    wall => wallText(wall) >= start && wallText(wall) <= end,
    words.outside(start, end),
  );
  return z
    .object({start: inLog, end: inLog})
    .refine(trip => trip.start < trip.end, {
      path: ['end'],
      message: words.notAfter,
    });
};
