import fc from 'fast-check';
import {createHash} from 'node:crypto';
import {deviceRemoved} from 'devices/state';
import {HOUR} from 'tools/time';
import {eventually, startTestSite} from '../../test/app';
import {choose, correctColumn} from './choices';
import {mergePrimaryFile, withPrimaryFiles} from './primaryFiles';
import {selectDeviceZone, selectSeriesList, selectSync} from './selectors';
import {listSources} from './sources';
import {historyChanged} from './state';
import {
  at,
  csv,
  gapsOf,
  LOGGED,
  SERIAL,
  startHistory,
  T0,
  written,
} from './testing/rig';

const rowsBetween = (from, to) =>
  Array.from({length: to - from}, (_, n) => [
    (from + n) * 10,
    ((from + n) * 7) % 31,
  ]);
const asText = rows => rows.map(row => row.join(':')).join(' ');

test('overlapping files, one of them taken twice, give each reading once', async () => {
  const {take, read, app} = await startHistory();
  await take('a.csv', csv('0:5 10:9 20:9'), 1);
  await take('b.csv', csv('20:9 30:10 40:5'), 2);
  const changes = [];
  app.listen({
    actionCreator: historyChanged,
    effect: change => changes.push(change),
  });
  await take('a.csv', csv('0:5 10:9 20:9'), 1);
  expect(written(await read())).toBe('0:5 10:9 20:9 30:10 40:5');
  expect(changes).toEqual([]);
});

test('where files disagree both rows are kept and the later stands, whichever came first', async () => {
  const {take, read} = await startHistory();
  await take('b.csv', csv('10:7 20:7'), 2);
  await take('a.csv', csv('0:5 10:5'), 1);
  expect(written(await read())).toBe('0:5 10:7 20:7');
  expect((await read()).conflicts).toEqual([{time: at(10), value: 5}]);
});

test('a file that the device rewrote stands, and what its earlier versions said is kept', async () => {
  const {take, read} = await startHistory();
  for (const [date, value] of [5, 9, 5].entries()) {
    await take('a.csv', csv(`${date}:1 10:${value} ${20 + date}:1`), date);
  }
  const series = await read(LOGGED, {start: at(10), end: at(11)});
  expect(written(series)).toBe('2:1 10:5');
  expect(series.conflicts).toEqual([{time: at(10), value: 9}]);
});

test("a new file's only row holds as long as the rows before it", async () => {
  const {take, read} = await startHistory();
  await take('a.csv', csv('0:5 10:5'));
  await take('b.csv', csv('20:5'));
  const series = await read(LOGGED, {start: at(25), end: at(99)});
  expect(series.times[0] + series.intervals[0]).toBe(at(30));
});

test('a period brings the reading before it, and holds to its end', async () => {
  const {take, read} = await startHistory();
  await take('a.csv', csv('0:1 10:2'));
  await take('b.csv', csv('20:3 30:4 50:5 60:6'));
  const series = await read(LOGGED, {start: at(15), end: at(45)});
  expect(written(series)).toBe('10:2 20:3 30:4');
  expect(series.times[2] + series.intervals[2]).toBe(at(45));
  expect(written(await read(LOGGED, {start: at(900), end: at(999)}))).toBe(
    '60:6',
  );
  expect(written(await read('unknown'))).toBe('');
});

test('each file keeps its own interval, its gaps and its conflicting rows', async () => {
  const {take, read} = await startHistory();
  await take('fast.csv', csv('0:5 1:5 2:9 2:5 3:5 20:5'));
  await take('slow.csv', csv('21:5 81:5 141:5'));
  const series = await read();
  expect(gapsOf(series)).toEqual([[4, 20]]);
  expect(series.conflicts).toEqual([{time: at(2), value: 9}]);
});

test('a grown file replaces its shorter self, under a new name too', async () => {
  const {take, read, app} = await startHistory();
  const whole = csv('0:5 10:6 20:7 30:8.5') + 'junk,1\n';
  await take('log.csv', csv('0:5 10:6'), 1);
  await take('log.csv', whole.slice(0, whole.indexOf('8.5') + 1), 2);
  await take('log.1.csv', whole, 3);
  await take('log.csv', csv('40:9 50:9'), 4);
  expect(written(await read())).toBe('0:5 10:6 20:7 30:8.5 40:9 50:9');
  expect(
    await listSources(app, SERIAL, {start: at(0), end: at(40)}),
  ).toMatchObject([
    {
      name: 'log.1.csv',
      length: Buffer.byteLength(whole),
      skipped: 1,
      sha256: createHash('sha256').update(whole).digest('hex'),
    },
  ]);
});

