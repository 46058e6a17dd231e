import {PRESETS} from 'analysis/coldChain';
import {setProfile} from 'coldChain/actions';
import {setReminder} from 'coldChain/reminders';
import {EVERY_DAY} from 'coldChain/state';
import {tables} from 'app/store';
import {selectHeadline} from 'coldChain/headline';
import {removeDevice, saveDevice} from 'devices/saved';
import {parseKey} from 'storage/rows';
import {settingsChanged} from 'storage/preferences';
import {DAY, HOUR, MINUTE, SECOND} from 'tools/time';
import {limits} from '../limits/state';
import {withdrawSetting} from '../settings';
import {PROBE, SERIAL, startFridge, wipe} from '../testing/rig';
import {alerts} from './state';

const HIGH = 'Temperature high';
const WARM = 'Alarm, too warm';

test('a poll beyond a limit is notified within one polling interval', async () => {
  const fridge = await startFridge();
  fridge.setLimit();
  fridge.hold(9, 2.5);
  await fridge.until(2.5);
  await fridge.pass(6 * SECOND);
  expect(fridge.shown()).toEqual([
    expect.stringMatching(
      /^Ward: Temperature high. Reached 9.0 °C, above the limit of 8.0 °C. Out of range since 4 May/,
    ),
  ]);
});

test('a reading just past a limit is not rounded onto it', async () => {
  const fridge = await startFridge();
  fridge.setProfile();
  fridge.device.setReadings([
    {key: PROBE, label: 'Temperature', value: 8.04, unit: '°C'},
  ]);
  await fridge.until(1);
  expect(fridge.shown()).toEqual([
    expect.stringContaining('Reached 8.04 °C against a limit of 8.0 °C.'),
  ]);
});

test('a reading that hovers at the limit notifies twice, across a restart', async () => {
  const fridge = await startFridge();
  fridge.setLimit();
  [8.1, 7.9, 8.2, 7.8, 8.1, 7.4, 8.3].forEach((value, step) =>
    fridge.hold(value, step + 1, step + 2),
  );
  await fridge.until(3.5);
  await fridge.restart();
  await fridge.until(10);
  expect(fridge.listed()).toEqual([
    [HIGH, 1, 6, 8.2],
    [HIGH, 7, 8, 8.3],
  ]);
  expect(fridge.shown()).toHaveLength(2);
});

test('a delay lets an open door pass, and an unreadable value changes nothing', async () => {
  const fridge = await startFridge();
  fridge.setLimit({delayMin: 3});
  fridge.hold(9, 1, 3);
  fridge.hold(9, 6, 7);
  fridge.hold(null, 7, 8);
  fridge.hold(9, 8, 12);
  await fridge.until(8.5);
  expect(fridge.shown()).toEqual([]);
  await fridge.until(14);
  expect(fridge.listed()).toEqual([[HIGH, 6, 12, 9]]);
});

test('a short dip that falls on a logged row, and that polls saw end, raises nothing after the sync', async () => {
  const fridge = await startFridge();
  fridge.setLimit({delayMin: 5});
  fridge.hold(1, 4.9, 5.4);
  await fridge.until(12);
  await fridge.sync();
  expect(fridge.listed()).toEqual([]);
});

test("an alert is listed while notifications are denied, and notifies in the person's unit", async () => {
  const fridge = await startFridge();
  const {app, platform} = fridge;
  fridge.setLimit();
  platform.notifier.permission = 'denied';
  fridge.hold(0, 1, 2);
  await fridge.until(1.5);
  expect(fridge.listed()).toEqual([['Temperature low', 1, null, 0]]);

  platform.notifier.permission = 'granted';
  app.dispatch(settingsChanged(app.getState(), {temperatureUnit: '°F'}));
  fridge.hold(10, 2);
  await fridge.until(3);
  expect(fridge.shown()).toEqual([
    expect.stringContaining('Reached 50.0 °F, above the limit of 46.4 °F.'),
  ]);
});

