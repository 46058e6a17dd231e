import {
  SIMULATED_TANK,
  simulateTank,
  START,
} from 'analysis/tanks/testing/simulate';
import {exportPeriod} from 'charts/exportPeriod';
import {removeDevice} from 'devices/saved';
import {addCalibration} from 'history/choices';
import {selectReadings} from 'history/readings';
import {readSeries} from 'history/read';
import {selectSeriesList} from 'history/selectors';
import {setLimit} from 'monitors/limits/limits';
import {settingsChanged} from 'storage/preferences';
import {DAY, HOUR, MINUTE, SECOND} from 'tools/time';
import {localZone, startOfDay} from 'tools/zone';
import {seededRandom} from '../../bench/harness/measure';
import {tankFigures, tankSettings} from './state';
import {
  fallingTo,
  NOON,
  rowsOf,
  rowsUpTo,
  SERIAL,
  startTank,
  THOUSAND,
  times,
} from './testing/rig';

jest.setTimeout(120_000);

describe('low and high levels', () => {
  test('a 120 L spike raises nothing, even as the latest reading, and is exported', async () => {
    const tank = await startTank('L', NOON - HOUR);
    await tank.setUp(THOUSAND);
    const rows = rowsUpTo(
      NOON,
      10 * MINUTE,
      [800, 800, 800, 800, 120, 800, 800, 800],
    );
    await tank.log(rows.slice(0, 5));
    await tank.poll(times(9, 120), rows[4][0]);
    expect(tank.row().value).toBe('800 L');
    await tank.log(rows);
    expect(tank.raised()).toEqual([]);

    const list = selectSeriesList(tank.app.getState(), SERIAL);
    const saved = await tank.finish(
      exportPeriod(tank.app, SERIAL, list, {start: 0, end: NOON + 1}),
    );
    expect(
      Buffer.from(await tank.platform.disk.read(saved.value.path)).toString(),
    ).toMatch(/T11:30:00\S+,120\r/);
  });

  test('a spike with only three readings before it raises nothing', async () => {
    const tank = await startTank('L', NOON - HOUR);
    await tank.setUp(THOUSAND);
    const rows = rowsUpTo(
      NOON,
      10 * MINUTE,
      [800, 800, 800, 120, 800, 800, 800],
    );
    for (let count = 2; count <= rows.length; count++) {
      await tank.log(rows.slice(0, count));
    }
    expect(tank.raised()).toEqual([]);
  });

  test('a lying cylinder at a quarter of its height is under 20% and alerts', async () => {
    const tank = await startTank('cm');
    await tank.poll(times(5, 30));
    expect(tank.row().text).toBe('Needs tank setup');
    await tank.setUp({
      shape: 'horizontalFlat',
      dims: {diameterCm: 120, straightLengthCm: 250},
    });
    expect(tank.platform.notifier.shown).toMatchObject([
      {
        title: expect.stringContaining('Tank low'),
        body: expect.stringMatching(
          /^The level fell to 553 L, below your low level of 20%. Out of range since/,
        ),
      },
    ]);
    expect(tank.row()).toMatchObject({tone: 'alarm', value: '553 L'});
  });

  test.each([0, 1, 2, 3, 4])(
    'a false echo on poll %d after days away raises nothing',
    async echo => {
      const tank = await startTank('L');
      await tank.setUp(THOUSAND);
      await tank.log(fallingTo(700));
      tank.skip(DAY);
      for (let poll = 0; poll < 9; poll++) {
        await tank.poll([poll === echo ? 50 : 650]);
        await tank.finish(tank.app.services.monitors.evaluate(SERIAL));
      }
      expect([tank.raised(), tank.row().value]).toEqual([[], '650 L']);
    },
  );

  test.each([1, 2, 3])(
    'noise and spikes around the level alert once (seed %d)',
    async seed => {
      const random = seededRandom(seed);
      const noisy = (count, litres) =>
        times(count, 0).map(() =>
          random() < 0.02 ? random() * 1000 : litres + (random() - 0.5) * 30,
        );
      const tank = await startTank('L');
      await tank.setUp(THOUSAND);
      for (const litres of [230, 210, 200, 195, 205, 190, 215]) {
        await tank.poll(noisy(100, litres));
      }
      await tank.restart();
      await tank.poll(noisy(100, 195));
      expect(tank.raised()).toEqual(['Tank low']);
      expect(tank.open()).toEqual(['Tank low']);
      expect(tank.notified()).toEqual(['Tank low']);
    },
  );

  test.each([
    ['just synced', 0],
    ['three hours after the log', 3 * HOUR],
  ])(
    'a delivery ends the low alert and raises the high one, %s',
    async (_, away) => {
      const tank = await startTank('L');
      await tank.setUp(THOUSAND, {high: 90});
      await tank.log(fallingTo(150));
      expect(tank.open()).toEqual(['Tank low']);
      tank.skip(away);
      await tank.poll(times(9, 150));
      await tank.poll(times(36, 0).map((__, at) => 150 + at * 20));
      expect(tank.open()).toEqual([]);
      await tank.poll(times(12, 950));
      expect(tank.open()).toEqual(['Tank high']);
      expect(tank.row().value).toBe('950 L');
    },
  );

  const hours = (end, ...runs) =>
    rowsUpTo(
      end,
      HOUR,
      runs.flatMap(([count, litres]) => times(count, litres)),
    );

  test('a low spell that came and went while the app was closed is told once', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    const rows = hours(
      NOON + 3 * DAY,
      [12, 100],
      [36, 300],
      [12, 190],
      [12, 150],
      [24, 900],
    );
    await tank.log(rows.slice(0, 24));
    expect(tank.raised()).toEqual([]);
    tank.jumpTo(NOON + 3 * DAY);
    await tank.poll(times(9, 900));
    await tank.log(rows);
    expect(tank.platform.notifier.shown).toMatchObject([
      {
        body: expect.stringMatching(
          /^The level fell to 150 L, below your low level of 20%. Out of range for 24 h from/,
        ),
      },
    ]);
    await tank.restart();
    await tank.poll(times(9, 900));
    expect(tank.raised()).toEqual(['Tank low']);
    expect(tank.open()).toEqual([]);
    await tank.setUp(THOUSAND, {low: 40});
    expect(tank.raised()).toEqual(['Tank low']);
  });

  test('a tank that was refilled and ran low again meanwhile alerts again', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    const rows = hours(
      NOON + 2 * DAY,
      [36, 150],
      ...[260, 240, 220, 210, 190, 180].map(litres => [6, litres]),
    );
    await tank.log(rows.slice(0, 24));
    await tank.log(rows);
    expect(tank.raised()).toEqual(['Tank low', 'Tank low']);
    expect(tank.open()).toEqual(['Tank low']);
  });

  test.each([1, 2, 3])(
    'a slow device with no log, seen for %d readings every other day, alerts',
    async readings => {
      const tank = await startTank('%');
      for (const percent of [48, 40, 32, 24, 16]) {
        expect(tank.raised()).toEqual([]);
        tank.skip(2 * DAY);
        for (let reading = 0; reading < readings; reading++) {
          tank.skip(10 * MINUTE);
          await tank.poll(times(6, percent), Date.now());
        }
      }
      expect(tank.open()).toEqual(['Tank low']);
    },
  );

  test('a device in percent alerts with no setup, and a lower level ends it', async () => {
    const tank = await startTank('%');
    await tank.poll(times(5, 18));
    expect(tank.open()).toEqual(['Tank low']);
    await tank.setUp({shape: 'none'}, {low: 17});
    expect(tank.open()).toEqual([]);
  });

  test('an echo of two minutes below the low level is told, and then withdrawn', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.log(fallingTo(700));
    await tank.poll([...times(24, 700), ...times(24, 90)]);
    expect(tank.open()).toEqual(['Tank low']);
    await tank.poll(times(12, 700));
    expect(tank.alerts()).toMatchObject([{withdrawn: true}]);
    expect([tank.open(), tank.row().value]).toEqual([[], '700 L']);
  });

  describe.each([
    ['Tank low', 90],
    ['Tank high', 990],
  ])('%s, at the level of an earlier echo,', (title, echo) => {
    async function startOnEcho() {
      const tank = await startTank('L', NOON - 5 * DAY);
      await tank.setUp(THOUSAND, {high: 94});
      await tank.log(
        fallingTo(600).map(([time, litres], row) => [
          time,
          row > 80 && row < 86 ? echo : litres,
        ]),
      );
      await tank.poll([...times(24, 600), ...times(14 * 12, echo)]);
      expect(tank.raised()).toEqual([]);
      await tank.poll(times(7 * 12, echo));
      expect(tank.open()).toContain(`${title}, or a false echo`);
      return tank;
    }

    test('is told as doubtful after 15 minutes, and withdrawn when the level returns', async () => {
      const tank = await startOnEcho();
      await tank.poll(times(6 * 12, 600));
      expect(tank.open()).toEqual([]);
      expect(tank.alerts().every(({withdrawn}) => withdrawn)).toBe(true);
    });

    test('stands, with no second notification, once the water is drawn on', async () => {
      const tank = await startOnEcho();
      const told = tank.notified();
      await tank.poll(times(160, 0).map((_, poll) => echo - poll / 4));
      await tank.poll(times(6 * 12, echo - 40));
      expect(tank.open()).toContain(title);
      expect(tank.notified()).toEqual(told);
    });
  });

  test('an unsteady sensor is told of once, and holds the other alerts until it settles', async () => {
    const random = seededRandom(4);
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    const wild = times(600, 0).map(() =>
      random() < 0.3 ? random() * 1000 : 700,
    );
    await tank.log(rowsUpTo(NOON, 10 * MINUTE, [...wild, ...times(6, 100)]));
    await tank.poll(times(9, 100));
    expect(tank.row()).toMatchObject({
      tone: 'warning',
      text: 'Sensor unsteady · 10%',
    });
    await tank.restart();
    await tank.poll(times(9, 100));
    expect(tank.raised()).toEqual(['Sensor unsteady']);
    expect(tank.open()).toEqual(['Sensor unsteady']);

    tank.skip(8 * DAY);
    await tank.log(rowsUpTo(Date.now(), 10 * MINUTE, times(8 * 144, 100)));
    await tank.poll(times(9, 100));
    expect(tank.open()).toEqual(['Tank low']);
  });
});

