import {devices} from 'devices/state';
import {MINUTE} from 'tools/time';
import {eventually} from '../../test/app';
import {selectSeriesList, selectSync} from './selectors';
import {cancelSync, startSync, syncNow} from './sync';
import {csv, SERIAL, startHistory, written} from './testing/rig';

const YEAR_2026 = Date.UTC(2026, 0);

async function start() {
  const running = await startHistory();
  running.app.services.poller.pause();
  const device = await running.addSaved({kind: 'fridge', serial: SERIAL});
  device.setFiles({});
  const put = (name, text, date) =>
    device.putFile(name, text, YEAR_2026 + date * MINUTE);
  put('old.csv', csv('0:1 10:2'), 1);
  put('new.csv', csv('20:3 30:4'), 2);
  const fetched = () =>
    device.received
      .splice(0)
      .flatMap(({path}) => path.split('/api/files/').slice(1));
  const state = () => selectSync(running.app.getState(), SERIAL);
  return {...running, device, put, fetched, state};
}

test('a sync fetches new and changed logs only, newest first', async () => {
  const {app, put, fetched, read, state, disk, restart} = await start();
  put('manual.pdf', '%PDF', 3);
  expect(await syncNow(app, SERIAL)).toEqual({ok: true, value: {files: 2}});
  expect(fetched()).toEqual(['new.csv', 'old.csv']);
  expect(written(await read())).toBe('0:1 10:2 20:3 30:4');
  expect(state()).toMatchObject({
    progress: null,
    failure: null,
    lastSyncAt: expect.any(Number),
  });
  expect(disk.paths().filter(path => !path.startsWith('history/v1/'))).toEqual(
    [],
  );

  put('new.csv', csv('20:3 30:4 40:5'), 4);
  const next = await restart();
  next.app.services.poller.pause();
  await syncNow(next.app, SERIAL);
  expect(fetched()).toEqual(['new.csv']);
  expect(written(await next.read())).toBe('0:1 10:2 20:3 30:4 40:5');
});

test('a changing file that is no log is soon left alone, until the person asks', async () => {
  const {app, put, fetched} = await start();
  for (let round = 0; round < 5; round++) {
    put('debug.txt', `Restarted ${round} times`, round);
    await startSync(app, SERIAL, 'sync');
  }
  expect(fetched().filter(name => name === 'debug.txt')).toHaveLength(2);
  await syncNow(app, SERIAL);
  expect(fetched()).toEqual(['debug.txt']);
});

test('a full ring buffer on a device with no clock is still followed', async () => {
  const {app, device, read} = await start();
  device.setFiles({});
  for (const rows of ['0:1 10:2', '20:3 30:4']) {
    device.putFile('ring.csv', csv(rows), 0);
    await startSync(app, SERIAL, 'sync');
  }
  expect(written(await read())).toBe('0:1 10:2 20:3 30:4');
});

test('a cut-off download fails the sync, keeps nothing of it, and is retried', async () => {
  const {app, device, state, disk, read} = await start();
  device.set({download: 'cutOff'});
  expect(await syncNow(app, SERIAL)).toEqual({
    ok: false,
    failure: {reason: 'cutOff'},
  });
  expect(state()).toMatchObject({
    failure: {reason: 'cutOff'},
    lastSyncAt: null,
  });
  expect(disk.paths()).toEqual([]);
  device.heal();
  await syncNow(app, SERIAL);
  expect(state().failure).toBeNull();
  expect(written(await read())).toBe('0:1 10:2 20:3 30:4');
});

test.each(['before', 'during'])(
  "another device's log is never taken when it has the address %s a sync",
  async when => {
    const {app, device} = await start();
    const swap = () => Object.assign(device, {serial: 'L-2'});
    if (when === 'before') {
      swap();
    } else {
      app.client.onTransfer(swap);
    }
    expect(await syncNow(app, SERIAL)).toEqual({
      ok: false,
      failure: {reason: 'otherDevice'},
    });
    expect(selectSeriesList(app.getState(), SERIAL)).toEqual([]);
  },
);

test('a sync shows progress and can be cancelled', async () => {
  const {app, device, state, disk} = await start();
  device.set({download: 'stalls'});
  const result = syncNow(app, SERIAL);
  await eventually(() => expect(state().progress).toBeGreaterThan(0));
  cancelSync(app, SERIAL);
  expect(await result).toEqual({ok: false, failure: {reason: 'cancelled'}});
  expect(state()).toMatchObject({
    progress: null,
    failure: null,
    lastSyncAt: null,
  });
  expect(disk.paths()).toEqual([]);
});

