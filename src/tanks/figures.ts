import {
  capacityOf,
  type Contents,
  type TankReport,
  timeDownTo,
} from 'analysis/tanks';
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
    leastChange: report.leastChange,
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

/** The figures after a small move of the level, which leaves the rate of use as it was. */
export function movedTo(
  figures: TankFigures,
  contents: Contents,
  asOf: number | null,
): TankFigures {
  const {perDay, daysLeft} = figures;
  return {
    ...figures,
    asOf,
    contents: ok(contents),
    daysLeft:
      daysLeft.ok && perDay.ok ? ok(contents.usable / perDay.value) : daysLeft,
  };
}
