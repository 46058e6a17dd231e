import {devices} from 'devices/state';
import {syncNow} from 'history/sync';
import {checks} from 'coldChain/state';
import {parseKey} from 'storage/rows';
import {tables} from 'app/store';
import {TEMPORARY_FOLDER} from 'storage/temporaryFiles';
import {restoreBackup} from 'backup/restoreBackup';
import {eventually, startTestApp} from '../app';
import {backUp, mockClock, restore, startOn, storageOf} from './phone';
import {FRIDGE, FRIDGE_LOG, logOf, makeRecords, readingsOf, TANK} from './site';

const LOGGED = '0:5 10:5.5 20:9 30:11.5 40:6 50:5';
const LIVE = '60:5 61:5.5 62:4.5';
const WHOLE = {
  fridge: `${LOGGED} ${LIVE}`,
  tank: '0:150 10:150 20:149.5 30:149.5',
};

const SPOILERS = {
  cut: bytes => bytes.subarray(0, bytes.length >> 1),
  flipped: bytes =>
    bytes.map((byte, index) => (index === bytes.length >> 1 ? byte ^ 1 : byte)),
  emptied: () => Buffer.alloc(0),
};

/** What the person entered. The other tables follow from these and the readings. */
const ENTERED = [
  'devices',
  'historyChoices',
  'alertLimits',
  'profiles',
  'reviews',
  'checks',
  'coldChainReminders',
  'tankSettings',
  'replacements',
  'deletions',
];

const enteredOf = ({app}) =>
  Object.fromEntries(
    ENTERED.flatMap(name =>
      Object.entries(app.getState()[name]).map(([id, row]) => [
        `${name}/${id}`,
        name === 'devices' ? row.name : row,
      ]),
    ),
  );

const seriesOf = async ({app}) => ({
  fridge: await readingsOf(app, FRIDGE, 'temp', {raw: true}),
  tank: await readingsOf(app, TANK, 'log:Level (cm)'),
});

const damageOf = ({app}) => app.getState().storageHealth.damaged;

async function startSite() {
  const first = await startTestApp();
  await makeRecords(first.app, mockClock());
  const stored = await storageOf(first);
  const backup = await backUp(first);
  first.stop();
  return {site: first.site, stored, backup, entered: enteredOf(first)};
}

async function expectWhole(phone, entered) {
  expect(await seriesOf(phone)).toEqual(WHOLE);
  expect(enteredOf(phone)).toEqual(entered);
}

/** Names the case in a failure's message. */
const inCase = (name, check) =>
  check().catch(error => {
    error.message = `${name}: ${error.message}`;
    throw error;
  });

