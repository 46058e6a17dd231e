import {gapsOf, logRequests, pass, wiredAppPerTest} from '../testing/fakeClock';
import {startApp} from 'app/startApp';
import {settingsChanged} from 'storage/preferences';
import {HOUR, MINUTE} from 'tools/time';
import {lastSeenInWords} from '../health';
import {addressOf} from '../reach';
import {removeDevice} from '../saved';
import {
  presenceChanged,
  selectLastHealth,
  selectLastSeenAt,
  statusReceived,
} from '../state';

const rig = wiredAppPerTest();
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
  const fridge = rig.addSaved();
  const polls = logRequests(fridge, '/api/status');
  await pass(100);
  expect(rig.isOnline(fridge)).toBe(true);
  await pass(MINUTE);
  expect(polls).toHaveLength(13);
  expect(Math.max(...gapsOf(polls))).toBe(5000);
});

test('silent devices never delay a live one', async () => {
  const all = Array.from({length: 40}, (_, index) =>
    rig.addSaved({mode: index % 4 ? 'silent' : 'live'}),
  );
  const live = all.filter(({mode}) => mode === 'live');
  const polls = live.map(device => logRequests(device, '/api/status'));
  await pass(100);
  expect(live.every(rig.isOnline)).toBe(true);
  await pass(MINUTE);
  expect(Math.max(...polls.flatMap(gapsOf))).toBe(5000);
  expect(all.filter(rig.isOnline)).toEqual(live);
});

test.each(['silent', 'off'])(
  'a device that is %s goes offline 3 intervals after its last answer',
  async mode => {
    const fridge = rig.addSaved();
    await pass(22_000);
    const {receivedAt} = statusOf(fridge);
    fridge.mode = mode;
    await pass(receivedAt + 14_999 - Date.now());
    expect(rig.isOnline(fridge)).toBe(true);
    await pass(1);
    expect(rig.isOnline(fridge)).toBe(false);
    expect(rig.saved(fridge).lastSeenAt).toBe(receivedAt);
  },
);

test('an offline device is asked less often, until it returns', async () => {
  const fridge = rig.addSaved({mode: 'off', advertises: false});
  const asked = logRequests(fridge);
  await pass(3 * MINUTE);
  expect([...new Set(gapsOf(asked))]).toEqual([5000, 10_000, 20_000, 30_000]);

  Object.assign(fridge, {mode: 'live', fw: '1.3.0'});
  await pass(31_000);
  expect(rig.saved(fridge).firmwareVersion).toBe('1.3.0');
  const polls = logRequests(fridge);
  await pass(20_000);
  expect(polls).toHaveLength(4);
});

test('an offline device whose screen is open is asked in every interval', async () => {
  const fridge = rig.addSaved({mode: 'off'});
  await pass(3 * MINUTE);
  const asked = logRequests(fridge);
  rig.app.services.poller.pollSteadily(fridge.serial);
  await pass(MINUTE);
  expect(new Set(gapsOf(asked))).toEqual(new Set([5000]));
});

test('a device that was last seen long ago is offline after its first miss', async () => {
  const resume = rig.app.services.poller.pause();
  const fridge = rig.addSaved({mode: 'silent'});
  await pass(HOUR);
  resume();
  await pass(2900);
  expect(rig.isOnline(fridge)).toBeUndefined();
  await pass(200);
  expect(rig.isOnline(fridge)).toBe(false);
});

test('last seen is stored twice an hour, and when the app leaves the screen', async () => {
  const fridge = rig.addSaved();
  await pass(MINUTE);
  const before = rig.platform.storage.writes;
  await pass(HOUR);
  expect(rig.platform.storage.writes - before).toBe(2);
  rig.platform.appState.setActive(false);
  expect(rig.saved(fridge).lastSeenAt).toBe(statusOf(fridge).receivedAt);
});

test('a dead device shows its true age, which a change of interval does not start again', async () => {
  setInterval(30);
  const fridge = rig.addSaved();
  await pass(100);
  fridge.mode = 'off';
  await pass(55_000);
  const seenAt = selectLastSeenAt(rig.app.getState(), fridge.serial);
  expect(lastSeenInWords(seenAt, Date.now())).toBe('Last seen 55 s ago');
  expect(rig.isOnline(fridge)).toBe(true);
  setInterval(10);
  await pass(100);
  expect(rig.isOnline(fridge)).toBe(false);
});

