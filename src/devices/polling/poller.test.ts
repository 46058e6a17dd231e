import {settingsChanged} from 'storage/preferences';
import {HOUR, MINUTE} from 'tools/time';
import {
  gapsOf,
  requestsFromNow,
  simulatedAppPerTest,
} from '../../../test/simulatedApp';
import {lastSeenInWords} from '../health';
import {addressOf} from '../reach';
import {removeDevice} from '../saved';
import {
  devices,
  presenceChanged,
  selectLastHealth,
  selectLastSeenAt,
  statusReceived,
} from '../state';

const SILENT = {silent: true, record: 'absent'};

const rig = simulatedAppPerTest();
const statusOf = ({serial}) => rig.app.getState().statuses[serial];
const setInterval = refreshSeconds =>
  rig.app.dispatch(settingsChanged(rig.app.getState(), {refreshSeconds}));

function logPresence() {
  const changes = [];
  rig.app.listen({
    actionCreator: presenceChanged,
    effect: ({payload}) => changes.push(payload.online),
  });
  return changes;
}

test('a saved device is polled at once, and then once in every interval', async () => {
  const fridge = await rig.addSaved();
  const polls = requestsFromNow(fridge, '/api/status');
  await rig.pass(100);
  expect(rig.isOnline(fridge)).toBe(true);
  await rig.pass(MINUTE);
  expect(polls()).toHaveLength(13);
  expect(Math.max(...gapsOf(polls()))).toBe(5000);
});

test('silent devices never delay a live one', async () => {
  const all = [];
  for (let index = 0; index < 40; index++) {
    all.push(await rig.addSaved({faults: index % 4 ? SILENT : {}}));
  }
  const live = all.filter(({faults}) => !faults.silent);
  const polls = live.map(device => requestsFromNow(device, '/api/status'));
  await rig.pass(100);
  expect(live.every(rig.isOnline)).toBe(true);
  await rig.pass(MINUTE);
  expect(Math.max(...polls.flatMap(times => gapsOf(times())))).toBe(5000);
  expect(all.filter(rig.isOnline)).toEqual(live);
});

test.each(['silent', 'powerOff'])(
  'a device that is %s goes offline 3 intervals after its last answer',
  async fault => {
    const fridge = await rig.addSaved();
    await rig.pass(22_000);
    const {receivedAt} = statusOf(fridge);
    fridge.set({[fault]: true});
    await rig.pass(receivedAt + 14_999 - Date.now());
    expect(rig.isOnline(fridge)).toBe(true);
    await rig.pass(1);
    expect(rig.isOnline(fridge)).toBe(false);
    expect(rig.saved(fridge).lastSeenAt).toBe(receivedAt);
  },
);

test('an offline device is asked less often, until it returns', async () => {
  const fridge = await rig.addSaved({
    faults: {badReply: 'error', record: 'absent'},
  });
  const asked = requestsFromNow(fridge);
  await rig.pass(3 * MINUTE);
  expect([...new Set(gapsOf(asked()))]).toEqual([5000, 10_000, 20_000, 30_000]);

  fridge.fw = '1.3.0';
  fridge.set({badReply: undefined});
  await rig.pass(31_000);
  expect(rig.saved(fridge).firmwareVersion).toBe('1.3.0');
  const polls = requestsFromNow(fridge);
  await rig.pass(20_000);
  expect(polls()).toHaveLength(4);
});

test('an offline device whose screen is open is asked in every interval', async () => {
  const fridge = await rig.addSaved({
    faults: {badReply: 'error', record: 'absent'},
  });
  await rig.pass(3 * MINUTE);
  const asked = requestsFromNow(fridge);
  rig.app.services.poller.pollSteadily(fridge.serial);
  await rig.pass(MINUTE);
  expect(new Set(gapsOf(asked()))).toEqual(new Set([5000]));
});

test('a device that was last seen long ago is offline after its first miss', async () => {
  const resume = rig.app.services.poller.pause();
  const fridge = await rig.addSaved({faults: SILENT});
  await rig.pass(HOUR);
  resume();
  await rig.pass(2900);
  expect(rig.isOnline(fridge)).toBeUndefined();
  await rig.pass(200);
  expect(rig.isOnline(fridge)).toBe(false);
});

test('last seen is stored twice an hour, and when the app leaves the screen', async () => {
  const fridge = await rig.addSaved();
  await rig.pass(MINUTE);
  const stored = jest.fn();
  rig.app.listen({actionCreator: devices.put, effect: stored});
  await rig.pass(HOUR);
  expect(stored).toHaveBeenCalledTimes(2);
  rig.platform.appState.setActive(false);
  expect(rig.saved(fridge).lastSeenAt).toBe(statusOf(fridge).receivedAt);
});

test('a dead device shows its true age, which a change of interval does not start again', async () => {
  setInterval(30);
  const fridge = await rig.addSaved();
  await rig.pass(100);
  fridge.set({powerOff: true});
  await rig.pass(55_000);
  const seenAt = selectLastSeenAt(rig.app.getState(), fridge.serial);
  expect(lastSeenInWords(seenAt, Date.now())).toBe('Last seen 55 s ago');
  expect(rig.isOnline(fridge)).toBe(true);
  setInterval(10);
  await rig.pass(100);
  expect(rig.isOnline(fridge)).toBe(false);
});

