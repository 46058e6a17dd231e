import {startApp} from 'app/startApp';
import {TEMPORARY_FOLDER} from 'storage/temporaryFiles';
import {createNodePlatform} from '../../test/nodePlatform';
import {choose} from './choices';
import {saveLivePoints} from './record';
import {historySummaries} from './state';
import {csv, SERIAL, startHistory, withHelpers, written} from './testing/rig';

const OLD = '0:5 10:6 20:7';
const NEW = '10:6 20:7 30:8';
const BOTH = '0:5 10:6 20:7 30:8';
const damage = ({app}) => app.getState().storageHealth.damaged;

/** Starts an app on a copy of what another has stored, or on the same storage. */
async function startOn(site, from, {copy = false} = {}) {
  await from.app.services.storage.save();
  const platform = createNodePlatform(site, copy ? undefined : from.platform);
  if (copy) {
    await platform.storage.write(
      Object.fromEntries(from.platform.storage.entries),
    );
    for (const path of from.disk.paths()) {
      await platform.disk.write(path, await from.disk.read(path));
    }
  }
  return withHelpers({
    ...(await startApp(platform)),
    platform,
  });
}

/** Runs `change` on copies of `base`, with the disk failing later each time, until it gets through. */
async function cutEverywhere(base, limit, change, check) {
  for (let count = 0, wasCut = true; wasCut; count++) {
    const victim = await startOn(base.site, base, {copy: true});
    victim.disk.dieAfter({[limit]: count});
    await change(victim).catch(() => {});
    wasCut = victim.disk.isDead();
    expect(wasCut || count > 0).toBe(true);
    victim.stop();
    await new Promise(setImmediate);
    victim.disk.revive();
    const next = await startOn(base.site, victim);
    await check(next);
    expect(damage(next)).toBe(0);
    expect(
      next.disk.paths().filter(path => path.startsWith(TEMPORARY_FOLDER)),
    ).toEqual([]);
    next.stop();
  }
}

describe.each(['bytes', 'calls'])('a kill after any number of %s', limit => {
  test('while a version of a ring buffer is dropped loses nothing', async () => {
    const base = await startHistory();
    await base.take('log.csv', csv('0:5 10:6'), 0);
    await base.take('log.csv', csv('10:6 20:7'), 1);
    await cutEverywhere(
      base,
      limit,
      ({take}) => take('log.csv', csv(NEW), 2),
      async ({read, take, disk}) => {
        expect([OLD, BOTH]).toContain(written(await read()));
        await take('log.csv', csv(NEW), 2);
        expect(written(await read())).toBe(BOTH);
        expect(disk.paths()).toHaveLength(7);
      },
    );
  }, 120000);

  test('while live points are written loses no earlier one', async () => {
    const base = await startHistory();
    base.poll(0, 5);
    await saveLivePoints(base.app, SERIAL);
    await cutEverywhere(
      base,
      limit,
      ({poll, app}) => {
        poll(1, 6);
        poll(2, 7);
        return saveLivePoints(app, SERIAL);
      },
      async ({read, poll, app}) => {
        poll(3, 8);
        await saveLivePoints(app, SERIAL);
        expect(written(await read('temp'))).toMatch(/^0:5( 1:6( 2:7)?)? 3:8$/);
      },
    );
  });
});

test('a kill at any point of a rebuild loses nothing', async () => {
  const base = await startHistory();
  choose(base.app, SERIAL, {zone: 'UTC'});
  for (let date = 0; date < 10; date++) {
    await base.take('log.csv', csv(OLD).replaceAll('Z', ''), date);
  }
  await cutEverywhere(
    base,
    'calls',
    async ({app, read}) => {
      for (const zone of ['-02:00', '-01:00']) {
        choose(app, SERIAL, {zone});
        await read().catch(() => {});
      }
    },
    async ({read}) => expect(written(await read())).toBe('60:5 70:6 80:7'),
  );
});

test('a disk that fills at any point loses nothing, and recovers', async () => {
  const base = await startHistory();
  await base.take('log.csv', csv(OLD), 1);
  for (let room = 120, taken = false; !taken; room += 23) {
    const {disk, take, read, poll, app, stop} = await startOn(base.site, base, {
      copy: true,
    });
    disk.capacity = disk.usedBytes() + room;
    taken = await take('log.csv', csv(NEW), 2);
    expect([OLD, BOTH]).toContain(written(await read()));
    poll(60, 9);
    await saveLivePoints(app, SERIAL).catch(() => {});
    disk.capacity = Infinity;
    await take('log.csv', csv(NEW), 2);
    await saveLivePoints(app, SERIAL);
    expect(written(await read('temp'))).toBe(`${BOTH} 60:9`);
    expect(damage({app})).toBe(0);
    stop();
  }
});

async function spoil(running, pattern) {
  const path = running.disk.paths().find(one => pattern.test(one));
  const bytes = await running.disk.read(path);
  bytes[30] ^= 1;
  await running.disk.write(path, bytes);
  return running.restart();
}
const setAside = ({disk}) =>
  disk.paths().filter(path => path.includes('/damaged/'));

test.each([/\/series\//, /\/catalog$/])(
  'damage to %s is set aside, reported and rebuilt',
  async pattern => {
    const first = await startHistory();
    await first.take('b.csv', csv('20:9 30:9'), 1);
    await first.take('a.csv', csv(OLD), 2);
    const next = await spoil(first, pattern);
    expect(written(await next.read())).toBe(`${OLD} 30:9`);
    expect(damage(next)).toBe(1);
    expect(setAside(next)).toHaveLength(1);
  },
);

test('a damaged source keeps its readings until a fresh copy comes', async () => {
  const first = await startHistory();
  await first.take('a.csv', csv(OLD), 1);
  const next = await spoil(first, /sources\/\w+$/);
  choose(next.app, SERIAL, {zone: '+13:15'});
  expect(written(await next.read())).toBe(OLD);
  expect(damage(next)).toBe(1);
  await next.take('a.csv', csv(BOTH), 2);
  expect(written(await next.read())).toBe(BOTH);
  expect(
    next.disk.paths().filter(path => path.includes('/series/')),
  ).toHaveLength(1);
});

test('a damaged live file keeps its good points, and is reported once', async () => {
  const first = await startHistory();
  [0, 1, 2].forEach(minute => first.poll(minute, 5));
  await saveLivePoints(first.app, SERIAL);
  const next = await spoil(first, /live\/\w+\/\d+$/);
  expect(written(await next.read('temp'))).toBe('0:5 2:5');
  expect(written(await next.read('temp'))).toBe('0:5 2:5');
  expect(damage(next)).toBe(1);
  expect(setAside(next)).toHaveLength(1);
});

test('a lost summary is found again on disk', async () => {
  const first = await startHistory();
  first.poll(40, 8);
  await first.take('a.csv', csv(OLD));
  await saveLivePoints(first.app, SERIAL);
  first.app.dispatch(historySummaries.drop(SERIAL));
  const {poll, read} = await first.restart();
  poll(50, 9, {unit: '°F'});
  expect(written(await read('temp'))).toMatch(`${OLD} 40:8 50:-12.7`);
});
