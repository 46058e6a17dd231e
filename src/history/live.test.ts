import {displayOf} from 'analysis/display';
import {selectReadings} from './readings';
import {addCalibration} from './choices';
import {offsetText} from './offsetText';
import {saveLivePoints} from './record';
import {selectCalibrations} from './selectors';
import {calibrations} from './state';
import {
  ALL_TIME,
  at,
  csv,
  gapsOf,
  pairs,
  SERIAL,
  startHistory,
  written,
} from './testing/rig';

async function withLogAndPolls(log, polls) {
  const running = await startHistory();
  pairs(polls).forEach(([minute, value]) => running.poll(minute, value));
  await running.take('a.csv', csv(log));
  return {...running, series: await running.read('temp')};
}

describe('live points', () => {
  test('all count, and are marked where the log covers the time', async () => {
    const {series} = await withLogAndPolls(
      '0:5 10:5 20:5 100:5 110:5',
      '5:6 25:6 60:6 61:6 105:6 121:6',
    );
    expect(written(series)).toBe(
      '0:5 5:6 10:5 20:5 25:6 60:6 61:6 100:5 105:6 110:5 121:6',
    );
    expect(series.extra.join('')).toBe('01001000100');
    // The row of minute 120 has not been read, so the last one does not reach the poll after it.
    expect(gapsOf(series)).toEqual([
      [30, 60],
      [62, 100],
      [expect.closeTo(114.4), 121],
    ]);
  });

  test("open no gap, and leave the log's last hold whole", async () => {
    const {series} = await withLogAndPolls('0:5 10:5 20:5', '1:9 10:9 21:9');
    expect(written(series)).toBe('0:5 1:9 10:5 20:5 21:9');
    expect(gapsOf(series)).toEqual([]);
    expect(series.times[4] + series.intervals[4]).toBe(at(30));
    expect(series.conflicts).toEqual([{time: at(10), value: 9}]);
  });

  test("keep each minute's extremes with no gap between, written or not", async () => {
    const {poll, read, app, restart} = await startHistory();
    for (let step = 0; step < 12 * 20; step++) {
      poll(step / 12, {0: 4, 23: 3, 126: 7}[step] ?? 5);
    }
    const series = await read('temp');
    expect(series.times).toHaveLength(24);
    expect(series.times[23]).toBe(at(239 / 12));
    expect([Math.min(...series.values), Math.max(...series.values)]).toEqual([
      3, 7,
    ]);
    expect(gapsOf(series)).toEqual([]);
    await saveLivePoints(app, SERIAL);
    expect(await (await restart()).read('temp')).toEqual(series);
  });

  test('of a slow sensor show no gap, but time with the phone away does', async () => {
    const {poll, read} = await startHistory();
    for (let minute = 0; minute <= 200; minute += minute === 30 ? 170 : 1) {
      poll(minute, 5, {readingAt: at(minute - (minute % 10))});
    }
    expect(gapsOf(await read('temp'))).toEqual([[40, 200]]);
  });

  test('with a frozen time are one point, and a gap once it thaws', async () => {
    const first = await startHistory();
    first.poll(120, 60, {readingAt: at(0)});
    const {poll, read} = await first.restart();
    for (let minute = 121; minute < 130; minute++) {
      poll(minute, 60, {readingAt: at(0)});
    }
    expect(written(await read('temp'))).toBe('0:60');
    poll(130, 61);
    expect(gapsOf(await read('temp'))).toEqual([[1, 130]]);
  });

  test('leave out what the poller blanked, keep what it believed, and come out in °C', async () => {
    const {poll, read, app} = await startHistory();
    const shown = () => selectReadings(app.getState(), SERIAL);
    poll(0, null);
    expect(shown()[0].value).toBeNull();
    poll(1, -127);
    expect(shown()[0].value).toBe(-127);
    poll(2, 41, {unit: 'deg F'});
    expect(shown()).toMatchObject([{value: 5, unit: '°C'}]);
    expect(shown()).toBe(shown());
    expect(written(await read('temp'))).toBe('1:-127 2:5');
  });
});

describe('a calibration', () => {
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(at(60)));
  afterEach(() => jest.restoreAllMocks());

  test('against 60 °F shows 60.0 °F and an offset of +1.0 °F', async () => {
    const {poll, app} = await startHistory();
    const display = displayOf('°C', '°F');
    poll(59, 15);
    addCalibration(
      app,
      SERIAL,
      'temp',
      {time: at(59), value: 15},
      display.fromShown(60),
    );
    expect(display.text(selectReadings(app.getState(), SERIAL)[0].value)).toBe(
      '60.0 °F',
    );
    const [{offset}] = selectCalibrations(app.getState(), SERIAL, 'temp');
    expect(offsetText(offset, display)).toBe('+1.0 °F');
  });

  test('replaces the one before from its own time, and leaves the past', async () => {
    const {app, read, poll} = await withLogAndPolls(
      '0:5 10:5 20:5 30:5',
      '50:5',
    );
    addCalibration(app, SERIAL, 'temp', {time: at(10), value: 5}, 4.5);
    addCalibration(app, SERIAL, 'temp', {time: at(30), value: 5}, 4);
    poll(51, 5);
    expect(
      selectCalibrations(app.getState(), SERIAL, 'temp').map(
        ({offset}) => offset,
      ),
    ).toEqual([-0.5, -1]);
    expect(selectReadings(app.getState(), SERIAL)[0].value).toBe(4);
    expect(written(await read('temp'))).toBe(
      '0:5 10:4.5 20:4.5 30:4 50:4 51:4',
    );
    expect(written(await read('temp', ALL_TIME, {raw: true}))).toBe(
      '0:5 10:5 20:5 30:5 50:5 51:5',
    );
  });

  test('applies to live points and logged rows alike', async () => {
    const {app, read} = await withLogAndPolls('0:5 10:5', '5:7.5');
    addCalibration(app, SERIAL, 'temp', {time: at(5), value: 7.5}, 8.5);
    expect(written(await read('temp'))).toBe('0:5 5:8.5 10:6');
  });

  test('from a backup never changes the offset that this phone uses', () => {
    const made = (key, ...times) =>
      times.map(from => ({key, from, offset: from, madeAt: from}));
    const {merge} = calibrations;
    expect(merge(made('a', 2), made('a', 1, 3))).toEqual(made('a', 2));
    expect(merge(made('a', 2), made('a', 1, 2, 3))).toEqual(made('a', 1, 2));
    expect(merge(made('a', 2), made('b', 3))).toEqual([
      ...made('a', 2),
      ...made('b', 3),
    ]);
  });
});
