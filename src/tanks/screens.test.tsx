import {act, screen} from '@testing-library/react-native';
import {
  SIMULATED_TANK,
  simulateTank,
  START,
} from 'analysis/tanks/testing/simulate';
import {syncNow} from 'history/sync';
import {settingsChanged} from 'storage/preferences';
import {addCalibration} from 'history/choices';
import {selectSeriesList} from 'history/selectors';
import {setLimit} from 'monitors/limits/limits';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {open, pick, press, showApp, type} from 'coldChain/testing/screens';
import {tankSettings} from './state';
import {
  fallingTo,
  logOf,
  NOON,
  rowsOf,
  rowsUpTo,
  SERIAL,
  startTank,
  THOUSAND,
  times,
} from './testing/rig';

jest.setTimeout(120_000);

async function show(tank, route = 'DeviceDetail', params = {}) {
  await showApp(tank);
  await open(route, {serial: SERIAL, ...params});
}
const sees = text => expect(screen.getByText(text)).toBeTruthy();
const lacks = text => expect(screen.queryByText(text)).toBeNull();
const saved = tank => tankSettings.one(tank.app.getState(), SERIAL);
const lastShared = ({platform}) =>
  Buffer.from(platform.sharing.shared.at(-1).bytes)
    .toString()
    .trim()
    .split('\r\n');