test('a device stays online while it takes 8 s over its file list, at a 2 s interval', async () => {
  setInterval(2);
  const fridge = rig.addSaved();
  await pass(1900);
  const changes = logPresence();
  fridge.replyMs = 8000;
  const listing = rig.app.client.files(addressOf(rig.saved(fridge)), {
    priority: 'sync',
  });
  await pass(1);
  fridge.replyMs = undefined;
  await pass(MINUTE);
  expect([(await listing).ok, changes]).toEqual([true, []]);
});

test('a flat battery is remembered across a kill and a restart', async () => {
  const fridge = rig.addSaved({status: {power: 'battery', batteryPct: 2}});
  await pass(1000);
  fridge.mode = 'off';
  await pass(MINUTE);
  rig.platform.storage.failing = 'writes';
  rig.stop();
  const {app, stop} = await startApp(rig.platform);
  const health = selectLastHealth(app.getState(), fridge.serial);
  stop();
  expect(health).toMatchObject({power: 'battery', batteryPct: 2});
});

test('nobody is polled, looked for or taken offline during setup', async () => {
  const fridge = rig.addSaved();
  const dead = rig.addSaved({mode: 'off'});
  await pass(MINUTE + 1000);
  const [changes, asked] = [logPresence(), logRequests(fridge)];
  const resumes = [
    rig.app.services.poller.pause(),
    rig.app.services.poller.pause(),
  ];
  resumes[0]();
  resumes[0]();
  await pass(5 * MINUTE);
  expect([asked, rig.platform.mdns.active]).toEqual([[], 0]);

  resumes[1]();
  await pass(100);
  expect(statusOf(fridge).receivedAt).toBeGreaterThan(Date.now() - 100);
  expect([changes, rig.isOnline(dead)]).toEqual([[], false]);
});

test('polling stops in the background, and what was known then is not current after', async () => {
  const fridge = rig.addSaved();
  await pass(1000);
  const asked = logRequests(fridge);
  rig.platform.appState.setActive(false);
  await pass(HOUR);
  expect(asked).toEqual([]);
  rig.platform.appState.setActive(true);
  expect(rig.isOnline(fridge)).toBeUndefined();
  await pass(100);
  expect(rig.isOnline(fridge)).toBe(true);
});

test('a shorter interval applies at once and takes nobody offline', async () => {
  setInterval(30);
  const fridge = rig.addSaved();
  await pass(25_000);
  const [changes, polls] = [logPresence(), logRequests(fridge, '/api/status')];
  setInterval(2);
  await pass(9000);
  expect([polls.length, changes]).toEqual([5, []]);
});

test('pollNow resolves with a fresh status', async () => {
  const fridge = rig.addSaved();
  await pass(30);
  fridge.status = {rssi: -70};
  const seen = rig.app.services.poller
    .pollNow()
    .then(() => statusOf(fridge).rssi);
  await pass(100);
  expect(await seen).toBe(-70);
});

test('a reply on its way does not bring a removed device back', async () => {
  const fridge = rig.addSaved();
  await pass(30);
  const asked = logRequests(fridge);
  removeDevice(rig.app, fridge.serial, {withRecords: false});
  await pass(MINUTE);
  const {statuses, presence, misses} = rig.app.getState();
  expect([statuses, presence, misses, asked]).toEqual([{}, {}, {}, []]);
  expect(rig.saved(fridge)).toBeUndefined();
});

test('a status that names another serial is a miss, and is not asked for in a tight loop', async () => {
  const fridge = rig.addSaved({status: {deviceId: 'someone else'}});
  const asked = logRequests(fridge);
  const received = jest.fn();
  rig.app.listen({actionCreator: statusReceived, effect: received});
  await pass(MINUTE);
  expect(received).not.toHaveBeenCalled();
  expect(rig.isOnline(fridge)).toBe(false);
  expect(asked.length).toBeLessThan(60);
});

test('a status with no serial is dropped if the address changed hands just before it', async () => {
  const [one, other] = [-41, -82].map(rssi =>
    rig.addSaved({status: {deviceId: undefined, rssi}}),
  );
  const seen = new Set();
  rig.app.listen({
    actionCreator: statusReceived,
    effect: ({payload}) => seen.add(`${payload.serial} ${payload.status.rssi}`),
  });
  await pass(1000);
  one.onRequest = path => {
    if (path === '/api/info') {
      one.onRequest = undefined;
      [one.host, other.host] = [other.host, one.host];
    }
  };
  await pass(MINUTE);
  expect(seen).toEqual(new Set(['LG-1 -41', 'LG-2 -82']));
  expect([one, other].map(rig.isOnline)).toEqual([true, true]);
  expect(rig.saved(one).ip).toBe(one.host);
});
