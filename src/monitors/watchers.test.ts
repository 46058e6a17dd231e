import {presenceChanged, statusReceived} from 'devices/state';
import {settingsChanged} from 'storage/preferences';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {eventually, startTestApp} from '../../test/app';
import {syncNow} from 'history/sync';
import {csv, startHistory} from 'history/testing/rig';
import {historyWatchers} from 'history/watchers';
import {setLimit} from './limits';
import {alerts, limits} from './state';
import {alertsWatchers} from './watchers';

const SERIAL = 'L-1';
const LIMIT = {
  seriesKey: 'temp',
  label: 'Fridge',
  unit: '°C',
  low: 2,
  high: 8,
  delayMin: 0,
};

async function start(limit = {}) {
  const running = await startTestApp({watchers: alertsWatchers});
  const device = await running.addSaved({
    kind: 'fridge',
    serial: SERIAL,
    name: 'Ward',
  });
  setLimit(running.app, SERIAL, {...LIMIT, ...limit});
  return {...running, device};
}

let clock;
beforeEach(() => (clock = Date.now()));
afterEach(() => jest.useRealTimers());

function poll({app}, value, {afterMs = MINUTE, ...rest} = {}) {
  clock += afterMs;
  const readings = [{key: 'temp', label: 'Fridge', value, unit: '°C'}];
  const status = {
    readings,
    readingAt: clock,
    receivedAt: clock,
    power: 'mains',
    batteryPct: null,
    ...rest,
  };
  app.dispatch(statusReceived({serial: SERIAL, status}));
}
const shown = ({platform}) =>
  platform.notifier.shown.map(({title, body}) => `${title}. ${body}`);
const listed = ({app}) => alerts.one(app.getState(), SERIAL) ?? [];

test('a reading that hovers at the limit notifies twice, across a restart', async () => {
  const first = await start();
  [8.1, 7.9, 8.2].forEach(value => poll(first, value));
  const second = await first.restart();
  [7.8, 8.1, 7.4, 8.3].forEach(value => poll(second, value));
  expect([...shown(first), ...shown(second)]).toEqual([
    'Ward: Fridge high. Reached 8.1 °C, above the limit of 8.0 °C.',
    'Ward: Fridge high. Reached 8.3 °C, above the limit of 8.0 °C.',
  ]);
});

test('the delay lets an open door pass, and an unreadable value changes nothing', async () => {
  const running = await start({delayMin: 3});
  [9, 9, 9, 5, 9, 9, null].forEach(value => poll(running, value));
  expect(shown(running)).toEqual([]);
  [9, 9, null, 9].forEach(value => poll(running, value));
  expect(shown(running)).toHaveLength(1);
});

test("an alert is listed while notifications are denied, and notifies in the person's unit", async () => {
  const running = await start();
  const {app, platform} = running;
  platform.notifier.permission = 'denied';
  poll(running, 0);
  expect(listed(running)).toMatchObject([{title: 'Fridge low', endedAt: null}]);

  platform.notifier.permission = 'granted';
  app.dispatch(settingsChanged(app.getState(), {temperatureUnit: '°F'}));
  poll(running, 10);
  expect(shown(running)).toEqual([
    'Ward: Fridge high. Reached 50.0 °F, above the limit of 46.4 °F.',
  ]);
});

test('what happened while the app was away is raised once by a sync', async () => {
  const running = await start({delayMin: 15});
  const {app, device} = running;
  const since = Math.floor(Date.now() / HOUR) * HOUR - 5 * HOUR;
  const seriesKey = 'log:Temp (°C)';
  app.dispatch(
    limits.put(SERIAL, [
      {...LIMIT, seriesKey, delayMin: 15, setAt: since + 25 * MINUTE},
    ]),
  );
  const serve = values =>
    device.setFiles({
      'log.csv': `Time,Temp (°C)\n${values.map((value, row) => `${new Date(since + row * 10 * MINUTE).toISOString()},${value}\n`).join('')}`,
    });
  const values = [20, 20, 5, 5, 9, 12, 9, 5, 9, 5];
  serve(values);
  await syncNow(app, SERIAL);
  await eventually(() =>
    expect(listed(running)).toMatchObject([
      {at: since + 40 * MINUTE, endedAt: since + 70 * MINUTE},
    ]),
  );

  serve([...values, 1, 1, 5]);
  await syncNow(app, SERIAL);
  await eventually(() =>
    expect(shown(running)).toEqual([
      'Ward: Fridge high. Reached 12.0 °C, above the limit of 8.0 °C.',
      'Ward: Fridge low. Reached 1.0 °C, below the limit of 2.0 °C.',
    ]),
  );
  const [reminder] = running.platform.notifier.scheduled.values();
  expect(Math.round((reminder.at - Date.now()) / DAY)).toBe(3);
});