describe('setup', () => {
  test('a tank in cm is set up from Device Detail, then drawn and found low', async () => {
    const tank = await startTank('cm');
    await tank.poll(times(5, 100));
    await show(tank);
    await press('Set up tank');
    await press('Measure its shape');
    await press(/Lying, flat ends/, 'radio');
    await type('Diameter', '120');
    await type('Straight length', '0');
    await press('Save');
    sees('Must be more than 0');
    sees('Choose one');

    await type('Straight length', '250,0');
    sees('Holds 2,827 L');
    await press(/Distance down/, 'radio');
    await type('Sensor to tank bottom', '130');
    sees(/That is 553 L, 20% full/);
    await press('Save');

    sees('Tank low');
    expect(screen.getByLabelText('The tank, 20% full')).toBeTruthy();
    sees('2,275 L');
    sees(/Days left unknown. Too little data/);
  });

  test('two linked tanks are entered from a US label, and shown in its units', async () => {
    const tank = await startTank('in');
    await tank.poll(times(5, 31.5));
    await show(tank);
    await press('Set up tank');
    await type('Capacity', '500');
    await press('US gal', 'radio');
    await press('Feet and inches', 'radio');
    await type('Height when full', `5'3"`);
    await type('Number of tanks', '2');
    await press(/Depth of the water/, 'radio');
    sees(`The device reads 2'7.5" now. That is 500 US gal, 50% full.`);
    await press('Save');
    expect(screen.getAllByText('500 US gal')).toHaveLength(2);

    await press(/^Tank setup/);
    await press('Litres', 'radio');
    expect(screen.getByLabelText('Capacity').props.value).toBe('1892.71');
    await press('Save');
    expect(saved(tank).setup).toEqual({
      shape: 'capacity',
      capacityLitres: 1892.705892,
      heightCm: 160.02,
      count: 2,
    });
  });

  test('a plain gal is asked about once', async () => {
    const tank = await startTank('gal');
    await tank.poll(times(5, 184));
    await show(tank);
    await press('US gallons');
    sees('697 L');
    await press('Set a low level');
    await type('Low level', '100');
    await press('Save');
    lacks('Which gallons?');
    sees('697 L');
  });

  test('that answer also holds for the raw readings, and for a limit set before it', async () => {
    const tank = await startTank('gal');
    await tank.poll(times(15, 184));
    const limit = {reading: 'level', low: 150, high: null, delayMin: 0};
    setLimit(tank.app, SERIAL, {...limit, unit: 'gal'});
    await show(tank);
    await press('Imperial gallons');
    expect(selectSeriesList(tank.app.getState(), SERIAL)).toMatchObject([
      {unit: 'imp gal'},
    ]);
    await act(() => tank.poll(times(15, 140)));
    expect(tank.platform.notifier.shown).toMatchObject([
      {body: expect.stringMatching(/ 636(\.\d)? L.* 68[12](\.\d)? L/)},
    ]);
  });

  test('a calibrated level is marked so', async () => {
    const tank = await startTank('L');
    await tank.poll(times(15, 480));
    await show(tank);
    lacks('Calibrated');
    await act(async () => {
      addCalibration(
        tank.app,
        SERIAL,
        'level',
        {time: Date.now(), value: 480},
        500,
      );
      await tank.poll(times(6, 480));
    });
    sees('500 L');
    sees('Calibrated');
  });

  test('a tank in percent needs no setup, and Back asks before dropping a capacity', async () => {
    const tank = await startTank('%');
    await tank.poll([62]);
    await show(tank);
    expect(screen.getByLabelText('The tank, 62% full')).toBeTruthy();
    await press(/Give its size to see how much/);
    await type('Capacity', '5000');
    await press('Back');
    await press('Keep editing');
    expect(saved(tank)).toBeUndefined();
    await press('Save');
    sees('3,100 L');
  });

  test('a setup that cannot be stored is not called saved, and is stored later', async () => {
    const tank = await startTank('%');
    await tank.poll([62]);
    await show(tank, 'TankSetup');
    await type('Capacity', '5000');
    tank.platform.storage.failing = 'writes';
    await press('Save');
    lacks('Tank saved');
    tank.platform.storage.failing = false;
    await act(() => tank.pass(11_000));
    expect([...tank.platform.storage.entries.keys()]).toContain(
      `tankSettings/${SERIAL}`,
    );
  });

  test('litres with no size ask for a low level, which is kept when the size comes', async () => {
    const tank = await startTank('L');
    await tank.poll(times(5, 452));
    expect(tank.row().text).toBe('No low level set');
    await show(tank);
    await press('Set a low level');
    await type('Low level', '500');
    await press('Save');
    lacks('No low level');
    await press(/^Tank setup/);
    await type('Capacity', '2000');
    await press('Save');
    expect(saved(tank).levels).toEqual({unit: 'L', low: 500, high: null});
    expect([tank.open(), tank.notified()]).toEqual([
      ['Tank low'],
      ['Tank low'],
    ]);
  });

  test('a capacity that the readings exceed is queried', async () => {
    const tank = await startTank('L');
    await tank.log(fallingTo(2426));
    await show(tank, 'TankSetup');
    await type('Capacity', '2000');
    await press('Save');
    sees(
      'The device has read 2,666 L, which lies outside a tank of this size.',
    );
    await press('Keep editing');
    expect(saved(tank)).toBeUndefined();
    await press('Save');
    await press('Save anyway');
    expect(saved(tank).setup.capacityLitres).toBe(2000);
  });

  test('a low level under the outlet is queried, and is never reached later than empty', async () => {
    const tank = await startTank('cm');
    await tank.log(
      fallingTo(1080).map(([time, litres]) => [time, litres / 10]),
    );
    await show(tank);
    await press('Set up tank');
    await type('Capacity', '2000');
    await type('Height when full', '200');
    await press(/Depth of the water/, 'radio');
    lacks('Outlet height');
    await press(/^More/);
    await type('Outlet height', '60');
    await press('Save');
    sees(
      'The outlet runs dry at 600 L, before the low level of 400 L is reached.',
    );
    await press('Save anyway');
    sees('about 10 days left');
    sees('around 26 Mar 2026');
  });
});

