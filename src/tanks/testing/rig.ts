import {devices, statusReceived} from 'devices/state';
import {SECOND} from 'tools/time';
import {afterTest, startTestApp} from '../../../test/app';
import {alerts, isOpen} from 'monitors/state';
import {takeDownloadedFile} from 'history/sources';
import {historyChoices, NO_CHOICES} from 'history/state';
import {tanksMonitor} from '../badges';
import {reviews} from '../review';
import {tankSettings} from '../state';
import {tanksWatchers} from '../watchers';

export const SERIAL = 'T-1';
export const NOON = Date.UTC(2026, 2, 16, 12);

/** Rows of time and value, `step` apart, of which the last is at `end`. */
export const rowsUpTo = (end, step, values) =>
  values.map((value, at) => [end - (values.length - 1 - at) * step, value]);

function withHelpers(running, unit, clock) {
  const {app, platform} = running;
  const list = () => alerts.one(app.getState(), SERIAL) ?? [];
  return {
    ...running,
    clock,
    restart: async () => withHelpers(await running.restart(), unit, clock),
    raised: () =>
      list()
        .map(({title}) => title)
        .reverse(),
    open: () =>
      list()
        .filter(isOpen)
        .map(({title}) => title),
    glance: () => tanksMonitor.glance(app.getState(), SERIAL),
    async setUp(setup, levels = {}) {
      app.dispatch(
        tankSettings.put(SERIAL, {
          setup,
          levels: {unit: '%', low: 20, high: null, ...levels},
        }),
      );
      await reviews(app).running;
    },
    /** Takes a log of these rows, as a sync does, at the time of the last. */
    async log(rows) {
      clock.now = Math.max(clock.now, rows.at(-1)[0]);
      const lines = rows.map(
        ([time, value]) => `${new Date(time).toISOString()},${value}\n`,
      );
      await platform.disk.write(
        'download',
        Buffer.from(`Time,Level (${unit})\n${lines.join('')}`),
      );
      await takeDownloadedFile(app, SERIAL, {
        path: 'download',
        name: 'level.csv',
        modifiedAt: clock.now,
      });
      await reviews(app).running;
    },
    /** A poll for each value, 5 s apart. */
    async poll(values, readingAt = undefined) {
      for (const value of values) {
        clock.now += 5 * SECOND;
        const status = {
          readings: [{key: 'level', label: 'Level', value, unit}],
          readingAt: readingAt ?? clock.now,
          receivedAt: clock.now,
          clockIsWrong: false,
          rssi: -50,
          power: 'mains',
          batteryPct: null,
        };
        app.dispatch(statusReceived({serial: SERIAL, status}));
        await reviews(app).running;
      }
    },
  };
}

/** The app with one saved tank that reports in `unit`, on a clock that the test moves. */
export async function startTank(unit, now = NOON) {
  const clock = {now};
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => clock.now);
  afterTest(() => spy.mockRestore());
  const running = await startTestApp({
    watchers: [...tanksWatchers],
  });
  running.app.dispatch(
    devices.put(SERIAL, {
      id: SERIAL,
      name: 'Garden tank',
      family: 'tank',
      model: 'T100',
      firmwareVersion: '1.2.0',
      ip: null,
      port: 80,
      hostname: null,
      lastSeenAt: null,
      addedAt: now,
      setupSsid: null,
    }),
  );
  running.app.dispatch(
    historyChoices.put(SERIAL, {...NO_CHOICES, zone: 'UTC'}),
  );
  await reviews(running.app).running;
  return withHelpers(running, unit, clock);
}
