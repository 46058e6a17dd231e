import {renameDevice} from 'devices/saved';
import {devices} from 'devices/state';
import {setLimit} from 'monitors/limits/limits';
import {limits} from 'monitors/limits/state';
import {csv, SERIAL, startHistory, written} from 'history/testing/rig';
import {gunzipSync, gzipSync} from 'node:zlib';
import {alarmsOf, PRESETS} from 'analysis/coldChain';
import {saveReview, setProfile} from 'coldChain/actions';
import {openLogFile} from 'coldChain/fileSource';
import {selectProbes, selectReviews} from 'coldChain/selectors';
import {alarmsToReview} from 'coldChain/summary';
import {evaluatedProbe} from 'coldChain/useCase';
import {myFiles, save} from 'files/testing/saved';
import {correctColumn} from 'history/choices';
import {selectSeriesList} from 'history';
import {DAY} from 'tools/time';
import {noteShared} from './lastBackup';
import {makeBackup} from './makeBackup';
import {restoreBackup} from './restoreBackup';

async function phone(name, rows) {
  const running = await startHistory();
  await running.addSaved({kind: 'fridge', serial: SERIAL, name});
  await running.take(`${name}.csv`, csv(rows));
  setLimit(running.app, SERIAL, {
    reading: name,
    unit: '°C',
    low: 2,
    high: 8,
    delayMin: 0,
  });
  return running;
}

async function backUp({app, disk}, serials = [SERIAL]) {
  return Buffer.from(
    await disk.read((await makeBackup(app, serials)).value.path),
  );
}

async function restore({app, disk}, bytes) {
  await disk.write('picked', bytes);
  return restoreBackup(app, 'picked');
}

test('a restore keeps all of both sides, and a second one changes nothing', async () => {
  const theirs = await phone('Theirs', '0:5 10:9');
  theirs.poll(100, 6);
  theirs.poll(102, 7);
  const mine = await phone('Mine', '10:9 20:4');
  const bytes = await backUp(theirs);

  expect(await restore(mine, bytes)).toEqual({
    ok: true,
    value: {devices: 1, removed: 0, files: 0, differences: []},
  });
  expect(await restore(mine, bytes)).toEqual({
    ok: true,
    value: {devices: 1, removed: 0, files: 0, differences: []},
  });
  const after = await mine.restart();
  const state = after.app.getState();
  expect(written(await after.read('temp'))).toBe('0:5 10:9 20:4 100:6 102:7');
  expect(devices.one(state, SERIAL).name).toBe('Mine');
  expect(
    limits
      .one(state, SERIAL)
      .map(({reading}) => reading)
      .sort(),
  ).toEqual(['Mine', 'Theirs']);
});

test('only the chosen devices go, and a long log arrives whole', async () => {
  const rows = Array.from({length: 40_000}, (_, minute) => [
    minute,
    (minute * 7919) % 1000,
  ]);
  const theirs = await phone('Theirs', rows);
  await theirs.addSaved({kind: 'tank'});
  const fresh = await startHistory();
  await restore(fresh, await backUp(theirs));
  expect(Object.keys(devices.all(fresh.app.getState()))).toEqual([SERIAL]);
  expect(written(await fresh.read())).toBe(written(await theirs.read()));
});

test('a backup that is cut or changed anywhere brings nothing wrong', async () => {
  const plain = gunzipSync(await backUp(await phone('Theirs', '0:5 10:9')));
  const fresh = await startHistory();
  for (let at = 0; at < plain.length; at += 11) {
    const changed = Buffer.from(plain);
    changed[at] ^= 1;
    const packed = gzipSync(plain);
    for (const bytes of [
      gzipSync(changed),
      packed.subarray(
        0,
        Math.floor((at / plain.length) * (packed.length - 12)),
      ),
    ]) {
      expect((await restore(fresh, bytes)).ok).toBe(false);
      expect(['', '0:5 10:9']).toContain(written(await fresh.read()));
      expect([undefined, 'Theirs']).toContain(
        devices.one(fresh.app.getState(), SERIAL)?.name,
      );
    }
  }
});

