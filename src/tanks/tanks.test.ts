import {
  SIMULATED_TANK,
  simulateTank,
  START,
} from 'analysis/tanks/testing/simulate';
import {deviceRemoved, devices, presenceChanged} from 'devices/state';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {localZone, startOfDay} from 'tools/zone';
import {seededRandom} from '../../bench/harness/measure';
import {exportPeriod} from 'charts/exportPeriod';
import {selectSeriesList} from 'history/selectors';
import {reviewTank} from './review';
import {tankFigures, tankSettings} from './state';
import {NOON, rowsUpTo, SERIAL, startTank} from './testing/rig';

jest.setTimeout(60_000);

const THOUSAND = {shape: 'capacity', capacityLitres: 1000};
const times = (count, value) => Array(count).fill(value);
/** Hourly litres over five days up to NOON, falling to `last` by 48 a day, from 06:00 to 22:00. */
function fallingTo(last) {
  let litres = last + 5 * 48;
  return rowsUpTo(NOON, HOUR, times(121, 0)).map(([time], row) => {
    const hour = new Date(time).getUTCHours();
    litres -= row > 0 && hour > 6 && hour <= 22 ? 3 : 0;
    return [time, litres];
  });
}
const rowsOf = ({times: at, values}) =>
  Array.from(at, (time, row) => [time, values[row].toFixed(2)]);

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
    expect(tank.glance().value).toBe('800 L');
    await tank.log(rows);
    expect(tank.raised()).toEqual([]);

    const list = selectSeriesList(tank.app.getState(), SERIAL);
    const saved = await exportPeriod(tank.app, SERIAL, list, {
      start: 0,
      end: NOON + 1,
    });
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
    expect(tank.glance().text).toBe('Needs tank setup');
    await tank.setUp({
      shape: 'horizontalFlat',
      dims: {diameterCm: 120, straightLengthCm: 250},
    });
    expect(tank.platform.notifier.shown).toMatchObject([
      {
        title: expect.stringContaining('Tank low'),
        body: 'The level fell to 553 L, below your low level of 20%.',
      },
    ]);
    expect(tank.glance()).toMatchObject({tone: 'alarm', value: '553 L'});
  });

  test('a false echo on the first poll after days away raises nothing', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.log(fallingTo(700));
    tank.clock.now += DAY;
    await tank.poll([50]);
    await reviewTank(tank.app, SERIAL);
    await tank.poll(times(9, 650));
    expect(tank.raised()).toEqual([]);
  });

  test.each([1, 2, 3])(
    'noise and spikes around the level alert once (seed %d)',
    async seed => {
      const random = seededRandom(seed);
      const noisy = (count, litres) =>
        times(count, 0).map(() =>
          random() < 0.02 ? random() * 1000 : litres + (random() - 0.5) * 30,
        );
      let tank = await startTank('L');
      await tank.setUp(THOUSAND);
      for (const litres of [230, 210, 200, 195, 205, 190, 215]) {
        await tank.poll(noisy(100, litres));
      }
      tank = await tank.restart();
      await tank.poll(noisy(100, 195));
      expect(tank.raised()).toEqual(['Tank low']);
      expect(tank.open()).toEqual(['Tank low']);
      expect(tank.platform.notifier.shown.slice(1)).toEqual([]);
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
      tank.clock.now += away;
      await tank.poll(times(9, 150));
      await tank.poll(times(40, 0).map((__, at) => 150 + at * 20));
      expect(tank.open()).toEqual([]);
      await tank.poll(times(12, 950));
      expect(tank.open()).toEqual(['Tank high']);
      expect(tank.glance().value).toBe('950 L');
    },
  );

  const hours = (end, ...runs) =>
    rowsUpTo(
      end,
      HOUR,
      runs.flatMap(([count, litres]) => times(count, litres)),
    );

  test('a low spell that came and went while the app was closed is told once', async () => {
    let tank = await startTank('L');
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
    tank.clock.now = NOON + 3 * DAY;
    await tank.poll(times(9, 900));
    await tank.log(rows);
    expect(tank.platform.notifier.shown).toMatchObject([
      {body: 'The level fell to 150 L, below your low level of 20%.'},
    ]);
    tank = await tank.restart();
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
        tank.clock.now += 2 * DAY;
        for (let reading = 0; reading < readings; reading++) {
          tank.clock.now += 10 * MINUTE;
          await tank.poll(times(6, percent), tank.clock.now);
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

  test('an unsteady sensor holds the alerts and says so', async () => {
    const random = seededRandom(4);
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    const wild = times(600, 0).map(() =>
      random() < 0.3 ? random() * 1000 : 700,
    );
    await tank.log(rowsUpTo(NOON, 10 * MINUTE, [...wild, ...times(6, 100)]));
    await tank.poll(times(9, 100));
    expect(tank.raised()).toEqual([]);
    expect(tank.glance()).toMatchObject({
      tone: 'warning',
      text: 'Sensor unsteady · 10%',
    });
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

describe('the Devices list', () => {
  test('shows live litres, percent and days, and reads no history between reviews', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.log(fallingTo(480));
    await tank.poll(times(5, 480));
    expect(tank.glance()).toMatchObject({
      value: '480 L',
      text: '48% · about 10 days left',
    });
    const before = tankFigures.all(tank.app.getState());
    await tank.poll(times(30, 720));
    expect(tank.glance()).toMatchObject({
      value: '720 L',
      text: '72% · about 15 days left',
    });
    expect(tankFigures.all(tank.app.getState())).toBe(before);
  });

  test('dates a stored level, and never gives an old one as current', async () => {
    const before = await startTank('L');
    await before.setUp(THOUSAND);
    await before.log(fallingTo(480));
    await before.poll(times(5, 480));
    before.app.dispatch(presenceChanged({serial: SERIAL, online: false}));
    expect(before.glance()).toMatchObject({
      tone: 'muted',
      text: expect.stringMatching(/^480 L on 1\d Mar, /),
    });

    before.clock.now += 20 * DAY;
    before.platform.disk.bytesRead = 0;
    const tank = await before.restart();
    expect(tank.glance().value).toBeUndefined();
    await tank.poll([900]);
    expect(tank.glance()).toMatchObject({value: '900 L', text: '90%'});
    expect(tank.platform.disk.bytesRead).toBe(0);
  });
});

describe('the reminder', () => {
  const morningAfter = days =>
    startOfDay(NOON + days * DAY, localZone()) + 9 * HOUR;
  const moments = tank =>
    [...tank.platform.notifier.scheduled.values()].map(({at}) => at);

  test('follows the estimate, outlasts days away and goes with the device', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.log(fallingTo(681));
    expect(moments(tank)).toEqual([morningAfter(10.02)]);
    await tank.setUp(THOUSAND, {low: 44});
    expect(moments(tank)).toEqual([morningAfter(5.02)]);

    tank.clock.now += 3 * DAY;
    await reviewTank(tank.app, SERIAL);
    expect(moments(tank)).toEqual([morningAfter(5.02)]);

    tank.app.dispatch(devices.drop(SERIAL));
    tank.app.dispatch(deviceRemoved({serial: SERIAL, withRecords: false}));
    expect(moments(tank)).toEqual([]);
    expect(tankSettings.one(tank.app.getState(), SERIAL)).toBeDefined();
    tank.app.dispatch(deviceRemoved({serial: SERIAL, withRecords: true}));
    expect(tankSettings.all(tank.app.getState())).toEqual({});
  });
});