describe('losses', () => {
  async function follow(scenario, fromDay, step) {
    const rows = rowsOf(simulateTank(7, {days: 12, ...scenario}).series);
    const tank = await startTank('cm', START);
    await tank.setUp(SIMULATED_TANK, {low: null});
    for (
      let end = START + fromDay * DAY;
      end <= START + 12 * DAY;
      end += step
    ) {
      await tank.log(rows.filter(([time]) => time <= end));
    }
    return tank;
  }

  test('a sound tank raises nothing', async () => {
    expect((await follow({}, 2, 7 * HOUR)).raised()).toEqual([]);
  });

  test('a leak alerts once, and stays open while it lasts', async () => {
    const tank = await follow({leak: () => 6}, 2, 7 * HOUR);
    expect(tank.raised()).toEqual(['Possible leak']);
    expect(tank.open()).toEqual(['Possible leak']);
  });

  test('a sudden drop is told once it has stood for 15 minutes, and withdrawn when it is undone', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.log(fallingTo(800));
    await tank.poll([...times(24, 800), ...times(14 * 12, 400)]);
    expect(tank.raised()).toEqual([]);
    await tank.poll(times(7 * 12, 400));
    expect(tank.open()).toEqual(['Sudden drop']);
    await tank.poll(times(24, 800));
    expect(tank.alerts()).toMatchObject([
      {withdrawn: true, end: expect.any(Number)},
    ]);
    expect(tank.notified()).toEqual(['Sudden drop']);
  });

  test('an echo of hours that is found in a log raises nothing', async () => {
    const tank = await startTank('L', NOON - 5 * DAY);
    await tank.setUp(THOUSAND);
    await tank.log(
      fallingTo(700).map(([time, litres], row) => [
        time,
        row > 100 && row < 106 ? 90 : litres,
      ]),
    );
    expect(tank.raised()).toEqual([]);
  });

  test('a burst alerts once, and ends when the fall stops', async () => {
    const burst = minute => minute > 11.5 * 1440 && minute < 11.5 * 1440 + 90;
    const tank = await follow(
      {gaps: 0, leak: minute => (burst(minute) ? 400 : 0)},
      11.5,
      20 * MINUTE,
    );
    expect(tank.raised()).toEqual(['Falling fast']);
    expect(tank.open()).toEqual([]);
  });
});