test('the log ends an open alert at its real time, so a second one overnight is raised too', async () => {
  const running = await start();
  const {app, device} = running;
  const since = Math.floor(Date.now() / HOUR) * HOUR - 5 * HOUR;
  app.dispatch(
    limits.put(SERIAL, [{...LIMIT, seriesKey: 'log:Temp (°C)', setAt: since}]),
  );
  const syncWith = (values, events) => {
    device.setFiles({
      'log.csv': `Time,Temp (°C)\n${values.map((value, row) => `${new Date(since + row * 10 * MINUTE).toISOString()},${value}\n`).join('')}`,
    });
    const minute = time => time && (time - since) / MINUTE;
    return syncNow(app, SERIAL).then(() =>
      eventually(() =>
        expect(
          listed(running).map(({at, endedAt, figures}) => [
            minute(at),
            minute(endedAt),
            figures[0].value,
          ]),
        ).toEqual(events),
      ),
    );
  };
  await syncWith([5, 9], [[10, null, 9]]);
  await syncWith(
    [5, 9, 14, 5, 5, 11, 5],
    [
      [50, 60, 11],
      [10, 30, 14],
    ],
  );
  expect(shown(running)).toHaveLength(2);
});

test('an open alert follows the peak, and notifies no more', async () => {
  const running = await start();
  [9, 12, 10].forEach(value => poll(running, value));
  expect(listed(running)).toMatchObject([{figures: [{value: 12}, {value: 8}]}]);
  expect(shown(running)).toHaveLength(1);
});

test("a limit follows its column into a live reading, in that reading's unit", async () => {
  const {
    app,
    addSaved,
    take,
    poll: pollLevel,
  } = await startHistory({watchers: [...alertsWatchers, ...historyWatchers]});
  await addSaved({kind: 'tank', serial: SERIAL});
  await take('log.csv', csv('0:900 10:950', 'Time,Depth (mm)'));
  setLimit(app, SERIAL, {
    ...LIMIT,
    seriesKey: 'log:Depth (mm)',
    unit: 'mm',
    low: null,
    high: 1000,
  });
  pollLevel(20, 99, {unit: 'cm'});
  expect(listed({app})).toEqual([]);
  pollLevel(21, 101, {unit: 'cm'});
  expect(limits.one(app.getState(), SERIAL)).toMatchObject([
    {seriesKey: 'temp', unit: 'cm', low: null, high: 100},
  ]);
  expect(listed({app})).toMatchObject([{title: 'Fridge high'}]);
});

test('a battery that wavers at its limit notifies once', async () => {
  const running = await start();
  [25, 20, 22, 19, null, 21].forEach(batteryPct =>
    poll(running, 5, {power: 'battery', batteryPct}),
  );
  expect(shown(running)).toEqual([expect.stringContaining('Battery low')]);
});

test.each([
  ['stays on its network', 1, () => {}],
  ['leaves Wi-Fi', 0, ({network}) => network.set({onWifi: false, ip: null})],
  ['joins another network', 0, ({network}) => network.set({ip: '127.9.9.9'})],
  ['is put away', 0, ({appState}) => appState.setActive(false)],
])(
  'a silent device, while the phone %s, notifies %d times',
  async (_, count, happen) => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'setTimeout']});
    const running = await start();
    poll(running, 5);
    happen(running.platform);
    running.app.dispatch(presenceChanged({serial: SERIAL, online: false}));
    jest.advanceTimersByTime(29 * MINUTE);
    expect(shown(running)).toHaveLength(0);
    jest.advanceTimersByTime(HOUR);
    expect(shown(running)).toHaveLength(count);
  },
);
