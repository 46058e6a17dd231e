import {scaleUtc} from 'd3-scale';
import {formatClock, formatDay, formatMonth} from 'tools/format';
import {DAY} from 'tools/time';
import {fromWall, toWall} from 'tools/zone';
import type {Period, Zone} from 'types';

const MONTHS_FROM = 120 * DAY;

/** `9 AM` for `9:00 AM`, since an axis has little room. */
const shortClock = (time: number, zone: Zone) =>
  formatClock(time, zone).replace(':00 ', ' ');

/** At most `most` round moments of the zone's own clock, with their labels. */
export function timeTicks({start, end}: Period, zone: Zone, most: number) {
  const walls = scaleUtc()
    .domain([toWall(start, zone), toWall(end, zone)])
    .ticks(most);
  const every = Math.ceil(walls.length / most);
  return walls
    .filter((_, index) => index % every === 0)
    .map(date => {
      const wall = date.getTime();
      const time = fromWall(wall, zone);
      const dayLabel =
        end - start > MONTHS_FROM && date.getUTCDate() === 1
          ? formatMonth
          : formatDay;
      return {time, label: (wall % DAY ? shortClock : dayLabel)(time, zone)};
    });
}