test('a device stays online while it takes 8 s over its file list, at a 2 s interval', async () => {
  setInterval(2);
  const fridge = await rig.addSaved();
  await rig.pass(1900);
  const changes = logPresence();
  fridge.delays.reply = 8000;
  const listing = rig.app.client.files(addressOf(rig.saved(fridge)), {
    priority: 'sync',
  });
  await rig.pass(1);
  fridge.delays.reply = 20;
  await rig.pass(MINUTE);
  expect([(await listing).ok, changes]).toEqual([true, []]);
});

test('a flat battery is remembered across a kill and a restart', async () => {
  const fridge = await rig.addSaved({batteryPct: 2});
  await rig.pass(1000);
  fridge.set({powerOff: true});
  await rig.pass(MINUTE);
  await rig.kill();
  const health = selectLastHealth(rig.app.getState(), fridge.serial);
  expect(health).toMatchObject({power: 'battery', batteryPct: 2});
});

test('nobody is polled, looked for or taken offline during setup', async () => {
  const fridge = await rig.addSaved();
  const dead = await rig.addSaved({faults: {powerOff: true}});
  await rig.pass(MINUTE + 1000);
  const [changes, asked] = [logPresence(), requestsFromNow(fridge)];
  const resumes = [
    rig.app.services.poller.pause(),
    rig.app.services.poller.pause(),
  ];
  resumes[0]();
  resumes[0]();
  await rig.pass(5 * MINUTE);
  expect([asked(), rig.platform.mdns.active]).toEqual([[], 0]);

  resumes[1]();
  await rig.pass(100);
  expect(statusOf(fridge).receivedAt).toBeGreaterThan(Date.now() - 100);
  expect([changes, rig.isOnline(dead)]).toEqual([[], false]);
});

test('polling stops in the background, and what was known then is not current after', async () => {
  const fridge = await rig.addSaved();
  await rig.pass(1000);
  const asked = requestsFromNow(fridge);
  rig.platform.appState.setActive(false);
  await rig.pass(HOUR);
  expect(asked()).toEqual([]);
  rig.platform.appState.setActive(true);
  expect(rig.isOnline(fridge)).toBeUndefined();
  await rig.pass(100);
  expect(rig.isOnline(fridge)).toBe(true);
});

test('a shorter interval applies at once and takes nobody offline', async () => {
  setInterval(30);
  const fridge = await rig.addSaved();
  await rig.pass(25_000);
  const [changes, polls] = [
    logPresence(),
    requestsFromNow(fridge, '/api/status'),
  ];
  setInterval(2);
  await rig.pass(9000);
  expect([polls().length, changes]).toEqual([5, []]);
});

test('pollNow resolves with a fresh status', async () => {
  const fridge = await rig.addSaved();
  await rig.pass(30);
  fridge.rssi = -70;
  const seen = rig.app.services.poller
    .pollNow()
    .then(() => statusOf(fridge).rssi);
  await rig.pass(100);
  expect(await seen).toBe(-70);
});

test('a reply on its way does not bring a removed device back', async () => {
  const fridge = await rig.addSaved();
  await rig.pass(30);
  const asked = requestsFromNow(fridge);
  removeDevice(rig.app, fridge.serial, {withRecords: false});
  await rig.pass(MINUTE);
  const {statuses, presence, misses} = rig.app.getState();
  expect([statuses, presence, misses, asked()]).toEqual([{}, {}, {}, []]);
  expect(rig.saved(fridge)).toBeUndefined();
});

test('a status that names another serial is a miss, and is not asked for in a tight loop', async () => {
  const fridge = await rig.addSaved({faults: {deviceId: 'someone else'}});
  const asked = requestsFromNow(fridge);
  const received = jest.fn();
  rig.app.listen({actionCreator: statusReceived, effect: received});
  await rig.pass(MINUTE);
  expect(received).not.toHaveBeenCalled();
  expect(rig.isOnline(fridge)).toBe(false);
  expect(asked().length).toBeLessThan(60);
});

test('a status with no serial is dropped if the address changed hands just before it', async () => {
  const faults = {noDeviceId: true};
  const one = await rig.addSaved({serial: 'LG-1', rssi: -41, faults});
  const other = await rig.addSaved({serial: 'LG-2', rssi: -82, faults});
  const seen = new Set();
  rig.app.listen({
    actionCreator: statusReceived,
    effect: ({payload}) => seen.add(`${payload.serial} ${payload.status.rssi}`),
  });
  await rig.pass(1000);
  const checks = requestsFromNow(one, '/api/info');
  while (checks().length === 0) {
    await rig.pass(10);
  }
  rig.site.swap(one, other, {announce: false});
  await rig.pass(MINUTE);
  expect(seen).toEqual(new Set(['LG-1 -41', 'LG-2 -82']));
  expect([one, other].map(rig.isOnline)).toEqual([true, true]);
  expect(rig.saved(one).ip).toBe(one.address.host);
});
