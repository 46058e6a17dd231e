/**
 * Keeps a tank's level in step with its polls between two evaluations. It runs
 * the same analysis on the last two hours, in memory, and takes over only small
 * moves. A jump needs the whole record, which alone can tell a known echo.
 */
import {concat, slice} from 'analysis/history/pieces';
import type {Point, Series} from 'analysis/series';
import {
  analyseTank,
  type Contents,
  type Figure,
  fullAmountOf,
  type TankOptions,
  type TankReport,
} from 'analysis/tanks';
import {deviceRemoved, statusReceived} from 'devices';
import {
  historyChanged,
  readSeries,
  selectDeviceTime,
  selectSeries,
} from 'history';
import type {Reading} from 'protocol/replies';
import {type AppContext, when} from 'runtime/context';
import {ok} from 'tools/result';
import {runAtOnce, runInSlices} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import {followFilling} from './filling';
import {countDoubtful, recentOf, withPolls} from './recent';
import {selectIsTank, selectLevelReading, selectTankOptions} from './selectors';
import {tankFigures} from './state';

/** As far back as any current figure looks. */
const LOOKS_BACK = 22 * DAY;
/** The record keeps two polls of each minute, too few to confirm a jump soon. So the latest are all kept, for longer than two evaluations lie apart. */
const POLLS_KEPT_FOR = 6 * MINUTE;
/** As a share of the tank. */
const JUMP = 0.05;
/** With the polls that outvote a spike, a jump has then lasted five. */
const POLLS_TO_STAND = 3;

declare module 'runtime/context' {
  interface Services {
    tanks: ReturnType<typeof createTanksService>;
  }
}

interface Tank {
  reading: Reading;
  /** The end of the record, as it was last read. */
  recent?: Series;
  polls: Point[];
  /** A level far from the one shown, and for how many polls it has stood. */
  jump?: {to: Figure<Contents>; polls: number};
  /** When the last filling's warning was set for. */
  warnAt?: number;
}

function isNear(
  one: Figure<Contents>,
  other: Figure<Contents>,
  full: number | null,
) {
  if (!one.ok || !other.ok) {
    return !one.ok && !other.ok && one.failure === other.failure;
  }
  const {amount} = one.value;
  return Math.abs(amount - other.value.amount) <= (full ?? amount) * JUMP;
}

export function createTanksService(app: AppContext) {
  const tanks = new Map<string, Tank>();

  function tankOf(serial: string, reading: Reading): Tank {
    const known = tanks.get(serial);
    const tank =
      known?.reading.key === reading.key && known.reading.unit === reading.unit
        ? known
        : {reading, polls: []};
    tanks.set(serial, tank);
    return tank;
  }

  /** Says whether the level has jumped, and stood there long enough to be evaluated. */
  function follow(
    serial: string,
    tank: Tank,
    {contents, asOf, unit}: TankReport,
    {setup}: TankOptions,
  ): boolean {
    const shown = tankFigures.one(app.getState(), serial);
    const full = fullAmountOf(setup, unit);
    if (!shown || !isNear(contents, shown.contents, full)) {
      tank.jump ??= {to: contents, polls: 0};
      if (
        tank.jump.polls >= POLLS_TO_STAND &&
        !isNear(contents, tank.jump.to, full)
      ) {
        tank.jump.polls = 0;
      }
      if (++tank.jump.polls <= POLLS_TO_STAND) {
        tank.jump.to = contents;
      }
      return tank.jump.polls === (shown?.contents.ok ? POLLS_TO_STAND : 1);
    }
    tank.jump = undefined;
    const {perDay, daysLeft} = shown;
    if (contents.ok && asOf !== shown.asOf) {
      app.dispatch(
        tankFigures.put(serial, {
          ...shown,
          asOf,
          contents,
          daysLeft:
            daysLeft.ok && perDay.ok
              ? ok(contents.value.usable / perDay.value)
              : daysLeft,
        }),
      );
    }
    return false;
  }

  // This runs before the scheduler's listener, which then sees the new level.
  app.listen({
    actionCreator: statusReceived,
    async effect({payload: {serial, status}}) {
      const state = app.getState();
      const reading =
        selectIsTank(state, serial) && selectLevelReading(state, serial);
      if (!reading || reading.value === null) {
        return;
      }
      const tank = tankOf(serial, reading);
      const now = status.readingAt;
      tank.polls = [
        ...tank.polls.filter(
          ({time}) => time < now && time > now - POLLS_KEPT_FOR,
        ),
        {time: now, value: reading.value},
      ];
      if (!tank.recent) {
        return;
      }
      const options = selectTankOptions(state, serial, reading);
      const series = runAtOnce(concat(withPolls(tank.recent, tank.polls)));
      const report = runAtOnce(analyseTank(series, options));
      if (report.unconfirmed) {
        return;
      }
      const hasJumped = follow(serial, tank, report, options);
      const hasStopped = followFilling(app, serial, report.filling, tank);
      if (hasJumped || hasStopped) {
        await app.services.monitors.evaluate(serial);
      }
    },
  });
  const isRebuilt = when(historyChanged, ({cause}) => cause === 'rebuilt');
  app.listen({
    predicate: isRebuilt,
    effect({payload: {serial}}) {
      // They may have been taken with another calibration.
      tanks.delete(serial);
    },
  });
  app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload}) => {
      tanks.delete(payload.serial);
    },
  });

  return {
    /** A reading's last 22 days, without last values that may yet prove spikes. */
    async readLevel(serial: string, reading: Reading): Promise<Series> {
      const state = app.getState();
      const end =
        Math.max(
          selectDeviceTime(state, serial, Date.now()),
          state.statuses[serial]?.readingAt ?? 0,
        ) + MINUTE;
      const last = selectSeries(state, serial, reading.key)?.last ?? end;
      const start = Math.min(last, end) - LOOKS_BACK;
      const record = await readSeries(
        app,
        serial,
        reading.key,
        {start, end},
        app,
      );

      const isLevel = selectLevelReading(state, serial)?.key === reading.key;
      const tank = isLevel ? tankOf(serial, reading) : undefined;
      const series = await runInSlices(
        concat(withPolls(record, tank?.polls ?? [])),
        app,
      );
      const recent = runAtOnce(concat([recentOf(series)]));
      if (tank) {
        tank.recent = recent;
      }
      const doubtful = countDoubtful(
        recent,
        tank?.polls ?? [],
        selectTankOptions(state, serial, reading),
      );
      return slice(series, 0, series.times.length - doubtful);
    },
  };
}