test.each([
  ['an empty file', Buffer.alloc(0), 'notABackup'],
  ['a log', Buffer.from(csv('0:5')), 'notABackup'],
  ['a gzip of zeros', gzipSync(Buffer.alloc(5e7)), 'notABackup'],
  ['a later format', gzipSync('Mondev backup 3\n'), 'tooNew'],
  [
    'an endless entry',
    gzipSync(`Mondev backup 1\n${'['.repeat(5e7)}`),
    'damaged',
  ],
])('%s is refused', async (_, bytes, failure) => {
  expect(await restore(await startHistory(), bytes)).toEqual({
    ok: false,
    failure,
  });
});

test('a full disk leaves no half backup', async () => {
  const {app, disk} = await phone('Mine', '0:5');
  const append = jest
    .spyOn(disk, 'append')
    .mockRejectedValue(new Error('ENOSPC'));
  expect(await makeBackup(app, [SERIAL])).toEqual({
    ok: false,
    failure: 'notSaved',
  });
  append.mockRestore();
  expect(await disk.list('Backup')).toEqual([]);
});

test("a backup's chosen name replaces a factory name, but not a chosen one", async () => {
  const theirs = await phone('Theirs', '0:5');
  renameDevice(theirs.app, SERIAL, 'Ward 3');
  const bytes = await backUp(theirs);
  const mine = await phone('Mine', '0:5');
  const name = () => devices.one(mine.app.getState(), SERIAL).name;
  await restore(mine, bytes);
  expect(name()).toBe('Ward 3');
  renameDevice(mine.app, SERIAL, 'Ward 4');
  await restore(mine, bytes);
  expect(name()).toBe('Ward 4');
});

test('a reminder comes a month after the last backup, and for a vaccine fridge that never had one', async () => {
  const {app, platform} = await phone('Mine', '0:5');
  const due = async () => {
    await app.services.reminders.plan();
    return platform.notifier.scheduled.get('backup')?.at;
  };
  expect(await due()).toBeUndefined();
  const [{key}] = selectSeriesList(app.getState(), SERIAL);
  setProfile(app, SERIAL, key, PRESETS['vaccine-fridge']);
  const {addedAt} = devices.one(app.getState(), SERIAL);
  expect(await due()).toBe(addedAt + 30 * DAY);

  const madeAt = Date.now() - 29 * DAY;
  noteShared(app, {serials: [SERIAL], madeAt});
  expect(await due()).toBe(madeAt + 30 * DAY);
  noteShared(app, {serials: [SERIAL], madeAt: madeAt - 2 * DAY});
  expect(await due()).toBe(madeAt + 58 * DAY);
});

test("an imported log's profile, review and reading choices come with My Files", async () => {
  const {app, disk} = await startHistory();
  const file = await save(
    app,
    'Trip.csv',
    csv('0:5 30:14 60:14 90:14 120:5', 'Time,Probe'),
  );
  const source = await openLogFile(app, [file], {});
  correctColumn(app, source, {
    column: 'Probe',
    kind: 'temperature',
    unit: '°C',
  });
  setProfile(app, source, 'log:Probe', PRESETS['vaccine-fridge'], 'AB');
  async function alarms(on) {
    await openLogFile(on, myFiles(on), {});
    const [probe] = selectProbes(on.getState(), source);
    const signed = selectReviews(on.getState(), source, probe.key);
    const evaluated = evaluatedProbe(on, source, probe);
    return {
      all: alarmsOf(evaluated),
      open: alarmsToReview(evaluated, signed, Infinity),
    };
  }
  const {open} = await alarms(app);
  expect(open).toHaveLength(1);
  await saveReview(app, source, 'log:Probe', open, {
    note: 'Van',
    initials: 'AB',
  });

  const made = await makeBackup(app, [], {myFiles: [file]});
  const fresh = await startHistory();
  await restore(fresh, await disk.read(made.value.path));
  expect(await alarms((await fresh.restart()).app)).toEqual({
    all: open,
    open: [],
  });
});