test('a tank that really holds 7,999 L shows it, live and in its log', async () => {
  const tank = await startTank('L');
  await tank.setUp({shape: 'capacity', capacityLitres: 10_000});
  const logged = [8030, 8020, 8010, 7999, 7999, 7999];
  await tank.log(rowsUpTo(NOON, HOUR, logged));
  const {values} = await tank.finish(
    readSeries(tank.app, SERIAL, 'level', {start: 0, end: Infinity}),
  );
  expect([...values]).toEqual(logged);
  await tank.poll([8001, ...times(9, 7999)]);
  expect(selectReadings(tank.app.getState(), SERIAL)).toMatchObject([
    {value: 7999, unit: 'L'},
  ]);
});

test.each([
  [8001, 7999],
  [900, null],
])('after %d L and a restart, 7,999 L reads as %s', async (before, value) => {
  const tank = await startTank('L');
  await tank.poll([...times(5, before), ...times(9, 7999)]);
  await tank.restart(HOUR);
  await tank.poll(times(5, 7999));
  expect(selectReadings(tank.app.getState(), SERIAL)).toMatchObject([
    {value, unit: 'L'},
  ]);
});

describe('an alert', () => {
  test('on a limit of the level reading comes once, whatever stray echoes do', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND, {low: null});
    await tank.poll([900]);
    setLimit(tank.app, SERIAL, {
      reading: 'level',
      unit: 'L',
      low: 800,
      high: null,
      delayMin: 0,
    });
    const random = seededRandom(2);
    const values = times(720, 0).map((_, row) =>
      random() < 0.02
        ? random() * 1000
        : row < 600
          ? 900 - 36 * Math.floor(row / 144) - (row % 144 > 72 ? 18 : 0)
          : 950,
    );
    const rows = rowsUpTo(NOON + 5 * DAY, 10 * MINUTE, values);
    for (let day = 1; day <= 5; day++) {
      await tank.log(rows.slice(0, day * 144));
    }
    await tank.poll([...times(9, 950), 100, ...times(20, 950), 300, 950]);
    expect(tank.notified()).toEqual(['Level low']);
    expect(tank.alerts()).toMatchObject([
      {start: rows[432][0], end: expect.closeTo(rows[600][0], -6.5)},
    ]);

    await tank.poll(times(6, 700));
    expect(tank.notified()).toEqual(['Level low', 'Level low']);
  });

  test('on a limit of the level keeps its delay while polls are calm', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND, {low: null});
    await tank.log(rowsUpTo(NOON, 2 * MINUTE, times(2000, 501)));
    await tank.poll(times(5, 501));
    const limit = {reading: 'level', unit: 'L', low: 500, high: null};
    setLimit(tank.app, SERIAL, {...limit, delayMin: 10});
    await tank.poll(times(24, 501));
    await tank.poll(times(9 * 12, 499));
    expect(tank.notified()).toEqual([]);
    await tank.poll(times(3 * 12, 499));
    expect(tank.notified()).toEqual(['Level low']);
  });

  test('goes on through every saved setting and a restore', async () => {
    const tank = await startTank('L');
    await tank.setUp({shape: 'none'}, {unit: 'L', low: 200});
    await tank.log(fallingTo(150));
    await tank.poll(times(5, 150));
    const [{start}] = tank.alerts();
    for (const change of [
      () => tank.setUp(THOUSAND, {unit: 'L', low: 200}),
      () => tank.setUp(THOUSAND, {high: 90}),
      () => tank.setUp(THOUSAND, {low: 18}, {truckLitres: 500}),
      () => tank.setUp({...THOUSAND, quietHours: {from: '00:00', to: '04:00'}}),
      () => tank.moveToNewPhone(),
    ]) {
      await change();
      await tank.poll(times(5, 150));
      expect(tank.alerts()).toMatchObject([{start, end: null}]);
    }
    expect(tank.notified()).toEqual(['Tank low']);
  });

  test("for a crossing while the app was closed has the log's time", async () => {
    const tank = await startTank('L', NOON - 3 * DAY);
    await tank.setUp(THOUSAND);
    const rows = fallingTo(150);
    await tank.log(rows.slice(0, 49));
    await tank.restart(3 * DAY);
    await tank.poll(times(9, 150));
    await tank.log(rows);
    const [start] = rows.find(([, litres]) => litres < 200);
    expect(tank.alerts()).toMatchObject([{start, end: null}]);
    expect(tank.notified()).toEqual(['Tank low']);
  });

  test('tells of a silent tank that has no setup, which also gets a reminder to sync', async () => {
    const tank = await startTank('%');
    await tank.poll(times(5, 60));
    tank.device.set({powerOff: true});
    await tank.pass(32 * MINUTE);
    expect(tank.notified()).toEqual(['Not reporting']);
    expect(tank.reminders().overdueSync).toBeCloseTo(NOON + 3 * DAY, -6);
  });

  test("is worded in the person's units", async () => {
    const tank = await startTank('m³');
    tank.app.dispatch(
      settingsChanged(tank.app.getState(), {volumeUnit: 'US gal'}),
    );
    await tank.setUp({shape: 'none'}, {unit: 'L', low: 378.5411784});
    await tank.poll(times(5, 0.3));
    expect(tank.platform.notifier.shown[0].body).toMatch(
      /^The level fell to 79 US gal, below your low level of 100 US gal/,
    );
    expect(tank.row().value).toBe('79 US gal');
  });
});