describe('Device Detail', () => {
  test('shows one level figure through a step', async () => {
    const tank = await startTank('L');
    await tank.setUp({shape: 'capacity', capacityLitres: 2500}, {low: null});
    await tank.poll(times(9, 2000));
    await show(tank);
    for (let poll = 0; poll < 6; poll++) {
      await act(() => tank.poll([300]));
      expect(screen.getAllByText(/^(2,000|300) L$/)).toHaveLength(1);
    }
    sees('300 L');
    await press(/^Sensor readings/);
    sees('Alert limits');
  });

  test('stays on while the tank fills, and gives the rate in place of days left', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.log(fallingTo(700));
    await tank.poll(times(24, 700));
    await show(tank);
    const fill = from =>
      act(() =>
        tank.poll(times(30, 0).map((_, poll) => from + ((poll + 1) * 50) / 12)),
      );
    await fill(700);
    sees('50 L a minute');
    sees(/^full in about [34] min$/);
    lacks(/days left/);
    expect(tank.platform.feedback.awake).toBe(1);
    await fill(825);
    sees('Nearly full');
    await act(() => tank.poll(times(18, 950)));
    sees('about 20 days left');
    expect(tank.platform.feedback.awake).toBe(0);
  });

  test('gives hours left for a tank that is pumped twice a day', async () => {
    const tank = await startTank('%');
    const rows = rowsUpTo(NOON, 10 * MINUTE, times(8 * 144, 0));
    await tank.log(
      rows.map(([time]) => [
        time,
        (98 - (55 * ((time + 6 * HOUR) % (12 * HOUR))) / (12 * HOUR)).toFixed(
          1,
        ),
      ]),
    );
    await tank.poll([70.5]);
    await show(tank);
    sees(/^about 1[56] hours left$/);
    sees('1.1 tankfuls a day');
    lacks('Likely to run low');
  });

  test('says by when to order, and from when a load fits', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND, {}, {truckLitres: 560, leadDays: 3});
    await tank.log(fallingTo(680));
    await show(tank);
    sees('around 26 Mar 2026');
    sees('by 23 Mar 2026');
    sees('A load of 560 L fits');
    sees('from about 21 Mar 2026');
  });
});