describe.each(Object.entries(SPOILERS))('%s', (how, spoil) => {
  test('a row is set aside and reported, the rest is whole, and a backup mends it', async () => {
    const {site, stored, backup, entered} = await startSite();
    const used = Object.keys(stored.rows).map(key => parseKey(key).table);
    expect(used).toEqual(
      expect.arrayContaining(
        tables.filter(({merge}) => merge).map(({name}) => name),
      ),
    );
    for (const [key, text] of Object.entries(stored.rows)) {
      await inCase(key, async () => {
        const bad = spoil(Buffer.from(text)).toString();
        const rows = {...stored.rows, [key]: bad};
        const phone = await startOn(site, {...stored, rows});
        await phone.app.services.storage.load(checks, FRIDGE);
        const {table, id} = parseKey(key);
        expect(damageOf(phone)).toBe(
          tables.find(({name}) => name === table).derived ? 0 : 1,
        );
        expect(await seriesOf(phone)).toEqual(WHOLE);
        const others = {...entered};
        delete others[`${table}/${id}`];
        expect(enteredOf(phone)).toMatchObject(others);

        expect((await restore(phone, backup)).ok).toBe(true);
        await expectWhole(phone, entered);
        const kept = Object.entries((await storageOf(phone)).rows);
        expect(kept.filter(([name]) => name.startsWith('damaged/'))).toEqual([
          [expect.stringContaining(key), bad],
        ]);
        phone.stop();
      });
    }
  });

  test('a file costs at most the live readings in it, and a backup mends it', async () => {
    const {site, stored, backup, entered} = await startSite();
    for (const [path, bytes] of Object.entries(stored.files)) {
      await inCase(path, async () => {
        const bad = Buffer.from(spoil(bytes));
        const files = {...stored.files, [path]: bad};
        const phone = await startOn(site, {...stored, files});
        const isLive = /\/live\/\w+\/\d+$/.test(path);
        const left = {cut: ' 60:5', flipped: ' 60:5 62:4.5', emptied: ''}[how];
        expect(await seriesOf(phone)).toEqual(
          isLive ? {...WHOLE, fridge: LOGGED + left} : WHOLE,
        );
        expect(enteredOf(phone)).toEqual(entered);

        // A backup reads every source. A shortened journal looks like a write that a kill ended.
        const fresh = await startOn(site);
        await restore(fresh, await backUp(phone));
        expect(await seriesOf(fresh)).toEqual(await seriesOf(phone));
        fresh.stop();
        const isJournal = isLive || path.endsWith('/catalog');
        const isChecked = isJournal
          ? how === 'flipped'
          : /\/(sources|series)\/[\w-]+$/.test(path);
        expect(damageOf(phone)).toBe(isChecked ? 1 : 0);

        expect((await restore(phone, backup)).ok).toBe(true);
        await expectWhole(phone, entered);
        const after = (await storageOf(phone)).files;
        const aside = Object.keys(after).filter(one => /\/damaged\//.test(one));
        expect(aside.map(one => after[one])).toEqual(isChecked ? [bad] : []);
        if (!isChecked) {
          expect(after[path].subarray(0, bad.length)).toEqual(bad);
        }
        phone.stop();
      });
    }
  });
});

test('a damaged summary is rebuilt with no device in reach, so a backup still holds every reading', async () => {
  const {site, stored, entered} = await startSite();
  const rows = {...stored.rows, [`historySummaries/${FRIDGE}`]: ''};
  const phone = await startOn(site, {...stored, rows});
  await eventually(() =>
    expect(phone.app.getState().historySummaries[FRIDGE]).toMatchObject({
      columns: [{name: 'Temperature (°C)'}],
      channels: [{key: 'temp'}],
    }),
  );
  const fresh = await startOn(site);
  await restore(fresh, await backUp(phone));
  await expectWhole(fresh, entered);
});

/** The site, with a fridge that answers and whose log has a row more, after the live readings. */
async function startWithFridge() {
  const base = await startSite();
  const fridge = await base.site.add({kind: 'fridge', serial: FRIDGE});
  fridge.setReadings([]);
  const log = logOf('Temperature (°C)', [...FRIDGE_LOG, '', '', 7]);
  fridge.setFiles({'log.csv': log});
  const sync = ({app}) => {
    const {host: ip, port} = fridge.address;
    const row = devices.one(app.getState(), FRIDGE);
    app.dispatch(devices.put(FRIDGE, {...row, ip, port}));
    return syncNow(app, FRIDGE);
  };
  return {...base, sync};
}
const SYNCED = {...WHOLE, fridge: `${WHOLE.fridge} 80:7`};

/** Runs `job` with the disk and the rows dying later each time, until it gets through. */
async function killEverywhere(start, job, check) {
  for (let calls = 0, wasKilled = true; wasKilled; calls++) {
    const victim = await start();
    const {disk, storage} = victim.platform;
    Object.defineProperty(storage, 'failing', {get: disk.isDead});
    await job(victim, () => disk.dieAfter({calls}));
    wasKilled = disk.isDead();
    expect(wasKilled || calls > 5).toBe(true);
    victim.stop();
    await victim.app.services.storage.save();
    disk.revive();
    const next = await startOn(victim.site, await storageOf(victim));
    await inCase(`killed after ${calls} changes`, () => check(next));
    expect(damageOf(next)).toBe(0);
    next.stop();
    const paths = next.platform.disk.paths();
    expect(paths.filter(path => path.startsWith(TEMPORARY_FOLDER))).toEqual([]);
  }
}

test('a kill at any point of a sync loses nothing, and the next sync finishes', async () => {
  const {site, stored, entered, sync} = await startWithFridge();
  await killEverywhere(
    () => startOn(site, stored),
    (phone, arm) => {
      arm();
      return sync(phone);
    },
    async phone => {
      expect([WHOLE, SYNCED]).toContainEqual(await seriesOf(phone));
      expect(enteredOf(phone)).toEqual(entered);
      expect((await sync(phone)).ok).toBe(true);
      expect(await seriesOf(phone)).toEqual(SYNCED);
    },
  );
});

test('a kill at any point of a restore is mended by restoring again', async () => {
  const {site, backup, entered} = await startSite();
  await killEverywhere(
    () => startOn(site, {files: {picked: backup}}),
    async ({app, platform}, arm) => {
      arm();
      const {ok} = await restoreBackup(app, 'picked');
      expect(ok || platform.disk.isDead()).toBe(true);
    },
    async phone => {
      expect(await restore(phone, backup)).toEqual({
        ok: true,
        value: {devices: 2, removed: 0, files: 0, differences: []},
      });
      await expectWhole(phone, entered);
    },
  );
});

test('on a full disk the app opens whole, says so of a sync and a restore, and both work once there is room', async () => {
  const {site, stored, backup, entered, sync} = await startWithFridge();
  const files = {...stored.files, picked: backup};
  const phone = await startOn(site, {...stored, files});
  const {disk} = phone.platform;
  for (const room of [0, 100, 250]) {
    disk.capacity = disk.usedBytes() + room;
    await expectWhole(phone, entered);
    expect(await sync(phone)).toEqual({
      ok: false,
      failure: {reason: 'noSpace'},
    });
    expect(await restoreBackup(phone.app, 'picked')).toEqual({
      ok: false,
      failure: 'notSaved',
    });
  }
  disk.capacity = Infinity;
  expect((await sync(phone)).ok).toBe(true);
  expect((await restore(phone, backup)).ok).toBe(true);
  expect(await seriesOf(phone)).toEqual(SYNCED);
  expect(damageOf(phone)).toBe(0);
});