describe('the Devices list', () => {
  async function startLive() {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.log(fallingTo(480));
    await tank.poll(times(5, 480));
    return tank;
  }

  test('follows each poll, and reads no history for it', async () => {
    const tank = await startLive();
    expect(tank.row()).toMatchObject({
      value: '480 L',
      text: '48% · about 10 days left',
    });
    tank.platform.disk.bytesRead = 0;
    for (const litres of [478, 475, 471]) {
      await tank.poll([litres]);
      expect(tank.row().value).toBe(`${litres} L`);
    }
    await tank.poll([900]);
    expect(tank.row().value).toBe('471 L');
    expect(tank.platform.disk.bytesRead).toBe(0);
  });

  test('shows a calm poll with no analysis, for 12 minutes', async () => {
    const tank = await startLive();
    await tank.poll(times(6 * 60, 480));
    await tank.finish(tank.app.services.monitors.evaluate(SERIAL));
    const stored = tankFigures.one(tank.app.getState(), SERIAL);
    for (let poll = 0; poll < 12 * 12; poll++) {
      const litres = 478 + (poll % 5);
      await tank.poll([litres]);
      expect(tank.row().value).toBe(`${litres} L`);
    }
    expect(tankFigures.one(tank.app.getState(), SERIAL)).toBe(stored);
  });

  test('shows a filling at the first poll that has risen by 1% of the tank', async () => {
    const tank = await startLive();
    await tank.poll(times(24, 480));
    await tank.poll(times(10, 0).map((_, poll) => 481 + poll));
    expect(tank.row().text).not.toContain('full in');
    await tank.poll([491]);
    expect(tank.row().text).toContain('full in');
  });

  test('tells of a burst that only polls show', async () => {
    const tank = await startLive();
    await tank.poll(times(12 * 12, 480));
    await tank.poll(times(36 * 12, 0).map((_, poll) => 480 - poll / 4));
    expect(tank.open()).toEqual(['Falling fast']);
    await tank.poll(times(50 * 12, 372));
    expect(tank.open()).toEqual([]);
  });

  test('shows a step and tells of it together, after five polls', async () => {
    const tank = await startLive();
    await tank.poll(times(4, 96));
    expect([tank.row().value, tank.notified()]).toEqual(['480 L', []]);
    await tank.poll([96]);
    expect(tank.row()).toMatchObject({
      value: '96 L',
      text: 'Tank low · 9.6% · less than a day left',
    });
    expect(tank.notified()).toEqual(['Tank low']);
  });

  test('tells of a slow crossing at its poll, and noise around it reads no history', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.poll([...times(9, 203), 202, 201, 199]);
    expect(tank.notified()).toEqual(['Tank low']);
    await tank.poll([199]);
    tank.platform.disk.bytesRead = 0;
    await tank.poll([201, 199, 202, 198, 201]);
    expect(tank.platform.disk.bytesRead).toBe(0);
  });

  test('dates a stored level, and never gives an old one as current', async () => {
    const tank = await startLive();
    tank.device.set({powerOff: true});
    await tank.restart(20 * DAY);
    await tank.pass(MINUTE);
    expect(tank.row()).toMatchObject({
      value: undefined,
      tone: 'muted',
      text: expect.stringMatching(/^480 L on 1\d Mar, /),
    });
    tank.device.heal();
    await tank.poll(times(30, 900));
    expect(tank.row()).toMatchObject({
      value: '900 L',
      text: expect.stringMatching(/^90%/),
    });
  });

  test.each([120, -120])(
    'a calibration by %d L changes only the litres',
    async offset => {
      const tank = await startLive();
      const {perDay} = tankFigures.one(tank.app.getState(), SERIAL);
      addCalibration(
        tank.app,
        SERIAL,
        'level',
        {time: Date.now(), value: 480},
        480 + offset,
      );
      await tank.poll(times(30 * 12, 480));
      expect(tank.row().value).toBe(`${480 + offset} L`);
      expect(
        tankFigures.one(tank.app.getState(), SERIAL).perDay.value,
      ).toBeCloseTo(perDay.value, 0);
      expect(tank.raised()).toEqual([]);
    },
  );

  test.each([0, 5 * DAY])(
    'has the same figures back when they are deleted, %d ms after the last reading',
    async away => {
      const tank = await startTank('L');
      await tank.setUp(THOUSAND, {high: 30}, {truckLitres: 600, leadDays: 2});
      await tank.log(fallingTo(480));
      tank.device.set({powerOff: true});
      await tank.restart(away);
      const said = () => [
        tankFigures.all(tank.app.getState()),
        tank.alerts(),
        tank.notified(),
      ];
      const before = said();
      expect(before[0][SERIAL].lowAt).toBeCloseTo(NOON + 5.83 * DAY, -7);
      tank.app.dispatch(tankFigures.drop(SERIAL));
      await tank.restart();
      expect(said()).toEqual(before);
    },
  );
});