describe('while the app is closed', () => {
  test("a crossing gets the log's time, and nothing from before the limit was set is raised", async () => {
    const fridge = await startFridge();
    fridge.hold(12, 5, 15);
    await fridge.until(20);
    fridge.setLimit();
    fridge.hold(9, 60);
    await fridge.restart(26 * HOUR);
    await fridge.pass(MINUTE);
    expect(fridge.listed()).toEqual([[HIGH, 60, null, 9]]);
    expect(fridge.shown()).toHaveLength(1);
  });

  test('an open alert gets its true peak and end, and later ones share one notification', async () => {
    const fridge = await startFridge();
    fridge.setLimit();
    fridge.hold(8.3, 1, 30);
    fridge.hold(15, 30, 65);
    fridge.hold(11, 200, 220);
    fridge.hold(10, 300, 320);
    await fridge.until(2);
    await fridge.restart(12 * HOUR);
    await fridge.pass(MINUTE);
    expect(fridge.listed()).toEqual([
      [HIGH, 1, 65, 15],
      [HIGH, 200, 220, 11],
      [HIGH, 300, 320, 10],
    ]);
    expect(fridge.shown()).toEqual([
      expect.stringContaining('Reached 8.3 °C'),
      expect.stringMatching(
        /Reached 10.0 °C.* Out of range for 20 min from .* The log shows 1 more before it.$/,
      ),
    ]);
  });

  test('an alarm that only a poll caught outlives a kill', async () => {
    const fridge = await startFridge();
    fridge.setProfile();
    fridge.hold(12, 1, 1.3);
    await fridge.until(1.2);
    await fridge.kill(HOUR);
    await fridge.pass(MINUTE);
    expect(selectHeadline(fridge.app.getState(), SERIAL).brief).toBe(
      '1 alarm not reviewed',
    );
    expect(fridge.shown()).toHaveLength(1);
  });
});

describe('a profile and a limit on one probe', () => {
  async function shownWith(high) {
    const fridge = await startFridge();
    fridge.setProfile();
    fridge.setLimit({high});
    fridge.hold(7.5, 1, 3);
    fridge.hold(9, 3);
    await fridge.until(20);
    return fridge.shown().map(text => text.split('.')[0]);
  }

  test('notify once where one reading breaks both', async () =>
    expect(await shownWith(8)).toEqual([`Ward: ${WARM}`]));

  test('notify twice where the limit is an earlier warning', async () =>
    expect(await shownWith(7)).toEqual([`Ward: ${HIGH}`, `Ward: ${WARM}`]));
});

describe('an open alert goes on', () => {
  async function startWarm() {
    const fridge = await startFridge();
    fridge.setLimit({low: null});
    fridge.hold(12, 1);
    await fridge.until(3);
    return fridge;
  }
  async function expectOne(fridge) {
    await fridge.until(30);
    expect(fridge.listed()).toEqual([[HIGH, 1, null, 12]]);
    expect(fridge.shown()).toHaveLength(1);
  }

  test.each([[{low: 2}], [{low: null, high: 9}]])(
    'when its limits become %j',
    async limit => {
      const fridge = await startWarm();
      fridge.setLimit(limit);
      await expectOne(fridge);
    },
  );

  test('when it is restored onto an empty phone', async () => {
    const fridge = await startWarm();
    const backup = await fridge.backUp();
    await fridge.reopen(wipe);
    await fridge.restore(backup);
    await expectOne(fridge);
  });

  test('until its limit is removed', async () => {
    const fridge = await startWarm();
    fridge.setLimit({low: null, high: null});
    await fridge.until(4);
    expect(fridge.listed()).toEqual([[HIGH, 1, 3, 12]]);
  });

  test('and is marked once its limit is withdrawn', async () => {
    const fridge = await startWarm();
    const {app} = fridge;
    withdrawSetting(app, limits, SERIAL, limits.of(app.getState(), SERIAL)[0], {
      initials: 'AB',
      reason: 'Wrong fridge',
    });
    await fridge.until(4);
    expect(alerts.one(app.getState(), SERIAL)).toMatchObject([
      {withdrawn: true, end: expect.any(Number)},
    ]);
  });
});

