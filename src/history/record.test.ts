import {selectBackupDevices} from 'backup/makeBackup';
import {seededRandom} from '../../bench/harness/measure';
import {addCalibration, choose} from './choices';
import {mergePrimaryFile, withPrimaryFiles} from './primaryFiles';
import {readSeries} from './read';
import {
  deleteSource,
  openFileSource,
  recordVersion,
  saveLivePoints,
} from './record';
import {fileSourceId} from './state';
import {saveFinished} from './recorder';
import {selectSync, selectUnread} from './selectors';
import {listSources} from './sources';
import {historyChanged} from './state';
import {
  ALL_TIME,
  at,
  csv,
  LOGGED,
  SERIAL,
  startHistory,
  written,
} from './testing/rig';

const bytesOf = series =>
  ['times', 'values', 'intervals']
    .map(part => Buffer.from(series[part].slice().buffer).toString('base64'))
    .concat(JSON.stringify(series.conflicts));
const isSame = (one, other) => bytesOf(one).join() === bytesOf(other).join();

function changesOf({app}) {
  const changes = [];
  app.listen({
    actionCreator: historyChanged,
    effect: ({payload}) => changes.push(payload),
  });
  return changes;
}

describe('a file in My Files', () => {
  async function start(files) {
    const running = await startHistory();
    for (const [path, text] of Object.entries(files)) {
      await running.disk.write(path, Buffer.from(text));
    }
    const {app} = running;
    return {
      ...running,
      open: (ids, more = {}) =>
        openFileSource(
          app,
          [...ids].map(id => ({id, path: id, fileName: `${id}.csv`, ...more})),
        ),
      text: async source =>
        written(await readSeries(app, source, LOGGED, ALL_TIME)),
    };
  }

  test('is a source with no copy of its bytes, alone or with others, and in no backup', async () => {
    const {app, disk, open, text} = await start({
      a: csv('0:1 10:2'),
      b: csv('10:2 20:3'),
    });
    expect(await text(await open('a'))).toBe('0:1 10:2');
    expect(await text(await open('ba'))).toBe('0:1 10:2 20:3');
    expect(disk.paths().filter(path => path.includes('/sources/'))).toEqual([]);
    expect(selectBackupDevices(app.getState())).toEqual([]);

    await deleteSource(app, fileSourceId('a'));
    expect(disk.paths()).toEqual(['a', 'b']);
    expect(app.getState().historyChoices).toEqual({});
    expect(Object.keys(app.getState().historySummaries)).toEqual([]);
  });

  test('has its own choices, also once it has moved, and says why it cannot be read', async () => {
    const {app, disk, open, text} = await start({
      a: 'Time,Temp (°C)\n02/03/2026 00:00,5\n02/03/2026 00:10,6\n',
      b: 'A note\n',
    });
    const source = await open('a');
    expect(selectSync(app.getState(), source).question).toMatchObject({
      about: 'dateOrder',
    });
    await disk.move('a', 'moved');
    choose(app, source, {zone: '-01:00', dateOrder: 'dmy'});
    expect(await text(await open('a', {path: 'moved'}))).toBe('60:5 70:6');
    expect(app.getState().storageHealth.damaged).toBe(0);
    const note = await open('b');
    expect(selectUnread(app.getState(), note)).toMatchObject([
      {name: 'b.csv', reason: 'notALog'},
    ]);
  });

  test("starts from its device's zone and calibration", async () => {
    const log = csv('0:5 10:5').replaceAll('Z', '');
    const {app, take, poll, open, text} = await start({a: log});
    choose(app, SERIAL, {zone: '-01:00'});
    poll(100, 5);
    await take('a.csv', log);
    addCalibration(app, SERIAL, 'temp', {time: at(70), value: 5}, 4);
    expect(await text(await open('a', {deviceId: SERIAL}))).toBe('60:5 70:4');
  });
});

test("the record's version outlasts live points and a restart, and nothing else", async () => {
  let running = await startHistory();
  running.poll(100, 5);
  await running.take('a.csv', csv('0:5 10:6').replaceAll('Z', ''));
  const version = () => recordVersion(running.app, SERIAL);
  const seen = [await version()];
  running.poll(101, 6);
  await saveLivePoints(running.app, SERIAL);
  running = await running.restart();
  expect(await version()).toBe(seen[0]);
  const {app, take, poll} = running;
  for (const change of [
    () => take('b.csv', csv('20:5 30:6')),
    () => choose(app, SERIAL, {zone: '+13:15'}),
    () => addCalibration(app, SERIAL, 'temp', {time: at(0), value: 5}, 4),
    () => {
      poll(50, 7);
      return saveLivePoints(app, SERIAL);
    },
    () => deleteSource(app, SERIAL),
  ]) {
    await change();
    seen.push(await version());
  }
  expect(new Set(seen).size).toBe(seen.length);
});