const RING = 200;
const SHAPES = {
  'oldest first': rows => csv(rows),
  'newest first': rows => csv([...rows].reverse()),
  'overwritten in place': rows =>
    csv([...rows].sort((a, b) => (a[0] % (RING * 10)) - (b[0] % (RING * 10)))),
  'under a title that changes': rows => `Export ${rows[0][0]}\n${csv(rows)}`,
  'as JSON': rows =>
    JSON.stringify({
      rows: rows.map(([minute, value]) => ({
        time: at(minute),
        'Temp (°C)': value,
      })),
    }),
  'as UTF-16': rows => Buffer.from(`\ufeff${csv(rows)}`, 'utf16le'),
};

test.each(Object.entries(SHAPES))(
  'a ring buffer %s loses nothing, and only enough versions stay to hold each row',
  async (_, shape) => {
    const {take, read, app, disk} = await startHistory();
    for (let sync = 0; sync < 30; sync++) {
      await take('ring', shape(rowsBetween(sync * 3, sync * 3 + RING)), sync);
    }
    const all = rowsBetween(0, 87 + RING);
    expect(written(await read())).toBe(asText(all));
    expect(await listSources(app, SERIAL)).toMatchObject([
      {modifiedAt: 0},
      {modifiedAt: 29},
    ]);
    expect(disk.usedBytes()).toBeLessThan(2 * shape(all).length + 4000);
  },
);

test('files give the same history in any order, any number of times', async () => {
  const files = [
    ['ring.csv', csv(rowsBetween(0, 12)), 1],
    ['ring.csv', csv(rowsBetween(0, 20)), 2],
    ['ring.csv', csv(rowsBetween(8, 28)), 4],
    ['ring.csv', csv(rowsBetween(22, 42)), 6],
    ['ring.csv', csv(rowsBetween(60, 70)), 7],
    ['older.csv', csv('50:99 60:99 70:99'), 0],
    ['between.csv', csv('100:88 110:88 120:88'), 3],
    ['newer.csv', csv('300:77 310:77 320:77'), 9],
    ['twin.csv', csv('310:66 320:66'), 9],
  ];
  const site = await startTestSite();
  const historyOf = async list => {
    const {take, read} = await startHistory({site});
    for (const file of list) {
      await take(...file);
    }
    return read();
  };
  const expected = await historyOf(files);
  expect(expected.times).toHaveLength(52);
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(files, {minLength: files.length}),
      fc.shuffledSubarray(files),
      async (order, again) =>
        expect(await historyOf([...order, ...again])).toEqual(expected),
    ),
    {seed: 5, numRuns: 25},
  );
});

test('a file that is no log leaves nothing behind', async () => {
  const {take, disk} = await startHistory();
  expect(await take('notes.txt', 'Probe: passed\n')).toBe(false);
  expect(await take('empty.csv', '')).toBe(false);
  expect(disk.paths()).toEqual([]);
});

test('the date order is asked once, and the zone rebuilds the history', async () => {
  const {take, read, app} = await startHistory();
  choose(app, SERIAL, {zone: 'UTC'});
  await take(
    'a.csv',
    'Time,Temp (°C)\n02/03/2026 00:00,5\n02/03/2026 00:10,6\n',
  );
  expect(selectSync(app.getState(), SERIAL).question).toEqual({
    about: 'dateOrder',
    fileName: 'a.csv',
    orders: ['dmy', 'mdy'],
  });
  expect(selectSeriesList(app.getState(), SERIAL)).toEqual([]);

  choose(app, SERIAL, {dateOrder: 'dmy'});
  expect(written(await read())).toBe('0:5 10:6');
  expect(selectSync(app.getState(), SERIAL).question).toBeNull();

  choose(app, SERIAL, {zone: '-02:00'});
  expect((await read()).times[0]).toBe(T0 + 2 * HOUR);
  expect(selectDeviceZone(app.getState(), SERIAL).name).toBe('-02:00');
});

test('a file that grows until its dates show their order needs no answer', async () => {
  const {take, read, app} = await startHistory();
  choose(app, SERIAL, {zone: 'UTC'});
  const start = 'Time,Temp (°C)\n03/02/2026 00:00,5\n03/02/2026 00:10,6\n';
  await take('a.csv', start, 1);
  await take('a.csv', `${start}03/13/2026 00:00,7\n`, 2);
  expect(selectSync(app.getState(), SERIAL).question).toBeNull();
  expect(written(await read())).toBe('0:5 10:6 15840:7');
  expect(await listSources(app, SERIAL)).toHaveLength(1);
});