test('an alert on an on/off reading ends when it is on again', async () => {
  const fridge = await startFridge();
  const report = value =>
    fridge.device.setReadings([{key: 'pump', label: 'Pump', value, unit: ''}]);
  report(1);
  await fridge.until(1);
  fridge.setLimit({reading: 'pump', unit: '', low: 1, high: null});
  for (const [minute, value] of [
    [2, 0],
    [3, 1],
  ]) {
    await fridge.until(minute);
    report(value);
  }
  await fridge.until(4);
  expect(fridge.listed()).toEqual([['Pump low', 2, 3, 0]]);
});

test("a limit follows its column into a live reading, in that reading's unit", async () => {
  const fridge = await startFridge({
    faults: {badReplyPath: '/api/status', badReply: 'error'},
    logDays: 0,
  });
  const row = (minute, value) =>
    `${new Date(fridge.at(minute)).toISOString()},${value}\n`;
  fridge.device.setFiles({
    'log.csv': `Time,Depth (mm)\n${row(-20, 900)}${row(-10, 950)}`,
  });
  await fridge.sync();
  fridge.setLimit({
    reading: 'log:Depth (mm)',
    unit: 'mm',
    low: null,
    high: 1000,
  });
  fridge.device.heal();
  for (const [minute, value] of [
    [2, 99],
    [4, 101],
  ]) {
    fridge.device.setReadings([
      {key: 'depth', label: 'Depth', value, unit: 'cm'},
    ]);
    await fridge.until(minute);
  }
  expect(fridge.shown()).toEqual([
    expect.stringContaining('Reached 101.0 cm, above the limit of 100.0 cm.'),
  ]);
});

test('two phones that saw the same episodes differently have each alert once after swapping backups', async () => {
  const fridge = await startFridge();
  fridge.setProfile();
  await fridge.until(1);
  const bare = await fridge.backUp();
  [12, 52, 92].forEach(minute => fridge.hold(11, minute, minute + 20));
  await fridge.until(120);
  const watched = await fridge.backUp();

  await fridge.reopen(wipe);
  await fridge.restore(bare);
  await fridge.sync();
  expect(fridge.listed().map(([, start]) => start)).toEqual([15, 55, 95]);
  const told = fridge.shown();
  await fridge.restore(watched);
  await fridge.pass(MINUTE);
  expect(fridge.listed()).toEqual(
    [12, 52, 92].map(minute => [WARM, minute, minute + 20, 11]),
  );
  expect(fridge.shown()).toEqual(told);
});

