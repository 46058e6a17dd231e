import {
  analyseTank,
  type AmountUnit,
  type Figure,
  type TankReport,
} from 'analysis/tanks';
import {devices} from 'devices';
import {readSeries, selectDeviceZone} from 'history';
import type {AppContext} from 'runtime/context';
import {fail, ok} from 'tools/result';
import {type JobOptions, runInSlices} from 'tools/steps';
import {DAY} from 'tools/time';
import {fromWall, toWall} from 'tools/zone';
import type {Period, Zone} from 'types';
import {
  selectLevelReading,
  selectTankOptions,
  selectTankSerials,
} from '../selectors';

const MONTHS_SHOWN = 13;
const MONTHS_ADDED_UP = 2;
/** Read before the first month, so that its start is judged like any other day. */
const LEAD_IN = 14 * DAY;

export interface MonthUse extends Period {
  used: Figure<number>;
  /** The readings begin or end a day or more inside it. */
  partial: boolean;
}

/** This calendar month up to now, then the ones before it. */
export function monthsUpTo(now: number, zone: Zone, count: number): Period[] {
  const wall = new Date(toWall(now, zone));
  const startOf = (back: number) =>
    fromWall(Date.UTC(wall.getUTCFullYear(), wall.getUTCMonth() - back), zone);
  return Array.from({length: count}, (_, back) => ({
    start: startOf(back),
    end: Math.min(now, startOf(back - 1)),
  }));
}

function usedDuring(report: TankReport | undefined, period: Period): MonthUse {
  const use = report?.usedIn(period) ?? fail('noReadings');
  const first = report?.amounts.times[0] ?? Infinity;
  return {
    ...period,
    used: use.ok ? ok(use.value.amount) : use,
    partial:
      first - period.start >= DAY || period.end - (report?.asOf ?? 0) >= DAY,
  };
}

async function reportOver(
  app: AppContext,
  serial: string,
  months: Period[],
  {signal}: JobOptions,
) {
  const state = app.getState();
  const reading = selectLevelReading(state, serial);
  if (!reading) {
    return undefined;
  }
  const period = {
    start: months[months.length - 1].start - LEAD_IN,
    end: months[0].end + 1,
  };
  const series = await readSeries(app, serial, reading.key, period, {signal});
  return runInSlices(
    analyseTank(series, selectTankOptions(state, serial, reading)),
    {signal},
  );
}

/** A tank's use by calendar month, newest first, and all tanks' in the last two. The months are those of this tank's zone. */
export async function readMonths(
  app: AppContext,
  serial: string,
  job: JobOptions,
) {
  const state = app.getState();
  const zone = selectDeviceZone(state, serial);
  const months = monthsUpTo(Date.now(), zone, MONTHS_SHOWN);
  const [current, last] = months;
  const own = await reportOver(app, serial, months, job);

  const totals = months.slice(0, MONTHS_ADDED_UP).map(month => ({
    ...month,
    litres: null as number | null,
    partial: false,
    leftOut: [] as string[],
  }));
  const serials = selectTankSerials(state, serial);
  for (const other of serials) {
    const report =
      other === serial ? own : await reportOver(app, other, totals, job);
    for (const total of totals) {
      const {used, partial} = usedDuring(report, total);
      if (used.ok && report?.unit === 'L') {
        total.litres = (total.litres ?? 0) + used.value;
        total.partial ||= partial;
      } else {
        total.leftOut.push(devices.one(state, other)?.name ?? other);
      }
    }
  }

  const unit: AmountUnit = own?.unit ?? 'L';
  return {
    unit,
    zone,
    months: months.map(month => usedDuring(own, month)),
    /** Last month, for as long as this one has run. */
    lastSoFar: usedDuring(own, {
      start: last.start,
      end: Math.min(last.end, last.start + current.end - current.start),
    }),
    totals: serials.length > 1 ? totals : [],
  };
}