describe('a long file that grew', () => {
  /** With uneven spacing, gaps, rows with no reading and rows that disagree. */
  function longLog(seed) {
    const random = seededRandom(seed);
    let minute = 0;
    return Array.from({length: 6000}, () => {
      const chance = random();
      minute +=
        chance < 0.002 ? 0 : chance > 0.99 ? 35 : 5 + (seed % 2) * chance * 0.1;
      const row = Math.round(minute * 60) / 60;
      return [
        row,
        chance > 0.002 && random() < 0.01 ? '' : Math.round(random() * 80) / 10,
      ];
    });
  }

  test.each([1, 2])(
    'gives what reading it whole gives (seed %d)',
    async seed => {
      const rows = longLog(seed);
      const [grown, whole] = [await startHistory(), await startHistory()];
      const first = csv(rows.slice(0, 5900));
      await grown.take(
        'log.csv',
        first + csv(rows).slice(first.length, first.length + 26),
        1,
      );
      const decoded = jest.spyOn(grown.disk, 'read');
      await grown.take('log.csv', `${csv(rows)}junk,1\n`, 2);
      await whole.take('log.csv', `${csv(rows)}junk,1\n`, 2);
      expect(isSame(await grown.read(), await whole.read())).toBe(true);
      expect(await listSources(grown.app, SERIAL, ALL_TIME, LOGGED)).toEqual(
        await listSources(whole.app, SERIAL, ALL_TIME, LOGGED),
      );
      expect(
        decoded.mock.calls.filter(([path]) => path.includes('/sources/')),
      ).toEqual([]);
    },
  );

  test('changes only its end', async () => {
    const running = await startHistory();
    const rows = Array.from({length: 6000}, (_, row) => [row * 5, row % 7]);
    await running.take('log.csv', csv(rows.slice(0, 5900)), 1);
    const changes = changesOf(running);
    await running.take('log.csv', csv(rows), 2);
    expect(changes).toEqual([
      {serial: SERIAL, cause: 'source', from: at(5900 * 5 - 12.5)},
    ]);
  });
});

test('the last minutes are read from memory, and are what the disk gives', async () => {
  const {app, take, poll, read, disk} = await startHistory();
  await take('a.csv', csv(Array.from({length: 300}, (_, row) => [row * 5, 5])));
  const present = minute => ({start: at(minute - 10), end: Infinity});
  poll(1400, 5);
  await read('temp', present(1400));
  const calls = ['read', 'list'].map(name => jest.spyOn(disk, name));
  for (let minute = 1400.25; minute < 1700; minute += 0.25) {
    poll(minute, (minute * 28) % 11);
    if (minute % 2 === 0) {
      await saveLivePoints(app, SERIAL);
      await read('temp', present(minute));
    }
  }
  const recent = await read('temp', present(1700));
  expect(calls.flatMap(({mock}) => mock.calls)).toEqual([]);
  expect(written(await read('temp')).endsWith(written(recent))).toBe(true);
  expect(recent.times[0]).toBeLessThan(at(1690));
});

describe('a finished day of live points', () => {
  async function start() {
    const running = await startHistory();
    const random = seededRandom(4);
    for (
      let minute = 1200;
      minute < 1450;
      minute += 0.1 + Math.floor(random() * 100) / 1000
    ) {
      running.poll(minute, Math.round(400 + random() * 200) / 100);
    }
    await saveLivePoints(running.app, SERIAL);
    return {...running, before: await running.read('temp')};
  }

  test('is packed with every reading, in a backup too', async () => {
    const {app, disk, read, before} = await start();
    const used = disk.usedBytes();
    await saveFinished(app, SERIAL);
    expect(disk.usedBytes()).toBeLessThan(used / 4);
    expect(isSame(await read('temp'), before)).toBe(true);

    const other = await startHistory();
    await withPrimaryFiles(app, SERIAL, async files => {
      for (const {path, about} of files) {
        await other.disk.write('restored', await disk.read(path));
        await mergePrimaryFile(other.app, SERIAL, {path: 'restored', about});
      }
    });
    expect(isSame(await other.read('temp'), before)).toBe(true);
    expect(other.disk.usedBytes()).toBeLessThan(used / 4);
  });

  test('loses nothing to a kill while it is packed', async () => {
    for (let calls = 0, wasKilled = true; wasKilled; calls++) {
      const {app, disk, before, restart} = await start();
      disk.dieAfter({calls});
      await saveFinished(app, SERIAL).catch(() => {});
      wasKilled = disk.isDead();
      disk.revive();
      expect(isSame(await (await restart()).read('temp'), before)).toBe(true);
    }
  });

  test('is set aside and reported if it is damaged', async () => {
    const {app, disk, read} = await start();
    await saveFinished(app, SERIAL);
    const path = disk.paths().find(one => one.endsWith('.packed'));
    await disk.write(path, (await disk.read(path)).fill(7, 50, 52));
    expect((await read('temp')).times[0]).toBeGreaterThanOrEqual(at(1440));
    expect(app.getState().storageHealth.damaged).toBe(1);
  });
});