test("an automatic sync gives way to the person's call", async () => {
  const {app, device, state} = await start();
  device.set({download: 'stalls'});
  const result = startSync(app, SERIAL, 'sync');
  await eventually(() => expect(state().progress).toBeGreaterThan(0));
  expect((await app.client.files(device.address)).ok).toBe(true);
  expect(await result).toEqual({ok: false, failure: {reason: 'cancelled'}});
  expect(state().failure).toBeNull();
});

describe('automatic sync', () => {
  beforeEach(() =>
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}),
  );
  afterEach(() => jest.useRealTimers());

  async function startWatched(serials) {
    const running = await startHistory();
    const {app} = running;
    const began = Date.now();
    const tries = [];
    const link = {
      works: true,
      answers: true,
      mostAtOnce: 0,
      slow: [],
      bytes: 0,
    };
    const wait = ms => new Promise(resolve => setTimeout(resolve, ms));
    app.client.info = async ({host: serial}) => ({
      ok: true,
      value: {serial, family: 'logger', model: 'L200', fw: '1.0.0'},
    });
    app.client.status = async ({host: deviceId}) =>
      link.answers
        ? {ok: true, value: {deviceId, readings: [], readingAt: Date.now()}}
        : {ok: false, failure: {reason: 'timeout'}};
    app.client.files = async ({host}) => {
      tries.push(Math.round((Date.now() - began) / MINUTE));
      const {size} = app.services.history.syncs;
      link.mostAtOnce = Math.max(link.mostAtOnce, size);
      await wait(link.slow.includes(host) ? 60 * MINUTE : 100);
      const log = {name: 'log.csv', sizeBytes: link.bytes, modifiedAt: began};
      return link.works
        ? {ok: true, value: [log]}
        : {ok: false, failure: {reason: 'timeout'}};
    };
    app.client.download = async (_address, _file, {path}) => {
      await running.disk.write(path, Buffer.from(csv('0:1 10:2')));
      return {ok: true};
    };
    serials.forEach(id =>
      app.dispatch(devices.put(id, {id, name: id, family: 'logger', ip: id})),
    );
    const poll = minutes => jest.advanceTimersByTimeAsync(minutes * MINUTE);
    return {...running, tries, link, poll};
  }

  test('runs soon after a device is online, then every 15 minutes, and not in the background', async () => {
    const {poll, tries, platform} = await startWatched(['a']);
    await poll(20);
    expect(tries).toEqual([0, 15]);
    platform.appState.isActive = () => false;
    await poll(20);
    expect(tries).toEqual([0, 15]);
  });

  test('backs off while it fails', async () => {
    const {poll, tries, link} = await startWatched(['a']);
    link.works = false;
    await poll(100);
    expect(tries.map(minute => Math.round(minute / 15))).toEqual([0, 1, 3]);
  });

  test('costs a polled device 1 MB an hour, and runs after time that polls missed', async () => {
    const {poll, tries, link} = await startWatched(['a']);
    link.bytes = 1_000_000;
    await poll(80);
    expect(tries).toEqual([0, 60]);
    link.answers = false;
    await poll(5);
    link.answers = true;
    await poll(5);
    expect(tries).toEqual([0, 60, expect.closeTo(86, -0.5)]);
  });

  test('is not held up by devices that trickle', async () => {
    const {poll, tries, link} = await startWatched([...'abcd']);
    link.slow = [...'abc'];
    await poll(0.4);
    expect(tries).toHaveLength(4);
  });

  test('takes three devices at a time', async () => {
    const {poll, tries, link} = await startWatched([...'abcdefgh']);
    await poll(1);
    expect(tries).toHaveLength(8);
    expect(link.mostAtOnce).toBeLessThanOrEqual(3);
  });
});

test.each([
  ['notStored', 1e9],
  ['noSpace', 100_000],
])('a write that fails is %s with %d bytes free', async (reason, capacity) => {
  const {app, disk, addSaved} = await startHistory();
  const device = await addSaved({kind: 'fridge', serial: SERIAL});
  device.setFiles({'log.csv': csv('0:5 10:6')});
  disk.capacity = capacity;
  jest.spyOn(disk, 'append').mockRejectedValue(new Error('EIO'));
  expect(await syncNow(app, SERIAL)).toEqual({ok: false, failure: {reason}});
});
