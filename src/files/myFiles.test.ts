import {startTestApp} from '../../test/app';
import {createMemoryStorage, createNodePlatform} from '../../test/nodePlatform';
import {inTurn} from './folder';
import {
  clearAllFiles,
  deleteFile,
  openInViewer,
  readFile,
  renameFile,
  shareFile,
} from './myFiles';
import {myFiles, myPaths, pathsOnDisk, save} from './testing/saved';

const start = () => startTestApp();
const recovered = app => inTurn(app, async () => {});

test('files saved at the same moment each get a name of their own', async () => {
  const {app, platform} = await start();
  const saved = await Promise.all(
    ['1', '2', '3'].map(text => save(app, 'log.csv', text)),
  );
  expect(myPaths(app)).toEqual([
    'Files/Fridge/log (2).csv',
    'Files/Fridge/log (3).csv',
    'Files/Fridge/log.csv',
  ]);
  expect(saved.map(file => platform.disk.text(file.path))).toEqual([
    '1',
    '2',
    '3',
  ]);
});

test('names that differ only in case never share a path', async () => {
  const {app} = await start();
  await save(app, 'log.csv');
  const other = await save(app, 'LOG.csv', 'x', {
    serial: 'LG-2',
    deviceName: 'FRIDGE',
  });
  expect(other).toMatchObject({
    deviceId: 'LG-2',
    path: 'Files/Fridge/LOG (2).csv',
  });
});

test('a full disk or a failed write saves nothing', async () => {
  const {app, platform} = await start();
  platform.disk.capacity = 4;
  expect(await save(app, 'log.csv', '12345')).toBe('noSpace');
  platform.disk.freeBytes = async () => 100;
  expect(await save(app, 'log.csv', '12345')).toBe('notSaved');
  expect([...platform.disk.paths(), ...myPaths(app)]).toEqual([]);
});

test('a rename keeps the ending, and never overwrites', async () => {
  const {app, platform} = await start();
  const {id} = await save(app, 'a.csv', 'first');
  await save(app, 'b.csv', 'second');
  expect((await renameFile(app, id, 'B')).failure).toBe('taken');
  expect((await renameFile(app, id, '../c')).failure).toBe('unsafe');
  expect((await renameFile(app, id, '  ')).failure).toBe('empty');
  expect((await renameFile(app, id, ' May 3.5 ')).value.fileName).toBe(
    'May 3.5.csv',
  );
  expect((await renameFile(app, id, 'MAY 3.5.csv')).value.id).toBe(id);
  expect(myPaths(app)).toEqual(platform.disk.paths());
  expect(platform.disk.text('Files/Fridge/MAY 3.5.csv')).toBe('first');
  expect(platform.disk.text('Files/Fridge/b.csv')).toBe('second');
});

test('a file that has gone missing says so, keeps its name, and can be deleted', async () => {
  const {app, platform} = await start();
  const file = await save(app, 'log.csv');
  await platform.disk.remove(file.path);
  for (const use of [readFile, shareFile, openInViewer]) {
    expect((await use(app, file)).failure).toBe('missing');
  }
  expect((await renameFile(app, file.id, 'x')).failure).toBe('missing');
  expect((await save(app, 'log.csv')).fileName).toBe('log (2).csv');
  await deleteFile(app, file.id);
  expect(myPaths(app)).toEqual(['Files/Fridge/log (2).csv']);
});

test("clearing empties My Files for good, and leaves the rest of the app's folder", async () => {
  const first = await start();
  await save(first.app, 'log.csv');
  await first.platform.disk.write('history/a', new Uint8Array(1));
  expect((await clearAllFiles(first.app)).ok).toBe(true);
  const {app, platform} = await first.restart();
  await recovered(app);
  expect(myFiles(app)).toEqual([]);
  expect(platform.disk.paths()).toEqual(['history/a']);
});

describe('after a kill', () => {
  /** Starts again with the tables as they were stored at the moment of the move. */
  async function killedAtMove(moves, change) {
    const {app, platform, site, stop} = await start();
    await save(app, 'other.csv', 'x', {serial: 'LG-2'});
    const file = await save(app, 'old.csv', 'whole');
    const storage = createMemoryStorage();
    const {disk} = platform;
    const {move} = disk;
    disk.move = async (from, to) => {
      await storage.write(Object.fromEntries(platform.storage.entries));
      disk.dieAfter({calls: moves ? 1 : 0});
      await move(from, to);
    };
    await change(app, file);
    stop();
    disk.move = move;
    disk.revive();
    const next = await startTestApp({
      site,
      platform: createNodePlatform(site, {disk, storage}),
    });
    await recovered(next.app);
    expect(myPaths(next.app)).toEqual(disk.paths());
    return myFiles(next.app)
      .filter(({deviceId}) => deviceId === 'LG-1')
      .map(({fileName}) => fileName)
      .sort();
  }
  const saveNew = app => save(app, 'new.csv');
  const rename = (app, {id}) => renameFile(app, id, 'new');

  test('a file that had just moved into place is listed under its own device', async () => {
    expect(await killedAtMove(true, saveNew)).toEqual(['new.csv', 'old.csv']);
  });
  test('no partial file is left', async () => {
    expect(await killedAtMove(false, saveNew)).toEqual(['old.csv']);
  });
  test('a rename has either happened or not', async () => {
    expect(await killedAtMove(true, rename)).toEqual(['new.csv']);
    expect(await killedAtMove(false, rename)).toEqual(['old.csv']);
  });
});

test('a file whose row is damaged is listed again', async () => {
  const first = await start();
  await save(first.app, 'a.csv');
  const lost = [
    await save(first.app, 'b.pdf', 'whole'),
    await save(first.app, 'c.txt', 'x', {serial: 'TK-1', deviceName: 'Tank'}),
  ];
  await first.app.services.storage.save();
  for (const {id} of lost) {
    await first.platform.storage.write({[`files/${id}`]: '{"form'});
  }
  const {app, platform} = await first.restart();
  await recovered(app);
  expect(myPaths(app)).toEqual(pathsOnDisk(platform));
  expect(myFiles(app).slice(1)).toMatchObject([
    {deviceId: 'LG-1', fileName: 'b.pdf', type: 'pdf', sizeBytes: 5},
    {deviceName: 'Tank', fileName: 'c.txt'},
  ]);
});
