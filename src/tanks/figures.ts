import {capacityOf, type TankReport, timeDownTo} from 'analysis/tanks';
import {ok} from 'tools/result';
import {DAY} from 'tools/time';
import {amountAtLevel} from './levels';
import type {TankFigures, TankSettings} from './state';

/** What lists and Device Detail show of a report. */
export function figuresOf(
  report: TankReport,
  {setup, levels, truckLitres, leadDays}: TankSettings,
): TankFigures {
  const {asOf, contents, use, daysLeft, pumping, unsteady, unit} = report;
  const low = amountAtLevel({setup, levels}, 'low', unit);
  const neededAt = timeDownTo(report, low ?? 0);
  const capacity = capacityOf(setup);
  return {
    asOf,
    contents,
    perDay: use.ok ? ok(use.value.perDay) : use,
    daysLeft,
    hoursLeft: pumping?.hoursLeft ?? null,
    unsteady,
    lowAt:
      low !== null && contents.ok && contents.value.amount > low
        ? neededAt
        : null,
    orderBy:
      neededAt === null || leadDays === undefined
        ? null
        : neededAt - leadDays * DAY,
    fitsAt:
      capacity && truckLitres
        ? timeDownTo(report, capacity - truckLitres)
        : null,
  };
}
