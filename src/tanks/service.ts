/** Follows each tank's polls, and reads its level from the record. */
import {concat, slice} from 'analysis/history/pieces';
import type {Series} from 'analysis/series';
import {analyseTank, cleanLevel, type TankReport} from 'analysis/tanks';
import {deviceRemoved, statusReceived} from 'devices';
import {
  historyChanged,
  readSeries,
  selectDeviceTime,
  selectSeries,
} from 'history';
import type {Reading} from 'protocol/replies';
import {type AppContext} from 'runtime/context';
import {runAtOnce, runInSlices} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import {type FollowedTank, followPoll, noteMove, passesAsCalm} from './follow';
import {addPoll, calmAfter, countDoubtful, recentOf, withPolls} from './recent';
import {selectIsTank, selectLevelReading, selectTankOptions} from './selectors';
import {tankSettings} from './state';

/** As far back as any current figure looks. */
const LOOKS_BACK = 22 * DAY;

declare module 'runtime/context' {
  interface Services {
    tanks: ReturnType<typeof createTanksService>;
  }
}

export function createTanksService(app: AppContext) {
  const tanks = new Map<string, FollowedTank>();
  /** By tank, then by reading: the levels that alert limits last asked for, until the next evaluation. */
  const cleaned = new Map<string, Map<string, Series>>();

  function tankOf(serial: string, reading: Reading): FollowedTank {
    const known = tanks.get(serial);
    const tank =
      known?.reading.key === reading.key && known.reading.unit === reading.unit
        ? known
        : {reading, polls: {latest: [], earlier: []}, evaluatedAt: Date.now()};
    tank.reading = reading;
    tanks.set(serial, tank);
    return tank;
  }

  /** Keeps a tank's poll, and says whether it needs analysis. */
  function keepPoll(serial: string, time: number): boolean {
    const state = app.getState();
    const reading =
      selectIsTank(state, serial) && selectLevelReading(state, serial);
    if (!reading || reading.value === null) {
      return false;
    }
    const tank = tankOf(serial, reading);
    addPoll(tank.polls, {time, value: reading.value});
    return !passesAsCalm(state, serial, tank);
  }

  // This runs before the scheduler looks at the poll, which then sees the new level.
  app.on(statusReceived, ({serial, status}) => {
    if (
      keepPoll(serial, status.readingAt) &&
      followPoll(app, serial, tanks.get(serial)!)
    ) {
      void app.services.monitors.evaluate(serial);
    }
  });
  app.listen({
    actionCreator: historyChanged,
    effect({payload: {serial, cause}}) {
      cleaned.delete(serial);
      if (cause === 'rebuilt') {
        // Its polls may have been taken with another calibration.
        tanks.delete(serial);
      }
    },
  });
  app.listen({
    actionCreator: tankSettings.put,
    effect: ({payload}) => {
      cleaned.delete(payload.id);
    },
  });
  app.listen({
    actionCreator: deviceRemoved,
    effect({payload: {serial}}) {
      tanks.delete(serial);
      cleaned.delete(serial);
    },
  });

  /** A reading's last 22 days, or those since `from`, without last values that may yet prove spikes. */
  async function readLevel(serial: string, reading: Reading, from?: number) {
    const state = app.getState();
    const end =
      Math.max(
        selectDeviceTime(state, serial, Date.now()),
        state.statuses[serial]?.readingAt ?? 0,
      ) + MINUTE;
    const last = selectSeries(state, serial, reading.key)?.last ?? end;
    const start = from ?? Math.min(last, end) - LOOKS_BACK;
    const record = await readSeries(
      app,
      serial,
      reading.key,
      {start, end},
      app,
    );

    const isLevel = selectLevelReading(state, serial)?.key === reading.key;
    const tank = isLevel ? tankOf(serial, reading) : undefined;
    const polls = [...(tank?.polls.latest ?? [])];
    const series = await runInSlices(concat(withPolls(record, polls)), app);
    const recent = runAtOnce(concat([recentOf(series)]));
    if (tank) {
      tank.recent = recent;
      tank.polls.earlier = [];
    }
    const options = selectTankOptions(state, serial, reading);
    const doubtful = countDoubtful(recent, polls, options);
    return slice(series, 0, series.times.length - doubtful);
  }

  return {
    readLevel,

    /** The report of an evaluation. */
    async analyse(serial: string, reading: Reading): Promise<TankReport> {
      const options = selectTankOptions(app.getState(), serial, reading);
      const tank = tankOf(serial, reading);
      tank.evaluatedAt = Date.now();
      cleaned.delete(serial);
      const series = await readLevel(serial, reading);
      const report = await runInSlices(analyseTank(series, options), app);
      const {contents} = report;
      noteMove(tank, report);
      tank.evaluated = contents.ok ? contents.value.amount : undefined;
      return report;
    },

    /** The last 22 days without spikes and echoes. Unless the level jumps, only their end is read again. */
    async clean(serial: string, reading: Reading): Promise<Series> {
      const options = selectTankOptions(app.getState(), serial, reading);
      const read = async (from?: number) =>
        runInSlices(
          cleanLevel(await readLevel(serial, reading, from), options),
          app,
        );
      const known = cleaned.get(serial) ?? new Map<string, Series>();
      cleaned.set(serial, known);
      const head = known.get(reading.key);
      const news = head && calmAfter(head, await read(recentOf(head).times[0]));
      const level = await (news
        ? runInSlices(concat([head, news]), app)
        : read());
      known.set(reading.key, level);
      return level;
    },
  };
}