describe('the Tank screen', () => {
  test('gives use and refills, and exports each day', async () => {
    const tank = await startTank('L');
    await tank.setUp({shape: 'capacity', capacityLitres: 2500});
    await tank.log(
      rowsUpTo(NOON, DAY, [2100, 2080, 2060, 2460, 2440, 2420, 2400]),
    );
    await show(tank, 'Tank');
    sees('20 L a day');
    sees('+400 L');
    sees(/Needs three nights/);

    await press(/Export daily use/);
    sees(/Daily use 2026-03-10 to 2026-03-16\.csv/);
    await press('Share');
    expect(lastShared(tank)).toHaveLength(8);
    expect(lastShared(tank).slice(0, 3)).toEqual([
      'Date,Used (L),Inflow (L),Note',
      '2026-03-10,10,0,Part of the day',
      '2026-03-11,20,0,',
    ]);

    await act(async () =>
      tank.app.dispatch(
        settingsChanged(tank.app.getState(), {volumeUnit: 'imp gal'}),
      ),
    );
    sees('4.4 imp gal a day');
    await press(/Export daily use/);
    await press('Share');
    expect(lastShared(tank)[0]).toBe(
      'Date,Used (imp gal),Inflow (imp gal),Note',
    );
    expect(lastShared(tank)[2]).toBe('2026-03-11,4.4,0,');
  });

  test('gives the figures and the CSV of the period chosen', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    await tank.log(
      rowsUpTo(
        NOON,
        HOUR,
        times(480, 0).map((_, hour) => 990 - hour),
      ),
    );
    await show(tank, 'Tank');
    await press('7 days', 'radio');
    sees(/over the 7 days shown/);
    await press(/Export daily use/);
    sees(/Daily use 2026-03-10 to 2026-03-16\.csv/);

    await press('Dates', 'radio');
    await pick('First day', '2026-03-02');
    await pick('Last day', '2026-03-03');
    await press('Show');
    sees(/^48 L over the 2 days shown/);
    lacks('Share');
    await press(/Export daily use/);
    sees(/Daily use 2026-03-02 to 2026-03-03\.csv/);
  });

  test('opens a refill, holds it against the bill, shares that and backs it up', async () => {
    const tank = await startTank('L');
    await tank.setUp(THOUSAND);
    const filledAt = NOON - DAY - 5 * HOUR;
    const rows = rowsUpTo(NOON, 5 * MINUTE, times(900, 0)).map(([time]) => [
      time,
      696 +
        304 * Math.min(1, Math.max(0, (time - filledAt) / (10 * MINUTE) + 0.5)),
    ]);
    await tank.log(rows);
    await show(tank, 'Tank');
    await press(/^\+304 L/);
    sees('696 L');
    sees('15 Mar 2026, 06:55');
    await type('Billed amount', '1,350');
    await press('Share');
    sees(/1350.*1\.35/);
    await type('Billed amount', '350');
    sees('46 L less than billed');
    await press('Share');
    expect(lastShared(tank).slice(0, 9)).toEqual([
      'Tank: Garden tank (T-1)',
      expect.stringMatching(/^Measured: 304 L ± [\d.]+ L$/),
      'Before: 696 L',
      'After: 1,000 L',
      'Started: 15 Mar 2026, 06:55',
      expect.stringMatching(/^Ended: 15 Mar 2026, 07:0[5-9]$/),
      'Time zone: UTC',
      'Billed amount: 350 L',
      'Difference: 46 L less than billed. That is more than the margin.',
    ]);

    screen.unmount();
    await tank.moveToNewPhone();
    await show(tank, 'Tank');
    sees(/^15 Mar 2026, 07:0\d · Billed 350 L$/);
    await press(/^\+304 L/);
    await type('Billed amount', '');
    await press('Save');
    lacks(/Billed 350/);
  });

  test.each([
    [6, /^Possible leak: [56](\.\d)? L an hour/],
    [0, /^The level has not fallen steadily/],
  ])(
    'shows the nights only as the evidence of a leak (%d L an hour)',
    async (leak, finding) => {
      const tank = await startTank('cm', START);
      await tank.setUp(SIMULATED_TANK);
      await tank.log(
        rowsOf(simulateTank(7, {days: 8, leak: () => leak}).series),
      );
      await show(tank, 'Tank');
      sees(finding);
      sees(/A leak slower than about/);
      expect(
        screen.queryAllByText(/^Steady fall, |^No clear fall/).length > 2,
      ).toBe(leak > 0);
    },
  );

  test('gives calendar months, this one against the last, and all tanks together', async () => {
    const tank = await startTank('L');
    const first = Date.UTC(2026, 0, 20);
    const march = Date.UTC(2026, 2);
    const hours = rowsUpTo(NOON, HOUR, times((NOON - first) / HOUR + 1, 0));
    const falling = (before, since) =>
      hours.map(([time]) => [
        time,
        5000 -
          (before * (Math.min(time, march) - first) +
            since * Math.max(0, time - march)) /
            HOUR,
      ]);
    await tank.log(falling(2, 3));
    const second = await tank.addSaved({
      kind: 'tank',
      tankUnit: 'L',
      name: 'Barn',
    });
    second.setReadings([
      {key: 'level', label: 'Level', value: null, unit: 'L'},
    ]);
    second.setFiles({'level.csv': logOf('L', falling(1, 1))});
    await tank.addSaved({
      kind: 'tank',
      tankUnit: '%',
      name: 'Roof',
      logDays: 3,
    });
    await tank.pass(MINUTE);
    await tank.finish(syncNow(tank.app, second.serial));
    await show(tank, 'Tank');
    await press('Use by month');
    sees(/^1,11\d L$/);
    sees('50% more than last month');
    sees(/^74\d L by this time in Feb 2026$/);
    sees('1,344 L');
    sees('Jan 2026 (part)');
    sees(/^1,48\d L$/);
    sees('2,016 L');
    expect(screen.getAllByText('No figure for Roof.')).toHaveLength(2);
  });
});