test('a ring buffer that turns over many times takes about the room of its rows', async () => {
  const {take, read, disk} = await startHistory();
  for (let sync = 0; sync < 100; sync++) {
    await take('ring', csv(rowsBetween(sync * 10, sync * 10 + 200)), sync);
  }
  const all = rowsBetween(0, 1190);
  expect(written(await read())).toBe(asText(all));
  expect(disk.usedBytes()).toBeLessThan(1.5 * csv(all).length);
});

test('a temperature has no unit until it is confirmed, and is then in °C', async () => {
  const {take, read, app, poll} = await startHistory();
  poll(100, 5);
  await take('a.csv', csv('0:41 10:46.4', 'Time,Temp'));
  const list = () =>
    selectSeriesList(app.getState(), SERIAL).map(({key, unit}) => [key, unit]);
  expect(list()).toEqual([
    ['temp', '°C'],
    ['log:Temp', null],
  ]);
  expect(selectSync(app.getState(), SERIAL).question).toMatchObject({
    about: 'unit',
  });

  correctColumn(app, SERIAL, {column: 'Temp', kind: 'temperature', unit: '°F'});
  expect(list()).toEqual([['temp', '°C']]);
  expect(written(await read('temp'))).toBe('0:5 10:8 100:5');
});

test('a start reads no history, and lists it all the same', async () => {
  const first = await startHistory();
  await first.take('a.csv', csv('0:5 10:6'));
  first.disk.bytesRead = 0;
  const {app, disk, read} = await first.restart();
  expect(selectSeriesList(app.getState(), SERIAL)).toEqual([
    {
      key: LOGGED,
      label: 'Temp',
      kind: 'temperature',
      unit: '°C',
      first: at(0),
      last: at(10),
    },
  ]);
  expect(disk.bytesRead).toBe(0);
  expect(written(await read())).toBe('0:5 10:6');
});

test('removing a device keeps its history unless its records go too', async () => {
  const {take, read, app, disk, poll} = await startHistory();
  poll(30, 7);
  await take('a.csv', csv('0:5 10:6'));
  app.dispatch(deviceRemoved({serial: SERIAL, withRecords: false}));
  expect(written(await read('temp'))).toBe('0:5 10:6 30:7');
  app.dispatch(deviceRemoved({serial: SERIAL, withRecords: true}));
  await eventually(() => expect(disk.paths()).toEqual([]));
  expect(app.getState().historySummaries).toEqual({});
  expect(app.getState().historyChoices).toEqual({});
});

test("another phone's files merge without loss or doubles", async () => {
  const [mine, theirs] = [await startHistory(), await startHistory()];
  await mine.take('log.csv', csv('0:1 10:2'), 1);
  await theirs.take('log.csv', csv('0:1 10:2 20:3'), 2);
  [50, 51].forEach(minute => mine.poll(minute, 4));
  [51, 52].forEach(minute => theirs.poll(minute, 4));
  await withPrimaryFiles(mine.app, SERIAL, async () => {});
  const restore = () =>
    withPrimaryFiles(theirs.app, SERIAL, async files => {
      for (const {path, about} of files) {
        await mine.disk.write('restored', await theirs.disk.read(path));
        await mergePrimaryFile(mine.app, SERIAL, {path: 'restored', about});
      }
    });
  await restore();
  const used = mine.disk.usedBytes();
  await restore();
  expect(mine.disk.usedBytes()).toBe(used);
  expect(written(await mine.read('temp'))).toBe('0:1 10:2 20:3 50:4 51:4 52:4');
});

test('rows with no reading are counted for the series asked for, also where a file has no others', async () => {
  const {take, app} = await startHistory();
  const header = 'Time,Temp (°C),Humidity (%RH)';
  await take(
    'a.csv',
    csv(
      [
        [0, 5, ''],
        [10, -127, 50],
        [20, '', 51],
        [30, 6, 52],
      ],
      header,
    ),
    1,
  );
  await take(
    'b.csv',
    csv(
      [
        [40, -127, 50],
        [50, -127, 50],
        [60, -127, 50],
      ],
      header,
    ),
    2,
  );
  const counts = async key =>
    (await listSources(app, SERIAL, undefined, key)).map(one => one.noReading);
  expect(await counts('log:Temp (°C)')).toEqual([2, 3]);
  expect(await counts('log:Humidity (%RH)')).toEqual([1, 0]);
});