describe('reminders', () => {
  const morningAfter = days =>
    startOfDay(NOON + days * DAY, localZone()) + 9 * HOUR;

  test('follow the estimate, outlast days away and go with the device', async () => {
    const tank = await startTank('L');
    const planned = async () => {
      await tank.pass(3 * SECOND);
      const {lowSoon, order} = tank.reminders();
      return [lowSoon, order];
    };
    await tank.setUp(THOUSAND);
    await tank.log(fallingTo(681));
    expect(await planned()).toEqual([morningAfter(10.02), undefined]);
    await tank.setUp(THOUSAND, {low: 44}, {leadDays: 1});
    expect(await planned()).toEqual([morningAfter(5.02), morningAfter(4.02)]);

    await tank.restart(3 * DAY);
    expect(await planned()).toEqual([morningAfter(5.02), morningAfter(4.02)]);

    removeDevice(tank.app, SERIAL, {withRecords: false});
    expect(await planned()).toEqual([undefined, undefined]);
    expect(tankSettings.one(tank.app.getState(), SERIAL)).toBeDefined();
    removeDevice(tank.app, SERIAL, {withRecords: true});
    expect(tankSettings.all(tank.app.getState())).toEqual({});
  });

  describe('of a tank that fills at 5% a minute', () => {
    const rising = (from, minutes) =>
      times(minutes * 12, 0).map((_, poll) =>
        Math.round(from + ((poll + 1) * 50) / 12),
      );

    async function startFilling() {
      const tank = await startTank('L');
      await tank.setUp(THOUSAND);
      await tank.log(fallingTo(500));
      await tank.poll(times(24, 500));
      const fullAt = Date.now() + 10 * MINUTE;
      await tank.poll(rising(500, 2));
      return {tank, fullAt};
    }

    test('warn once, two minutes before it is full', async () => {
      const {tank, fullAt} = await startFilling();
      expect(tank.row()).toMatchObject({
        value: '600 L',
        text: '60% · full in about 8 min',
      });
      const off = () =>
        Math.abs(tank.reminders().nearlyFull - (fullAt - 2 * MINUTE));
      expect(off()).toBeLessThan(30 * SECOND);
      await tank.poll([...rising(600, 8), ...times(24, 1000)]);
      expect(off()).toBeLessThan(20 * SECOND);
      expect(tank.platform.notifier.cancelled).not.toContain(
        `${SERIAL}/tank/nearlyFull`,
      );
      expect(tank.row().text).toBe('100% · about 21 days left');
    });

    test('are taken back when it stops short', async () => {
      const {tank} = await startFilling();
      await tank.poll(times(12, 600));
      expect(tank.reminders().nearlyFull).toBeUndefined();
    });
  });
});

test('a restore adds a size to a tank that has none, and changes no level', () => {
  const levels = {unit: 'L', low: 500, high: null};
  expect(
    tankSettings.merge(
      {setup: {shape: 'none'}, levels, leadDays: 2},
      {
        setup: THOUSAND,
        levels: {unit: '%', low: 5, high: 90},
        leadDays: 9,
        truckLitres: 700,
      },
    ),
  ).toEqual({setup: THOUSAND, levels, leadDays: 2, truckLitres: 700});
});