test('with everything derived deleted, the same verdicts and alerts come back, and nothing notifies', async () => {
  const fridge = await startFridge({logDays: 5, excursion: true});
  const tank = await fridge.addSaved({
    kind: 'tank',
    tankUnit: '%',
    logDays: 10,
  });
  fridge.setProfile();
  fridge.setLimit({high: 7});
  fridge.hold(7.5, 5, 25);
  fridge.hold(1, 40);
  tank.setReading('level', 10, {from: fridge.at(10)});
  await fridge.until(90);
  await fridge.sync();
  fridge.device.set({frozenAt: Date.now()});
  tank.set({frozenAt: Date.now()});

  const said = async () => {
    const {app} = fridge;
    await fridge.finish(
      Promise.all([SERIAL, tank.serial].map(app.services.monitors.evaluate)),
    );
    const state = app.getState();
    return {
      alerts: alerts.all(state),
      badges: [SERIAL, tank.serial].map(serial =>
        app.services.monitors.badgesOf(state, serial),
      ),
      verdict: state.coldChainSummaries[SERIAL].probes.map(
        ({verdict, unreviewed, doubts}) => [verdict, unreviewed, doubts],
      ),
      shown: fridge.shown(),
    };
  };
  const before = await said();
  expect(
    Object.values(before.alerts)
      .flat()
      .map(({kind}) => kind)
      .sort(),
  ).toEqual(expect.arrayContaining(['excursion', 'limit', 'tankLevel']));

  const derived = tables.filter(table => table.derived).map(({name}) => name);
  expect(derived).toEqual(
    expect.arrayContaining(['coldChainSummaries', 'tankFigures']),
  );
  await fridge.reopen(async ({storage, disk}) => {
    [...storage.entries.keys()]
      .filter(key => derived.includes(parseKey(key).table))
      .forEach(key => storage.entries.delete(key));
    const files = disk
      .paths()
      .filter(path => /^Checkpoints\/|\/catalog$|\/series\//.test(path));
    expect(files.length).toBeGreaterThan(3);
    for (const path of files) {
      await disk.remove(path);
    }
  });
  expect(await said()).toEqual(before);
});

test('a device that is removed with its records leaves no row and no checkpoint', async () => {
  const fridge = await startFridge({excursion: true});
  fridge.setProfile();
  fridge.setLimit();
  await fridge.until(2);
  removeDevice(fridge.app, SERIAL, {withRecords: true});
  await fridge.until(3);
  expect(
    [...fridge.platform.storage.entries.keys()].filter(key =>
      key.endsWith(SERIAL),
    ),
  ).toEqual([]);
  expect(fridge.platform.disk.paths()).toEqual([]);
  expect(fridge.platform.notifier.scheduled.size).toBe(0);

  saveDevice(fridge.app, {
    info: fridge.device.info,
    address: fridge.device.address,
  });
  await fridge.until(4);
  expect(fridge.listed()).toEqual([]);
});

test('a battery that wavers at its limit notifies once', async () => {
  const fridge = await startFridge({batteryPct: 25});
  for (const percent of [20, 22, 19, null, 21]) {
    fridge.device.batteryPct = percent;
    await fridge.pass(10 * SECOND);
  }
  expect(fridge.shown()).toEqual([expect.stringContaining('Battery low')]);
});

test.each([
  ['stays on its network', 1, () => {}],
  ['leaves Wi-Fi', 0, ({network}) => network.set({onWifi: false, ip: null})],
  ['joins another network', 0, ({network}) => network.set({ip: '127.9.9.9'})],
  ['is put away', 0, ({appState}) => appState.setActive(false)],
])(
  'a silent device, while the phone %s, notifies %d times',
  async (_, count, happen) => {
    const fridge = await startFridge();
    fridge.setLimit();
    fridge.device.set({powerOff: true});
    happen(fridge.platform);
    await fridge.pass(29 * MINUTE);
    expect(fridge.shown()).toHaveLength(0);
    await fridge.pass(HOUR);
    expect(fridge.shown()).toHaveLength(count);
  },
);

describe('scheduled reminders', () => {
  test('say when a monitored device has not been synced for three days', async () => {
    const fridge = await startFridge();
    const {scheduled} = fridge.platform.notifier;
    expect(scheduled.size).toBe(0);
    fridge.setLimit();
    await fridge.until(1);
    expect(
      [...scheduled.values()].map(({title, at}) => [
        title,
        Math.round((at - Date.now()) / DAY),
      ]),
    ).toEqual([['Time to sync', 3]]);
  });

  test('stay within what iOS keeps, and replace those of an earlier run', async () => {
    const fridge = await startFridge();
    const {scheduled} = fridge.platform.notifier;
    scheduled.set('stale', {id: 'stale', at: Date.now() + DAY});
    for (const hour of [7, 8, 9]) {
      const {serial} = await fridge.addSaved();
      await fridge.pass(10 * SECOND);
      setProfile(fridge.app, serial, PROBE, PRESETS['vaccine-fridge']);
      await fridge.finish(
        setReminder(fridge.app, [serial], {hours: [hour], days: EVERY_DAY}),
      );
    }
    expect([
      scheduled.size,
      scheduled.has('stale'),
      scheduled.has('overdueSync'),
    ]).toEqual([60, false, true]);
  });
});
